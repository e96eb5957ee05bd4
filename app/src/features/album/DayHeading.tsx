// The line above a day's photos: its date, its places, and a tick to select the whole day.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { formatDay } from '../../services/format';
import { Tap } from '../../components/controls/Tap';
import { TOUCH_SIZE, useColors } from '../../theme';
import { placeLabels } from '../../services/placeLabel';
import type { DayRow } from './rows';
import type { Selection } from './useSelection';

type Props = { day: DayRow; withYear: boolean; selection: Selection };

export function DayHeading({ day: { date, photos }, withYear, selection }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const places = useMemo(() => placeLabels(photos).join(', '), [photos]);
  const eligible = photos.filter(selection.mayChange);
  const whole = eligible.every(({ id }) => selection.ids.has(id));
  const day = date
    ? `${formatDay(date, 0)}${withYear ? ` ${date.slice(0, 4)}` : ''}`
    : t('album.noDate');

  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="titleSmall" style={styles.day}>
        {day}
      </Text>
      <Text
        variant="bodySmall"
        numberOfLines={1}
        style={[styles.places, { color: colors.onSurfaceVariant }]}>
        {places}
      </Text>
      {eligible.length > 0 && (
        <Tap
          role="checkbox"
          aria-checked={whole}
          label={t('album.select.day', { day })}
          style={styles.tick}
          onPress={() => selection.toggleAll(photos)}>
          <Icon
            source={whole ? 'check-circle' : 'check-circle-outline'}
            size={22}
            color={whole ? colors.primary : colors.outline}
          />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16 },
  day: { fontSize: 15 },
  places: { flex: 1, marginLeft: 16, textAlign: 'right' },
  tick: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    marginRight: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
