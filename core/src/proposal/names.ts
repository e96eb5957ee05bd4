// Suggests the title of each layer from the places and dates of its photos.

import { DAY } from '../units';
import { isOneEvening } from './grouping';
import { bucketsOf, isFilled, lastOf, type Filled } from './lists';
import { monthOf, monthsSpanned, seasonOf, SEASONS_SPAN_MONTHS, yearOf } from './periods';
import { areaName, isOnlyNear, routeName, townsOf } from './placeNames';
import { hourOf, isTown, townOf, type Shot } from './shots';
import type { Grouping } from './types';
import type { Vocabulary } from './vocabulary';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
/** Nearer the equator than this, the four seasons mean little. */
const TROPICS_LATITUDE = 23.5;

const startOf = (shots: Filled<Shot>) => shots[0].day * DAY;
const endOf = (shots: Filled<Shot>) => lastOf(shots).day * DAY;
const isOneDay = (shots: Filled<Shot>) => startOf(shots) === endOf(shots);
const monthlyStay = (shot: Shot) => `${monthOf(shot)} ${townOf(shot)}`;

export type Namer = ReturnType<typeof namerFor>;

/** `all` is every dated photo of the trail: a name says what sets its photos apart from those. */
export function namerFor(all: Shot[], grouping: Grouping, words: Vocabulary) {
  const span = (first: string, last: string) =>
    first === last ? first : words.say('span', { first, last });
  const dated = (name: string | null, date: string) =>
    name ? words.say('dated', { name, date }) : date;
  const severalTowns = townsOf(all).length > 1;
  const located = all.filter((shot) => shot.spot);
  const overAYear = isFilled(all) && monthsSpanned(all) > 12;

  function days(shots: Filled<Shot>, style: 'longDay' | 'shortDay' | 'date') {
    const [start, end] = [startOf(shots), endOf(shots)];
    return start === end ? words.date(start, style) : words.dates(start, end);
  }

  function months(shots: Filled<Shot>, withYear: boolean) {
    const sameYear = yearOf(shots[0]) === yearOf(lastOf(shots));
    const last = words.date(endOf(shots), withYear ? 'monthYear' : 'month');
    if (monthsSpanned(shots) === 1) return last;
    return span(words.date(startOf(shots), withYear && !sameYear ? 'monthYear' : 'month'), last);
  }

  const years = (shots: Filled<Shot>) => span(`${yearOf(shots[0])}`, `${yearOf(lastOf(shots))}`);

  function season(shots: Filled<Shot>): string | null {
    const index = seasonOf(shots[0]);
    const lat = located[0]?.spot?.lat ?? 0;
    if (index !== seasonOf(lastOf(shots)) || Math.abs(lat) < TROPICS_LATITUDE) return null;
    const year = Math.floor(index / 4);
    return words.say(SEASONS[(index + (lat < 0 ? 2 : 0)) % 4] ?? 'winter', {
      year: index % 4 === 0 ? span(`${year - 1}`, `${year}`.slice(-2)) : `${year}`,
    });
  }

  function partOfDay(shots: Filled<Shot>) {
    const [from, to] = [hourOf(shots[0].photo), hourOf(lastOf(shots).photo)];
    const weekday = words.date(startOf(shots), 'weekday');
    if (isOneEvening(shots)) return words.say('evening', { weekday });
    if (from >= 4 && to >= from && to < 12) return words.say('morning', { weekday });
    return words.say(from >= 12 && to >= from && to < 19 ? 'afternoon' : 'daytime', { weekday });
  }

  return {
    trail(): string {
      if (!isFilled(all)) return words.say('untitled', {});
      // Over many months, a fortnight's holiday should not outweigh home by its number of photos.
      const counted =
        grouping === 'month' ? bucketsOf(located, monthlyStay).map(([shot]) => shot) : all;
      const place = areaName(counted, words);
      if (isOneDay(all)) {
        const evening = all.length > 1 && isOneEvening(all) && !isOnlyNear(all);
        const name = place ? words.say('eveningIn', { place }) : partOfDay(all);
        return dated(evening ? name : place, days(all, 'date'));
      }
      const length = monthsSpanned(all);
      if (length <= 4) return place ? dated(place, months(all, true)) : days(all, 'date');
      const inOneTown = townsOf(counted).length === 1 && !isOnlyNear(counted);
      const isYear = place && inOneTown && length >= 10 && length <= 13;
      return dated(
        isYear ? words.say('yearIn', { place }) : (place ?? words.say('photos', {})),
        years(all),
      );
    },

    subTrail(shots: Shot[]): string {
      if (!isFilled(shots)) return words.say(isFilled(all) ? 'morePhotos' : 'photos', {});
      const isAll = shots.length === all.length;
      if (grouping === 'month') {
        const wholeYear = isFilled(all) && monthsSpanned(all) > SEASONS_SPAN_MONTHS;
        if (wholeYear) return years(shots);
        return (isAll ? null : season(shots)) ?? months(shots, true);
      }
      const route = grouping === 'place' || isAll || severalTowns ? routeName(shots, words) : null;
      return route ?? days(shots, 'date');
    },

    album(shots: Shot[]): string {
      if (!isFilled(shots)) return words.say('undated', {});
      if (grouping === 'month') return months(shots, overAYear);
      if (grouping === 'place') return routeName(shots, words) ?? days(shots, 'longDay');
      if (shots.length === all.length && isOneDay(shots)) return partOfDay(shots);
      const route = severalTowns ? routeName(shots, words) : null;
      return dated(route, days(shots, route ? 'shortDay' : 'longDay'));
    },

    /** Tells apart layers that would share a name. `returning`: the journey has been away. */
    again(name: string, shots: Shot[], returning: boolean): string {
      if (!isFilled(shots)) return name;
      const inTown = shots.some(({ spot }) => spot?.place?.name === name && isTown(spot.place));
      if (returning && inTown) return words.say('backIn', { place: name });
      return dated(name, days(shots, overAYear ? 'date' : 'shortDay'));
    },
  };
}
