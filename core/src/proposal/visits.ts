// Grouping by place: a visit to a town is an album, and a country or a stage is a sub-trail.

import { runsOf } from '../journey/runs';
import { bucketsOf, cheapest, commonest, countDistinct, lastOf, type Filled } from './lists';
import { mainTownOf, visitsOfDay, type Visit } from './outings';
import { byShotTime, countryOf, daysIn, metresApart, type Shot } from './shots';

/** A stay with this many photos a day gets an album for each day. */
const PHOTOS_PER_FULL_DAY = 8;
/** A longer pause ends a stage of a journey. */
const PAUSE_DAYS = 3;
const STAGE_VISITS = 4;
const STAGE_DAYS = 7;
export const STAGE_METRES = 200_000;
/** On a tour, a country with more visits than this is cut into stages too. */
const COUNTRY_VISITS = 12;
/** A country with fewer photos, all from one day, was only passed through. */
const COUNTRY_PHOTOS = 3;
const ACROSS_THE_BORDER_METRES = 30_000;

/** Days in the same town are one visit, also around a day trip, until the journey moves on. */
export function visitsOf(shots: Shot[]): Visit[] {
  type Stay = { town: unknown; shots: Visit };
  const stays: Stay[] = [];
  let recent: Stay[] = [];
  let previousDay = -Infinity;
  for (const day of bucketsOf(shots, (shot) => shot.day)) {
    const since = Math.min(previousDay, day[0].day - 2);
    recent = recent.filter((stay) => lastOf(stay.shots).day >= since);
    for (const visit of visitsOfDay(day)) {
      const town = mainTownOf(visit);
      const stay = recent.find((other) => other.town === town);
      if (stay) stay.shots.push(...visit);
      else recent.push((stays[stays.length] = { town, shots: visit }));
    }
    previousDay = day[0].day;
  }
  return stays.map((stay) => stay.shots.sort(byShotTime));
}

type Country = { name: string | undefined; visits: Filled<Visit> };

/** A day trip over the border and a change of planes belong to the country before them. */
function countriesAlong(visits: Visit[]): Country[] {
  const named = visits.map((visit) => ({ visit, name: commonest(visit, countryOf) }));
  const runs = runsOf(named, ({ name }, run) => !!name && name !== run.first.name);
  const countries: Country[] = [];
  for (const [index, { first, photos }] of runs.entries()) {
    const own = photos.map(({ visit }) => visit) as Filled<Visit>;
    const shots = own.flat() as Filled<Shot>;
    const before = countries.at(-1);
    const left = before && lastOf(lastOf(before.visits));
    const isOuting =
      left &&
      daysIn(shots) === 1 &&
      ((shots.length < COUNTRY_PHOTOS && countries.every(({ name }) => name !== first.name)) ||
        runs[index + 1]?.first.name === before.name ||
        byShotTime(left, shots[0]) > 0 ||
        metresApart(left, shots[0]) < ACROSS_THE_BORDER_METRES);
    if (before && (isOuting || before.name === first.name)) before.visits.push(...own);
    else if (before && !before.name)
      countries[0] = { ...first, visits: [...before.visits, ...own] };
    else countries.push({ name: first.name, visits: own });
  }
  return countries;
}

/** The stretches of a tour, one for each time in a country. None for a trip within one country. */
export function tourOf(shots: Shot[]): { country: string; shots: Shot[] }[] {
  if (countDistinct(shots.filter(countryOf), countryOf) < 2) return [];
  const countries = countriesAlong(visitsOf(shots));
  if (countries.length < 2) return [];
  return countries.map(({ name, visits }) => ({ country: name ?? '', shots: visits.flat() }));
}

/** How clearly the journey moves on between two visits. From 1, they are different stages. */
function breakBetween(before: Visit, after: Visit): number {
  const days = after[0].day - lastOf(before).day;
  if (days > PAUSE_DAYS) return Number.MAX_SAFE_INTEGER;
  const distance = metresApart(lastOf(before), after[0]) / STAGE_METRES;
  return days > 0 ? distance + 0.05 : distance / 2;
}

/** Cuts at the clearest break until the stages are short, and spares a lone short visit. */
function stagesOf(visits: Visit[]): Visit[][] {
  const standsAlone = (from: number, to: number) => to - from > 1 || daysIn(visits[from] ?? []) > 1;
  const cuts = visits.slice(1).map((after, index) => {
    const at = index + 1;
    const strength = breakBetween(visits[index] ?? after, after);
    const balance = Math.min(at, visits.length - at) / visits.length;
    const spares = standsAlone(0, at) && standsAlone(at, visits.length);
    return { at, balance, strength: spares ? strength : strength / 8 };
  });
  const isLong = visits.length > STAGE_VISITS || daysIn(visits.flat()) > STAGE_DAYS;
  const needed = isLong ? cuts : cuts.filter((cut) => cut.strength >= 1);
  const cut = cheapest(needed, ({ strength, balance }) => -(strength + 0.01) * Math.sqrt(balance));
  return cut ? [visits.slice(0, cut.at), visits.slice(cut.at)].flatMap(stagesOf) : [visits];
}

function albumsOf(visit: Visit): Visit[] {
  const days = bucketsOf(visit, (shot) => shot.day);
  return visit.length >= days.length * PHOTOS_PER_FULL_DAY ? days : [visit];
}

export function groupByPlace(shots: Shot[]): Visit[][] {
  const countries = countriesAlong(visitsOf(shots));
  return countries
    .flatMap(({ visits }) =>
      countries.length > 1 && visits.length <= COUNTRY_VISITS ? [visits] : stagesOf(visits),
    )
    .map((stage) => stage.flatMap(albumsOf).sort((a, b) => byShotTime(a[0], b[0])));
}
