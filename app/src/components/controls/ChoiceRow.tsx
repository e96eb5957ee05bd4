// A row to press in a list of choices: an action, a box to tick, or one option of several.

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
  /** Set, to true or false, on a row that can be ticked. */
  checked?: boolean;
  /** Ticking it unticks the others of its group. */
  radio?: boolean;
  destructive?: boolean;
  onPress: () => unknown;
};

const marks = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

export function ChoiceRow({ label, hint, icon, leading, checked, onPress, ...look }: Choice) {
  const colors = useColors();
  const kind = look.radio ? 'radio' : 'checkbox';
  const warning = look.destructive ? colors.error : undefined;
  return (
    <TouchableRipple
      borderless
      role={checked === undefined ? 'button' : kind}
      aria-checked={checked}
      aria-label={hint ? `${label}. ${hint}` : label}
      onPress={onPress}
      style={[styles.target, look.radio && checked && { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.row}>
        {leading}
        {!!icon && <Icon source={icon} size={22} color={warning ?? colors.primary} />}
        <View style={styles.words}>
          <Text variant="bodyLarge" style={[styles.label, { color: warning ?? colors.onSurface }]}>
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
            source={marks[kind][checked ? 'on' : 'off']}
            size={22}
            color={checked ? colors.primary : colors.outline}
          />
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: 12 },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  words: { flex: 1 },
  label: { letterSpacing: 0.1 },
});
