// Loads a backup into an empty set-up of either kind: all of it, or nothing.

import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { copyRows, tablesInOrder } from '../foundation/db/copy';
import { errorText, OperatorError } from '../foundation/errors';
import { diskStore, fileOwners, type FileOwner, type FileStore } from '../foundation/files';
import type { Settings } from '../foundation/settings';
import { DATABASE_FILE, FILES_FOLDER, type Storage } from '../foundation/storage';
import { keysOf, printFaults, readFiles, storedKeys } from './faults';
import { asDataFolder, hasAccounts, hasDatabase, withStorage } from './stored';

type Options = { allowDamaged?: boolean };

/** A backup's rows are written last and in one transaction, so an interrupted one has none. */
async function requireWhole({ db }: Storage) {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
  if (rows[0]?.integrity_check !== 'ok') throw new Error('The backup’s database is damaged.');
  if (!(await hasAccounts({ db })))
    throw new Error('The backup has no accounts: it was interrupted, or taken of the wrong data.');
}

async function load(backup: Storage, files: FileStore, owners: FileOwner[], target: Storage) {
  const there = await storedKeys(target.files);
  try {
    await readFiles(files, owners, target.files.put);
    const tables = await tablesInOrder(backup.db);
    await backup.engine.readSnapshot(backup.db, (batchesOf) =>
      copyRows(tables, batchesOf, target.db),
    );
  } catch (error) {
    // A commit can succeed although its answer was lost, so only the database can say.
    if (!(await hasAccounts(target)))
      await target.files.remove([...keysOf(owners)].filter((key) => !there.has(key)));
    throw error;
  }
}

async function restoreFrom(settings: Settings, folder: string, scratch: string, options: Options) {
  // Its database is migrated as it loads, and the backup must stay as it is.
  for (const name of await readdir(folder)) {
    if (!name.startsWith(DATABASE_FILE)) continue;
    await copyFile(join(folder, name), join(scratch, name));
    await chmod(join(scratch, name), 0o600);
  }
  await withStorage(asDataFolder(settings, scratch), requireWhole, 'existing');

  await withStorage(asDataFolder(settings, scratch), async (backup) => {
    const files = diskStore(join(folder, FILES_FOLDER));
    const owners = await fileOwners(backup.db);
    const faults = await readFiles(files, owners);
    printFaults(faults);
    if (faults.length > 0 && !options.allowDamaged)
      throw new Error(
        `${faults.length} files of the backup are missing or damaged. To restore the rest, add --allow-damaged.`,
      );
    await withStorage(settings, (target) => load(backup, files, owners, target));
  });
}

export async function restore(settings: Settings, folder: string, options: Options) {
  if (!existsSync(join(folder, DATABASE_FILE)))
    throw new OperatorError(`${folder} holds no backup.`);
  if (hasDatabase(settings) && (await withStorage(settings, hasAccounts, 'existing')))
    throw new OperatorError('This set-up has accounts already. Restore into an empty one.');

  const scratch = await mkdtemp(join(tmpdir(), 'travel-memory-restore-'));
  try {
    await restoreFrom(settings, folder, scratch, options);
  } catch (error) {
    throw new OperatorError(`${folder} was not restored. ${errorText(error)}`);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
  console.log(`Restored ${folder}.`);
}
