// What the owner and the uploader can change about a stop.

import { isLocated, mayEditPhoto, metresBetween } from '@travel-memory/core';
import type { JourneyPhoto, LatLng, Outline, StoryStop } from '@travel-memory/core';
import { least } from 'd3-array';
import { useCallback } from 'react';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { t } from '../../i18n';
import { useAccount } from '../../services/api';
import { idsOf, useCorrect } from '../corrections';
import { useMarkHome } from '../homes';

/** A stop is wider than a house, and one stray fix should not decide where that is. */
const midmost = (photos: JourneyPhoto[], centre: LatLng | null) =>
  least(photos, (photo) => (centre && isLocated(photo) ? metresBetween(photo, centre) : 0))!;

export function useStopMenu(outline: Outline | undefined, onCorrect: (photoIds: string[]) => void) {
  const userId = useAccount().id;
  const { correct } = useCorrect(outline?.trail.id ?? '');
  const { markByPhoto } = useMarkHome();

  return useCallback(
    ({ photos, centre, placeHidden }: StoryStop): MenuItem[] => {
      if (!outline) return [];
      const editable = photos.filter((photo) => mayEditPhoto(userId, outline.trail, photo));
      if (editable.length === 0) return [];
      // Only its uploader knows whether a photo's place is anyone's business.
      const placed = editable.filter(
        (photo) => photo.uploaderId === userId && (placeHidden || isLocated(photo)),
      );
      const action = placeHidden ? 'revealPlace' : 'hidePlace';
      const privacy = [
        {
          label: t(`timeline.${action}`),
          icon: placeHidden ? 'lock-open-variant-outline' : 'lock-outline',
          onPress: () => correct(idsOf(placed), { action }),
        },
        {
          label: t('homes.mark.menu'),
          icon: 'home-outline',
          onPress: () => markByPhoto(midmost(placed, centre).id),
        },
      ];
      return [
        ...(placed.length > 0 ? privacy : []),
        {
          label: t('timeline.correct'),
          icon: 'pencil-outline',
          onPress: () => onCorrect(idsOf(editable)),
        },
      ];
    },
    [outline, userId, correct, markByPhoto, onCorrect],
  );
}
