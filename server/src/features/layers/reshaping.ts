// Sorting, moving photos, splitting and merging. All of it stays within one trail.

import { descriptionField, reshapingApi } from '@travel-memory/core';
import { allow, canSeeContribution, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Row, Tx } from '../../foundation/db';
import { forbidden, found, HttpError, invalidField, notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { coEditorIds, copySeats } from '../invites';
import { notify } from '../../foundation/live';
import { changeTrail, summarise } from '../../foundation/summaries';
import { albumView } from '../../foundation/views';
import { insertAlbums } from './insert';
import { closeGaps, placeAlbum, sortByDate } from './order';
import { removeAlbums } from './removal';
import { changeLayer } from './subject';

type Movable = Pick<Row<'photos'>, 'id' | 'albumId' | 'uploaderId'>;

/** All of them, or an error: the owner may move any photo, and a co-editor their own. */
async function movablePhotos(tx: Tx, userId: string, trail: Row<'trails'>, photoIds: string[]) {
  const ids = [...new Set(photoIds)];
  // With the trail in the condition, SQLite would walk all of its photos.
  const rows = await tx
    .selectFrom('photos')
    .select(['id', 'albumId', 'trailId', 'uploaderId'])
    .where('id', 'in', ids)
    .where(canSeeContribution(memberViewer(userId), 'photos'))
    .execute();
  const photos = rows.filter(({ trailId }) => trailId === trail.id);
  if (photos.length < ids.length) throw notFound();
  if (userId !== trail.ownerId && photos.some(({ uploaderId }) => uploaderId !== userId))
    throw forbidden('A co-editor can move only their own photos.');
  return photos;
}

/** Says whether any of them was elsewhere. */
async function refile(tx: Tx, photos: Movable[], { id: albumId, trailId }: Row<'albums'>) {
  const moving = photos.filter((photo) => photo.albumId !== albumId);
  const ids = moving.map(({ id }) => id);
  if (ids.length > 0)
    await tx.updateTable('photos').set({ albumId }).where('id', 'in', ids).execute();
  await summarise(tx, trailId, [albumId, ...moving.map((photo) => photo.albumId)]);
  return moving.length > 0;
}

/** What the surviving album becomes: it gains the description, and the cover if it chose none. */
function merged(from: Row<'albums'>, into: Row<'albums'>) {
  const description = [...new Set([into.description, from.description])].join('\n\n').trim();
  if (!descriptionField.safeParse(description).success)
    throw new HttpError(
      409,
      'description_too_long',
      'The two descriptions are too long for one album. Shorten one of them first.',
    );
  const { pickedPhotoId, pictureId } = into.pickedPhotoId || into.pictureId ? into : from;
  return { description, pickedPhotoId, pictureId };
}

/** Uploads that are bound for the album will follow it, and those who lose their seat are told. */
async function recordMerge(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  from: Row<'albums'>,
  { id: intoId }: Row<'albums'>,
) {
  await tx.updateTable('albumMerges').set({ intoId }).where('intoId', '=', from.id).execute();
  await tx
    .insertInto('albumMerges')
    .values({ id: from.id, intoId })
    // A repeated request can make an album again with the same id.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ intoId }))
    .execute();
  const staying = await coEditorIds(tx, trail.id, intoId);
  const losing = (await coEditorIds(tx, trail.id, from.id)).filter((id) => !staying.includes(id));
  await notify(ctx, tx, losing, {
    type: 'albumMerged',
    actorId: trail.ownerId,
    targetId: trail.id,
    title: trail.title,
    albumTitle: from.title,
  });
}

/** The caller summarises. */
export async function mergeAlbums(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  from: Row<'albums'>,
  into: Row<'albums'>,
) {
  const gains = merged(from, into);
  await tx.updateTable('albums').set(gains).where('id', '=', into.id).execute();
  // What is withheld goes too, so that it is there when it can be shown again.
  for (const table of ['photos', 'notes', 'deletedNotes'] as const)
    await tx.updateTable(table).set({ albumId: into.id }).where('albumId', '=', from.id).execute();
  await recordMerge(ctx, tx, trail, from, into);
  const pictureId = from.pictureId === gains.pictureId ? null : from.pictureId;
  await removeAlbums(ctx, tx, trail, [{ id: from.id, pictureId }]);
  await closeGaps(tx, 'albums', from.subTrailId);
}

export const reshapingRoutes: Feature = (route, ctx) => {
  const albumNow = async (tx: Tx, userId: string, id: string) => {
    const { trail, album } = await allow.viewAlbum.check(tx, memberViewer(userId), id);
    return albumView(tx, userId, trail, album);
  };

  route(reshapingApi.sortTrail, allow.ownTrail, (call) =>
    changeLayer(ctx, call, (tx, { trail }) => sortByDate(tx, trail.id)),
  );

  route(reshapingApi.movePhotos, allow.editAlbum, async (call) => {
    const { userId, body } = call;
    const { trail, album } = await changeLayer(ctx, call, async (tx, now) =>
      refile(tx, await movablePhotos(tx, userId, now.trail, body.photoIds), now.album),
    );
    return albumView(ctx.db, userId, trail, album);
  });

  route(reshapingApi.splitAlbum, allow.ownAlbum, ({ userId, subject, recheck, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const { id, subTrailId, order } = (await recheck(tx)).album;
      const photos = await movablePhotos(tx, userId, trail, body.photoIds);
      if (photos.some(({ albumId }) => albumId !== id)) throw notFound();
      const half = found((await insertAlbums(ctx, tx, trail.id, [{ ...body, subTrailId }]))[0]);
      await placeAlbum(tx, half, { order: order + 1 });
      await copySeats(tx, id, half.id);
      await refile(tx, photos, half);
      return albumNow(tx, userId, half.id);
    }),
  );

  route(reshapingApi.mergeAlbum, allow.ownAlbum, ({ userId, viewer, subject, recheck, body }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const from = (await recheck(tx)).album;
      const into = (await allow.viewAlbum.check(tx, viewer, body.intoId)).album;
      if (into.trailId !== trail.id) throw notFound();
      if (into.id === from.id) throw invalidField('intoId', 'Choose a different album.');

      await mergeAlbums(ctx, tx, trail, from, into);
      await summarise(tx, trail.id, [into.id]);
      return albumNow(tx, userId, into.id);
    }),
  );
};
