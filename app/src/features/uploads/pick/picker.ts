// Picking on iOS, whose photo picker keeps the GPS position.

import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { pickFromLibrary } from './library';
import type { PickOptions, PickResult } from './types';

export async function pickFiles(options: PickOptions): Promise<PickResult> {
  // Limited access counts as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  return granted ? pickFromLibrary(options) : { denied: 'photos' };
}
