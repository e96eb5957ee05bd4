// Links timeline and map: which is in front, and what each asks the other to show.

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Routes } from '../../navigation/routes';
import type { TimelineControls } from '../timeline';

export type JourneyView = 'timeline' | 'map';

/** Outside React, so that scrolling the timeline redraws only the map. */
export type MapFocus = StoreApi<{ photoId?: string; closeUp: number | false }>;

const NO_FOCUS = { photoId: undefined, closeUp: false } as const;

/** A new number each time, so that asking for the same photo again zooms in again. */
const closeUpOn = (photoId: string) => ({ photoId, closeUp: Date.now() });

type Options = {
  view: JourneyView;
  /** Asked for by a link or by the viewer. It is shown once, when `ready`. */
  photoId?: string;
  ready: boolean;
  sideBySide: boolean;
};

export function useLink({ view, photoId, ready, sideBySide }: Options) {
  const navigation = useNavigation<NavigationProp<Routes, 'Trail'>>();
  const timeline = useRef<TimelineControls>(null);
  const [focus] = useState<MapFocus>(() => createStore(() => NO_FOCUS));

  const link = useMemo(() => {
    const setView = (next: JourneyView) => {
      if (next === 'timeline') focus.setState(NO_FOCUS);
      navigation.setParams({ view: next === 'map' ? next : undefined });
    };
    return {
      setView,
      showOnMap(id: string) {
        focus.setState(closeUpOn(id));
        if (!sideBySide) setView('map');
      },
      showInTimeline(id: string) {
        setView('timeline');
        timeline.current?.showPhoto(id);
      },
      // They follow each other only while both are in view. Otherwise each keeps its position.
      ...(sideBySide && {
        onRead(id?: string) {
          if (id !== focus.getState().photoId) focus.setState({ photoId: id, closeUp: false });
        },
        onMapMove: (id: string) => timeline.current?.follow(id),
      }),
    };
  }, [navigation, focus, sideBySide]);

  useEffect(() => {
    if (!photoId || !ready) return;
    focus.setState(view === 'map' ? closeUpOn(photoId) : { photoId, closeUp: false });
    if (view === 'timeline') timeline.current?.showPhoto(photoId);
    navigation.setParams({ photoId: undefined });
  }, [photoId, ready, view, focus, navigation]);

  return { timeline, focus, ...link };
}
