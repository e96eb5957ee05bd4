// Remembers what lies around a patch of the map, since a trip's photos ask about the same few.

import { RADIANS, type Bounds, type LatLng } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';

const METRES_PER_DEGREE = 111_195;
const PATCH_DEGREES = 0.05;
/** About 2 MiB. */
const CACHED_ROWS = 6000;
/** No town's extent reaches further than this across the date line. */
const WIDEST_TOWN_DEGREES = 1;

export function boxAround({ lat, lng }: LatLng, metres: number): Bounds {
  const high = metres / METRES_PER_DEGREE;
  const wide = Math.min(180, high / Math.cos(lat * RADIANS));
  return { west: lng - wide, south: lat - high, east: lng + wide, north: lat + high };
}

/** The answer holds all that `read` finds within `metres` of the position, and some more. */
export function byPatch<Row>(read: (box: Bounds) => Row[]) {
  const patches = new LRUCache<string, Row[]>({
    maxSize: CACHED_ROWS,
    sizeCalculation: (rows) => rows.length + 1,
  });
  return (at: LatLng, metres: number): Row[] => {
    const row = Math.round(at.lat / PATCH_DEGREES);
    const column = Math.round(at.lng / PATCH_DEGREES);
    const key = `${row} ${column} ${metres}`;
    let rows = patches.get(key);
    if (rows) return rows;
    const middle = { lat: row * PATCH_DEGREES, lng: column * PATCH_DEGREES };
    const box = boxAround(middle, metres + (PATCH_DEGREES / 2) * METRES_PER_DEGREE);
    const nearDateLine = Math.max(box.east, -box.west) > 180 - WIDEST_TOWN_DEGREES;
    rows = (nearDateLine ? [0, at.lng > 0 ? -360 : 360] : [0]).flatMap((turn) =>
      read({ ...box, west: box.west + turn, east: box.east + turn }),
    );
    patches.set(key, rows);
    return rows;
  };
}
