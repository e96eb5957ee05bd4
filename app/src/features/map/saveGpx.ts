// On a phone, a GPX file goes to the share sheet, from where it can be saved or opened in an app.

import { mapsApi } from '@travel-memory/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveGpx(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: mapsApi.routeGpx.produces, UTI: 'com.topografix.gpx' });
}
