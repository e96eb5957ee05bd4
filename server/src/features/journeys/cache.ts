// Keeps the pieces of each recently read trail. They are found only through a trail's row, which
// the caller has just been allowed to see, and are brought up to that row's version first.

import { MINUTE, type JourneyPhoto } from '@travel-memory/core';
import { sum } from 'd3-array';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Context } from '../../foundation/context';
import { changesSince, watchChanges } from './changes';
import { mendPieces, MOST_IN_PIECE, photosOf, readPieces, type Piece } from './pieces';
import type { JourneyTrail } from './read';

/** `seen` is the number of the last change that the pieces hold. A small trail has none. */
type Held = { version: number; pieces: Piece[]; seen?: number };

/** A trail of 100,000 photos takes about a quarter of it. */
const BYTES_KEPT = 40 * 2 ** 20;
/** Pieces are read at different moments, so what changed meanwhile is read again, but not forever. */
const ROUNDS = 3;

export const KEPT_FOR = { ttl: 10 * MINUTE, ttlAutopurge: true };

const sizeOf = ({ stretch, brief }: Piece) =>
  stretch.size + 400 * (brief.sample.length + brief.highlights.length) + 80 * brief.route.length;

const newCache = () => ({
  held: new LRUCache<string, Held>({
    ...KEPT_FOR,
    updateAgeOnGet: true,
    maxSize: BYTES_KEPT,
    sizeCalculation: ({ pieces }) => Math.min(BYTES_KEPT, 1000 + sum(pieces, sizeOf)),
  }),
  reading: new Map<string, Promise<Held>>(),
});
const caches = new WeakMap<Context, ReturnType<typeof newCache>>();

async function refresh(ctx: Context, trail: JourneyTrail, earlier?: Held): Promise<Held> {
  let { pieces = [], seen } = earlier ?? {};
  for (let round = 0; round < ROUNDS; round++) {
    const changes = seen === undefined ? undefined : await changesSince(ctx.db, trail.id, seen);
    if (changes?.length === 0) break;
    if (changes && pieces.length > 0) {
      pieces = await mendPieces(ctx, trail, pieces, changes);
      seen = changes.at(-1)!.number;
      continue;
    }
    seen = trail.photoCount < MOST_IN_PIECE ? undefined : await watchChanges(ctx, trail.id);
    pieces = await readPieces(ctx, trail);
    if (seen === undefined) break;
  }
  return { version: trail.version, pieces, seen };
}

/** The same list for as long as no photo changes. One trail is read once, however many ask. */
export async function loadPieces(ctx: Context, trail: JourneyTrail): Promise<Piece[]> {
  if (!caches.has(ctx)) caches.set(ctx, newCache());
  const { held, reading } = caches.get(ctx)!;
  // A deleted trail's id can come again, when the request that made it is repeated.
  const key = `${trail.id} ${trail.createdAt}`;
  let known = held.get(key);
  while (!known || known.version < trail.version) {
    if (!reading.has(key)) {
      const refreshed = refresh(ctx, trail, known).then((fresh) => (held.set(key, fresh), fresh));
      reading.set(
        key,
        refreshed.finally(() => reading.delete(key)),
      );
    }
    known = await reading.get(key);
  }
  return known.pieces;
}

/** Whether unpacking all of them is quick. */
export const areFew = (pieces: Piece[]) => pieces.length <= 5;

export const unpackAll = async (pieces: Piece[]) =>
  (await Promise.all(pieces.map(photosOf))).flat();

/** Whole, a large journey takes tens of megabytes. */
const oneAtATime = pLimit(1);

/** Every photo in capture order, as anyone may see them. Use them at once and let them go. */
export async function loadJourney(ctx: Context, trail: JourneyTrail): Promise<JourneyPhoto[]> {
  const pieces = await loadPieces(ctx, trail);
  return areFew(pieces) ? unpackAll(pieces) : oneAtATime(unpackAll, pieces);
}
