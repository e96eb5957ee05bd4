// What lies between two stops: a leg or a gap of days, and any change of the clocks.

import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useUnits } from '../../../services/units';
import { useColors } from '../../../theme';
import { passageLabels } from '../labels';
import { CARD_MARGIN } from '../rowContext';
import type { RowOf } from '../rows';

type Props = { row: RowOf<'passage'> };

const DOTS = [0, 1, 2, 3, 4];

export function Passage({ row }: Props) {
  const colors = useColors();
  const { isGap, leg, clocks } = passageLabels(row, useUnits());
  const quiet = { color: colors.onSurfaceVariant };
  const rule = <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />;
  return (
    <View style={styles.passage}>
      {isGap ? (
        <View style={styles.gap}>
          {rule}
          <Text variant="labelLarge" style={[styles.gapText, quiet]}>
            {leg}
          </Text>
          {rule}
        </View>
      ) : (
        <View style={styles.leg}>
          <View style={styles.half} />
          <View style={styles.dots}>
            {DOTS.map((dot) => (
              <View key={dot} style={[styles.dot, { backgroundColor: colors.primary }]} />
            ))}
          </View>
          <View style={styles.half}>
            <Text variant="bodySmall" style={[styles.legText, quiet]}>
              {leg}
            </Text>
          </View>
        </View>
      )}
      {clocks && (
        <View style={[styles.clocks, { backgroundColor: colors.tertiaryContainer }]}>
          <Icon source="earth" size={16} color={colors.onTertiaryContainer} />
          <Text
            variant="labelMedium"
            style={[styles.clocksText, { color: colors.onTertiaryContainer }]}>
            {clocks}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { marginHorizontal: CARD_MARGIN },
  leg: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  dots: { alignSelf: 'stretch', justifyContent: 'space-around' },
  dot: { width: 3, height: 3, borderRadius: 1.5 },
  legText: { paddingLeft: 12, fontSize: 13, letterSpacing: 0.1 },
  gap: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 22, paddingBottom: 8 },
  gapText: { flexShrink: 1, textAlign: 'center' },
  rule: { flexGrow: 1, height: 1 },
  clocks: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 4,
    paddingVertical: 5,
    paddingHorizontal: 12,
    borderRadius: 14,
  },
  clocksText: { flexShrink: 1, letterSpacing: 0.1 },
});
