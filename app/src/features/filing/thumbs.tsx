// The pictures of a proposal, which come from the upload queue's own copies.

import type { ProposalPhoto } from '@travel-memory/core';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { QueuedThumb, type QueueItem } from '../uploads';

const Items = createContext<ReadonlyMap<string, QueueItem>>(new Map());

export function ThumbSource({ items, children }: PropsWithChildren<{ items: QueueItem[] }>) {
  const byId = useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
  return <Items value={byId}>{children}</Items>;
}

export const useQueueItem = (id: string) => use(Items).get(id);

/** Shows the cover of `photos`. Without a size, it fills its parent. */
export function CoverThumb({ photos, size }: { photos: ProposalPhoto[]; size?: number }) {
  const byId = use(Items);
  const items = photos.flatMap(({ id }) => byId.get(id) ?? []);
  const cover = items.find(({ width, height }) => width >= height) ?? items[0];
  return cover ? <QueuedThumb item={cover} size={size} /> : null;
}
