// A journey in numbers: days, distance, places and photos. Those that would say nothing are left out.

import type { Figures } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatCount, formatDistance } from '../../../services/format';
import { useUnits } from '../../../services/units';
import { useColors } from '../../../theme';

type Props = { figures: Figures; photoCount: number };

const DAYS_PER_YEAR = 365.25;

export function FigureBar({ figures: { days, distanceMetres, placeCount }, photoCount }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const units = useUnits();
  const years = days / DAYS_PER_YEAR;
  const shown = [
    years >= 2 && [formatCount(Math.round(years)), t('trail.figures.years')],
    years < 2 && days > 0 && [formatCount(days), t('trail.figures.days', { count: days })],
    distanceMetres > 0 && formatDistance(distanceMetres, units).split(' '),
    placeCount > 0 && [formatCount(placeCount), t('trail.figures.places', { count: placeCount })],
    [formatCount(photoCount), t('trail.figures.photos', { count: photoCount })],
  ].filter((figure) => figure !== false);

  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      {shown.map(([amount, unit]) => (
        <Text key={unit} variant="bodyMedium" style={styles.figure}>
          <Text variant="titleMedium" style={styles.figure}>
            {amount}
          </Text>{' '}
          {unit}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: 10,
    paddingVertical: 5,
    paddingHorizontal: 6,
  },
  figure: { letterSpacing: 0 },
});
