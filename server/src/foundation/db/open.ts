// Opens the configured database and brings it to this version's schema.

import { Kysely, Migrator } from 'kysely';
import { errorText, OperatorError } from '../errors';
import type { Db, Engine } from './engine';
import { migrations } from './migrations';
import { schemaBuilder } from './migrations/builder';
import type { Tables } from './tables';

async function migrate(db: Db, engine: Engine) {
  const steps = Object.entries(migrations).map(([name, step]) => [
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

export async function openDatabase(location: { url: string } | { file: string }) {
  let db: Db | undefined;
  try {
    const engine =
      'url' in location
        ? (await import('./postgres')).postgresEngine(location.url)
        : (await import('./sqlite')).sqliteEngine(location.file);
    db = new Kysely<Tables>({ dialect: engine.dialect });
    await migrate(db, engine);
    return { db, engine };
  } catch (error) {
    await db?.destroy();
    throw new OperatorError(
      /previously executed migration .* is missing/.test(errorText(error))
        ? 'This data was written by a newer version of Travel Memory and was left untouched. Install that version or a later one.'
        : `The database could not be opened: ${errorText(error)}`,
    );
  }
}
