// A card's data as the words that it shows.

import type { FeedCard } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { formatDateRange, formatDistance, joined } from '../../../services/format';
import { useUnits } from '../../../services/units';

export function useCardText(card: FeedCard) {
  const { t } = useTranslation();
  const units = useUnits();
  const { days, distanceMetres } = card.digest;
  return {
    dates: formatDateRange(card),
    figures:
      card.photoCount === 0
        ? t('explore.noPhotos')
        : joined([
            days > 0 && t('explore.days', { count: days }),
            distanceMetres > 0 && formatDistance(distanceMetres, units),
            t('common.photos', { count: card.photoCount }),
          ]),
  };
}
