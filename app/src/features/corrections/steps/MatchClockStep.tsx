// Sets a camera's clock by two photos that were taken together.

import { isTimeGuessed, type CameraPhotos, type JourneyPhoto } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { formatDateTime } from '../../../components/format';
import { QueryState } from '../../../components/QueryState';
import { useAction } from '../../../data/action';
import { matchCameraClock, unmatchCameraClock, useCamera } from '../../../data/photos';
import type { StepProps } from '../selection';
import { announceClock } from '../useCorrect';
import { PhotoStrip } from './PhotoStrip';
import { Preview, StepSheet } from './StepSheet';

function split(journey: JourneyPhoto[], camera?: CameraPhotos) {
  const ids = new Set(camera?.photoIds);
  const dated = journey.filter((photo) => !isTimeGuessed(photo));
  return {
    own: dated.filter(({ id }) => ids.has(id)),
    others: dated.filter(({ id }) => !ids.has(id)),
  };
}

export function MatchClockStep({ trailId, photos, journey, onClose }: StepProps) {
  const { t } = useTranslation();
  const [first] = useState(photos[0]);
  const camera = useCamera(first.id);
  const { own, others } = useMemo(() => split(journey, camera.data), [journey, camera.data]);
  const [photo, setPhoto] = useState(first);
  const [reference, setReference] = useState<JourneyPhoto>();
  const { run, isPending } = useAction({
    mutationFn: (referenceId: string) => matchCameraClock(photo.id, referenceId),
    onSuccess({ photoIds }) {
      onClose();
      void announceClock(trailId, photoIds, () => unmatchCameraClock(photo.id));
    },
  });

  return (
    <StepSheet
      title={t('corrections.menu.matchClock')}
      action={t('corrections.match.apply', { count: own.length })}
      ready={!!reference}
      busy={isPending}
      onApply={() => reference && run(reference.id)}
      onClose={onClose}>
      <QueryState query={camera}>
        {({ camera: name }) =>
          others.length === 0 ? (
            <Text variant="bodyMedium">{t('corrections.match.noReference')}</Text>
          ) : (
            <>
              <Text variant="bodyMedium">{t('corrections.match.hint')}</Text>
              <PhotoStrip
                title={t('corrections.match.camera', { camera: name })}
                photos={own}
                around={first.takenAt}
                picked={photo}
                onPick={setPhoto}
              />
              <PhotoStrip
                title={t('corrections.match.reference')}
                photos={others}
                around={first.takenAt}
                picked={reference}
                onPick={setReference}
              />
            </>
          )
        }
      </QueryState>
      {reference && (
        <Preview>
          {t('corrections.preview', {
            before: formatDateTime(photo.takenAt, photo.utcOffsetMinutes),
            after: formatDateTime(reference.takenAt, reference.utcOffsetMinutes),
          })}
        </Preview>
      )}
    </StepSheet>
  );
}
