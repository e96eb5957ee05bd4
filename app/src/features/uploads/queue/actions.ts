// What a person does to queued photos: file, retry and remove them.

import type { UploadMeta } from '@travel-memory/core';
import { cancelRequests } from '../../../services/cancellations';
import { inSlices, mapInTurns } from '../../../services/turns';
import {
  albumOf,
  draftOf,
  isHeld,
  mayHaveArrived,
  needsAlbum,
  remedyFor,
  retryDestination,
  type Change,
  type QueueItem,
} from './item';
import { letGoAll } from './picked';
import { announce, queue, showNow, type ItemChange } from './state';
import { changeItems, deleteItems, loadItems } from './store';

/** So many are written without holding up the screen. A batch of fifty changes as one. */
const ITEMS_PER_WRITE = 100;

const deleteAll = (items: QueueItem[]) => mapInTurns(inSlices(items, ITEMS_PER_WRITE), deleteItems);

export async function changeEach(changeOf: (item: QueueItem) => Change | null): Promise<void> {
  const changes = queue.getState().items.flatMap((item): ItemChange[] => {
    const change = changeOf(item);
    return change ? [[item, change]] : [];
  });
  await mapInTurns(inSlices(changes, ITEMS_PER_WRITE), changeItems);
  announce({ changed: changes.map(([{ id }, change]) => [id, change]) });
  showNow();
}

const emptiedListeners = new Set<(draftId: string) => unknown>();

/** For when a draft's last photo is removed or given to another. Returns the function that stops it. */
export function onDraftEmptied(listener: (draftId: string) => unknown): () => void {
  emptiedListeners.add(listener);
  return () => void emptiedListeners.delete(listener);
}

async function tellOfEmptiedDrafts(taken: QueueItem[]): Promise<void> {
  const inUse = new Set(queue.getState().items.filter(isHeld).map(draftOf));
  for (const draftId of new Set(taken.map(draftOf))) {
    if (draftId === null || inUse.has(draftId)) continue;
    for (const listener of emptiedListeners) await listener(draftId);
  }
}

function chosenItems(ids: string[]): QueueItem[] {
  const chosen = new Set(ids);
  return queue.getState().items.filter(({ id }) => chosen.has(id));
}

const afresh = (item: QueueItem): Change => ({
  state: item.encoding ? 'queued' : 'reading',
  reason: null,
  brokenResizes: 0,
});

/** Gives held photos their albums in this trail, which starts their uploads. */
export const fileItems = (
  albumIdByItemId: Record<string, string>,
  metaOf: (id: string) => Partial<UploadMeta>,
  trailId?: string,
): Promise<void> =>
  changeEach(({ id, state }) => {
    const albumId = albumIdByItemId[id];
    const unfiledIn = state === 'failed' ? trailId : undefined;
    return albumId ? { destination: { albumId }, meta: metaOf(id), unfiledIn } : null;
  });

/** Holds photos for a draft, among them any that their album refused. */
export async function holdItems(ids: string[], draftId: string): Promise<void> {
  const items = new Set(chosenItems(ids));
  await changeEach((item) =>
    items.has(item) ? { destination: { draftId }, ...(needsAlbum(item) && afresh(item)) } : null,
  );
  await tellOfEmptiedDrafts([...items]);
}

/** The server does so by itself. This makes the photos show under the album that is left. */
export const followMerge = (fromId: string, albumId: string): Promise<void> =>
  changeEach((item) => (albumOf(item) === fromId ? { destination: { albumId } } : null));

export function retryItems(ids: string[]): Promise<void> {
  const chosen = new Set(ids);
  return changeEach((item) => {
    if (!chosen.has(item.id) || remedyFor(item) !== 'retry') return null;
    return { ...afresh(item), destination: retryDestination(item), unfiledIn: undefined };
  });
}

/** Takes them off the screen, and stops any that is being sent. They are still stored. */
function takeOut(ids: string[]): QueueItem[] {
  const items = chosenItems(ids);
  announce({ removed: ids });
  showNow();
  return items;
}

/** The photos end up absent, whatever the server has received of them. */
export async function discardItems(ids: string[]): Promise<void> {
  const items = takeOut(ids);
  await cancelRequests(items.filter(mayHaveArrived).map(({ id }) => id));
  await tellOfEmptiedDrafts(items);
  await deleteAll(items);
}

/** Only the queue's record of them goes. */
export async function forgetItems(ids: string[]): Promise<void> {
  await deleteAll(takeOut(ids));
}

let intakes: Promise<unknown> = Promise.resolve();

/** Signing out waits for a pick that is still being stored, or it would leave the rest behind. */
export function noteIntake<Result>(intake: Promise<Result>): Promise<Result> {
  intakes = Promise.allSettled([intakes, intake]).then(() => undefined);
  return intake;
}

/** For signing out, by when the account's queue has stopped. */
export async function wipeQueue(accountId: string): Promise<void> {
  await intakes;
  letGoAll();
  await deleteAll(await loadItems(accountId));
}
