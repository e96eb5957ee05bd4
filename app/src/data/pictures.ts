// Where the server's pictures are, and fetching them before they are shown.

import type { JourneyPhoto, PictureSize } from '@travel-memory/core';
import { Image } from 'expo-image';
import { imageSource } from '../services/api';
import { picturePath } from '../services/picturePaths';

export const photoPath = (id: string, size: PictureSize) =>
  picturePath({ kind: 'photo', id }, size);

export const coverPath = picturePath;

const prefetched = new Set<string>();

/** Such a picture is there at once, and needs no fade. */
export const wasPrefetched = (path: string) => prefetched.has(path);

export async function prefetchPictures(paths: string[]) {
  const sources = paths.map(imageSource);
  if (!sources[0]) return;
  for (const path of paths) prefetched.add(path);
  await Image.prefetch(
    sources.map(({ uri }) => uri),
    { headers: sources[0].headers, cachePolicy: 'disk' },
  );
}

/** Call before opening the viewer, so that the image travels while the screen is drawn. */
export function prefetchFullImage({ id, uploading }: JourneyPhoto) {
  if (!uploading) void prefetchPictures([photoPath(id, 'image')]);
}
