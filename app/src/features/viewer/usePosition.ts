// Which photo is in view. It stays in view when a correction moves it, and gives way to the next
// when it is deleted.

import type { JourneyPhoto } from '@travel-memory/core';
import { useMemo, useState } from 'react';

export type Position = {
  photos: JourneyPhoto[];
  photo: JourneyPhoto;
  index: number;
  /** Counts the single steps taken, so that those slide and longer jumps do not. */
  slot: number;
  goTo: (index: number) => void;
};

export function usePosition(photos: JourneyPhoto[], firstId: string): Position | undefined {
  const [state, setState] = useState({ id: firstId, index: -1, slot: 0 });
  const found = useMemo(() => photos.findIndex(({ id }) => id === state.id), [photos, state.id]);
  const index = found >= 0 ? found : Math.min(state.index, photos.length - 1);
  const photo = photos[index];
  if (!photo) return undefined;
  if (photo.id !== state.id || index !== state.index) setState({ ...state, id: photo.id, index });

  function goTo(next: number) {
    const id = photos[next]?.id;
    const step = Math.abs(next - index) === 1 ? next - index : 0;
    if (id) setState({ id, index: next, slot: state.slot + step });
  }
  return { photos, photo, index, slot: state.slot, goTo };
}
