// Files that were picked, but whose app or tab was closed before they were copied.

import { NOT_KEPT, type QueueItem } from './item';
import { commitAll, queue, shown, showNow } from './state';
import { loadItems } from './store';
import { whenFree } from './tabs';

const watched = new Set<string>();

const isUncopied = ({ copy, reason }: QueueItem) => copy === 'none' && !reason;
const pickOf = ({ pickId = '' }: QueueItem) => pickId;

async function markLost(pickId: string): Promise<void> {
  const { accountId, items } = queue.getState();
  const isLost = (item: QueueItem) => pickOf(item) === pickId && isUncopied(item);
  if (!accountId || !items.some(isLost)) return;
  const lost = (await loadItems(accountId)).filter(isLost).sort((a, b) => a.order - b.order);
  await commitAll(lost.map((item) => [item, NOT_KEPT]));
  if (lost.length === 0 || queue.getState().accountId !== accountId) return;
  showNow();
  shown.setState((now) => ({ lost: [...now.lost, ...lost.map(({ name }) => name)] }));
}

/** The tab that picked them holds their pick's lock until all are copied, or until it is closed. */
export function watchForLost(items: QueueItem[]): void {
  for (const pickId of new Set(items.filter(isUncopied).map(pickOf))) {
    if (watched.has(pickId)) continue;
    watched.add(pickId);
    void whenFree(pickId, () => markLost(pickId)).finally(() => watched.delete(pickId));
  }
}
