// The few words that migrations are written in, with column types that both engines share.

import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Engine } from '../engine';

export type Migration = (schema: ReturnType<typeof schemaBuilder>) => Promise<void>;

type IndexOptions = { unique?: boolean; where?: RawBuilder<boolean> };

export function schemaBuilder(db: Kysely<unknown>, engine: Engine) {
  const id = engine.idType;
  const type = {
    key: `${id} not null primary key`,
    id: `${id} not null`,
    optionalId: id,
    /** The row goes when its parent does. */
    partOf: (table: string) => `${id} not null references "${table}" ("id") on delete cascade`,
    /** The parent cannot be deleted first. For rows that own files, which must go with them. */
    heldBy: (table: string) => `${id} not null references "${table}" ("id")`,
    text: 'text not null',
    optionalText: 'text',
    /** Also times, in milliseconds, and flags, as 0 or 1. */
    integer: 'bigint not null',
    counter: 'bigint not null default 0',
    optionalInteger: 'bigint',
    optionalReal: 'double precision',
  };

  async function table(name: string, columns: Record<string, string>, primaryKey?: string[]) {
    const parts = Object.entries(columns).map(
      ([column, rule]) => sql`${sql.id(column)} ${sql.raw(rule)}`,
    );
    if (primaryKey)
      parts.push(sql`primary key (${sql.join(primaryKey.map((key) => sql.id(key)))})`);
    await sql`create table ${sql.id(name)} (${sql.join(parts)})`.execute(db);
  }

  async function index(on: string, name: string, columns: string[], options: IndexOptions = {}) {
    let statement = db.schema.createIndex(`${on}_${name}`).on(on).columns(columns);
    if (options.unique) statement = statement.unique();
    if (options.where) statement = statement.where(options.where);
    await statement.execute();
  }

  return { db, engine: engine.name, type, table, index };
}
