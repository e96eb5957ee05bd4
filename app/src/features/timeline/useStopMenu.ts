// What the owner and the uploader can change about a stop.

import type { Outline, StoryStop } from '@travel-memory/core';
import useLatestCallback from 'use-latest-callback';
import { useCallback } from 'react';
import { confirm } from '../../components/notices';
import type { MenuItem } from '../../components/PopupMenu';
import { t } from '../../i18n';
import { useAccount } from '../../services/api';
import { canEditPhoto, useCorrect } from '../corrections';

const idsOf = (photos: { id: string }[]) => photos.map(({ id }) => id);

export function useStopMenu(outline: Outline | undefined, onCorrect: (photoIds: string[]) => void) {
  const userId = useAccount().id;
  const correct = useLatestCallback(useCorrect(outline?.trail.id ?? '').correct);

  return useCallback(
    ({ photos, placeHidden }: StoryStop): MenuItem[] => {
      const editable = photos.filter((photo) => outline && canEditPhoto(outline, photo, userId));
      if (editable.length === 0) return [];
      // Only its uploader knows whether a photo's place is anyone's business.
      const placed = editable.filter(
        (photo) => photo.uploaderId === userId && (placeHidden || photo.lat !== null),
      );
      const hide = {
        label: t('timeline.hidePlace'),
        icon: 'lock-outline',
        onPress: () => correct(idsOf(placed), { action: 'hidePlace' }),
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
          if (sure) correct(idsOf(placed), { action: 'revealPlace' });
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
