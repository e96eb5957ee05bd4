// The way from one position to the next: straight on the map, or a great circle for a long hop.

import { fromMapPoint, lngNear, toMapPoint } from './mercator';
import { metresBetween, RADIANS, type LatLng } from './sphere';

/** From here on, a line says nothing about the way taken, and is drawn as a dashed arc. */
export const LONG_HOP_METRES = 300_000;
const ARC_STEP_METRES = 50_000;
const MAX_ARC_STEPS = 96;

export const isLongHop = (from: LatLng, to: LatLng) => metresBetween(from, to) >= LONG_HOP_METRES;

/** By bearing and angle, which unlike interpolated vectors also works between antipodes. */
function alongGreatCircle(from: LatLng, to: LatLng, share: number): LatLng {
  const [sinFrom, cosFrom] = [Math.sin(from.lat * RADIANS), Math.cos(from.lat * RADIANS)];
  const [sinTo, cosTo] = [Math.sin(to.lat * RADIANS), Math.cos(to.lat * RADIANS)];
  const apart = (to.lng - from.lng) * RADIANS;
  const east = Math.sin(apart) * cosTo;
  const north = cosFrom * sinTo - sinFrom * cosTo * Math.cos(apart);
  const bearing = Math.atan2(east, north);
  const angle =
    share *
    Math.atan2(Math.hypot(east, north), sinFrom * sinTo + cosFrom * cosTo * Math.cos(apart));

  const up = sinFrom * Math.cos(angle) + cosFrom * Math.sin(angle) * Math.cos(bearing);
  const out = cosFrom * Math.cos(angle) - sinFrom * Math.sin(angle) * Math.cos(bearing);
  const side = Math.sin(angle) * Math.sin(bearing);
  return {
    lat: Math.atan2(up, Math.hypot(out, side)) / RADIANS,
    lng: from.lng + Math.atan2(side, out) / RADIANS,
  };
}

/** The position `share` (0–1) of the way along the line that the map draws between the two. */
export function positionBetween(from: LatLng, to: LatLng, share: number): LatLng {
  if (isLongHop(from, to)) return alongGreatCircle(from, to, share);
  const start = toMapPoint(from);
  const end = toMapPoint({ lat: to.lat, lng: lngNear(to.lng, from.lng) });
  return fromMapPoint({
    x: start.x + (end.x - start.x) * share,
    y: start.y + (end.y - start.y) * share,
  });
}

/** Enough points along the great circle for it to look round, both ends included. */
export function arcBetween(from: LatLng, to: LatLng): LatLng[] {
  const steps = Math.min(MAX_ARC_STEPS, Math.ceil(metresBetween(from, to) / ARC_STEP_METRES));
  const inner = Array.from({ length: Math.max(0, steps - 1) }, (_, step) =>
    alongGreatCircle(from, to, (step + 1) / steps),
  );
  return [from, ...inner, to];
}

/** Where a replay is. `progress` counts positions: 2.5 is half way from the third to the fourth. */
export function positionAlong(points: readonly LatLng[], progress: number): LatLng | null {
  const index = Math.max(0, Math.min(points.length - 1, Math.floor(progress)));
  const [from, to] = [points[index], points[index + 1]];
  if (!from) return null;
  if (!to || progress <= index) return { lat: from.lat, lng: from.lng };
  return positionBetween(from, to, progress - index);
}
