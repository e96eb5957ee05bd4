// Tells someone whose trails are all private where to find them.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineNotice } from '../../components/states/InlineNotice';
import { useGo } from '../../navigation/routes';
import { CARD_GAP } from './card/size';

export function UnlistedNotice() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <InlineNotice
      icon="lock-outline"
      text={t('explore.unlisted')}
      action={{
        label: t('explore.myTrails'),
        onPress: () => go.navigate('Me', undefined, { pop: true }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP },
});
