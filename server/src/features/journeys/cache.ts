// Keeps the latest journey of each recently read trail. It is found only through a trail's row,
// which the caller has just been allowed to see, and only while that row's version stands.

import { MINUTE, type JourneyPhoto } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../foundation/context';
import { readRows, toJourney, type JourneyTrail } from './read';

type Entry = { version: number; journey: Promise<JourneyPhoto[]> };

/** About 400 bytes each. */
const PHOTOS_KEPT = 150_000;
const PHOTOS_PER_EMPTY_ENTRY = 10;

const caches = new WeakMap<Context, LRUCache<string, Entry>>();

function cacheOf(ctx: Context) {
  const cache =
    caches.get(ctx) ??
    new LRUCache<string, Entry>({ maxSize: PHOTOS_KEPT, ttl: 10 * MINUTE, ttlAutopurge: true });
  caches.set(ctx, cache);
  return cache;
}

/** Returns each trail's journey. Those not at hand are read together, in one query. */
export function journeyLoader(ctx: Context, trails: JourneyTrail[]) {
  const cache = cacheOf(ctx);
  const known = new Map(
    trails.flatMap((trail) => {
      const entry = cache.get(trail.id);
      return entry?.version === trail.version ? [[trail.id, entry.journey]] : [];
    }),
  );
  const missingIds = trails.map(({ id }) => id).filter((id) => !known.has(id));
  let reading: ReturnType<typeof readRows> | undefined;

  return (trail: JourneyTrail): Promise<JourneyPhoto[]> => {
    const cached = known.get(trail.id);
    if (cached) return cached;
    reading ??= readRows(ctx, missingIds);
    const journey = reading.then((rows) => toJourney(rows.get(trail.id) ?? []));
    const size = Math.min(PHOTOS_KEPT, trail.photoCount + PHOTOS_PER_EMPTY_ENTRY);
    cache.set(trail.id, { version: trail.version, journey }, { size });
    journey.catch(() => cache.delete(trail.id));
    return journey;
  };
}

/** In capture order, as anyone may see them. Shared between callers: do not change it. */
export const loadJourney = (ctx: Context, trail: JourneyTrail) =>
  journeyLoader(ctx, [trail])(trail);
