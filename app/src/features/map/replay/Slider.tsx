// The replay's slider on a phone.

import SystemSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, useColors } from '../../../theme';

export type SliderProps = {
  label: string;
  value: number;
  /** What the value means, for screen readers. */
  valueText: string;
  max: number;
  onChange: (value: number) => void;
};

export function Slider({ label, value, valueText, max, onChange }: SliderProps) {
  const colors = useColors();
  return (
    <SystemSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      onValueChange={onChange}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_SIZE },
});
