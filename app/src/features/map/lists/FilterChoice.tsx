// The button that narrows the map to a sub-trail or a day, and its list of choices.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { RecyclingList } from '../../../components/lists/RecyclingList';
import { joined } from '../../../services/format';
import { placeLabels } from '../../../services/placeLabel';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useColors } from '../../../theme';
import type { MapFilter } from '../filters';

type Props = { filters: MapFilter[]; value?: MapFilter; onChange: (filter?: MapFilter) => void };

const MOST_WITHOUT_LIST = 30;

function Row({
  filter,
  checked,
  onPress,
}: {
  filter?: MapFilter;
  checked: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const [place] = placeLabels(filter?.photos ?? []);
  return (
    <TouchableRipple role="button" aria-current={checked} onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="bodyLarge" numberOfLines={1}>
            {filter?.name() ?? t('map.filter.all')}
          </Text>
          {filter && (
            <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
              {joined([place, t('common.photos', { count: filter.photos.length })])}
            </Text>
          )}
        </View>
        {checked && <Icon source="check" size={20} color={colors.primary} />}
      </View>
    </TouchableRipple>
  );
}

export function FilterChoice({ filters, value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const choice = value?.name() ?? t('map.filter.all');
  const choices = [undefined, ...filters];
  const tall = filters.length > MOST_WITHOUT_LIST;

  const row = (filter: MapFilter | undefined, index: number) => (
    <View key={tall ? undefined : index}>
      {filter && filter.kind !== choices[index - 1]?.kind && (
        <Text
          role="heading"
          variant="labelLarge"
          style={[styles.heading, { color: colors.primary }]}>
          {t(`map.filter.${filter.kind}`)}
        </Text>
      )}
      <Row
        filter={filter}
        checked={filter === value}
        onPress={() => {
          setOpen(false);
          onChange(filter);
        }}
      />
    </View>
  );

  return (
    <>
      <Button
        mode="outlined"
        compact
        icon="chevron-down"
        accessibilityLabel={t('map.filter.button', { choice })}
        buttonColor={value ? colors.secondaryContainer : colors.surface}
        textColor={colors.onSurface}
        onPress={() => setOpen(true)}
        style={[styles.button, { borderColor: colors.outlineVariant }]}
        contentStyle={styles.content}>
        {choice}
      </Button>
      <Sheet
        visible={open}
        tall={tall}
        title={t('map.filter.title')}
        onDismiss={() => setOpen(false)}>
        {tall ? (
          <RecyclingList
            data={choices.map((filter) => ({ filter }))}
            renderItem={({ item, index }) => row(item.filter, index)}
          />
        ) : (
          <View style={styles.edgeToEdge}>{open && choices.map(row)}</View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 12, maxWidth: '100%' },
  content: { flexDirection: 'row-reverse', paddingHorizontal: 4 },
  edgeToEdge: { marginHorizontal: -16 },
  heading: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 16,
    gap: 12,
  },
  words: { flex: 1 },
});
