// Everything that may need checking, in one line that opens to the remedies.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Tap } from '../../components/controls/Tap';
import { TOUCH_SIZE, useColors } from '../../theme';

export function HintLine({ matters, onPress }: { matters: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { onTertiaryContainer: color, tertiaryContainer } = useColors();
  return (
    <Tap
      label={t('corrections.hints.toCheck', { matters })}
      aria-expanded={false}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.line, { backgroundColor: tertiaryContainer }]}>
        <Icon source="lightbulb-outline" size={16} color={color} />
        <Text variant="labelMedium" numberOfLines={1} style={[styles.text, { color }]}>
          {matters}
        </Text>
        <Icon source="chevron-down" size={18} color={color} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // What is drawn is slimmer than what can be pressed.
  target: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: 16,
    marginBottom: -6,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 7,
    paddingLeft: 10,
    borderRadius: 10,
  },
  text: { flex: 1, fontSize: 13, letterSpacing: 0.1 },
});
