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

/** A hidden photo only seems to stand at its town's centre, or to have no place. */
const isExact = (photo?: JourneyPhoto): photo is JourneyPhoto & LatLng =>
  !!photo && isLocated(photo) && !photo.placeHidden;

function likelyNeighbour(at: number, before?: JourneyPhoto, after?: JourneyPhoto) {
  const gap = (photo?: JourneyPhoto) => Math.abs((photo?.takenAt ?? Infinity) - at);
  const nearest = gap(before) <= gap(after) ? before : after;
  const stayed =
    isExact(before) &&
    isExact(after) &&
    after.takenAt - before.takenAt <= STAY_REACH &&
    metresBetween(before, after) <= SAME_SPOT_METRES;
  return stayed || gap(nearest) <= ALONE_REACH ? nearest : undefined;
}

/** `photos` are in capture order. A photo whose time is itself a guess gets and gives no place. */
export function suggestPlaces(photos: readonly JourneyPhoto[]): PlaceSuggestion[] {
  const dated = photos.filter((photo) => !isTimeGuessed(photo));
  const placed = dated.filter((photo) => isLocated(photo) || photo.placeHidden);
  const suggestions: PlaceSuggestion[] = [];
  let passed = 0;
  for (const photo of dated) {
    if (photo === placed[passed]) {
      passed += 1;
      continue;
    }
    const from = likelyNeighbour(photo.takenAt, placed[passed - 1], placed[passed]);
    if (!isExact(from)) continue;
    suggestions.push({ photoId: photo.id, lat: from.lat, lng: from.lng, place: from.place });
  }
  return suggestions;
}
