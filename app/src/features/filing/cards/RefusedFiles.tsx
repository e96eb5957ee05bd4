// The picked files that cannot be added, each with its reason.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { useGo } from '../../../navigation/routes';
import { UploadRow, type QueueItem } from '../../uploads';

const MOST_ROWS = 5;

export function RefusedFiles({ items }: { items: QueueItem[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const refused = items.filter(({ state }) => state === 'failed');
  if (refused.length === 0) return null;
  const title = t('filing.proposal.refused', { count: refused.length });
  return (
    <View style={styles.section}>
      <Text role="heading" variant="titleSmall">
        {title}
      </Text>
      <View role="list" aria-label={title} style={styles.rows}>
        {refused.slice(0, MOST_ROWS).map((item) => (
          <UploadRow key={item.id} item={item} />
        ))}
      </View>
      {refused.length > MOST_ROWS && (
        <Button onPress={() => go.navigate('Uploads')}>
          {t('uploads.seeAll', { count: refused.length })}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 16 },
  rows: { gap: 4 },
});
