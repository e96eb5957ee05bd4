// Data for the operator's commands to work on, and ways to see that they left it alone.

import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { asDataFolder, withStorage } from '../../src/commands/stored';
import { copyRows, tablesInOrder } from '../../src/foundation/db/copy';
import { appliedMigrations } from '../../src/foundation/db/open';
import { readSettings } from '../../src/foundation/settings';
import { scratchFolder } from './scratch';
import { createDatabase, type TestServer } from './server';

export type SetUp = { DATA_DIR: string; DATABASE_URL?: string };

export const FIXTURES = join(import.meta.dirname, '../fixtures');

export const settingsOf = (server: TestServer): SetUp => ({
  DATA_DIR: server.dataDir,
  DATABASE_URL: server.databaseUrl,
});

export async function emptySetUp(postgres: string | null = process.env.TEST_DATABASE_URL ?? null) {
  const database = postgres ? await createDatabase(postgres) : undefined;
  onTestFinished(() => database?.drop());
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url };
}

/** A released version's data, on the engine under test, in that version's schema. */
export async function releasedSetUp(version: string): Promise<SetUp> {
  const setUp = await emptySetUp();
  cpSync(join(FIXTURES, version, 'data'), setUp.DATA_DIR, { recursive: true });
  const settings = readSettings(setUp);
  if (setUp.DATABASE_URL)
    await withStorage(
      asDataFolder(settings, setUp.DATA_DIR),
      async ({ db, engine }) => {
        const tables = await tablesInOrder(db);
        await withStorage(
          settings,
          (to) => engine.readSnapshot(db, (batchesOf) => copyRows(tables, batchesOf, to.db)),
          await appliedMigrations(db),
        );
      },
      'existing',
    );
  return setUp;
}

/** Every table's rows, in a form that is the same on both engines. */
export const rowsIn = (setUp: SetUp) =>
  withStorage(
    readSettings(setUp),
    async ({ db }) => {
      const tables: Record<string, string[]> = {};
      for (const { name } of await db.introspection.getTables()) {
        if (/_text|^socket_io/.test(name)) continue;
        const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
        tables[name] = rows.map((row) => JSON.stringify(row)).sort();
      }
      return { tables, migrations: (await appliedMigrations(db)).sort() };
    },
    'existing',
  );

/** Every file's digest, by its path. */
export const filesIn = (folder: string) =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => [
        name,
        createHash('sha1')
          .update(readFileSync(join(folder, name)))
          .digest('hex'),
      ]),
  );
