// Copies every row from one database to another of the same version, on either engine.

import { sql } from 'kysely';
import type { Db, TableReader } from './engine';
import type { Tables } from './tables';

/** Every table of a SQLite database, each after those that it refers to. */
export async function tablesInOrder(db: Db): Promise<(keyof Tables)[]> {
  const { rows } = await sql<{ name: keyof Tables; parent: keyof Tables | null }>`
    select own.name, link."table" as parent
    from pragma_table_list own left join pragma_foreign_key_list(own.name) link
    where own.schema = 'main' and own.type = 'table'
      and own.name not glob 'sqlite_*' and own.name not glob 'kysely_*'
  `.execute(db);

  const ordered = new Set<keyof Tables>();
  function add(table: keyof Tables) {
    if (ordered.has(table)) return;
    for (const { name, parent } of rows)
      if (name === table && parent && parent !== table) add(parent);
    ordered.add(table);
  }
  for (const { name } of rows) add(name);
  return [...ordered];
}

/** Replaces all that `to` holds, or nothing if it fails. */
export const copyRows = (tables: (keyof Tables)[], batchesOf: TableReader, to: Db) =>
  to.transaction().execute(async (tx) => {
    for (const table of tables.toReversed()) await tx.deleteFrom(table).execute();
    for (const table of tables)
      for await (const rows of batchesOf(table)) await tx.insertInto(table).values(rows).execute();
  });
