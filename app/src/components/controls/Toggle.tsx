// A choice between two. Paper's own does not tell a browser which side is chosen.

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';

type Option<Value> = { value: Value; label: string; icon?: string };

type Props<Value> = {
  value: Value;
  options: [Option<Value>, Option<Value>];
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function Toggle<Value extends string>({ options, onChange, style, ...now }: Props<Value>) {
  const colors = useColors();
  return (
    <View style={[styles.frame, style]}>
      {options.map(({ value, label, icon }, index) => {
        const selected = value === now.value;
        const color = selected ? colors.onSecondaryContainer : colors.onSurface;
        return (
          <TouchableRipple
            key={value}
            borderless
            role="button"
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChange(value)}
            style={[
              styles.side,
              index === 0 ? styles.first : styles.second,
              { borderColor: colors.outline },
              selected && { backgroundColor: colors.secondaryContainer },
            ]}>
            <>
              {icon && <Icon source={icon} size={18} color={color} />}
              <Text variant="labelLarge" style={[styles.label, { color }]}>
                {label}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const RADIUS = TOUCH_SIZE / 2;

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  side: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
  },
  first: { borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS, borderRightWidth: 0 },
  second: { borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
  label: { flexShrink: 1, textAlign: 'center' },
});
