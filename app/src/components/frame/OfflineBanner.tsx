// Says that what is on the screen comes from the device.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useOnline } from '../../services/api';
import { useColors } from '../../theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.tertiaryContainer }]}>
      <Icon source="cloud-off-outline" size={16} color={colors.onTertiaryContainer} />
      <Text variant="bodySmall" style={[styles.text, { color: colors.onTertiaryContainer }]}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1, letterSpacing: 0.1 },
});
