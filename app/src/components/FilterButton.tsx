// An outlined button that shows the current choice and opens a menu of the others.

import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useColors } from '../theme';
import { Button } from './Button';
import { PopupMenu } from './PopupMenu';

type Props<Value> = {
  /** What is being chosen, for screen readers. */
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; icon?: string }[];
  onChange: (value: Value) => void;
  icon?: string;
};

export function OutlinedButton({
  icon,
  label,
  children,
  onPress,
}: {
  icon: string;
  label?: string;
  children: string;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Button
      mode="outlined"
      compact
      icon={({ color }) => <Icon source={icon} size={20} color={color} />}
      accessibilityLabel={label}
      textColor={colors.onSurface}
      onPress={onPress}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}>
      {children}
    </Button>
  );
}

export function FilterButton<Value>({
  label,
  value,
  options,
  onChange,
  icon = 'chevron-down',
}: Props<Value>) {
  const current = options.find((option) => option.value === value)?.label ?? label;
  return (
    <PopupMenu
      label={label}
      items={options.map((option) => ({
        ...option,
        checked: option.value === value,
        onPress: () => onChange(option.value),
      }))}
      anchor={(open) => (
        <OutlinedButton icon={icon} label={`${label}: ${current}`} onPress={open}>
          {current}
        </OutlinedButton>
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 12, flexShrink: 1 },
  content: { flexDirection: 'row-reverse', paddingHorizontal: 4 },
  label: { fontSize: 13 },
});
