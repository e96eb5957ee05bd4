// Reads thousands of rows. SQLite's driver makes each value cross into JavaScript on its own, which
// takes three times as long as sending them all as one JSON text.

import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Engine } from './engine';
import type { Tables } from './tables';

/** Between rows. JSON itself holds no line breaks. */
const SEPARATOR = ',\n';
/** Small enough that what is parsed is thrown away before the collector has to move it. */
const SLICE_LENGTH = 100_000;

function* slicesOf(text: string): Generator<unknown[][]> {
  for (let start = 0; start < text.length;) {
    const next = text.indexOf(SEPARATOR, start + SLICE_LENGTH);
    const end = next < 0 ? text.length : next;
    yield JSON.parse(`[${text.slice(start, end)}]`);
    start = end + SEPARATOR.length;
  }
}

/** `columns` are those that the query selects. On SQLite, fractions keep 15 digits. */
export async function readBulk<Table extends keyof Tables, Result extends object>(
  { db, engine }: { db: Db; engine: Engine },
  query: SelectQueryBuilder<Tables, Table, Result>,
  columns: readonly (keyof Result & string)[],
): Promise<Result[]> {
  if (engine.name === 'postgres') return query.execute();

  const values = sql.join(columns.map((column) => sql.id(column)));
  const { rows } = await sql<{ text: string | null }>`
    select group_concat(json_array(${values}), ${SEPARATOR}) as "text" from ${query}`.execute(db);

  const results: Result[] = [];
  // Copies of one object share its shape, which keeps them fast to read.
  const blank: Record<string, unknown> = Object.fromEntries(columns.map((name) => [name, null]));
  let last: unknown[] = [];
  for (const tuples of slicesOf(rows[0]?.text ?? '')) {
    if (results.length > 0) await letOthersRun();
    for (const tuple of tuples) {
      const row = { ...blank };
      for (let at = 0; at < columns.length; at++) {
        // A value that repeats is held once.
        if (tuple[at] === last[at]) tuple[at] = last[at];
        row[columns[at]!] = tuple[at];
      }
      results.push(row as Result);
      last = tuple;
    }
  }
  return results;
}
