// What each item needs next, and which items go first.

import { albumOf, type QueueItem } from './item';

/** `finish` sends the image of a photo whose thumbnail went ahead. */
export type Step = 'read' | 'resize' | 'send' | 'finish';

export function stepOf(item: QueueItem): Step | null {
  if (item.state === 'ready' || item.state === 'failed') return null;
  if (item.state === 'reading') return 'read';
  if (item.copy !== 'resized') return 'resize';
  if (albumOf(item) === null) return null;
  return item.photoId ? 'finish' : 'send';
}

export const needing = (step: Step, items: QueueItem[]): QueueItem[] =>
  items.filter((item) => stepOf(item) === step);

const isCover = ({ meta }: QueueItem) => !!(meta.coverOf?.length || meta.proposedCoverOf?.length);

const puttingFirst = (items: QueueItem[], isUrgent: (item: QueueItem) => boolean) =>
  items.filter(isUrgent).concat(items.filter((item) => !isUrgent(item)));

/** Covers and the photos whose thumbnail `isAwaited` on screen, then those that have an album. */
export const toResize = (items: QueueItem[], isAwaited: (id: string) => boolean): QueueItem[] =>
  puttingFirst(
    puttingFirst(needing('resize', items), (item) => albumOf(item) !== null),
    (item) => isCover(item) || isAwaited(item.id),
  );

/**
 * The server orders photos of one moment by arrival. So that a burst without sub-seconds keeps its
 * order, each of them waits for the one before it. A photo that is still being read could be of any
 * moment, so its album's later ones wait too, unless it `hasFailedBefore`. The rest go side by side,
 * covers first.
 */
export function toSend(items: QueueItem[], hasFailedBefore: (id: string) => boolean): QueueItem[] {
  const moments = new Set<string>();
  const unread = new Set<string | null>();
  const end = items.findLastIndex((item) => stepOf(item) === 'send') + 1;
  const free = items.slice(0, end).filter((item) => {
    const step = stepOf(item);
    if (step === 'read' && !hasFailedBefore(item.id)) unread.add(albumOf(item));
    if ((step !== 'resize' && step !== 'send') || unread.has(albumOf(item))) return false;
    const moment = `${albumOf(item)} ${item.meta.localTime ?? item.meta.fileDate}`;
    const isFirst = !moments.has(moment);
    moments.add(moment);
    return isFirst && step === 'send';
  });
  return puttingFirst(free, isCover);
}

export const toFinish = (items: QueueItem[]): QueueItem[] =>
  puttingFirst(needing('finish', items), isCover);

const FILES_PER_COPY = 8;
/** Past this, a file is safe only once it is resized: the originals would fill the browser's share. */
const MOST_COPIED_BYTES = 4 * 2 ** 30;

/** Of the `picked` files, those that resizing would reach last. */
export function toCopy(items: QueueItem[], picked: QueueItem[]): QueueItem[] {
  const copied = items.reduce(
    (sum, { copy, bytes = 0 }) => (copy === 'original' ? sum + bytes : sum),
    0,
  );
  return copied < MOST_COPIED_BYTES ? picked.slice(-FILES_PER_COPY) : [];
}

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure, and is spread so that devices do not all return at once. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
