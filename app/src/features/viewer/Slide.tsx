// One photo, fitted to the stage. Its thumbnail shows at once, and the full image fades in over it.

import type { JourneyPhoto } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { formatDateTime } from '../../services/format';
import { Picture } from '../../components/pictures/Picture';
import { photoPath } from '../../data/pictures';
import type { Motion } from './motion';
import { fitted, type Size } from './zoom';

type Props = {
  photo: JourneyPhoto;
  stage: Size;
  slot: number;
  /** Only the photo in view moves with the fingers. */
  motion?: Motion['values'];
};

export function Slide({ photo, stage, slot, motion }: Props) {
  const { t } = useTranslation();
  const time = formatDateTime(photo.takenAt, photo.utcOffsetMinutes);
  const transform = motion
    ? [
        { translateX: motion.x },
        { translateY: motion.y },
        { translateY: motion.pull },
        { scale: motion.scale },
      ]
    : [];
  return (
    <Animated.View
      aria-hidden={!motion}
      style={[styles.slide, stage, { transform: [{ translateX: slot * stage.width }] }]}>
      <Animated.View
        testID={motion && 'photo-in-view'}
        style={[fitted(photo, stage), { transform }]}>
        <Picture
          path={photoPath(photo.id, 'thumb')}
          color={photo.color}
          transition={0}
          style={StyleSheet.absoluteFill}
        />
        <Picture
          path={photoPath(photo.id, 'image')}
          label={photo.caption || t('viewer.photo', { time })}
          priority={motion ? 'high' : 'low'}
          loading="eager"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
