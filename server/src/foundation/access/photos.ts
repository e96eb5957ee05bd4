// Rules for photos and their bytes.

import { mayEditPhoto } from '@travel-memory/core';
import { prepared, type Db, type Row } from '../db';
import { forbidden, found, notFound } from '../errors';
import { canSeeContribution, canSeeTrail, canSeeUser } from './conditions';
import { forOwner, layerRules } from './layers';
import { memberRule, type Rule } from './rule';
import type { Viewer } from './viewer';

const viewPhoto = memberRule(async (db, viewer, id) => {
  const photo = found(
    await db
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', id)
      .where(canSeeContribution(viewer, 'photos'))
      .executeTakeFirst(),
  );
  return { photo, ...(await layerRules.viewTrail.check(db, viewer, photo.trailId)) };
});

const visiblePhotoKeys = prepared<Viewer & { id: string }>()((db, { id, ...viewer }) =>
  db
    .selectFrom('photos')
    .innerJoin('trails', 'trails.id', 'photos.trailId')
    .select(['photos.storageKey', 'photos.thumbKey'])
    .where('photos.id', '=', id)
    .where(canSeeContribution(viewer, 'photos'))
    .where(canSeeTrail(viewer)),
);

const viewPhotoBytes: Rule<{ storageKey: string; thumbKey: string }> = {
  caller: 'media',
  check: async (db, viewer, id) => found((await visiblePhotoKeys(db, { id, ...viewer }))[0]),
};

/** A picked cover is seen with its trail, and an avatar with its owner's profile. */
const viewPictureBytes: typeof viewPhotoBytes = {
  caller: 'media',
  check: async (db, viewer, id) =>
    found(
      await db
        .selectFrom('pictures')
        .innerJoin('users', 'users.id', 'pictures.ownerId')
        .leftJoin('trails', 'trails.id', 'pictures.trailId')
        .select(['pictures.storageKey', 'pictures.thumbKey'])
        .where('pictures.id', '=', id)
        .where(canSeeUser(viewer.userId))
        .where((eb) => eb.or([eb('pictures.trailId', 'is', null), canSeeTrail(viewer)]))
        .executeTakeFirst(),
    ),
};

const NOT_YOURS = 'Only the uploader or the owner of the trail can change this photo.';

/** `skipMissing` passes over those that are gone or cannot be seen. */
export type Selection = { photoIds: string[]; skipMissing?: boolean };

const selected = (db: Db, viewer: Viewer, { photoIds }: Selection) =>
  db.selectFrom('photos').where('id', 'in', photoIds).where(canSeeContribution(viewer, 'photos'));

/** All or none. With the trail in the query, SQLite would walk all of its photos. */
function changeable<Photo extends Pick<Row<'photos'>, 'trailId' | 'uploaderId'>>(
  viewer: Viewer,
  trail: Row<'trails'>,
  { photoIds, skipMissing }: Selection,
  rows: Photo[],
) {
  const photos = rows.filter(({ trailId }) => trailId === trail.id);
  if (!skipMissing && photos.length < new Set(photoIds).size) throw notFound();
  if (!photos.every((photo) => mayEditPhoto(viewer.userId, trail, photo)))
    throw forbidden(NOT_YOURS);
  return photos;
}

/** The photos that a request's body names, in a trail that the user can see. */
export async function changeablePhotos(
  db: Db,
  viewer: Viewer,
  trail: Row<'trails'>,
  selection: Selection,
) {
  const rows = await selected(db, viewer, selection).selectAll().execute();
  return changeable(viewer, trail, selection, rows);
}

/** Refuses what `changeablePhotos` would, without reading whole rows. */
export async function checkSelection(
  db: Db,
  viewer: Viewer,
  trail: Row<'trails'>,
  selection: Selection,
) {
  const rows = await selected(db, viewer, selection).select(['trailId', 'uploaderId']).execute();
  changeable(viewer, trail, selection, rows);
}

export const photoRules = {
  viewPhoto,
  viewPhotoBytes,
  viewPictureBytes,
  changePhoto: forOwner(viewPhoto, NOT_YOURS, (_, viewer, { trail, photo }) =>
    mayEditPhoto(viewer.userId, trail, photo),
  ),
};
