// The signed-in account's queue as this tab knows it. Only records live here; images stay stored.

import { createStore } from 'zustand';
import { withChange, type Change, type Files, type QueueItem } from './item';
import { letGo } from './picked';
import { changeItems } from './store';
import { tellOtherTabs } from './tabs';
import type { Update } from './update';

/** A batch makes hundreds of changes, and screens need not draw each one. */
const REDRAW_MS = 300;
/** On a slow device, drawing the queue must leave most of the time for working through it. */
const REST_PER_REDRAW = 8;
const LONGEST_REST_MS = 2_000;

/** What the runner works from: always current, in the order of picking. */
export const queue = createStore(() => ({
  accountId: null as string | null,
  items: [] as QueueItem[],
}));

/** The queue starts after the first screen is drawn, and a drop can come sooner. */
export const untilStarted = (): Promise<void> =>
  new Promise((resolve) => {
    if (queue.getState().accountId) return resolve();
    const stop = queue.subscribe(({ accountId }) => {
      if (!accountId) return;
      stop();
      resolve();
    });
  });

/** What screens draw. */
export const shown = createStore(() => ({
  items: [] as QueueItem[],
  /** False until the stored items are in. */
  loaded: false,
  /** The names of picked files that were found uncopied since the start. */
  lost: [] as string[],
}));

let redraw: ReturnType<typeof setTimeout> | undefined;

let restMs = REDRAW_MS;

function showAndTime(): void {
  const began = Date.now();
  showNow();
  // Screens draw in a microtask that is queued by now.
  queueMicrotask(() => {
    restMs = Math.min(LONGEST_REST_MS, Math.max(REDRAW_MS, REST_PER_REDRAW * (Date.now() - began)));
  });
}

export function showNow(): void {
  clearTimeout(redraw);
  redraw = undefined;
  shown.setState({ items: queue.getState().items });
}

export function applyUpdate({ added = [], changed = [], removed = [] }: Update): void {
  const { accountId, items } = queue.getState();
  const changes = new Map(changed);
  const gone = new Set([...removed, ...added.map(({ id }) => id)]);
  const next = (gone.size > 0 ? items.filter(({ id }) => !gone.has(id)) : items)
    .map((item) => {
      const change = changes.get(item.id);
      return change ? withChange(item, change) : item;
    })
    .concat(added.filter((item) => item.accountId === accountId));
  for (const id of removed) letGo(id);
  for (const [id, { copy }] of changed) if (copy) letGo(id);
  if (added.length > 0) next.sort((a, b) => a.order - b.order);
  queue.setState({ items: next });
  redraw ??= setTimeout(showAndTime, restMs);
}

/** Changes the queue here and in the other tabs, but not in storage. */
export function announce(update: Update): void {
  applyUpdate(update);
  tellOtherTabs(update);
}

export type ItemChange = [item: QueueItem, change: Change, files?: Files];

/** Changes items for good. */
export async function commitAll(changes: ItemChange[]): Promise<void> {
  await changeItems(changes);
  announce({ changed: changes.map(([{ id }, change]) => [id, change]) });
}

export const commit = (...change: ItemChange): Promise<void> => commitAll([change]);
