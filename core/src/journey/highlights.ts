// Which photos stand in front: on top of a stack, and for a stop or a whole trip.

import { greatest, group } from 'd3-array';
import { POOR_SCORE } from '../look';
import { gradeOf, isTimeGuessed, type JourneyPhoto } from './photo';

const HIGHLIGHTS = 5;

/** It looks good, someone cared enough to caption it, and it is no screenshot. */
const appeal = (photo: JourneyPhoto) =>
  (1 + (photo.grade ?? 0)) * (photo.caption ? 1.3 : 1) * (isTimeGuessed(photo) ? 0.7 : 1);

/** The middle one among equals. */
function bestOf(photos: readonly JourneyPhoto[]): JourneyPhoto {
  const best = appeal(greatest(photos, appeal)!);
  const equals = photos.filter((photo) => appeal(photo) === best);
  return equals[Math.floor((equals.length - 1) / 2)]!;
}

/** The photo on top of each stack and every other photo, in order, with how many it stands for. */
export function foldStacks(photos: readonly JourneyPhoto[]): Map<JourneyPhoto, number> {
  const stacks = group(
    photos.filter((photo) => photo.stackId),
    (photo) => photo.stackId,
  );
  const tops = new Map<JourneyPhoto, number>();
  for (const stack of stacks.values()) {
    const starred = stack.filter((photo) => photo.starred);
    tops.set(bestOf(starred.length > 0 ? starred : stack), stack.length);
  }
  const shown = photos.filter((photo) => !photo.stackId || tops.has(photo));
  return new Map(shown.map((photo) => [photo, tops.get(photo) ?? 1]));
}

/** The best of each of `count` equal stretches. */
function spread(photos: JourneyPhoto[], count: number): JourneyPhoto[] {
  if (photos.length <= count) return photos;
  const edge = (index: number) => Math.floor((index * photos.length) / count);
  return Array.from({ length: count }, (_, at) => bestOf(photos.slice(edge(at), edge(at + 1))));
}

/** In capture order, and never two of one stack. Stars get in first, and poor photos last. */
export function highlightsOf(photos: readonly JourneyPhoto[], count = HIGHLIGHTS): JourneyPhoto[] {
  const shown = [...foldStacks(photos).keys()];
  const ranks = group(shown, ({ starred, grade = Infinity }) =>
    starred ? 'starred' : grade > gradeOf(POOR_SCORE) ? 'good' : 'poor',
  );
  let chosen: JourneyPhoto[] = [];
  for (const rank of ['starred', 'good', 'poor'] as const)
    chosen = chosen.concat(spread(ranks.get(rank) ?? [], count - chosen.length));
  return shown.filter((photo) => chosen.includes(photo));
}
