// A block remembers whether it was made against someone whom the blocker could not see.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const unseenBlocks: Migration = async ({ db, type }) => {
  await sql`alter table "blocks" add column "unseen" ${sql.raw(type.counter)}`.execute(db);
};
