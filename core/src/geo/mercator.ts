// The flat map that Leaflet, the phones' maps and our tiles share: the world as a unit square.

import { RADIANS, type LatLng } from './sphere';

/** `x` grows eastwards and `y` southwards. `x` leaves 0–1 for longitudes beyond the date line. */
export type MapPoint = { x: number; y: number };

/** Where the square ends. Nearer the poles, positions are drawn on its edge. */
export const MAP_MAX_LAT = 85.051128;

export function toMapPoint({ lat, lng }: LatLng): MapPoint {
  const sine = Math.sin(Math.max(-MAP_MAX_LAT, Math.min(MAP_MAX_LAT, lat)) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromMapPoint({ x, y }: MapPoint): LatLng {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS, lng: (x - 0.5) * 360 };
}

/** The same meridian, written within 180° of `reference`. */
export function lngNear(lng: number, reference = 0): number {
  return lng - 360 * Math.round((lng - reference) / 360);
}
