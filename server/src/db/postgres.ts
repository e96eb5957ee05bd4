// PostgreSQL, for several machines.

import { SECOND } from '@travel-memory/core';
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';

export function postgresEngine(connectionString: string): Engine {
  // Times, counts and sums all fit in a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 20,
    connectionTimeoutMillis: 10 * SECOND,
  });

  // A dropped connection also fails the query that uses it; unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));

  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool }),
    idType: 'text collate "C"',
    lockRows: (query, options) =>
      options?.skipLocked ? query.forNoKeyUpdate().skipLocked() : query.forNoKeyUpdate(),
    eraseDeleted: async (db) => void (await sql`vacuum`.execute(db)),
    pool,
  };
}
