// Place names and time zones, from data files that ship with the server.

import { RADIANS, type LatLng, type Place, type PlaceName } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import { cornersAround, namingAt, namingPicked, type Naming } from './naming';
import { searchTowns } from './search';
import { openShapes, type ShapeStore } from './shapes';
import { openTowns, type TownStore } from './towns';
import { isAtSea, openZones } from './zones';

export { SHAPES_MAX_ZOOM, TILE_EXTENT } from './shapes';
export type { Path, Shapes, ShapeStore, TileAddress } from './shapes';
export { UNNAMED, type Naming } from './naming';
export type { TownStore } from './towns';

export type Places = {
  /** The town or one nearby, else the region or country, else null. Throws when the data cannot be read. */
  near(at: LatLng): Place | null;
  /** The same with the district. A `picked` town at this position wins over a larger one nearby. */
  name(at: LatLng, picked?: string | null): Naming;
  /** What a house at this position could be named. Null when the data cannot be read. */
  nextDoor(at: LatLng): (Place | null)[] | null;
  /** Towns by the start of their name, the likeliest first. */
  search(text: string): Place[];
  /** For search: what else its town and country are called, like Firenze, Köln and UK. */
  otherNames(place: PlaceName): string[];
  /** Coastal waters count as land, since they keep its time. */
  zoneAt(at: LatLng): { zone: string; onLand: boolean };
  /** The data itself, for drawing maps. */
  shapes: ShapeStore;
  towns: TownStore;
  close(): void;
};

const ANTARCTICA_LATITUDE = -60;
const CELLS_PER_DEGREE = 1000;
/** Two photos of one house can be this far apart, once each is moved to the middle of its cell. */
const NEXT_DOOR_METRES = 300;

/** The middle of a cell of about 100 m, so that a name never depends on who asked first. */
function cellOf(at: LatLng): LatLng & { key: number } {
  const row = Math.round(at.lat * CELLS_PER_DEGREE);
  const lat = row / CELLS_PER_DEGREE;
  const across = Math.max(1, Math.round(CELLS_PER_DEGREE * Math.cos(lat * RADIANS)));
  const column = Math.round(at.lng * across);
  return { lat, lng: column / across, key: row * 400 * CELLS_PER_DEGREE + column };
}

export function openPlaces(dir: string): Places {
  const towns = openTowns(dir);
  const shapes = openShapes(dir);
  const zones = openZones(dir);
  const cells = new LRUCache<string, Naming>({ max: 10_000 });

  function nameCell(at: LatLng): Naming {
    const cell = cellOf(at);
    // A border can run through a cell.
    const countries =
      at.lat < ANTARCTICA_LATITUDE ? ['AQ'] : zones.at(at).flatMap(towns.countriesIn);
    const key = `${cell.key} ${countries.join()}`;
    let known = cells.get(key);
    if (!known) cells.set(key, (known = namingAt(cell, countries, towns, shapes)));
    return known;
  }
  const near = (at: LatLng) => nameCell(at).place;

  function nextDoor(at: LatLng): (Place | null)[] | null {
    try {
      return [at, ...cornersAround(at, NEXT_DOOR_METRES)].map(near);
    } catch {
      return null;
    }
  }

  return {
    near,
    name: (at, picked) => (picked && namingPicked(picked, at, towns)) || nameCell(at),
    nextDoor,
    search: (text) => searchTowns(text, towns),
    otherNames: towns.otherNames,
    zoneAt(at) {
      const [zone] = zones.at(at);
      return { zone, onLand: !isAtSea(zone) };
    },
    shapes,
    towns,
    close() {
      towns.close();
      shapes.close();
      zones.close();
    },
  };
}
