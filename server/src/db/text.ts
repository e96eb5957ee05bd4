// Finding text within text, and narrowing that down by the indexes of the search migration.

import { sql, type SqlBool } from 'kysely';
import type { Engine } from './engine';

const SEARCHED = ['users', 'trails', 'albumPlaces'] as const;

/** These indexes name rows by rowid, which a vacuum is allowed to change. */
export const REINDEX_SQLITE_TEXT = SEARCHED.map(
  (table) => `insert into "${table}_text" ("${table}_text") values ('delete-all');
    insert into "${table}_text" (rowid, text) select rowid, "searchText" || ' ' from "${table}";`,
).join('');

/** `%`, `_` and the backslash count as themselves. */
export const holdsText = (column: string, text: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_\\]/g, '\\$&')}%`} escape '\\'`;

function runsOf(words: string[], length: number): string[] {
  const runs = words.flatMap((word) =>
    [...word].slice(length - 1).map((_, at) => [...word].slice(at, at + length).join('')),
  );
  return [...new Set(runs)];
}

function onSqlite(table: string, words: string[]) {
  const index = sql.id(`${table}_text`);
  const trigrams = runsOf(words, 3).map((run) => `"${run.replaceAll('"', '""')}"`);
  const [pair = ''] = runsOf(words, 2);
  // A pair is found through the trigrams that begin with it. No folded text has three spaces.
  const query = trigrams.length
    ? trigrams.join(' AND ')
    : sql`(select coalesce(group_concat('"' || replace("term", '"', '""') || '"', ' OR '), '"   "')
        from ${sql.id(`${table}_text_terms`)}
        where "term" >= ${pair} and "term" <= ${`${pair}\u{10ffff}`})`;
  return sql<SqlBool>`${sql.id(table)}.rowid in (
    select rowid from ${index} where ${index} match ${query})`;
}

const onPostgres = (table: string, words: string[]) =>
  sql<SqlBool>`("pairsOf"(${sql.id(table, 'searchText')}) collate "C") @> ${runsOf(words, 2)}::text[]`;

/**
 * True for every row whose `searchText` holds all the words, and for a few others. At least one
 * word must have two characters.
 */
export const mayHoldWords = (engine: Engine, table: (typeof SEARCHED)[number], words: string[]) =>
  (engine.name === 'sqlite' ? onSqlite : onPostgres)(table, words);
