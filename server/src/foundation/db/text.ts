// Finding text within text, and narrowing that down by the indexes of the search migration.

import { sql, type SqlBool } from 'kysely';
import type { Engine } from './engine';

/** The text that each table is searched by, exactly as it is indexed. */
const TEXTS = { users: '"searchText"', trails: `"searchText" || ' ' || "placeWords"` };
export type Searched = keyof typeof TEXTS;

/** `%`, `_` and the backslash count as themselves. */
export function holdsWords(table: Searched, words: string[]) {
  const patterns = words.map((word) => `%${word.replace(/[%_\\]/g, '\\$&')}%`);
  const tests = patterns.map((each) => sql`(${sql.raw(TEXTS[table])}) like ${each} escape '\\'`);
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

function runsOf(words: string[], length: number): string[] {
  const runs = words.flatMap((word) =>
    [...word].slice(length - 1).map((_, at) => [...word].slice(at, at + length).join('')),
  );
  return [...new Set(runs)];
}

function rowsOnSqlite(table: Searched, words: string[]) {
  const index = sql.id(`${table}_text`);
  const trigrams = runsOf(words, 3).map((run) => `"${run.replaceAll('"', '""')}"`);
  const [pair = ''] = runsOf(words, 2);
  // A pair is found through the trigrams that begin with it. No folded text has three spaces.
  const query = trigrams.length
    ? trigrams.join(' AND ')
    : sql`(select coalesce(group_concat('"' || replace("term", '"', '""') || '"', ' OR '), '"   "')
        from ${sql.id(`${table}_text_terms`)}
        where "term" >= ${pair} and "term" <= ${`${pair}\u{10ffff}`})`;
  return sql`select rowid from ${index} where ${index} match ${query}`;
}

const holdsPairs = (table: Searched, words: string[]) =>
  sql<SqlBool>`("pairsOf"(${sql.raw(TEXTS[table])}) collate "C") @> ${runsOf(words, 2)}::text[]`;

/**
 * True for every row that holds all the words of any list, and for a few others. Each list needs a
 * word of two characters.
 */
export function mayHoldWords(engine: Engine, table: Searched, lists: string[][]) {
  const each = (ask: typeof rowsOnSqlite, between: string) =>
    sql.join(
      lists.map((words) => ask(table, words)),
      sql.raw(between),
    );
  return engine.name === 'sqlite'
    ? sql<SqlBool>`${sql.id(table)}.rowid in (${each(rowsOnSqlite, ' union all ')})`
    : sql<SqlBool>`(${each(holdsPairs, ' or ')})`;
}
