// Files go after their rows do, by a job that commits with the deletion and so survives a crash.

import { HOUR } from '@travel-memory/core';
import { chunksOf, transact, type Db, type Tx } from '../db';
import { HttpError } from '../errors';
import type { Jobs } from '../jobs';
import type { FileStore } from './store';

type Needs = { db: Db; jobs: Jobs; files: FileStore };

const REMOVE_FILES = 'remove-files';

export function handleFileRemoval(jobs: Jobs, files: FileStore): void {
  jobs.handle<string[]>(REMOVE_FILES, (keys) => files.remove(keys));
}

export async function removeFilesAfterCommit({ jobs }: { jobs: Jobs }, tx: Tx, keys: string[]) {
  for (const chunk of chunksOf(keys)) await jobs.enqueue(tx, REMOVE_FILES, chunk);
}

/**
 * After a write that failed with `cause`. A store that is away is not waited for a second time, and
 * may still carry the write out when it comes back, so the removal is left for later.
 */
export const discardFiles = (ctx: Needs, keys: string[], cause: unknown) =>
  cause instanceof HttpError
    ? transact(ctx.db, (tx) => ctx.jobs.enqueue(tx, REMOVE_FILES, keys, HOUR))
    : ctx.files.remove(keys);
