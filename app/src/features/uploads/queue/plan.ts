// What each item needs next, and which items go first.

import { albumOf, type QueueItem } from './item';

export type Step = 'read' | 'resize' | 'send';

export function stepOf(item: QueueItem): Step | null {
  if (item.state === 'ready' || item.state === 'failed' || item.copy === 'none') return null;
  if (item.state === 'reading') return 'read';
  if (item.copy === 'original') return 'resize';
  return albumOf(item) === null ? null : 'send';
}

/** Reading is quick and tells screens where a photo belongs, so all of it comes before resizing. */
export const toPrepare = (items: QueueItem[]): QueueItem[] => [
  ...items.filter((item) => stepOf(item) === 'read'),
  ...items.filter((item) => stepOf(item) === 'resize'),
];

/**
 * The server orders photos of one moment by arrival. So that a burst without sub-seconds keeps its
 * order, each of them waits for the one before it. A photo that is still being read could be of any
 * moment, so its album's later ones wait too, unless it `hasFailedBefore`. The rest go side by side.
 */
export function toSend(items: QueueItem[], hasFailedBefore: (id: string) => boolean): QueueItem[] {
  const moments = new Set<string>();
  const unread = new Set<string | null>();
  return items.filter((item) => {
    const step = stepOf(item);
    if (step === 'read' && !hasFailedBefore(item.id)) unread.add(albumOf(item));
    if (step === null || step === 'read' || unread.has(albumOf(item))) return false;
    const moment = `${albumOf(item)} ${item.meta.localTime ?? item.meta.fileDate}`;
    const isFirst = !moments.has(moment);
    moments.add(moment);
    return isFirst && step === 'send';
  });
}

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure, and is spread so that devices do not all return at once. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
