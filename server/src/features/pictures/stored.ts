// The files of a photo or picture: making them, counting them against an account, removing them.

import { sum } from 'd3-array';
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
import { partOf, type SentParts } from './parts';
import { refusal } from './refusals';

export type StoredImage = Awaited<ReturnType<typeof makeImage>>['image'];
export type LateImage = Size & { storageKey: string; bytes: number };
type Size = { width: number; height: number };
/** With `imageFollows`, the thumbnail is enough. */
type Sent = { ownerId: string; parts: SentParts; imageFollows?: Size | null };
type Owner = { table: 'photos' | 'pictures'; id: string; storageKey: string };

/** Stores the files, then has `commit` make a row name them. If none does, the files go again. */
async function withFiles<Result>(
  ctx: Context,
  files: Record<string, Buffer>,
  { table, id, storageKey }: Owner,
  commit: () => Promise<Result>,
): Promise<Result> {
  const keys = Object.keys(files);
  const writes = Object.entries(files).map(([key, bytes]) => ctx.files.put(key, bytes));
  const failed = (await Promise.allSettled(writes)).find((write) => write.status === 'rejected');
  if (failed) {
    await discardFiles(ctx, keys, failed.reason);
    throw failed.reason;
  }
  try {
    return await commit();
  } catch (error) {
    // A commit can succeed although its answer was lost, so only the database can say.
    const rows = await ctx.db
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .where((eb) => eb.or({ storageKey, thumbKey: storageKey }))
      .execute();
    if (rows.length === 0) await ctx.files.remove(keys);
    throw error;
  }
}

const imageKey = (ownerId: string, name: string) => `${ownerId}/${name}.jpg`;

async function makeImage({ ownerId, parts, imageFollows }: Sent) {
  const later = parts.image ? null : imageFollows;
  const source = partOf(parts, later ? 'thumb' : 'image');
  const { full, small } = await cleanParts(ownerId, { image: source, thumb: parts.thumb });
  const id = newId();
  const thumbKey = imageKey(ownerId, `${id}.thumb`);
  const storageKey = later ? thumbKey : imageKey(ownerId, id);
  const files = { [thumbKey]: small.bytes, ...(!later && { [storageKey]: full.bytes }) };
  const { width, height } = later ?? full;
  const bytes = sum(Object.values(files), (file) => file.length);
  // Its look is the thumbnail's, so that it is the same however the photo was sent.
  return { files, image: { ...small, id, storageKey, thumbKey, width, height, bytes } };
}

export async function storeImage<Result>(
  ctx: Context,
  { table, ...sent }: Sent & Pick<Owner, 'table'>,
  insert: (image: StoredImage) => Promise<Result>,
): Promise<Result> {
  const { files, image } = await makeImage(sent);
  return withFiles(ctx, files, { table, ...image }, () => insert(image));
}

/** For a photo that has only its thumbnail. Each try has a key of its own, so none harms another. */
export async function storeLateImage<Result>(
  ctx: Context,
  { photoId, ownerId, parts }: Sent & { photoId: string },
  attach: (image: LateImage) => Promise<Result>,
): Promise<Result> {
  const { full } = await cleanParts(ownerId, { image: partOf(parts, 'image') });
  const { width, height, bytes } = full;
  const storageKey = imageKey(ownerId, newId());
  return withFiles(ctx, { [storageKey]: bytes }, { table: 'photos', id: photoId, storageKey }, () =>
    attach({ storageKey, width, height, bytes: bytes.length }),
  );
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
