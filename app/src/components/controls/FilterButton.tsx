// An outlined button that shows the current choice and opens a menu of the others.

import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';
import { PopupMenu } from './PopupMenu';
import { Tap } from './Tap';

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
    <Tap label={label ?? children} onPress={onPress} style={styles.target}>
      <View style={[styles.outline, { borderColor: colors.outline }]}>
        <Text variant="labelLarge" numberOfLines={1} style={styles.label}>
          {children}
        </Text>
        <Icon source={icon} size={20} color={colors.onSurface} />
      </View>
    </Tap>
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
  // What is drawn is slimmer than what can be pressed.
  target: { minHeight: TOUCH_SIZE, flexShrink: 1, justifyContent: 'center', borderRadius: 10 },
  outline: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: 10,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
