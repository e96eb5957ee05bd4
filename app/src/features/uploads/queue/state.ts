// The signed-in account's queue as this tab knows it. Only records live here; images stay stored.

import { createStore } from 'zustand';
import type { Content } from '../images/types';
import type { Change, Part, QueueItem } from './item';
import { changeItems } from './store';
import { tellOtherTabs } from './tabs';
import type { Update } from './update';

/** A batch makes hundreds of changes, and screens need not draw each one. */
const REDRAW_MS = 300;

/** What the runner works from: always current, in the order of picking. */
export const queue = createStore(() => ({
  accountId: null as string | null,
  items: [] as QueueItem[],
}));

/** What screens draw. `loaded` is false until the stored items are in. */
export const shown = createStore(() => ({ items: [] as QueueItem[], loaded: false }));

let redraw: ReturnType<typeof setTimeout> | undefined;

export function showNow(): void {
  clearTimeout(redraw);
  redraw = undefined;
  shown.setState({ items: queue.getState().items });
}

export function applyUpdate({ added = [], changed = [], removed = [] }: Update): void {
  const { accountId, items } = queue.getState();
  const changes = new Map(changed);
  const gone = new Set([...removed, ...added.map(({ id }) => id)]);
  const next = items
    .filter(({ id }) => !gone.has(id))
    .map((item) => (changes.has(item.id) ? { ...item, ...changes.get(item.id) } : item))
    .concat(added.filter((item) => item.accountId === accountId));
  if (added.length > 0) next.sort((a, b) => a.order - b.order);
  queue.setState({ items: next });
  redraw ??= setTimeout(showNow, REDRAW_MS);
}

/** Changes the queue here and in the other tabs, but not in storage. */
export function announce(update: Update): void {
  applyUpdate(update);
  tellOtherTabs(update);
}

/** Changes an item for good. */
export async function commit(
  item: QueueItem,
  change: Change,
  files?: Partial<Record<Part, Content | null>>,
): Promise<void> {
  await changeItems([[item, change, files]]);
  announce({ changed: [[item.id, change]] });
}
