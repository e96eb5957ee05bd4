// A trail's row holds one name for each town and country. Other names and districts are looked up
// in the gazetteer when someone asks, so nothing stored can outlast the hiding of a place.

import { foldText, placeKey } from '@travel-memory/core';
import { group } from 'd3-array';
import { sql, type SqlBool } from 'kysely';
import { canSeeContribution, type Viewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { holdsWords, type Db, type Row } from '../../foundation/db';
import type { TownStore } from '../../foundation/places';

/** One way to understand a query. */
export type Reading = {
  /** What the trail's title and places must hold. */
  words: string[];
  /** Those of them that were typed. */
  typed: string[];
  /** Each a `placeKey`. The words alone would take Romeno for Rome. */
  towns: string[];
  districts: string[];
  /** The places that stand in for the other typed words. */
  labels: string[];
};

const WORDS_IN_A_NAME = 4;
const TOWNS_PER_NAME = 3;
const MOST_READINGS = 16;
const MOST_LABELS = 3;

const asTyped = (words: string[]): Reading => ({
  words,
  typed: words,
  towns: [],
  districts: [],
  labels: [],
});

const standIn = (names: string, label: string): Reading => ({
  ...asTyped([]),
  words: foldText(names).split(' '),
  labels: [label],
});

/** Leaves out what the words find by themselves. */
function placesCalled(towns: TownStore, words: string[], spelling: string): Reading[] {
  const phrase = words.join(' ');
  const country = towns.countryAlsoCalled(phrase);
  const readings = country ? [standIn(country, `${country} (${spelling})`)] : [];
  for (const place of towns.alsoCalled(phrase, TOWNS_PER_NAME)) {
    const isOwnName = words.every((word) => foldText(place.name).includes(word));
    const name = isOwnName ? place.name : `${place.name} (${spelling})`;
    const city = place.cityId === null ? undefined : towns.byId(place.cityId);
    if (!city && isOwnName) continue;
    readings.push({
      ...standIn(`${(city ?? place).name} ${place.country}`, city ? `${name}, ${city.name}` : name),
      towns: [placeKey(city ?? place)],
      districts: city ? [place.name] : [],
    });
  }
  return readings;
}

const joinReadings = (first: Reading, rest: Reading): Reading => ({
  words: [...new Set([...first.words, ...rest.words])],
  typed: [...first.typed, ...rest.typed],
  towns: [...first.towns, ...rest.towns],
  districts: [...first.districts, ...rest.districts],
  labels: [...first.labels, ...rest.labels],
});

/** The words as typed come first, and are all there is while the gazetteer cannot be read. */
export function readingsOf({ places, log }: Context, words: string[], query: string): Reading[] {
  const spellings = new Map(query.split(/[\s,]/).map((word) => [foldText(word), word]));
  const from: Reading[][] = [];
  from[words.length] = [asTyped([])];
  try {
    for (let start = words.length - 1; start >= 0; start--) {
      const readings = from[start + 1]!.map((rest) => joinReadings(asTyped([words[start]!]), rest));
      for (let end = Math.min(words.length, start + WORDS_IN_A_NAME); end > start; end--) {
        const name = words.slice(start, end);
        const spelling = name.map((word) => spellings.get(word) ?? word).join(' ');
        for (const place of placesCalled(places.towns, name, spelling))
          readings.push(...from[end]!.map((rest) => joinReadings(place, rest)));
      }
      from[start] = readings.slice(0, MOST_READINGS);
    }
    return from[0]!;
  } catch (error) {
    log.warn({ err: error }, 'Other names of places could not be looked up');
    return [asTyped(words)];
  }
}

export function fitsReading(viewer: Viewer, { words, towns, districts }: Reading) {
  const visited = towns.map(
    (town) => sql`exists (select 1 from "albumPlaces"
      where "placeKey" = ${town} and "albumPlaces"."trailId" = "trails"."id")`,
  );
  const shown = districts.map(
    (district) => sql`exists (select 1 from "photos"
      where "shownDistrict" = ${district} and "photos"."trailId" = "trails"."id"
        and "placeStale" = 0 and ${canSeeContribution(viewer, 'photos')})`,
  );
  return sql<SqlBool>`(${sql.join([holdsWords('trails', words), ...visited, ...shown], sql` and `)})`;
}

/** For each trail, the places that it was found by. */
export async function matchedPlaces(
  db: Db,
  viewer: Viewer,
  readings: Reading[],
  trails: Row<'trails'>[],
): Promise<string[][]> {
  const beyondTitle = (words: string[], trail: Row<'trails'>) =>
    words.filter((word) => !trail.searchText.includes(word));
  const asked = readings[0]!.typed;
  const ids = trails.flatMap((trail) => (beyondTitle(asked, trail).length > 0 ? trail.id : []));
  if (ids.length === 0) return trails.map(() => []);

  const cases = readings.map(
    (reading, at) => sql`when ${fitsReading(viewer, reading)} then ${sql.lit(at)}`,
  );
  const fits = await db
    .selectFrom('trails')
    .select(['id', sql<number | null>`case ${sql.join(cases, sql` `)} end`.as('reading')])
    .where('id', 'in', ids)
    .execute();
  const towns = await db
    .selectFrom('albumPlaces')
    .select(['trailId', 'placeKey', 'searchText'])
    .where('trailId', 'in', ids)
    .orderBy('placeKey')
    .execute();
  const townsIn = group(towns, ({ trailId }) => trailId);

  return trails.map((trail) => {
    const reading = readings[fits.find(({ id }) => id === trail.id)?.reading ?? -1];
    if (!reading) return [];
    const names = beyondTitle(reading.typed, trail).flatMap((word) => {
      const town = townsIn.get(trail.id)?.find(({ searchText }) => searchText.includes(word));
      return town?.placeKey.split('|').find((name) => foldText(name).includes(word)) ?? [];
    });
    return [...new Set([...reading.labels, ...names])].slice(0, MOST_LABELS);
  });
}
