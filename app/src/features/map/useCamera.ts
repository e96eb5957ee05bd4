// Steers a map. It shows the whole route until someone moves it, and then stays where they put it.

import type { Camera, LatLng, Size } from '@travel-memory/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  frameCluster,
  frameRoute,
  isOnLeft,
  isSameView,
  isWellInView,
  withinZooms,
  WORLD,
} from './framing';
import type { Plot } from './plot';

/** `fallback` is for a map with no route. */
export function useCamera(plot: Plot, fallback = WORLD) {
  const [size, setSize] = useState<Size | null>(null);
  const [target, setTarget] = useState<Camera | null>(null);
  // Not state: the map reports every pan, and nothing else needs to be drawn again for one.
  const view = useRef<{ size?: Size; current?: Camera; whole?: Camera }>({});

  const steer = useMemo(() => {
    function go(camera: Camera) {
      view.current.current = camera;
      setTarget({ ...camera });
    }
    return {
      go,
      onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        // A hidden map has no size, and keeps its view for when it is shown again.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      },
      onMoved(camera: Camera) {
        view.current.current = camera;
      },
      /** The next route is shown whole, wherever the map has been moved to. */
      startOver() {
        view.current.current = undefined;
      },
      showWhole() {
        if (view.current.whole) go(view.current.whole);
      },
      zoomBy(steps: number) {
        const { current } = view.current;
        if (current) go({ ...current, zoom: withinZooms(Math.round(current.zoom) + steps) });
      },
      /** Pans only when the position is out of view, unless `minZoom` asks for a closer look. */
      reveal({ lat, lng }: LatLng, minZoom = 0) {
        const { current, size: known } = view.current;
        if (minZoom === 0 && (!current || !known || isWellInView({ lat, lng }, current, known)))
          return;
        go({ centre: { lat, lng }, zoom: Math.max(minZoom, current?.zoom ?? 0) });
      },
      isOnLeft: (at: LatLng) => !!view.current.current && isOnLeft(at, view.current.current),
      /** Says whether there was a closer view to go to. */
      zoomInto(photos: LatLng[]): boolean {
        const { current, size: known } = view.current;
        const closer = current && known && frameCluster(photos, current, known);
        if (closer) go(closer);
        return !!closer;
      },
    };
  }, []);

  useEffect(() => {
    if (!size) return;
    const { current, whole: before } = view.current;
    const whole = frameRoute(plot, size) ?? fallback;
    const untouched = !current || (before && isSameView(current, before));
    view.current = { size, whole };
    steer.go(untouched ? whole : current);
  }, [plot, size, fallback, steer]);

  return { size, target, steer };
}

export type MapCamera = ReturnType<typeof useCamera>;
