// Makes a vector tile of the built-in map from the stored shapes and the gazetteer.

import { fromMapPoint, toMapPoint } from '@travel-memory/core';
import { clipPolygon, clipPolyline, type BoundingBox } from 'lineclip';
import encoder, { type TileFeature } from 'vt-pbf';
import { SHAPES_MAX_ZOOM, TILE_EXTENT } from '../../foundation/places';
import type { Path, ShapeStore, TileAddress, TownStore } from '../../foundation/places';

/** Shapes run a little past the tile, so that the cut edges of outlines are never seen. */
const MARGIN = 64;
const CUT: BoundingBox = [-MARGIN, -MARGIN, TILE_EXTENT + MARGIN, TILE_EXTENT + MARGIN];

const WHOLE: Path = [
  [0, 0],
  [TILE_EXTENT, 0],
  [TILE_EXTENT, TILE_EXTENT],
  [0, TILE_EXTENT],
  [0, 0],
];

function shapeLayers({ z, x, y }: TileAddress, shapes: ShapeStore) {
  const stored = Math.min(z, SHAPES_MAX_ZOOM);
  const scale = 2 ** (z - stored);
  const tile = shapes.tile({ z: stored, x: Math.floor(x / scale), y: Math.floor(y / scale) });
  const [left, top] = [(x % scale) * TILE_EXTENT, (y % scale) * TILE_EXTENT];
  const enlarge = (path: Path): Path =>
    path.map(([px, py]) => [px * scale - left, py * scale - top]);

  const layer = (type: 2 | 3, paths: Path[]) => {
    const geometry = paths.map((path) => path.map((point) => point.map(Math.round)));
    return { features: geometry.length > 0 ? [{ type, geometry, tags: {} }] : [] };
  };
  const areas = (paths: Path[]) =>
    layer(
      3,
      paths
        .map((path) => clipPolygon(enlarge(path), CUT))
        .filter((ring) => ring.length > 2)
        .map((ring) => [...ring, ring[0]!]),
    );
  const lines = (paths: Path[]) =>
    layer(
      2,
      paths.flatMap((path) => clipPolyline(enlarge(path), CUT)),
    );

  return {
    // Beneath the land, so that a tile which fails to load is not mistaken for open sea.
    sea: layer(3, [WHOLE]),
    land: areas(tile.land),
    lakes: areas(tile.lakes),
    rivers: lines(tile.rivers),
    borders: lines(tile.borders),
  };
}

function townLayer({ z, x, y }: TileAddress, towns: TownStore) {
  const side = 2 ** z;
  const corner = fromMapPoint({ x: x / side, y: y / side });
  const opposite = fromMapPoint({ x: (x + 1) / side, y: (y + 1) / side });
  const box = { west: corner.lng, north: corner.lat, east: opposite.lng, south: opposite.lat };
  // A vector tile is shown at twice the usual size, so one zoom deeper than its own.
  const features = Array.from({ length: z + 2 }, (_, zoom) => towns.labels(box, zoom))
    .flat()
    .map(({ name, population, ...at }): TileFeature => {
      const point = toMapPoint(at);
      const inTile = [point.x * side - x, point.y * side - y];
      const geometry = [inTile.map((share) => Math.round(share * TILE_EXTENT))];
      return { type: 1, geometry, tags: { name, population } };
    });
  return { features };
}

export function worldTile(address: TileAddress, shapes: ShapeStore, towns: TownStore): Buffer {
  const layers = { ...shapeLayers(address, shapes), towns: townLayer(address, towns) };
  return Buffer.from(encoder.fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT }));
}
