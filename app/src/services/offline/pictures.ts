// Pictures on a phone are kept by expo-image, on disk.

import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { imageSource } from '../api';

/** Android's cache has this size too, and no setting. */
const MAX_BYTES = 250 * 1024 * 1024;

export function keepPictures() {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_BYTES });
}

export async function keepPicture(path: string) {
  const { uri, headers } = imageSource(path);
  await Image.prefetch(uri, { headers, cachePolicy: 'disk' });
}

/** expo-image cannot remove one picture, so here they all go, whichever `matches`. */
export async function forgetPictures(_matches?: (id: string) => boolean) {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
