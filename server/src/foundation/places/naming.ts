// Decides what a position is called: its town or one nearby, else its region or country, else
// nothing. In a large city it also gets a district.

import { metresBetween, type LatLng, type Place } from '@travel-memory/core';
import { least } from 'd3-array';
import { boxAround } from './nearby';
import type { ShapeStore } from './shapes';
import type { Town, TownStore } from './towns';

/** Beyond this from a town's edge, nobody would say that they were near it. */
export const TOWN_REACH_METRES = 30_000;
/** Most positions are settled by the first, which spares reading a whole province. */
const REACHES_METRES = [3000, 10_000, TOWN_REACH_METRES];
const REGION_REACHES_METRES = [120_000, 400_000];
/** A region is sure when no town of another is within this many times the nearest one's distance. */
const UNRIVALLED = 2;
/** Keeps the very centre of a suburb from outweighing the city around it. */
const CENTRE_METRES = 700;
/** The last houses stand this far beyond a town's radius. */
const OUTSKIRTS = { share: 0.3, metres: 400 };
const SAME_TOWN_METRES = 500;
/** Only a district's centre is known, so it names no more than this around it, by its size. */
const DISTRICT_REACH_METRES = { least: 1000, most: 1800 };

export type Naming = {
  place: Place | null;
  /** The town's centre. Null when the place is only a region or a country. */
  town: LatLng | null;
  district: string | null;
};
export const UNNAMED: Naming = { place: null, town: null, district: null };

type Candidate = { town: Town; metres: number };

export const placeOf = ({ name, region, country, lat, lng }: Town): Place => ({
  name,
  region,
  country,
  lat,
  lng,
});

const named = (town: Town, district: string | null = null): Naming => ({
  place: placeOf(town),
  town: { lat: town.lat, lng: town.lng },
  district,
});

export function cornersAround(at: LatLng, metres: number): LatLng[] {
  const { west, south, east, north } = boxAround(at, metres);
  return [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
}

const candidatesOf = (at: LatLng, countries: string[], towns: Town[]): Candidate[] =>
  towns
    .filter((town) => countries.includes(town.countryCode))
    .map((town) => ({ town, metres: metresBetween(at, town) }));

const beyondEdge = ({ town, metres }: Candidate) => metres - town.radius;
const depthIn = ({ town, metres }: Candidate) => town.radius / (metres + CENTRE_METRES);
const isInCore = ({ town, metres }: Candidate) => metres < Math.max(300, town.radius / 2);
const isInside = (one: Candidate) =>
  beyondEdge(one) <= (one.town.isSight ? 0 : one.town.radius * OUTSKIRTS.share + OUTSKIRTS.metres);

/** A suburb keeps its own centre from the city, and a village its streets from the park around it. */
function bestOf(candidates: Candidate[]): Candidate | undefined {
  const inside = candidates.filter(isInside);
  const towns = inside.filter(({ town }) => !town.isSight);
  const nearest = least(towns, ({ metres }) => metres);
  if (nearest?.town.standsAlone && isInCore(nearest)) return nearest;
  const holding = towns.filter((one) => beyondEdge(one) < 0);
  return (
    least(holding, (one) => -depthIn(one)) ??
    least(towns, beyondEdge) ??
    least(inside, ({ town, metres }) => metres / town.radius) ??
    least(candidates, beyondEdge)
  );
}

/** Towns are known only as circles, so where a nearer one has a claim too, the name is a guess. */
function isGuess(best: Candidate, candidates: Candidate[]): boolean {
  if (!isInside(best)) return true;
  if (best.town.isSight) return false;
  const isRival = (other: Candidate) =>
    !other.town.isSight &&
    other.metres < best.metres &&
    (!isInCore(best) || (other.town.standsAlone && beyondEdge(other) < 0)) &&
    (isInside(other) || other.metres < best.metres / 2);
  return candidates.some(isRival);
}

/** The nearest, where a well-known district counts as nearer than it is. */
function districtAt(at: LatLng, countryCode: string, towns: TownStore) {
  const { least: shortest, most } = DISTRICT_REACH_METRES;
  const reached = towns
    .districtsAround(at, most)
    .map((district) => ({ district, metres: metresBetween(at, district) }))
    .filter(
      ({ district: { city, name, radius }, metres }) =>
        metres <= Math.min(most, Math.max(shortest, radius)) &&
        name !== city.name &&
        city.countryCode === countryCode,
    );
  return least(reached, ({ district, metres }) => metres / Math.sqrt(district.renown));
}

function townAt(at: LatLng, countries: string[], towns: TownStore): Naming | undefined {
  for (const reach of REACHES_METRES) {
    const candidates = candidatesOf(at, countries, towns.around(at, reach));
    const best = bestOf(candidates);
    if (!best || (!isInside(best) && beyondEdge(best) > reach)) continue;
    const found = districtAt(at, best.town.countryCode, towns);
    // An outer district of a city can be nearer than the suburb that would claim the position.
    if (found && (found.district.city.id === best.town.id || found.metres < best.metres))
      return named(found.district.city, found.district.name);
    const naming = named(best.town);
    if (isGuess(best, candidates)) naming.place!.near = true;
    return naming;
  }
  return undefined;
}

/** The nearest town of the same country and state, and those that could be in the same region. */
function neighboursOf(at: LatLng, countries: string[], towns: TownStore, shapes: ShapeStore) {
  const state = shapes.stateAt(at);
  for (const reach of REGION_REACHES_METRES) {
    const nearestFirst = candidatesOf(at, countries, towns.around(at, reach))
      .filter(({ metres }) => metres <= reach)
      .sort((a, b) => a.metres - b.metres);
    const nearest = nearestFirst.find(({ town }) => !state || shapes.stateAt(town) === state);
    if (nearest && state) return [nearest.town];
    if (!nearest || (nearest.metres * UNRIVALLED > reach && reach !== REGION_REACHES_METRES.at(-1)))
      continue;
    return nearestFirst
      .filter(({ metres }) => metres <= nearest.metres * UNRIVALLED)
      .map(({ town }) => town);
  }
  return [];
}

/**
 * Most regions have no outline here, so one is named only when the towns around agree on it.
 * Its position is the middle of the whole region, which says nothing about `at`.
 */
function areaAt(at: LatLng, countries: string[], towns: TownStore, shapes: ShapeStore) {
  const [first, ...others] = neighboursOf(at, countries, towns, shapes);
  if (first?.region && others.every((town) => town.regionId === first.regionId)) {
    const centre = towns.regionCentre(first.regionId)!;
    return { name: first.region, region: null, country: first.country, ...centre };
  }
  const country = towns.country(first?.countryCode ?? countries[0]!);
  return country ? { ...country, region: null, country: null } : null;
}

/** `countries` are the codes of those that the position may lie in: nearly always one, at sea none. */
export function namingAt(
  at: LatLng,
  countries: string[],
  towns: TownStore,
  shapes: ShapeStore,
): Naming {
  if (countries.length === 0) return UNNAMED;
  return (
    townAt(at, countries, towns) ?? { ...UNNAMED, place: areaAt(at, countries, towns, shapes) }
  );
}

/** The town or district of this name whose centre is at the position, if there is one. */
export function namingPicked(name: string, at: LatLng, towns: TownStore): Naming | undefined {
  const picked = towns.called(name, at, SAME_TOWN_METRES);
  if (!picked) return undefined;
  const city = picked.cityId === null ? undefined : towns.byId(picked.cityId);
  return city ? named(city, picked.name) : named(picked);
}
