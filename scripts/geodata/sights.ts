// Parks, landmarks and hamlets that people travel to, and that a list of towns lacks.

import { readFileSync } from 'node:fs';
import { MAX_RADIUS_METRES } from '../../server/src/foundation/places/towns';
import type { Settlement } from './extract';
import { readRegionNames } from './files';

/** In place of GeoNames' feature code. */
export const SIGHT = 'sight';
/** In search, a sight ranks like a town of this size. */
const POPULATION = 20_000;

export function readSights(): (Settlement & { radius: number })[] {
  const regions = [...readRegionNames()];
  const [, ...rows] = readFileSync(new URL('sights.csv', import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/);
  return rows.map((row) => {
    const [countryCode = '', region = '', name = '', lat, lng, kilometres] = row.split(',');
    const found = regions.find(([code, known]) => known === region && code.startsWith(countryCode));
    if (!found) throw new Error(`sights.csv: ${countryCode} has no region "${region}"`);
    return {
      name,
      otherNames: [],
      lat: Number(lat),
      lng: Number(lng),
      countryCode,
      divisions: [found[0].slice(3)],
      kind: SIGHT,
      population: POPULATION,
      radius: Math.min(MAX_RADIUS_METRES, Number(kilometres) * 1000),
    };
  });
}
