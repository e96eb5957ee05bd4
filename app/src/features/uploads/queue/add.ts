// Takes picked files into the queue.

import { limits, timeInName } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { DateTime } from 'luxon';
import { inSlices, mapInTurns, nextTurn } from '../../../services/turns';
import type { Content, Reason } from '../images/types';
import { areQuickToKeep, releasePicked } from '../pick/copies';
import type { PickedFile } from '../pick/types';
import { forgetItems, noteIntake } from './actions';
import { NOT_KEPT, STORED_FORMAT, type Destination, type QueueItem } from './item';
import { holdPicked } from './picked';
import { announce, applyUpdate, commit, queue, showNow } from './state';
import { deleteItems, loadFile, saveItems } from './store';
import { tellOtherTabs, whileCopying } from './tabs';

type Placing = Pick<QueueItem, 'accountId' | 'destination' | 'order' | 'pickId'>;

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
    bytes: file.bytes,
    state: reason ? 'failed' : 'reading',
    progress: 0,
    reason,
    meta: {
      clientId: id,
      fileDate: modified?.toJSDate().toISOString(),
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
  try {
    await saveItems(
      batch.map(({ item, original }) => [{ ...item, copy: 'original' }, { original }]),
    );
    announce({ changed: batch.map(({ item }) => [item.id, { copy: 'original' }]) });
  } catch {
    await Promise.all(batch.map(keepAlone));
  }
}

/** The records go first, so that a file that is never copied can still be named. */
const record = (items: QueueItem[]) =>
  mapInTurns(inSlices(items, limits.photosPerBatch), (added) => {
    // An item whose record is missing fails when its turn comes.
    saveItems(added.map((item) => [item, {}])).catch(() => undefined);
    tellOtherTabs({ added });
  });

/** Resolves with the waits for the files that are left to be copied later. */
async function takeIn(entries: Entry[], copyNow: boolean): Promise<Promise<void>[]> {
  const items = entries.map(({ item }) => item);
  const usable = entries.filter(({ item }) => !item.reason);
  await record(items);
  if (copyNow) {
    const copies = await mapInTurns(inSlices(usable, limits.photosPerBatch), (some) => [
      keep(some),
    ]);
    await Promise.all(copies.flat());
  }
  const { accountId, items: queued } = queue.getState();
  const ids = new Set(queued.map(({ id }) => id));
  const isCancelled = (item: QueueItem) => item.accountId === accountId && !ids.has(item.id);
  const cancelled = items.filter(isCancelled);
  if (cancelled.length > 0) {
    tellOtherTabs({ removed: cancelled.map(({ id }) => id) });
    await deleteItems(cancelled);
  }
  if (copyNow) return [];
  const waits = usable.flatMap(({ item, original }) =>
    original && !isCancelled(item) ? [holdPicked(item.id, original)] : [],
  );
  // The queue can now get at them.
  applyUpdate({});
  return waits;
}

/** Rows that asked for these very files to be picked again. */
function answeredBy(items: QueueItem[]): string[] {
  const keyOf = ({ name, bytes }: QueueItem) => `${bytes} ${name}`;
  const lost = queue
    .getState()
    .items.filter(({ reason, photoId }) => reason === 'notKept' && !photoId);
  const picked = new Set(lost.length > 0 ? items.map(keyOf) : []);
  return lost.filter((item) => picked.has(keyOf(item))).map(({ id }) => id);
}

/** Resolves once the files are in the queue. Storing them goes on after that. */
export async function addFiles(files: PickedFile[], destination: Destination): Promise<void> {
  const { accountId, items: before } = queue.getState();
  if (!accountId) return releasePicked(files);
  const first = Math.max(Date.now(), (before.at(-1)?.order ?? 0) + 1);
  const { zoneName } = DateTime.local();
  const pickId = randomUUID();
  const entries = await mapInTurns(files, (file, index) => ({
    item: itemFor(file, { accountId, destination, pickId, order: first + index }, zoneName),
    original: file.content,
  }));
  if (queue.getState().accountId !== accountId) return releasePicked(files);
  const added = entries.map(({ item }) => item);
  const answered = answeredBy(added);
  applyUpdate({ added });
  if (answered.length > 0) void forgetItems(answered);
  void whileCopying(pickId, async () => {
    await Promise.all(await noteIntake(takeIn(entries, areQuickToKeep(files))));
    releasePicked(files);
  });
  // Storing, drawing and opening the next screen each get a task, or the page would stall.
  await nextTurn();
  showNow();
  await nextTurn();
}
