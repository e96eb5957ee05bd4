// Who gets "Add photos" on a trail or a sub-trail.

import type { Outline, Scope } from '@travel-memory/core';
import { albumsIn } from '../../data/journey';

export const mayAddPhotos = (outline: Outline, scope: Scope, userId: string) =>
  outline.trail.ownerId === userId ||
  albumsIn(outline, scope).some((album) => album.editorIds.includes(userId));
