// Writes the gazetteer: towns, with the regions and countries that they lie in.

import { lngNear, type LatLng } from '@travel-memory/core';
import { group } from 'd3-array';
import { boxAround } from '../../server/src/foundation/places/nearby';
import { NAME_SEPARATOR, searchKey } from '../../server/src/foundation/places/towns';
import { openZones } from '../../server/src/foundation/places/zones';
import { countryName, OTHER_COUNTRY_NAMES, zonesOfCountries } from './countries';
import { readRegionNames, writeGeodata } from './files';
import { readGazetteer, standsAlone, type Entry } from './gazetteer';
import { SIGHT } from './sights';

const SCHEMA = `
  CREATE TABLE countries (code TEXT PRIMARY KEY, name TEXT, otherNames TEXT, lat REAL, lng REAL);
  CREATE TABLE zones (zone TEXT, code TEXT, PRIMARY KEY (zone, code));
  CREATE TABLE regions (id INTEGER PRIMARY KEY, name TEXT, country TEXT, countryCode TEXT,
    keys TEXT, lat REAL, lng REAL);
  CREATE TABLE towns (id INTEGER PRIMARY KEY, name TEXT, regionId INTEGER, lat REAL, lng REAL,
    population INTEGER, radius INTEGER, isSight INTEGER, standsAlone INTEGER, labelZoom INTEGER,
    cityId INTEGER, renown INTEGER);
  CREATE TABLE otherNames (townId INTEGER PRIMARY KEY, names TEXT);
  CREATE TABLE names (isOther INTEGER, key TEXT, townId INTEGER, regionId INTEGER,
    population INTEGER, PRIMARY KEY (isOther, key, townId)) WITHOUT ROWID;
  CREATE VIRTUAL TABLE extents USING rtree (id, west, east, south, north);
  CREATE VIRTUAL TABLE districts USING rtree (id, west, east, south, north);`;
const INDEXES = 'CREATE INDEX townsByLabel ON towns (labelZoom, lng, lat)';

const WELL_KNOWN_POPULATION = 1000;
/** Smaller towns name no districts. */
const CITY_POPULATION = 100_000;
/** Those with no town to give them a middle. */
const TOWNLESS_COUNTRIES = {
  AQ: { lat: -82, lng: 0 },
  IO: { lat: -7.3, lng: 72.4 },
  UM: { lat: 28.2, lng: -177.4 },
};

const COMPASS_ONLY =
  /^((far |upper )?(north|south|east|west|central)(ern)?[- ]?)+(?: (region|province|district))?$/i;

/** "South" alone names no place, so it becomes "South Iceland". */
function regionName(name: string | undefined, country: string): string | null {
  if (!name || !COMPASS_ONLY.test(name)) return name ?? null;
  return `${name.replace(/ (region|province|district)$/i, '')} ${country}`;
}

/** The town nearest to the average of them all, since the average itself can be at sea. */
function middleOf(towns: Entry[]): LatLng {
  const east = (town: Entry) => lngNear(town.lng, towns[0]!.lng);
  const lat = towns.reduce((sum, town) => sum + town.lat, 0) / towns.length;
  const lng = towns.reduce((sum, town) => sum + east(town), 0) / towns.length;
  const offset = (town: Entry) => Math.hypot(town.lat - lat, east(town) - lng);
  return towns.reduce((best, town) => (offset(town) < offset(best) ? town : best));
}

/** Its own name first, and each spelling once. Small places keep few, to keep the file small. */
function namesOf({ name, officialName, otherNames, population }: Entry): Map<string, string> {
  const others = population >= WELL_KNOWN_POPULATION ? otherNames : otherNames.slice(0, 1);
  const byKey = group([name, officialName, ...others], searchKey);
  return new Map([...byKey].map(([key, [first]]) => [key, first!]));
}

/** 1 to 3. A district that has names in many languages is one that visitors know. */
const renownOf = ({ namesWard, otherNames }: Entry) =>
  1 + Number(namesWard || otherNames.length >= 4) + Number(namesWard || otherNames.length >= 12);

export function writeTowns(dir: string): void {
  const towns = readGazetteer();
  const zones = openZones(dir);
  const regionNames = readRegionNames();
  const regions = group(towns, (town) => `${town.countryCode}.${town.divisions[0]}`);
  // Numbered by region, so that neighbours share pages of the file.
  const ids = new Map([...regions.values()].flat().map((town, index) => [town, index + 1]));

  writeGeodata(dir, 'towns', (db) => {
    db.exec(SCHEMA);
    const addCountry = db.prepare('INSERT OR IGNORE INTO countries VALUES (?, ?, ?, ?, ?)');
    const addZone = db.prepare('INSERT INTO zones VALUES (?, ?)');
    const addRegion = db.prepare('INSERT INTO regions VALUES (NULL, ?, ?, ?, ?, ?, ?)');
    const addTown = db.prepare('INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
    const addOtherNames = db.prepare('INSERT INTO otherNames VALUES (?, ?)');
    const addName = db.prepare('INSERT INTO names VALUES (?, ?, ?, ?, ?)');
    const addBox = (table: string) =>
      db.prepare(`INSERT INTO ${table} VALUES (@id, @west, @east, @south, @north)`);
    const [addExtent, addDistrict] = [addBox('extents'), addBox('districts')];

    const middles = [...group(towns, (town) => town.countryCode)].map(
      ([code, members]) => [code, middleOf(members)] as const,
    );
    for (const [code, { lat, lng }] of [...Object.entries(TOWNLESS_COUNTRIES), ...middles])
      addCountry.run(
        code,
        countryName(code),
        OTHER_COUNTRY_NAMES[code]?.join(NAME_SEPARATOR),
        lat,
        lng,
      );
    for (const pair of zonesOfCountries([...ids.keys()], zones)) addZone.run(pair);

    for (const [key, members] of regions) {
      const { countryCode: code, divisions } = members[0]!;
      const country = countryName(code);
      const name = regionName(regionNames.get(key), country);
      const words = [name, divisions[0], country, code, ...(OTHER_COUNTRY_NAMES[code] ?? [])];
      const { lat, lng } = middleOf(members);
      const keys = ` ${searchKey(words.join(' '))}`;
      const region = addRegion.run(name, country, code, keys, lat, lng).lastInsertRowid;
      for (const town of members) {
        const id = ids.get(town);
        const names = namesOf(town);
        addTown.run(
          [id, town.name, region, town.lat, town.lng, town.population, Math.round(town.radius)],
          [Number(town.kind === SIGHT), Number(standsAlone(town)), town.labelZoom],
          town.city ? [ids.get(town.city), renownOf(town)] : [null, null],
        );
        if (names.size > 1)
          addOtherNames.run(id, [...names.values()].slice(1).join(NAME_SEPARATOR));
        for (const [index, key] of [...names.keys()].entries())
          addName.run(index > 0 ? 1 : 0, key, id, region, town.population);
        if (!town.city) addExtent.run({ id, ...boxAround(town, town.radius) });
        else if (town.city.population >= CITY_POPULATION)
          addDistrict.run({ id, ...boxAround(town, 0) });
      }
    }
    db.exec(INDEXES);
  });
  zones.close();
}
