// Reads the time and place of many photos at once, from the heads of their files.

import { group } from 'd3-array';
import { fingerprint, inspect } from '../images/process';
import { Refusal } from '../images/types';
import { draftOf, failure, NEW_TRAIL_DRAFT, withChange, type QueueItem } from './item';
import { pickedContent } from './picked';
import { originalOf } from './prepare';
import { applyUpdate, commitAll, queue, showNow, type ItemChange } from './state';
import { loadItem } from './store';

/** Without those that another tab has read meanwhile. */
async function stillUnread(batch: QueueItem[]): Promise<QueueItem[]> {
  const items = await Promise.all(
    batch.map(async (item) => (pickedContent(item.id) ? item : ((await loadItem(item)) ?? item))),
  );
  const read = items.filter(({ state }) => state !== 'reading');
  if (read.length > 0) applyUpdate({ added: read });
  return items.filter(({ state }) => state === 'reading');
}

async function readItem(item: QueueItem): Promise<ItemChange> {
  try {
    const beside = { picker: item.pickerTags, sidecar: item.sidecar };
    const { capture, width, height, ...encoding } = await inspect(await originalOf(item), beside);
    const day = capture.localTime?.slice(0, 10) ?? item.day;
    const facts = { meta: capture, day, width, height, encoding };
    return [item, { state: 'queued', ...facts, pickerTags: undefined, sidecar: undefined }];
  } catch (error) {
    if (error instanceof Refusal) return [item, ...failure(item, error.reason)];
    throw error;
  }
}

/**
 * A fingerprint takes the whole file, so most wait for their resizing. A proposal needs it now for a
 * photo that its trail may have already, and for two of the same size and clock.
 */
function toFingerprint(read: QueueItem[]): QueueItem[] {
  const isProposed = (item: QueueItem) => item.state === 'queued' && draftOf(item) !== null;
  const fresh = read.filter(isProposed);
  const clocks = new Set(fresh.map(({ meta }) => meta.localTime));
  const earlier = queue
    .getState()
    .items.filter((item) => clocks.has(item.meta.localTime) && isProposed(item));
  const alike = group(
    [...earlier, ...fresh],
    (item) => `${draftOf(item)} ${item.bytes} ${item.meta.localTime}`,
  );
  return [...alike.values()]
    .flatMap((same) => same.filter((item) => same.length > 1 || draftOf(item) !== NEW_TRAIL_DRAFT))
    .filter(({ meta }) => !meta.sha256);
}

async function fingerprintItem(item: QueueItem): Promise<ItemChange[]> {
  try {
    const sha256 =
      item.encoding && (await fingerprint(await originalOf(item), item.encoding.format));
    return [[item, { meta: { sha256 } }]];
  } catch {
    // Resizing comes upon the same fault, and reports it.
    return [];
  }
}

export async function readItems(batch: QueueItem[]): Promise<void> {
  const changes = await Promise.all((await stillUnread(batch)).map(readItem));
  const read = changes.map(([item, change]) => withChange(item, change));
  const prints = (await Promise.all(toFingerprint(read).map(fingerprintItem))).flat();
  const printOf = new Map(prints.map(([{ id }, { meta }]) => [id, meta]));
  const ids = new Set(read.map(({ id }) => id));
  await commitAll([
    ...changes.map(([item, change, files]): ItemChange => {
      const meta = { ...change.meta, ...printOf.get(item.id) };
      return [item, { ...change, meta }, files];
    }),
    ...prints.filter(([{ id }]) => !ids.has(id)),
  ]);
  // A proposal is waiting for this.
  if (read.some(draftOf)) showNow();
}
