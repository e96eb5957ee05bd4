// What a person does to queued photos: file, retry and remove them.

import type { UploadMeta } from '@travel-memory/core';
import { cancelRequests } from '../../../services/cancellations';
import { mayHaveArrived, needsAlbum, type Change, type QueueItem } from './item';
import { announce, queue, showNow } from './state';
import { changeItems, deleteItems, loadItems } from './store';

export async function changeEach(changeOf: (item: QueueItem) => Change | null): Promise<void> {
  const changes = queue.getState().items.flatMap((item) => {
    const change = changeOf(item);
    return change ? [{ item, change }] : [];
  });
  await changeItems(changes.map(({ item, change }) => [item, change]));
  announce({ changed: changes.map(({ item, change }) => [item.id, change]) });
  showNow();
}

const afresh = (item: QueueItem): Change => ({
  state: item.encoding ? 'queued' : 'reading',
  reason: null,
  brokenResizes: 0,
});

/** Gives held photos their albums, which starts their uploads. */
export const fileItems = (
  albumIdByItemId: Record<string, string>,
  metaOf: (id: string) => Partial<UploadMeta>,
): Promise<void> =>
  changeEach(({ id, meta }) => {
    const albumId = albumIdByItemId[id];
    return albumId ? { destination: { albumId }, meta: { ...meta, ...metaOf(id) } } : null;
  });

/** Holds photos for a draft, among them any that their album refused. */
export function holdItems(ids: string[], draftId: string): Promise<void> {
  const chosen = new Set(ids);
  return changeEach((item) =>
    chosen.has(item.id)
      ? { destination: { draftId }, ...(needsAlbum(item) && afresh(item)) }
      : null,
  );
}

export const retryItems = (ids: string[]): Promise<void> =>
  changeEach((item) => (ids.includes(item.id) && item.copy !== 'none' ? afresh(item) : null));

/** Takes them off the screen, and stops any that is being sent. They are still stored. */
function takeOut(ids: string[]): QueueItem[] {
  const chosen = new Set(ids);
  const items = queue.getState().items.filter(({ id }) => chosen.has(id));
  announce({ removed: ids });
  showNow();
  return items;
}

/** The photos end up absent, whatever the server has received of them. */
export async function discardItems(ids: string[]): Promise<void> {
  const items = takeOut(ids);
  await cancelRequests(items.filter(mayHaveArrived).map(({ id }) => id));
  await deleteItems(items);
}

/** Only the queue's record of them goes. */
export const forgetItems = (ids: string[]): Promise<void> => deleteItems(takeOut(ids));

/** For signing out, by when the account's queue has stopped. */
export const wipeQueue = async (accountId: string): Promise<void> =>
  deleteItems(await loadItems(accountId));
