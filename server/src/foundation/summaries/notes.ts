// A note follows the photo beside it: to a corrected time, and into another album.

import { HOUR } from '@travel-memory/core';
import { least } from 'd3-array';
import { sql } from 'kysely';
import type { Db, Row, Tx } from '../db';

/** Further from any photo, a note keeps its own time. */
const REACH = 12 * HOUR;

type Where = { albumId: string } | { trailId: string };

export async function photoNearest(db: Db, where: Where, takenAt: number) {
  const side = (past: '<=' | '>', direction: 'asc' | 'desc') =>
    db
      .selectFrom('photos')
      .select(['id', 'takenAt', 'utcOffsetMinutes'])
      .where((eb) => eb.and({ ...where, withheld: 0 }))
      .where('takenAt', past, takenAt)
      .orderBy('takenAt', direction)
      .limit(1)
      .execute();
  const beside = [...(await side('<=', 'desc')), ...(await side('>', 'asc'))];
  return least(beside, (photo) => Math.abs(photo.takenAt - takenAt));
}

/** The columns that tie a note to its album's nearest photo. */
export async function tieToPhoto(db: Db, note: Pick<Row<'notes'>, 'albumId' | 'takenAt'>) {
  const nearest = await photoNearest(db, { albumId: note.albumId }, note.takenAt);
  const photo = nearest && Math.abs(nearest.takenAt - note.takenAt) <= REACH ? nearest : undefined;
  return {
    photoId: photo?.id ?? null,
    photoTakenAt: photo?.takenAt ?? null,
    photoOffsetMinutes: photo?.utcOffsetMinutes ?? null,
  };
}

/** Call once photos of these albums have been re-timed, moved away or deleted. */
export async function followPhotos(tx: Tx, albumIds: string[]) {
  const outdated = await tx
    .selectFrom('notes')
    .leftJoin('photos', 'photos.id', 'notes.photoId')
    .select(['notes.id', 'notes.albumId', 'notes.takenAt', 'photos.id as photoId'])
    .where('notes.albumId', 'in', albumIds)
    .where('notes.photoId', 'is not', null)
    .where(
      sql<boolean>`("photos"."id" is null or "photos"."albumId" != "notes"."albumId"
        or "photos"."takenAt" != "photoTakenAt"
        or "photos"."utcOffsetMinutes" != "photoOffsetMinutes")`,
    )
    .execute();

  const following = outdated.flatMap(({ id, photoId }) => (photoId ? id : []));
  if (following.length > 0)
    await sql`update "notes" set
        "albumId" = "photos"."albumId",
        "takenAt" = "notes"."takenAt" + "photos"."takenAt" - "photoTakenAt",
        "utcOffsetMinutes" = case when "photos"."utcOffsetMinutes" = "photoOffsetMinutes"
          then "notes"."utcOffsetMinutes" else "photos"."utcOffsetMinutes" end,
        "photoTakenAt" = "photos"."takenAt",
        "photoOffsetMinutes" = "photos"."utcOffsetMinutes"
      from "photos"
      where "photos"."id" = "photoId" and "notes"."id" in (${sql.join(following)})`.execute(tx);

  for (const note of outdated.filter(({ photoId }) => !photoId))
    await tx
      .updateTable('notes')
      .set(await tieToPhoto(tx, note))
      .where('id', '=', note.id)
      .execute();
}
