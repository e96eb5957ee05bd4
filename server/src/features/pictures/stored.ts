// The files of a photo or picture: making them, counting them against an account, removing them.

import type { Context } from '../../foundation/context';
import { hold, type Tx } from '../../foundation/db';
import {
  allKeysOf,
  discardFiles,
  removeFilesAfterCommit,
  type FileKeys,
} from '../../foundation/files';
import { newId } from '../../foundation/ids';
import { cleanParts } from './clean';
import type { Parts } from './parts';
import { refusal } from './refusals';

export type StoredImage = Awaited<ReturnType<typeof writeImage>>;
type Table = 'photos' | 'pictures';

async function writeImage(ctx: Context, ownerId: string, parts: Parts) {
  const { full, small } = await cleanParts(ownerId, parts);

  const id = newId();
  const keys = { storageKey: `${ownerId}/${id}.jpg`, thumbKey: `${ownerId}/${id}.thumb.jpg` };
  const writes = [
    ctx.files.put(keys.storageKey, full.bytes),
    ctx.files.put(keys.thumbKey, small.bytes),
  ];
  const failed = (await Promise.allSettled(writes)).find((write) => write.status === 'rejected');
  if (failed) {
    await discardFiles(ctx, allKeysOf(keys), failed.reason);
    throw failed.reason;
  }
  return { ...full, ...keys, id, bytes: full.bytes.length + small.bytes.length };
}

/** Stores the files, then has `insert` commit their row. Without a row, the files go again. */
export async function storeImage<Result>(
  ctx: Context,
  { table, ownerId, parts }: { table: Table; ownerId: string; parts: Parts },
  insert: (image: StoredImage) => Promise<Result>,
): Promise<Result> {
  const image = await writeImage(ctx, ownerId, parts);
  try {
    return await insert(image);
  } catch (error) {
    // A commit can succeed although its answer was lost, so only the database can say.
    const row = await ctx.db.selectFrom(table).select('id').where('id', '=', image.id).execute();
    if (row.length === 0) await ctx.files.remove(allKeysOf(image));
    throw error;
  }
}

const addBytes = (tx: Tx, userId: string, bytes: number) =>
  tx
    .updateTable('users')
    .set((eb) => ({ storedBytes: eb('storedBytes', '+', bytes) }))
    .where('id', '=', userId)
    .returning('storedBytes')
    .executeTakeFirstOrThrow();

export async function chargeStorage(ctx: Context, tx: Tx, userId: string, bytes: number) {
  await hold(tx, { users: [userId] });
  const { storedBytes } = await addBytes(tx, userId, bytes);
  if (storedBytes > ctx.settings.accountQuotaBytes) throw refusal('storage_full');
}

/** For rows that this transaction deletes. */
export async function releaseImages(
  ctx: Context,
  tx: Tx,
  rows: (FileKeys & { ownerId: string; bytes: number })[],
) {
  const freed = new Map<string, number>();
  for (const { ownerId, bytes } of rows) freed.set(ownerId, (freed.get(ownerId) ?? 0) + bytes);
  await hold(tx, { users: freed.keys() });
  for (const [ownerId, bytes] of freed) await addBytes(tx, ownerId, -bytes);
  await removeFilesAfterCommit(ctx, tx, rows.flatMap(allKeysOf));
}
