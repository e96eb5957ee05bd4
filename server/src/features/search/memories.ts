// "Your memories". Each trail's moments are kept in memory under its version, so a write costs
// nothing more, and no stored index can hold what was hidden or purged.

import { foldedWords, HOUR, limits, type Memory, type Page } from '@travel-memory/core';
import { sum } from 'd3-array';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { canSeeTrail, canSeeUser, coEditing, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { readCursor, toPage } from '../../foundation/db';
import type { Search } from './find';
import { matchesIn } from './matching';
import { memoryViews, type Found } from './memoryViews';
import { readMoments, type Moments } from './moments';

const CACHE_BYTES = 96 * 2 ** 20;
const BYTES_PER_ENTRY = 200;

const sizeOf = ({ terms, moments }: Moments) =>
  BYTES_PER_ENTRY * (terms.length + moments.length) +
  sum(terms, ({ text, words, others }) => text.length + words.length + 2 * others.length);

export function memoryFinder(ctx: Context) {
  const { db } = ctx;
  const kept = new LRUCache<string, Moments & { version: number }, number>({
    maxSize: CACHE_BYTES,
    sizeCalculation: sizeOf,
    ttl: 24 * HOUR,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: async (trailId, _, { context: version }) => ({
      version,
      ...(await readMoments(ctx, trailId)),
    }),
  });

  async function momentsOf({ id, version }: { id: string; version: number }) {
    let moments = await kept.forceFetch(id, { context: version });
    // A read that is under way can have begun before this version.
    while (moments.version < version)
      moments = await kept.forceFetch(id, { context: version, forceRefresh: true });
    return moments;
  }

  /** The latest journey first. */
  function trailsOf(userId: string) {
    const own = sql<string>`(select "id" from "trails" where "ownerId" = ${userId}
      union select "trailId" from ${coEditing} as "seats" where "userId" = ${userId})`;
    return db
      .selectFrom('trails')
      .select([
        'id',
        'title',
        'version',
        sql<number>`coalesce("knownEndAt", "endAt", "createdAt")`.as('at'),
      ])
      .where('id', 'in', own)
      .where(canSeeTrail(memberViewer(userId)))
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .execute();
  }

  /** Tells which of a trail's authors the user may not see, and asks about each person once. */
  function unseenBy(userId: string) {
    const seen = new Map([[userId, true]]);
    return async (authorIds: string[]) => {
      const asked = authorIds.filter((id) => !seen.has(id));
      if (asked.length > 0) {
        const users = await db
          .selectFrom('users')
          .select('id')
          .where('id', 'in', asked)
          .where(canSeeUser(userId))
          .execute();
        for (const id of asked)
          seen.set(
            id,
            users.some((user) => user.id === id),
          );
      }
      return new Set(authorIds.filter((id) => !seen.get(id)));
    };
  }

  async function find({ viewerId, q, cursor }: Search): Promise<Page<Memory>> {
    const [lastAt, passed, lastId] = cursor
      ? (readCursor(cursor, 3) as [number, number, string])
      : [Infinity, 0, ''];
    const words = foldedWords(q);
    const unseenAmong = unseenBy(viewerId);
    const found: (Found & { at: number; count: number })[] = [];

    for (const trail of words.length > 0 ? await trailsOf(viewerId) : []) {
      if (trail.at > lastAt || (trail.at === lastAt && trail.id > lastId)) continue;
      const moments = await momentsOf(trail);
      const skip = trail.id === lastId ? Math.max(0, passed) : 0;
      const most = skip + limits.pageSize + 1 - found.length;
      const matches = matchesIn(moments, words, await unseenAmong(moments.authorIds), most);
      for (const [index, match] of matches.slice(skip).entries())
        found.push({ trail, match, terms: moments.terms, at: trail.at, count: skip + index + 1 });
      if (found.length > limits.pageSize) break;
    }
    const page = toPage(found, ({ at, count, trail }) => [at, count, trail.id]);
    return { ...page, items: await memoryViews(ctx, page.items, q) };
  }

  const readingAhead = new Set<string>();
  async function readAll(userId: string) {
    readingAhead.add(userId);
    for (const trail of await trailsOf(userId)) await momentsOf(trail);
  }

  function readAhead(userId: string) {
    if (readingAhead.has(userId)) return;
    void readAll(userId)
      .catch((err: unknown) => ctx.log.warn({ err }, 'Memories could not be read ahead'))
      .finally(() => readingAhead.delete(userId));
  }

  return { find, readAhead };
}
