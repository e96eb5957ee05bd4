// Where the server's pictures are, and fetching them before they are shown.

import type { PictureSize } from '@travel-memory/core';
import { Image } from 'expo-image';
import { imageSource } from '../services/api';
import { picturePath } from '../services/picturePaths';

export const photoPath = (id: string, size: PictureSize) =>
  picturePath({ kind: 'photo', id }, size);

export const coverPath = picturePath;

export function prefetchPictures(paths: string[]) {
  const sources = paths.map(imageSource);
  if (!sources[0]) return;
  void Image.prefetch(
    sources.map(({ uri }) => uri),
    { headers: sources[0].headers, cachePolicy: 'disk' },
  );
}
