// Sets the clock of a camera whose photos are in the trail.

import { isTimeGuessed, type CameraPhotos, type JourneyPhoto } from '@travel-memory/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { QueryState } from '../../../components/states/QueryState';
import { Sheet } from '../../../components/overlays/Sheet';
import { useAction } from '../../../data/action';
import { matchCameraClock, useCamera } from '../../../data/photos';
import type { StepProps } from '../selection';
import { announce } from '../useCorrect';
import { ClockSheet } from './ClockSheet';

function split(journey: JourneyPhoto[], camera?: CameraPhotos) {
  const ids = new Set(camera?.photoIds);
  const dated = journey.filter((photo) => !isTimeGuessed(photo));
  return {
    own: dated.filter(({ id }) => ids.has(id)),
    others: dated.filter(({ id }) => !ids.has(id)),
  };
}

export const storedPicture = ({ id, color }: { id: string; color?: JourneyPhoto['color'] }) => (
  <Picture path={photoPath(id, 'thumb')} color={color} style={styles.fill} />
);

export function MatchClockStep({ trailId, photos, journey, onClose }: StepProps) {
  const { t } = useTranslation();
  const [first] = useState(photos[0]);
  const camera = useCamera(first.id);
  const { own, others } = useMemo(() => split(journey, camera.data), [journey, camera.data]);
  const { run, isPending } = useAction({
    mutationFn: (ids: [photoId: string, referenceId: string]) => matchCameraClock(...ids),
    onSuccess(made) {
      onClose();
      void announce(trailId, made, 'matchClock');
    },
  });

  if (!camera.data?.camera || others.length === 0) {
    return (
      <Sheet visible title={t('corrections.menu.matchClock')} onDismiss={onClose}>
        <QueryState query={camera}>
          {() => <Text variant="bodyMedium">{t('corrections.match.noReference')}</Text>}
        </QueryState>
      </Sheet>
    );
  }
  return (
    <ClockSheet
      camera={camera.data.camera}
      photos={own}
      references={others}
      first={first}
      picture={storedPicture}
      busy={isPending}
      onMatch={(photo, reference) => run([photo.id, reference.id])}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
