// The tiles of the built-in map that lie under a route when the map opens on it.

import {
  BASEMAP_MAX_ZOOM,
  cameraFor,
  isLocated,
  mapsApi,
  pathOf,
  routeBounds,
  toMapPoint,
  type JourneyPhoto,
} from '@travel-memory/core';
import { cross, range } from 'd3-array';

/** A tile is shown one zoom deeper than its own, and between zooms at no less than this size. */
const TILE_PIXELS = 360;

export function tilesUnder(photos: readonly JourneyPhoto[]): string[] {
  const bounds = routeBounds(photos.filter(isLocated));
  if (!bounds) return [];
  const size = { width: innerWidth, height: innerHeight };
  const { centre, zoom } = cameraFor(bounds, size, 0, BASEMAP_MAX_ZOOM + 1);
  const middle = toMapPoint(centre);
  const closest = Math.round(zoom) - 1;
  // The map has less room than the window, and so may open further out.
  const zooms = [closest, closest - 1, closest - 2].filter((z) => z >= 0);
  const paths = zooms.flatMap((z) => {
    const count = 2 ** z;
    const span = (at: number, pixels: number) => {
      const reach = pixels / 2 / TILE_PIXELS;
      return range(Math.floor(at * count - reach), Math.floor(at * count + reach) + 1);
    };
    const rows = span(middle.y, size.height).filter((y) => y >= 0 && y < count);
    return cross(span(middle.x, size.width), rows, (x, y) =>
      pathOf(mapsApi.worldTile, { z: `${z}`, x: `${((x % count) + count) % count}`, y: `${y}` }),
    );
  });
  return [...new Set(paths)];
}
