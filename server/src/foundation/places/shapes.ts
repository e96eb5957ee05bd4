// Land, lakes, rivers, borders and states, read from tiles that were cut at build time.

import { inflateRawSync } from 'node:zlib';
import { lngNear, toMapPoint, type LatLng } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import { geodataFile } from './files';

/** The deepest stored zoom. It holds all the detail that the source has. */
export const SHAPES_MAX_ZOOM = 6;
/** A tile's side, in the units of its paths. */
export const TILE_EXTENT = 4096;

export type Path = [x: number, y: number][];
export type Shapes = Record<'land' | 'lakes' | 'rivers' | 'borders', Path[]>;
/** Only at the deepest zoom. States are those of the United States, Canada, Brazil and Australia. */
export type Outlines = { states: Record<string, Path[]> };
export type StoredTile = Shapes & Outlines;
export type TileAddress = { z: number; x: number; y: number };

export const emptyTile = (): StoredTile => ({
  land: [],
  lakes: [],
  rivers: [],
  borders: [],
  states: {},
});

function encloses(rings: Path[], x: number, y: number): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1]!;
      const to = ring[index]!;
      if (from[1] > y === to[1] > y) continue;
      if (x < from[0] + ((to[0] - from[0]) * (y - from[1])) / (to[1] - from[1])) inside = !inside;
    }
  }
  return inside;
}

export function openShapes(dir: string) {
  const file = geodataFile(dir, 'shapes', (db) =>
    db
      .prepare<TileAddress, Buffer>('SELECT data FROM tiles WHERE z = @z AND x = @x AND y = @y')
      .pluck(),
  );
  const recent = new LRUCache<string, StoredTile>({ max: 12 });

  function tile({ z, x, y }: TileAddress): StoredTile {
    const key = `${z}/${x}/${y}`;
    let found = recent.get(key);
    if (!found) {
      const data = file.queries().get({ z, x, y });
      found = data ? (JSON.parse(inflateRawSync(data).toString()) as StoredTile) : emptyTile();
      recent.set(key, found);
    }
    return found;
  }

  /** Null at sea, and in countries whose states have no outline here. */
  function stateAt({ lat, lng }: LatLng): string | null {
    const point = toMapPoint({ lat, lng: lngNear(lng) });
    const x = point.x * 2 ** SHAPES_MAX_ZOOM;
    const y = point.y * 2 ** SHAPES_MAX_ZOOM;
    const outlines = tile({ z: SHAPES_MAX_ZOOM, x: Math.floor(x), y: Math.floor(y) }).states;
    const holds = (code: string) =>
      encloses(outlines[code]!, (x % 1) * TILE_EXTENT, (y % 1) * TILE_EXTENT);
    return Object.keys(outlines).find(holds) ?? null;
  }

  return { tile, stateAt, close: file.close };
}

export type ShapeStore = ReturnType<typeof openShapes>;
