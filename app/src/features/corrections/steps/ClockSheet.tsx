// Picks two photos that were taken together, one by a camera whose clock is in doubt.

import { guessClock, type ClockGuess } from '@travel-memory/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { formatDateTime } from '../../../services/format';
import { PhotoStrip, type Timed } from './PhotoStrip';
import { Preview, StepSheet } from './StepSheet';

type Props<Photo> = {
  camera: string;
  /** Both in capture order. */
  photos: readonly Photo[];
  references: readonly Photo[];
  /** The photo to begin at, when no two stand out as taken together. */
  first: Photo;
  /** Worked out here, unless given. */
  guess?: ClockGuess<Photo> | null;
  /** Fills its parent. */
  picture: (photo: Photo) => ReactNode;
  busy?: boolean;
  onMatch: (photo: Photo, reference: Photo) => unknown;
  onClose: () => void;
};

export function ClockSheet<Photo extends Timed>(props: Props<Photo>) {
  const { camera, photos, references, first, picture, busy = false, onMatch, onClose } = props;
  const { t } = useTranslation();
  const [guess] = useState(() => props.guess ?? guessClock(photos, references));
  const [picked, setPicked] = useState<{ photo?: Photo; reference?: Photo }>({});
  const start = guess?.photo ?? first;
  const photo = picked.photo ?? start;
  // A guessed partner belongs to its own photo only.
  const reference = picked.reference ?? (photo.id === start.id ? guess?.reference : undefined);

  return (
    <StepSheet
      title={t('corrections.menu.matchClock')}
      action={t('corrections.match.apply', { count: photos.length })}
      ready={!!reference}
      busy={busy}
      note={
        reference && (
          <Preview>
            {t('corrections.preview', {
              before: formatDateTime(photo.takenAt, photo.utcOffsetMinutes),
              after: formatDateTime(reference.takenAt, reference.utcOffsetMinutes),
            })}
          </Preview>
        )
      }
      onApply={() => reference && onMatch(photo, reference)}
      onClose={onClose}>
      <Text variant="bodyMedium">{t(`corrections.match.${guess ? 'guessed' : 'hint'}`)}</Text>
      <PhotoStrip
        title={t('corrections.match.camera', { camera })}
        photos={photos}
        around={photo.takenAt}
        picked={photo}
        picture={picture}
        onPick={(next) => setPicked({ ...picked, photo: next })}
      />
      <PhotoStrip
        title={t('corrections.match.reference')}
        photos={references}
        around={photo.takenAt + (guess?.shift ?? 0)}
        picked={reference}
        picture={picture}
        onPick={(next) => setPicked({ ...picked, reference: next })}
      />
    </StepSheet>
  );
}
