// A backup is a one-machine data folder, whatever it was taken from. So backing up and restoring
// are the same copy in opposite directions, and either end may be either kind of set-up.

import { chmod, copyFile, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import pLimit from 'p-limit';
import { copyRows } from '../foundation/db';
import { errorText, OperatorError } from '../foundation/errors';
import { diskStore, type FileStore } from '../foundation/files';
import type { Settings } from '../foundation/settings';
import { DATABASE_FILE, FILES_FOLDER, type Storage } from '../foundation/storage';
import { keysInUse, withExistingStorage, withStorage } from './stored';

const asDataFolder = (settings: Settings, dataDir: string): Settings => ({
  ...settings,
  dataDir,
  databaseUrl: undefined,
  s3: undefined,
});

/** Answers with the keys that `from` does not have. */
async function copyFiles(from: FileStore, to: FileStore, keys: string[]) {
  const missing: string[] = [];
  await pLimit(8).map(keys, async (key) => {
    const bytes = await from.get(key);
    if (bytes) await to.put(key, bytes);
    else missing.push(key);
  });
  return missing;
}

function report(done: string, missing: string[]) {
  console.log(done);
  if (missing.length > 0)
    throw new OperatorError(
      `${missing.length} files were missing at the source and are missing in the copy. Run travel-memory check.`,
    );
}

/** A photo deleted between the copy of the rows and that of its file calls for newer rows. */
async function copyLive(live: Storage, copy: Storage) {
  const tried = new Set<string>();
  const absent: string[] = [];
  for (;;) {
    await copyRows(live, copy);
    const wanted = await keysInUse(copy.db);
    const fresh = [...wanted].filter((key) => !tried.has(key));
    absent.push(...(await copyFiles(live.files, copy.files, fresh)));
    for (const key of fresh) tried.add(key);

    const missing = absent.filter((key) => wanted.has(key));
    const stillWanted = missing.length > 0 ? await keysInUse(live.db) : wanted;
    if (missing.every((key) => stillWanted.has(key))) {
      await copy.files.remove([...tried].filter((key) => !wanted.has(key)));
      return missing;
    }
  }
}

export async function backUp(settings: Settings, target: string) {
  const folder = resolve(target);
  if (existsSync(folder)) throw new OperatorError(`${folder} exists already. Name a new folder.`);
  const missing = await withExistingStorage(settings, async (live) => {
    // Under another name until it is whole, so that an interrupted backup cannot pass for one.
    const unfinished = `${folder}.unfinished-${process.pid}`;
    try {
      const absent = await withStorage(asDataFolder(settings, unfinished), (copy) =>
        copyLive(live, copy),
      );
      await rename(unfinished, folder);
      return absent;
    } catch (error) {
      await rm(unfinished, { recursive: true, force: true }).catch(() => undefined);
      throw new OperatorError(`The backup failed: ${errorText(error)}`);
    }
  });
  report(`Backed up to ${folder}.`, missing);
}

export async function restore(settings: Settings, folder: string) {
  if (!existsSync(join(folder, DATABASE_FILE)))
    throw new OperatorError(`${folder} holds no backup.`);
  // Opening a database migrates it, and the backup must stay as it is.
  const scratch = await mkdtemp(join(tmpdir(), 'travel-memory-restore-'));
  try {
    for (const name of await readdir(folder)) {
      if (!name.startsWith(DATABASE_FILE)) continue;
      await copyFile(join(folder, name), join(scratch, name));
      await chmod(join(scratch, name), 0o600);
    }
    const missing = await withStorage(asDataFolder(settings, scratch), (backup) =>
      withStorage(settings, async (target) => {
        if (await target.db.selectFrom('users').select('id').limit(1).executeTakeFirst())
          throw new OperatorError('This set-up has accounts already. Restore into an empty one.');
        const absent = await copyFiles(diskStore(join(folder, FILES_FOLDER)), target.files, [
          ...(await keysInUse(backup.db)),
        ]);
        await copyRows(backup, target);
        return absent;
      }),
    );
    report(`Restored ${folder}.`, missing);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
