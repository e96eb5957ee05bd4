// Gives photos from chat apps, which carry no date, a believable time in their album.

import { localDayOf } from '../journey/days';
import { DAY, HOUR, SECOND } from '../units';
import { parseClock, shownClock } from './clock';

type Timed = { takenAt: number; utcOffsetMinutes: number };
type Undated = Timed & { nameTime: string | null };

const NOON = 12 * HOUR;

/** The day with the most photos, and of several such the first. */
function busiestDay(photos: readonly Timed[]): number | undefined {
  const counts = new Map<number, number>();
  for (const day of photos.map(localDayOf)) counts.set(day, (counts.get(day) ?? 0) + 1);
  return [...counts].sort(([dayA, a], [dayB, b]) => b - a || dayA - dayB)[0]?.[0];
}

/**
 * Local clock times for one album's undated photos, given in timeline order; null where there is
 * nothing to go by. With only a day known, they follow that day's last dated photo, in their order.
 * `tripEnds` are the trail's first and last dated photos, if it has any.
 */
export function datesForUndated(
  undated: readonly Undated[],
  dated: readonly Timed[],
  from: 'names' | 'album',
  tripEnds: readonly Timed[] = [],
): (number | null)[] {
  const lastOnDay = new Map<number, number>();
  for (const photo of dated) {
    const day = localDayOf(photo);
    lastOnDay.set(day, Math.max(lastOnDay.get(day) ?? -Infinity, shownClock(photo)));
  }
  function nextOn(day: number): number {
    const last = lastOnDay.get(day);
    const next = last === undefined ? day * DAY + NOON : last + SECOND;
    lastOnDay.set(day, next);
    return Math.min(next, (day + 1) * DAY - 1);
  }

  // With no dated photo, the first to be received is the nearest to the event, within the trip.
  function arrivalDay() {
    const day = busiestDay(undated.slice(0, 1));
    const [first, last = first] = tripEnds.map(localDayOf);
    return day === undefined ? day : Math.min(Math.max(day, first ?? day), last ?? day);
  }
  const albumDay = busiestDay(dated) ?? arrivalDay();
  return undated.map(({ nameTime }) => {
    if (from === 'album') return albumDay === undefined ? null : nextOn(albumDay);
    const clock = parseClock(nameTime);
    return clock === null || nameTime?.includes('T') ? clock : nextOn(clock / DAY);
  });
}
