// Time zones, exact at borders. They follow the borders of countries, so they tell those too.

import { lngNear, type LatLng } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import { geodataFile } from './files';

/** The source quarters the world this many times at most, and names a quarter by a letter for each. */
const DEPTH = 9;
/** The source stops just short of the poles and the date line. */
const WORLD = { south: -89.9999, west: -179.9999, high: 179.9998, wide: 359.9998 };
/** A quarter's side, in the units of its outlines: a few metres each. */
const SIDE = 16_384;
const CACHED_BYTES = 1024 * 1024;
/** Where two zones overlap, these are the ones that phones and timetables show. */
const ON_THE_CLOCK = ['Asia/Shanghai', 'Asia/Hebron', 'Europe/Moscow'];

/** A zone within one quarter. Without `rings` it fills it. A ring is its length, then x and y by turns. */
type Piece = { quarter: string; zone: string; rings: Int16Array | null };

export const isAtSea = (zone: string) => zone.startsWith('Etc/GMT');

/** Gives positions in the units of the quarter's outlines. */
export function unitsOf(quarter: string) {
  let { south, west, high, wide } = WORLD;
  for (const letter of quarter) {
    high /= 2;
    wide /= 2;
    if (letter === 'a' || letter === 'b') south += high;
    if (letter === 'a' || letter === 'd') west += wide;
  }
  return (lng: number, lat: number) =>
    [((lng - west) / wide) * SIDE, ((lat - south) / high) * SIDE] as const;
}

const cellOf = (share: number) =>
  Math.max(0, Math.min(2 ** DEPTH - 1, Math.floor(share * 2 ** DEPTH)));

function smallestQuarter(lng: number, lat: number): string {
  const column = cellOf((lng - WORLD.west) / WORLD.wide);
  const row = cellOf((lat - WORLD.south) / WORLD.high);
  let quarter = '';
  for (let bit = DEPTH - 1; bit >= 0; bit--)
    quarter += 'cdba'[((row >> bit) & 1) * 2 + ((column >> bit) & 1)];
  return quarter;
}

function encloses(rings: Int16Array, x: number, y: number): boolean {
  let inside = false;
  for (let start = 0; start < rings.length;) {
    const end = start + 1 + 2 * (rings[start]! & 0xffff);
    for (let at = start + 3; at < end; at += 2) {
      const fromY = rings[at - 1]!;
      const toY = rings[at + 1]!;
      if (fromY > y === toY > y) continue;
      const fromX = rings[at - 2]!;
      if (x < fromX + ((rings[at]! - fromX) * (y - fromY)) / (toY - fromY)) inside = !inside;
    }
    start = end;
  }
  return inside;
}

/** Outlines stay packed: as GeoJSON, a tour of Europe's borders took 150 MiB. */
export function openZones(dir: string) {
  const file = geodataFile(dir, 'zones', (db) =>
    db.prepare<[string], Omit<Piece, 'rings'> & { rings: Buffer | null }>(`
      SELECT quarter, zone, rings FROM pieces
      WHERE quarter = (SELECT max(quarter) FROM pieces WHERE quarter <= ?)`),
  );
  const recent = new LRUCache<string, Piece[]>({
    maxSize: CACHED_BYTES,
    sizeCalculation: (pieces) =>
      pieces.reduce((sum, one) => sum + (one.rings?.byteLength ?? 0), 500),
  });

  function piecesOf(smallest: string): Piece[] {
    let pieces = recent.get(smallest);
    if (pieces) return pieces;
    pieces = file
      .queries()
      .all(smallest)
      .filter(({ quarter }) => smallest.startsWith(quarter))
      .map(({ rings, ...piece }) => ({
        ...piece,
        rings: rings && new Int16Array(rings.buffer, rings.byteOffset, rings.length / 2),
      }));
    recent.set(smallest, pieces);
    return pieces;
  }

  return {
    /** Never empty, and the one in use comes first. Coastal waters have the zone of their coast. */
    at(position: LatLng): [string, ...string[]] {
      const lng = Math.max(WORLD.west, Math.min(-WORLD.west, lngNear(position.lng)));
      const lat = Math.max(WORLD.south, Math.min(-WORLD.south, position.lat));
      const rank = (zone: string) => Number(ON_THE_CLOCK.includes(zone));
      const [first, ...others] = piecesOf(smallestQuarter(lng, lat))
        .filter(({ quarter, rings }) => !rings || encloses(rings, ...unitsOf(quarter)(lng, lat)))
        .map(({ zone }) => zone)
        .sort((a, b) => rank(b) - rank(a));
      // These names count hours west of Greenwich.
      const hours = -Math.round(lng / 15);
      return [first ?? `Etc/GMT${hours < 0 ? '' : '+'}${hours}`, ...others];
    },
    close: file.close,
  };
}

export type ZoneStore = ReturnType<typeof openZones>;
