// On a phone, a photo goes to the share sheet, which can save it without access to the library.

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { imageSource } from '../../services/api';
import { fileToShare } from '../../services/sharedFiles';

export async function savePhoto(path: string, name: string): Promise<void> {
  const { uri, headers } = imageSource(path);
  const file = await File.downloadFileAsync(uri, fileToShare(name), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
