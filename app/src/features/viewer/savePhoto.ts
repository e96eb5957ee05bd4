// On a phone, a photo goes to the share sheet, which can save it without access to the library.

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { imageSource } from '../../services/api';

export async function savePhoto(path: string, name: string): Promise<void> {
  const { uri, headers } = imageSource(path);
  const file = await File.downloadFileAsync(uri, new File(Paths.cache, name), {
    headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
