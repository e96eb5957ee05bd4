// Where photos are shown, and what the keyboard and the wheel do there.

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesktopInput } from './desktopInput';
import type { StripControls } from './GestureStrip';
import { Strip } from './Strip';
import type { Position } from './usePosition';
import type { Size } from './zoom';

type Props = { position: Position; size: Size; onTap: () => void; onClose: () => void };

const KEY_ZOOM = 1.5;

export function Stage({ position, size, onTap, onClose }: Props) {
  const { photos, photo, index, goTo } = position;
  const stage = useRef<View>(null);
  const strip = useRef<StripControls>(null);
  const [settledId, setSettledId] = useState<string>();

  useDesktopInput({
    stage,
    onWheel: (by, at) => strip.current?.zoomBy(by, at),
    keys: {
      ArrowLeft: () => goTo(index - 1),
      ArrowRight: () => goTo(index + 1),
      Home: () => goTo(0),
      End: () => goTo(photos.length - 1),
      '+': () => strip.current?.zoomBy(KEY_ZOOM),
      '-': () => strip.current?.zoomBy(1 / KEY_ZOOM),
      Escape: onClose,
    },
  });

  return (
    <View ref={stage} style={[styles.stage, size]}>
      <Strip
        ref={strip}
        position={position}
        size={size}
        settled={settledId === photo.id}
        onSettled={setSettledId}
        onTap={onTap}
        onClose={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    overflow: 'hidden',
  },
});
