// A file that was picked in the browser or dropped on the page.

import { mapInTurns } from '../../../services/turns';
import { expectFiles } from '../images/process.web';
import type { PickedFile } from './types';

const pickedFile = (file: File & { path?: string }): PickedFile => ({
  name: file.name,
  path: file.path,
  bytes: file.size,
  mimeType: file.type,
  modifiedAt: file.lastModified,
  content: file,
});

/** Asking for a file's size can wait for the disk. */
export function pickedFiles(files: File[]): Promise<PickedFile[]> {
  expectFiles(files.length);
  return mapInTurns(files, pickedFile);
}
