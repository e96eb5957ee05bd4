// Finds the times and places that probably need correcting, among the photos that a user can edit.

import { correctionsApi, isTimeGuessed, limits } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { visiblePhotos } from './reading';

export const hintRoute: Feature = (route, ctx) => {
  route(
    correctionsApi.getPhotoHints,
    allow.viewTrail,
    async ({ userId, subject: { trail }, query }) => {
      const editable = visiblePhotos(ctx, userId, trail.id, query).$if(
        trail.ownerId !== userId,
        (photos) => photos.where('uploaderId', '=', userId),
      );
      const doubtful = await editable
        .select(['id', 'timeSource', 'nameTime', 'placeBlanked'])
        .where((eb) => eb('timeSource', 'in', ['file', 'upload']).or('placeBlanked', '=', 1))
        .limit(limits.photosPerSelection)
        .execute();
      const undated = doubtful.filter(isTimeGuessed);

      const zoned = ctx.db
        .selectFrom('photos')
        .where('trailId', '=', trail.id)
        .where('lendsClockAt', 'is not', null)
        .where('timeSource', '=', 'exif');
      const unzoned = await editable
        .select((eb) => ['camera', eb.fn.min('id').as('photoId')])
        .where('borrowsClockAt', 'is not', null)
        .where('timeSource', '=', 'exif')
        .where('camera', 'is not', null)
        .groupBy(['uploaderId', 'camera'])
        .orderBy('camera')
        .$narrowType<{ camera: string }>()
        .execute();
      const zonedCameras =
        unzoned.length > 0 ? await zoned.select('camera').distinct().execute() : [];

      return {
        blankedIds: doubtful.filter((photo) => photo.placeBlanked).map(({ id }) => id),
        undatedIds: undated.map(({ id }) => id),
        namedCount: undated.filter((photo) => photo.nameTime).length,
        // A camera that knows its zone for some photos, as a phone without a fix does, is not suspect.
        unzonedCameras: unzoned.filter(
          ({ camera }) =>
            zonedCameras.length > 0 && zonedCameras.every((other) => other.camera !== camera),
        ),
      };
    },
  );
};
