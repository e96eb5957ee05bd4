// A choice between two, in Paper's segmented buttons at a size for a thumb.

import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

type Props<Value> = {
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
};

export function Toggle<Value extends string>({ value, options, onChange }: Props<Value>) {
  const buttons = options.map((option) => ({ ...option, labelStyle: styles.label }));
  return <SegmentedButtons value={value} buttons={buttons} onValueChange={onChange} />;
}

const styles = StyleSheet.create({ label: { lineHeight: 26 } });
