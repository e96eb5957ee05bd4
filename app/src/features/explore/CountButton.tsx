// An icon with a number beside it.

import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { formatCount } from '../../services/format';
import { TOUCH_SIZE, useColors } from '../../theme';

type Props = { icon: string; count: number; label: string; color?: string; onPress: () => void };

export function CountButton({ icon, count, label, color, onPress }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.primaryContainer },
      ]}>
      <Icon source={icon} size={22} color={color ?? colors.onSurfaceVariant} />
      <Text
        variant="labelLarge"
        selectable={false}
        maxFontSizeMultiplier={1.3}
        style={styles.count}>
        {formatCount(count)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  count: { fontVariant: ['tabular-nums'] },
});
