// The two steps that happen on the device: reading an item's metadata, and resizing it.

import { inspect, resize } from '../images/process';
import { Refusal, type Content } from '../images/types';
import type { Part, QueueItem } from './item';
import { commit } from './state';
import { changeItems, loadFile } from './store';

/** A photo that takes the app down must not do so at every start. */
const MOST_BROKEN_RESIZES = 3;

export async function storedFile(item: QueueItem, part: Part): Promise<Content> {
  const content = await loadFile(item, part);
  if (!content) throw new Refusal('notKept');
  return content;
}

export async function readItem(item: QueueItem): Promise<void> {
  const original = await storedFile(item, 'original');
  const beside = { picker: item.pickerTags, sidecar: item.sidecar };
  const { capture, sha256, width, height, ...encoding } = await inspect(original, beside);
  await commit(item, {
    state: 'queued',
    meta: { ...item.meta, ...capture, sha256 },
    day: capture.localTime?.slice(0, 10) ?? item.day,
    width,
    height,
    encoding,
    pickerTags: undefined,
    sidecar: undefined,
  });
}

export async function resizeItem(item: QueueItem): Promise<void> {
  const { encoding, brokenResizes } = item;
  if (!encoding || brokenResizes >= MOST_BROKEN_RESIZES) throw new Refusal('tooHeavy');
  const original = await storedFile(item, 'original');
  await changeItems([[item, { brokenResizes: brokenResizes + 1 }]]);
  const { image, thumb, ...size } = await resize(original, encoding).catch(async (error) => {
    await changeItems([[item, { brokenResizes }]]);
    throw error;
  });
  await commit(item, { ...size, copy: 'resized' }, { image, thumb, original: null }).catch(() => {
    throw new Refusal('notKept');
  });
}
