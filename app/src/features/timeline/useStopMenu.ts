// What the owner and the uploader can change about a stop.

import { mayEditPhoto, type Outline, type StoryStop } from '@travel-memory/core';
import { useCallback } from 'react';
import { confirm } from '../../services/notices';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { useAction } from '../../data/action';
import { correctPhotos } from '../../data/photos';
import { t } from '../../i18n';
import { useAccount } from '../../services/api';

const idsOf = (photos: { id: string }[]) => photos.map(({ id }) => id);

export function useStopMenu(outline: Outline | undefined, onCorrect: (photoIds: string[]) => void) {
  const userId = useAccount().id;
  const { run: correct } = useAction({
    mutationFn: (request: Parameters<typeof correctPhotos>) => correctPhotos(...request),
  });

  return useCallback(
    ({ photos, placeHidden }: StoryStop): MenuItem[] => {
      if (!outline) return [];
      const editable = photos.filter((photo) => mayEditPhoto(userId, outline.trail, photo));
      if (editable.length === 0) return [];
      // Only its uploader knows whether a photo's place is anyone's business.
      const placed = editable.filter(
        (photo) => photo.uploaderId === userId && (placeHidden || photo.lat !== null),
      );
      const hide = {
        label: t('timeline.hidePlace'),
        icon: 'lock-outline',
        onPress: () => correct([outline.trail.id, idsOf(placed), { action: 'hidePlace' }]),
      };
      const reveal = {
        label: t('timeline.revealPlace'),
        icon: 'lock-open-variant-outline',
        async onPress() {
          const sure = await confirm({
            title: t('timeline.reveal.title'),
            message: t('timeline.reveal.message'),
            confirmLabel: t('timeline.reveal.confirm'),
          });
          if (sure) await correct([outline.trail.id, idsOf(placed), { action: 'revealPlace' }]);
        },
      };
      return [
        ...(placed.length > 0 ? [placeHidden ? reveal : hide] : []),
        {
          label: t('timeline.correct'),
          icon: 'pencil-outline',
          onPress: () => onCorrect(idsOf(editable)),
        },
      ];
    },
    [outline, userId, correct, onCorrect],
  );
}
