// The panel at the foot of a trail or an album that shows its uploads.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { OutlinedButton } from '../../components/controls/FilterButton';
import { useShort, useWide } from '../../components/frame/layout';
import { useGo } from '../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../theme';
import { BroughtAlong } from './brought/BroughtAlong';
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

const MOST_ROWS = 3;

/** What is moving, then what went wrong. Failures come last, where they stay put under a thumb. */
function rowsOf(items: QueueItem[], most: number): QueueItem[] {
  if (items.length <= most) return items;
  const underWay = items.filter(isUnderWay);
  const failed = items.filter(({ state }) => state === 'failed');
  const failures = failed.slice(0, underWay.length > 0 ? most - 1 : most);
  return [...underWay.slice(0, most - failures.length), ...failures];
}

export function UploadPanel(props: Props) {
  return (
    <>
      <BroughtAlong albumIds={props.albumIds} style={styles.brought} />
      <Progress {...props} />
    </>
  );
}

function Progress({ albumIds, onAddPhotos }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const items = useQueue({ albumIds });
  const headline = useHeadline(items);
  useShowsQueue(items.length > 0);
  const wide = useWide();
  const short = useShort();
  const rows = rowsOf(items, short && !wide ? 1 : MOST_ROWS);

  if (items.length === 0) {
    if (!onAddPhotos) return null;
    return (
      <View style={styles.add}>
        <Button mode="contained" icon="image-plus" onPress={() => onAddPhotos()}>
          {t('uploads.add')}
        </Button>
      </View>
    );
  }
  const seeAll = (items.length > rows.length || items.some(needsAlbum)) && (
    <Button compact onPress={() => go.navigate('Uploads')}>
      {t('uploads.seeAll', { count: items.length })}
    </Button>
  );
  const inHead = wide || !onAddPhotos;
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
        {inHead && seeAll}
        {onAddPhotos && (
          <OutlinedButton icon="plus" onPress={() => onAddPhotos()}>
            {t('uploads.add')}
          </OutlinedButton>
        )}
      </View>
      <View role="list" style={wide ? styles.across : styles.down}>
        {rows.map((item) => (
          <View key={item.id} style={wide && styles.cell}>
            <UploadRow item={item} />
          </View>
        ))}
      </View>
      {!inHead && seeAll}
    </View>
  );
}

const styles = StyleSheet.create({
  brought: { alignSelf: 'center', width: '100%', maxWidth: 640, padding: 8 },
  add: { alignSelf: 'center', width: '90%', maxWidth: 360, marginVertical: 10 },
  panel: {
    paddingHorizontal: 8,
    paddingBottom: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, minHeight: TOUCH_SIZE },
  headline: { flex: 1 },
  down: { gap: 2 },
  across: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1, maxWidth: 420 },
});
