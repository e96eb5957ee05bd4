// Tells a trip from the few photos taken at home before setting off and after coming back.

import { maxIndex } from 'd3-array';
import { metresBetween, type LatLng } from '../geo/sphere';
import { DAY } from '../units';
import { localDayOf } from './days';
import type { JourneyPhoto } from './photo';

type Located = LatLng & Pick<JourneyPhoto, 'takenAt' | 'utcOffsetMinutes' | 'place'>;

/** The days at home hold at most this share of the photos, at either end. */
const END_SHARE = 0.15;
const JOURNEY_METRES = 150_000;
const HOME_METRES = 50_000;
/** More time at home than this makes a trail about home. */
const LONGEST_END = 14 * DAY;

const perDay = (photos: readonly Located[]) => photos.length / new Set(photos.map(localDayOf)).size;

/**
 * Of located photos in capture order, those of the trip itself. An end is home when the longest
 * journey of all leads away from it, and the trip either comes back to it or is abroad and far busier.
 */
export function awayFromHome<Photo extends Located>(photos: readonly Photo[]): readonly Photo[] {
  const most = Math.floor(photos.length * END_SHARE);
  if (most === 0) return photos;
  const hops = photos.slice(1).map((photo, index) => metresBetween(photos[index]!, photo));
  const out = maxIndex(hops.slice(0, most));
  const back = hops.length - 1 - maxIndex(hops.slice(-most).reverse());
  const longest = hops.slice(out + 1, back).reduce((a, b) => Math.max(a, b), JOURNEY_METRES);
  const leaves = photos[out + 1]!.takenAt - photos[0]!.takenAt <= LONGEST_END;
  const arrives = photos.at(-1)!.takenAt - photos[back]!.takenAt <= LONGEST_END;
  const start = leaves && hops[out]! >= longest ? out + 1 : 0;
  const end = arrives && hops[back]! >= longest ? back + 1 : photos.length;
  if (start === 0 && end === photos.length) return photos;

  const trip = photos.slice(start, end);
  const returns = metresBetween(photos[0]!, photos.at(-1)!) < HOME_METRES;
  if (returns && start > 0 && end < photos.length) return trip;
  const countries = new Set(trip.map(({ place }) => place?.country));
  const isHome = (part: Photo[]) =>
    perDay(part) * 2 <= perDay(trip) && part.some(({ place }) => !countries.has(place?.country));
  return photos.slice(
    isHome(photos.slice(0, start)) ? start : 0,
    isHome(photos.slice(end)) ? end : undefined,
  );
}
