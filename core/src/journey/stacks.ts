// Near-identical shots that one person took within moments of each other form a stack.

import { SECOND } from '../units';
import { isTimeGuessed, type JourneyPhoto } from './photo';

/** The longest wait between two shots of a stack. */
export const STACK_PAUSE = 30 * SECOND;
/** Out of 15, on average over the digits of two likenesses. */
const MOST_DIFFERENCE = 1;

function areAlike(a: string, b: string): boolean {
  let difference = 0;
  for (let at = 0; at < a.length; at++)
    difference += Math.abs(parseInt(a.charAt(at), 16) - parseInt(b.charAt(at), 16));
  return difference <= MOST_DIFFERENCE * a.length;
}

type Pile = { first: JourneyPhoto; last: JourneyPhoto; likeness: string };

const follows = (photo: JourneyPhoto, { last }: Pile) =>
  photo.takenAt - last.takenAt <= STACK_PAUSE &&
  photo.albumId === last.albumId &&
  photo.width > photo.height === last.width > last.height;

/**
 * Sets `stackId` on photos in capture order. Each is compared with the first of its stack, so that
 * a slow pan does not fold into one picture.
 */
export function markStacks(photos: JourneyPhoto[], likenessAt: (index: number) => string | null) {
  const piles = new Map<string, Pile>();
  photos.forEach((photo, index) => {
    const likeness = likenessAt(index);
    if (!likeness || isTimeGuessed(photo)) return;
    const pile = piles.get(photo.uploaderId);
    if (pile && follows(photo, pile) && areAlike(likeness, pile.likeness)) {
      photo.stackId = pile.first.stackId = pile.first.id;
      pile.last = photo;
    } else piles.set(photo.uploaderId, { first: photo, last: photo, likeness });
  });
}
