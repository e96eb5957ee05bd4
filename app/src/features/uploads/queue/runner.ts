// Works through the queue for as long as its account is signed in.

import { imageSlots } from '../images/process';
import { Refusal } from '../images/types';
import { isAwaited } from './awaited';
import { NOT_KEPT, STORED_FORMAT, type QueueItem } from './item';
import { backoffMs, stepOf, toPrepare, toSend, type Step } from './plan';
import { readItem, resizeItem } from './prepare';
import { refreshForArrivals } from './refresh';
import { sendItem, Unreachable } from './send';
import { announce, applyUpdate, commit, queue, shown, showNow } from './state';
import { loadItem, loadItems } from './store';
import { exclusively, hearOtherTabs } from './tabs';

const SEND_SLOTS = 3;
/** How often the server may stumble over one photo before the person is told. */
const MOST_SERVER_FAULTS = 5;
const OTHER_TAB_MS = 1_000;

const STEPS = { read: readItem, resize: resizeItem, send: sendItem };

const busy = new Map<string, { step: Step; stop: AbortController }>();
const setbacks = new Map<string, { failures: number; faults: number; until: number }>();
/** While the server is out of reach, no item is sent: fifty tries would tell no more than one. */
let outage = { failures: 0, until: 0 };
let online = true;
let alarm: ReturnType<typeof setTimeout> | undefined;

function setBack(id: string, waitMs: (failures: number) => number, isFault = false) {
  const { failures = 0, faults = 0 } = setbacks.get(id) ?? {};
  const setback = {
    failures: failures + 1,
    faults: faults + Number(isFault),
    until: Date.now() + waitMs(failures + 1),
  };
  setbacks.set(id, setback);
  return setback;
}

async function handleFailure(item: QueueItem, step: Step, error: unknown): Promise<void> {
  if (error instanceof Unreachable && outage.until <= Date.now()) {
    const failures = outage.failures + 1;
    outage = { failures, until: Date.now() + backoffMs(failures) };
  }
  const isFault = step === 'send' && !(error instanceof Unreachable);
  const { faults } = setBack(item.id, backoffMs, isFault);
  if (error instanceof Refusal || faults >= MOST_SERVER_FAULTS) {
    const reason = error instanceof Refusal ? error.reason : 'server';
    const failed = { state: 'failed', reason, progress: 0 } as const;
    setbacks.delete(item.id);
    await commit(item, failed).catch(() => announce({ changed: [[item.id, failed]] }));
  } else if (step === 'send') {
    announce({ changed: [[item.id, { state: 'queued', progress: 0 }]] });
  }
}

async function attempt(known: QueueItem, step: Step, signal: AbortSignal): Promise<void> {
  // Storage has the last word: another tab may have got here first.
  const item = await loadItem(known);
  if (signal.aborted) return;
  if (!item) return applyUpdate({ changed: [[known.id, { ...NOT_KEPT, copy: 'none' }]] });
  if (stepOf(item) !== step) return applyUpdate({ added: [item] });
  try {
    await STEPS[step](item, signal);
    setbacks.delete(item.id);
    if (step === 'send') outage = { failures: 0, until: 0 };
  } catch (error) {
    if (!signal.aborted) await handleFailure(item, step, error);
  }
}

async function work(item: QueueItem, step: Step): Promise<void> {
  const stop = new AbortController();
  busy.set(item.id, { step, stop });
  try {
    const ran = await exclusively(item.id, () => attempt(item, step, stop.signal));
    if (!ran) setBack(item.id, () => OTHER_TAB_MS);
  } catch {
    setBack(item.id, backoffMs);
  }
  busy.delete(item.id);
  advance();
}

function advance(): void {
  const { items } = queue.getState();
  const now = Date.now();
  const ids = new Set(items.map(({ id }) => id));
  for (const [id, { stop }] of busy) if (!ids.has(id)) stop.abort();
  for (const id of setbacks.keys()) if (!ids.has(id)) setbacks.delete(id);

  function start(candidates: QueueItem[], slots: number) {
    const free = candidates.filter(
      ({ id }) => !busy.has(id) && (setbacks.get(id)?.until ?? 0) <= now,
    );
    for (const item of free.slice(0, slots)) {
      const step = stepOf(item);
      if (step) void work(item, step);
    }
  }
  const sending = [...busy.values()].filter(({ step }) => step === 'send').length;
  start(toPrepare(items, isAwaited), imageSlots - (busy.size - sending));
  if (online && outage.until <= now)
    start(
      toSend(items, (id) => setbacks.has(id)),
      SEND_SLOTS - sending,
    );

  clearTimeout(alarm);
  const waits = [outage, ...setbacks.values()].map(({ until }) => until - now);
  const soonest = Math.min(...waits.filter((wait) => wait > 0));
  if (ids.size > 0 && soonest < Infinity) alarm = setTimeout(advance, soonest);
}

/** Ends every wait, for when the connection has changed or the app is back in front. */
export function resume(isOnline: boolean): void {
  online = isOnline;
  outage = { failures: 0, until: 0 };
  for (const setback of setbacks.values()) setback.until = 0;
  advance();
}

/** Returns the function that stops it. What is left stays stored for the account's next time. */
export function runQueue(accountId: string): () => void {
  let running = true;
  const unsubscribe = queue.subscribe(() => {
    advance();
    refreshForArrivals();
  });
  queue.setState({ accountId, items: [] });
  hearOtherTabs(applyUpdate);
  void loadItems(accountId)
    .then((stored) => {
      const known = new Set(queue.getState().items.map(({ id }) => id));
      const added = stored
        .filter(({ id, storedFormat }) => storedFormat === STORED_FORMAT && !known.has(id))
        // Its copy was cut off.
        .map((item) => (item.copy === 'none' && !item.reason ? { ...item, ...NOT_KEPT } : item));
      if (running) applyUpdate({ added });
    })
    .finally(() => {
      showNow();
      shown.setState({ loaded: running });
    });

  return () => {
    running = false;
    queue.setState({ accountId: null, items: [] });
    unsubscribe();
    showNow();
    shown.setState({ loaded: false });
  };
}
