// Which files a photo or picture owns. The operator's commands also ask this of older versions'
// data, so it may read only columns that every version has.

import type { Db } from '../db';

export type FileKeys = { storageKey: string; thumbKey: string };
/** `bytes` is the size of its required files together. */
export type FileOwner = FileKeys & { bytes: number; createdAt: number };

/** A card is made from the image when first asked for, so this file may not exist. */
export const cardKeyOf = ({ storageKey }: FileKeys) => `${storageKey}.card`;

/** A photo that was sent ahead of its image has one file, the thumbnail, and both keys name it. */
export const awaitsImage = (row: FileKeys) => row.storageKey === row.thumbKey;

/** The files that must exist for as long as the row does. */
export const requiredKeysOf = (row: FileKeys) =>
  awaitsImage(row) ? [row.thumbKey] : [row.storageKey, row.thumbKey];

/** Every file that may exist for the row, and must go with it. */
export const allKeysOf = (row: FileKeys) => [...requiredKeysOf(row), cardKeyOf(row)];

export function fileOwners(db: Db, createdSince = 0): Promise<FileOwner[]> {
  const from = (table: 'photos' | 'pictures') =>
    db
      .selectFrom(table)
      .select(['storageKey', 'thumbKey', 'bytes', 'createdAt'])
      .where('createdAt', '>=', createdSince);
  return from('photos').unionAll(from('pictures')).execute();
}
