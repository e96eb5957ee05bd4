// Walks along a route: rests at a photo, travels to the next, and can be paused or sent anywhere.

import { isLongHop, positionAlong } from '@travel-memory/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand';
import type { MapPhoto } from '../plot';
import type { Cursor } from '../surface/types';

const REST_MS = 700;
const WALK_MS = 500;
const FLIGHT_MS = 1600;
/** A long trail shows only every so many photos, so that its replay ends within two minutes. */
const MAX_RESTS = 80;

export const createCursor = (): Cursor => createStore(() => ({ at: null }));

/** `onArrive` hears of each photo that playing or seeking reaches, but not of `show`. */
export function useReplay(photos: MapPhoto[], onArrive: (photo: MapPhoto) => void) {
  const [cursor] = useState(createCursor);
  // By id, so that the place is kept when photos are added or filtered.
  const [{ currentId, touring }, setCurrent] = useState<{ currentId?: string; touring?: true }>({});
  const [playing, setPlaying] = useState(false);
  const index = photos.findIndex((photo) => photo.id === currentId);
  const last = photos.length - 1;
  const next = Math.min(last, index + Math.ceil(photos.length / MAX_RESTS));

  function seek(to: number) {
    const photo = photos[to];
    if (!photo) return;
    setCurrent({ currentId: photo.id, touring: true });
    if (to === last) setPlaying(false);
    onArrive(photo);
  }
  const arrive = useEffectEvent(seek);

  useEffect(() => {
    cursor.setState({ at: index < 0 ? null : positionAlong(photos, index) });
    if (!playing || index < 0) return;
    const travelMs = isLongHop(photos[index]!, photos[next]!) ? FLIGHT_MS : WALK_MS;
    const leavesAt = Date.now() + REST_MS;
    let frame = requestAnimationFrame(function step() {
      const share = (Date.now() - leavesAt) / travelMs;
      if (share >= 1) return arrive(next);
      const eased = (1 - Math.cos(share * Math.PI)) / 2;
      if (share > 0) cursor.setState({ at: positionAlong(photos, index + (next - index) * eased) });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [cursor, photos, index, next, playing]);

  return {
    cursor,
    index: Math.max(0, index),
    current: photos[index],
    upcoming: photos[next],
    playing: playing && index >= 0,
    /** Whether play or the slider put the cursor where it is. */
    touring,
    // The timeline echoes each photo that the replay reaches, which must not end the tour.
    show: (id?: string) => setCurrent((now) => (now.currentId === id ? now : { currentId: id })),
    seek,
    pause: () => setPlaying(false),
    /** Pauses, and puts the photo in the corner away. */
    stop() {
      setPlaying(false);
      setCurrent({ currentId });
    },
    play() {
      seek(index < 0 || index === last ? 0 : index);
      setPlaying(last > 0);
    },
  };
}

export type Replay = ReturnType<typeof useReplay>;
