// The queue, for screens.

import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { albumOf, draftOf, type QueueItem } from './queue/item';
import { shown } from './queue/state';

export type QueueFilter = { albumIds?: readonly string[]; draftId?: string };

export function matches(
  item: Pick<QueueItem, 'destination'>,
  { albumIds, draftId }: QueueFilter,
): boolean {
  if (draftId) return draftOf(item) === draftId;
  return !albumIds || albumIds.includes(albumOf(item) ?? '');
}

/** zustand's `useShallow` would build two maps of a list that can hold 10,000. */
function useItems(keep: (item: QueueItem) => boolean): QueueItem[] {
  const last = useRef<QueueItem[]>([]);
  return useStore(shown, ({ items }) => {
    const kept = items.filter(keep);
    const before = last.current;
    const same = kept.length === before.length && kept.every((item, at) => item === before[at]);
    return same ? before : (last.current = kept);
  });
}

/** In the order of picking. With no filter, every item. */
export const useQueue = (filter: QueueFilter = {}): QueueItem[] =>
  useItems((item) => matches(item, filter));

/** False just after the start, while an empty queue may only mean that it has not been read yet. */
export const useQueueLoaded = (): boolean => useStore(shown, ({ loaded }) => loaded);

/** What an album's grid shows besides `photos`: items on their way, until they are among them. */
export function usePendingPhotos(albumId: string, photos?: readonly { id: string }[]): QueueItem[] {
  const present = useMemo(() => new Set(photos?.map(({ id }) => id)), [photos]);
  return useItems(
    (item) =>
      albumOf(item) === albumId &&
      item.state !== 'failed' &&
      !item.listed &&
      !item.duplicate &&
      !present.has(item.photoId ?? ''),
  );
}
