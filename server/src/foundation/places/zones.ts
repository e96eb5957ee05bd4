// Time zones, exact at borders. They follow the borders of countries, so they tell those too.

import { createRequire } from 'node:module';
import { lngNear, type LatLng } from '@travel-memory/core';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import type * as GeoTz from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

/** About 4 MiB of outlines. Left alone, the library keeps all that it has read: over 300. */
const CACHED_POINTS = 50_000;
/** Where two zones overlap, these are the ones that phones and timetables show. */
const ON_THE_CLOCK = ['Asia/Shanghai', 'Asia/Hebron', 'Europe/Moscow'];

const pointsIn = ({ features }: FeatureCollection<Polygon | MultiPolygon>) =>
  features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .reduce((sum, ring) => sum + ring.length, 1);

let library: typeof GeoTz | undefined;

/** On first use, so that start-up does not wait for its index. */
function load(): typeof GeoTz {
  const loaded = createRequire(import.meta.url)('geo-tz/all') as typeof GeoTz;
  loaded.setCache({ store: new LRUCache({ maxSize: CACHED_POINTS, sizeCalculation: pointsIn }) });
  return loaded;
}

/** Never empty, and the one in use comes first. Coastal waters have the zone of their coast. */
export function zonesAt({ lat, lng }: LatLng): [string, ...string[]] {
  const zones = (library ??= load()).find(Math.max(-90, Math.min(90, lat)), lngNear(lng));
  const rank = (zone: string) => Number(ON_THE_CLOCK.includes(zone));
  return zones.sort((a, b) => rank(b) - rank(a)) as [string, ...string[]];
}

export const isAtSea = (zone: string) => zone.startsWith('Etc/GMT');
