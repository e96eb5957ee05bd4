// Who gets "Add photos" on an album. The server decides again for every upload.

import type { Album } from '@travel-memory/core';

export const mayAddTo = (album: Album, userId: string) =>
  album.ownerId === userId || album.editorIds.includes(userId);
