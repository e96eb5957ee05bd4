// Undo. Each correction is a step, numbered by the trail's version that it made. A step is taken back
// only while it is the last one, so that what comes back is exactly what was there before it.

import { max } from 'd3-array';
import type { Row } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';

type Photo = Row<'photos'>;

/** What was corrected before steps had numbers is step 0. */
export type Numbered = { step?: number };

export const UNDO_STEPS = 20;

export const listText = (list: unknown[]) => (list.length > 0 ? JSON.stringify(list) : null);

/**
 * The photos that a step changed. A named step must be the last of every photo. Without one, it is
 * the latest among them, and the photos that it did not touch are left alone.
 */
export function photosOfStep(
  photos: Photo[],
  lastOf: (photo: Photo) => Numbered | undefined,
  named?: number,
): Photo[] {
  const steps = photos.map(lastOf).map((last) => last && (last.step ?? 0));
  const step = named ?? max(steps, (each) => each) ?? 0;
  const changed = photos.filter((_, index) => steps[index] === step);
  if (named !== undefined && changed.length < photos.length)
    throw new HttpError(
      409,
      'corrected_since',
      'This cannot be undone, because a photo was corrected again since.',
    );
  return changed;
}
