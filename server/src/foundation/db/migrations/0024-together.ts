// Invites to a whole trail, where merged albums went, and notifications that name an album and a
// count. Earlier invites keep the albums that they had.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const together: Migration = async ({ db, type, table, index }) => {
  await table('trailEditors', { trailId: type.partOf('trails'), userId: type.partOf('users') }, [
    'trailId',
    'userId',
  ]);
  await index('trailEditors', 'user', ['userId']);

  await table('albumMerges', { id: type.key, intoId: type.partOf('albums') });
  await index('albumMerges', 'into', ['intoId']);

  for (const statement of [
    `alter table "invites" add "wholeTrail" ${type.counter}`,
    // SQLite cannot make a column optional in place.
    `alter table "invites" rename "albumId" to "required"`,
    `alter table "invites" add "albumId" ${type.optionalId}`,
    `update "invites" set "albumId" = "required"`,
    `alter table "invites" drop "required"`,
    `alter table "notifications" add "albumTitle" ${type.optionalText}`,
    `alter table "notifications" add "albumCount" ${type.counter}`,
    `alter table "notifications" add "photoCount" ${type.counter}`,
    `alter table "notifications" add "noteCount" ${type.counter}`,
    `alter table "notifications" add "joined" ${type.counter}`,
  ])
    await sql.raw(statement).execute(db);
};
