// What lies between two stops: a gap of days, a leg, and any change of the clocks.

import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useUnits } from '../../../services/units';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { clocksLabel, gapLabel, legLabel } from '../labels';
import { CARD_MARGIN } from '../rowContext';
import type { RowOf } from '../rows';

const DOTS = [0, 1, 2, 3];

export function Gap({ days }: { days: number }) {
  const colors = useColors();
  const rule = <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />;
  return (
    <View style={styles.gap}>
      {rule}
      <Text variant="labelLarge" style={[styles.gapText, { color: colors.onSurfaceVariant }]}>
        {gapLabel(days)}
      </Text>
      {rule}
    </View>
  );
}

/** As wide as a stop's pin, so that it runs from one to the next. */
export function DottedLine() {
  const tint = { backgroundColor: useColors().primary };
  return (
    <View style={styles.dots}>
      {DOTS.map((dot) => (
        <View key={dot} style={[styles.dot, tint]} />
      ))}
    </View>
  );
}

export function Passage({ row }: { row: RowOf<'passage'> }) {
  const colors = useColors();
  const units = useUnits();
  const { leg } = row.entry;
  return (
    <View style={styles.passage}>
      <DottedLine />
      <View style={styles.words}>
        {leg && (
          <Text variant="bodySmall" style={[styles.legText, { color: colors.onSurfaceVariant }]}>
            {legLabel(leg, units)}
          </Text>
        )}
        {row.clockChange !== 0 && (
          <View style={[styles.clocks, { backgroundColor: colors.tertiaryContainer }]}>
            <Icon source="earth" size={16} color={colors.onTertiaryContainer} />
            <Text
              variant="labelMedium"
              style={[styles.clocksText, { color: colors.onTertiaryContainer }]}>
              {clocksLabel(row)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { minHeight: 32, flexDirection: 'row', marginHorizontal: CARD_MARGIN, marginBottom: -6 },
  dots: {
    width: TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  dot: { width: 3, height: 3, borderRadius: 1.5 },
  words: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 6,
  },
  legText: { fontSize: 13, letterSpacing: 0.1 },
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: CARD_MARGIN,
    paddingTop: 16,
    paddingBottom: 2,
  },
  gapText: { flexShrink: 1, textAlign: 'center' },
  rule: { flexGrow: 1, height: 1 },
  clocks: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: 14,
  },
  clocksText: { flexShrink: 1, letterSpacing: 0.1 },
});
