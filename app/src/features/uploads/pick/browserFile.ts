// A file that was picked in the browser or dropped on the page.

import type { PickedFile } from './types';

export const pickedFile = (file: File): PickedFile => ({
  name: file.name,
  bytes: file.size,
  mimeType: file.type,
  modifiedAt: file.lastModified,
  content: file,
});
