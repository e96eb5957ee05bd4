// Distances on the globe.

export type LatLng = { lat: number; lng: number };

const EARTH_RADIUS_METRES = 6_371_008.8;
export const RADIANS = Math.PI / 180;

export function metresBetween(a: LatLng, b: LatLng): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function isLocated<T extends { lat: number | null; lng: number | null }>(
  item: T,
): item is T & LatLng {
  return item.lat !== null && item.lng !== null;
}
