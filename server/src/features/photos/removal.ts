// Deleting photos: rows, files, storage, their neighbours' zones and the summaries.

import { sql } from 'kysely';
import type { Context } from '../../foundation/context';
import type { Tx } from '../../foundation/db';
import { inSteps, PHOTOS_PER_STEP } from '../../foundation/jobs/steps';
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

/** PostgreSQL refuses an empty list. */
const namesNothing = ({ ids, albumIds }: PhotoFilter) =>
  ids?.length === 0 || albumIds?.length === 0;

function someOf(tx: Tx, { trailId, uploaderId, albumIds, ids }: PhotoFilter) {
  // As a plain column beside a list, the trail would have SQLite walk all of its photos.
  const trail = albumIds || ids ? sql`"trailId" || ''` : sql.ref('trailId');
  let query = tx.selectFrom('photos').select('id').where(trail, '=', trailId);
  if (uploaderId) query = query.where('uploaderId', '=', uploaderId);
  if (ids) query = query.where('id', 'in', ids.slice(0, PHOTOS_PER_STEP));
  // By time, so that they have few neighbours.
  if (albumIds)
    query = query
      .where('albumId', 'in', albumIds)
      .orderBy('albumId')
      .orderBy('withheld')
      .orderBy('takenAt');
  return query.limit(PHOTOS_PER_STEP);
}

/**
 * Removes one step's worth, and answers with the filter for the rest, if there may be any. When a
 * whole trail is emptied, its summaries are left as they were: the caller deletes it.
 */
export async function removeSomePhotos(ctx: Context, tx: Tx, where: PhotoFilter) {
  const { trailId, uploaderId, albumIds, ids } = where;
  if (namesNothing(where) || !(await claimTrail(tx, trailId))) return;
  const gone = await tx
    .deleteFrom('photos')
    .where('id', 'in', someOf(tx, where))
    .returning(GONE)
    .execute();
  await releaseImages(
    ctx,
    tx,
    gone.map((photo) => ({ ...photo, ownerId: photo.uploaderId })),
  );
  if (uploaderId || albumIds || ids) {
    const moved = await settleTimes(ctx, tx, trailId, { replaced: gone });
    await settleFixes(ctx, tx, trailId, gone);
    await summarise(
      tx,
      trailId,
      [...gone, ...moved].map(({ albumId }) => albumId),
    );
  }
  if (!ids) return gone.length === PHOTOS_PER_STEP ? where : undefined;
  return ids.length > PHOTOS_PER_STEP ? { ...where, ids: ids.slice(PHOTOS_PER_STEP) } : undefined;
}

const removeInSteps = inSteps<PhotoFilter>('remove-photos', removeSomePhotos);

/** Answers with the first of those that it removes: an empty list means that there are none. */
export async function removePhotos(ctx: Context, tx: Tx, where: PhotoFilter) {
  if (namesNothing(where)) return [];
  const first = await someOf(tx, where).execute();
  await removeInSteps(ctx, tx, where);
  return first;
}
