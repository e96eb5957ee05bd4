// Paper's buttons, made large enough for a thumb.

import { StyleSheet } from 'react-native';
import {
  Button as PaperButton,
  IconButton as PaperIconButton,
  type ButtonProps,
  type IconButtonProps,
} from 'react-native-paper';
import { TOUCH_SIZE } from '../../theme';

export function Button({ contentStyle, ...props }: ButtonProps) {
  return <PaperButton {...props} contentStyle={[styles.content, contentStyle]} />;
}

export function IconButton({
  label,
  style,
  ...props
}: Omit<IconButtonProps, 'ref'> & { label: string }) {
  return (
    <PaperIconButton
      accessibilityLabel={label}
      {...props}
      style={[styles.icon, props.mode === 'outlined' && styles.outlined, style]}
    />
  );
}

const styles = StyleSheet.create({
  content: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  icon: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
  // The outline is outside what can be pressed.
  outlined: { width: TOUCH_SIZE + 2, height: TOUCH_SIZE + 2, borderRadius: TOUCH_SIZE },
});
