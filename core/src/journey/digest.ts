// A journey in brief: the figures above a timeline, and what a feed card shows.

import * as z from 'zod';
import { placeKey, placeSchema } from '../api/models';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { daySpanOf } from './days';
import { isTimeGuessed, type JourneyPhoto } from './photo';

export const placeNameSchema = placeSchema.pick({
  name: true,
  region: true,
  country: true,
  near: true,
});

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

/** Counts a move only once it is longer than the noise. */
export function metresAlong(points: readonly LatLng[]): number {
  let from = points[0];
  let metres = 0;
  for (const point of points) {
    const step = metresBetween(from ?? point, point);
    if (step < GPS_NOISE_METRES) continue;
    from = point;
    metres += step;
  }
  return metres;
}

type Counted = Pick<
  JourneyPhoto,
  'takenAt' | 'utcOffsetMinutes' | 'timeSource' | 'lat' | 'lng' | 'place'
>;

export function figuresOf(photos: readonly Counted[]): Figures {
  const places = photos.map((photo) => photo.place).filter((place) => place !== null);
  return {
    days: daySpanOf(photos).days,
    distanceMetres: Math.round(metresAlong(photos.filter(isLocated))),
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
