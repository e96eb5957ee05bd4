// Serves the three sizes of photos and pictures. Every read has passed its access rule.

import { limits, photosApi, type PictureSize } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { found, HttpError } from '../../foundation/errors';
import { awaitsImage, cardKeyOf, type FileKeys } from '../../foundation/files';
import type { Feature } from '../../foundation/http';
import { shrink } from './clean';
import { lightWork } from './workers';

const sizes = [
  ['image', photosApi.getPhotoImage, photosApi.getPictureImage],
  ['card', photosApi.getPhotoCard, photosApi.getPictureCard],
  ['thumb', photosApi.getPhotoThumb, photosApi.getPictureThumb],
] as const;

async function makeCard(ctx: Context, table: 'photos' | 'pictures', id: string, keys: FileKeys) {
  const [ownerId = ''] = keys.storageKey.split('/');
  const { bytes } = await lightWork(ownerId, async () =>
    shrink(found(await ctx.files.get(keys.storageKey)), limits.cardSide),
  );
  try {
    await ctx.files.put(cardKeyOf(keys), bytes);
  } catch (error) {
    ctx.log.warn({ err: error }, 'A cover could not be kept, and will be made again');
  }
  // If the row went meanwhile, its files may have been removed before this one existed.
  const row = await ctx.db.selectFrom(table).select('id').where('id', '=', id).execute();
  if (row.length === 0) await ctx.files.remove([cardKeyOf(keys)]);
  return bytes;
}

export const pictures: Feature = (route, ctx) => {
  const beingMade = new Map<string, Promise<Buffer>>();

  async function read(table: 'photos' | 'pictures', id: string, keys: FileKeys, size: PictureSize) {
    if (size !== 'card')
      return found(await ctx.files.get(size === 'thumb' ? keys.thumbKey : keys.storageKey));
    const kept = await ctx.files.get(cardKeyOf(keys));
    if (kept) return kept;
    const card =
      beingMade.get(id) ?? makeCard(ctx, table, id, keys).finally(() => beingMade.delete(id));
    beingMade.set(id, card);
    return card;
  }

  for (const [size, ofPhoto, ofPicture] of sizes) {
    const kinds = [
      ['photos', ofPhoto, allow.viewPhotoBytes],
      ['pictures', ofPicture, allow.viewPictureBytes],
    ] as const;
    for (const [table, endpoint, rule] of kinds) {
      route(endpoint, rule, async ({ subject, params: { id }, request, reply }) => {
        // No stand-in is sent, because a cache would keep it in place of the real picture.
        if (size !== 'thumb' && awaitsImage(subject))
          throw new HttpError(409, 'still_uploading', 'This photo is still being uploaded.');
        // The bytes never change, so a browser may keep them, but must ask each time if it may show them.
        const etag = `"${id}"`;
        reply.headers({ etag, 'cache-control': 'private, no-cache' });
        if (request.headers['if-none-match'] !== etag) return read(table, id, subject, size);
        reply.code(304);
        return undefined;
      });
    }
  }
};
