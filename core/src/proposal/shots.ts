// Puts dated photos in order and gives each the day and the town that it counts towards.

import { placeKey } from '../api/models';
import { shownClock } from '../capture';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { awayFromHome } from '../journey/away';
import { localDayOf } from '../journey/days';
import { isTimeGuessed } from '../journey/photo';
import { HOUR, MINUTE, SECOND } from '../units';
import { countDistinct } from './lists';
import type { FilingTarget, ProposalPhoto, ProposalPlace } from './types';

export type Shot = {
  photo: ProposalPhoto;
  /** Days since 1970. A night out counts towards the day on which it began. */
  day: number;
  /** Its own, or that of a photo taken around the same time. */
  spot: Spot | null;
  /** Taken from a moving car or train. */
  passing: boolean;
  /** Taken at home, just before or after the trip. It then has no spot, so that it names nothing. */
  atHome: 'before' | 'after' | null;
};
type Spot = LatLng & { town: string; place: ProposalPlace | null };

/** A garden on the border between two towns is still one garden. */
const SAME_SPOT_METRES = 800;
/** Away from any named place, about 20 km make a "town". */
const CELLS_PER_DEGREE = 5;
/** Speed is judged from photos this far apart: a burst has one fix, and a halt fits in more. */
const SPEED_GAP = { least: 15 * SECOND, most: 5 * MINUTE };
const LONGEST_BURST = 20;
/** Faster than any train, the two photos are two people's. */
const DRIVING = { metresPerHour: 20_000, fastest: 400_000, leastMetres: 150 };

/** File and upload times are guesses: they say when a photo was copied, not taken. */
export const isDated = (photo: ProposalPhoto) => !isTimeGuessed(photo);

export const hourOf = (photo: ProposalPhoto) =>
  Math.floor(shownClock(photo) / HOUR) - localDayOf(photo) * 24;

export const byCaptureTime = (a: ProposalPhoto, b: ProposalPhoto) =>
  a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1);

export const byShotTime = (a: Shot, b: Shot) => byCaptureTime(a.photo, b.photo);

/** Capture order, with the undated last. */
export const byDateKnown = (a: ProposalPhoto, b: ProposalPhoto) =>
  Number(isDated(b)) - Number(isDated(a)) || byCaptureTime(a, b);

export const timeBetween = (a: ProposalPhoto, b: ProposalPhoto) => Math.abs(a.takenAt - b.takenAt);

/** Zero when either place is unknown. */
export const metresApart = (a: Shot, b: Shot) =>
  a.spot && b.spot ? metresBetween(a.spot, b.spot) : 0;

/** Far from any town, the gazetteer gives a region or a country as the name. */
export const isTown = ({ name, region, country, near, isTown }: ProposalPlace) =>
  isTown ?? (region !== null || name === country || !!near);

export const countryOf = ({ spot }: Shot) => spot?.place?.country ?? spot?.place?.name;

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

/** On the move since the photo before and until the one after, as far as there are any. */
function markPassing(located: Shot[]) {
  function isDriving(index: number, step: 1 | -1): boolean | undefined {
    const photo = located[index]!.photo as ProposalPhoto & LatLng;
    for (let at = index + step; located[at]; at += step) {
      const other = located[at]!.photo as ProposalPhoto & LatLng;
      const gap = timeBetween(photo, other);
      if (gap > SPEED_GAP.most || Math.abs(at - index) > LONGEST_BURST) break;
      const metres = metresBetween(photo, other);
      const speed = (metres * HOUR) / gap;
      if (gap < SPEED_GAP.least || speed > DRIVING.fastest) continue;
      return metres > DRIVING.leastMetres && speed > DRIVING.metresPerHour;
    }
    return undefined;
  }
  for (const [index, shot] of located.entries()) {
    const before = isDriving(index, -1);
    shot.passing = before !== false && (isDriving(index, 1) ?? before ?? false);
  }
}

export function shotsOf(photos: readonly ProposalPhoto[]): Shot[] {
  const shots: Shot[] = [];
  const located: Shot[] = [];
  for (const photo of photos.filter(isDated).sort(byCaptureTime)) {
    const spot = isLocated(photo) ? spotOf(photo, located.at(-1)?.spot ?? null) : null;
    const shot = { photo, day: dayOf(photo, shots.at(-1)), spot, passing: false, atHome: null };
    shots.push(shot);
    if (spot) located.push(shot);
  }

  markPassing(located);
  let passed = 0;
  for (const shot of shots) {
    if (shot === located[passed]) passed += 1;
    else shot.spot = borrowedSpot(shot, located[passed - 1], located[passed]);
  }
  return shots;
}

/** A trail that has photos already may still be under way, so only a new one has days at home. */
export function shotsOfTrail(filed: FilingTarget['photos'], picked: readonly ProposalPhoto[]) {
  const shots = shotsOf([...filed, ...picked]);
  if (filed.length > 0) return shots;
  const located = shots.map(({ photo }) => photo).filter(isLocated);
  const trip = awayFromHome(located);
  const left = located[located.indexOf(trip[0]!) - 1];
  const back = located[located.indexOf(trip.at(-1)!) + 1];
  for (const shot of shots) {
    if (left && shot.photo.takenAt <= left.takenAt) shot.atHome = 'before';
    else if (back && shot.photo.takenAt >= back.takenAt) shot.atHome = 'after';
    if (shot.atHome) shot.spot = null;
  }
  return shots;
}
