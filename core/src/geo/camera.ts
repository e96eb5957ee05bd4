// What a map of a given size must look at to show some bounds.

import { fromMapPoint, lngNear, toMapPoint, type MapPoint } from './mercator';
import type { Bounds } from './route';
import type { LatLng } from './sphere';

/** At zoom 0 the world is this many pixels wide, and each zoom doubles that. */
export const WORLD_PIXELS = 256;

export type Size = { width: number; height: number };
export type Camera = { centre: LatLng; zoom: number };

export function cameraFor(bounds: Bounds, size: Size, padding: number, maxZoom: number): Camera {
  const corner = toMapPoint({ lat: bounds.north, lng: bounds.west });
  const opposite = toMapPoint({ lat: bounds.south, lng: bounds.east });
  const worldPixels = Math.min(
    Math.max(1, size.width - 2 * padding) / Math.abs(opposite.x - corner.x),
    Math.max(1, size.height - 2 * padding) / Math.abs(opposite.y - corner.y),
  );
  return {
    centre: fromMapPoint({ x: (corner.x + opposite.x) / 2, y: (corner.y + opposite.y) / 2 }),
    zoom: Math.min(maxZoom, Math.log2(worldPixels / WORLD_PIXELS)),
  };
}

/** Gives the pixel of a position, counted from the top left of the view. */
export function pixelsFor({ centre, zoom }: Camera, size: Size): (at: LatLng) => MapPoint {
  const middle = toMapPoint(centre);
  const worldPixels = WORLD_PIXELS * 2 ** zoom;
  return (at) => {
    const { x, y } = toMapPoint(at);
    return {
      x: (x - middle.x) * worldPixels + size.width / 2,
      y: (y - middle.y) * worldPixels + size.height / 2,
    };
  };
}

export function boundsInView({ centre, zoom }: Camera, size: Size): Bounds {
  const { x, y } = toMapPoint(centre);
  const twoWorlds = 2 * WORLD_PIXELS * 2 ** zoom;
  const [across, down] = [size.width / twoWorlds, size.height / twoWorlds];
  const corner = fromMapPoint({ x: x - across, y: y - down });
  const opposite = fromMapPoint({ x: x + across, y: y + down });
  return { west: corner.lng, north: corner.lat, east: opposite.lng, south: opposite.lat };
}

/** The reverse of `pixelsFor`. */
export function positionAtPixel({ centre, zoom }: Camera, size: Size, pixel: MapPoint): LatLng {
  const middle = toMapPoint(centre);
  const worldPixels = WORLD_PIXELS * 2 ** zoom;
  const { lat, lng } = fromMapPoint({
    x: middle.x + (pixel.x - size.width / 2) / worldPixels,
    y: middle.y + (pixel.y - size.height / 2) / worldPixels,
  });
  return { lat, lng: lngNear(lng) };
}
