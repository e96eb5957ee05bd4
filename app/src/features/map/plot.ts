// What a map draws of a journey, and the sizes that every kind of map draws it at.

import { isLocated, onRoute, routeBounds, routeLines } from '@travel-memory/core';
import type { Bounds, JourneyPhoto, LatLng, RouteLine } from '@travel-memory/core';

/** The server has no picture of an `unsent` photo, so its pin is plain. */
export type MapPhoto = JourneyPhoto & LatLng & { unsent?: boolean };

export type Plot = {
  /** Those on the route, in capture order. */
  photos: MapPhoto[];
  /** With stale fixes and guessed times too. */
  pins: MapPhoto[];
  lines: RouteLine[];
  bounds: Bounds | null;
};

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
/** Photos closer than this on the screen share a pin. */
export const CLUSTER_PIXELS = 60;
export const PIN_SIZE = 48;
/** A pin stands this far above its position, which leaves the route and its ends in view. */
export const PIN_LIFT = 14;
export const END_SIZE = 24;

export function plotOf(journey: readonly JourneyPhoto[]): Plot {
  const photos = onRoute(journey);
  const pins = journey
    .map((photo) => (photo.stalePin ? { ...photo, ...photo.stalePin } : photo))
    .filter(isLocated);
  const bounds = routeBounds(photos) ?? routeBounds(pins);
  return { photos, pins, lines: routeLines(photos), bounds };
}

/** The start is last, so that it lies on top where a route ends as it began. */
export function endsOf({ photos, lines }: Plot): { kind: 'start' | 'end'; at: LatLng }[] {
  if (lines.length === 0) return [];
  return [
    { kind: 'end', at: photos.at(-1)! },
    { kind: 'start', at: photos[0]! },
  ];
}
