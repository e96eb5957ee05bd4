// Everything in the queue, grouped by what it needs.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { Screen } from '../../components/frame/Screen';
import { useColors } from '../../theme';
import { useShowsQueue } from './inView';
import type { QueueItem } from './queue/item';
import { UploadRow } from './UploadRow';
import { useHeadline } from './useHeadline';
import { useQueue, useQueueLoaded } from './useQueue';
import { useSections, type Section } from './useSections';

const isSection = (row: Section | QueueItem): row is Section => 'items' in row;

function SectionHead({ section }: { section: Section }) {
  const colors = useColors();
  return (
    <View role="listitem" style={styles.head}>
      <Text role="heading" variant="titleSmall" style={styles.title}>
        {section.title}
        <Text style={{ color: colors.onSurfaceVariant }}> · {section.items.length}</Text>
      </Text>
      {section.actions.map(({ label, run }) => (
        <Button
          key={label}
          compact
          accessibilityLabel={`${label}: ${section.title}`}
          onPress={() => run(section.items)}>
          {label}
        </Button>
      ))}
    </View>
  );
}

export function UploadsScreen() {
  const { t } = useTranslation();
  const items = useQueue();
  const loaded = useQueueLoaded();
  const headline = useHeadline(items);
  useShowsQueue(true);
  const rows = useSections(items).flatMap((section) => [section, ...section.items]);
  return (
    <Screen title={t('uploads.title')} subtitle={headline} loading={!loaded}>
      {rows.length > 0 ? (
        <RecyclingList
          role="list"
          data={rows}
          keyExtractor={(row) => (isSection(row) ? row.title : row.id)}
          getItemType={(row) => (isSection(row) ? 'head' : 'item')}
          maintainVisibleContentPosition={STAY_AT_TOP}
          contentContainerStyle={styles.list}
          renderItem={({ item: row }) =>
            isSection(row) ? (
              <SectionHead section={row} />
            ) : (
              <View style={styles.row}>
                <UploadRow item={row} />
              </View>
            )
          }
        />
      ) : (
        loaded && (
          <EmptyState
            icon="cloud-check-outline"
            title={t('uploads.empty.title')}
            hint={t('uploads.empty.hint')}
          />
        )
      )}
    </Screen>
  );
}

/** The list would otherwise follow a finished row down to its new section. */
const STAY_AT_TOP = { disabled: true };

const styles = StyleSheet.create({
  list: { paddingHorizontal: 8, paddingBottom: 16 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 52,
    paddingTop: 8,
    paddingLeft: 8,
  },
  title: { flexGrow: 1 },
  row: { paddingBottom: 4 },
});
