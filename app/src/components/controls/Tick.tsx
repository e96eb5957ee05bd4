// The round mark in the corner of a photo that can be chosen.

import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = { checked: boolean };

export function Tick({ checked }: Props) {
  const colors = useColors();
  const backgroundColor = checked ? colors.primary : colors.overlay;
  return (
    <View style={[styles.tick, { backgroundColor, borderColor: colors.onOverlay }]}>
      {checked && <Icon source="check" size={16} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    left: 6,
    top: 6,
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
