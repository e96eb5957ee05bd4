// Queries on the gazetteer: towns by position, by name and by prominence.

import { foldText, type Bounds, type LatLng, type Place } from '@travel-memory/core';
import { geodataFile } from './files';
import { boxAround, byPatch } from './nearby';

export type Town = Place & {
  id: number;
  regionId: number;
  countryCode: string;
  /** How far its streets reach from its centre, in metres. */
  radius: number;
  /** 1 for a park or a landmark, which names only what no town does. */
  isSight: number;
  /** 1 if it governs itself, and so is no quarter of a city beside it. */
  standsAlone: number;
  /** Set for a district. */
  cityId: number | null;
};
type District = LatLng & { name: string; radius: number; renown: number; cityId: number };
type Label = LatLng & { name: string; population: number };

export const MAX_RADIUS_METRES = 25_000;
export const NAME_SEPARATOR = '|';

/** One spelling for "St. John's" and "saint johns". */
export const searchKey = (text: string): string =>
  foldText(text)
    .replace(/['‘ʻʼ`.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\bst(e?) /g, 'saint$1 ');

const TOWNS = `
  SELECT t.name, r.name AS region, r.country, t.lat, t.lng, t.regionId, r.countryCode,
    t.radius, t.isSight, t.standsAlone, t.id, t.cityId
  FROM towns t JOIN regions r ON r.id = t.regionId`;

const IN_BOX = 't.lng BETWEEN @west AND @east AND t.lat BETWEEN @south AND @north';

const TOUCHING = 'e.east >= @west AND e.west <= @east AND e.north >= @south AND e.south <= @north';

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
    touching: db.prepare<Bounds, Town>(`${TOWNS} JOIN extents e ON e.id = t.id WHERE ${TOUCHING}`),
    named: db.prepare<{ key: string; otherEnd: string; within: string; limit: number }, Town>(`
      ${TOWNS} JOIN (${NAMED}) n ON n.townId = t.id GROUP BY t.id ORDER BY max(n.weight) DESC`),
    called: db.prepare<Bounds & { key: string }, Town>(`${TOWNS}
      WHERE t.id IN (SELECT townId FROM names WHERE isOther IN (0, 1) AND key = @key)
        AND ${IN_BOX} ORDER BY t.population DESC`),
    town: db.prepare<[number], Town>(`${TOWNS} WHERE t.id = ?`),
    districts: db.prepare<Bounds, District>(`SELECT name, lat, lng, radius, renown, cityId
      FROM districts e JOIN towns t ON t.id = e.id WHERE ${TOUCHING}`),
    labels: db.prepare<Bounds & { zoom: number }, Label>(`
      SELECT name, lat, lng, population FROM towns t WHERE labelZoom = @zoom AND ${IN_BOX}`),
    region: db.prepare<[number], LatLng>('SELECT lat, lng FROM regions WHERE id = ?'),
    country: db.prepare<[string], LatLng & { name: string }>(
      'SELECT name, lat, lng FROM countries WHERE code = ?',
    ),
    countriesIn: db.prepare<[string], string>('SELECT code FROM zones WHERE zone = ?').pluck(),
    otherNames: db
      .prepare<Pick<Place, 'name' | 'region' | 'country'> & { key: string }, string>(
        `
      SELECT o.names FROM names n JOIN towns t ON t.id = n.townId
        JOIN regions r ON r.id = t.regionId LEFT JOIN otherNames o ON o.townId = t.id
      WHERE n.isOther = 0 AND n.key = @key AND t.name = @name AND r.name IS @region
        AND r.country = @country ORDER BY t.population DESC`,
      )
      .pluck(),
    alsoCalled: db.prepare<{ key: string; limit: number }, Town>(`${TOWNS}
      JOIN names n ON n.townId = t.id
      WHERE n.isOther IN (0, 1) AND n.key = @key AND (n.isOther = 1 OR t.cityId IS NOT NULL)
      ORDER BY t.population DESC LIMIT @limit`),
    countriesWithOtherNames: db.prepare<[], { name: string; otherNames: string }>(
      'SELECT name, otherNames FROM countries WHERE otherNames IS NOT NULL',
    ),
    otherCountryNames: db
      .prepare<[string], string>('SELECT otherNames FROM countries WHERE name = ?')
      .pluck(),
  }));
  const countriesByZone = new Map<string, string[]>();
  let countriesByOtherName: Map<string, string> | undefined;
  const byId = (id: number) => file.queries().town.get(id);

  function readDistricts(box: Bounds) {
    const districts = file.queries().districts.all(box);
    const cityIds = new Set(districts.map(({ cityId }) => cityId));
    const cities = new Map([...cityIds].map((id) => [id, byId(id)!]));
    return districts.map((one) => Object.assign(one, { city: cities.get(one.cityId)! }));
  }

  return {
    /** The towns, districts left out, whose streets may come within `metres` of a position. */
    around: byPatch((box) => file.queries().touching.all(box)),
    /** The districts of large cities whose centre may be within `metres`. */
    districtsAround: byPatch(readDistricts),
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
    byId,
    /** The names that first appear on the map at `zoom`. */
    labels: (box: Bounds, zoom: number) => file.queries().labels.all({ ...box, zoom }),
    regionCentre: (id: number) => file.queries().region.get(id),
    country: (code: string) => file.queries().country.get(code),
    /** The codes of the countries that keep this time zone. */
    countriesIn(zone: string): string[] {
      if (!countriesByZone.has(zone))
        countriesByZone.set(zone, file.queries().countriesIn.all(zone));
      return countriesByZone.get(zone)!;
    },
    otherNames({ name, region, country }: Pick<Place, 'name' | 'region' | 'country'>): string[] {
      const { otherNames, otherCountryNames } = file.queries();
      return [
        otherNames.get({ name, region, country, key: searchKey(name) }),
        otherCountryNames.get(country ?? name),
      ].flatMap((names) => (names ? names.split(NAME_SEPARATOR) : []));
    },
    /** The towns that have this as another name, and the districts that have it as any. */
    alsoCalled: (name: string, limit: number) =>
      file.queries().alsoCalled.all({ key: searchKey(name), limit }),
    countryAlsoCalled(other: string) {
      countriesByOtherName ??= new Map(
        file
          .queries()
          .countriesWithOtherNames.all()
          .flatMap(({ name, otherNames }) =>
            otherNames.split(NAME_SEPARATOR).map((each) => [searchKey(each), name] as const),
          ),
      );
      return countriesByOtherName.get(searchKey(other));
    },
    close: file.close,
  };
}

export type TownStore = ReturnType<typeof openTowns>;
