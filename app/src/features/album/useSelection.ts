// Which of an album's photos are selected. Only those that the user may change can be.

import type { JourneyPhoto } from '@travel-memory/core';
import { useCallback, useMemo, useRef, useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

const NONE: ReadonlySet<string> = new Set();

export function useSelection(photos: JourneyPhoto[], mayChange: (photo: JourneyPhoto) => boolean) {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const lastToggled = useRef<string>(undefined);
  const eligible = useMemo(() => photos.filter(mayChange), [photos, mayChange]);
  // A photo that someone else has moved or deleted meanwhile drops out.
  const chosen = useMemo(() => eligible.filter(({ id }) => ids?.has(id)), [eligible, ids]);

  /** Selects all of them, or if they all were selected, none of them. */
  const toggleAll = useCallback(
    (group: JourneyPhoto[]) =>
      setIds((before) => {
        const own = group.filter(mayChange);
        const after = new Set(before);
        if (own.every(({ id }) => after.has(id))) for (const { id } of own) after.delete(id);
        else for (const { id } of own) after.add(id);
        return after;
      }),
    [mayChange],
  );

  /** With `extend`, takes in every photo since the last one that was toggled. */
  const toggle = useCallback(
    (photo: JourneyPhoto, extend = false) => {
      const here = eligible.indexOf(photo);
      const there = extend ? eligible.findIndex(({ id }) => id === lastToggled.current) : -1;
      lastToggled.current = photo.id;
      toggleAll(
        there < 0 ? [photo] : eligible.slice(Math.min(here, there), Math.max(here, there) + 1),
      );
    },
    [eligible, toggleAll],
  );

  const start = useCallback(() => setIds(NONE), []);
  const end = useCallback(() => {
    lastToggled.current = undefined;
    setIds(undefined);
  }, []);

  return useMemo(
    () => ({
      active: !!ids,
      ids: ids ?? NONE,
      eligible,
      chosen,
      mayChange,
      toggle,
      toggleAll,
      start,
      end,
    }),
    [ids, eligible, chosen, mayChange, toggle, toggleAll, start, end],
  );
}
