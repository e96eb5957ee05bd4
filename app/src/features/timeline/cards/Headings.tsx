// The headings between the cards: a day, and the sub-trail or album that begins there.

import { localDayOf, MINUTE, type Layer, type Moment, type StoryDay } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Description } from '../../layers';
import { Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { useGo } from '../../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { dayLabel } from '../labels';
import { CARD_MARGIN, DAY_BAR_HEIGHT, useRowContext } from '../rowContext';
import type { RowOf } from '../rows';

/** A minute earlier, unless that is another day. */
function justBefore(moment: Moment): Moment {
  const earlier = { ...moment, takenAt: moment.takenAt - MINUTE };
  return localDayOf(earlier) === localDayOf(moment) ? earlier : moment;
}

export function DayHeading({ day }: { day: StoryDay }) {
  const colors = useColors();
  const label = dayLabel(day);
  const write = useRowContext().writerAt(justBefore(day.first));
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.date}>
        {label}
      </Text>
      {write && (
        <Tap label={t('timeline.writeOnDay', { day: label })} onPress={write} style={styles.write}>
          <Icon source="pencil-outline" size={16} color={colors.primary} />
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {t('timeline.write')}
          </Text>
        </Tap>
      )}
    </View>
  );
}

function Opening({ layer: { id, title, description }, major }: { layer: Layer; major?: boolean }) {
  const colors = useColors();
  const go = useGo();
  return (
    <View style={description ? styles.described : styles.bare}>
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
        <Text
          variant="titleMedium"
          numberOfLines={2}
          style={[styles.title, major ? styles.major : styles.minor]}>
          {title}
        </Text>
        <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
      </Tap>
      {/* Keyed, so that a recycled row starts folded. */}
      {!!description && (
        <Description key={id} text={description} style={{ color: colors.onSurfaceVariant }} />
      )}
    </View>
  );
}

/** Short titles share a line. */
export function Chapter({ row: { subTrail, album } }: { row: RowOf<'chapter'> }) {
  return (
    <View style={styles.chapter}>
      {subTrail && <Opening layer={subTrail} major />}
      {album && <Opening layer={album} />}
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
  date: { flex: 1, fontSize: 19, lineHeight: 25, letterSpacing: 0 },
  write: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 4,
  },
  chapter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -4,
    marginHorizontal: CARD_MARGIN,
  },
  bare: { maxWidth: '100%' },
  described: { width: '100%', paddingBottom: 4 },
  link: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
  },
  mark: { width: 4, height: 22, borderRadius: 2 },
  title: { flexShrink: 1, marginVertical: 4, letterSpacing: 0, marginRight: -4 },
  major: { fontSize: 17, lineHeight: 22 },
  minor: { fontSize: 15, lineHeight: 20 },
});
