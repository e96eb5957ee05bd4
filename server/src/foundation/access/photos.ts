// Rules for photos and their bytes.

import { prepared, type Db, type Row } from '../db';
import { forbidden, found, notFound } from '../errors';
import { canSeeContribution, canSeeTrail, canSeeUser } from './conditions';
import { forOwner, layerRules } from './layers';
import { memberRule, type Rule } from './rule';

const viewPhoto = memberRule(async (db, userId, id) => {
  const photo = found(
    await db
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', id)
      .where(canSeeContribution(userId, 'photos'))
      .executeTakeFirst(),
  );
  return { photo, ...(await layerRules.viewTrail.check(db, userId, photo.trailId)) };
});

const visiblePhotoKeys = prepared<{ userId: string; id: string }>()((db, { userId, id }) =>
  db
    .selectFrom('photos')
    .innerJoin('trails', 'trails.id', 'photos.trailId')
    .select(['photos.storageKey', 'photos.thumbKey'])
    .where('photos.id', '=', id)
    .where(canSeeContribution(userId, 'photos'))
    .where(canSeeTrail(userId)),
);

const viewPhotoBytes: Rule<{ storageKey: string; thumbKey: string }> = {
  caller: 'media',
  check: async (db, userId, id) => found((await visiblePhotoKeys(db, { userId, id }))[0]),
};

/** A picked cover is seen with its trail, and an avatar with its owner's profile. */
const viewPictureBytes: typeof viewPhotoBytes = {
  caller: 'media',
  check: async (db, userId, id) =>
    found(
      await db
        .selectFrom('pictures')
        .innerJoin('users', 'users.id', 'pictures.ownerId')
        .leftJoin('trails', 'trails.id', 'pictures.trailId')
        .select(['pictures.storageKey', 'pictures.thumbKey'])
        .where('pictures.id', '=', id)
        .where(canSeeUser(userId))
        .where((eb) => eb.or([eb('pictures.trailId', 'is', null), canSeeTrail(userId)]))
        .executeTakeFirst(),
    ),
};

const NOT_YOURS = 'Only the uploader or the owner of the trail can change this photo.';

export const mayChangePhoto = (userId: string, trail: Row<'trails'>, photo: Row<'photos'>) =>
  trail.ownerId === userId || photo.uploaderId === userId;

/** The photos that a request's body names, in a trail that the user can see. All or none. */
export async function changeablePhotos(
  db: Db,
  userId: string,
  trail: Row<'trails'>,
  photoIds: string[],
) {
  const ids = [...new Set(photoIds)];
  const photos = await db
    .selectFrom('photos')
    .selectAll()
    .where('id', 'in', ids)
    .where(canSeeContribution(userId, 'photos'))
    .execute();
  if (photos.length < ids.length || photos.some(({ trailId }) => trailId !== trail.id))
    throw notFound();
  if (!photos.every((photo) => mayChangePhoto(userId, trail, photo))) throw forbidden(NOT_YOURS);
  return photos;
}

export const photoRules = {
  viewPhoto,
  viewPhotoBytes,
  viewPictureBytes,
  changePhoto: forOwner(viewPhoto, NOT_YOURS, (_, userId, { trail, photo }) =>
    mayChangePhoto(userId, trail, photo),
  ),
};
