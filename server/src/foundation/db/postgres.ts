// PostgreSQL, for several machines.

import { PostgresDialect, sql, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { SNAPSHOT_BATCH, type Engine } from './engine';
import { statementNames } from './prepared';
import type { Row, Tables } from './tables';
import { CONNECT_TIMEOUT, createWatchdog } from './watchdog';

export function postgresEngine(connectionString: string): Engine {
  // Times, counts and sums all fit in a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 20,
    connectionTimeoutMillis: 2 * CONNECT_TIMEOUT,
    keepAlive: true,
  });

  // A dropped connection also fails the query that uses it; unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));

  const watch = createWatchdog(connectionString);
  async function connect() {
    const client = await pool.connect();
    return {
      // Kysely sends every statement unnamed, and PostgreSQL plans those anew each time.
      query: (text: string, values: unknown[]) =>
        watch(client, client.query({ text, values, name: statementNames.get(text) })),
      release: () => client.release(),
    } as unknown as PostgresPoolClient;
  }

  return {
    name: 'postgres',
    dialect: new PostgresDialect({
      pool: { connect, end: () => pool.end() },
    }),
    idType: 'text collate "C"',
    lockRows: (query, options) =>
      options?.skipLocked ? query.forNoKeyUpdate().skipLocked() : query.forNoKeyUpdate(),
    readSnapshot: (db, work) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((reader) =>
          work(async function* (table) {
            await sql`declare ${sql.id(table)} no scroll cursor for select * from ${sql.id(table)}`.execute(
              reader,
            );
            const next = sql<
              Row<keyof Tables>
            >`fetch ${sql.lit(SNAPSHOT_BATCH)} from ${sql.id(table)}`;
            for (let rows; (rows = (await next.execute(reader)).rows).length > 0;) yield rows;
          }, reader),
        ),
    eraseDeleted: async (db) => void (await sql`vacuum`.execute(db)),
    pool,
  };
}
