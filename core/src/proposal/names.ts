// Suggests the title of each layer from the places and dates of its photos.

import { rollup } from 'd3-array';
import { DAY } from '../units';
import { isOneEvening, partOfDay } from './grouping';
import { bucketsOf, isFilled, lastOf, type Filled } from './lists';
import { monthOf, monthsSpanned, seasonOf, SEASONS_SPAN_MONTHS, yearOf } from './periods';
import { areaName, isOnlyNear, openCountryOf, routeName, townsOf } from './placeNames';
import { isTown, townOf, type Shot } from './shots';
import type { Grouping, TripKind } from './types';
import { tourOf } from './visits';
import type { Vocabulary } from './vocabulary';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
/** Nearer the equator than this, the four seasons mean little. */
const TROPICS_LATITUDE = 23.5;

const startOf = (shots: Filled<Shot>) => shots[0].day * DAY;
const endOf = (shots: Filled<Shot>) => lastOf(shots).day * DAY;
const isOneDay = (shots: Filled<Shot>) => startOf(shots) === endOf(shots);
const monthlyStay = (shot: Shot) => `${monthOf(shot)} ${townOf(shot)}`;

export type Namer = ReturnType<typeof namerFor>;

/** `withHome` is every dated photo of the trail: a name says what sets its photos apart from those. */
export function namerFor(withHome: Shot[], grouping: Grouping, words: Vocabulary) {
  const all = grouping === 'month' ? withHome : withHome.filter((shot) => !shot.atHome);
  const tour = grouping === 'month' ? [] : tourOf(all);
  const photosOnDay = rollup(
    all,
    (shots) => shots.length,
    (shot) => shot.day,
  );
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

  const weekdayName = (shots: Filled<Shot>) =>
    words.say(partOfDay(shots), { weekday: words.date(startOf(shots), 'weekday') });

  function homeName(shots: Filled<Shot>) {
    const [{ atHome }] = shots;
    const together = grouping !== 'month' && shots.every((shot) => shot.atHome === atHome);
    return atHome && together ? words.say(atHome, {}) : null;
  }

  /** Of a sub-trail that holds a tour's whole time in one country. */
  function countryName(shots: Filled<Shot>) {
    const stretch = tour.find((other) => other.shots.includes(shots[0]));
    const inside = new Set(shots);
    const whole =
      stretch?.shots.length === shots.length && stretch.shots.every((shot) => inside.has(shot));
    return whole ? stretch.country : null;
  }

  return {
    trail(kind: TripKind): string {
      if (!isFilled(all)) return words.say(kind === 'trip' ? 'untitled' : 'undated', {});
      if (kind !== 'trip') {
        const [place, another] = townsOf(all);
        const home = place && !another ? words.say('homeIn', { place }) : words.say('home', {});
        const period = monthsSpanned(all) <= 4 ? months(all, true) : years(all);
        return dated(kind === 'home' ? home : words.say('other', {}), period);
      }
      // Over many months, a fortnight's holiday should not outweigh home by its number of photos.
      const counted =
        grouping === 'month' ? bucketsOf(located, monthlyStay).map(([shot]) => shot) : all;
      const place = areaName(counted, [...new Set(tour.map(({ country }) => country))], words);
      if (isOneDay(all)) {
        const evening = all.length > 1 && isOneEvening(all) && !isOnlyNear(all);
        const name = place ? words.say('eveningIn', { place }) : weekdayName(all);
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
      const byPlace = grouping === 'place' || isAll || severalTowns;
      const route = byPlace ? (routeName(shots, words) ?? openCountryOf(shots)?.name) : null;
      return homeName(shots) ?? countryName(shots) ?? route ?? days(shots, 'date');
    },

    album(shots: Shot[]): string {
      if (!isFilled(shots)) return words.say('undated', {});
      if (grouping === 'month') return months(shots, overAYear);
      const route = grouping === 'place' || severalTowns ? routeName(shots, words) : null;
      if (route) return grouping === 'place' ? route : dated(route, days(shots, 'shortDay'));
      // A province alone would say too little about one album.
      const area = grouping === 'place' ? openCountryOf(shots) : null;
      if (area?.country) return dated(area.name, days(shots, 'shortDay'));
      const sharesDay = (photosOnDay.get(shots[0].day) ?? 0) > shots.length && !shots[0].atHome;
      const byHours = isOneDay(shots) && (shots.length === all.length || sharesDay);
      return byHours ? weekdayName(shots) : days(shots, 'longDay');
    },

    /** Tells apart layers that would share a name. `returning`: the journey has been away. */
    again(name: string, shots: Shot[], returning: boolean): string {
      if (!isFilled(shots)) return name;
      const inTown = shots.some(({ spot }) => spot?.place?.name === name && isTown(spot.place));
      if (returning && (inTown || countryName(shots) === name))
        return words.say('backIn', { place: name });
      return dated(name, days(shots, overAYear ? 'date' : 'shortDay'));
    },
  };
}
