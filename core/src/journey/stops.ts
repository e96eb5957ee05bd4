// A stop is a run of photos close in time and place.

import { lngNear } from '../geo/mercator';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { HOUR, MINUTE } from '../units';
import { runsOf, type Run } from './runs';

type Moment = { takenAt: number; lat: number | null; lng: number | null };

export type Stop<P> = Run<P> & {
  /** The middle of its located photos. */
  centre: LatLng | null;
};

export const STOP_RADIUS_METRES = 250;
export const STOP_PAUSE = 90 * MINUTE;

/**
 * Takes photos in capture order. A stop ends after a long pause, or at a photo too far from the
 * stop's first position. Photos without a position stay with their neighbours in time.
 */
export function stopsOf<P extends Moment>(photos: readonly P[]): Stop<P>[] {
  // Measured from where the stop began, so that a slow walk is not one endless stop.
  let anchor = positionOf(photos[0]);
  const runs = runsOf(photos, (photo, run) => {
    const ends =
      photo.takenAt - run.last.takenAt > STOP_PAUSE ||
      (anchor !== null && isLocated(photo) && metresBetween(anchor, photo) > STOP_RADIUS_METRES);
    if (ends || !anchor) anchor = positionOf(photo);
    return ends;
  });
  return runs.map((run) => stopOf(run.photos));
}

/** Takes at least one photo. */
export const stopOf = <P extends Moment>(photos: P[]): Stop<P> => ({
  photos,
  first: photos[0]!,
  last: photos.at(-1)!,
  centre: centreOf(photos),
});

export const kmPerHour = (metres: number, milliseconds: number) =>
  metres / 1000 / (milliseconds / HOUR);

const positionOf = (photo?: Moment): LatLng | null => (photo && isLocated(photo) ? photo : null);

function centreOf(photos: readonly Moment[]): LatLng | null {
  const located = photos.filter(isLocated);
  const origin = located[0];
  if (!origin) return null;
  let north = 0;
  let east = 0;
  for (const { lat, lng } of located) {
    north += lat - origin.lat;
    east += lngNear(lng - origin.lng);
  }
  return {
    lat: origin.lat + north / located.length,
    lng: lngNear(origin.lng + east / located.length),
  };
}
