// Opens the database and the file store that the settings name.

import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from './db';
import type { Schema } from './db/open';
import { errorText, OperatorError } from './errors';
import { diskStore } from './files';
import type { Settings } from './settings';

export const DATABASE_FILE = 'travel-memory.sqlite';
export const FILES_FOLDER = 'photos';

function prepareDataDir(path: string) {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    accessSync(path, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `The data folder ${path} cannot be written (${errorText(error)}). Set DATA_DIR to another.`,
    );
  }
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

type Options = { inMemory?: boolean; schema?: Schema };

export async function openStorage(settings: Settings, { inMemory, schema }: Options = {}) {
  const { dataDir, databaseUrl, s3 } = settings;
  if (schema !== 'existing' && (!databaseUrl || !s3)) prepareDataDir(dataDir);
  const { db, engine } = await openDatabase(
    databaseUrl
      ? { url: databaseUrl }
      : { file: inMemory ? ':memory:' : join(dataDir, DATABASE_FILE) },
    schema,
  );
  const files = s3
    ? (await import('./files/s3')).s3Store(s3)
    : diskStore(join(dataDir, FILES_FOLDER));

  async function close() {
    files.close();
    await db.destroy();
  }
  return { db, engine, files, close };
}
