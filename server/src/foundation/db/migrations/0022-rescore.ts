// A job gives the stored photos today's scores, and looks for stale fixes among them.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const rescore: Migration = async ({ db }) => {
  await sql`insert into "jobs" ("id", "kind", "payload", "runAt")
    select 'rescore', 'judge-photos', '""', 0 where exists (select 1 from "photos")`.execute(db);
};
