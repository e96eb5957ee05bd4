// The time and place that each photo of a batch would get.

import { positionOf, type BodyOf, type filingApi, type LatLng } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { previewTimes, type Origin } from '../photos';
import { isoTime } from '../../foundation/views';

type Metas = BodyOf<typeof filingApi.previewPhotos>['photos'];

export async function previewPhotos(ctx: Context, origin: Origin, metas: Metas) {
  const times = await previewTimes(ctx, origin, metas);
  let failure: unknown;
  function placeAt(at: LatLng) {
    try {
      const { place, town } = ctx.places.name(at);
      return place && town && place.region === null ? { ...place, isTown: true } : place;
    } catch (error) {
      // Without names the photos are still grouped by position, and named by their dates.
      failure = error;
      return null;
    }
  }

  const photos = times.map(({ takenAt, utcOffsetMinutes, timeSource, placeStale }, index) => {
    // A stale fix must not group or name anything.
    const pin = positionOf(metas[index] ?? {});
    const at = placeStale ? null : pin;
    return {
      takenAt: isoTime(takenAt),
      utcOffsetMinutes,
      timeSource,
      lat: at?.lat ?? null,
      lng: at?.lng ?? null,
      place: at && placeAt(at),
      ...(placeStale && pin && { stalePin: pin }),
    };
  });
  if (failure) ctx.log.warn({ err: failure }, 'The places of a proposal could not be named');
  return photos;
}
