// Reads a thousand rows or so. SQLite's driver makes each value cross into JavaScript on its own, which
// takes three times as long as sending them all as one JSON text.

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Engine } from './engine';
import type { Tables } from './tables';

/** `columns` are those that the query selects. On SQLite, fractions keep 15 digits. */
export async function readBulk<Table extends keyof Tables, Result extends object>(
  { db, engine }: { db: Db; engine: Engine },
  query: SelectQueryBuilder<Tables, Table, Result>,
  columns: readonly (keyof Result & string)[],
): Promise<Result[]> {
  if (engine.name === 'postgres') return query.execute();

  const values = sql.join(columns.map((column) => sql.id(column)));
  const { rows } = await sql<{ text: string | null }>`
    select group_concat(json_array(${values})) as "text" from ${query}`.execute(db);

  // Copies of one object share its shape, which keeps them fast to read.
  const blank: Record<string, unknown> = Object.fromEntries(columns.map((name) => [name, null]));
  return (JSON.parse(`[${rows[0]?.text ?? ''}]`) as unknown[][]).map((tuple) => {
    const row = { ...blank };
    for (let at = 0; at < columns.length; at++) row[columns[at]!] = tuple[at];
    return row as Result;
  });
}
