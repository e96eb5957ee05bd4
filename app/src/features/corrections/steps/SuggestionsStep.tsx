// Shows the places that neighbouring photos suggest, town by town, to accept or leave.

import { suggestPlaces, type PlaceSuggestion } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { ChoiceRow } from '../../../components/controls/ChoiceRow';
import { idsOf, type StepProps } from '../selection';
import { useCorrect } from '../useCorrect';
import { StepSheet } from './StepSheet';

function byTown(photoIds: string[], journey: StepProps['journey']) {
  const chosen = new Set(photoIds);
  const towns = new Map<string, PlaceSuggestion[]>();
  for (const suggestion of suggestPlaces(journey)) {
    if (!chosen.has(suggestion.photoId)) continue;
    const name = suggestion.place?.name ?? '';
    const town = towns.get(name) ?? [];
    town.push(suggestion);
    towns.set(name, town);
  }
  return [...towns];
}

export function SuggestionsStep({ trailId, photos, journey, onClose }: StepProps) {
  const { t } = useTranslation();
  const [towns] = useState(() => byTown(idsOf(photos), journey));
  const [declined, setDeclined] = useState<Record<string, boolean>>({});
  const { correct, isPending } = useCorrect(trailId, onClose);
  const accepted = towns.flatMap(([name, suggestions]) => (declined[name] ? [] : suggestions));

  const apply = () =>
    correct(
      accepted.map(({ photoId }) => photoId),
      { action: 'setEachPlace', positions: accepted.map(({ lat, lng }) => ({ lat, lng })) },
    );

  return (
    <StepSheet
      title={t('corrections.menu.suggestPlaces')}
      action={t('corrections.suggest.apply', { count: accepted.length })}
      ready={accepted.length > 0}
      busy={isPending}
      onApply={apply}
      onClose={onClose}>
      <Text variant="bodyMedium">
        {t(towns.length > 0 ? 'corrections.suggest.hint' : 'corrections.suggest.none')}
      </Text>
      <View style={styles.towns}>
        {towns.map(([name, suggestions]) => (
          <ChoiceRow
            key={name}
            label={name || t('corrections.suggest.unnamed')}
            hint={t('common.photos', { count: suggestions.length })}
            leading={
              <View style={styles.thumbs}>
                {suggestions.slice(0, 3).map(({ photoId }) => (
                  <Picture key={photoId} path={photoPath(photoId, 'thumb')} style={styles.thumb} />
                ))}
              </View>
            }
            checked={!declined[name]}
            onPress={() => setDeclined({ ...declined, [name]: !declined[name] })}
          />
        ))}
      </View>
    </StepSheet>
  );
}

const styles = StyleSheet.create({
  towns: { marginHorizontal: -12 },
  thumbs: {
    flexDirection: 'row',
    width: 112,
    height: 56,
    gap: 2,
    borderRadius: 8,
    overflow: 'hidden',
  },
  thumb: { flex: 1 },
});
