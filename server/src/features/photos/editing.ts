// Editing one photo, and deleting one or many.

import {
  instantReading,
  parseClock,
  photosApi,
  positionOf,
  typedReading,
  type PhotoEdit,
} from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Row, Tx } from '../../foundation/db';
import { invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { notifyOfDeletion } from '../../foundation/live';
import { changePhotos, changeSelection, patchPhotos } from './change';
import { placeColumns } from './naming';
import { removePlace, setPlace, setTime, type Patch } from './patches';
import { photoDetail } from './reading';
import { removePhotos } from './removal';
import { timedOf } from './times';

function placePatch(
  ctx: Context,
  photo: Row<'photos'>,
  userId: string,
  edit: PhotoEdit,
  step: number,
): Patch {
  if (edit.lat === undefined) return {};
  if (edit.lat === null) return removePlace(ctx, photo);
  const at = positionOf(edit);
  if (!at) throw invalidField('lat', '0,0 is not a place. Send null to remove the place.');
  return setPlace(photo, userId, placeColumns(ctx, at), step);
}

function timePatch(
  ctx: Context,
  photo: Row<'photos'>,
  { takenAt, localTime }: PhotoEdit,
  step: number,
): Patch {
  const clock = parseClock(localTime);
  if (clock !== null) return setTime(photo, typedReading(timedOf(ctx, photo), clock), step);
  return takenAt ? setTime(photo, instantReading(timedOf(ctx, photo), takenAt), step) : {};
}

export const editingRoutes: Feature = (route, ctx) => {
  async function remove(tx: Tx, trail: Row<'trails'>, ids: string[]) {
    await notifyOfDeletion(ctx, tx, trail, { ids });
    await removePhotos(ctx, tx, { trailId: trail.id, ids });
  }

  route(photosApi.editPhoto, allow.changePhoto, async (call) => {
    const { userId, body } = call;
    const edited = await changePhotos(ctx, call, async (tx, { trail, photo }) => {
      const place = placePatch(ctx, photo, userId, body, trail.version);
      const time = timePatch(ctx, { ...photo, ...place }, body, trail.version);
      const caption = body.caption ?? photo.caption;
      const starred = Number(body.starred ?? photo.starred);
      await patchPhotos(ctx, tx, trail.id, [photo], () => ({
        ...place,
        ...time,
        caption,
        starred,
      }));
      return call.recheck(tx);
    });
    return photoDetail(userId, edited);
  });

  route(photosApi.deletePhoto, allow.changePhoto, (call) =>
    changePhotos(ctx, call, (tx, { trail, photo }) => remove(tx, trail, [photo.id])),
  );

  route(photosApi.deletePhotos, allow.viewTrail, (call) =>
    changeSelection(ctx, call, (tx, trail, photos) =>
      remove(
        tx,
        trail,
        photos.map(({ id }) => id),
      ),
    ),
  );
};
