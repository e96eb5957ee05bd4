// A journey's digest from a little of each of its pieces, so that a change does not cost them all.

import {
  figuresOf,
  highlightsOf,
  isTimeGuessed,
  localDayOf,
  metresAlong,
  metresBetween,
  onRoute,
  placeKey,
  simplifyRoute,
  type Figures,
  type JourneyPhoto,
  type LatLng,
} from '@travel-memory/core';
import { greatest, least, pairs, sum } from 'd3-array';

export type Brief = {
  /** Enough of the photos, in order, to give the same days and places as all, and to tell a trip from home. */
  sample: JourneyPhoto[];
  /** How much longer the route is than that of the sample. */
  metres: number;
  route: LatLng[];
  highlights: JourneyPhoto[];
};

export type StoredDigest = Figures & {
  highlights: Pick<JourneyPhoto, 'id' | 'color' | 'uploaderId'>[];
  route: LatLng[];
};

const SPREAD = 50;

function telling(photos: readonly JourneyPhoto[]) {
  const placed = photos.filter((photo) => photo.place);
  const arrivals = placed.filter((photo, at) => photo.place !== placed[at - 1]?.place);
  const onePerPlace = new Map(arrivals.map((photo) => [placeKey(photo.place!), photo]));
  const days = [least(photos, localDayOf), greatest(photos, localDayOf)];
  return [...days, placed[0], placed.at(-1), ...onePerPlace.values()];
}

export function briefOf(photos: JourneyPhoto[]): Brief {
  const route = onRoute(photos);
  const known = photos.filter((photo) => !isTimeGuessed(photo));
  const kept = new Set([photos, known, route].flatMap(telling));
  const longestHop = greatest(pairs(route), ([from, to]) => metresBetween(from, to)) ?? [];
  const spread = route.filter((_, at) => at % SPREAD === 0);
  for (const photo of [...longestHop, ...spread, route.at(-1)]) kept.add(photo);
  const sample = photos.filter((photo) => kept.has(photo));
  return {
    sample,
    metres: metresAlong(route) - metresAlong(onRoute(sample)),
    route: simplifyRoute(route),
    highlights: highlightsOf(photos),
  };
}

/** Leaves nothing out. */
export const wholeBrief = (photos: JourneyPhoto[]): Brief => ({
  sample: photos,
  metres: 0,
  route: onRoute(photos),
  highlights: photos,
});

/** About a metre, which keeps the stored text short. */
const rounded = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** Where two pieces meet, the distance can be off by the noise of a GPS fix. */
export function digestOf(briefs: Brief[]): StoredDigest {
  const sample = briefs.flatMap((brief) => brief.sample);
  const known = briefs.filter((brief) => !brief.sample.every(isTimeGuessed));
  const routed = known.length > 0 ? known : briefs;
  const highlights = highlightsOf(briefs.flatMap((brief) => brief.highlights));
  return {
    ...figuresOf(sample),
    distanceMetres: Math.round(metresAlong(onRoute(sample)) + sum(routed, ({ metres }) => metres)),
    highlights: highlights.map(({ id, color, uploaderId }) => ({ id, color, uploaderId })),
    route: simplifyRoute(routed.flatMap(({ route }) => route)).map(({ lat, lng }) => ({
      lat: rounded(lat),
      lng: rounded(lng),
    })),
  };
}
