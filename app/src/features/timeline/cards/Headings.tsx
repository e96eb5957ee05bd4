// The headings between the cards: a day, and the sub-trail or album that begins there.

import type { StoryDay } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Tap } from '../../../components/Tap';
import { t } from '../../../i18n';
import { useGo } from '../../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { dayLabel, placesOn } from '../labels';
import { CARD_MARGIN, DAY_BAR_HEIGHT } from '../reading';
import type { RowOf } from '../rows';

type Props = { row: RowOf<'subTrail' | 'album'> };

export function DayHeading({ day }: { day: StoryDay }) {
  const colors = useColors();
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.plain}>
        {dayLabel(day)}
      </Text>
      <Text
        variant="bodySmall"
        numberOfLines={1}
        style={[styles.places, { color: colors.onSurfaceVariant }]}>
        {placesOn(day)}
      </Text>
    </View>
  );
}

export function Chapter({ row: { kind, layer } }: Props) {
  const colors = useColors();
  const go = useGo();
  const { id, title, description } = layer;
  const major = kind === 'subTrail';
  return (
    <View style={styles.chapter}>
      <Tap
        role="link"
        label={t(major ? 'timeline.openSubTrail' : 'timeline.openAlbum', { title })}
        onPress={() => go.push(major ? 'SubTrail' : 'Album', { id })}
        style={styles.link}>
        {major ? (
          <View style={[styles.mark, { backgroundColor: colors.tertiary }]} />
        ) : (
          <Icon source="image-multiple-outline" size={18} color={colors.secondary} />
        )}
        <Text variant="titleMedium" style={[styles.title, major ? styles.major : styles.minor]}>
          {title}
        </Text>
        <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
      </Tap>
      {!!description && (
        <Text variant="bodyMedium" style={[styles.description, { color: colors.onSurfaceVariant }]}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: DAY_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: CARD_MARGIN,
  },
  plain: { letterSpacing: 0 },
  places: { flex: 1, textAlign: 'right', letterSpacing: 0.1 },
  chapter: { marginHorizontal: CARD_MARGIN },
  link: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  mark: { width: 4, height: 22, borderRadius: 2 },
  title: { flexShrink: 1, letterSpacing: 0, marginRight: -4 },
  major: { fontSize: 21, lineHeight: 26 },
  minor: { fontSize: 15, lineHeight: 20 },
  description: { marginTop: -6, marginBottom: 4, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
});
