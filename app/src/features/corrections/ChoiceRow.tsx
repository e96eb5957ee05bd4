// A row to press in a list of choices, which may be one that is ticked.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';

export type Choice = {
  label: string;
  hint?: string;
  icon?: string;
  /** In place of an icon. */
  leading?: ReactNode;
  checked?: boolean;
  destructive?: boolean;
  onPress: () => unknown;
};

export function ChoiceRow({ label, hint, icon, leading, checked, destructive, onPress }: Choice) {
  const colors = useColors();
  return (
    <TouchableRipple
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={hint ? `${label}. ${hint}` : label}
      borderless
      onPress={onPress}
      style={styles.target}>
      <View style={styles.row}>
        {leading}
        {!!icon && (
          <Icon source={icon} size={22} color={destructive ? colors.error : colors.primary} />
        )}
        <View style={styles.words}>
          <Text variant="bodyLarge" style={destructive && { color: colors.error }}>
            {label}
          </Text>
          {!!hint && (
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {hint}
            </Text>
          )}
        </View>
        {checked !== undefined && (
          <Icon
            source={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={checked ? colors.primary : colors.outline}
          />
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: 10 },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
