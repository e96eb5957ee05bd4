// Grouping by time: days within weeks, and months within seasons or years.

import { runsOf } from '../journey/runs';
import { DAY } from '../units';
import { bucketsOf, lastOf, type Filled } from './lists';
import type { Shot } from './shots';

/** Up to this many days in a row are one sub-trail. More are cut into even parts. */
const LONG_WEEK_DAYS = 9;
const PAUSE_DAYS = 7;
/** Beyond this, months are gathered in years and not in seasons. */
export const SEASONS_SPAN_MONTHS = 18;

/** Months since January of year 0. */
export function monthOf({ day }: Shot): number {
  const date = new Date(day * DAY);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Three-month seasons since year 0, the first of which began in the December before. */
export const seasonOf = (shot: Shot) => Math.floor((monthOf(shot) + 1) / 3);

export const yearOf = (shot: Shot) => Math.floor(monthOf(shot) / 12);

export const monthsSpanned = (shots: Filled<Shot>) =>
  monthOf(lastOf(shots)) - monthOf(shots[0]) + 1;

export function groupByDay(shots: Shot[]): Filled<Shot>[][] {
  const days = bucketsOf(shots, (shot) => shot.day);
  const runs = runsOf(days, (day, run) => day[0].day - run.last[0].day > PAUSE_DAYS);
  if (runs.length > 2 && runs.length * 2 > days.length) {
    return bucketsOf(days, ([shot]) => monthOf(shot));
  }
  return runs.flatMap(({ photos: run }) => {
    const parts = run.length > LONG_WEEK_DAYS ? Math.ceil(run.length / 7) : 1;
    return bucketsOf(run, (day) => Math.floor((run.indexOf(day) * parts) / run.length));
  });
}

export function groupByMonth(shots: Filled<Shot>): Filled<Shot>[][] {
  const span = monthsSpanned(shots);
  const months = bucketsOf(shots, monthOf);
  if (span <= 3) return [months];
  return bucketsOf(months, ([shot]) => (span > SEASONS_SPAN_MONTHS ? yearOf : seasonOf)(shot));
}
