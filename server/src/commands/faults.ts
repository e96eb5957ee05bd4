// Reads the files that rows own, and says which are missing or damaged.

import pLimit from 'p-limit';
import { requiredKeysOf, type FileOwner, type FileStore } from '../foundation/files';

export type Fault = { kind: 'missing' | 'damaged'; key: string };
type Keep = (key: string, bytes: Buffer) => Promise<void>;

const FILES_AT_ONCE = 8;

/** Every stored image is a JPEG with nothing after its end. */
const isWholeJpeg = (bytes: Buffer) =>
  bytes.toString('hex', 0, 2) === 'ffd8' && bytes.subarray(-2).toString('hex') === 'ffd9';

async function faultsOf(files: FileStore, owner: FileOwner, keep?: Keep): Promise<Fault[]> {
  const keys = requiredKeysOf(owner);
  // All at once, so that a deletion is unlikely to come between them.
  const contents = await Promise.all(keys.map((key) => files.get(key)));
  const faults: Fault[] = [];
  for (const [at, key] of keys.entries()) {
    const bytes = contents[at];
    if (!bytes || !isWholeJpeg(bytes)) faults.push({ kind: bytes ? 'damaged' : 'missing', key });
    if (bytes) await keep?.(key, bytes);
  }
  const size = contents.reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);
  // The row knows only their sum, so it cannot tell which of them is wrong.
  return faults.length > 0 || size === owner.bytes
    ? faults
    : keys.map((key) => ({ kind: 'damaged', key }));
}

/** Hands each file to `keep`, a damaged one too. After a failure, nothing is still being written. */
export async function readFiles(files: FileStore, owners: FileOwner[], keep?: Keep) {
  const faults: Fault[] = [];
  const failures: unknown[] = [];
  await pLimit(FILES_AT_ONCE).map(owners, async (owner) => {
    if (failures.length > 0) return;
    await faultsOf(files, owner, keep).then(
      (found) => faults.push(...found),
      (error: unknown) => failures.push(error),
    );
  });
  if (failures.length > 0) throw failures[0];
  return faults;
}

export const keysOf = (owners: FileOwner[]) => new Set(owners.flatMap(requiredKeysOf));

export async function storedKeys(files: FileStore) {
  const keys = new Set<string>();
  for await (const key of files.list()) keys.add(key);
  return keys;
}

export function printFaults(faults: Fault[]) {
  for (const { kind, key } of faults) console.log(`${kind} ${key}`);
}
