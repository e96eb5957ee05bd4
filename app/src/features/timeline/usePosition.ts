// Where the reader is in the timeline, and how to move them. The position is kept outside React,
// so that scrolling redraws the day bar and the scrubber and never the list.

import type { FlashListRef } from '@shopify/flash-list';
import { hasPhotos, isLocated } from '@travel-memory/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { DAY_BAR_HEIGHT } from './rowContext';
import { rowIndexOf, type Row } from './rows';

/** Null while the header is in view. */
export type Position = StoreApi<{ row: Row | null }>;

/** The stop that is being read is the one this far down the window. */
const READING_LINE = 0.4;

const STILL_FRAMES = 8;
const MOST_FRAMES = 90;

/** A row, and how far below the top it should come to rest. */
type Jump = { index: number; margin: number };

function rowIndexAt(list: FlashListRef<Row>, depth: number): number {
  const y = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + depth;
  let index = Math.max(0, list.getFirstVisibleIndex());
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= y) index++;
  return index;
}

/**
 * Rows that were never drawn have guessed heights, so the place of a far row moves as its
 * neighbours are measured. This goes there on every frame until it stands still. The list's own
 * `scrollToIndex` stops short of that, and is too slow to follow a finger.
 */
function chase(list: FlashListRef<Row>, { index, margin }: Jump, onArrival: () => void) {
  let [frames, stillFrames, last] = [0, 0, NaN];
  let frame = 0;
  (function step() {
    const offset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0) - margin;
    // On a slow device, frames pass before the list has drawn where it was sent.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    stillFrames = offset === last && startIndex <= index && index <= endIndex ? stillFrames + 1 : 0;
    last = offset;
    list.scrollToOffset({ offset, animated: false });
    if (stillFrames < STILL_FRAMES && ++frames < MOST_FRAMES) frame = requestAnimationFrame(step);
    else onArrival();
  })();
  return () => cancelAnimationFrame(frame);
}

export function usePosition(rows: Row[], onRead?: (photoId: string | undefined) => void) {
  const list = useRef<FlashListRef<Row>>(null);
  const [position] = useState<Position>(() => createStore(() => ({ row: null })));
  const jumping = useRef<{ cancel: () => void; quiet: boolean }>(undefined);
  /** What was gone to, until the reader scrolls. A fresh answer can move it, or first bring it. */
  const held = useRef<string>(undefined);
  useEffect(() => () => jumping.current?.cancel(), []);

  const moves = useMemo(() => {
    function jump(target: Jump, quiet = false) {
      if (!list.current || target.index < 0) return;
      jumping.current?.cancel();
      const cancel = chase(list.current, target, () => (jumping.current = undefined));
      jumping.current = { cancel, quiet };
    }

    function locate() {
      const view = list.current;
      if (!view) return;
      const inHeader =
        rows.length === 0 || view.getAbsoluteLastScrollOffset() < view.getFirstItemOffset() - 1;
      const row = (!inHeader && rows[rowIndexAt(view, DAY_BAR_HEIGHT / 2)]) || null;
      if (row !== position.getState().row) position.setState({ row });
      if (!onRead || jumping.current?.quiet) return;
      const read = row && rows[rowIndexAt(view, view.getWindowSize().height * READING_LINE)];
      const photo = read && hasPhotos(read.entry) ? read.entry.photos.find(isLocated) : undefined;
      if (!row || photo) onRead(photo?.id);
    }

    return {
      locate,
      onScroll() {
        if (!jumping.current) held.current = undefined;
        locate();
      },
      toDay(dayIndex: number) {
        held.current = undefined;
        jump({
          index: rows.findIndex((row) => row.kind === 'day' && row.dayIndex === dayIndex),
          margin: 0,
        });
      },
      /** Whoever asks already knows which photo is being read, and is not told again. */
      toPhoto(photoId: string) {
        held.current = photoId;
        jump({ index: rowIndexOf(rows, photoId), margin: DAY_BAR_HEIGHT + 8 }, true);
      },
      toTop: () => list.current?.scrollToTop({ animated: false }),
    };
  }, [rows, onRead, position]);

  // New rows can put another day under the reader.
  useEffect(() => {
    if (held.current) moves.toPhoto(held.current);
    if (position.getState().row) moves.locate();
  }, [moves, position]);

  return { list, position, ...moves };
}
