// Deleting photos: rows, files, storage, their neighbours' zones and the summaries.

import type { Context } from '../../foundation/context';
import { chunksOf, type Tx } from '../../foundation/db';
import { releaseImages } from '../pictures';
import { claimTrail, summarise } from '../../foundation/summaries';
import { settleFixes } from './stale';
import { settleTimes } from './times';

/** Photos that meet every condition given. */
export type PhotoFilter = {
  trailId: string;
  uploaderId?: string;
  albumIds?: string[];
  ids?: string[];
};

const GONE = [
  'albumId',
  'uploaderId',
  'storageKey',
  'thumbKey',
  'bytes',
  'cameraAt',
  'lendsClockAt',
  'borrowsClockAt',
  'lendsZoneAt',
  'borrowsZoneAt',
] as const;

const inPieces = (ids?: string[]) => (ids ? [...chunksOf(ids)] : [undefined]);

/** Answers with the people who lost photos. */
export async function removePhotos(ctx: Context, tx: Tx, where: PhotoFilter): Promise<string[]> {
  const { trailId, uploaderId } = where;
  await claimTrail(tx, trailId);
  const batches = [];
  for (const albumIds of inPieces(where.albumIds)) {
    for (const ids of inPieces(where.ids)) {
      let query = tx.deleteFrom('photos').where('trailId', '=', trailId);
      if (uploaderId) query = query.where('uploaderId', '=', uploaderId);
      if (albumIds) query = query.where('albumId', 'in', albumIds);
      if (ids) query = query.where('id', 'in', ids);
      batches.push(await query.returning(GONE).execute());
    }
  }
  const gone = batches.flat();
  await releaseImages(
    ctx,
    tx,
    gone.map((photo) => ({ ...photo, ownerId: photo.uploaderId })),
  );
  const moved = await settleTimes(ctx, tx, trailId, { replaced: gone });
  await settleFixes(ctx, tx, trailId, gone);
  await summarise(
    tx,
    trailId,
    [...gone, ...moved].map(({ albumId }) => albumId),
  );
  return [...new Set(gone.map((photo) => photo.uploaderId))];
}
