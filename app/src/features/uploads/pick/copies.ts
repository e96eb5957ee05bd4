// A phone's pickers hand over copies of the originals, GPS and all, and leave them in the cache.

import { Directory, File, Paths } from 'expo-file-system';
import { onSignOut } from '../../../services/api';
import type { PickedFile } from './types';

/** Where we copy Android's documents. */
export const DOCUMENT_COPIES = 'picked';
/** These libraries use the same folders on both platforms. */
const LIBRARY_COPIES = 'ImagePicker';
const RESIZED = 'ImageManipulator';

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** The queue takes these over by moving them, which costs next to nothing. */
export const areQuickToKeep = (_files: PickedFile[]): boolean => true;

/** Call when done with them. Those that the queue took have been moved away. */
export function releasePicked(files: PickedFile[]): void {
  for (const { content } of files) if (content) remove(new File(content as string));
}

export function clearPickedCopies(): void {
  for (const name of [DOCUMENT_COPIES, LIBRARY_COPIES]) remove(new Directory(Paths.cache, name));
}

onSignOut({
  wipe() {
    clearPickedCopies();
    remove(new Directory(Paths.cache, RESIZED));
  },
});
