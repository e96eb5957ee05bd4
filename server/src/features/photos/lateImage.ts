// The image of a photo that was sent ahead of it, as a thumbnail and its facts.

import { uploadsApi } from '@travel-memory/core';
import { allow, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Db, Row } from '../../foundation/db';
import { forbidden, notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { changeTrail } from '../../foundation/summaries';
import { chargeStorage, storeLateImage, withParts, type SentParts } from '../pictures';
import { photoView } from './view';

type Photo = Row<'photos'>;

/** Of two images that race, the first stays. */
export function completePhoto(ctx: Context, photo: Photo, parts: SentParts): Promise<Photo> {
  const { id, trailId, uploaderId } = photo;
  const reread = async (db: Db) =>
    (await allow.viewPhoto.check(db, memberViewer(uploaderId), id)).photo;

  return storeLateImage(ctx, { photoId: id, ownerId: uploaderId, parts }, (image) =>
    changeTrail(
      ctx,
      trailId,
      async (tx) => {
        const { uploading, bytes } = await reread(tx);
        if (!uploading) throw notFound();
        await chargeStorage(ctx, tx, uploaderId, image.bytes);
        return tx
          .updateTable('photos')
          .set({ ...image, bytes: bytes + image.bytes, uploading: 0 })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow();
      },
      { quiet: true },
    ),
  ).catch(async (failure: unknown) => {
    const now = await reread(ctx.db);
    if (now.uploading) throw failure;
    return now;
  });
}

/** It takes no seat in the album, so a co-editor who has left can still finish their photos. */
export const lateImageRoute: Feature = (route, ctx) =>
  route(uploadsApi.uploadImage, allow.viewPhoto, async ({ userId, subject, request }) => {
    const { photo } = subject;
    if (photo.uploaderId !== userId) throw forbidden('Only its uploader can send this image.');
    await ctx.throttle('upload', userId);
    const ready = await withParts(request, async (parts) =>
      photo.uploading ? completePhoto(ctx, photo, parts) : photo,
    );
    return photoView(ready, userId);
  });
