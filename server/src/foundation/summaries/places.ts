// The towns that each album passes through, for search and for the feed of a place.

import { foldText, placeKey } from '@travel-memory/core';
import { sql } from 'kysely';
import { chunksOf, type Tx } from '../db';
import { summarisePlaceWords } from './placeWords';

export async function summarisePlaces(tx: Tx, trailId: string, albumIds: string[]) {
  const towns = await tx
    .selectFrom('photos')
    .select(['albumId', 'placeName as name', 'region', 'country'])
    .distinct()
    .where('albumId', 'in', albumIds)
    .where('withheld', '=', 0)
    .where('placeStale', '=', 0)
    .where('placeName', 'is not', null)
    .$narrowType<{ name: string }>()
    .execute();
  const stored = await tx
    .selectFrom('albumPlaces')
    .select(['albumId', 'placeKey'])
    .where('albumId', 'in', albumIds)
    .execute();

  const outdated = new Map(stored.map((row) => [row.albumId + row.placeKey, row]));
  const added = towns
    .filter((town) => !outdated.delete(town.albumId + placeKey(town)))
    .map((town) => ({
      albumId: town.albumId,
      trailId,
      placeKey: placeKey(town),
      searchText: foldText([town.name, town.region, town.country].join(' ')),
    }));

  for (const rows of chunksOf([...outdated.values()])) {
    const keys = sql.join(rows.map((row) => sql`(${row.albumId}, ${row.placeKey})`));
    await sql`delete from "albumPlaces" where "albumId" in (${sql.join(albumIds)})
      and ("albumId", "placeKey") in (values ${keys})`.execute(tx);
  }
  for (const rows of chunksOf(added)) await tx.insertInto('albumPlaces').values(rows).execute();
  if (added.length + outdated.size > 0) await summarisePlaceWords(tx, trailId);
}
