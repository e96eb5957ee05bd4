// A camera's photos in a trail, and the routes that match its clock.

import { correctionsApi, isTimeGuessed, matchClock, parseClock } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { invalidField, notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { changePhotos } from './change';
import {
  cameraOf,
  clockedIds,
  matchesOf,
  photosFrom,
  resetCameraClock,
  setCameraClock,
} from './clocks';

export const cameraRoutes: Feature = (route, ctx) => {
  route(correctionsApi.getCamera, allow.changePhoto, async ({ subject: { photo } }) => {
    const photos = await photosFrom(ctx.db, cameraOf(photo)).select('id').execute();
    const matches = await matchesOf(ctx.db, cameraOf(photo));
    return {
      camera: photo.camera,
      photoIds: photos.map(({ id }) => id),
      matched: matches.length > 0,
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
      await setCameraClock(ctx, tx, cameraOf(photo), match);
      return { photoIds: await clockedIds(tx, cameraOf(photo)), step: trail.version };
    }),
  );

  route(correctionsApi.unmatchCameraClock, allow.changePhoto, (call) =>
    changePhotos(ctx, call, (tx, { photo }) => resetCameraClock(ctx, tx, cameraOf(photo))),
  );
};
