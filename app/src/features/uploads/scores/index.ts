// How good queued photos look, by the server's own rule. Only those that a screen asks for are judged.

import { lookOf, type Scores } from '@travel-memory/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { awaitThumb } from '../queue/awaited';
import type { QueueItem } from '../queue/item';
import { loadFile } from '../queue/store';
import { sampleOf } from './sample';

export const useScores = create<Scores>(() => ({}));

const asked = new Set<string>();
/** One at a time, so that a phone's screen stays quick. */
let turn = Promise.resolve();

async function scoreOf(item: QueueItem): Promise<number> {
  const thumb = await loadFile(item, 'thumb');
  return thumb ? lookOf(await sampleOf(thumb, item)).coverScore : 0;
}

/** Has these photos resized ahead of the others, and judges each as soon as it is. */
export function useJudging(items: QueueItem[]) {
  useEffect(() => {
    for (const item of items) {
      if (item.copy !== 'resized' || asked.has(item.id)) continue;
      asked.add(item.id);
      turn = turn
        .then(() => scoreOf(item))
        // A picture that cannot be read is no cover.
        .catch(() => 0)
        .then((score) => useScores.setState({ [item.id]: score }));
    }
    const waits = items.filter(({ id }) => !asked.has(id)).map(({ id }) => awaitThumb(id));
    return () => waits.forEach((end) => end());
  }, [items]);
}
