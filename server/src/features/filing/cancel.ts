// Takes back uploads and new layers whose answer never came, whether or not they have arrived.

import { filingApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { idsFor, layerIdsFor, recordCancelled } from '../../foundation/clientIds';
import type { Context } from '../../foundation/context';
import { hold, transact, type Row, type Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { changeTrail } from '../../foundation/summaries';
import { closeGaps, removeAlbums, removeTrail } from '../layers';
import { removePhotos } from '../photos';

/** An upload that was skipped as a duplicate made no photo, so its `clientId` names none. */
async function removeUploads(ctx: Context, tx: Tx, uploaderId: string, clientIds: string[]) {
  const photos = await tx
    .selectFrom('photos')
    .select(['id', 'trailId'])
    .where('uploaderId', '=', uploaderId)
    .where('clientId', 'in', clientIds)
    .execute();
  const ids = photos.map(({ id }) => id);
  for (const trailId of new Set(photos.map((photo) => photo.trailId)))
    await removePhotos(ctx, tx, { trailId, ids });
}

/** A trail that its owner has found and changed meanwhile stays. */
async function removeUnusedTrails(ctx: Context, tx: Tx, ownerId: string, clientIds: string[]) {
  const ids = clientIds.map((clientId) => idsFor(ownerId, clientId)());
  await hold(tx, { trails: ids });
  const unused = await tx
    .selectFrom('trails')
    .select('id')
    .where('id', 'in', ids)
    .where('ownerId', '=', ownerId)
    .where('version', '=', 0)
    .execute();
  for (const { id } of unused) await removeTrail(ctx, tx, id);
}

/** Of these sub-trails and albums, the ones with nothing in them. */
async function removeEmptyLayers(ctx: Context, tx: Tx, trail: Row<'trails'>, ids: Set<string>) {
  const holding = (table: 'photos' | 'notes') =>
    tx.selectFrom(table).select('albumId').where('trailId', '=', trail.id);
  const emptyAlbums = await tx
    .selectFrom('albums')
    .select(['id', 'pictureId', 'subTrailId'])
    .where('trailId', '=', trail.id)
    .where('id', 'not in', holding('photos'))
    .where('id', 'not in', holding('notes'))
    .execute();
  const albums = emptyAlbums.filter(({ id }) => ids.has(id));
  await removeAlbums(ctx, tx, trail, albums);
  for (const id of new Set(albums.map((album) => album.subTrailId)))
    await closeGaps(tx, 'albums', id);

  const withAlbums = tx.selectFrom('albums').select('subTrailId').where('trailId', '=', trail.id);
  const emptySubTrails = await tx
    .selectFrom('subTrails')
    .select('id')
    .where('trailId', '=', trail.id)
    .where('pictureId', 'is', null)
    .where('id', 'not in', withAlbums)
    .execute();
  for (const { id } of emptySubTrails)
    if (ids.has(id)) await tx.deleteFrom('subTrails').where('id', '=', id).execute();
  await closeGaps(tx, 'subTrails', trail.id);
}

export const cancelRoutes: Feature = (route, ctx) => {
  route(filingApi.cancelRequests, allow.member, async ({ userId, body: { clientIds } }) => {
    await ctx.throttle('upload', userId);
    await transact(ctx.db, async (tx) => {
      await recordCancelled(tx, userId, clientIds, ctx.now());
      await removeUploads(ctx, tx, userId, clientIds);
      await removeUnusedTrails(ctx, tx, userId, clientIds);
    });
  });

  route(filingApi.cancelLayers, allow.startLayers, ({ userId, subject, recheck, body }) => {
    const idAt = layerIdsFor(subject.trail, userId, body.clientId);
    const ids = body.subTrails.flatMap(({ albums }, index) => [
      idAt(index),
      ...albums.map((_, inner) => idAt(index, inner)),
    ]);
    async function cancel(tx: Tx, trail: Row<'trails'>) {
      await recheck(tx);
      await recordCancelled(tx, userId, [body.clientId], ctx.now());
      await removeEmptyLayers(ctx, tx, trail, new Set(ids));
    }
    return changeTrail(ctx, subject.trail.id, cancel, { quiet: true });
  });
};
