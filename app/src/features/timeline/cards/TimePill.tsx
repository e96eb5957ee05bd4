// A stop's arrival, light across its top edge, or its departure, solid across the bottom one.

import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useColors } from '../../../theme';

type Props = { time: string; edge: 'top' | 'bottom' };

export const PILL_OVERHANG = 11;

export function TimePill({ time, edge }: Props) {
  const colors = useColors();
  const tint =
    edge === 'top'
      ? { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }
      : { backgroundColor: colors.primary, color: colors.onPrimary };
  return (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={1.3}
      style={[styles.pill, styles[edge], tint, { borderColor: colors.primary }]}>
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: PILL_OVERHANG,
    overflow: 'hidden',
    fontSize: 13,
    letterSpacing: 0.2,
  },
  top: { top: -PILL_OVERHANG },
  bottom: { bottom: -PILL_OVERHANG },
});
