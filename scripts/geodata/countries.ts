// Countries: what travellers call them, and which time zones they keep.

import { rollup } from 'd3-array';
import { isAtSea, type ZoneStore } from '../../server/src/foundation/places/zones';
import type { Entry } from './gazetteer';

/** Where the official English name is not the one that a traveller would write. */
const EVERYDAY_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
  PS: 'Palestine',
  TR: 'Turkey',
};

export const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  MM: ['Burma'],
  MO: ['Macau'],
  NL: ['Holland'],
  NZ: ['NZ', 'Aotearoa'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Türkiye'],
  US: ['USA', 'US', 'America'],
  VA: ['Holy See'],
};

const officialNames = new Intl.DisplayNames('en', { type: 'region' });
export const countryName = (code: string) => EVERYDAY_NAMES[code] ?? officialNames.of(code) ?? code;

/** Zones with no town to tell their country. Antarctica is known by its latitude. */
const TOWNLESS_ZONES = {
  AU: ['Antarctica/Macquarie', 'Australia/Eucla', 'Australia/Lord_Howe'],
  CA: ['America/Resolute'],
  GL: ['America/Danmarkshavn', 'America/Scoresbysund'],
  IO: ['Indian/Chagos'],
  KI: ['Pacific/Kanton'],
  UM: ['Pacific/Midway', 'Pacific/Wake'],
  US: ['America/Adak'],
};
/** A few border towns are listed a street too far. Kosovo, on Belgrade's time, is more than this. */
const LEAST_SHARE = 0.1;

/** Nearly every zone has one country. */
export function zonesOfCountries(
  towns: Entry[],
  store: ZoneStore,
): [zone: string, countryCode: string][] {
  const placed = towns.map((town) => ({ code: town.countryCode, zones: store.at(town) }));
  // Where zones overlap, a town counts only for the one in use.
  const counts = rollup(
    placed.filter(({ zones }) => !isAtSea(zones[0])),
    (members) => members.length,
    ({ zones }) => zones[0],
    ({ code }) => code,
  );
  const kept = [...counts].flatMap(([zone, byCountry]) => {
    const least = Math.max(...byCountry.values()) * LEAST_SHARE;
    return [...byCountry].flatMap(([code, count]) => (count >= least ? { zone, code } : []));
  });
  const townless = Object.entries(TOWNLESS_ZONES).flatMap(([code, zones]) =>
    zones.filter((zone) => !counts.has(zone)).map((zone) => ({ zone, code })),
  );
  return [...kept, ...townless].map(({ zone, code }) => [zone, code]);
}
