// A short notice within a screen, with the one thing to do about it.

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useColors } from '../../theme';
import { Button } from '../controls/Button';

type Props = {
  icon: string;
  text: string;
  /** `spoken` is for screen readers, where the label alone says too little. */
  action: { label: string; spoken?: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function InlineNotice({ icon, text, action, style }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors.tertiaryContainer }, style]}>
      <Icon source={icon} size={18} color={colors.onTertiaryContainer} />
      <Text variant="bodyMedium" style={[styles.text, { color: colors.onTertiaryContainer }]}>
        {text}
      </Text>
      <Button compact accessibilityLabel={action.spoken} onPress={action.onPress}>
        {action.label}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 12,
  },
  text: { flex: 1, paddingVertical: 8 },
});
