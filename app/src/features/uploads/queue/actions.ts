// What a person does to the queue: add, file, retry and remove photos.

import { limits, timeInName } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { DateTime } from 'luxon';
import type { Reason } from '../images/types';
import type { PickedFile } from '../pick/types';
import { needsAlbum, STORED_FORMAT, type Change, type Destination, type QueueItem } from './item';
import { announce, applyUpdate, queue, showNow } from './state';
import { changeItem, deleteItems, loadItems, saveItem } from './store';
import { whileCopying } from './tabs';

/** What rules a file out before it is worth copying. */
export function refusalOf({ bytes, mimeType, content }: PickedFile): Reason | null {
  if (bytes > limits.fileBytes) return mimeType.startsWith('video/') ? 'video' : 'tooLarge';
  return content ? null : 'notKept';
}

function itemFor(file: PickedFile, accountId: string, destination: Destination, order: number) {
  const id = randomUUID();
  const reason = refusalOf(file);
  const modified = file.modifiedAt ? DateTime.fromMillis(file.modifiedAt) : null;
  const item: QueueItem = {
    storedFormat: STORED_FORMAT,
    id,
    accountId,
    destination,
    order,
    name: file.name,
    state: reason ? 'failed' : 'reading',
    progress: 0,
    reason,
    meta: {
      clientId: id,
      fileDate: modified?.toUTC().toISO(),
      deviceZone: DateTime.local().zoneName,
      nameTime: timeInName(file.name),
    },
    day: modified?.toISODate() ?? null,
    width: 0,
    height: 0,
    copy: 'none',
    pickerTags: file.pickerTags,
    brokenResizes: 0,
  };
  return item;
}

async function keep(item: QueueItem, { content }: PickedFile): Promise<void> {
  const kept: QueueItem = item.reason ? item : { ...item, copy: 'original' };
  try {
    await saveItem(kept, item.reason ? {} : { original: content });
    // It may have been filed or removed meanwhile.
    const current = queue.getState().items.find(({ id }) => id === item.id);
    if (current) announce({ added: [{ ...current, copy: kept.copy }] });
  } catch {
    applyUpdate({ changed: [[item.id, { state: 'failed', reason: item.reason ?? 'notKept' }]] });
  }
}

/** Shows the files at once, and resolves when the queue has its own copy of each. */
export async function addFiles(files: PickedFile[], destination: Destination): Promise<void> {
  const { accountId, items } = queue.getState();
  if (!accountId) return;
  const first = Math.max(Date.now(), (items.at(-1)?.order ?? 0) + 1);
  const batch = files.map((file, index) => ({
    file,
    item: itemFor(file, accountId, destination, first + index),
  }));
  applyUpdate({ added: batch.map(({ item }) => item) });
  showNow();
  await whileCopying(() => Promise.all(batch.map(({ item, file }) => keep(item, file))));
}

async function changeItems(changeOf: (item: QueueItem) => Change | null): Promise<void> {
  const changes = queue.getState().items.flatMap((item) => {
    const change = changeOf(item);
    return change ? [{ item, change }] : [];
  });
  await Promise.all(changes.map(({ item, change }) => changeItem(item, change)));
  announce({ changed: changes.map(({ item, change }) => [item.id, change]) });
  showNow();
}

const afresh = (item: QueueItem): Change => ({
  state: item.encoding ? 'queued' : 'reading',
  reason: null,
  brokenResizes: 0,
});

/** Gives held photos their albums, which starts their uploads. */
export const fileItems = (albumIdByItemId: Record<string, string>): Promise<void> =>
  changeItems(({ id }) => {
    const albumId = albumIdByItemId[id];
    return albumId ? { destination: { albumId } } : null;
  });

/** Holds photos for a draft, among them any that their album refused. */
export function holdItems(ids: string[], draftId: string): Promise<void> {
  const chosen = new Set(ids);
  return changeItems((item) =>
    chosen.has(item.id)
      ? { destination: { draftId }, ...(needsAlbum(item) && afresh(item)) }
      : null,
  );
}

export const retryItems = (ids: string[]): Promise<void> =>
  changeItems((item) => (ids.includes(item.id) && item.copy !== 'none' ? afresh(item) : null));

/** Also stops any of them that is being sent. */
export async function discardItems(ids: string[]): Promise<void> {
  const chosen = new Set(ids);
  const items = queue.getState().items.filter(({ id }) => chosen.has(id));
  announce({ removed: ids });
  showNow();
  await deleteItems(items);
}

/** For signing out, by when the account's queue has stopped. */
export const wipeQueue = async (accountId: string): Promise<void> =>
  deleteItems(await loadItems(accountId));
