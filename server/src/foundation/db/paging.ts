// Keyset paging: a cursor holds the sort key of the last row, so changes elsewhere shift nothing.

import { limits, type Page } from '@travel-memory/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalidField } from '../errors';

/** One or more whole numbers, then an id. */
export type SortKey = [...number[], string];

export function readCursor(cursor: string, length: number): SortKey {
  if (!new RegExp(`^(-?\\d{1,15}\\.){${length - 1}}[\\w-]+$`).test(cursor))
    throw invalidField('cursor', 'This cursor is not from this list.');
  const parts = cursor.split('.');
  return [...parts.slice(0, -1).map(Number), parts.at(-1) ?? ''];
}

/** Makes a page from up to `size + 1` rows; the extra one shows that there is a next page. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => SortKey,
  size: number = limits.pageSize,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? keyOf(last).join('.') : null };
}

type Paging<Row> = {
  /** Columns such as `['comments.createdAt', 'comments.id']`, matching `keyOf`. */
  by: string[];
  keyOf: (row: Row) => SortKey;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  size?: number;
};

export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { by, keyOf, direction, cursor, size = limits.pageSize }: Paging<Row>,
): Promise<Page<Row>> {
  const columns = by.map((column) => sql.ref(column));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const past = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<SqlBool>`(${sql.join(columns)}) ${past} (${sql.join(readCursor(cursor, by.length))})`,
    );
  }
  return toPage((await page.limit(size + 1).execute()) as Row[], keyOf, size);
}
