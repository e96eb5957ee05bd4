// One photo, fitted to the stage. Its thumbnail shows at once, and the full image replaces it.

import type { JourneyPhoto } from '@travel-memory/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import { formatDateTime } from '../../services/format';
import { fitted, type Size } from './zoom';

type Props = {
  photo: JourneyPhoto;
  stage: Size;
  inView: boolean;
  /** For a neighbour: the photo in view no longer needs the connection. */
  mayLoad?: boolean;
  /** While in view, once its image has loaded or failed. */
  onSettled: (photoId: string) => void;
};

export function Slide({ photo, stage, inView, mayLoad, onSettled }: Props) {
  const { t } = useTranslation();
  const time = formatDateTime(photo.takenAt, photo.utcOffsetMinutes);
  const [done, setDone] = useState(false);
  const settle = () => setDone(true);
  useEffect(() => {
    if (inView && done) onSettled(photo.id);
  }, [inView, done, onSettled, photo.id]);

  return (
    <View
      testID={inView ? 'photo-in-view' : undefined}
      style={[styles.photo, fitted(photo, stage)]}>
      <Picture
        path={photoPath(photo.id, 'thumb')}
        color={photo.color}
        transition={0}
        loading="eager"
        style={StyleSheet.absoluteFill}
      />
      {(inView || mayLoad || done) && (
        <Picture
          path={photoPath(photo.id, photo.uploading ? 'thumb' : 'image')}
          label={photo.caption || t('viewer.photo', { time })}
          priority={inView ? 'high' : 'low'}
          transition={0}
          loading="eager"
          allowDownscaling={false}
          onLoad={settle}
          onError={settle}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Or a browser would start dragging the image out of the page. */
const styles = StyleSheet.create({ photo: { pointerEvents: 'none' } });
