// Homes are now found person by person. Whatever the earlier rule concealed must stay concealed.

import { cellKey, isLocated, livedInCells } from '@travel-memory/core';
import { sql } from 'kysely';
import { chunksOf } from '../chunks';
import type { Db } from '../engine';
import type { Migration } from './builder';

/** The earlier rule counted everyone's photos together, those hidden by hand among them. */
async function markHomes(db: Db, trailId: string) {
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'takenAt', 'utcOffsetMinutes', 'lat', 'lng', 'placePrivacy'])
    .where('trailId', '=', trailId)
    .execute();
  const photos = rows.filter(isLocated);
  const cells = livedInCells(photos);
  const atHome = photos.filter((each) => each.placePrivacy === 'auto' && cells.has(cellKey(each)));
  for (const ids of chunksOf(atHome.map(({ id }) => id)))
    await db.updateTable('photos').set({ placePrivacy: 'home' }).where('id', 'in', ids).execute();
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
  for (const { trailId } of rows) await markHomes(db as Db, trailId);
};
