// The pictures of a proposal, which come from the upload queue's own copies.

import { chosenCover, type CoverChoices, type CoveredLayer } from '@travel-memory/core';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { storedPicture } from '../corrections';
import { QueuedThumb, type QueueItem } from '../uploads';

type Props = PropsWithChildren<{ items: QueueItem[]; covers: CoverChoices }>;

const Source = createContext({ byId: new Map<string, QueueItem>(), covers: [] as CoverChoices });

export function ThumbSource({ items, covers, children }: Props) {
  const source = useMemo(
    () => ({ byId: new Map(items.map((item) => [item.id, item])), covers }),
    [items, covers],
  );
  return <Source value={source}>{children}</Source>;
}

export const useQueueItem = (id: string) => use(Source).byId.get(id);

export const useChosenCover = (layer: CoveredLayer) => chosenCover(use(Source).covers, layer);

/** A picked photo, or one that the trail has already. It fills its parent. */
export function PhotoThumb({ id }: { id: string }) {
  const item = useQueueItem(id);
  return item ? <QueuedThumb item={item} /> : storedPicture({ id });
}

/** The chosen cover, or else a photo that has its picture already. Without a size, it fills its parent. */
export function CoverThumb({ layer, size }: { layer: CoveredLayer; size?: number }) {
  const { byId } = use(Source);
  const items = layer.photos.flatMap(({ id }) => byId.get(id) ?? []);
  const drawn = items.filter(({ copy }) => copy === 'resized');
  const cover =
    byId.get(useChosenCover(layer) ?? '') ??
    drawn.find(({ width, height }) => width >= height) ??
    drawn[0] ??
    items[0];
  return cover ? <QueuedThumb item={cover} size={size} /> : null;
}
