// A camera's photos in a trail, and matching its clock. Two people's cameras of one model are two.

import {
  correctionsApi,
  isTimeGuessed,
  matchClock,
  matchedReading,
  parseClock,
} from '@travel-memory/core';
import { allow } from '../access';
import type { Db, Row } from '../db';
import { invalidField, notFound } from '../errors';
import type { Feature } from '../http';
import { changePhotos, patchPhotos } from './change';
import { setTime, unmatchTime } from './patches';

/** No stored camera has an empty name, so a photo without one matches nothing. */
const cameraOf = ({ trailId, uploaderId, camera }: Row<'photos'>) => ({
  trailId,
  uploaderId,
  camera: camera ?? '',
});

const photosFrom = (db: Db, photo: Row<'photos'>) =>
  db.selectFrom('photos').where((eb) => eb.and(cameraOf(photo)));

export const cameraRoutes: Feature = (route, ctx) => {
  route(correctionsApi.getCamera, allow.changePhoto, async ({ subject: { photo } }) => {
    const photos = await photosFrom(ctx.db, photo).select('id').execute();
    const match = await ctx.db
      .selectFrom('cameraClocks')
      .select('camera')
      .where((eb) => eb.and(cameraOf(photo)))
      .execute();
    return {
      camera: photo.camera,
      photoIds: photos.map(({ id }) => id),
      matched: match.length > 0,
    };
  });

  route(correctionsApi.matchCameraClock, allow.changePhoto, (call) =>
    changePhotos(ctx, call, async (tx, { trail, photo }) => {
      const { photo: reference } = await allow.viewPhoto.check(
        tx,
        call.userId,
        call.body.referenceId,
      );
      if (reference.trailId !== trail.id) throw notFound();
      const cameraClock = parseClock(photo.localTime);
      if (cameraClock === null || photo.camera === null)
        throw invalidField('id', 'This photo does not say which camera took it, and when.');
      if (
        isTimeGuessed(reference) ||
        (reference.camera === photo.camera && reference.uploaderId === photo.uploaderId)
      )
        throw invalidField('referenceId', 'Pick a dated photo from another camera.');

      const match = matchClock(cameraClock, reference);
      await tx
        .insertInto('cameraClocks')
        .values({ ...cameraOf(photo), ...match })
        .onConflict((conflict) =>
          conflict.columns(['trailId', 'uploaderId', 'camera']).doUpdateSet(match),
        )
        .execute();
      const photos = await photosFrom(tx, photo).selectAll().execute();
      const photoIds = await patchPhotos(ctx, tx, trail.id, photos, (each) => {
        const clock = parseClock(each.localTime);
        return clock === null ? {} : setTime(each, matchedReading(clock, match));
      });
      return { photoIds };
    }),
  );

  route(correctionsApi.unmatchCameraClock, allow.changePhoto, (call) =>
    changePhotos(ctx, call, async (tx, { trail, photo }) => {
      await tx
        .deleteFrom('cameraClocks')
        .where((eb) => eb.and(cameraOf(photo)))
        .execute();
      await patchPhotos(
        ctx,
        tx,
        trail.id,
        await photosFrom(tx, photo).selectAll().execute(),
        unmatchTime,
      );
    }),
  );
};
