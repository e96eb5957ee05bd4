// The owner's choice of cover: one of the layer's photos, a picture, or none for the automatic one.

import type { Context } from '../../foundation/context';
import type { Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';
import { removePictures } from '../pictures';
import { layerIn, photosIn, type Subject } from './subject';

type Choice = { pickedPhotoId?: string | null; pictureId?: string };

/** Says whether the choice is a new one. The cover itself changes with the next `summarise`. */
export async function chooseCover(ctx: Context, tx: Tx, subject: Subject, choice: Choice) {
  const { table, row } = layerIn(subject);
  const { pickedPhotoId = null, pictureId = null } = choice;
  if (pickedPhotoId)
    found(
      await tx
        .selectFrom('photos')
        .select('id')
        .where('id', '=', pickedPhotoId)
        .where('withheld', '=', 0)
        .where(photosIn(subject))
        .executeTakeFirst(),
    );
  if (pickedPhotoId === row.pickedPhotoId && pictureId === row.pictureId) return false;
  await tx.updateTable(table).set({ pickedPhotoId, pictureId }).where('id', '=', row.id).execute();
  await removePictures(ctx, tx, [row.pictureId]);
  return true;
}
