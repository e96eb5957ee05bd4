// Rules for photos and their bytes.

import { prepared } from '../db';
import { found } from '../errors';
import { canSeeContribution, canSeeTrail } from './conditions';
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

export const photoRules = {
  viewPhoto,
  viewPhotoBytes,
  changePhoto: forOwner(
    viewPhoto,
    'Only the uploader or the owner of the trail can change this photo.',
    (_, userId, { photo }) => photo.uploaderId === userId,
  ),
};
