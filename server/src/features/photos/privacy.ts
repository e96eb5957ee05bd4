// An uploader hiding or revealing their photos' exact places, or standing by a stale one.

import { isLocated } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import type { Row, Tx } from '../../foundation/db';
import { forbidden } from '../../foundation/errors';
import { patchPhotos } from './change';
import type { Patch } from './patches';

type Photo = Row<'photos'>;

const PATCHES = {
  hidePlace: (photo) => (isLocated(photo) ? { placePrivacy: 'hidden' } : {}),
  revealPlace: ({ placeHidden, placePrivacy }) =>
    placeHidden ? { placePrivacy: 'auto', earlierPrivacy: placePrivacy } : {},
  undoReveal: ({ earlierPrivacy, placeHidden }) =>
    earlierPrivacy && !placeHidden ? { placePrivacy: earlierPrivacy, earlierPrivacy: null } : {},
  confirmPlace: ({ placeStale }) => (placeStale ? { placeConfirmed: 1 } : {}),
  undoConfirm: () => ({ placeConfirmed: 0 }),
} satisfies Record<string, (photo: Photo) => Patch>;

export type PrivacyChange = { action: keyof typeof PATCHES };

export const isPrivacyChange = (correction: { action: string }): correction is PrivacyChange =>
  correction.action in PATCHES;

/** Answers with the ids of the photos that changed. */
export async function changePrivacy(
  ctx: Context,
  tx: Tx,
  trailId: string,
  photos: Photo[],
  { userId, action }: PrivacyChange & { userId: string },
) {
  if (photos.some((photo) => photo.uploaderId !== userId))
    throw forbidden('Only the person who added a photo can hide, reveal or confirm its place.');
  const changed = await patchPhotos(ctx, tx, trailId, photos, PATCHES[action]);
  if (action !== 'revealPlace' || changed.length === 0) return changed;

  // Revealing overrules only what hides a photo today. Any other is still hidden if its trail is
  // published, or its spot turns out to be a home.
  const atHome = await tx
    .selectFrom('photos')
    .selectAll()
    .where('id', 'in', changed)
    .where('placeHidden', '=', 1)
    .execute();
  await patchPhotos(ctx, tx, trailId, atHome, () => ({ placePrivacy: 'shown' }));
  return changed;
}
