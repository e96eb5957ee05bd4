// In a browser, a photo is downloaded.

import { imageSource } from '../../services/api';

export async function savePhoto(path: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: imageSource(path).uri,
    download: name,
  }).click();
}
