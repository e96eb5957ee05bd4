// A cover that a proposal showed, before its photo was uploaded.

import type { UploadMeta } from '@travel-memory/core';
import type { Row, Tx } from '../../foundation/db';

type Photo = Pick<Row<'photos'>, 'id' | 'trailId' | 'albumId' | 'uploaderId'>;

/** Only the owner chooses covers, and a choice made while the photo was on its way is the newer. */
export async function offerAsCover(tx: Tx, photo: Photo, { coverOf, proposedCoverOf }: UploadMeta) {
  const offers = [
    ...(coverOf ?? []).map((kind) => [kind, 'pickedPhotoId'] as const),
    ...(proposedCoverOf ?? []).map((kind) => [kind, 'proposedPhotoId'] as const),
  ];
  if (offers.length === 0) return;
  const owned = await tx
    .selectFrom('albums')
    .innerJoin('trails', 'trails.id', 'albums.trailId')
    .select('albums.subTrailId')
    .where('albums.id', '=', photo.albumId)
    .where('trails.ownerId', '=', photo.uploaderId)
    .executeTakeFirst();
  if (!owned) return;
  const ids = { trail: photo.trailId, subTrail: owned.subTrailId, album: photo.albumId };
  for (const [kind, column] of offers) {
    await tx
      .updateTable(`${kind}s`)
      .set({ [column]: photo.id })
      .where('id', '=', ids[kind])
      .where(column, 'is', null)
      .where('pictureId', 'is', null)
      .execute();
  }
}
