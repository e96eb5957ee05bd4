// How layers are described and addressed.

import type { Layer, Scope } from '@travel-memory/core';
import { formatDateRange, joined } from '../../services/format';
import { t } from '../../i18n';

export const screenOf = { trail: 'Trail', subTrail: 'SubTrail', album: 'Album' } as const;

export const pathOfLayer = ({ kind, id }: Scope) =>
  `/${{ trail: 'trails', subTrail: 'sub-trails', album: 'albums' }[kind]}/${id}`;

/** Like "3–4 May 2026 · 21 photos". */
export const summaryOf = (layer: Layer) =>
  joined([formatDateRange(layer), t('common.photos', { count: layer.photoCount })]);

/** Like "Ken, Mara and Jo". */
export function listOf(parts: string[]) {
  const last = parts[parts.length - 1] ?? '';
  return parts.length < 2
    ? last
    : t('layers.and', { first: joined(parts.slice(0, -1), ', '), last });
}
