// The shapes of cards that are on their way.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../theme';
import { CARD_GAP, CARD_RADIUS, FOOTER_HEIGHT, ROUTE_HEIGHT, type CardSize } from './size';

type Props = { size: CardSize; rows: number };

export function CardSkeletons({ size: { columns, width, coverHeight }, rows }: Props) {
  const { t } = useTranslation();
  const { elevation } = useColors();
  const shape = { backgroundColor: elevation.level5 };
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      {Array.from({ length: rows * columns }, (_, index) => (
        <View key={index} style={[styles.card, { width, backgroundColor: elevation.level2 }]}>
          <View style={[shape, { height: coverHeight }]} />
          <View style={styles.lines}>
            <View style={[shape, styles.line, styles.long]} />
            <View style={[shape, styles.line]} />
            <View style={[shape, styles.line, styles.long]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: CARD_GAP,
    paddingBottom: CARD_GAP,
  },
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  lines: { height: ROUTE_HEIGHT + FOOTER_HEIGHT, padding: 20, justifyContent: 'space-around' },
  line: { height: 14, width: '45%', borderRadius: 7 },
  long: { width: '70%' },
});
