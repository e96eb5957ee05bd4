// Says where a set of photos was taken, in as few words as stay true.

import type { PlaceName } from '../journey/photo';
import { bucketsOf, isFilled, lastOf, type Filled } from './lists';
import { monthsSpanned } from './periods';
import { isTown, type Shot } from './shots';
import type { Vocabulary } from './vocabulary';

/** A place with at most a fifth of the photos of the busiest one is left out of a name. */
const MENTION_SHARE = 0.2;

/** The places worth a mention, in the order of first arrival. */
function mentioned(places: PlaceName[], keyOf: (place: PlaceName) => unknown): Filled<PlaceName>[] {
  const all = bucketsOf(places, keyOf);
  const most = Math.max(...all.map((photos) => photos.length));
  return all.filter((photos) => photos.length > most * MENTION_SHARE);
}

const placesOf = (shots: Shot[]) => shots.map(({ spot }) => spot?.place).filter((place) => !!place);

/** One, two or the ends of many. */
function listed(names: string[], words: Vocabulary): string | null {
  if (!isFilled(names)) return null;
  const ends = { first: names[0], last: lastOf(names) };
  if (ends.first === ends.last) return ends.first;
  return words.say(names.length === 2 ? 'and' : 'to', ends);
}

/** Regions stand in only where no town is worth a mention. */
export function townsOf(shots: Shot[]): string[] {
  const places = mentioned(placesOf(shots), (place) => place.name).map(([place]) => place);
  const towns = places.filter(isTown);
  return (towns.length > 0 ? towns : places).map((place) => place.name);
}

/** No photo is known to be from within a town. */
export function isOnlyNear(shots: Shot[]): boolean {
  const towns = placesOf(shots).filter(isTown);
  return towns.length > 0 && towns.every((town) => town.near);
}

function townsName(towns: string[], shots: Shot[], words: Vocabulary): string | null {
  const place = listed(towns, words);
  return place && towns.length <= 2 && isOnlyNear(shots) ? words.say('near', { place }) : place;
}

/** "Genoa", "Near Imlil", "Genoa and Portofino", "Vernazza to Riomaggiore", or for day trips "Around Kyoto". */
export function routeName(shots: Shot[], words: Vocabulary): string | null {
  const towns = townsOf(shots);
  const last = placesOf(shots).findLast((place) => towns.includes(place.name));
  if (towns.length > 2 && last && last.name === towns[0]) {
    return words.say('around', { place: last.name });
  }
  return townsName(towns, shots, words);
}

/**
 * The smallest area that holds nearly all the photos: a town, a region, a country or two.
 * Beyond that, the two ends, unless the photos are too far apart in time to be one journey.
 */
export function areaName(shots: Shot[], words: Vocabulary): string | null {
  const places = placesOf(shots);
  const namesBy = (nameOf: (place: PlaceName) => string | null) =>
    mentioned(places, nameOf).flatMap(([place]) => nameOf(place) ?? []);
  const spots = namesBy((place) => place.name);
  const regions = namesBy((place) => place.region ?? (place.country && place.name));
  const countries = namesBy((place) => place.country ?? place.name);
  const towns = townsOf(shots);
  if (spots.length <= 2 && towns.length === spots.length) return townsName(towns, shots, words);
  if (regions.length === 1 && countries.length === 1) return listed(regions, words);
  if (countries.length <= 2) return listed(countries, words);
  return isFilled(shots) && monthsSpanned(shots) <= 12 ? listed(towns, words) : null;
}
