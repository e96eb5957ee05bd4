// Files on this machine's disk: written under a temporary name, synced, then renamed.

import { readFile } from 'node:fs';
import { mkdir, open, opendir, rename, rm, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { errorCode } from '../errors';
import { newId } from '../ids';
import type { FileStore } from './store';

/** For small files the callback form is quicker than the one in `fs/promises`. */
const readBytes = promisify(readFile);

function undefinedIfMissing(error: unknown): undefined {
  if (errorCode(error) !== 'ENOENT') throw error;
}

/** Makes a new name in the folder survive a power cut. Windows cannot sync a folder. */
export async function syncFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function diskStore(root: string): FileStore {
  async function* keysUnder(prefix: string): AsyncGenerator<string> {
    for await (const entry of (await opendir(join(root, prefix)).catch(undefinedIfMissing)) ?? []) {
      if (entry.isDirectory()) yield* keysUnder(`${prefix}${entry.name}/`);
      else yield prefix + entry.name;
    }
  }

  return {
    async put(key, bytes) {
      const path = join(root, key);
      const folder = dirname(path);
      const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
      if (firstMade) await Promise.all([syncFolder(root), syncFolder(dirname(root))]);
      const temporary = `${path}.${newId()}.part`;
      try {
        await writeFile(temporary, bytes, { mode: 0o600, flush: true });
        await rename(temporary, path);
      } catch (error) {
        await rm(temporary, { force: true });
        throw error;
      }
      await syncFolder(folder);
    },
    get: (key) => readBytes(join(root, key)).catch(undefinedIfMissing),
    async remove(keys) {
      // One at a time: hundreds at once would take every thread that reads and writes files.
      for (const key of keys) await unlink(join(root, key)).catch(undefinedIfMissing);
    },
    list: () => keysUnder(''),
    removeUser: (userId) => rm(join(root, userId), { recursive: true, force: true }),
    close: () => undefined,
  };
}
