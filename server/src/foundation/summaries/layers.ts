// Counts, dates and covers. An album's come from its photos, by index; the layers above add up
// their albums. So the cost follows the albums that changed, not the size of the trail.

import { sql, type RawBuilder } from 'kysely';
import { chunksOf, type Tx } from '../db';
import { followPhotos } from './notes';
import { summarisePlaces } from './places';

type LayerTable = 'albums' | 'subTrails' | 'trails';

const BEST_FIRST = sql`order by "starred" desc, "coverScore" desc, "takenAt", "photos"."id" limit 1`;

const NO_GUESS = `and "timeSource" in ('exif', 'manual')`;
const ENDS = [
  { name: 'start', order: 'asc', among: '' },
  { name: 'end', order: 'desc', among: '' },
  { name: 'knownStart', order: 'asc', among: NO_GUESS },
  { name: 'knownEnd', order: 'desc', among: NO_GUESS },
].map(({ name, order, among }) => ({
  columns: sql.raw(`"${name}At", "${name}OffsetMinutes"`),
  order: sql.raw(order),
  among: sql.raw(among),
}));

async function summariseAlbums(tx: Tx, which: RawBuilder<unknown>) {
  const photos = sql`from "photos" where "albumId" = "albums"."id" and "withheld" = 0`;
  const dates = ENDS.map(
    ({ columns, among, order }) => sql`(${columns}) = (select "takenAt", "utcOffsetMinutes"
      ${photos} ${among} order by "takenAt" ${order}, "createdAt" ${order}, "id" ${order} limit 1)`,
  );
  await sql`update "albums" set
    "photoCount" = (select count(*) ${photos}),
    ${sql.join(dates)},
    "bestPhotoId" = (select "id" ${photos} ${BEST_FIRST})
    where ${which}`.execute(tx);
  await resolveCovers(tx, 'albums', sql`"photos"."albumId" = "albums"."id"`, which);
}

async function addUpAlbums(tx: Tx, table: LayerTable, parent: string, which: RawBuilder<unknown>) {
  const albums = sql`from "albums" where ${sql.id('albums', parent)} = ${sql.id(table, 'id')}
    and "albums"."photoCount" > 0`;
  const dates = ENDS.map(
    ({ columns, order }) => sql`(${columns}) = (select ${columns} ${albums}
      order by 1 ${order} nulls last, 2 ${order} limit 1)`,
  );
  await sql`update ${sql.id(table)} set
    "photoCount" = (select coalesce(sum("photoCount"), 0) ${albums}),
    ${sql.join(dates)},
    "bestPhotoId" = (select "id" from "photos"
      where "id" in (select "bestPhotoId" ${albums}) ${BEST_FIRST})
    where ${which}`.execute(tx);
  await resolveCovers(
    tx,
    table,
    sql`exists (select 1 ${albums} and "albums"."id" = "photos"."albumId")`,
    which,
  );
}

/**
 * The owner's choice, else a star, else what the proposal showed, else the best. A photo is the
 * cover only while it is shown and still in the layer.
 */
async function resolveCovers(
  tx: Tx,
  table: LayerTable,
  inLayer: RawBuilder<unknown>,
  which: RawBuilder<unknown>,
) {
  const own = (column: string) => sql.id(table, column);
  const held = (column: string) =>
    sql`(select "id" from "photos" where "id" = ${own(column)} and "withheld" = 0 and ${inLayer})`;
  const photoId = sql`coalesce(
    ${held('pickedPhotoId')},
    (select "id" from "photos" where "id" = ${own('bestPhotoId')} and "starred" = 1),
    ${held('proposedPhotoId')},
    ${own('bestPhotoId')})`;
  await sql`update ${sql.id(table)} set
    "coverPhotoId" = case when "pictureId" is null then ${photoId} end,
    "coverColor" = coalesce(
      (select "color" from "pictures" where "id" = ${own('pictureId')}),
      (select "color" from "photos" as "cover" where "cover"."id" = ${photoId}))
    where ${which}`.execute(tx);
}

/**
 * Call last in a `changeTrail`, naming the albums whose photos or cover changed: none if only the
 * layers above did. Without a list, every album is recounted.
 */
export async function summarise(tx: Tx, trailId: string, albumIds?: Iterable<string>) {
  const changed =
    albumIds ??
    (await tx.selectFrom('albums').select('id').where('trailId', '=', trailId).execute()).map(
      ({ id }) => id,
    );
  for (const ids of chunksOf([...new Set(changed)])) {
    await followPhotos(tx, ids);
    await summariseAlbums(tx, sql`"id" in (${sql.join(ids)})`);
    await summarisePlaces(tx, trailId, ids);
  }
  await addUpAlbums(tx, 'subTrails', 'subTrailId', sql`"trailId" = ${trailId}`);
  await addUpAlbums(tx, 'trails', 'trailId', sql`"id" = ${trailId}`);
}
