// Guesses where a photo without a position was taken, from the photos just before and after it.

import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { isTimeGuessed, type JourneyPhoto } from '../journey/photo';
import { HOUR } from '../units';

/** One neighbour is enough this close in time. */
const ALONE_REACH = 2 * HOUR;
/** Two neighbours in the same spot vouch for a longer stay, such as a night. */
const STAY_REACH = 24 * HOUR;
const SAME_SPOT_METRES = 2000;

export type PlaceSuggestion = LatLng & Pick<JourneyPhoto, 'place'> & { photoId: string };
type Located = JourneyPhoto & LatLng;

function likelyNeighbour(at: number, before?: Located, after?: Located): Located | undefined {
  const gap = (photo?: Located) => Math.abs((photo?.takenAt ?? Infinity) - at);
  const nearest = gap(before) <= gap(after) ? before : after;
  const stayed =
    before &&
    after &&
    after.takenAt - before.takenAt <= STAY_REACH &&
    metresBetween(before, after) <= SAME_SPOT_METRES;
  return stayed || gap(nearest) <= ALONE_REACH ? nearest : undefined;
}

/** `photos` are in capture order. A photo whose time is itself a guess gets and gives no place. */
export function suggestPlaces(photos: readonly JourneyPhoto[]): PlaceSuggestion[] {
  const dated = photos.filter((photo) => !isTimeGuessed(photo));
  const located = dated.filter(isLocated);
  const suggestions: PlaceSuggestion[] = [];
  let passed = 0;
  for (const photo of dated) {
    if (photo === located[passed]) {
      passed += 1;
      continue;
    }
    const from = likelyNeighbour(photo.takenAt, located[passed - 1], located[passed]);
    if (!from) continue;
    suggestions.push({ photoId: photo.id, lat: from.lat, lng: from.lng, place: from.place });
  }
  return suggestions;
}
