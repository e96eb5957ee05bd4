// Pictures on a phone are kept by expo-image, on disk.

import { mapThemes, pictureSizes } from '@travel-memory/core';
import { range } from 'd3-array';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { imageSource } from '../api';
import { picturePath, routePicturePath } from '../picturePaths';
import type { Pictured } from './pictureUrls';

/** Android's cache has this size too, and no setting. */
const MAX_BYTES = 250 * 1024 * 1024;

export function keepPictures() {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_BYTES });
}

export async function keepPicture(path: string) {
  const { uri, headers } = imageSource(path);
  await Image.prefetch(uri, { headers, cachePolicy: 'disk' });
}

function pathsOf(picture: Pictured) {
  if (picture.kind !== 'route') return pictureSizes.map((size) => picturePath(picture, size));
  return range(picture.version + 1).flatMap((version) =>
    mapThemes.map((theme) => routePicturePath({ ...picture, version }, theme)),
  );
}

/** expo-image cannot remove one picture, but it says which file holds it. */
export async function forgetPictures(pictures: Pictured[]) {
  if (pictures.length === 0) return;
  for (const path of new Set(pictures.flatMap(pathsOf))) {
    const stored = await Image.getCachePathAsync(imageSource(path).uri);
    const file = stored && new File(`file://${stored}`);
    if (file && file.exists) file.delete();
  }
  await Image.clearMemoryCache();
}

export async function forgetAllPictures() {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
