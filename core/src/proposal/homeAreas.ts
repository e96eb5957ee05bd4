// Finds the usual places of a camera roll: where its owner keeps coming back to, week after week.

import { median, pairs, sum } from 'd3-array';
import { metresBetween, type LatLng } from '../geo/sphere';
import { bucketsOf, countDistinct, lastOf, type Filled } from './lists';

/** Work, the shops and a Sunday walk are all within this of home. */
export const HOME_AREA_METRES = 40_000;
/** Days this close together are one occasion. */
const OCCASION_GAP_DAYS = 3;
const NOW_AND_THEN = { spanDays: 28, occasions: 4, usualGapDays: 100 };
const NEARLY_DAILY = { spanDays: 45, weeks: 7 };
/** Beside a longer home, a shorter stay than this is a trip. */
const SECOND_HOME_DAYS = 90;
/** A longer silence says nothing about where someone was. */
const LONGEST_ABSENCE_DAYS = 14;

/** Where most of a day's photos were taken. */
export type DayAt = LatLng & { day: number };

const weeksIn = (days: DayAt[]) => countDistinct(days, ({ day }) => Math.floor(day / 7));
const spanOf = (area: Filled<DayAt>) => lastOf(area).day - area[0].day;
const during = (area: Filled<DayAt>, days: DayAt[]) =>
  days.filter(({ day }) => day >= area[0].day && day <= lastOf(area).day);

/** Areas grow around the busiest spots first, so that a town is never cut in two. */
function areasOf(days: DayAt[]): Filled<DayAt>[] {
  const cells = bucketsOf(days, ({ lat, lng }) => `${lat.toFixed(1)} ${lng.toFixed(1)}`);
  const areas: Filled<DayAt>[] = [];
  for (const cell of cells.sort((a, b) => b.length - a.length)) {
    const area = areas.find(([centre]) => metresBetween(centre, cell[0]) < HOME_AREA_METRES);
    if (area) area.push(...cell);
    else areas.push(cell);
  }
  return areas;
}

function recurs(area: Filled<DayAt>): boolean {
  const span = spanOf(area);
  const gaps = pairs(area, (a, b) => b.day - a.day).filter((gap) => gap > OCCASION_GAP_DAYS);
  return (
    (span >= NOW_AND_THEN.spanDays &&
      gaps.length + 1 >= NOW_AND_THEN.occasions &&
      median(gaps)! <= NOW_AND_THEN.usualGapDays) ||
    (span > NEARLY_DAILY.spanDays && weeksIn(area) >= NEARLY_DAILY.weeks)
  );
}

/** Unlike the city that a long tour keeps passing through, a home has most of the time. */
function isLivedIn(area: Filled<DayAt>, days: DayAt[]): boolean {
  const inside = new Set(area);
  const away = sum(
    pairs(during(area, days), (before, after) => {
      if (inside.has(after)) return 0;
      return inside.has(before) ? 1 : Math.min(after.day - before.day, LONGEST_ABSENCE_DAYS);
    }),
  );
  return away * 2 < spanOf(area);
}

/** The centre of each home. Someone who moves has two, but a town that is visited often is none. */
export function homeAreasOf(days: DayAt[]): LatLng[] {
  const usual = areasOf(days)
    .map((area) => ({ centre: area[0], area: area.sort((a, b) => a.day - b.day) }))
    .filter(({ area }) => recurs(area) && isLivedIn(area, days));
  const yields = (area: Filled<DayAt>, rival: Filled<DayAt>) =>
    weeksIn(during(area, rival)) >= weeksIn(area) * 2 ||
    spanOf(area) < Math.min(SECOND_HOME_DAYS, spanOf(rival));
  return usual
    .filter(({ area }) => !usual.some((rival) => yields(area, rival.area)))
    .map(({ centre }) => centre);
}
