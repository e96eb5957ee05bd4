// New layers. Below the trail, the transaction must already hold the trail.

import { foldText, limits, type NewLayer, type NewTrail } from '@travel-memory/core';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import { chunksOf, hold, type Row, type Tx } from '../../foundation/db';
import { found, HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { trailChanged } from '../../foundation/live';
import { setCustomList } from './audience';

type WithId<Fields> = Fields & { id?: string };

const layerRow = (ctx: Context, { id = newId(), title, description = '' }: WithId<NewLayer>) => ({
  id,
  title,
  description,
  createdAt: ctx.now(),
});

function checkRoom(count: number, most: number, things: string) {
  if (count > most)
    throw new HttpError(409, 'trail_full', `A trail can hold at most ${most} ${things}.`);
}

/** Neither engine promises to return inserted rows in the order in which they were given. */
function inOrderOf<Stored extends { id: string }>(given: { id: string }[], stored: Stored[]) {
  const byId = new Map(stored.map((row) => [row.id, row]));
  return given.map(({ id }) => found(byId.get(id)));
}

export async function insertTrail(ctx: Context, tx: Tx, ownerId: string, fields: WithId<NewTrail>) {
  await hold(tx, { users: [ownerId] });
  await checkRoomBeside('trails', tx.selectFrom('trails').where('ownerId', '=', ownerId));
  const trail = await tx
    .insertInto('trails')
    .values({
      ...layerRow(ctx, fields),
      ownerId,
      visibility: fields.visibility ?? 'private',
      searchText: foldText(fields.title),
      updatedAt: ctx.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (fields.allowedUserIds) await setCustomList(tx, trail, fields.allowedUserIds);
  trailChanged(tx, trail.id);
  return trail;
}

/** Adds them after the trail's other sub-trails. */
export async function insertSubTrails(
  ctx: Context,
  tx: Tx,
  trailId: string,
  layers: WithId<NewLayer>[],
) {
  const { length } = await tx
    .selectFrom('subTrails')
    .select('id')
    .where('trailId', '=', trailId)
    .execute();
  checkRoom(length + layers.length, limits.subTrailsPerTrail, 'sub-trails');
  const rows = layers.map((layer, index) => ({
    ...layerRow(ctx, layer),
    trailId,
    order: length + index,
  }));
  const stored: Row<'subTrails'>[] = [];
  for (const chunk of chunksOf(rows))
    stored.push(...(await tx.insertInto('subTrails').values(chunk).returningAll().execute()));
  return inOrderOf(rows, stored);
}

/** Adds each after the other albums of its sub-trail, which must be one of this trail's. */
export async function insertAlbums(
  ctx: Context,
  tx: Tx,
  trailId: string,
  layers: WithId<NewLayer & { subTrailId: string }>[],
) {
  const subTrails = await tx
    .selectFrom('subTrails')
    .leftJoin('albums', 'albums.subTrailId', 'subTrails.id')
    .select((eb) => ['subTrails.id', eb.fn.count<number>('albums.id').as('albums')])
    .where('subTrails.trailId', '=', trailId)
    .groupBy('subTrails.id')
    .execute();
  const total = subTrails.reduce((sum, { albums }) => sum + albums, layers.length);
  checkRoom(total, limits.albumsPerTrail, 'albums');
  const counts = new Map(subTrails.map((subTrail) => [subTrail.id, subTrail]));
  const rows = layers.map((layer) => ({
    ...layerRow(ctx, layer),
    trailId,
    subTrailId: layer.subTrailId,
    order: found(counts.get(layer.subTrailId)).albums++,
  }));
  const stored: Row<'albums'>[] = [];
  for (const chunk of chunksOf(rows))
    stored.push(...(await tx.insertInto('albums').values(chunk).returningAll().execute()));
  return inOrderOf(rows, stored);
}
