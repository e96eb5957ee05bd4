// Where the map should look: at a whole route, at a cluster's photos, or at one position.

import {
  cameraFor,
  fromMapPoint,
  GPS_NOISE_METRES,
  lngNear,
  pixelsFor,
  routeBounds,
  staysWithin,
  toMapPoint,
  WORLD_PIXELS,
} from '@travel-memory/core';
import type { Bounds, Camera, LatLng, Size } from '@travel-memory/core';
import { CLUSTER_PIXELS, MAX_ZOOM, MIN_ZOOM, PIN_LIFT, PIN_SIZE, type Plot } from './plot';

export const WORLD: Camera = { centre: { lat: 25, lng: 10 }, zoom: 1 };
/** A town and its neighbours. */
export const TOWN_ZOOM = 11;
export const STREET_ZOOM = 16;

const PADDING = 36;
const BUTTON_ROOM = 28;
/** On a smaller map the margins shrink, or they would leave the route a speck. */
const ROOMY_HEIGHT = 400;

export const withinZooms = (zoom: number) => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

/** Between whole zooms a browser scales its tiles. At these steps their labels stay easy to read. */
const ZOOM_STEPS = [0, 0.2, 0.4, 0.8];

function legibleZoom(most: number): number {
  const whole = Math.floor(most);
  return whole + (ZOOM_STEPS.findLast((step) => whole + step <= most) ?? 0);
}

function frame(bounds: Bounds, { width, height }: Size, minZoom: number, maxZoom: number): Camera {
  const share = Math.min(1, height / ROOMY_HEIGHT) ** 2;
  // Pins stand above their positions.
  const headroom = PIN_SIZE + PIN_LIFT + BUTTON_ROOM * share;
  const fitted = cameraFor(bounds, { width, height: height - headroom }, PADDING * share, maxZoom);
  const zoom = withinZooms(Math.max(minZoom, legibleZoom(fitted.zoom)));
  const { x, y } = toMapPoint(fitted.centre);
  return { centre: fromMapPoint({ x, y: y - headroom / 2 / (WORLD_PIXELS * 2 ** zoom) }), zoom };
}

export function frameRoute({ photos, pins, bounds }: Plot, size: Size): Camera | null {
  const maxZoom = staysWithin(photos[0] ? photos : pins, GPS_NOISE_METRES)
    ? TOWN_ZOOM
    : MAX_ZOOM - 1;
  return bounds && frame(bounds, size, MIN_ZOOM, maxZoom);
}

/** Null when no zoom would draw these photos apart. */
export function frameCluster(photos: LatLng[], from: Camera, size: Size): Camera | null {
  const bounds = routeBounds(photos)!;
  const onePin = { width: CLUSTER_PIXELS, height: CLUSTER_PIXELS };
  const fitsOnePinUpTo = cameraFor(bounds, onePin, 0, Infinity).zoom;
  if (Math.round(from.zoom) >= MAX_ZOOM || fitsOnePinUpTo >= MAX_ZOOM) return null;
  return frame(bounds, size, Math.round(from.zoom) + 1, MAX_ZOOM);
}

/** Pixels from the middle of the view, across and down. */
function offsetOf(at: LatLng, camera: Camera) {
  const pixel = pixelsFor(camera, { width: 0, height: 0 });
  const { x, y } = pixel({ lat: at.lat, lng: lngNear(at.lng, camera.centre.lng) });
  return { across: Math.abs(x), down: Math.abs(y), left: x < 0 };
}

export function isWellInView(at: LatLng, camera: Camera, { width, height }: Size): boolean {
  const { across, down } = offsetOf(at, camera);
  return across < width / 2 - PADDING / 2 && down < height / 2 - PADDING / 2;
}

export const isOnLeft = (at: LatLng, camera: Camera) => offsetOf(at, camera).left;

export function isSameView(a: Camera, b: Camera): boolean {
  const { across, down } = offsetOf(a.centre, b);
  return Math.abs(a.zoom - b.zoom) < 0.3 && Math.hypot(across, down) < PADDING;
}
