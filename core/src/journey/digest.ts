// A journey in brief: the figures above a timeline, and what a feed card shows.

import * as z from 'zod';
import { placeKey, placeSchema } from '../api/models';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { daySpanOf } from './days';
import { isTimeGuessed, type JourneyPhoto } from './photo';

export const placeNameSchema = placeSchema.pick({ name: true, region: true, country: true });

export const digestSchema = z.object({
  /** From the first day to the last, both included. */
  days: z.int(),
  distanceMetres: z.int(),
  placeCount: z.int(),
  startPlace: placeNameSchema.nullable(),
  endPlace: placeNameSchema.nullable(),
  /** A few photos from across the trip, in capture order. */
  highlights: z.array(z.object({ id: z.string(), color: z.string() })),
});
export type Digest = z.infer<typeof digestSchema>;

export type Figures = Omit<Digest, 'highlights'>;

/** A phone that lies on a table still wanders by this much. */
export const GPS_NOISE_METRES = 60;
const HIGHLIGHTS = 5;
const SKETCH_DETAIL = 150;
export const SKETCH_POINTS = 300;

/** Drops each point that is closer than `metres` to the last one kept. */
function spacedOut(points: readonly LatLng[], metres: number) {
  const kept = points.slice(0, 1);
  let length = 0;
  for (const point of points) {
    const step = metresBetween(kept.at(-1) ?? point, point);
    if (step < metres) continue;
    kept.push(point);
    length += step;
  }
  return { kept, length };
}

export function figuresOf(photos: readonly JourneyPhoto[]): Figures {
  const places = photos.map((photo) => photo.place).filter((place) => place !== null);
  return {
    days: daySpanOf(photos).days,
    distanceMetres: Math.round(spacedOut(photos.filter(isLocated), GPS_NOISE_METRES).length),
    placeCount: new Set([...new Set(places)].map(placeKey)).size,
    startPlace: places[0] ?? null,
    endPlace: places.at(-1) ?? null,
  };
}

/** Someone cared enough to caption it, it is no screenshot, and it fills a wide frame. */
const appeal = (photo: JourneyPhoto) =>
  (photo.caption ? 3 : 0) +
  (isTimeGuessed(photo) ? 0 : 2) +
  (photo.width >= photo.height && photo.width <= photo.height * 2 ? 2 : 0);

/** The most appealing photo from each of `count` equal stretches; the middle one among equals. */
export function highlightsOf(photos: readonly JourneyPhoto[], count = HIGHLIGHTS): JourneyPhoto[] {
  if (photos.length <= count) return [...photos];
  const edge = (index: number) => Math.floor((index * photos.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const stretch = photos.slice(edge(index), edge(index + 1));
    const best = stretch.reduce((most, photo) => Math.max(most, appeal(photo)), 0);
    const equals = stretch.filter((photo) => appeal(photo) === best);
    return equals[Math.floor((equals.length - 1) / 2)] ?? [];
  }).flat();
}

/** The route with no more detail than a small picture shows. It keeps its start and its end. */
export function routeSketchOf(photos: readonly JourneyPhoto[]): LatLng[] {
  const points = photos.filter(isLocated);
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return [];
  const reach = points.reduce((most, point) => Math.max(most, metresBetween(start, point)), 0);
  const { kept } = spacedOut(points, Math.max(1, reach / SKETCH_DETAIL));
  // An odd stride, so that years of going back and forth between two places keep both.
  const stride = Math.ceil(kept.length / (SKETCH_POINTS - 1)) | 1;
  const sketch = kept.filter((_, index) => index % stride === 0);
  if (metresBetween(sketch.at(-1) ?? end, end) > 0) sketch.push(end);
  return sketch.map(({ lat, lng }) => ({ lat, lng }));
}
