// Where the reader is in the timeline, and how to move them. The position is kept outside React,
// so that scrolling redraws the day bar and the scrubber and never the list.

import type { FlashListRef } from '@shopify/flash-list';
import { isLocated } from '@travel-memory/core';
import { useMemo, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { DAY_BAR_HEIGHT } from './reading';
import { rowIndexOfPhoto, type Row } from './rows';

/** Null while the header is in view. */
export type Position = StoreApi<{ row: Row | null }>;

/** The stop that is being read is the one this far down the window. */
const READING_LINE = 0.4;

type Jump = { index: number; viewOffset: number };

function rowIndexAt(list: FlashListRef<Row>, depth: number): number {
  const y = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + depth;
  let index = Math.max(0, list.getFirstVisibleIndex());
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= y) index++;
  return index;
}

export function usePosition(rows: Row[], onRead?: (photoId: string | undefined) => void) {
  const list = useRef<FlashListRef<Row>>(null);
  const [position] = useState<Position>(() => createStore(() => ({ row: null })));
  const jumps = useRef({ running: false, next: null as Jump | null, quiet: false });

  const moves = useMemo(() => {
    /** Two jumps at once would fight, so of those asked for meanwhile only the last is made. */
    async function jump(target: Jump, quiet = false) {
      const state = jumps.current;
      if (target.index < 0) return;
      Object.assign(state, { next: target, quiet });
      if (state.running) return;
      state.running = true;
      while (state.next) {
        const { next } = state;
        state.next = null;
        await list.current?.scrollToIndex(next);
      }
      Object.assign(state, { running: false, quiet: false });
    }

    return {
      onScroll() {
        const view = list.current;
        if (!view) return;
        const inHeader = view.getAbsoluteLastScrollOffset() < view.getFirstItemOffset() - 1;
        const row = (!inHeader && rows[rowIndexAt(view, DAY_BAR_HEIGHT / 2)]) || null;
        if (row !== position.getState().row) position.setState({ row });
        if (!onRead || jumps.current.quiet) return;
        const read = rows[rowIndexAt(view, view.getWindowSize().height * READING_LINE)];
        const photo = row && read?.stop.photos.find(isLocated);
        if (!row || photo) onRead(photo?.id);
      },
      toDay: (dayIndex: number) =>
        jump({
          index: rows.findIndex((row) => row.kind === 'day' && row.dayIndex === dayIndex),
          viewOffset: 0,
        }),
      /** Whoever asks already knows which photo is being read, and is not told again. */
      toPhoto: (photoId: string) =>
        jump({ index: rowIndexOfPhoto(rows, photoId), viewOffset: -DAY_BAR_HEIGHT - 8 }, true),
      toTop: () => list.current?.scrollToTop({ animated: false }),
    };
  }, [rows, onRead, position]);

  return { list, position, ...moves };
}
