// One photo, fitted to the stage. Its thumbnail shows at once, and the full image fades in over it.

import type { JourneyPhoto } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { formatDateTime } from '../../services/format';
import { fitted, type Size } from './zoom';

type Props = { photo: JourneyPhoto; stage: Size; inView: boolean };

export function Slide({ photo, stage, inView }: Props) {
  const { t } = useTranslation();
  const time = formatDateTime(photo.takenAt, photo.utcOffsetMinutes);
  return (
    <View
      testID={inView ? 'photo-in-view' : undefined}
      style={[styles.photo, fitted(photo, stage)]}>
      <Picture
        path={photoPath(photo.id, 'thumb')}
        color={photo.color}
        transition={0}
        style={StyleSheet.absoluteFill}
      />
      <Picture
        path={photoPath(photo.id, 'image')}
        label={photo.caption || t('viewer.photo', { time })}
        priority={inView ? 'high' : 'low'}
        loading="eager"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Or a browser would start dragging the image out of the page. */
const styles = StyleSheet.create({ photo: { pointerEvents: 'none' } });
