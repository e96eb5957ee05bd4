// How a home or a stop is named.

import type { Home } from '@travel-memory/core';
import { t } from '../../i18n';
import { joined } from '../../services/format';

/** Like "Shibuya, Tokyo", and empty far from any town. */
export const townOf = ({ district, place }: Pick<Home, 'district' | 'place'>) =>
  joined([district, place?.name], ', ');

export const nameOf = (spot: Pick<Home, 'district' | 'place'>) =>
  townOf(spot) || t('homes.unnamed');
