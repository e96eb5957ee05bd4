// One action of the selection bar: an icon above a word.

import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = {
  icon: string;
  children: string;
  /** For screen readers, where the word alone says too little. */
  label?: string;
  disabled: boolean;
  onPress: () => unknown;
};

export function BarAction({ icon, children, label = children, disabled, onPress }: Props) {
  const colors = useColors();
  const color = disabled ? colors.onSurfaceDisabled : colors.onSurface;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={styles.content}>
        <Icon source={icon} size={22} color={color} />
        <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: 14 },
  content: { minWidth: 62, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
