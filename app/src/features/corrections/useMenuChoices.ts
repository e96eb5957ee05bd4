// Which corrections make sense for a selection, and what each one does when chosen.

import { isLocated, isTimeGuessed, type CameraPhotos } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { toast } from '../../services/notices';
import { useAction } from '../../data/action';
import { unmatchCameraClock, usePhoto } from '../../data/photos';
import { useAccount } from '../../services/api';
import type { Choice } from '../../components/controls/ChoiceRow';
import { idsOf, type Step, type StepProps } from './selection';
import { useCorrect } from './useCorrect';

type Direct =
  | 'dateFromNames'
  | 'dateFromAlbum'
  | `undo${'Time' | 'Place'}`
  | `${'hide' | 'reveal' | 'remove'}Place`;

const offered = (choices: (Choice | false | undefined)[]) => choices.flatMap((each) => each || []);

export function useMenuChoices(
  { trailId, photos, onClose }: StepProps,
  camera: CameraPhotos | undefined,
  onStep: (step: Step) => void,
) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const detail = usePhoto(photos[0].id).data;
  const { correct } = useCorrect(trailId, onClose);
  const unmatch = useAction({
    mutationFn: () => unmatchCameraClock(photos[0].id),
    onSuccess() {
      onClose();
      toast(t('corrections.match.undone'));
    },
  });

  const count = photos.length;
  const placed = photos.filter((photo) => isLocated(photo) || photo.placeHidden);
  const own = placed.filter((photo) => photo.uploaderId === userId);
  const hidden = own.filter((photo) => photo.placeHidden);
  const guessed = photos.some(isTimeGuessed);

  const opens = (step: Step, icon: string): Choice => ({
    label: t(`corrections.menu.${step}`, { count }),
    icon,
    onPress: () => onStep(step),
  });
  const does = (action: Direct, icon: string, targets = idsOf(photos)): Choice => ({
    label: t(`corrections.menu.${action}`),
    icon,
    onPress: () => correct(targets, { action }),
  });

  return {
    caption: offered([count === 1 && opens('caption', 'text')]),
    time: offered([
      count === 1 && opens('setTime', 'calendar-clock'),
      guessed && count > 1 && does('dateFromNames', 'file-clock-outline'),
      guessed && does('dateFromAlbum', 'calendar-today'),
      opens('shift', 'clock-edit-outline'),
      opens('zone', 'web-clock'),
      !!camera?.camera && opens('matchClock', 'camera-timer'),
      camera?.matched && {
        label: t('corrections.menu.unmatchClock'),
        icon: 'camera-outline',
        onPress: () => unmatch.run(),
      },
      photos.some((photo) => photo.timeSource === 'manual') && {
        ...does('undoTime', 'undo'),
        hint: camera?.matched ? t('corrections.menu.undoMatchHint') : undefined,
      },
    ]),
    place: offered([
      !photos.some((photo) => photo.placeHidden) && opens('nameStop', 'label-outline'),
      opens('setPlace', 'map-marker-plus-outline'),
      placed.length < count && opens('suggestPlaces', 'map-marker-question-outline'),
      hidden.length < own.length && {
        ...does('hidePlace', 'lock-outline', idsOf(own)),
        hint: t('corrections.menu.hideHint'),
      },
      hidden.length > 0 && {
        ...does('revealPlace', 'lock-open-variant-outline', idsOf(hidden)),
        hint: t('corrections.menu.revealHint'),
      },
      (count === 1 ? detail?.canUndoPlace : placed.length > 0) && does('undoPlace', 'undo'),
      placed.length > 0 && {
        ...does('removePlace', 'map-marker-off-outline', idsOf(placed)),
        destructive: true,
      },
    ]),
  };
}
