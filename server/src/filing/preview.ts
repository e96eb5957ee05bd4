// The time and place that each photo of a batch would get.

import { positionOf, type BodyOf, type filingApi } from '@travel-memory/core';
import type { Context } from '../context';
import { previewTimes, type Origin } from '../photos';
import { isoTime } from '../views';

type Metas = BodyOf<typeof filingApi.previewPhotos>['photos'];

export async function previewPhotos(ctx: Context, origin: Origin, metas: Metas) {
  const times = await previewTimes(ctx, origin, metas);
  let failure: unknown;
  const photos = times.map((time, index) => {
    const at = positionOf(metas[index] ?? {});
    const photo = { ...time, takenAt: isoTime(time.takenAt), lat: null, lng: null, ...at };
    try {
      return { ...photo, place: at && ctx.places.near(at) };
    } catch (error) {
      // Without names the photos are still grouped by position, and named by their dates.
      failure = error;
      return { ...photo, place: null };
    }
  });
  if (failure) ctx.log.warn({ err: failure }, 'The places of a proposal could not be named');
  return photos;
}
