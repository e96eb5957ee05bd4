// Files go after their rows do, by a job that commits with the deletion and so survives a crash.

import { chunksOf, type Tx } from '../db';
import type { Jobs } from '../jobs';
import type { FileStore } from './store';

const REMOVE_FILES = 'remove-files';

export function handleFileRemoval(jobs: Jobs, files: FileStore): void {
  jobs.handle<string[]>(REMOVE_FILES, (keys) => files.remove(keys));
}

export async function removeFilesAfterCommit({ jobs }: { jobs: Jobs }, tx: Tx, keys: string[]) {
  for (const chunk of chunksOf(keys)) await jobs.enqueue(tx, REMOVE_FILES, chunk);
}
