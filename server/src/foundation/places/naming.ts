// Decides what a position is called: its town, else its region or country, else nothing. In a
// large city it also gets a district.

import { metresBetween, type LatLng, type Place } from '@travel-memory/core';
import type { ShapeStore } from './shapes';
import { boxAround, radiusOf, type Town, type TownStore } from './towns';

/** Beyond this from a town's edge, nobody would say that they were there. */
export const TOWN_REACH_METRES = 10_000;
const REGION_REACH_METRES = [60_000, 400_000];
/** Keeps the very centre of a suburb from outweighing the city around it. */
const CENTRE_METRES = 700;
/** A town across a border counts as this much further away. */
const ABROAD = 2;
const HARDLY_FURTHER = 1.15;
const COAST_METRES = 3000;
const SAME_TOWN_METRES = 500;
const CITY_POPULATION = 100_000;
/** Only a district's centre is known, so it names no more than this around it, by its size. */
const DISTRICT_REACH_METRES = { least: 1000, most: 1800 };

export type Naming = { place: Place | null; district: string | null };

export const placeOf = ({ name, region, country, lat, lng }: Town): Place => ({
  name,
  region,
  country,
  lat,
  lng,
});

const liesIn = (town: Town, code: string) => town.countryCode === code || town.outlineCode === code;

/** Among towns that hold the position, the one it is deepest in; else the nearest edge. */
function townAt(at: LatLng, code: string | null, nearby: Town[]): Town | undefined {
  let best: { town: Town; cost: number } | undefined;
  for (const town of nearby) {
    const metres = metresBetween(at, town) * (code && !liesIn(town, code) ? ABROAD : 1);
    const radius = radiusOf(town);
    if (metres - radius > TOWN_REACH_METRES) continue;
    const cost = metres < radius ? -radius / (metres + CENTRE_METRES) : metres - radius;
    if (!best || cost < best.cost) best = { town, cost };
  }
  return best?.town;
}

export function cornersAround(at: LatLng, metres: number): LatLng[] {
  const { west, south, east, north } = boxAround(at, metres);
  return [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
}

/** The outlines are coarse, so a beach can fall just outside them. */
const countryAshore = (at: LatLng, shapes: ShapeStore) =>
  cornersAround(at, COAST_METRES).map(shapes.countryAt).find(Boolean) ?? null;

/** The nearest town of the same country and state, and any that are hardly further away. */
function neighboursOf(at: LatLng, code: string, towns: TownStore, shapes: ShapeStore): Town[] {
  const state = shapes.stateAt(at);
  for (const reach of REGION_REACH_METRES) {
    const nearestFirst = towns
      .around(at, reach)
      .filter((town) => liesIn(town, code))
      .map((town) => ({ town, metres: metresBetween(at, town) }))
      .sort((a, b) => a.metres - b.metres);
    const nearest = nearestFirst.find(({ town }) => !state || shapes.stateAt(town) === state);
    if (!nearest) continue;
    if (state) return [nearest.town];
    return nearestFirst
      .filter(({ metres }) => metres <= nearest.metres * HARDLY_FURTHER)
      .map(({ town }) => town);
  }
  return [];
}

/**
 * Most regions have no outline here, so one is named only when the nearest towns agree on it.
 * Its position is the middle of the whole region, which says nothing about `at`.
 */
function areaAt(at: LatLng, code: string, towns: TownStore, shapes: ShapeStore): Place | null {
  const [first, ...others] = neighboursOf(at, code, towns, shapes);
  if (first?.region && others.every((town) => town.regionId === first.regionId)) {
    const centre = towns.regionCentre(first.regionId)!;
    return { name: first.region, region: null, country: first.country, ...centre };
  }
  const country = towns.country(first?.countryCode ?? code);
  return country ? { ...country, region: null, country: null } : null;
}

/** The nearest, where a well-known district counts as nearer than it is. */
function districtAt(at: LatLng, cities: Town[], towns: TownStore) {
  const { least, most } = DISTRICT_REACH_METRES;
  let best: { city: Town; name: string; metres: number; cost: number } | undefined;
  for (const city of cities)
    for (const district of towns.districts(city.id, at, most)) {
      const { name } = district;
      const metres = metresBetween(at, district);
      const reach = Math.min(most, Math.max(least, radiusOf(district)));
      const cost = metres / Math.sqrt(district.renown);
      if (metres <= reach && name !== city.name && (!best || cost < best.cost))
        best = { city, name, metres, cost };
    }
  return best;
}

export function namingAt(at: LatLng, towns: TownStore, shapes: ShapeStore): Naming {
  const code = shapes.countryAt(at);
  const nearby = towns.around(at, TOWN_REACH_METRES);
  const town = townAt(at, code, nearby);
  if (!town) {
    const ashore = code ?? countryAshore(at, shapes);
    return { place: ashore ? areaAt(at, ashore, towns, shapes) : null, district: null };
  }
  const cities = nearby.filter(
    (city) => city.population >= CITY_POPULATION && city.countryCode === town.countryCode,
  );
  const district = districtAt(at, cities, towns);
  // An outer district of a city can be nearer than the suburb that would claim the position.
  return district && (district.city === town || district.metres < metresBetween(at, town))
    ? { place: placeOf(district.city), district: district.name }
    : { place: placeOf(town), district: null };
}

/** The town or district of this name whose centre is at the position, if there is one. */
export function namingPicked(name: string, at: LatLng, towns: TownStore): Naming | undefined {
  const picked = towns.called(name, at, SAME_TOWN_METRES);
  if (!picked) return undefined;
  const city = picked.cityId === null ? undefined : towns.byId(picked.cityId);
  return { place: placeOf(city ?? picked), district: city ? picked.name : null };
}
