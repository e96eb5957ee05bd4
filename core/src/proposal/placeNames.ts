// Says where a set of photos was taken, in as few words as stay true.

import { bucketsOf, isFilled, lastOf, type Filled } from './lists';
import { monthsSpanned } from './periods';
import { isTown, type Shot } from './shots';
import type { ProposalPlace } from './types';
import type { Vocabulary } from './vocabulary';

/** A place with at most a fifth of the photos of the busiest one is left out of a name. */
const MENTION_SHARE = 0.2;
/** A town or a region names a whole trip when it has this share of the photos. */
const NEARLY_ALL = 0.7;
const LISTED_COUNTRIES = 4;

type NameOf = (place: ProposalPlace) => string | null;

/** The places worth a mention, in the order of first arrival. */
function mentioned(places: ProposalPlace[], nameOf: NameOf): Filled<ProposalPlace>[] {
  const all = bucketsOf(places, nameOf);
  const most = Math.max(...all.map((photos) => photos.length));
  return all.filter((photos) => photos.length > most * MENTION_SHARE);
}

/** What a car passes names only a drive. */
function placesOf(shots: Shot[]): ProposalPlace[] {
  const stopped = shots.filter((shot) => !shot.passing);
  return (stopped.length > 0 ? stopped : shots).flatMap(({ spot }) => spot?.place ?? []);
}

/** One, two or the ends of many. Up to `most` are all named. */
function listed(names: string[], words: Vocabulary, most = 2): string | null {
  if (!isFilled(names)) return null;
  const last = lastOf(names);
  if (names[0] === last) return last;
  if (names.length > most) return words.say('to', { first: names[0], last });
  const first = names.slice(0, -1).reduce((a, b) => words.say('list', { first: a, last: b }));
  return words.say('and', { first, last });
}

const namesOf = (places: ProposalPlace[]) =>
  mentioned(places, ({ name }) => name).map(([{ name }]) => name);

export const townsOf = (shots: Shot[]) => namesOf(placesOf(shots).filter(isTown));

/** The region or country of photos that are far from any town. */
export const openCountryOf = (shots: Shot[]): ProposalPlace | undefined =>
  mentioned(placesOf(shots), ({ name }) => name)[0]?.[0];

/** Hardly a photo is known to be from within a town. */
export function isOnlyNear(shots: Shot[]): boolean {
  const places = placesOf(shots);
  const inside = places.filter((place) => isTown(place) && !place.near);
  return places.some(isTown) && inside.length < places.length * MENTION_SHARE;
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
 * The smallest area that holds nearly all the photos: a town or two, a region, or the countries.
 * `tour` are the countries of a journey through several.
 */
export function areaName(shots: Shot[], tour: string[], words: Vocabulary): string | null {
  const places = placesOf(shots);
  const countryOf: NameOf = (place) => place.country ?? place.name;
  function holding(nameOf: NameOf, most: number) {
    const named = mentioned(places, nameOf);
    const countries = named.map(([place]) => countryOf(place));
    const holds =
      named.length <= most &&
      named.flat().length >= places.length * NEARLY_ALL &&
      tour.every((country) => countries.includes(country));
    return holds ? named.map(([place]) => place) : [];
  }

  const spots = holding(({ name }) => name, 2);
  if (spots.length > 0 && spots.every(isTown)) {
    return townsName(namesOf(spots), shots, words);
  }
  const regionOf: NameOf = (place) => (isTown(place) ? place.region : place.country && place.name);
  const [region] = holding(regionOf, 1).map(regionOf);
  if (region) return region;
  const countries =
    tour.length > 0 ? tour : mentioned(places, countryOf).flatMap(([one]) => countryOf(one) ?? []);
  const isJourney = isFilled(shots) && monthsSpanned(shots) <= 12;
  return isJourney || countries.length <= 2 ? listed(countries, words, LISTED_COUNTRIES) : null;
}
