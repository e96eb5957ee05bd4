// Chooses between grouping by place, day and month, and applies the choice.

import { bucketsOf, isFilled, lastOf, type Filled } from './lists';
import { groupByDay, groupByMonth } from './periods';
import { daysIn, hourOf, metresApart, townOf, type Shot } from './shots';
import type { Grouping } from './types';
import { groupByPlace, visitsOf } from './visits';

/** The hours from which an evening can start, and until which it lasts at least. */
const EVENING_STARTS = 16;
const EVENING_LASTS = 19;
/** Dinner in one town and dancing in the next is still one evening. */
const EVENING_METRES = 40_000;
/** Photos from one place over more days than this show a period, not a stay. */
const LONGEST_STAY_DAYS = 45;
/** More albums than this, with hardly a photo in each, are too thin. */
const THIN_DAYS = 14;
/** More lone days than this, each with a photo or two, are not a series of trips. */
const SCATTERED_DAYS = 4;

export function isOneEvening(shots: Filled<Shot>): boolean {
  const [first] = shots;
  const endHour = hourOf(lastOf(shots).photo);
  return (
    hourOf(first.photo) >= EVENING_STARTS &&
    (endHour >= EVENING_LASTS || endHour < EVENING_STARTS) &&
    shots.every((shot) => shot.day === first.day && metresApart(shot, first) < EVENING_METRES)
  );
}

/** The part of the day that a set of photos from one day keeps to. */
export function partOfDay(shots: Filled<Shot>) {
  const [from, to] = [hourOf(shots[0].photo), hourOf(lastOf(shots).photo)];
  if (isOneEvening(shots)) return 'evening';
  if (from >= 4 && to >= from && to < 12) return 'morning';
  return from >= 12 && to >= from && to < 19 ? 'afternoon' : 'daytime';
}

export function chooseGrouping(all: Shot[]): Grouping {
  const shots = all.filter((shot) => !shot.atHome);
  if (!isFilled(shots) || isOneEvening(shots)) return 'day';

  const days = daysIn(shots);
  const located = shots.filter((shot) => shot.spot);
  const townDays = bucketsOf(located, townOf).map(daysIn);
  const travels =
    townDays.length > 1 && daysIn(located) * 3 >= days && visitsOf(located).length > 1;

  if (lastOf(shots).day - shots[0].day > LONGEST_STAY_DAYS) {
    const hasHome = townDays.some((count) => count >= 3 && count * 3 >= days);
    const scattered =
      days > SCATTERED_DAYS && groupByPlace(shots).length * 2 > days && shots.length < days * 3;
    return travels && !hasHome && !scattered ? 'place' : 'month';
  }
  if (travels) return 'place';
  return days > THIN_DAYS && shots.length < days * 3 ? 'month' : 'day';
}

/** The albums of each sub-trail, in time order. The days at home at either end are one album. */
export function groupShots(shots: Shot[], grouping: Grouping): Filled<Shot>[][] {
  if (!isFilled(shots)) return [];
  if (grouping === 'month') return groupByMonth(shots);
  return bucketsOf(shots, (shot) => shot.atHome).flatMap((part) =>
    part[0].atHome ? [[part]] : { place: groupByPlace, day: groupByDay }[grouping](part),
  );
}
