// Takes picked files into the queue.

import { limits, timeInName } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { DateTime } from 'luxon';
import type { Content, Reason } from '../images/types';
import { releasePicked } from '../pick/copies';
import type { PickedFile } from '../pick/types';
import { NOT_KEPT, STORED_FORMAT, type Destination, type QueueItem } from './item';
import { announce, commit, queue, showNow } from './state';
import { loadFile, saveItems } from './store';
import { whileCopying } from './tabs';

type Placing = Pick<QueueItem, 'accountId' | 'destination' | 'order'>;

/** What rules a file out before it is worth copying. */
export function refusalOf({ bytes, mimeType, content }: PickedFile): Reason | null {
  if (bytes > limits.fileBytes) return mimeType.startsWith('video/') ? 'video' : 'tooLarge';
  return content ? null : 'notKept';
}

function itemFor(file: PickedFile, placing: Placing, deviceZone: string): QueueItem {
  const id = randomUUID();
  const reason = refusalOf(file);
  const modified = file.modifiedAt ? DateTime.fromMillis(file.modifiedAt) : null;
  return {
    storedFormat: STORED_FORMAT,
    id,
    ...placing,
    name: file.name,
    state: reason ? 'failed' : 'reading',
    progress: 0,
    reason,
    meta: {
      clientId: id,
      fileDate: modified?.toUTC().toISO(),
      deviceZone,
      nameTime: timeInName(file.name),
    },
    day: modified?.toISODate() ?? null,
    width: 0,
    height: 0,
    copy: 'none',
    pickerTags: file.pickerTags,
    sidecar: file.sidecar,
    brokenResizes: 0,
  };
}

type Entry = { item: QueueItem; original?: Content };

/** For when a batch could not be stored whole: one unreadable file must not cost the others. */
async function keepAlone({ item, original }: Entry): Promise<void> {
  try {
    // A phone moves the files one by one, so those before the bad one are in place.
    const kept = await loadFile(item, 'original');
    await commit(item, { copy: 'original' }, kept ? {} : { original });
  } catch {
    announce({ changed: [[item.id, NOT_KEPT]] });
  }
}

async function keep(batch: Entry[]): Promise<void> {
  const usable = batch.filter(({ item }) => !item.reason);
  // The records go first, so that a copy that is cut off still leaves a failed item to show for it.
  const [, copies] = await Promise.allSettled([
    saveItems(batch.map(({ item }) => [item, {}])),
    saveItems(usable.map(({ item, original }) => [{ ...item, copy: 'original' }, { original }])),
  ]);
  if (copies.status === 'rejected') await Promise.all(usable.map(keepAlone));
  else announce({ changed: usable.map(({ item }) => [item.id, { copy: 'original' }]) });
}

/** Shows the files at once, and resolves when the queue has its own copy of each. */
export async function addFiles(files: PickedFile[], destination: Destination): Promise<void> {
  const { accountId, items } = queue.getState();
  if (!accountId) return releasePicked(files);
  const first = Math.max(Date.now(), (items.at(-1)?.order ?? 0) + 1);
  const { zoneName } = DateTime.local();
  const batch = files.map((file, index) => ({
    item: itemFor(file, { accountId, destination, order: first + index }, zoneName),
    original: file.content,
  }));
  announce({ added: batch.map(({ item }) => item) });
  // Drawing fifty tiles and storing fifty files in one task would stall the page.
  setTimeout(showNow);
  await whileCopying(() => keep(batch));
  releasePicked(files);
}
