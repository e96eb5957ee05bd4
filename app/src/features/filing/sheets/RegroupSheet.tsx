// Proposes sub-trails and albums afresh for the photos that a trail has, and shows them first.

import { regroupingOf, regroupTrail } from '@travel-memory/core';
import type { Grouping, Outline, RegroupedSubTrail } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { OutlinedButton } from '../../../components/controls/FilterButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { QueryState } from '../../../components/states/QueryState';
import { useAction } from '../../../data/action';
import { saveRegrouping } from '../../../data/filing';
import { journeyQuery } from '../../../data/journey';
import { useRead } from '../../../data/read';
import { joined } from '../../../services/format';
import { useColors } from '../../../theme';
import { GroupingButton } from '../cards/GroupingButton';
import { NewMark } from '../cards/LayerRow';
import { PhotoThumb } from '../thumbs';
import { countOf, periodOf, vocabulary } from '../words';

type Props = { outline: Outline };

function StageCard({ subTrail }: { subTrail: RegroupedSubTrail }) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.draft }]}>
      <Text role="heading" variant="titleMedium">
        {subTrail.title}
      </Text>
      {subTrail.albums.map(({ id, title, photos }) => (
        <View key={photos[0]?.id} style={styles.album}>
          <View style={styles.thumb}>{photos[0] && <PhotoThumb id={photos[0].id} />}</View>
          <View style={styles.text}>
            <Text variant="bodyLarge" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
              {joined([periodOf(photos, { hours: true }), countOf(photos)])}
            </Text>
          </View>
          {!id && <NewMark />}
        </View>
      ))}
    </View>
  );
}

function RegroupSheet({ outline, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { id } = outline.trail;
  const journey = useRead(journeyQuery({ kind: 'trail', id }));
  const [grouping, setGrouping] = useState<Grouping | null>(null);
  const proposed = useMemo(
    () => journey.data && regroupTrail(outline, journey.data, grouping, vocabulary),
    [outline, journey.data, grouping],
  );
  const save = useAction({
    async mutationFn() {
      if (proposed) await saveRegrouping(id, regroupingOf(proposed));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      tall
      title={t('filing.regroup.title')}
      onDismiss={onClose}
      footer={
        <Button
          mode="contained"
          disabled={!proposed}
          loading={save.isPending}
          onPress={() => save.run()}>
          {t('filing.regroup.apply')}
        </Button>
      }>
      <QueryState query={journey}>
        {() =>
          proposed && (
            <FlatList
              data={proposed.subTrails}
              keyExtractor={({ photos }) => photos[0]?.id ?? ''}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <View style={styles.head}>
                  <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {t('filing.regroup.hint')}
                  </Text>
                  <GroupingButton value={proposed.grouping} onChange={setGrouping} />
                </View>
              }
              renderItem={({ item }) => <StageCard subTrail={item} />}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}

export function RegroupButton({ outline }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (outline.trail.photoCount < 2) return null;
  return (
    <>
      <OutlinedButton icon="auto-fix" onPress={() => setOpen(true)}>
        {t('filing.regroup.open')}
      </OutlinedButton>
      {open && <RegroupSheet outline={outline} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, gap: 12 },
  head: { alignItems: 'flex-start', gap: 4 },
  card: { padding: 14, gap: 8, borderRadius: 16 },
  album: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumb: { width: 52, height: 52, borderRadius: 10, overflow: 'hidden' },
  text: { flex: 1 },
});
