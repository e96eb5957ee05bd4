// One of several choices, with what it means.

import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = { icon: string; label: string; hint: string; chosen: boolean; onPress: () => void };

export function RadioRow({ icon, label, hint, chosen, onPress }: Props) {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={`${label}. ${hint}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.frame, chosen && { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.row}>
        <Icon source={icon} size={22} color={chosen ? colors.primary : colors.onSurfaceVariant} />
        <View style={styles.words}>
          <Text variant="titleSmall">{label}</Text>
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {hint}
          </Text>
        </View>
        <Icon
          source={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={chosen ? colors.primary : colors.outline}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 14,
  },
  words: { flex: 1, paddingVertical: 6 },
});
