// A journey in brief: the figures above a timeline, and what a feed card shows.

import * as z from 'zod';
import { placeKey, placeSchema } from '../api/models';
import { metresBetween, type LatLng } from '../geo/sphere';
import { awayFromHome } from './away';
import { daySpanOf } from './days';
import { onRoute, type JourneyPhoto } from './photo';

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
  const route = onRoute(photos);
  const ends = awayFromHome(route).flatMap((photo) => photo.place ?? []);
  return {
    days: daySpanOf(photos).days,
    distanceMetres: Math.round(metresAlong(route)),
    placeCount: new Set([...new Set(places)].map(placeKey)).size,
    startPlace: ends[0] ?? null,
    endPlace: ends.at(-1) ?? null,
  };
}
