// Adding a photo: files first, then one transaction for the row, its neighbours and the summaries.

import {
  positionOf,
  uploadMetaSchema,
  uploadsApi,
  type ResponseOf,
  type UploadMeta,
} from '@travel-memory/core';
import { allow, memberViewer } from '../../foundation/access';
import { checkAllowance } from '../../foundation/allowances';
import { refuseCancelled } from '../../foundation/clientIds';
import type { Context } from '../../foundation/context';
import type { Db, Row, Tx } from '../../foundation/db';
import { awaitsImage } from '../../foundation/files';
import { invalidInput, type Feature } from '../../foundation/http';
import { tellOwner } from '../../foundation/live';
import { chargeStorage, storeImage, withParts, type StoredImage } from '../pictures';
import { changeTrail, summarise } from '../../foundation/summaries';
import { settlePlaces } from '../homes';
import { offerAsCover } from './covers';
import { completePhoto, lateImageRoute } from './lateImage';
import { placeColumns, retryNaming } from './naming';
import { metaToColumns } from './recorded';
import { settleFixes } from './stale';
import { settleTimes, withTimes } from './times';
import { photoView } from './view';

type Repeat = ResponseOf<typeof uploadsApi.uploadPhoto>['repeat'];
type Upload = { trailId: string; albumId: string; uploaderId: string; meta: UploadMeta };

/** Answers 404 for a photo that its uploader may no longer see. */
async function findRepeat(db: Db, { trailId, uploaderId, meta: { clientId, sha256 } }: Upload) {
  const own = db.selectFrom('photos').select('id').where('uploaderId', '=', uploaderId);
  const retried = await own.where('clientId', '=', clientId).executeTakeFirst();
  const known =
    retried ??
    (sha256 &&
      (await own.where('trailId', '=', trailId).where('sha256', '=', sha256).executeTakeFirst()));
  if (!known) return undefined;
  const { photo } = await allow.viewPhoto.check(db, memberViewer(uploaderId), known.id);
  return { photo, repeat: retried ? ('retry' as const) : ('duplicate' as const) };
}

async function insertPhoto(ctx: Context, tx: Tx, { meta, ...layers }: Upload, image: StoredImage) {
  const { trailId, albumId, uploaderId } = layers;
  await chargeStorage(ctx, tx, uploaderId, image.bytes);
  const columnsOf = await metaToColumns(ctx, tx, layers);
  const position = positionOf(meta);
  const fields = {
    ...image,
    ...layers,
    ...columnsOf(meta),
    ...placeColumns(ctx, position),
    placeBlanked: Number(!position && !!meta.placeBlanked),
    placePrivacy: position && meta.hidePlace ? ('hidden' as const) : undefined,
    uploading: Number(awaitsImage(image)),
    clientId: meta.clientId,
    sha256: meta.sha256,
    caption: meta.caption ?? '',
  };
  const written = await tx
    .insertInto('photos')
    .values(withTimes(ctx, [fields]))
    .returningAll()
    .execute();
  const moved = await settleTimes(ctx, tx, trailId, { written });
  await settleFixes(ctx, tx, trailId, written);
  await settlePlaces(ctx, tx, trailId, [image.id]);
  await retryNaming(ctx, tx, trailId, written);
  await offerAsCover(tx, { ...layers, id: image.id }, meta);
  await summarise(tx, trailId, [albumId, ...moved.map((photo) => photo.albumId)]);
  return tx.selectFrom('photos').selectAll().where('id', '=', image.id).executeTakeFirstOrThrow();
}

export const uploadRoute: Feature = (route, ctx) => {
  lateImageRoute(route, ctx);
  route(
    uploadsApi.uploadPhoto,
    allow.uploadToAlbum,
    async ({ userId, subject, recheck, request }) => {
      await ctx.throttle('upload', userId);
      const { trail, album } = subject;

      const result: { photo: Row<'photos'>; repeat?: Repeat } = await withParts(
        request,
        async (parts) => {
          const { data: meta, error } = uploadMetaSchema.safeParse(parts.meta ?? {});
          if (error) throw invalidInput(error.issues);
          const upload = { trailId: trail.id, albumId: album.id, uploaderId: userId, meta };
          async function answerRepeat() {
            const known = await findRepeat(ctx.db, upload);
            if (!known?.photo.uploading || !parts.image) return known;
            const photo = await completePhoto(ctx, known.photo, parts);
            return { photo, repeat: known.repeat === 'retry' ? 'retry' : 'completed' } as const;
          }
          const known = await answerRepeat();
          if (known) return known;
          checkAllowance('photos', trail.photoCount + 1);

          const insert = (image: StoredImage) =>
            changeTrail(ctx, trail.id, async (tx, held) => {
              // Its album may have been merged into another meanwhile.
              const albumId = (await recheck(tx)).album.id;
              await refuseCancelled(tx, userId, meta.clientId);
              checkAllowance('photos', held.photoCount + 1);
              const photo = await insertPhoto(ctx, tx, { ...upload, albumId }, image);
              await tellOwner(ctx, tx, held, userId, { photoCount: 1 });
              return { photo };
            });
          const sent = { ownerId: userId, parts, imageFollows: meta.imageFollows };
          return storeImage(ctx, { table: 'photos', ...sent }, insert).catch(
            async (failure: unknown) => {
              // Of two repeats that race, a unique index stops the second.
              const winner = await answerRepeat();
              if (!winner) throw failure;
              return winner;
            },
          );
        },
      );
      return { ...photoView(result.photo, userId), repeat: result.repeat };
    },
  );
};
