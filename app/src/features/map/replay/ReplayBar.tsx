// Under the map: play or pause, when and where the cursor is, a slider, and the way to the timeline.

import { daysOf, type JourneyPhoto } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../../components/controls/Button';
import { formatDate, formatTime, joined } from '../../../services/format';
import { spotLabel } from '../../../services/placeLabel';
import { useColors } from '../../../theme';
import type { MapPhoto } from '../plot';
import { Slider } from './Slider';
import type { Replay } from './useReplay';

type Props = {
  replay: Replay;
  photos: MapPhoto[];
  /** Unfiltered, so that days are counted as on the timeline. */
  journey: readonly JourneyPhoto[];
  onShowInTimeline: (photoId: string) => void;
};

export function ReplayBar({ replay, photos, journey, onShowInTimeline }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const days = useMemo(() => daysOf(journey), [journey]);
  const photo = photos[replay.index]!;
  const number = days.find((day) => day.last.takenAt >= photo.takenAt)?.number;
  const moment = joined([
    number && days.length > 1
      ? t('map.day', { number })
      : formatDate(photo.takenAt, photo.utcOffsetMinutes),
    formatTime(photo.takenAt, photo.utcOffsetMinutes),
    spotLabel(photo),
  ]);
  const moves = photos.length > 1;

  return (
    <View style={styles.bar}>
      {moves && (
        <IconButton
          icon={replay.playing ? 'pause' : 'play'}
          label={t(replay.playing ? 'map.replay.pause' : 'map.replay.play')}
          iconColor={colors.onPrimary}
          containerColor={colors.primary}
          onPress={replay.playing ? replay.pause : replay.play}
        />
      )}
      <View style={styles.middle}>
        <Text
          variant="bodyMedium"
          numberOfLines={1}
          style={[moves && styles.overSlider, { color: colors.onSurfaceVariant }]}>
          {moment}
        </Text>
        {moves && (
          <Slider
            label={t('map.replay.slider')}
            value={replay.index}
            valueText={moment}
            max={photos.length - 1}
            onChange={replay.seek}
          />
        )}
      </View>
      <IconButton
        icon="timeline-clock-outline"
        label={t('map.showInTimeline')}
        onPress={() => onShowInTimeline(photo.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingLeft: 16,
    paddingRight: 8,
  },
  middle: { flex: 1 },
  // The slider's box is mostly room for a finger, so the text can sit inside its top.
  overSlider: { marginTop: 10, marginBottom: -10 },
});
