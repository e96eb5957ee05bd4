// A photo's town can be a guess. A job gives the stored photos today's names and time zones.

import { sql } from 'kysely';
import type { Migration } from './builder';

export const nearPlaces: Migration = async ({ db, type }) => {
  await sql`alter table "photos" add "placeNear" ${sql.raw(type.integer)} default 0`.execute(db);
  await sql`insert into "jobs" ("id", "kind", "payload", "runAt")
    select 'near-places', 'rename-places', '""', 0 where exists (select 1 from "photos")`.execute(
    db,
  );
};
