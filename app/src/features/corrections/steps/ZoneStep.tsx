// Puts a selection in another time zone, chosen by a town or by its offset.

import { fixedZone, limits } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDateTime } from '../../../services/format';
import { QueryState } from '../../../components/states/QueryState';
import { SearchField } from '../../../components/forms/SearchField';
import { Sheet } from '../../../components/overlays/Sheet';
import { Toggle } from '../../../components/controls/Toggle';
import { useZoneSearch } from '../../../data/photos';
import { ChoiceRow } from '../../../components/controls/ChoiceRow';
import { idsOf, type StepProps } from '../selection';
import { useCorrect } from '../useCorrect';

const PART_HOURS = [-9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75];
const OFFSETS = [...Array.from({ length: 27 }, (_, index) => index - 12), ...PART_HOURS]
  .sort((a, b) => a - b)
  .map((hours) => hours * 60);

export function ZoneStep({ trailId, photos, onClose }: StepProps) {
  const { t } = useTranslation();
  const [keep, setKeep] = useState<'clock' | 'instant'>('clock');
  const [text, setText] = useState('');
  const { correct } = useCorrect(trailId, onClose);
  const [{ takenAt, utcOffsetMinutes }] = photos;
  const towns = useZoneSearch(text.trim(), new Date(takenAt).toISOString());
  // Most corrections are of a few hours, so the list begins near the present zone and wraps.
  const from = Math.max(0, OFFSETS.findIndex((offset) => offset >= utcOffsetMinutes) - 3);
  const offsets = [...OFFSETS.slice(from), ...OFFSETS.slice(0, from)];

  function row(offset: number, zone = fixedZone(offset), town?: string) {
    const shown = formatDateTime(takenAt, keep === 'clock' ? utcOffsetMinutes : offset);
    return (
      <ChoiceRow
        key={`${town} ${zone}`}
        label={town ?? zone}
        hint={town ? `${shown} · ${fixedZone(offset)}` : shown}
        onPress={() => correct(idsOf(photos), { action: 'setZone', zone, keep })}
      />
    );
  }

  return (
    <Sheet visible tall title={t('corrections.menu.zone')} onDismiss={onClose}>
      <View style={styles.controls}>
        <Toggle
          value={keep}
          options={[
            { value: 'clock', label: t('corrections.zone.keepClock') },
            { value: 'instant', label: t('corrections.zone.keepInstant') },
          ]}
          onChange={setKeep}
        />
        <Text variant="bodyMedium">{t(`corrections.zone.${keep}Hint`)}</Text>
        <SearchField label={t('corrections.zone.search')} value={text} onChange={setText} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {text.trim().length < limits.searchMin ? (
          offsets.map((offset) => row(offset))
        ) : (
          <QueryState query={towns}>
            {({ items }) =>
              items.length === 0 ? (
                <Text style={styles.none}>{t('corrections.zone.none')}</Text>
              ) : (
                items.map(({ name, region, country, zone, offsetMinutes }) =>
                  row(offsetMinutes, zone, [name, region, country].filter(Boolean).join(', ')),
                )
              )
            }
          </QueryState>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 16, gap: 12 },
  list: { paddingVertical: 8, paddingHorizontal: 4 },
  none: { paddingHorizontal: 12 },
});
