// What the operator's commands share: data that exists already, and the files that its rows name.

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Db } from '../foundation/db';
import { OperatorError } from '../foundation/errors';
import type { Settings } from '../foundation/settings';
import { DATABASE_FILE, openStorage, type Storage } from '../foundation/storage';

export async function withStorage<Result>(
  settings: Settings,
  work: (storage: Storage) => Promise<Result>,
) {
  const storage = await openStorage(settings);
  return work(storage).finally(storage.close);
}

/** A mistyped DATA_DIR must not pass for an empty server. */
export function withExistingStorage<Result>(
  settings: Settings,
  work: (storage: Storage) => Promise<Result>,
) {
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, DATABASE_FILE)))
    throw new OperatorError(
      `There is no Travel Memory data in ${settings.dataDir}. Set DATA_DIR as the server has it.`,
    );
  return withStorage(settings, work);
}

export async function keysInUse(db: Db): Promise<Set<string>> {
  const keys = new Set<string>();
  for (const table of ['photos', 'pictures'] as const)
    for (const row of await db.selectFrom(table).select(['storageKey', 'thumbKey']).execute())
      keys.add(row.storageKey).add(row.thumbKey);
  return keys;
}
