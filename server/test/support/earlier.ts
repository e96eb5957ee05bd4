// Builds the database of an earlier version, and lets today's server upgrade it.

import { join } from 'node:path';
import { Kysely, Migrator, sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { chunksOf } from '../../src/foundation/db';
import { migrations } from '../../src/foundation/db/migrations';
import { schemaBuilder } from '../../src/foundation/db/migrations/builder';
import { postgresEngine } from '../../src/foundation/db/postgres';
import { sqliteEngine } from '../../src/foundation/db/sqlite';
import { tableNames } from '../../src/foundation/db/tables';
import { callerFor, type TestUser } from './client';
import { scratchFolder, scratchServer } from './scratch';
import { createDatabase, type TestServer } from './server';

export const lastMigrationOf = { '0.1.0': '0010-feed', '0.2.0': '0013-known-dates' };

/** The database's own triggers fill this one. */
const NOT_COPIED = ['searchEntries'];

async function emptyAt(lastMigration: string) {
  const adminUrl = process.env.TEST_DATABASE_URL;
  const database = adminUrl ? await createDatabase(adminUrl) : undefined;
  if (database) onTestFinished(database.drop);
  const DATA_DIR = scratchFolder();
  const engine = database
    ? postgresEngine(database.url)
    : sqliteEngine(join(DATA_DIR, 'travel-memory.sqlite'));
  const db = new Kysely<any>({ dialect: engine.dialect });
  const steps = Object.entries(migrations).map(([name, step]) => [
    name,
    { up: (handle) => step(schemaBuilder(handle, engine)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(steps) };
  const { error } = await new Migrator({ db, provider }).migrateTo(lastMigration);
  if (error) throw error;
  return { db, env: { DATA_DIR, ...(database && { DATABASE_URL: database.url }) } };
}

/**
 * Migrates a new database up to `lastMigration` and inserts the rows of `source`, with the columns
 * that there were then. `statements` put values as that version would have written them. Answers
 * with a server that has opened it. No image files come along.
 */
export async function upgradedFrom(
  lastMigration: string,
  source: TestServer,
  ...statements: string[]
) {
  await source.runJobs();
  const { db, env } = await emptyAt(lastMigration);
  const tables = await db.introspection.getTables();
  for (const name of tableNames) {
    const columns = tables.find((table) => table.name === name)?.columns;
    if (!columns || NOT_COPIED.includes(name)) continue;
    const rows = (await source.ctx.db.selectFrom(name).selectAll().execute()).map((row) =>
      Object.fromEntries(columns.map((column) => [column.name, row[column.name]])),
    );
    for (const chunk of chunksOf(rows, 100)) await db.insertInto(name).values(chunk).execute();
  }
  for (const statement of statements) await sql.raw(statement).execute(db);
  await db.destroy();

  const server = await scratchServer({ env, onDisk: true, postgres: null });
  /** Someone from `source`, still signed in. */
  const as = (user: TestUser) => callerFor(server.url, () => user.accessToken);
  return { server, as };
}
