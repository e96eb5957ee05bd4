// Stored images: the checks that every one passes, their bytes, and picked covers and avatars.

import type { FastifyRequest } from 'fastify';
import type { Context } from '../../foundation/context';
import { chunksOf, hold, transact, type Row, type Tx } from '../../foundation/db';
import { withParts } from './parts';
import { chargeStorage, releaseImages, storeImage } from './stored';

export { pictures } from './bytes';
export { lookOfStored } from './look';
export { withParts, type SentParts } from './parts';
export {
  chargeStorage,
  releaseImages,
  storeImage,
  storeLateImage,
  type StoredImage,
} from './stored';

type Options = {
  /** Makes it a cover, seen by whoever sees this trail. Without one it is an avatar. */
  trailId?: string;
  /** Puts the picture to use, in the transaction that stores it. If this throws, nothing is kept. */
  attach?: (tx: Tx, picture: Row<'pictures'>) => Promise<unknown>;
};

/** Stores the multipart `image` of a signed-in caller. */
export async function receivePicture(ctx: Context, request: FastifyRequest, options: Options = {}) {
  const ownerId = request.caller?.userId ?? '';
  await ctx.throttle('upload', ownerId);
  return withParts(request, (parts) =>
    storeImage(ctx, { table: 'pictures', ownerId, parts }, (image) =>
      transact(ctx.db, async (tx) => {
        const { id, storageKey, thumbKey, bytes, color } = image;
        const trailId = options.trailId ?? null;
        await hold(tx, { users: [ownerId], trails: trailId ? [trailId] : [] });
        const picture = {
          id,
          ownerId,
          trailId,
          storageKey,
          thumbKey,
          bytes,
          color,
          createdAt: ctx.now(),
        };
        await tx.insertInto('pictures').values(picture).execute();
        await options.attach?.(tx, picture);
        await chargeStorage(ctx, tx, ownerId, bytes);
        return picture;
      }),
    ),
  );
}

export async function removePictures(ctx: Context, tx: Tx, ids: (string | null)[]) {
  for (const chunk of chunksOf(ids.filter((id) => id !== null))) {
    const gone = await tx.deleteFrom('pictures').where('id', 'in', chunk).returningAll().execute();
    await releaseImages(ctx, tx, gone);
  }
}
