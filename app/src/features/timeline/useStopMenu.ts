// What the owner and the uploader can change about a stop.

import { hasPhotos, isLocated, mayEditPhoto } from '@travel-memory/core';
import type { JourneyPhoto, Outline, StoryDay, StoryStop } from '@travel-memory/core';
import { useCallback, useMemo } from 'react';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { t } from '../../i18n';
import { useAccount } from '../../services/api';
import { idsOf, midmost, useCorrect, type Step } from '../corrections';
import { useMarkHome } from '../homes';

export type OnCorrect = (photoIds: string[], step?: Step) => void;

export function useStopMenu(story: StoryDay[], outline: Outline | undefined, onCorrect: OnCorrect) {
  const userId = useAccount().id;
  const { correct } = useCorrect(outline?.trail.id ?? '');
  const { markByPhoto } = useMarkHome();

  /** The stop that can be joined to the one that starts with each photo. */
  const followers = useMemo(() => {
    const stops = story.flatMap((day) => day.entries).filter(hasPhotos);
    return new Map(stops.map((stop) => [stop.joins?.first, stop]));
  }, [story]);

  return useCallback(
    ({ kind, photos, first, name, joins, placeHidden }: StoryStop): MenuItem[] => {
      if (!outline) return [];
      const mayEdit = (photo: JourneyPhoto) => mayEditPhoto(userId, outline.trail, photo);
      const editable = photos.filter(mayEdit);
      if (editable.length === 0) return [];
      // Only its uploader knows whether a photo's place is anyone's business.
      const placed = editable.filter(
        (photo) => photo.uploaderId === userId && (placeHidden || isLocated(photo)),
      );
      const action = placeHidden ? 'revealPlace' : 'hidePlace';
      const hiding = {
        label: t(`timeline.${action}`),
        icon: placeHidden ? 'lock-open-variant-outline' : 'lock-outline',
        onPress: () => correct(idsOf(placed), { action }),
      };
      const home = {
        label: t('homes.mark.menu'),
        icon: 'home-outline',
        onPress: () => markByPhoto(midmost(placed).id),
      };
      // Stops are joined by giving them one name.
      const joining = (way: 'Earlier' | 'Later', others?: JourneyPhoto[]) =>
        others?.every(mayEdit) && editable.length === photos.length
          ? {
              label: t(`timeline.join${way}`),
              icon: way === 'Earlier' ? 'arrow-collapse-up' : 'arrow-collapse-down',
              onPress: () => onCorrect(idsOf([...photos, ...others]), 'nameStop'),
            }
          : [];
      const naming = [
        {
          label: t(name ? 'timeline.rename' : 'timeline.name'),
          icon: 'label-outline',
          onPress: () => onCorrect(idsOf(editable), 'nameStop'),
        },
        joining('Earlier', joins?.photos),
        joining('Later', followers.get(first)?.photos),
      ].flat();
      return [
        ...(placeHidden ? [] : naming),
        ...(placed.length > 0 ? [hiding] : []),
        // A walk or a ride has no one spot.
        ...(placed.length > 0 && kind === 'stop' ? [home] : []),
        {
          label: t('timeline.correct'),
          icon: 'pencil-outline',
          onPress: () => onCorrect(idsOf(editable)),
        },
      ];
    },
    [outline, followers, userId, correct, markByPhoto, onCorrect],
  );
}
