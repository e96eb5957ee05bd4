// Users and trails each get an index of the short runs of characters in their text, which finds
// words in any script, with or without spaces. The database keeps it by itself; `db/text.ts` asks it.

import { sql } from 'kysely';
import type { Migration } from './builder';

const SEARCHED = Object.entries({ users: ['searchText'], trails: ['searchText', 'placeWords'] });

const textOf = (columns: string[], row = '') =>
  columns.map((column) => `${row}"${column}"`).join(` || ' ' || `);

/** The added space makes every pair of characters the start of a trigram. */
function onSqlite([table, columns]: [string, string[]]) {
  const index = `"${table}_text"`;
  const [before, after] = [textOf(columns, 'old.'), textOf(columns, 'new.')];
  const add = `insert into ${index} (rowid, text) values (new.rowid, ${after} || ' ');`;
  const remove = `insert into ${index} (${index}, rowid, text)
    values ('delete', old.rowid, ${before} || ' ');`;
  return [
    `create virtual table ${index} using fts5
      (text, content = '', detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    `create virtual table "${table}_text_terms" using fts5vocab (${index}, row)`,
    `create trigger "${table}_text_add" after insert on "${table}" begin ${add} end`,
    `create trigger "${table}_text_remove" after delete on "${table}" begin ${remove} end`,
    `create trigger "${table}_text_change" after update of ${columns.join()} on "${table}"
      when ${before} != ${after} begin ${remove} ${add} end`,
  ];
}

/**
 * Unlike pg_trgm, this needs no extension, ignores the locale and serves two characters. It runs on
 * every change to a trail, and `substr` at each position would be quadratic in a long trail's places.
 */
const PAIRS_FUNCTION = `create function "pairsOf" (text) returns text[]
  language sql immutable strict cost 200
  as 'select array(select distinct one || next
    from unnest(string_to_array($1, null), string_to_array(substr($1, 2), null)) as pairs (one, next)
    where next is not null)'`;

const onPostgres = ([table, columns]: [string, string[]]) =>
  `create index "${table}_text" on "${table}" using gin (("pairsOf"(${textOf(columns)}) collate "C"))
    with (gin_pending_list_limit = 256)`;

export const search: Migration = async ({ db, engine, type, table, index }) => {
  await table(
    'searchEntries',
    { userId: type.partOf('users'), folded: type.id, query: type.text, at: type.integer },
    ['userId', 'folded'],
  );
  await index('trails', 'recent', ['updatedAt', 'id']);

  for (const statement of [
    `alter table "trails" add column "placeWords" ${type.text} default ''`,
    ...(engine === 'sqlite'
      ? SEARCHED.flatMap(onSqlite)
      : [PAIRS_FUNCTION, ...SEARCHED.map(onPostgres)]),
  ])
    await sql.raw(statement).execute(db);
};
