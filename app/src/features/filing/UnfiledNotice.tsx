// On a trail: leads to photos that were picked for it and not filed, and takes dropped ones.

import type { Scope } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { DropZone, useQueue } from '../uploads';
import { HeldCard } from './cards/HeldCard';
import { useFilingRoute } from './useAddPhotos';

type Props = { scope: Scope };

export function UnfiledNotice({ scope }: Props) {
  const { t } = useTranslation();
  const { trailId, destination, review, onTaken } = useFilingRoute(scope);
  const items = useQueue({ draftId: trailId ?? scope.id });
  return (
    <DropZone destination={destination} onDrop={onTaken}>
      {items.length > 0 && (
        <HeldCard
          items={items}
          title={t('filing.held.waiting', { count: items.length })}
          action={t('filing.held.review')}
          onPress={review}
        />
      )}
    </DropZone>
  );
}
