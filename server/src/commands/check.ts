// Compares the database with the stored files. It changes nothing.

import { cardKeyOf } from '../features/pictures';
import type { Settings } from '../foundation/settings';
import { keysInUse, withExistingStorage } from './stored';

export const check = (settings: Settings) =>
  withExistingStorage(settings, async ({ db, files }) => {
    // Read before and after the listing, so that uploads and deletions meanwhile raise no alarm.
    const before = await keysInUse(db);
    const stored = new Set<string>();
    for await (const key of files.list()) stored.add(key);
    const after = await keysInUse(db);

    const known = new Set(
      [...before, ...after].flatMap((key) => [key, cardKeyOf({ storageKey: key, thumbKey: key })]),
    );
    const missing = [...before].filter((key) => after.has(key) && !stored.has(key));
    const stray = [...stored].filter((key) => !known.has(key));
    for (const key of missing) console.log(`missing ${key}`);
    for (const key of stray) console.log(`stray ${key}`);
    console.log(`${stored.size} files, ${missing.length} missing, ${stray.length} stray.`);
    if (missing.length + stray.length > 0) process.exitCode = 1;
  });
