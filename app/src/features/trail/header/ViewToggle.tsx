// The choice between timeline and map. Paper's own does not tell a browser which side is chosen.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../../theme';
import type { JourneyView } from '../useLink';

type Props = { view: JourneyView; onChange: (view: JourneyView) => void };

const SIDES = [
  { value: 'timeline', icon: 'timeline-clock-outline' },
  { value: 'map', icon: 'map-outline' },
] as const;

export function ViewToggle({ view, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      {SIDES.map(({ value, icon }) => {
        const selected = value === view;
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
              styles[value],
              { borderColor: colors.outline },
              selected && { backgroundColor: colors.secondaryContainer },
            ]}>
            <>
              <Icon source={icon} size={18} color={color} />
              <Text variant="labelLarge" style={{ color }}>
                {t(`trail.${value}`)}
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
  frame: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  side: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
  },
  timeline: { borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS, borderRightWidth: 0 },
  map: { borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
});
