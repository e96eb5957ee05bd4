// Who may change what in a trail that they can see. The server enforces it, and the app offers it.

export const mayEditPhoto = (
  userId: string,
  trail: { ownerId: string },
  photo: { uploaderId: string },
): boolean => trail.ownerId === userId || photo.uploaderId === userId;

/** Whether a user may add photos to an album, or to a layer that holds one of these albums. */
export const mayAddPhotos = (
  userId: string,
  trail: { ownerId: string },
  albums: readonly { editorIds: readonly string[] }[],
): boolean =>
  trail.ownerId === userId || albums.some(({ editorIds }) => editorIds.includes(userId));
