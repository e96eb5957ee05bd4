// Puts dated photos in order and gives each the day and the town that it counts towards.

import { placeKey } from '../api/models';
import { shownClock } from '../capture';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { localDayOf } from '../journey/days';
import { isTimeGuessed, type PlaceName } from '../journey/photo';
import { HOUR } from '../units';
import { countDistinct } from './lists';
import type { ProposalPhoto } from './types';

export type Shot = {
  photo: ProposalPhoto;
  /** Days since 1970. A night out counts towards the day on which it began. */
  day: number;
  /** Its own, or that of a photo taken around the same time. */
  spot: Spot | null;
};
type Spot = LatLng & { town: string; place: PlaceName | null };

/** A garden on the border between two towns is still one garden. */
const SAME_SPOT_METRES = 800;
/** Away from any named place, about 20 km make a "town". */
const CELLS_PER_DEGREE = 5;

/** File and upload times are guesses: they say when a photo was copied, not taken. */
export const isDated = (photo: ProposalPhoto) => !isTimeGuessed(photo);

export const hourOf = (photo: ProposalPhoto) =>
  Math.floor(shownClock(photo) / HOUR) - localDayOf(photo) * 24;

export const byCaptureTime = (a: ProposalPhoto, b: ProposalPhoto) =>
  a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1);

/** Capture order, with the undated last. */
export const byDateKnown = (a: ProposalPhoto, b: ProposalPhoto) =>
  Number(isDated(b)) - Number(isDated(a)) || byCaptureTime(a, b);

export const timeBetween = (a: ProposalPhoto, b: ProposalPhoto) => Math.abs(a.takenAt - b.takenAt);

/** Zero when either place is unknown. */
export const metresApart = (a: Shot, b: Shot) =>
  a.spot && b.spot ? metresBetween(a.spot, b.spot) : 0;

/** Far from any town, the gazetteer gives a region or a country as the name. */
export const isTown = (place: PlaceName) => place.region !== null;

export const townOf = (shot: Shot) => shot.spot?.town;

export const daysIn = (shots: Shot[]) => countDistinct(shots, (shot) => shot.day);

function dayOf(photo: ProposalPhoto, previous: Shot | undefined): number {
  const date = localDayOf(photo);
  if (previous?.day !== date - 1) return date;
  const hour = hourOf(photo);
  const stillUp = hour < 3 || (hour < 8 && timeBetween(photo, previous.photo) < 4 * HOUR);
  return stillUp ? previous.day : date;
}

const cell = (degrees: number) => Math.round(degrees * CELLS_PER_DEGREE);

function spotOf(photo: ProposalPhoto & LatLng, anchor: Spot | null): Spot {
  if (anchor && metresBetween(photo, anchor) < SAME_SPOT_METRES) return anchor;
  const { lat, lng, place } = photo;
  return { lat, lng, place, town: place ? placeKey(place) : `${cell(lat)} ${cell(lng)}` };
}

const gapInDay = (shot: Shot, other?: Shot) =>
  other?.day === shot.day ? timeBetween(shot.photo, other.photo) : Infinity;

function borrowedSpot(shot: Shot, before?: Shot, after?: Shot): Spot | null {
  const nearest = gapInDay(shot, before) <= gapInDay(shot, after) ? before : after;
  if (nearest?.day === shot.day) return nearest.spot;
  return before?.spot?.town === after?.spot?.town ? (before?.spot ?? null) : null;
}

export function shotsOf(photos: readonly ProposalPhoto[]): Shot[] {
  const shots: Shot[] = [];
  const located: Shot[] = [];
  for (const photo of photos.filter(isDated).sort(byCaptureTime)) {
    const spot = isLocated(photo) ? spotOf(photo, located.at(-1)?.spot ?? null) : null;
    const shot = { photo, day: dayOf(photo, shots.at(-1)), spot };
    shots.push(shot);
    if (spot) located.push(shot);
  }

  let passed = 0;
  for (const shot of shots) {
    if (shot === located[passed]) passed += 1;
    else shot.spot = borrowedSpot(shot, located[passed - 1], located[passed]);
  }
  return shots;
}
