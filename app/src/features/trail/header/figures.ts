// A journey in numbers: days, distance, places and photos. Those that would say nothing are left out.

import type { Figures } from '@travel-memory/core';
import { t } from '../../../i18n';
import { formatDistance, joined } from '../../../services/format';
import type { Units } from '../../../services/units';

const DAYS_PER_YEAR = 365.25;

export function figuresLabel(figures: Figures, photoCount: number, units: Units) {
  const { days, distanceMetres, placeCount } = figures;
  const years = days / DAYS_PER_YEAR;
  return joined([
    years >= 2 && t('trail.figures.years', { count: Math.round(years) }),
    years < 2 && days > 1 && t('trail.figures.days', { count: days }),
    distanceMetres > 0 && formatDistance(distanceMetres, units),
    placeCount > 1 && t('trail.figures.places', { count: placeCount }),
    photoCount > 0 && t('common.photos', { count: photoCount }),
  ]);
}
