// One trail among the results, with the places that it was found by.

import type { FoundTrail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/pictures/Cover';
import { formatDateRange, joined } from '../../services/format';
import { ResultLine, ResultRow } from './ResultRow';

type Props = { trail: FoundTrail; query: string; onPress: () => void };

export function TrailRow({ trail, query, onPress }: Props) {
  const { t } = useTranslation();
  const details = [formatDateRange(trail), t('common.photos', { count: trail.photoCount })];
  const places = joined(trail.matchedPlaces ?? []);
  return (
    <ResultRow picture={<Cover layer={trail} style={StyleSheet.absoluteFill} />} onPress={onPress}>
      <ResultLine variant="titleMedium" text={trail.title} query={query} />
      <ResultLine variant="bodyMedium" text={trail.owner.displayName} quiet />
      <ResultLine variant="bodySmall" text={joined(details)} quiet />
      <ResultLine
        variant="bodySmall"
        text={places && t('search.photosIn', { places })}
        query={query}
        lines={2}
        quiet
      />
    </ResultRow>
  );
}
