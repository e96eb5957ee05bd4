// A route as every map draws it: in capture order, and the short way across the date line.

import { max, min } from 'd3-array';
import simplify from 'simplify-js';
import { arcBetween, isLongHop } from './arc';
import { fromMapPoint, lngNear, toMapPoint } from './mercator';
import { metresBetween, type LatLng } from './sphere';

/** Across the date line, `west` is below -180 or `east` is above 180. Their middle never is. */
export type Bounds = { west: number; south: number; east: number; north: number };

export type RouteLine = { points: LatLng[]; dashed: boolean };

/** Lets longitudes run on past ±180, so that no step is longer than half the globe. */
export function unwrapRoute(points: readonly LatLng[]): LatLng[] {
  let previous = 0;
  return points.map(({ lat, lng }) => ({ lat, lng: (previous = lngNear(lng, previous)) }));
}

/** Solid runs, and a dashed arc for each long hop. */
export function routeLines(points: readonly LatLng[]): RouteLine[] {
  const lines: RouteLine[] = [];
  points.forEach((to, index) => {
    const from = points[index - 1];
    if (!from || (from.lat === to.lat && from.lng === to.lng)) return;
    const last = lines.at(-1);
    if (isLongHop(from, to)) lines.push({ points: arcBetween(from, to), dashed: true });
    else if (last && !last.dashed) last.points.push(to);
    else lines.push({ points: [from, to], dashed: false });
  });
  return lines;
}

/** Holds the whole route, arcs included. One that circles the globe gets all longitudes. */
export function routeBounds(points: readonly LatLng[]): Bounds | null {
  if (!points[0]) return null;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  const drawn = routeLines(points).flatMap((line) => line.points);
  for (const { lat, lng } of unwrapRoute([points[0], ...drawn])) {
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  if (east - west >= 359) return { west: -180, south, east: 180, north };
  const middle = (west + east) / 2;
  const turn = Math.round(lngNear(middle) - middle);
  return { west: west + turn, south, east: east + turn, north };
}

export const middleLng = ({ west, east }: Bounds) => (west + east) / 2;

/** Cuts a line where it leaves a map centred on `middle`, and goes on from the other edge. */
export function splitAtMapEdge({ points, dashed }: RouteLine, middle: number): RouteLine[] {
  const pieces: LatLng[][] = [[]];
  for (const { lat, lng } of points) {
    const to = { lat, lng: lngNear(lng, middle) };
    const from = pieces.at(-1)!.at(-1);
    if (from && Math.abs(to.lng - from.lng) > 180) {
      const edge = middle + (from.lng > to.lng ? 180 : -180);
      const share = (edge - from.lng) / (lngNear(to.lng, from.lng) - from.lng) || 0;
      const [start, end] = [toMapPoint(from), toMapPoint(to)];
      const crossing = fromMapPoint({ x: 0, y: start.y + (end.y - start.y) * share }).lat;
      pieces.at(-1)!.push({ lat: crossing, lng: edge });
      pieces.push([{ lat: crossing, lng: 2 * middle - edge }]);
    }
    pieces.at(-1)!.push(to);
  }
  return pieces.map((piece) => ({ points: piece, dashed }));
}

const STRETCH = 60;

/**
 * At most `maxPoints` of the route's own positions, with its first and last. What is left out
 * is too small to see on a picture of the whole route.
 */
export function simplifyRoute(points: readonly LatLng[], maxPoints = 120): LatLng[] {
  if (points.length === 0) return [];
  const flat = unwrapRoute(points).map((point, index) => {
    const { x, y } = toMapPoint(point);
    return { x, y, index };
  });
  // Not `routeBounds`, which would draw an arc for each of what may be thousands of long hops.
  const span = (axis: 'x' | 'y') => max(flat, (at) => at[axis])! - min(flat, (at) => at[axis])!;
  const size = Math.hypot(Math.min(1, span('x')), span('y'));

  // The library's time grows with the square of a route that zigzags, so it gets short stretches.
  const thin = (line: typeof flat, tolerance: number) =>
    Array.from({ length: Math.max(1, Math.ceil((line.length - 1) / STRETCH)) }, (_, part) => {
      const stretch = line.slice(part * STRETCH, (part + 1) * STRETCH + 1);
      return (simplify(stretch, tolerance) as typeof flat).slice(part && 1);
    }).flat();

  let tolerance = Math.max(size / 500, Number.EPSILON);
  let kept = thin(flat, tolerance);
  while (kept.length > Math.max(2, maxPoints)) kept = thin(kept, (tolerance *= 1.5));
  return kept.map(({ index }) => ({ lat: points[index]!.lat, lng: points[index]!.lng }));
}

/** Whether a route stays within `metres` of its start, and so has no shape to show. */
export const staysWithin = (points: readonly LatLng[], metres: number): boolean =>
  points.every((point) => metresBetween(points[0]!, point) < metres);
