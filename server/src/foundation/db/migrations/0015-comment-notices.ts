// The notification of a comment goes when the comment does. Those whose comment has gone go now.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const commentNotices: Migration = async ({ db, type, index }) => {
  await sql`alter table "notifications" add column "commentId" ${sql.raw(type.optionalId)}
    references "comments" ("id") on delete cascade`.execute(db);
  // A comment was stored just after its notification, in the same transaction.
  await sql`update "notifications" set "commentId" = (
      select "id" from "comments"
      where "authorId" = "actorId" and "trailId" = "targetId"
        and "comments"."createdAt" - "notifications"."createdAt" between 0 and 2000
      order by "comments"."createdAt" limit 1)
    where "type" = 'comment'`.execute(db);
  await sql`delete from "notifications" where "type" = 'comment' and "commentId" is null`.execute(
    db,
  );
  await index('notifications', 'comment', ['commentId']);
};
