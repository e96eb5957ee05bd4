// A file that was picked in the browser or dropped on the page.

import type { PickedFile } from './types';

export const pickedFile = (file: File & { path?: string }): PickedFile => ({
  name: file.name,
  path: file.path,
  bytes: file.size,
  mimeType: file.type,
  modifiedAt: file.lastModified,
  content: file,
});
