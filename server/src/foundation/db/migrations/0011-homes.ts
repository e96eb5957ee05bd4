// Homes are now found person by person. Whatever the earlier rule concealed must stay concealed.

import { sql, type Kysely } from 'kysely';
import { cellKey, livedInCells } from './0011-spots';
import type { Migration } from './builder';

type Photo = {
  id: string;
  takenAt: number;
  utcOffsetMinutes: number;
  lat: number;
  lng: number;
  placePrivacy: string;
};

/** The earlier rule counted everyone's photos together, those hidden by hand among them. */
async function markHomes(db: Kysely<unknown>, trailId: string) {
  const { rows } = await sql<Photo>`
    select "id", "takenAt", "utcOffsetMinutes", "lat", "lng", "placePrivacy" from "photos"
    where "trailId" = ${trailId} and "lat" is not null and "lng" is not null`.execute(db);
  const cells = livedInCells(rows);
  for (const photo of rows)
    if (photo.placePrivacy === 'auto' && cells.has(cellKey(photo)))
      await sql`update "photos" set "placePrivacy" = 'home' where "id" = ${photo.id}`.execute(db);
}

export const homes: Migration = async ({ db, engine, type }) => {
  const lastBy =
    engine === 'sqlite'
      ? `"earlierPlaces" ->> '$[#-1].by'`
      : `"earlierPlaces"::json -> -1 ->> 'by'`;
  for (const statement of [
    `alter table "photos" add column "placedBy" ${type.optionalId}`,
    `update "photos" set "placedBy" = ${lastBy} where "earlierPlaces" is not null`,
    // Their routes may pass through photos that are now concealed.
    'delete from "digests"',
  ])
    await sql.raw(statement).execute(db);

  const { rows } = await sql<{ trailId: string }>`select distinct "trailId" from "photos"
    join "trails" on "trails"."id" = "trailId"
    where "visibility" = 'public' and "placePrivacy" = 'hidden'`.execute(db);
  for (const { trailId } of rows) await markHomes(db, trailId);
};
