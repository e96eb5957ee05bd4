// A row matches when its folded text holds every word of the query. Common words are found by
// reading a short stretch of rows in the order of the results, and rare ones by the text index,
// so neither kind reads or sorts much.

import { foldText, limits, type Page, type Person, type Trail } from '@travel-memory/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { canSeeTrail, canSeeUser } from '../access';
import type { Context } from '../context';
import { holdsText, mayHoldWords, readCursor, readPage, toPage } from '../db';
import { personColumns, personView, trailViews } from '../views';

type Search = { viewerId: string; q: string; cursor?: string };

const STRETCH = 1500;
const NOTHING = { items: [], nextCursor: null };

const isLong = (word: string) => [...word].length >= limits.searchMin;

/** None when folding leaves too little to look for. Single letters count together, as a phrase. */
function wordsOf(folded: string): string[] {
  const words = [...new Set(folded.split(/[ ,]/))].filter(Boolean);
  return words.some(isLong) ? words : [folded].filter(isLong);
}

const holdsAll = (table: string, words: string[]) =>
  sql<SqlBool>`(${sql.join(
    words.map((word) => holdsText(`${table}.searchText`, word)),
    sql` and `,
  )})`;

/** By title or by one of their places, last updated first. */
export async function findTrails(
  { db, engine }: Context,
  { viewerId, q, cursor }: Search,
): Promise<Page<Trail>> {
  const words = wordsOf(foldText(q));
  if (words.length === 0) return NOTHING;
  const pageWhere = (condition: Expression<SqlBool>) =>
    readPage(db.selectFrom('trails').selectAll().where(condition).where(canSeeTrail(viewerId)), {
      by: ['updatedAt', 'id'],
      keyOf: (trail) => [trail.updatedAt, trail.id],
      direction: 'desc',
      cursor,
    });

  const from = cursor ? readCursor(cursor, 2)[0] : Number.MAX_SAFE_INTEGER;
  let page = await pageWhere(sql`"updatedAt" >= coalesce((
      select "updatedAt" from "trails" as "edge" where "updatedAt" <= ${from}
      order by "updatedAt" desc limit 1 offset ${sql.lit(STRETCH)}), 0)
    and (${holdsAll('trails', words)} or (
      select 1 from "albumPlaces"
      where "trailId" = "trails"."id" and ${holdsAll('albumPlaces', words)} limit 1) = 1)`);
  if (!page.nextCursor)
    page = await pageWhere(sql`"id" in (
      select "id" from "trails"
      where ${mayHoldWords(engine, 'trails', words)} and ${holdsAll('trails', words)}
      union select "trailId" from "albumPlaces"
      where ${mayHoldWords(engine, 'albumPlaces', words)} and ${holdsAll('albumPlaces', words)})`);
  return { ...page, items: await trailViews(db, viewerId, page.items) };
}

/** By handle or name. Handles that begin with the query come first, and so an exact one leads. */
export async function findUsers(
  { db, engine }: Context,
  { viewerId, q, cursor }: Search,
): Promise<Page<Person>> {
  const text = foldText(q).replace(/^@ ?/, '');
  const words = wordsOf(text);
  if (words.length === 0) return NOTHING;
  const [group, last] = cursor ? readCursor(cursor, 2) : [0, ''];
  const wanted = limits.pageSize + 1;
  const usersWhere = (condition: Expression<SqlBool>) =>
    db
      .selectFrom('users')
      .select(personColumns)
      .where(condition)
      .where(canSeeUser(viewerId))
      .orderBy('handle')
      .limit(wanted)
      .execute();

  const begins = sql`("handle" >= ${text} and "handle" < ${`${text}~`})`;
  const users = group === 0 ? await usersWhere(sql`${begins} and "handle" > ${last}`) : [];
  if (users.length < wanted) {
    const after = group === 0 ? '' : last;
    const rest = sql`not ${begins} and "handle" > ${after} and ${holdsAll('users', words)}`;
    let others = await usersWhere(sql`${rest} and "handle" <= coalesce((
      select "handle" from "users" as "edge" where "handle" > ${after}
      order by "handle" limit 1 offset ${sql.lit(STRETCH)}), '~')`);
    if (others.length < wanted)
      others = await usersWhere(sql`${rest} and ${mayHoldWords(engine, 'users', words)}`);
    users.push(...others);
  }
  return toPage(users.map(personView), ({ handle }) => [handle.startsWith(text) ? 0 : 1, handle]);
}
