// The part of a trail that someone may file photos into.

import {
  mayAddPhotos,
  mayStartLayers,
  type FilingTarget,
  type JourneyPhoto,
  type Outline,
} from '@travel-memory/core';

/** A co-editor of single albums gets those and no new ones. Null when there is nowhere to file. */
export function targetIn(
  { trail, subTrails, albums }: Outline,
  userId: string,
  subTrailId?: string,
  photos: JourneyPhoto[] = [],
): FilingTarget | null {
  const mayStart = mayStartLayers(userId, trail);
  const open = albums.filter((album) => mayAddPhotos(userId, trail, [album]));
  const whole = subTrails
    .map(({ id, title }) => ({
      id,
      title,
      albums: open.filter((album) => album.subTrailId === id),
    }))
    .filter((subTrail) => mayStart || subTrail.albums.length > 0);
  if (!mayStart && whole.length === 0) return null;

  const asked = whole.filter(({ id }) => id === subTrailId);
  const mayAdd = asked.length > 0 ? 'albums' : 'subTrails';
  return {
    subTrails: asked.length > 0 ? asked : whole,
    photos,
    mayAdd: mayStart ? mayAdd : 'nothing',
  };
}
