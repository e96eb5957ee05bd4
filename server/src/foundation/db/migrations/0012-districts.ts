// Photos gain a district, and towns lose words like "-shi". A job names the stored ones again.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const districts: Migration = async ({ db, type }) => {
  await sql`alter table "photos" add column "district" ${sql.raw(type.optionalText)}`.execute(db);
  await sql`insert into "jobs" ("id", "kind", "payload", "runAt")
    select 'rename-places', 'rename-places', '""', 0 where exists (select 1 from "photos")`.execute(
    db,
  );
};
