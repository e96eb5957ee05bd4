// Every day of the journey as a list, for the exact jump that dragging cannot make in ten years.

import type { StoryDay } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { joined } from '../../services/format';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { Sheet } from '../../components/overlays/Sheet';
import { Tap } from '../../components/controls/Tap';
import { useColors } from '../../theme';
import { dayLabel, placesOn } from './labels';

type Props = {
  visible: boolean;
  story: StoryDay[];
  current: number;
  onPick: (dayIndex: number) => void;
  onDismiss: () => void;
};

/** Kept in view above the current day. */
const DAYS_ABOVE = 4;

export function DayPicker({ visible, story, current, onPick, onDismiss }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const detailOf = (day: StoryDay) =>
    joined([
      day.photos.length > 0 && t('common.photos', { count: day.photos.length }),
      placesOn(day),
    ]);
  return (
    <Sheet tall visible={visible} title={t('timeline.jumpToDay')} onDismiss={onDismiss}>
      <RecyclingList
        data={story}
        keyExtractor={(day) => day.first.id}
        initialScrollIndex={Math.max(0, current - DAYS_ABOVE)}
        renderItem={({ item: day, index }) => (
          <Tap
            label={joined([dayLabel(day), detailOf(day)], ', ')}
            aria-current={index === current}
            onPress={() => onPick(index)}
            style={[styles.row, index === current && { backgroundColor: colors.stop }]}>
            {day.photos[0] ? (
              <Picture
                path={photoPath(day.photos[0].id, 'thumb')}
                color={day.photos[0].color}
                style={styles.thumb}
              />
            ) : (
              <View style={[styles.thumb, { backgroundColor: colors.stop }]}>
                <Icon source="text" size={24} color={colors.primary} />
              </View>
            )}
            <View style={styles.texts}>
              <Text variant="titleSmall">{dayLabel(day)}</Text>
              <Text
                variant="bodySmall"
                numberOfLines={1}
                style={{ color: colors.onSurfaceVariant }}>
                {detailOf(day)}
              </Text>
            </View>
          </Tap>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: 16,
  },
  thumb: { width: 48, height: 48, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
