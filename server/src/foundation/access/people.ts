// Rules for other people's profiles, for conversations with them, and for notifications about them.

import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db';
import { found } from '../errors';
import { canSeeTrail, canSeeUser, notBlocked } from './conditions';
import { memberRule } from './rule';
import { memberViewer } from './viewer';

const userWhere = async (db: Db, id: string, condition: Expression<SqlBool>) => ({
  user: found(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where(condition)
      .executeTakeFirst(),
  ),
});

/**
 * A user's side of each conversation that no block hides. `users` is the other member, and is null
 * once that account is pending deletion or purged.
 */
export const conversationsOf = (db: Db, userId: string) =>
  db
    .selectFrom('conversations')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'otherId').on('users.status', '=', 'active'),
    )
    .where('userId', '=', userId)
    .where(notBlocked(userId, sql.ref<string>('conversations.otherId')));

/** Each co-editor has a row for a trail. The owner is shown the newest, which speaks for them all. */
export const contributionsTo = (db: Db, ownerId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'actorId')
    .where('userId', '=', ownerId)
    .where('type', '=', 'contributed')
    .where(canSeeUser(ownerId));

/** Whether what a notification tells of is still there. One of a comment is deleted with it. */
const subjectStands = (userId: string) => sql<SqlBool>`case "notifications"."type"
  when 'follow' then exists (select 1 from "follows"
    where "followerId" = "actorId" and "followeeId" = ${userId})
  when 'like' then exists (select 1 from "likes"
    where "trailId" = "targetId" and "likes"."userId" = "actorId")
  when 'invite' then exists (select 1 from "invites"
    where "invites"."id" = "targetId" and "invites"."status" != 'revoked')
  when 'audienceWidened' then exists (select 1 from "trails"
    where "trails"."id" = "targetId" and ${canSeeTrail(memberViewer(userId))})
  when 'contributed' then not exists (select 1 from "notifications" as "later"
    join "users" as "editor" on "editor"."id" = "later"."actorId"
    where "later"."targetId" = "notifications"."targetId" and "later"."type" = 'contributed'
      and ("later"."createdAt", "later"."id") > ("notifications"."createdAt", "notifications"."id")
      and ${canSeeUser(userId, 'editor')})
  else true end`;

/** `users` is the actor. Of someone who is leaving, only the warning that they are is shown. */
export const notificationsOf = (db: Db, userId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'actorId')
    .where('userId', '=', userId)
    .where(notBlocked(userId, sql.ref<string>('notifications.actorId')))
    .where(subjectStands(userId))
    .where(sql<SqlBool>`("users"."status" = 'active' or "type" = 'ownerLeaving')`);

export const peopleRules = {
  viewUser: memberRule((db, { userId }, id) => userWhere(db, id, canSeeUser(userId))),
  /** Any account, so that the answer does not tell who has blocked the caller and who is leaving. */
  blockUser: memberRule((db, _, id) => userWhere(db, id, sql.lit(true))),
  /** `otherId` is null for a deleted user, whose messages are hidden and who gets no more. */
  inConversation: memberRule(async (db, { userId }, id) =>
    found(
      await conversationsOf(db, userId)
        .select(['users.id as otherId', 'lastMessageAt'])
        .where('conversations.id', '=', id)
        .executeTakeFirst(),
    ),
  ),
};
