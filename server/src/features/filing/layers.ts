// Makes the new sub-trails and albums of a layout, each in its place among the saved ones.

import { weave, type FiledTrail, type Layout } from '@travel-memory/core';
import type { IdAt } from '../../foundation/clientIds';
import type { Context } from '../../foundation/context';
import type { Tx } from '../../foundation/db';
import { notFound } from '../../foundation/errors';
import { insertAlbums, insertSubTrails } from '../layers';

type Listed = { key: string; saved: boolean; title: string };
type Table = 'subTrails' | 'albums';

/** A saved layer that is not among those of this trail is gone, or someone else's. */
function listed(
  entry: { id: string } | { title: string },
  newId: string,
  saved: Set<string>,
): Listed {
  if ('title' in entry) return { key: newId, saved: saved.has(newId), title: entry.title };
  if (!saved.has(entry.id)) throw notFound();
  return { key: entry.id, saved: true, title: '' };
}

const unsaved = (layers: Listed[]) =>
  layers.filter(({ saved }) => !saved).map(({ key, title }) => ({ id: key, title }));

/** New layers are inserted last. This moves each behind the one that it follows in the layout. */
async function settleOrder(tx: Tx, table: Table, siblings: { id: string }[], layers: Listed[]) {
  if (layers.every(({ saved }) => saved) || !layers.some(({ saved }) => saved)) return;
  const before = siblings.map(({ id }) => ({ key: id, saved: true }));
  for (const [order, { key }] of weave(before, layers).entries()) {
    await tx.updateTable(table).set({ order }).where('id', '=', key).execute();
  }
}

export async function makeLayers(
  ctx: Context,
  tx: Tx,
  trailId: string,
  layout: Layout,
  idAt: IdAt,
): Promise<FiledTrail> {
  const subTrailsBefore = await tx
    .selectFrom('subTrails')
    .select('id')
    .where('trailId', '=', trailId)
    .orderBy('order')
    .execute();
  const albumsBefore = await tx
    .selectFrom('albums')
    .select(['id', 'subTrailId'])
    .where('trailId', '=', trailId)
    .orderBy('order')
    .execute();
  const subTrailIds = new Set(subTrailsBefore.map(({ id }) => id));
  const albumIds = new Set(albumsBefore.map(({ id }) => id));

  const subTrails = layout.map((entry, index) => ({
    ...listed(entry, idAt(index), subTrailIds),
    albums: entry.albums.map((album, inner) => listed(album, idAt(index, inner), albumIds)),
  }));
  const newAlbums = subTrails.flatMap(({ key, albums }) =>
    unsaved(albums).map((album) => ({ ...album, subTrailId: key })),
  );
  await insertSubTrails(ctx, tx, trailId, unsaved(subTrails));
  await insertAlbums(ctx, tx, trailId, newAlbums);

  await settleOrder(tx, 'subTrails', subTrailsBefore, subTrails);
  for (const { key, albums } of subTrails) {
    await settleOrder(
      tx,
      'albums',
      albumsBefore.filter((album) => album.subTrailId === key),
      albums,
    );
  }
  return { trailId, albumIds: subTrails.map(({ albums }) => albums.map(({ key }) => key)) };
}
