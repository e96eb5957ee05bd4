// One photo in a stop, with its time and who added it.

import { limits, type JourneyPhoto } from '@travel-memory/core';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Avatar } from '../../../components/pictures/Avatar';
import { joined } from '../../../services/format';
import { spotLabel } from '../../../services/placeLabel';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { useColors } from '../../../theme';
import { timeLabel } from '../labels';
import { useRowContext } from '../rowContext';
import type { Frame } from './mosaicLayout';

type Props = {
  photo: JourneyPhoto;
  frame: Frame;
  showTime: boolean;
  /** How many similar shots it stands for. The viewer pages through them all. */
  stacked?: number;
  /** Turns the tile into the way to the photos that do not fit. */
  more?: { count: number; label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** A thumbnail still looks sharp when enlarged this much. */
const THUMB_STRETCH = 1.4;

export function sizeFor({ width, height, uploading }: JourneyPhoto, frame: Frame) {
  if (uploading) return 'thumb';
  const scale = Math.max(frame.width / width, frame.height / height);
  const pixels = Math.max(width, height) * scale * Math.min(2, PixelRatio.get());
  return pixels > limits.thumbSide * THUMB_STRETCH ? 'card' : 'thumb';
}

export function PhotoTile({ photo, frame, showTime, stacked = 1, more, style }: Props) {
  const colors = useColors();
  const { openPhoto, creditOf } = useRowContext();
  const time = timeLabel(photo);
  const uploader = creditOf(photo);
  const overlay = { backgroundColor: colors.overlay, color: colors.onOverlay };
  const label = joined(
    [
      t('timeline.photo', { time }),
      spotLabel(photo),
      photo.starred && t('viewer.starred'),
      stacked > 1 && t('viewer.stack', { count: stacked }),
      uploader && t('timeline.addedBy', { name: uploader.displayName }),
    ],
    ', ',
  );
  return (
    <Tap
      label={more?.label ?? label}
      onPress={more?.onPress ?? (() => openPhoto(photo))}
      style={[styles.tile, frame, style]}>
      <Picture
        path={photoPath(photo.id, sizeFor(photo, frame))}
        color={photo.color}
        style={StyleSheet.absoluteFill}
      />
      {showTime && !more && (
        <Text variant="labelSmall" maxFontSizeMultiplier={1.3} style={[styles.time, overlay]}>
          {time}
        </Text>
      )}
      {(photo.starred || stacked > 1) && !more && (
        <View style={[styles.marks, { backgroundColor: colors.overlay }]}>
          {photo.starred && <Icon source="star" size={14} color={overlay.color} />}
          {stacked > 1 && (
            <>
              <Icon source="layers-outline" size={14} color={overlay.color} />
              <Text
                variant="labelSmall"
                maxFontSizeMultiplier={1.3}
                style={{ color: overlay.color }}>
                {stacked}
              </Text>
            </>
          )}
        </View>
      )}
      {uploader && !more && <Avatar person={uploader} size={22} ring style={styles.credit} />}
      {more && (
        <View style={[styles.more, { backgroundColor: colors.overlay }]}>
          <Text variant="titleMedium" maxFontSizeMultiplier={1.3} style={{ color: overlay.color }}>
            {t('timeline.more', { count: more.count })}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  time: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    paddingHorizontal: 5,
    borderRadius: 6,
    letterSpacing: 0.2,
    overflow: 'hidden',
  },
  marks: {
    position: 'absolute',
    left: 4,
    top: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: 6,
  },
  credit: { position: 'absolute', right: 4, top: 4 },
  more: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
