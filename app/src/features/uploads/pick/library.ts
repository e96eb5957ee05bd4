// A phone's own photo picker, set to hand over the original bytes.

import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PickOptions, PickResult } from './types';

export async function pickFromLibrary({ most }: PickOptions): Promise<PickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most < Infinity ? most : 0,
    exif: true,
    // With any other two values the picker encodes the photo anew, without its metadata.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return {
    files: (assets ?? []).map(({ uri, fileName, fileSize, mimeType, exif }) => ({
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      bytes: fileSize ?? 0,
      mimeType: mimeType ?? '',
      content: uri,
      pickerTags: exif ?? undefined,
    })),
  };
}
