// The heading that sticks to the top: the day being read, a way to any other, and the map.

import { startOf, type Outline, type StoryDay } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { Button } from '../../components/controls/Button';
import { joined } from '../../services/format';
import { IconTap, Tap } from '../../components/controls/Tap';
import { useColors } from '../../theme';
import { DayPicker } from './DayPicker';
import { dayLabel } from './labels';
import { CARD_MARGIN, DAY_BAR_HEIGHT } from './rowContext';
import { layersByAlbum } from './rows';
import type { Position } from './usePosition';

type Props = {
  story: StoryDay[];
  outline: Outline;
  position: Position;
  onPickDay: (dayIndex: number) => void;
  onTop: () => void;
  /** Left out where the map is already in view. */
  onMap?: () => void;
};

export function DayBar({ story, outline, position, onPickDay, onTop, onMap }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [picking, setPicking] = useState(false);
  const dayIndex = useStore(position, ({ row }) => row?.dayIndex ?? -1);
  const albumId = useStore(position, ({ row }) => (row ? startOf(row.entry).albumId : ''));
  const layers = useMemo(() => layersByAlbum(outline), [outline]);
  const day = story[dayIndex];
  if (!day) return null;

  const label = dayLabel(day);
  const { album, subTrail } = layers.get(albumId) ?? {};
  const path = joined([...new Set([subTrail?.title, album?.title])], ' › ');
  return (
    <View
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <Tap
        label={t('timeline.jumpFrom', { day: joined([label, path], ', ') })}
        onPress={() => setPicking(true)}
        style={styles.day}>
        <View style={styles.titleRow}>
          <Text
            variant="titleMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}>
            {label}
          </Text>
          <Icon source="menu-down" size={20} color={colors.onSurfaceVariant} />
        </View>
        <Text
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.path, { color: colors.onSurfaceVariant }]}>
          {path}
        </Text>
      </Tap>
      <IconTap icon="arrow-collapse-up" label={t('timeline.toTop')} onPress={onTop} />
      {onMap && (
        <Button
          compact
          icon="map-outline"
          accessibilityLabel={t('timeline.switchToMap')}
          onPress={onMap}>
          {t('trail.map')}
        </Button>
      )}
      <DayPicker
        visible={picking}
        story={story}
        current={dayIndex}
        onDismiss={() => setPicking(false)}
        onPick={(index) => {
          setPicking(false);
          onPickDay(index);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: DAY_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  day: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: CARD_MARGIN },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, lineHeight: 21, letterSpacing: 0 },
  path: { letterSpacing: 0.1 },
});
