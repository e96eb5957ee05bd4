// A row matches when its folded text holds every word of the query. Common words fill a page from
// a short stretch of rows in the order of the results. The others are few, and come from the index.

import { foldText, limits, type FoundTrail, type Page, type Person } from '@travel-memory/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { canSeeTrail, canSeeUser, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import {
  holdsWords,
  mayHoldWords,
  readCursor,
  readPage,
  toPage,
  type Searched,
} from '../../foundation/db';
import { personColumns, personView, trailViews } from '../../foundation/views';
import { fitsReading, matchedPlaces, readingsOf } from './readings';

export type Search = { viewerId: string; q: string; cursor?: string };

/** Reading this many rows costs about as much as the index does for the words that they miss. */
const STRETCH = { trails: sql.lit(3000), users: sql.lit(1000) };
const NOTHING = { items: [], nextCursor: null };

const isLong = (word: string) => [...word].length >= limits.searchMin;

/** None when folding leaves too little to look for. Single letters count together, as a phrase. */
function wordsOf(folded: string): string[] {
  const words = [...new Set(folded.split(/[ ,]/))].filter(Boolean);
  return words.some(isLong) ? words : [folded].filter(isLong);
}

/**
 * `read` finds a page of matches among the rows that meet a condition, and `inStretch` bounds the
 * next rows. Every match holds all the words of one of the `lists`.
 */
async function findPage<Item>(
  { engine }: Context,
  table: Searched,
  lists: string[][],
  inStretch: Expression<SqlBool>,
  read: (condition: Expression<SqlBool>) => Promise<Page<Item>>,
) {
  const page = await read(inStretch);
  if (page.nextCursor) return page;
  return read(mayHoldWords(engine, table, lists));
}

/** By title and places, last updated first. */
export async function findTrails(
  ctx: Context,
  { viewerId, q, cursor }: Search,
): Promise<Page<FoundTrail>> {
  const words = wordsOf(foldText(q));
  if (words.length === 0) return NOTHING;
  const from = cursor ? Number(readCursor(cursor, 2)[0]) : Number.MAX_SAFE_INTEGER;
  const inStretch = sql<SqlBool>`"updatedAt" >= coalesce((
    select "updatedAt" from "trails" as "edge" where "updatedAt" <= ${from}
    order by "updatedAt" desc limit 1 offset ${STRETCH.trails}), 0)`;

  const viewer = memberViewer(viewerId);
  const readings = readingsOf(ctx, words, q);
  const lists = readings.map((reading) => reading.words);
  const page = await findPage(ctx, 'trails', lists, inStretch, (condition) => {
    // The limit makes both engines sort the matches first, and check access only until a page is full.
    const matches = ctx.db
      .selectFrom('trails')
      .select(['id', 'updatedAt'])
      .where(condition)
      .where((eb) => eb.or(readings.map((reading) => fitsReading(viewer, reading))))
      .where('updatedAt', '<=', from)
      .orderBy('updatedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(Number.MAX_SAFE_INTEGER);
    const visible = ctx.db
      .selectFrom(matches.as('found'))
      .innerJoin('trails', 'trails.id', 'found.id')
      .selectAll('trails')
      .where(canSeeTrail(viewer));
    return readPage(visible, {
      by: ['found.updatedAt', 'found.id'],
      keyOf: (trail) => [trail.updatedAt, trail.id],
      direction: 'desc',
      cursor,
    });
  });
  const [trails, places] = await Promise.all([
    trailViews(ctx.db, viewerId, page.items),
    matchedPlaces(ctx.db, viewer, readings, page.items),
  ]);
  return {
    ...page,
    items: trails.map((trail, at) => Object.assign(trail, { matchedPlaces: places[at] })),
  };
}

/** By handle and name. Handles that begin with the query come first, and so an exact one leads. */
export async function findUsers(
  ctx: Context,
  { viewerId, q, cursor }: Search,
): Promise<Page<Person>> {
  const text = foldText(q).replace(/^@ ?/, '');
  const words = wordsOf(text);
  if (words.length === 0) return NOTHING;
  const [group, last] = cursor ? readCursor(cursor, 2) : [0, ''];
  const usersWhere = (condition: Expression<SqlBool>) =>
    ctx.db
      .selectFrom('users')
      .select(personColumns)
      .where(condition)
      .where(canSeeUser(viewerId))
      .orderBy('handle')
      .limit(limits.pageSize + 1)
      .execute();
  const pageOf = (users: Awaited<ReturnType<typeof usersWhere>>) =>
    toPage(users.map(personView), ({ handle }) => [handle.startsWith(text) ? 0 : 1, handle]);

  const begins = sql`("handle" >= ${text} and "handle" < ${`${text}~`})`;
  const leading = group === 0 ? await usersWhere(sql`${begins} and "handle" > ${last}`) : [];
  if (leading.length > limits.pageSize) return pageOf(leading);

  const after = group === 0 ? '' : last;
  const inStretch = sql<SqlBool>`"handle" <= coalesce((
    select "handle" from "users" as "edge" where "handle" > ${after}
    order by "handle" limit 1 offset ${STRETCH.users}), '~')`;
  return findPage(ctx, 'users', [words], inStretch, async (condition) =>
    pageOf([
      ...leading,
      ...(await usersWhere(
        sql`not ${begins} and "handle" > ${after} and ${condition} and ${holdsWords('users', words)}`,
      )),
    ]),
  );
}
