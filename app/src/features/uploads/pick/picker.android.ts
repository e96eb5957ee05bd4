// Picking on Android. Its photo picker wipes the GPS position; its document picker keeps it for an
// app that may read media locations.

import { limits } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { PermissionsAndroid, Platform } from 'react-native';
import { DOCUMENT_COPIES } from './copies';
import { pickFromLibrary } from './library';
import type { PickedFile, PickOptions, PickResult } from './types';

const ANDROID_10 = 29;
/** Photos and their sidecars. Android has no type for XMP. */
const MIME_TYPES = ['image/*', 'application/json', 'application/octet-stream'];

async function mayReadPlaces(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_10) return true;
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return answer === 'granted';
}

/** A document's address hides its name. Copying it into a folder reveals it. */
async function copyOf(document: File): Promise<PickedFile> {
  const picked = { name: document.name, bytes: document.size ?? 0, mimeType: document.type ?? '' };
  if (picked.bytes > limits.fileBytes) return picked;
  try {
    const modifiedAt = document.lastModified ?? undefined;
    const folder = new Directory(Paths.cache, DOCUMENT_COPIES, randomUUID());
    folder.create({ intermediates: true });
    await document.copy(folder);
    const [copy] = folder.list();
    return { ...picked, name: copy?.name ?? picked.name, modifiedAt, content: copy?.uri };
  } catch {
    // A cloud document may be out of reach. The rest of the batch goes on.
    return picked;
  }
}

export async function pickFiles(options: PickOptions): Promise<PickResult> {
  if (!options.withPlaces) return pickFromLibrary(options);
  if (!(await mayReadPlaces())) return { denied: 'places' };
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: MIME_TYPES });
  const files: PickedFile[] = [];
  for (const document of result ?? []) files.push(await copyOf(document));
  return { files };
}
