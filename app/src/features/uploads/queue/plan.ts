// What each item needs next, and which items go first.

import { albumOf, type QueueItem } from './item';

export type Step = 'read' | 'resize' | 'send';

export function stepOf(item: QueueItem): Step | null {
  if (item.state === 'ready' || item.state === 'failed' || item.copy === 'none') return null;
  if (item.state === 'reading') return 'read';
  if (item.copy === 'original') return 'resize';
  return albumOf(item) === null ? null : 'send';
}

const isCover = (item: QueueItem) => !!item.meta.coverOf?.length;

const puttingFirst = (items: QueueItem[], isUrgent: (item: QueueItem) => boolean) => [
  ...items.filter(isUrgent),
  ...items.filter((item) => !isUrgent(item)),
];

/**
 * Reading is quick and tells screens where a photo belongs, so all of it comes before resizing.
 * That begins with covers, and with the photos whose thumbnail `isAwaited` on screen.
 */
export const toPrepare = (items: QueueItem[], isAwaited: (id: string) => boolean): QueueItem[] => [
  ...items.filter((item) => stepOf(item) === 'read'),
  ...puttingFirst(
    items.filter((item) => stepOf(item) === 'resize'),
    (item) => isCover(item) || isAwaited(item.id),
  ),
];

/**
 * The server orders photos of one moment by arrival. So that a burst without sub-seconds keeps its
 * order, each of them waits for the one before it. A photo that is still being read could be of any
 * moment, so its album's later ones wait too, unless it `hasFailedBefore`. The rest go side by side,
 * covers first.
 */
export function toSend(items: QueueItem[], hasFailedBefore: (id: string) => boolean): QueueItem[] {
  const moments = new Set<string>();
  const unread = new Set<string | null>();
  const free = items.filter((item) => {
    const step = stepOf(item);
    if (step === 'read' && !hasFailedBefore(item.id)) unread.add(albumOf(item));
    if (step === null || step === 'read' || unread.has(albumOf(item))) return false;
    const moment = `${albumOf(item)} ${item.meta.localTime ?? item.meta.fileDate}`;
    const isFirst = !moments.has(moment);
    moments.add(moment);
    return isFirst && step === 'send';
  });
  return puttingFirst(free, isCover);
}

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure, and is spread so that devices do not all return at once. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
