// Where the server's pictures are, and fetching them before they are shown.

import type { JourneyPhoto, PictureSize } from '@travel-memory/core';
import { Image } from 'expo-image';
import { imageSource } from '../services/api';
import { picturePath } from '../services/picturePaths';

export const photoPath = (id: string, size: PictureSize) =>
  picturePath({ kind: 'photo', id }, size);

export const coverPath = picturePath;

export async function prefetchPictures(paths: string[]) {
  const sources = paths.map(imageSource);
  if (!sources[0]) return;
  await Image.prefetch(
    sources.map(({ uri }) => uri),
    { headers: sources[0].headers, cachePolicy: 'disk' },
  );
}

/** Call before opening the viewer, so that the image travels while the screen is drawn. */
export function prefetchFullImage({ id, uploading }: JourneyPhoto) {
  if (!uploading) void prefetchPictures([photoPath(id, 'image')]);
}
