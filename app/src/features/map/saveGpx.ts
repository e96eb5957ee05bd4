// On a phone, a GPX file goes to the share sheet, from where it can be saved or opened in an app.

import { mapsApi } from '@travel-memory/core';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from '../../services/sharedFiles';

export async function saveGpx(name: string, text: string): Promise<void> {
  const file = fileToShare(name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: mapsApi.routeGpx.produces, UTI: 'com.topografix.gpx' });
}
