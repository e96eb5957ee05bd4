// The photos of a pin that no zoom can split, since they were taken on one spot.

import type { JourneyPhoto } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { joined } from '../../../services/format';
import { spotLabel } from '../../../services/placeLabel';
import { sharedName } from '../words';
import { Button } from '../../../components/controls/Button';
import { PhotoSheet } from './PhotoSheet';

type Props = {
  photos: readonly JourneyPhoto[];
  onOpen: (photo: JourneyPhoto) => void;
  onShowInTimeline: (photoId: string) => void;
  onDismiss: () => void;
};

export function SpotSheet({ photos, onOpen, onShowInTimeline, onDismiss }: Props) {
  const { t } = useTranslation();
  const first = photos[0]!;
  return (
    <PhotoSheet
      title={joined([
        spotLabel({ place: first.place, stopName: sharedName(photos) }),
        t('common.photos', { count: photos.length }),
      ])}
      photos={photos}
      onPress={onOpen}
      onDismiss={onDismiss}
      footer={
        <Button icon="timeline-clock-outline" onPress={() => onShowInTimeline(first.id)}>
          {t('map.showInTimeline')}
        </Button>
      }>
      {photos.some((photo) => photo.placeHidden) && <Text>{t('map.spot.hidden')}</Text>}
    </PhotoSheet>
  );
}
