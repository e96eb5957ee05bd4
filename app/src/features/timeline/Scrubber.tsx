// A handle on the right edge that is dragged through the days, and names the one under the finger.

import type { StoryDay } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { TOUCH_SIZE, useColors } from '../../theme';
import { dayLabel } from './labels';
import { DAY_BAR_HEIGHT } from './rowContext';
import { handleStyle, stepping } from './handle';
import type { Position } from './usePosition';

type Props = { story: StoryDay[]; position: Position; onDay: (dayIndex: number) => void };

type Drag = { startY: number; startShare: number; share: number };

export function Scrubber({ story, position, onDay }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const current = useStore(position, ({ row }) => row?.dayIndex ?? 0);
  const inHeader = useStore(position, ({ row }) => row === null);
  const [travel, setTravel] = useState(0);
  const [drag, setDrag] = useState<Drag | null>(null);

  const last = story.length - 1;
  const share = drag?.share ?? Math.min(1, current / last);
  const dayIndex = Math.round(share * last);
  const day = story[dayIndex];
  const label = day && dayLabel(day);

  const move = ({ nativeEvent: { pageY } }: GestureResponderEvent) => {
    if (!drag) return;
    const next = Math.min(1, Math.max(0, drag.startShare + (pageY - drag.startY) / travel));
    setDrag({ ...drag, share: next });
    if (Math.round(next * last) !== dayIndex) onDay(Math.round(next * last));
  };

  return (
    <View
      style={styles.track}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.height - TOUCH_SIZE)}>
      {(!inHeader || drag) && (
        <View style={[styles.slider, { transform: [{ translateY: share * travel }] }]}>
          {drag && (
            <Text
              variant="labelLarge"
              style={[
                styles.bubble,
                { backgroundColor: colors.inverseSurface, color: colors.inverseOnSurface },
              ]}>
              {label}
            </Text>
          )}
          <View
            accessible
            role="slider"
            aria-label={t('timeline.scrubber')}
            aria-valuemin={1}
            aria-valuemax={story.length}
            aria-valuenow={dayIndex + 1}
            aria-valuetext={label}
            {...stepping((days) => onDay(Math.min(last, Math.max(0, dayIndex + days))))}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={({ nativeEvent }) => {
              setDrag({ startY: nativeEvent.pageY, startShare: share, share });
              // Keeps Android's own scrolling from taking the touch over.
              return true;
            }}
            onResponderMove={move}
            onResponderRelease={() => setDrag(null)}
            onResponderTerminate={() => setDrag(null)}
            style={[styles.target, handleStyle]}>
            <View style={[styles.handle, { backgroundColor: colors.inverseSurface }]}>
              <Icon source="unfold-more-horizontal" size={18} color={colors.inverseOnSurface} />
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: DAY_BAR_HEIGHT + 8,
    bottom: 8,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  slider: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center' },
  bubble: {
    marginRight: 16,
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: 18,
    overflow: 'hidden',
    userSelect: 'none',
  },
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: {
    width: 22,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 14,
    borderBottomLeftRadius: 14,
  },
});
