// Files a trail's photos afresh. Nobody's seat changes, and nothing that was written is lost.

import type { Regrouping } from '@travel-memory/core';
import { greatest, group } from 'd3-array';
import type { Context } from '../../foundation/context';
import { chunksOf, type Row, type Tx } from '../../foundation/db';
import { found, notFound } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { summarise } from '../../foundation/summaries';
import { insertAlbums, insertSubTrails, mergeAlbums, sortByDate } from '../layers';

type Table = 'subTrails' | 'albums';

const idsIn = async (tx: Tx, table: Table, trailId: string) => {
  const rows = await tx.selectFrom(table).select('id').where('trailId', '=', trailId).execute();
  return new Set(rows.map(({ id }) => id));
};

/** A layer with an id must be one of this trail's. */
function identified<Layer extends { id?: string }>(layer: Layer, saved: Set<string>) {
  if (layer.id && !saved.has(layer.id)) throw notFound();
  return { ...layer, id: layer.id ?? newId(), isNew: !layer.id };
}

/** Answers with the albums that lost photos, each with the one that got most of them. */
async function movePhotos(tx: Tx, trailId: string, albums: { id: string; photoIds: string[] }[]) {
  const bound = new Map(albums.flatMap(({ id, photoIds }) => photoIds.map((photo) => [photo, id])));
  const photos = await tx
    .selectFrom('photos')
    .select(['id', 'albumId'])
    .where('trailId', '=', trailId)
    .where('withheld', '=', 0)
    .execute();
  // A photo that has been deleted since is passed over.
  const moving = photos
    .map(({ id, albumId }) => ({ id, from: albumId, to: bound.get(id) ?? albumId }))
    .filter(({ from, to }) => from !== to);
  for (const [albumId, arriving] of group(moving, ({ to }) => to))
    for (const ids of chunksOf(arriving.map(({ id }) => id)))
      await tx.updateTable('photos').set({ albumId }).where('id', 'in', ids).execute();
  return [
    ...group(
      moving,
      ({ from }) => from,
      ({ to }) => to,
    ),
  ].map(([id, parts]) => ({
    id,
    heirId: greatest(parts, ([, part]) => part.length)![0],
  }));
}

/** An album with co-editors, or invited ones, stays: a merge would end their seats. */
async function dissolve(ctx: Context, tx: Tx, trail: Row<'trails'>, id: string, heirId: string) {
  const has = (table: 'albumEditors' | 'invitedAlbums') =>
    tx.selectFrom(table).select('albumId').where('albumId', '=', id).executeTakeFirst();
  if ((await has('albumEditors')) || (await has('invitedAlbums'))) return;
  const album = async (albumId: string) =>
    found(await tx.selectFrom('albums').selectAll().where('id', '=', albumId).executeTakeFirst());
  await mergeAlbums(ctx, tx, trail, await album(id), await album(heirId));
}

export async function regroup(ctx: Context, tx: Tx, trail: Row<'trails'>, wanted: Regrouping) {
  const savedSubTrails = await idsIn(tx, 'subTrails', trail.id);
  const savedAlbums = await idsIn(tx, 'albums', trail.id);
  const subTrails = wanted.subTrails.map((subTrail) => identified(subTrail, savedSubTrails));
  const albums = subTrails.flatMap(({ id: subTrailId, albums: inside }) =>
    inside.map((album) => ({ ...identified(album, savedAlbums), subTrailId })),
  );
  const withAlbums = tx.selectFrom('albums').select('subTrailId').where('trailId', '=', trail.id);
  const usedBefore = (await withAlbums.distinct().execute()).map(({ subTrailId }) => subTrailId);

  await insertSubTrails(
    ctx,
    tx,
    trail.id,
    subTrails.filter(({ isNew }) => isNew),
  );
  await insertAlbums(
    ctx,
    tx,
    trail.id,
    albums.filter(({ isNew }) => isNew),
  );
  for (const { id, title } of subTrails.filter(({ isNew }) => !isNew))
    await tx.updateTable('subTrails').set({ title }).where('id', '=', id).execute();
  for (const { id, title, subTrailId } of albums.filter(({ isNew }) => !isNew))
    await tx.updateTable('albums').set({ title, subTrailId }).where('id', '=', id).execute();

  const kept = new Set([...subTrails, ...albums].map(({ id }) => id));
  for (const { id, heirId } of await movePhotos(tx, trail.id, albums))
    if (!kept.has(id)) await dissolve(ctx, tx, trail, id, heirId);

  const replaced = wanted.replacedSubTrailIds.filter(
    (id) => usedBefore.includes(id) && !kept.has(id),
  );
  if (replaced.length > 0)
    await tx
      .deleteFrom('subTrails')
      .where('id', 'in', replaced)
      .where('id', 'not in', withAlbums)
      .where('description', '=', '')
      .where('pictureId', 'is', null)
      .execute();
  await summarise(tx, trail.id);
  await sortByDate(tx, trail.id);
}
