// Each `searchText` gets an index of its short runs of characters, which finds text in any script,
// with or without spaces. The database keeps these indexes by itself; `db/text.ts` asks them.

import { sql } from 'kysely';
import type { Migration } from './builder';

const SEARCHED = ['users', 'trails', 'albumPlaces'];

/** The added space makes every pair of characters the start of a trigram. */
function onSqlite(table: string) {
  const index = `"${table}_text"`;
  const add = `insert into ${index} (rowid, text) values (new.rowid, new."searchText" || ' ');`;
  const remove = `insert into ${index} (${index}, rowid, text)
    values ('delete', old.rowid, old."searchText" || ' ');`;
  return [
    `create virtual table ${index} using fts5
      (text, content = '', detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `create virtual table "${table}_text_terms" using fts5vocab (${index}, row)`,
    `create trigger "${table}_text_add" after insert on "${table}" begin ${add} end`,
    `create trigger "${table}_text_remove" after delete on "${table}" begin ${remove} end`,
    `create trigger "${table}_text_change" after update of "searchText" on "${table}"
      when old."searchText" != new."searchText" begin ${remove} ${add} end`,
  ];
}

/** Unlike pg_trgm, this needs no extension, ignores the locale and serves two characters. */
const PAIRS_FUNCTION = `create function "pairsOf" (text) returns text[]
  language sql immutable strict parallel safe cost 1000
  as 'select array(select substr($1, at, 2) from generate_series(1, length($1) - 1) as at)'`;

const onPostgres = (table: string) =>
  `create index "${table}_text" on "${table}" using gin (("pairsOf"("searchText") collate "C"))
    with (gin_pending_list_limit = 256)`;

export const search: Migration = async ({ db, engine, type, table, index }) => {
  await table(
    'searchEntries',
    { userId: type.partOf('users'), folded: type.id, query: type.text, at: type.integer },
    ['userId', 'folded'],
  );
  await index('trails', 'recent', ['updatedAt', 'id']);
  await index('albumPlaces', 'search', ['trailId', 'searchText']);

  const statements =
    engine === 'sqlite'
      ? SEARCHED.flatMap(onSqlite)
      : [PAIRS_FUNCTION, ...SEARCHED.map(onPostgres)];
  for (const statement of statements) await sql.raw(statement).execute(db);
};
