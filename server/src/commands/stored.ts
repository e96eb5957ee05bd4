// What the operator's commands share: data that exists already, opened as it is.

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '../foundation/db';
import { appliedMigrations, type Schema } from '../foundation/db/open';
import { errorText, HttpError, OperatorError } from '../foundation/errors';
import type { Settings } from '../foundation/settings';
import { DATABASE_FILE, openStorage, type Storage } from '../foundation/storage';

type Work<Result> = (storage: Storage) => Promise<Result>;

/** A backup is a one-machine data folder, whatever it was taken from. */
export const asDataFolder = (settings: Settings, dataDir: string): Settings => ({
  ...settings,
  dataDir,
  databaseUrl: undefined,
  s3: undefined,
});

export async function withStorage<Result>(settings: Settings, work: Work<Result>, schema?: Schema) {
  const storage = await openStorage(settings, { schema });
  try {
    return await work(storage);
  } catch (error) {
    // The store's failures are worded for a request. What the operator needs is their cause.
    if (!(error instanceof HttpError)) throw error;
    throw new OperatorError(`The photo store failed: ${errorText(error.cause)}`);
  } finally {
    await storage.close();
  }
}

export const hasDatabase = ({ databaseUrl, dataDir }: Settings) =>
  !!databaseUrl || existsSync(join(dataDir, DATABASE_FILE));

export const hasAccounts = async ({ db }: { db: Db }) =>
  (await appliedMigrations(db)).length > 0 &&
  !!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

/** Of any version up to this one. A mistyped setting must not pass for an empty server. */
export function withExistingStorage<Result>(settings: Settings, work: Work<Result>) {
  const nothingThere = new OperatorError(
    settings.databaseUrl
      ? 'There is no Travel Memory data in this database. Set DATABASE_URL as the server has it.'
      : `There is no Travel Memory data in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
  if (!hasDatabase(settings)) throw nothingThere;
  return withStorage(
    settings,
    async (storage) => {
      if (!(await hasAccounts(storage))) throw nothingThere;
      return work(storage);
    },
    'existing',
  );
}
