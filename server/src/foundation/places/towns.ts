// Queries on the gazetteer: towns by position, by name and by prominence.

import { foldText, RADIANS, type Bounds, type LatLng, type Place } from '@travel-memory/core';
import { geodataFile } from './files';

export type Town = Place & {
  regionId: number;
  countryCode: string;
  /** The country whose outline holds the town: France for Cayenne. */
  outlineCode: string;
  population: number;
  id: number;
  /** Set for a district. */
  cityId: number | null;
};
export type District = Label & { renown: number };
type Label = LatLng & { name: string; population: number };

const METRES_PER_DEGREE = 111_195;
const PEOPLE_PER_SQUARE_METRE = 0.004;
export const MAX_RADIUS_METRES = 25_000;

/** How far a town's streets reach from its centre, judged by how many live there. */
export const radiusOf = (town: { population: number }): number =>
  Math.min(MAX_RADIUS_METRES, Math.sqrt(town.population / PEOPLE_PER_SQUARE_METRE / Math.PI));

export function boxAround({ lat, lng }: LatLng, metres: number): Bounds {
  const high = metres / METRES_PER_DEGREE;
  const wide = Math.min(180, high / Math.cos(lat * RADIANS));
  return { west: lng - wide, south: lat - high, east: lng + wide, north: lat + high };
}

/** One spelling for "St. John's" and "saint johns". */
export const searchKey = (text: string): string =>
  foldText(text)
    .replace(/['‘ʻʼ`.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\bst(e?) /g, 'saint$1 ');

const TOWNS = `
  SELECT t.name, r.name AS region, r.country, t.lat, t.lng, t.regionId, r.countryCode,
    coalesce(t.outlineCode, r.countryCode) AS outlineCode, t.population, t.id, t.cityId
  FROM towns t JOIN regions r ON r.id = t.regionId`;

const IN_BOX = 't.lng BETWEEN @west AND @east AND t.lat BETWEEN @south AND @north';

/** No town's extent reaches further than this across the date line. */
const WIDEST_TOWN_DEGREES = 1;

const LAST_LETTER = '\u{10ffff}';
/** Every large city has some other name that begins with any three letters. */
const OTHER_NAME_LETTERS = 4;
const IS_WITHIN = `(@within = '' OR regionId IN (SELECT id FROM regions WHERE instr(keys, ' ' || @within)))`;
/**
 * A whole name counts for ten times the people, so "york" puts York before Yorkton, and another
 * language's name for a thirtieth. The ranking reads nothing but the names.
 */
const NAMED = `
  SELECT townId, population * iif(key = @key, 300, 30) AS weight FROM names
    WHERE isOther = 0 AND key BETWEEN @key AND @key || '${LAST_LETTER}' AND ${IS_WITHIN}
  UNION ALL SELECT townId, population * iif(key = @key, 10, 1) FROM names
    WHERE isOther = 1 AND key BETWEEN @key AND @otherEnd AND ${IS_WITHIN}
  ORDER BY weight DESC LIMIT @limit`;

export function openTowns(dir: string) {
  const file = geodataFile(dir, 'towns', (db) => ({
    touching: db.prepare<Bounds, Town>(`${TOWNS} JOIN extents e ON e.id = t.id
      WHERE e.east >= @west AND e.west <= @east AND e.north >= @south AND e.south <= @north`),
    named: db.prepare<{ key: string; otherEnd: string; within: string; limit: number }, Town>(`
      ${TOWNS} JOIN (${NAMED}) n ON n.townId = t.id GROUP BY t.id ORDER BY max(n.weight) DESC`),
    called: db.prepare<Bounds & { key: string }, Town>(`${TOWNS}
      WHERE t.id IN (SELECT townId FROM names WHERE isOther IN (0, 1) AND key = @key)
        AND ${IN_BOX} ORDER BY t.population DESC`),
    town: db.prepare<[number], Town>(`${TOWNS} WHERE t.id = ?`),
    districts: db.prepare<Bounds & { cityId: number }, District>(`
      SELECT name, lat, lng, population, renown FROM towns t WHERE cityId = @cityId AND ${IN_BOX}`),
    labels: db.prepare<Bounds & { zoom: number }, Label>(`
      SELECT name, lat, lng, population FROM towns t WHERE labelZoom = @zoom AND ${IN_BOX}`),
    region: db.prepare<[number], LatLng>('SELECT lat, lng FROM regions WHERE id = ?'),
    country: db.prepare<[string], LatLng & { name: string }>(
      'SELECT name, lat, lng FROM countries WHERE code = ?',
    ),
  }));

  return {
    /** The towns, districts left out, whose streets may come within `metres` of a position. */
    around(at: LatLng, metres: number): Town[] {
      const box = boxAround(at, metres);
      const nearDateLine = Math.max(box.east, -box.west) > 180 - WIDEST_TOWN_DEGREES;
      return (nearDateLine ? [0, at.lng > 0 ? -360 : 360] : [0]).flatMap((turn) =>
        file.queries().touching.all({ ...box, west: box.west + turn, east: box.east + turn }),
      );
    },
    /** `key` starts the town's name; `within` starts a word of its region or country. */
    named: (key: string, within: string, limit: number) =>
      file.queries().named.all({
        key,
        otherEnd: key.length < OTHER_NAME_LETTERS ? key : key + LAST_LETTER,
        within,
        limit,
      }),
    /** The town or district with exactly this name, in any language, near a position. */
    called: (name: string, at: LatLng, metres: number) =>
      file.queries().called.get({ key: searchKey(name), ...boxAround(at, metres) }),
    byId: (id: number) => file.queries().town.get(id),
    districts: (cityId: number, at: LatLng, metres: number) =>
      file.queries().districts.all({ cityId, ...boxAround(at, metres) }),
    /** The names that first appear on the map at `zoom`. */
    labels: (box: Bounds, zoom: number) => file.queries().labels.all({ ...box, zoom }),
    regionCentre: (id: number) => file.queries().region.get(id),
    country: (code: string) => file.queries().country.get(code),
    close: file.close,
  };
}

export type TownStore = ReturnType<typeof openTowns>;
