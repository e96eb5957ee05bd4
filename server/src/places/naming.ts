// Decides what a position is called: its town, else its region or country, else nothing.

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

export const placeOf = ({ name, region, country, lat, lng }: Town): Place => ({
  name,
  region,
  country,
  lat,
  lng,
});

const liesIn = (town: Town, code: string) => town.countryCode === code || town.outlineCode === code;

/** Among towns that hold the position, the one it is deepest in; else the nearest edge. */
function townAt(at: LatLng, code: string | null, towns: TownStore): Town | undefined {
  let best: { town: Town; cost: number } | undefined;
  for (const town of towns.around(at, TOWN_REACH_METRES)) {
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

export function placeAt(at: LatLng, towns: TownStore, shapes: ShapeStore): Place | null {
  const code = shapes.countryAt(at);
  const town = townAt(at, code, towns);
  if (town) return placeOf(town);
  const ashore = code ?? countryAshore(at, shapes);
  return ashore ? areaAt(at, ashore, towns, shapes) : null;
}
