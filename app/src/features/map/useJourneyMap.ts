// The state of a journey's map: its filter, camera and replay, and how they follow the timeline.

import type { JourneyPhoto, Outline } from '@travel-memory/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { filtersOf, type MapFilter } from './filters';
import { STREET_ZOOM, TOWN_ZOOM } from './framing';
import { plotOf, type MapPhoto } from './plot';
import { useReplay } from './replay/useReplay';
import { useCamera } from './useCamera';

export type JourneyMapOptions = {
  photos: readonly JourneyPhoto[];
  outline: Outline;
  /** The map puts its cursor here, and pans if that is out of view. */
  focusPhotoId?: string;
  /** Also zooms in on the focus, and does so again for each new number. */
  closeUp?: number | false;
  /** Replay has moved on, or a day or a cluster was chosen. */
  onFocusChange?: (photoId: string) => void;
};

/** A photo with no location is stood in for by the last one before it that has one. */
function locatedAt(time: number, photos: MapPhoto[]): MapPhoto | undefined {
  return photos.findLast((photo) => photo.takenAt <= time) ?? photos[0];
}

export function useJourneyMap({
  photos,
  outline,
  focusPhotoId,
  closeUp,
  onFocusChange,
}: JourneyMapOptions) {
  const filters = useMemo(() => filtersOf(photos, outline), [photos, outline]);
  const [filterKey, setFilterKey] = useState<string>();
  const filter = filters.find(({ key }) => key === filterKey);
  const shown = filter?.photos ?? photos;
  const plot = useMemo(() => plotOf(shown), [shown]);
  const camera = useCamera(plot);
  const { steer } = camera;

  const replay = useReplay(plot.photos, (photo) => {
    steer.reveal(photo);
    onFocusChange?.(photo.id);
  });

  const follow = useEffectEvent(() => {
    const focus = photos.find((photo) => photo.id === focusPhotoId);
    // While it plays, the timeline is following the map and not the other way round.
    if (!focus || (replay.playing && !closeUp)) return;
    const inFilter = shown.includes(focus);
    if (!inFilter && !closeUp) return;
    const { pins, photos: route } = inFilter ? plot : plotOf(photos);
    // Only "Show on map" leaves the route for a pin beside it.
    const photo =
      (closeUp ? pins : route).find(({ id }) => id === focus.id) ?? locatedAt(focus.takenAt, route);
    if (!photo) return;
    if (!inFilter) setFilterKey(undefined);
    replay.pause();
    replay.show(photo.id);
    steer.reveal(
      photo,
      closeUp ? (photo.placeHidden || photo.stalePin ? TOWN_ZOOM : STREET_ZOOM) : 0,
    );
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- a new focus is an event from outside
  useEffect(() => follow(), [focusPhotoId, closeUp]);

  function setFilter(chosen?: MapFilter) {
    replay.pause();
    replay.show(undefined);
    if (chosen === filter) steer.showWhole();
    else steer.startOver();
    setFilterKey(chosen?.key);
    if (chosen) onFocusChange?.(chosen.photos[0]!.id);
  }

  return { filters, filter, setFilter, shown, plot, camera, replay };
}
