// Takes off captions that came with the files.

import { photosApi } from '@travel-memory/core';
import { call, hasStatus } from '../services/api';
import { mapInTurns } from '../services/turns';
import { refreshed } from './photos';

/** Where `caption` is given, a photo that has been captioned anew since keeps its words. */
export async function removeCaptions(photos: { photoId: string; caption?: string }[]) {
  await refreshed(
    mapInTurns(photos, async ({ photoId, caption }) => {
      const params = { id: photoId };
      try {
        const { caption: now } = await call(photosApi.getPhoto, { params });
        if (!now || now !== (caption ?? now)) return;
        await call(photosApi.editPhoto, { params, body: { caption: '' } });
      } catch (error) {
        if (!hasStatus(error, 404)) throw error;
      }
    }),
  );
}
