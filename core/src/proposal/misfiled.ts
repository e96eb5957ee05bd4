// Photos that were filed by a wrong time, and the albums that their corrected time points to.

import { isTimeGuessed, type JourneyPhoto } from '../journey/photo';
import { MINUTE } from '../units';
import { bucketsOf, cheapest } from './lists';

type Filed = Pick<JourneyPhoto, 'id' | 'albumId' | 'takenAt' | 'timeSource'>;

export type MisfiledPhoto = { id: string; from: string; to: string };

const TOGETHER = 90 * MINUTE;

/**
 * `photos` are in capture order. A corrected photo stays if its album has another photo from about
 * that time, or only corrected ones: then the album may be a theme, and not a stretch of time.
 */
export function misfiledAmong(
  photos: readonly Filed[],
  correctedIds: readonly string[],
): MisfiledPhoto[] {
  const corrected = new Set(correctedIds);
  const settled = photos.filter((photo) => !corrected.has(photo.id) && !isTimeGuessed(photo));
  const mixedAlbums = new Set(settled.map(({ albumId }) => albumId));
  const timeOf = (index: number) => settled[index]?.takenAt ?? Infinity;
  let [first, end] = [0, 0];

  return photos.flatMap(({ id, albumId, takenAt }) => {
    if (!corrected.has(id) || !mixedAlbums.has(albumId)) return [];
    while (timeOf(first) < takenAt - TOGETHER) first++;
    while (timeOf(end) <= takenAt + TOGETHER) end++;
    const around = settled.slice(first, end);
    if (around.some((other) => other.albumId === albumId)) return [];
    const closest = cheapest(around, (other) => Math.abs(other.takenAt - takenAt));
    return closest ? [{ id, from: albumId, to: closest.albumId }] : [];
  });
}

/** One move for each album that the photos go `to`, or came `from`. */
export const movesOf = (misfiled: readonly MisfiledPhoto[], end: 'from' | 'to') =>
  bucketsOf(misfiled, (photo) => photo[end]).map((group) => ({
    albumId: group[0][end],
    photoIds: group.map(({ id }) => id),
  }));
