// Deleting a layer with everything in it: rows, files, cover pictures and invites.

import { layersApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { chunksOf, type Row, type Tx } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { coEditorIds, revokeEmptyInvites } from '../invites';
import { eraseNotifications, notify } from '../../foundation/live';
import { removePhotos } from '../photos';
import { removePictures } from '../pictures';
import { changeTrail } from '../../foundation/summaries';
import { closeGaps } from './order';

/** Notifies nobody. */
export async function removeTrail(ctx: Context, tx: Tx, trailId: string) {
  await removePhotos(ctx, tx, { trailId });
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

/** The caller closes the gaps that they leave in the order. */
export async function removeAlbums(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  albums: Pick<Row<'albums'>, 'id' | 'pictureId'>[],
) {
  const albumIds = albums.map(({ id }) => id);
  const uploaderIds = await removePhotos(ctx, tx, { trailId: trail.id, albumIds });
  // While they are still co-editors, and so may be told the trail's title.
  await notify(ctx, tx, uploaderIds, { type: 'photosDeleted', ...about(trail) });
  for (const ids of chunksOf(albumIds))
    await tx.deleteFrom('albums').where('id', 'in', ids).execute();
  await removePictures(
    ctx,
    tx,
    albums.map(({ pictureId }) => pictureId),
  );
  await revokeEmptyInvites(ctx, tx, trail.id);
}

const about = ({ id, ownerId, title }: Row<'trails'>) => ({
  actorId: ownerId,
  targetId: id,
  title,
});

export const removalRoutes: Feature = (route, ctx) => {
  route(layersApi.deleteTrail, allow.ownTrail, ({ subject }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const editorIds = await coEditorIds(tx, trail.id);
      const uploaderIds = await removePhotos(ctx, tx, { trailId: trail.id });
      await notify(ctx, tx, [...editorIds, ...uploaderIds], {
        type: 'trailDeleted',
        ...about(trail),
      });
      await removeTrail(ctx, tx, trail.id);
    }),
  );

  route(layersApi.deleteSubTrail, allow.ownSubTrail, ({ subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const { subTrail } = await recheck(tx);
      const albums = await tx
        .selectFrom('albums')
        .select(['id', 'pictureId'])
        .where('subTrailId', '=', subTrail.id)
        .execute();
      await removeAlbums(ctx, tx, trail, albums);
      await tx.deleteFrom('subTrails').where('id', '=', subTrail.id).execute();
      await removePictures(ctx, tx, [subTrail.pictureId]);
      await closeGaps(tx, 'subTrails', trail.id);
    }),
  );

  route(layersApi.deleteAlbum, allow.ownAlbum, ({ subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const { album } = await recheck(tx);
      await removeAlbums(ctx, tx, trail, [album]);
      await closeGaps(tx, 'albums', album.subTrailId);
    }),
  );
};
