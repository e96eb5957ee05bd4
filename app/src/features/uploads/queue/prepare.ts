// What happens to an original on the device once it has been read: copying it, and resizing it.

import { fingerprint, resize } from '../images/process';
import { Refusal, type Content } from '../images/types';
import type { Part, QueueItem } from './item';
import { pickedContent } from './picked';
import { commit, commitAll } from './state';
import { changeItems, loadFile } from './store';

/** A photo that takes the app down must not do so at every start. */
const MOST_BROKEN_RESIZES = 3;

export async function storedFile(item: QueueItem, part: Part): Promise<Content> {
  const content = await loadFile(item, part);
  if (!content) throw new Refusal('notKept');
  return content;
}

export const originalOf = async (item: QueueItem): Promise<Content> =>
  pickedContent(item.id) ?? storedFile(item, 'original');

export const copyItems = (items: QueueItem[]): Promise<void> =>
  commitAll(
    items.map((item) => [item, { copy: 'original' }, { original: pickedContent(item.id) }]),
  );

export async function resizeItem(item: QueueItem): Promise<void> {
  const { encoding, brokenResizes } = item;
  if (!encoding || brokenResizes >= MOST_BROKEN_RESIZES) throw new Refusal('tooHeavy');
  const original = await originalOf(item);
  const sha256 = item.meta.sha256 ?? (await fingerprint(original, encoding.format));
  // Only a copy is there to be tried again at the next start.
  const countBroken = async (count: number) =>
    item.copy === 'original' && changeItems([[item, { brokenResizes: count }]]);
  await countBroken(brokenResizes + 1);
  const { image, thumb, ...size } = await resize(original, encoding).catch(async (error) => {
    await countBroken(brokenResizes);
    throw error;
  });
  const change = { ...size, copy: 'resized', meta: { sha256 } } as const;
  await commit(item, change, { image, thumb, original: null }).catch(() => {
    throw new Refusal('notKept');
  });
}
