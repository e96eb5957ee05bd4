// Calendar days as they were where each photo was taken, whatever the viewer's own zone.

import type { TimeSource } from '../api/models';
import { DAY, MINUTE } from '../units';
import { isTimeGuessed } from './photo';
import { runsOf, type Run } from './runs';

type Timed = { takenAt: number; utcOffsetMinutes: number; timeSource?: TimeSource };

export type Day<P> = Run<P> & {
  /** Like `2026-05-05`. It comes twice when a flight east crosses the date line after midnight. */
  date: string;
  /** The 3 of "Day 3". Null outside the trip's dates, and in a trail too long to count that way. */
  number: number | null;
};

/** Nobody thinks of a picture of the garden as "Day 1,412". */
export const LONGEST_TRIP_DAYS = 120;

/** The local date, as days since 1970. */
export const localDayOf = (photo: Timed): number =>
  Math.floor((photo.takenAt + photo.utcOffsetMinutes * MINUTE) / DAY);

/** Guessed times count only when there are no others: one undated photo must not add years. */
export function daySpanOf(photos: readonly Timed[]): { firstDay: number; days: number } {
  const allGuessed = photos.every(isTimeGuessed);
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const photo of photos) {
    if (!allGuessed && isTimeGuessed(photo)) continue;
    firstDay = Math.min(firstDay, localDayOf(photo));
    lastDay = Math.max(lastDay, localDayOf(photo));
  }
  return { firstDay, days: Math.max(0, lastDay - firstDay + 1) };
}

/** Takes photos in capture order, and keeps that order. Only `counted` decides which is day 1. */
export function daysOf<P extends Timed>(
  photos: readonly P[],
  counted: readonly Timed[] = photos,
): Day<P>[] {
  const { firstDay, days } = daySpanOf(counted);
  return runsOf(photos, (photo, run) => localDayOf(photo) !== localDayOf(run.last)).map((run) => {
    const day = localDayOf(run.first);
    const number = day - firstDay + 1;
    return {
      ...run,
      date: new Date(day * DAY).toISOString().slice(0, 10),
      number: days <= LONGEST_TRIP_DAYS && number >= 1 && number <= days ? number : null,
    };
  });
}
