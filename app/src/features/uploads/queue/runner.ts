// Works through the queue for as long as its account is signed in.

import { imageSlots } from '../images/process';
import { isAwaited } from './awaited';
import { albumOf, NOT_KEPT, STORED_FORMAT, type QueueItem } from './item';
import { watchForLost } from './lost';
import { isAtHand, pickedContent } from './picked';
import { needing, stepOf, toCopy, toFinish, toResize, toSend, type Step } from './plan';
import { copyItems, resizeItem } from './prepare';
import { readItems } from './read';
import { refreshForArrivals } from './refresh';
import { finishItem, sendItem } from './send';
import * as setbacks from './setbacks';
import { applyUpdate, queue, shown, showNow } from './state';
import { loadItem, loadItems } from './store';
import { exclusively, hearOtherTabs, whenFree } from './tabs';
import { forgetUplink } from './uplink';

const SEND_SLOTS = 3;
const FINISH_SLOTS = 2;
const FILES_PER_READ = 250;
const OTHER_TAB_MS = 1_000;
/** Resizing replaces an original, and gets through a batch in about this time. */
const COPY_AFTER_MS = 5_000;
/** The device is probably full. */
const COPY_AGAIN_MS = 60_000;

const STEPS = { resize: resizeItem, send: sendItem, finish: finishItem };

type Job = { step: Step | 'copy'; stop: AbortController };

const busy = new Map<string, Job>();
let online = true;
let copyFrom = 0;
let alarm: ReturnType<typeof setTimeout> | undefined;

const running = (step: Job['step']) =>
  new Set([...busy.values()].filter((job) => job.step === step)).size;

async function occupy(items: QueueItem[], step: Job['step'], work: (job: Job) => Promise<unknown>) {
  const job = { step, stop: new AbortController() };
  for (const { id } of items) busy.set(id, job);
  await work(job).catch(() => items.forEach(({ id }) => setbacks.setBack(id)));
  for (const { id } of items) busy.delete(id);
  advance();
  if (busy.size === 0) showNow();
}

async function attempt(known: QueueItem, step: keyof typeof STEPS, signal: AbortSignal) {
  // Storage has the last word: another tab may have got here first.
  const item = await loadItem(known);
  if (signal.aborted) return;
  if (!item) return applyUpdate({ changed: [[known.id, { ...NOT_KEPT, copy: 'none' }]] });
  if (stepOf(item) !== step) return applyUpdate({ added: [item] });
  try {
    await STEPS[step](item, signal);
    setbacks.noteSuccess(item.id, step);
  } catch (error) {
    if (!signal.aborted) await setbacks.handleFailure(item, step, error);
  }
}

function start(step: keyof typeof STEPS, candidates: QueueItem[], slots: number) {
  for (const item of candidates.slice(0, Math.max(0, slots - running(step)))) {
    void occupy([item], step, async ({ stop }) => {
      const ran = await exclusively(item.id, () => attempt(item, step, stop.signal));
      if (!ran) setbacks.setBack(item.id, () => OTHER_TAB_MS);
    });
  }
}

type IsFree = (item: QueueItem) => boolean;

/** Reading is quick and tells screens where a photo belongs, so all of it comes first. */
function prepare(items: QueueItem[], isFree: IsFree, now: number) {
  if (running('read') > 0) return;
  const unread = needing('read', items).filter(isFree).slice(0, FILES_PER_READ);
  if (unread.length > 0) {
    copyFrom = now + COPY_AFTER_MS;
    return void occupy(unread, 'read', () => whenFree('reading', () => readItems(unread)));
  }
  if (running('resize') < imageSlots)
    start('resize', toResize(items, isAwaited).filter(isFree), imageSlots);

  if (now < copyFrom || running('copy') > 0) return;
  const picked = items.filter((item) => item.copy === 'none' && pickedContent(item.id));
  const copies = toCopy(items, picked.filter(isFree));
  const pause = () => (copyFrom = Date.now() + COPY_AGAIN_MS);
  if (copies.length > 0) void occupy(copies, 'copy', () => copyItems(copies).catch(pause));
}

/** An image takes the line only while no photo waits to be shown, and shares it with those to come. */
function send(items: QueueItem[], isFree: IsFree) {
  if (running('send') < SEND_SLOTS)
    start('send', toSend(items, setbacks.hasFailedBefore).filter(isFree), SEND_SLOTS);
  if (running('send') > 0) return;
  const moreToCome = items.some((item) => albumOf(item) !== null && stepOf(item) === 'resize');
  start('finish', toFinish(items).filter(isFree), moreToCome ? 1 : FINISH_SLOTS);
}

function advance(): void {
  const { items } = queue.getState();
  const now = Date.now();
  const isFree: IsFree = (item) =>
    isAtHand(item) && !busy.has(item.id) && setbacks.isDue(item.id, now);
  prepare(items, isFree, now);
  if (online && !setbacks.inOutage(now)) send(items, isFree);

  clearTimeout(alarm);
  const soonest = [copyFrom, ...setbacks.waitEnds()]
    .filter((end) => end > now)
    .reduce((a, b) => Math.min(a, b), Infinity);
  if (items.length > 0 && soonest < Infinity) alarm = setTimeout(advance, soonest - now);
}

function stopRemoved(items: QueueItem[]) {
  const ids = new Set(items.map(({ id }) => id));
  for (const [id, { stop }] of busy) if (!ids.has(id)) stop.abort();
  setbacks.keepSetbacksOf(ids);
}

/** Ends every wait, for when the connection has changed or the app is back in front. */
export function resume(isOnline: boolean): void {
  if (online !== isOnline) forgetUplink();
  online = isOnline;
  setbacks.endWaits();
  advance();
}

/** Returns the function that stops it. What is left stays stored for the account's next time. */
export function runQueue(accountId: string): () => void {
  let started = true;
  const unsubscribe = queue.subscribe(({ items }, before) => {
    if (items.length < before.items.length) stopRemoved(items);
    advance();
    refreshForArrivals();
  });
  queue.setState({ accountId, items: [] });
  hearOtherTabs((update) => {
    applyUpdate(update);
    watchForLost(update.added ?? []);
  });
  void loadItems(accountId)
    .then((stored) => {
      if (!started) return;
      const known = new Set(queue.getState().items.map(({ id }) => id));
      const added = stored.filter(
        ({ id, storedFormat }) => storedFormat === STORED_FORMAT && !known.has(id),
      );
      applyUpdate({ added });
      watchForLost(added);
    })
    .finally(() => {
      showNow();
      shown.setState({ loaded: started });
    });

  return () => {
    started = false;
    queue.setState({ accountId: null, items: [] });
    unsubscribe();
    showNow();
    shown.setState({ loaded: false, lost: [] });
  };
}
