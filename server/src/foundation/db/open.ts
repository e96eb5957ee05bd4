// Opens the configured database, and brings it to this version's schema unless told otherwise.

import { Kysely, Migrator, sql } from 'kysely';
import { errorCode, errorText, OperatorError } from '../errors';
import type { Db, Engine } from './engine';
import { migrations } from './migrations';
import { schemaBuilder } from './migrations/builder';
import type { Tables } from './tables';

/** The names of the migrations to apply, or `existing` to create and change nothing. */
export type Schema = string[] | 'existing';

const newerVersion = () =>
  new OperatorError(
    'This data was written by a newer version of Travel Memory and was left untouched. Install that version or a later one.',
  );

/** None, for a database that is empty or belongs to another program. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select "name" from "kysely_migration"`
    .execute(db)
    .catch((error: unknown) => {
      if (errorCode(error) === '42P01' || /no such table/.test(errorText(error)))
        return { rows: [] };
      throw error;
    });
  const names = rows.map(({ name }) => name);
  if (!names.includes('0001-accounts')) return [];
  if (names.some((name) => !(name in migrations))) throw newerVersion();
  return names;
}

async function migrate(db: Db, engine: Engine, names: string[]) {
  const steps = Object.entries(migrations)
    .filter(([name]) => names.includes(name))
    .map(([name, step]) => [
      name,
      { up: (handle: Kysely<unknown>) => step(schemaBuilder(handle, engine)) },
    ]);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

export async function openDatabase(
  location: { url: string } | { file: string },
  schema: Schema = Object.keys(migrations),
) {
  const existing = schema === 'existing';
  let db: Db | undefined;
  try {
    const engine =
      'url' in location
        ? (await import('./postgres')).postgresEngine(location.url)
        : (await import('./sqlite')).sqliteEngine(location.file, { existing });
    db = new Kysely<Tables>({ dialect: engine.dialect });
    // Refuses a newer version's data before anything is written to it.
    await appliedMigrations(db);
    if (!existing) await migrate(db, engine, schema);
    return { db, engine };
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The database could not be opened: ${errorText(error)}`);
  }
}
