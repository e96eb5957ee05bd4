// What lies between visits: the way from one to the next, and the days that passed.

import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { HOUR } from '../units';
import { localDayOf } from './days';
import { metresAlong } from './digest';
import { isTimeGuessed, type JourneyPhoto } from './photo';
import { kmPerHour, STOP_PAUSE, STOP_RADIUS_METRES } from './stops';
import type { Visit } from './visits';

export type Leg = {
  metres: number;
  /** Null when most of the time was not spent on the way. */
  milliseconds: number | null;
  /** One end is hidden, and stands at the centre of its town. */
  rough: boolean;
};

type Clock = Pick<JourneyPhoto, 'takenAt' | 'utcOffsetMinutes'>;

/** One end of a visit. */
type End = { at: LatLng; photo: JourneyPhoto };

/** From dinner to bed to breakfast is no journey. */
const LEAST_OVERNIGHT_METRES = 5000;
/** In km/h. A night bus is this quick, and a morning's drive after a night's sleep is not. */
const SLOWEST = { overnight: 50, byDay: 3 };
const DEAD_OF_NIGHT = 4 * HOUR;

/** The same instant on another clock, a while earlier. */
const dayAt = ({ takenAt }: Clock, { utcOffsetMinutes }: Clock, earlier = 0) =>
  localDayOf({ takenAt: takenAt - earlier, utcOffsetMinutes });

const spansNight = (from: Clock, to: Clock) =>
  to.takenAt - from.takenAt > 4 * HOUR &&
  [from, to].some((on) => dayAt(to, on, DEAD_OF_NIGHT) > dayAt(from, on, DEAD_OF_NIGHT));

/** Whole days in between, by the clocks of both ends: the date line skips a date, not a day. */
export const daysBetween = (from: Clock, to: Clock) =>
  Math.max(
    0,
    Math.min(
      localDayOf(to) - localDayOf(from),
      ...[from, to].map((on) => dayAt(to, on) - dayAt(from, on)),
    ) - 1,
  );

function legBetween(from: End, to: End): Leg | null {
  const metres = metresBetween(from.at, to.at);
  const milliseconds = to.photo.takenAt - from.photo.takenAt;
  const overnight = spansNight(from.photo, to.photo);
  if (metres <= (overnight ? LEAST_OVERNIGHT_METRES : STOP_RADIUS_METRES / 2)) return null;
  const travelled =
    milliseconds <= STOP_PAUSE ||
    kmPerHour(metres, milliseconds) >= SLOWEST[overnight ? 'overnight' : 'byDay'];
  return {
    metres,
    milliseconds: travelled ? milliseconds : null,
    rough: from.photo.placeHidden || to.photo.placeHidden,
  };
}

/** Nothing for a visit that has no part in the route. */
function endsOf({ kind, photos, centre, first, last }: Visit): [End, End] | undefined {
  if (!centre || isTimeGuessed(first)) return undefined;
  const located = photos.filter(isLocated);
  const end = (at: LatLng, photo: JourneyPhoto) => ({
    // A joined stop can be far wider than any other.
    at: kind === 'stop' && metresBetween(at, centre) <= 2 * STOP_RADIUS_METRES ? centre : at,
    photo,
  });
  return [end(located[0]!, first), end(located.at(-1)!, last)];
}

export type Ways = {
  /** How a visit was reached from the last one with a position, if that was a move. */
  leg: Leg | null;
  /** The length of a walk or a ride. A ride takes in the legs on either side of it. */
  covered: Leg | null;
};

const coveredBy = ({ photos, first, last }: Visit): Leg => ({
  metres: metresAlong(photos.filter(isLocated)),
  milliseconds: last.takenAt - first.takenAt,
  rough: false,
});

function extend(ride: Leg, leg: Leg) {
  ride.metres += leg.metres;
  ride.milliseconds! += leg.milliseconds!;
  ride.rough ||= leg.rough;
}

export function waysOf(visits: readonly Visit[]): Ways[] {
  let from: { end: End; ride: Leg | null } | undefined;
  return visits.map((visit) => {
    const ends = endsOf(visit);
    if (!ends) return { leg: null, covered: null };
    const covered = visit.kind === 'stop' ? null : coveredBy(visit);
    const ride = visit.kind === 'ride' ? covered : null;
    const leg = from ? legBetween(from.end, ends[0]) : null;
    const sameDay = from && localDayOf(from.end.photo) === localDayOf(visit.first);
    const partOf = sameDay && leg?.milliseconds ? (from?.ride ?? ride) : null;
    if (leg && partOf) extend(partOf, leg);
    from = { end: ends[1], ride };
    return { leg: partOf ? null : leg, covered };
  });
}
