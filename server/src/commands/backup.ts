// Copies a server's data, as of one moment and in the version that it has, to a new data folder.

import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { copyRows, tablesInOrder } from '../foundation/db/copy';
import { appliedMigrations } from '../foundation/db/open';
import { errorText, OperatorError } from '../foundation/errors';
import { fileOwners, requiredKeysOf, syncFolder, type FileOwner } from '../foundation/files';
import type { Settings } from '../foundation/settings';
import type { Storage } from '../foundation/storage';
import { keysOf, printFaults, readFiles, type Fault } from './faults';
import { asDataFolder, withExistingStorage, withStorage } from './stored';

const ATTEMPTS = 100;

/**
 * A deleted photo's files go at once, even while a snapshot still shows its row. So the files are
 * copied ahead of the snapshot, and the few newer ones first thing in it. Only if one of those has
 * gone in that moment is another snapshot needed, and the rows are copied once.
 */
async function copyLive(live: Storage, copy: Storage): Promise<Fault[]> {
  const tried = new Set<string>();
  let newest = 0;
  let unexplained: Fault[] = [];
  const confirmed: Fault[] = [];

  async function copyNewFiles(owners: FileOwner[]) {
    const fresh = owners.filter((owner) => requiredKeysOf(owner).some((key) => !tried.has(key)));
    unexplained.push(...(await readFiles(live.files, fresh, copy.files.put)));
    for (const key of keysOf(fresh)) tried.add(key);
    for (const { createdAt } of fresh) newest = Math.max(newest, createdAt);
  }

  const tables = await tablesInOrder(copy.db);
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    await copyNewFiles(await fileOwners(live.db, newest));
    if (unexplained.length > 0) {
      // A file whose row is still there was not deleted, but lost.
      const owned = keysOf(await fileOwners(live.db));
      confirmed.push(...unexplained.filter(({ key }) => owned.has(key)));
      unexplained = [];
    }

    const wanted = await live.engine.readSnapshot(live.db, async (batchesOf, reader) => {
      await copyNewFiles(await fileOwners(reader, newest));
      const owners = await fileOwners(reader);
      await copyNewFiles(owners);
      if (unexplained.length > 0) return undefined;
      await copyRows(tables, batchesOf, copy.db);
      return keysOf(owners);
    });
    if (!wanted) continue;
    await copy.files.remove([...tried].filter((key) => !wanted.has(key)));
    return confirmed.filter(({ key }) => wanted.has(key));
  }
  throw new Error('Photos were deleted faster than they could be copied. Try at a quieter time.');
}

export async function backUp(settings: Settings, target: string) {
  const folder = resolve(target);
  if (existsSync(folder)) throw new OperatorError(`${folder} exists already. Name a new folder.`);
  const faults = await withExistingStorage(settings, async (live) => {
    // Under another name until it is whole, so that an interrupted backup cannot pass for one.
    const unfinished = `${folder}.unfinished-${process.pid}`;
    try {
      const found = await withStorage(
        asDataFolder(settings, unfinished),
        (copy) => copyLive(live, copy),
        await appliedMigrations(live.db),
      );
      await rename(unfinished, folder);
      await syncFolder(dirname(folder));
      return found;
    } catch (error) {
      await rm(unfinished, { recursive: true, force: true }).catch(() => undefined);
      throw new OperatorError(`The backup failed: ${errorText(error)}`);
    }
  });
  if (faults.length === 0) return console.log(`Backed up to ${folder}.`);
  printFaults(faults);
  throw new OperatorError(
    `${faults.length} files were missing or damaged at the source. All else is in ${folder}.`,
  );
}
