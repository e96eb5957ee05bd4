// Compares the database with the stored files. It changes nothing.

import { allKeysOf, fileOwners } from '../foundation/files';
import type { Settings } from '../foundation/settings';
import { keysOf, printFaults, readFiles, storedKeys } from './faults';
import { withExistingStorage } from './stored';

export const check = (settings: Settings) =>
  withExistingStorage(settings, async ({ db, files }) => {
    // Read before and after the files, so that uploads and deletions meanwhile raise no alarm.
    const before = await fileOwners(db);
    const stored = await storedKeys(files);
    const found = await readFiles(files, before);
    const after = await fileOwners(db);

    const stillOwned = keysOf(after);
    const faults = found.filter(({ key }) => stillOwned.has(key));
    const known = new Set([...before, ...after].flatMap(allKeysOf));
    const stray = [...stored].filter((key) => !known.has(key));
    printFaults(faults);
    for (const key of stray) console.log(`stray ${key}`);

    const missing = faults.filter(({ kind }) => kind === 'missing').length;
    const damaged = faults.length > missing ? `, ${faults.length - missing} damaged` : '';
    console.log(`${stored.size} files, ${missing} missing, ${stray.length} stray${damaged}.`);
    if (faults.length + stray.length > 0) process.exitCode = 1;
  });
