// Deleting a layer with everything in it: rows, files, cover pictures and invites.

import { layersApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { chunksOf, type Row, type Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { inSteps } from '../../foundation/jobs/steps';
import { revokeEmptyInvites } from '../invites';
import { eraseNotifications, notifyOfDeletion } from '../../foundation/live';
import { removeSomePhotos } from '../photos';
import { removePictures } from '../pictures';
import { changeTrail, claimTrail, summarise } from '../../foundation/summaries';
import { closeGaps } from './order';

/** One step of `removeTrail`. Answers with the id again while there is more to do. */
export async function removeSomeOfTrail(ctx: Context, tx: Tx, trailId: string) {
  if (await removeSomePhotos(ctx, tx, { trailId })) {
    await tx.updateTable('trails').set({ withheld: 1 }).where('id', '=', trailId).execute();
    await tx.deleteFrom('photoChanges').where('trailId', '=', trailId).execute();
    return trailId;
  }
  const idsOf = (table: 'pictures' | 'invites') =>
    tx.selectFrom(table).select('id').where('trailId', '=', trailId);
  const pictures = await idsOf('pictures').execute();
  await removePictures(
    ctx,
    tx,
    pictures.map(({ id }) => id),
  );
  await eraseNotifications(ctx, tx, (eb) => eb('targetId', 'in', idsOf('invites')));
  // Word of lost photos is still true when the trail has gone.
  await eraseNotifications(ctx, tx, (eb) =>
    eb('targetId', '=', trailId).and('type', 'not in', ['photosDeleted', 'trailDeleted']),
  );
  await tx.deleteFrom('trails').where('id', '=', trailId).execute();
}

/** Notifies nobody. However long it takes, the trail is out of sight from the first step. */
export const removeTrail = inSteps('remove-trail', removeSomeOfTrail);

/** For albums without photos. The caller closes the gaps that they leave in the order. */
export async function removeAlbums(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  albums: Pick<Row<'albums'>, 'id' | 'pictureId'>[],
) {
  const albumIds = albums.map(({ id }) => id);
  for (const ids of chunksOf(albumIds))
    await tx.deleteFrom('albums').where('id', 'in', ids).execute();
  await removePictures(
    ctx,
    tx,
    albums.map(({ pictureId }) => pictureId),
  );
  await revokeEmptyInvites(ctx, tx, trail.id);
  await summarise(tx, trail.id, []);
}

type Part = { trailId: string; table: 'subTrails' | 'albums'; id: string };

const albumsOf = (tx: Tx, { table, id }: Part) =>
  tx
    .selectFrom('albums')
    .select(['id', 'pictureId', 'subTrailId'])
    .where(table === 'albums' ? 'id' : 'subTrailId', '=', id)
    .execute();

/** The photos go first, so that each step leaves a smaller layer that is whole. */
const removePart = inSteps<Part>('remove-layer', async (ctx, tx, part) => {
  const { trailId, table, id } = part;
  const trail = await claimTrail(tx, trailId);
  if (!trail) return;
  const albums = await albumsOf(tx, part);
  const albumIds = albums.map((album) => album.id);
  if (await removeSomePhotos(ctx, tx, { trailId, albumIds })) return part;
  await removeAlbums(ctx, tx, trail, albums);
  if (table === 'albums') {
    for (const { subTrailId } of albums) await closeGaps(tx, 'albums', subTrailId);
    return;
  }
  const gone = await tx.deleteFrom(table).where('id', '=', id).returning('pictureId').execute();
  await removePictures(
    ctx,
    tx,
    gone.map(({ pictureId }) => pictureId),
  );
  await closeGaps(tx, table, trailId);
});

export const removalRoutes: Feature = (route, ctx) => {
  async function deletePart(tx: Tx, trail: Row<'trails'>, table: Part['table'], id: string) {
    const part = { trailId: trail.id, table, id };
    const albumIds = (await albumsOf(tx, part)).map((album) => album.id);
    if (albumIds.length > 0) await notifyOfDeletion(ctx, tx, trail, { albumIds });
    await removePart(ctx, tx, part);
  }

  route(layersApi.deleteTrail, allow.ownTrail, ({ subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      await recheck(tx);
      await notifyOfDeletion(ctx, tx, trail);
      await removeTrail(ctx, tx, trail.id);
    }),
  );

  route(layersApi.deleteSubTrail, allow.ownSubTrail, ({ subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) =>
      deletePart(tx, trail, 'subTrails', (await recheck(tx)).subTrail.id),
    ),
  );

  route(layersApi.deleteAlbum, allow.ownAlbum, ({ subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) =>
      deletePart(tx, trail, 'albums', (await recheck(tx)).album.id),
    ),
  );
};
