// Points out a time or a place that looks wrong, with its remedy.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/controls/Button';
import { useColors } from '../../theme';

export type Hint = { icon: string; text: string; remedy: string; onPress: () => unknown };

type Props = Hint & {
  /** The matter is settled, and the button takes that back. */
  settled?: boolean;
  onDismiss?: () => unknown;
  style?: StyleProp<ViewStyle>;
};

export function HintBanner({ icon, text, remedy, onPress, settled, onDismiss, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = settled ? colors.onSurface : colors.onTertiaryContainer;
  const backgroundColor = settled ? colors.stop : colors.tertiaryContainer;
  return (
    <View style={[styles.banner, { backgroundColor }, !onDismiss && styles.open, style]}>
      <View style={styles.icon}>
        <Icon source={icon} size={20} color={color} />
      </View>
      <View style={styles.words}>
        <Text variant="bodyMedium" style={[styles.text, { color }]}>
          {text}
        </Text>
        <Button compact onPress={onPress} style={styles.remedy}>
          {remedy}
        </Button>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          iconColor={color}
          label={t('corrections.hints.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: 12 },
  open: { paddingRight: 6 },
  icon: { padding: 12 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 16,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingTop: 12 },
  remedy: { marginLeft: -8 },
});
