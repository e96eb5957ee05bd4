// A button that dims when pressed. A fast list holds dozens, and Paper's cost too much to redraw.

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

export function Tap({ label, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

export function IconTap({ icon, ...props }: Props & { icon: string }) {
  const colors = useColors();
  return (
    <Tap {...props} style={styles.icon}>
      <Icon source={icon} size={21} color={colors.onSurfaceVariant} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  icon: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
