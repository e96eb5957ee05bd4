// Tells someone whose trails are all private where to find them.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { CARD_GAP, CARD_RADIUS } from './card/size';

export function UnlistedNotice() {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  return (
    <View style={[styles.notice, { backgroundColor: colors.surfaceVariant }]}>
      <Icon source="lock-outline" size={20} color={colors.onSurfaceVariant} />
      <Text variant="bodyMedium" style={styles.text}>
        {t('explore.unlisted')}
      </Text>
      <Button compact onPress={() => go.navigate('Me', undefined, { pop: true })}>
        {t('explore.myTrails')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: CARD_GAP / 2,
    marginBottom: CARD_GAP,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: CARD_RADIUS,
  },
  text: { flexShrink: 1, flexGrow: 1 },
});
