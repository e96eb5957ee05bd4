// A closed stop's photos: a few from across its time, similar shots as one, and the captions beneath.

import { foldStacks, highlightsOf, type StoryStop } from '@travel-memory/core';
import { sum } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Picture } from '../../../components/pictures/Picture';
import { photoPath } from '../../../data/pictures';
import { Tap } from '../../../components/controls/Tap';
import { t } from '../../../i18n';
import { ownDirection, TOUCH_SIZE, useColors } from '../../../theme';
import { useRowContext } from '../rowContext';
import { MOSAIC_TILES } from '../rows';
import { mosaicLayout } from './mosaicLayout';
import { PhotoTile } from './PhotoTile';

type Props = { stop: StoryStop };

export function Mosaic({ stop }: Props) {
  const colors = useColors();
  const { photosWidth, setOpen } = useRowContext();
  const { photos } = stop;
  const [stacks, shown, captioned] = useMemo(
    () => [
      foldStacks(photos),
      highlightsOf(photos, MOSAIC_TILES),
      photos.filter((photo) => photo.caption),
    ],
    [photos],
  );
  const { height, frames } = mosaicLayout(shown, photosWidth);
  const open = () => setOpen(stop, true);
  const more =
    stacks.size > MOSAIC_TILES
      ? {
          count: photos.length - sum(shown.slice(0, -1), (photo) => stacks.get(photo)),
          label: t('timeline.showAll', { count: photos.length }),
          onPress: open,
        }
      : undefined;
  const moreCaptions =
    captioned.length > MOSAIC_TILES &&
    t('timeline.moreCaptions', { count: captioned.length - MOSAIC_TILES });

  // Keyed by position, so that a recycled card keeps its views.
  return (
    <>
      <View style={[styles.mosaic, { height }]}>
        {shown.map((photo, index) => {
          const frame = frames[index];
          return (
            frame && (
              <PhotoTile
                key={index}
                photo={photo}
                frame={frame}
                stacked={stacks.get(photo)}
                showTime={!more && shown.length > 1}
                more={index === MOSAIC_TILES - 1 ? more : undefined}
              />
            )
          );
        })}
      </View>
      {captioned.slice(0, MOSAIC_TILES).map((photo, index) => (
        <View key={index} style={styles.caption}>
          {photos.length > 1 && (
            <Picture path={photoPath(photo.id, 'thumb')} color={photo.color} style={styles.thumb} />
          )}
          <Text variant="bodyMedium" style={[styles.text, ownDirection]}>
            {photo.caption}
          </Text>
        </View>
      ))}
      {moreCaptions && (
        <Tap label={moreCaptions} onPress={open} style={styles.moreCaptions}>
          <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
            {moreCaptions}
          </Text>
        </Tap>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mosaic: { borderRadius: 10, overflow: 'hidden' },
  caption: { flexDirection: 'row', gap: 8, marginTop: 8 },
  thumb: { width: 28, height: 28, borderRadius: 6 },
  text: { flex: 1, minWidth: 0, alignSelf: 'center', letterSpacing: 0.1 },
  moreCaptions: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
