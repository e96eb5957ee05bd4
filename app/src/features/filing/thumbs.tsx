// The pictures of a proposal, which come from the upload queue's own copies.

import {
  automaticCover,
  chosenCover,
  coverCandidates,
  type CoverChoices,
  type CoveredLayer,
} from '@travel-memory/core';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { storedPicture } from '../corrections';
import { QueuedThumb, useJudging, useScores, type QueueItem } from '../uploads';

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

/** The chosen cover, or else the one that the layer will get. Without a size, it fills its parent. */
export function CoverThumb({ layer, size }: { layer: CoveredLayer; size?: number }) {
  const { byId } = use(Source);
  const scores = useScores();
  const candidates = coverCandidates(layer, scores).flatMap((id) => byId.get(id) ?? []);
  useJudging(candidates);
  const cover =
    byId.get(useChosenCover(layer) ?? automaticCover(layer, scores) ?? '') ?? candidates[0];
  return cover ? <QueuedThumb item={cover} size={size} /> : null;
}
