// The named points of the operator's street map.

import { VectorTile } from '@mapbox/vector-tile';
import { fromMapPoint, toMapPoint, type LatLng } from '@travel-memory/core';
import { cross, range } from 'd3-array';
import { LRUCache } from 'lru-cache';
import Pbf from 'pbf';
import type { TileAddress } from '../../foundation/places';
import { openStreets } from './streets';

/** `kind` is OpenStreetMap's word for it, like `museum`. */
export type Landmark = LatLng & { name: string; kind: string };

/** As Protomaps base maps call them. */
const LAYERS = ['pois', 'places'];
/** About a kilometre across, and the first to hold every point. */
const ZOOM = 15;
const KEPT_LANDMARKS = 50_000;

function landmarksIn(bytes: Buffer, { z, x, y }: TileAddress): Landmark[] {
  const { layers } = new VectorTile(new Pbf(bytes));
  return LAYERS.flatMap((name) => layers[name] ?? []).flatMap((layer) =>
    range(layer.length).flatMap((index) => {
      const feature = layer.feature(index);
      const { name, kind } = feature.properties;
      const point = name && feature.loadGeometry()[0]?.[0];
      if (!point) return [];
      const across = (tile: number, within: number) => (tile + within / layer.extent) / 2 ** z;
      const at = fromMapPoint({ x: across(x, point.x), y: across(y, point.y) });
      return { name: String(name), kind: String(kind), ...at };
    }),
  );
}

export function openLandmarks(path: string) {
  const { coverage, tile } = openStreets(path);
  const z = Math.min(ZOOM, coverage.maxZoom);
  const side = 2 ** z;
  const tiles = new LRUCache<number, Landmark[]>({
    maxSize: KEPT_LANDMARKS,
    sizeCalculation: (landmarks) => landmarks.length + 1,
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const address = { z, x: key % side, y: Math.floor(key / side) };
      return landmarksIn(await tile(address), address);
    },
  });
  return {
    bounds: coverage.bounds,
    /** In the tile of `at`, and so many rings of tiles around it. */
    async around(at: LatLng, rings: number): Promise<Landmark[]> {
      const { x, y } = toMapPoint(at);
      const near = (share: number) =>
        range(-rings, rings + 1).map((step) => Math.floor(share * side) + step);
      const rows = near(y).filter((row) => row >= 0 && row < side);
      const keys = cross(rows, near(x), (row, column) => row * side + ((column + side) % side));
      return (await Promise.all(keys.map((key) => tiles.forceFetch(key)))).flat();
    },
  };
}
