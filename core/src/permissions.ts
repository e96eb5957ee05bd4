// Who may change what in a trail that they can see. The server enforces it, and the app offers it.

export const mayEditPhoto = (
  userId: string,
  trail: { ownerId: string },
  photo: { uploaderId: string },
): boolean => trail.ownerId === userId || photo.uploaderId === userId;

/** `editorIds` are the co-editors of the whole trail. */
type SharedTrail = { ownerId: string; editorIds?: readonly string[] };

/** Whether a user's photos may start new sub-trails and albums. */
export const mayStartLayers = (userId: string, trail: SharedTrail): boolean =>
  trail.ownerId === userId || !!trail.editorIds?.includes(userId);

/** Whether a user may add photos to an album, or to a layer that holds these albums. */
export const mayAddPhotos = (
  userId: string,
  trail: SharedTrail,
  albums: readonly { editorIds: readonly string[] }[],
): boolean =>
  mayStartLayers(userId, trail) || albums.some(({ editorIds }) => editorIds.includes(userId));

/** Whether anyone but the owner may add photos. */
export const hasCoEditors = (outline: {
  trail: SharedTrail;
  albums: readonly { editorIds: readonly string[] }[];
}): boolean => [outline.trail, ...outline.albums].some(({ editorIds }) => !!editorIds?.length);
