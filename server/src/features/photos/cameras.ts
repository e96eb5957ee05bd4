// A camera's photos in a trail, and matching its clock. Two people's cameras of one model are two.

import {
  correctionsApi,
  isTimeGuessed,
  matchClock,
  matchedReading,
  parseClock,
  type ClockMatch,
} from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Db, Row, Tx } from '../../foundation/db';
import { invalidField, notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { changePhotos, patchPhotos } from './change';
import { setTime, unmatchTime } from './patches';

type Camera = { trailId: string; uploaderId: string; camera: string };

/** No stored camera has an empty name, so a photo without one matches nothing. */
const cameraOf = ({ trailId, uploaderId, camera }: Row<'photos'>) => ({
  trailId,
  uploaderId,
  camera: camera ?? '',
});

const photosFrom = (db: Db, camera: Camera) =>
  db.selectFrom('photos').where((eb) => eb.and(camera));

/** For the camera's photos in the trail and its later uploads. Answers with those that changed. */
export async function setCameraClock(ctx: Context, tx: Tx, camera: Camera, match: ClockMatch) {
  await tx
    .insertInto('cameraClocks')
    .values({ ...camera, ...match })
    .onConflict((conflict) =>
      conflict.columns(['trailId', 'uploaderId', 'camera']).doUpdateSet(match),
    )
    .execute();
  const photos = await photosFrom(tx, camera).selectAll().execute();
  return patchPhotos(ctx, tx, camera.trailId, photos, (photo) => {
    const clock = parseClock(photo.localTime);
    return clock === null ? {} : setTime(photo, matchedReading(clock, match));
  });
}

export const cameraRoutes: Feature = (route, ctx) => {
  route(correctionsApi.getCamera, allow.changePhoto, async ({ subject: { photo } }) => {
    const photos = await photosFrom(ctx.db, cameraOf(photo)).select('id').execute();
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
        call.viewer,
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
      return { photoIds: await setCameraClock(ctx, tx, cameraOf(photo), match) };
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
        await photosFrom(tx, cameraOf(photo)).selectAll().execute(),
        unmatchTime,
      );
    }),
  );
};
