// The photo in view between its two neighbours, which preloads them and costs the same for any
// number of photos. The library zooms and pans; a drag past the photo's edge turns or closes it.

import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { Slide } from './Slide';
import type { Position } from './usePosition';
import { largestScale, type Point, type Size } from './zoom';

export type StripControls = { zoomBy: (by: number, page?: Point) => void };

export type StripProps = {
  ref: Ref<StripControls>;
  position: Position;
  size: Size;
  /** The photo in view has loaded or failed, so its neighbours may load. */
  settled: boolean;
  onSettled: (photoId: string) => void;
  onTap: () => void;
  onClose: () => void;
};

const SWIPE_SHARE = 0.2;
const FLICK_PER_SECOND = 400;
const CLOSE_DISTANCE = 120;
/** How much of a drag shows when there is no photo on that side. */
const EDGE_DRAG = 0.3;
const GLIDE = { duration: 220 };

export default function GestureStrip({ ref, position, size, ...props }: StripProps) {
  const { settled, onSettled, onTap, onClose } = props;
  const { photos, photo, index, slot, goTo } = position;
  const { width, height } = size;
  const zoom = useRef<ResumableZoomRefType>(null);
  /** In widths of the stage, like `slot`. */
  const shown = useSharedValue(slot);
  const pull = useSharedValue(0);
  const zoomed = useSharedValue(false);
  const [hasPrevious, hasNext] = [index - 1 in photos, index + 1 in photos];

  useEffect(() => shown.set(withTiming(slot, GLIDE)), [shown, slot]);
  useEffect(() => {
    const inView = zoom.current;
    return () => inView?.reset(false);
  }, [photo.id, width, height]);

  useImperativeHandle(ref, () => ({
    zoomBy(by, page) {
      if (!zoom.current) return;
      const { scale, maxScale, translateX, translateY } = zoom.current.getState();
      const next = Math.min(maxScale, Math.max(1, scale * by));
      // What is under the pointer stays under it.
      const held = (at: number, moved: number) => at - ((at - moved) * next) / scale;
      const [x, y] = page ? [page.x - width / 2, page.y - height / 2] : [0, 0];
      zoom.current.setTransformState(
        { scale: next, translateX: held(x, translateX), translateY: held(y, translateY) },
        !page,
      );
    },
  }));

  function onOverPanning(x: number, y: number) {
    'worklet';
    const sideways = Math.abs(x) > Math.abs(y);
    const give = (x > 0 ? hasPrevious : hasNext) ? 1 : EDGE_DRAG;
    shown.set(slot - (sideways ? (x * give) / width : 0));
    pull.set(sideways || zoomed.get() ? 0 : Math.max(0, y));
  }

  function onPanEnd({ velocityX }: { velocityX: number }) {
    if (pull.get() > CLOSE_DISTANCE) return onClose();
    const dragged = shown.get() - slot;
    const step = Math.sign(dragged);
    const flicked = !zoomed.get() && -velocityX * step > FLICK_PER_SECOND;
    pull.set(withTiming(0, GLIDE));
    shown.set(withTiming(slot, GLIDE));
    if (flicked || Math.abs(dragged) > SWIPE_SHARE) goTo(index + step);
  }

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: -shown.get() * width }, { translateY: pull.get() }],
  }));

  return (
    <Animated.View testID="gestures" style={[StyleSheet.absoluteFill, moved]}>
      {[-1, 0, 1].map((step) => {
        const each = photos[index + step];
        const inView = step === 0;
        return (
          each && (
            <View
              key={each.id}
              aria-hidden={!inView}
              style={[styles.slot, size, { transform: [{ translateX: (slot + step) * width }] }]}>
              <ResumableZoom
                ref={inView ? zoom : undefined}
                extendGestures
                maxScale={largestScale(each, size)}
                onTap={onTap}
                onUpdate={({ scale }) => {
                  'worklet';
                  zoomed.set(scale > 1);
                }}
                onOverPanning={onOverPanning}
                onPanEnd={onPanEnd}>
                <Slide
                  photo={each}
                  stage={size}
                  inView={inView}
                  mayLoad={settled}
                  onSettled={onSettled}
                />
              </ResumableZoom>
            </View>
          )
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ slot: { position: 'absolute', overflow: 'hidden' } });
