// The panel at the foot of a trail or an album that shows its uploads.

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/Button';
import { OutlinedButton } from '../../components/FilterButton';
import { contentWidths } from '../../components/layout';
import { useGo } from '../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../theme';
import { useShowsQueue } from './inView';
import { isUnderWay, needsAlbum, type QueueItem } from './queue/item';
import { UploadRow } from './UploadRow';
import { useHeadline } from './useHeadline';
import { useQueue } from './useQueue';

type Props = {
  albumIds: readonly string[];
  /** Makes the panel the home of the screen's "Add photos" button, also when nothing is uploading. */
  onAddPhotos?: () => unknown;
};

const SHORT_SCREEN = 600;

/** What is moving, then what went wrong. Failures come last, where they stay put under a thumb. */
function rowsOf(items: QueueItem[], most: number): QueueItem[] {
  if (items.length <= most) return items;
  const underWay = items.filter(isUnderWay);
  const failed = items.filter(({ state }) => state === 'failed');
  const failures = failed.slice(0, underWay.length > 0 ? most - 1 : most);
  return [...underWay.slice(0, most - failures.length), ...failures];
}

export function UploadPanel({ albumIds, onAddPhotos }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const items = useQueue({ albumIds });
  const headline = useHeadline(items);
  useShowsQueue(items.length > 0);
  const rows = rowsOf(items, useWindowDimensions().height < SHORT_SCREEN ? 1 : 3);

  if (items.length === 0) {
    if (!onAddPhotos) return null;
    return (
      <Button mode="contained" icon="image-plus" style={styles.add} onPress={() => onAddPhotos()}>
        {t('uploads.add')}
      </Button>
    );
  }
  return (
    <View
      role="region"
      aria-label={t('uploads.title')}
      style={[
        styles.panel,
        { backgroundColor: colors.elevation.level1, borderColor: colors.outlineVariant },
      ]}>
      <View style={styles.head}>
        <Text variant="titleMedium" style={styles.headline}>
          {headline}
        </Text>
        {onAddPhotos && (
          <OutlinedButton icon="plus" onPress={() => onAddPhotos()}>
            {t('uploads.add')}
          </OutlinedButton>
        )}
      </View>
      <View role="list" style={styles.rows}>
        {rows.map((item) => (
          <UploadRow key={item.id} item={item} />
        ))}
      </View>
      {(items.length > rows.length || items.some(needsAlbum)) && (
        <Button compact onPress={() => go.navigate('Uploads')}>
          {t('uploads.seeAll', { count: items.length })}
        </Button>
      )}
    </View>
  );
}

const column = { maxWidth: contentWidths.narrow, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  add: { ...column, width: '90%', maxWidth: 360, marginVertical: 10 },
  panel: {
    ...column,
    width: '100%',
    paddingHorizontal: 8,
    paddingBottom: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, minHeight: TOUCH_SIZE },
  headline: { flex: 1 },
  rows: { gap: 2 },
});
