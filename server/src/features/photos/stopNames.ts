// Naming a stop, which is naming its photos, and taking that back.

import type { Row } from '../../foundation/db';
import type { Patch } from './patches';
import { listText, photosOfStep, UNDO_STEPS, type Numbered } from './undo';

type Photo = Row<'photos'>;
type EarlierName = Numbered & { name: string | null };

const earlierNamesOf = (photo: Photo) => JSON.parse(photo.earlierNames ?? '[]') as EarlierName[];

/** A step even where the name stays, or the answer would confirm a guess at a hidden one. */
export const nameStop = (photo: Photo, name: string | null, step: number): Patch => ({
  stopName: name || null,
  earlierNames: listText(
    [...earlierNamesOf(photo), { name: photo.stopName, step }].slice(-UNDO_STEPS),
  ),
});

export function undoName(photos: Photo[], step?: number): (photo: Photo) => Patch {
  const undone = new Set(photosOfStep(photos, (photo) => earlierNamesOf(photo).at(-1), step));
  return (photo) => {
    const earlier = earlierNamesOf(photo);
    const last = earlier.pop();
    return last && undone.has(photo)
      ? { stopName: last.name, earlierNames: listText(earlier) }
      : {};
  };
}
