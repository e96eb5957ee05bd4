// Finds the trips in months or years of photos: each time away from the usual place is one.

import { min } from 'd3-array';
import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { localDayOf } from '../journey/days';
import { runsOf } from '../journey/runs';
import { DAY } from '../units';
import { HOME_AREA_METRES, homeAreasOf, type DayAt } from './homeAreas';
import { bucketsOf, cheapest, type Filled } from './lists';
import { byDateKnown, isDated, shotsOf, type Shot } from './shots';
import type { ProposalPhoto, TripKind } from './types';

/** First and last day, since 1970. */
export type DaySpan = [first: number, last: number];

export type FoundTrip = {
  kind: TripKind;
  /** Null for what is on no trip. */
  days: DaySpan | null;
  /** In capture order, with the undated last. */
  photos: ProposalPhoto[];
};

/** After a longer pause a trip has ended, unless it goes on in the same area. */
const PAUSE_DAYS = { anywhere: 10, sameArea: 21, nearHome: 3 };
const SAME_AREA_METRES = 200_000;
/** A night away needs a few photos to be a trail, and a day out needs more. */
const TRIP_PHOTOS = 3;
const DAY_OUT_PHOTOS = 8;
/** Without any position, days in a row with this many photos each look like a trip. */
const BUSY_DAY_PHOTOS = 8;

type Day = { day: number; shots: Filled<Shot>; located: (ProposalPhoto & LatLng)[] };
type AwayDay = DayAt & { count: number };

const middleOf = <T>(items: T[]) => items[items.length >> 1];

function awayDaysOf(days: Day[], isHome: (at: LatLng) => boolean) {
  const runs: AwayDay[][] = [[]];
  for (const { day, shots, located } of days) {
    const away = located.filter((photo) => !isHome(photo));
    const at = middleOf(away);
    // One picture that a friend sent from afar makes no day away, and one from home ends no trip.
    if (at && (away.length * 2 >= located.length || away.length >= TRIP_PHOTOS)) {
      const count = shots.length - located.length + away.length;
      runs.at(-1)!.push({ day, lat: at.lat, lng: at.lng, count });
    } else if (located.length > 0) runs.push([]);
  }
  return runs;
}

function spansAway(days: Day[], homes: LatLng[], isHome: (at: LatLng) => boolean): DaySpan[] {
  const fromHome = (at: LatLng) => min(homes, (home) => metresBetween(home, at)) ?? Infinity;
  function hasEnded(before: AwayDay, after: AwayDay) {
    const [pause, metres] = [after.day - before.day, metresBetween(before, after)];
    // Two weekends in different directions had a week at home between them.
    if (metres * 2 > Math.min(fromHome(before), fromHome(after)))
      return pause > PAUSE_DAYS.nearHome;
    return pause > (metres < SAME_AREA_METRES ? PAUSE_DAYS.sameArea : PAUSE_DAYS.anywhere);
  }
  return awayDaysOf(days, isHome)
    .flatMap((run) => runsOf(run, (day, trip) => hasEnded(trip.last, day)))
    .filter(({ photos: run, first }) => {
      const count = run.reduce((total, day) => total + day.count, 0);
      const overnight = run.length > 1 || fromHome(first) > SAME_AREA_METRES;
      return count >= (overnight ? TRIP_PHOTOS : DAY_OUT_PHOTOS);
    })
    .map(({ first, last }) => [first.day, last.day]);
}

/** Days without a position join the trip that they touch, and a busy run of them is a trip. */
function withUnlocated(spans: DaySpan[], days: Day[]): DaySpan[] {
  const busy = days.filter(
    ({ located, shots }) => located.length === 0 && shots.length >= BUSY_DAY_PHOTOS,
  );
  const isAway = ({ day }: Day) => spans.some(([first, last]) => day >= first && day <= last);
  const all = [
    ...spans.map(([first, last]) => ({ first, last, known: true })),
    ...busy
      .filter((day) => !isAway(day))
      .map(({ day }) => ({ first: day, last: day, known: false })),
  ].sort((a, b) => a.first - b.first);
  return runsOf(
    all,
    (span, { last }) => (span.known && last.known) || span.first - last.last > PAUSE_DAYS.nearHome,
  )
    .filter(({ photos: parts, first }) => first.known || parts.length > 1)
    .map(({ first, last }) => [first.first, last.last]);
}

/** By the date in its name, else where it was taken, else its file's date. */
function tripOfUndated(photo: ProposalPhoto, trips: FoundTrip[], places: DayAt[]) {
  const on = (day?: number) =>
    trips.find(({ days }) => day !== undefined && days && day >= days[0] && day <= days[1]);
  if (photo.nameTime) return on(Date.parse(photo.nameTime.slice(0, 10)) / DAY);
  if (!isLocated(photo)) return photo.timeSource === 'file' ? on(localDayOf(photo)) : undefined;
  const nearest = cheapest(places, (at) => metresBetween(at, photo));
  return nearest && metresBetween(nearest, photo) < HOME_AREA_METRES ? on(nearest.day) : undefined;
}

/** The trips in time order, then whatever is on none. Empty when the photos are one trail. */
export function findTrips(photos: readonly ProposalPhoto[]): FoundTrip[] {
  const days = bucketsOf(shotsOf(photos), ({ day }) => day)
    .map((shots) => ({
      day: shots[0].day,
      shots,
      located: shots.map(({ photo }) => photo).filter(isLocated),
    }))
    .sort((a, b) => a.day - b.day);
  const places = days.flatMap(({ day, located }) => {
    const at = middleOf(located);
    return at ? { day, lat: at.lat, lng: at.lng } : [];
  });
  const homes = homeAreasOf(places);
  const isHome = (at: LatLng) => homes.some((home) => metresBetween(home, at) < HOME_AREA_METRES);
  const spans = withUnlocated(spansAway(days, homes, isHome), days);
  if (spans.length < (homes.length > 0 ? 1 : 2)) return [];

  const trips = spans.map((span): FoundTrip => ({ kind: 'trip', days: span, photos: [] }));
  const rest: FoundTrip = { kind: homes.length > 0 ? 'home' : 'other', days: null, photos: [] };
  for (const { day, shots } of days) {
    const trip = trips[spans.findIndex(([first, last]) => day >= first && day <= last)];
    for (const { photo } of shots)
      (trip && !(isLocated(photo) && isHome(photo)) ? trip : rest).photos.push(photo);
  }
  for (const photo of photos.filter((one) => !isDated(one)))
    (tripOfUndated(photo, trips, places) ?? rest).photos.push(photo);
  for (const trip of [...trips, rest]) trip.photos.sort(byDateKnown);
  return [...trips, rest].filter((trip) => trip.photos.length > 0);
}

/** What was chosen for a trip still holds for it when more photos make it longer. */
export const isSameTrip = (a: DaySpan | null, b: DaySpan | null) =>
  a && b ? a[0] <= b[1] && b[0] <= a[1] : a === b;
