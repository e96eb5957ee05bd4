// A cover that was chosen in a proposal, before its photo was uploaded.

import type { LayerKind } from '@travel-memory/core';
import type { Row, Tx } from '../../foundation/db';

type Photo = Pick<Row<'photos'>, 'id' | 'trailId' | 'albumId' | 'uploaderId'>;

/** Only the owner chooses covers, and a choice made while the photo was on its way is the newer. */
export async function offerAsCover(tx: Tx, photo: Photo, kinds?: LayerKind[] | null) {
  if (!kinds?.length) return;
  const owned = await tx
    .selectFrom('albums')
    .innerJoin('trails', 'trails.id', 'albums.trailId')
    .select('albums.subTrailId')
    .where('albums.id', '=', photo.albumId)
    .where('trails.ownerId', '=', photo.uploaderId)
    .executeTakeFirst();
  if (!owned) return;
  const ids = { trail: photo.trailId, subTrail: owned.subTrailId, album: photo.albumId };
  for (const kind of kinds) {
    await tx
      .updateTable(`${kind}s`)
      .set({ pickedPhotoId: photo.id })
      .where('id', '=', ids[kind])
      .where('pickedPhotoId', 'is', null)
      .where('pictureId', 'is', null)
      .execute();
  }
}
