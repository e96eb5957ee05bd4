// Gives each of many rows values of its own, in one statement for all that change the same columns.

import { group } from 'd3-array';
import { sql } from 'kysely';
import type { Engine, Tx } from './engine';
import type { Row } from './tables';

type Table = 'photos';
type RowPatch = { id: string; patch: Partial<Row<Table>> };

function statement(engine: Engine, table: Table, columns: string[], patches: RowPatch[]) {
  const json = JSON.stringify(patches.map(({ id, patch }) => ({ ...patch, id })));
  const onSqlite = engine.name === 'sqlite';
  const source = onSqlite
    ? sql`jsonb_each(${json})`
    : sql`json_populate_recordset(null::${sql.id(table)}, ${json})`;
  const given = (column: string) =>
    onSqlite ? sql`"given"."value" ->> ${sql.lit(column)}` : sql.id('given', column);
  const settings = columns.map((column) => sql`${sql.id(column)} = ${given(column)}`);
  return sql`update ${sql.id(table)} set ${sql.join(settings)}
    from ${source} as "given" where ${sql.id(table, 'id')} = ${given('id')}`;
}

export async function updateEach(engine: Engine, tx: Tx, table: Table, patches: RowPatch[]) {
  const [only, another] = patches;
  if (only && !another) {
    await tx.updateTable(table).set(only.patch).where('id', '=', only.id).execute();
    return;
  }
  for (const [key, alike] of group(patches, ({ patch }) => Object.keys(patch).join()))
    await statement(engine, table, key.split(','), alike).execute(tx);
}
