// Where photos are shown and swiped. It holds only the one in view and its two neighbours, which
// preloads them and costs the same for any number of photos.

import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useDesktopInput } from './desktopInput';
import { createMotion, type Scene } from './motion';
import { Slide } from './Slide';
import type { Position } from './usePosition';
import type { Size } from './zoom';

type Props = { position: Position; size: Size; onTap: () => void; onClose: () => void };

const KEY_ZOOM = 1.5;

export function Stage({ position, size, onTap, onClose }: Props) {
  const { photos, photo, index, slot, goTo } = position;
  const onStep = (by: number) => goTo(index + by);
  const canStep = (by: number) => index + by in photos;
  const scene: Scene = { stage: size, photo, slot, canStep, onStep, onTap, onClose };
  const [motion] = useState(() => createMotion(scene));
  const stage = useRef<View>(null);

  useLayoutEffect(() => motion.show(scene));
  useLayoutEffect(() => motion.unzoom(), [motion, photo.id, size.width, size.height]);
  useDesktopInput({
    stage,
    onWheel: motion.zoomBy,
    keys: {
      ArrowLeft: () => onStep(-1),
      ArrowRight: () => onStep(1),
      Home: () => goTo(0),
      End: () => goTo(photos.length - 1),
      '+': () => motion.zoomBy(KEY_ZOOM),
      '-': () => motion.zoomBy(1 / KEY_ZOOM),
      Escape: onClose,
    },
  });

  return (
    <View ref={stage} testID="stage" style={[styles.stage, size]} {...motion.handlers}>
      <Animated.View style={[styles.strip, { transform: [{ translateX: motion.values.strip }] }]}>
        {[-1, 0, 1].map((step) => {
          const each = photos[index + step];
          return (
            each && (
              <Slide
                key={each.id}
                photo={each}
                stage={size}
                slot={slot + step}
                motion={step === 0 ? motion.values : undefined}
              />
            )
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', overflow: 'hidden' },
  strip: { flex: 1, pointerEvents: 'none' },
});
