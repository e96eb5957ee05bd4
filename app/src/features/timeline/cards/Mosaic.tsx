// A closed stop's photos: a few from across its time, with similar shots as one.

import { foldStacks, highlightsOf, type StoryStop } from '@travel-memory/core';
import { sum } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { TOUCH_SIZE } from '../../../theme';
import { CARD_RADIUS, useRowContext } from '../rowContext';
import { tilesOf } from '../rows';
import { mosaicLayout, stripLayout } from './mosaicLayout';
import { PhotoTile } from './PhotoTile';

export function Mosaic({ stop }: { stop: StoryStop }) {
  const { photosWidth, setOpen } = useRowContext();
  const { shown: photos } = stop;
  const tiles = tilesOf(stop);
  const [stacks, shown] = useMemo(
    () => [foldStacks(photos), highlightsOf(photos, tiles)] as const,
    [photos, tiles],
  );
  const onLeg = stop.kind === 'ride';
  const { height, frames } = onLeg
    ? stripLayout(tiles, photosWidth - TOUCH_SIZE)
    : mosaicLayout(shown, photosWidth);
  const more =
    stacks.size > tiles
      ? {
          count: photos.length - sum(shown.slice(0, -1), (photo) => stacks.get(photo)),
          label: t('timeline.showAll', { count: photos.length }),
          onPress: () => setOpen(stop, true),
        }
      : undefined;

  // Keyed by position, so that a recycled card keeps its views.
  return (
    <View style={[onLeg ? styles.strip : styles.mosaic, { height }]}>
      {shown.map((photo, index) => {
        const frame = frames[index];
        return (
          frame && (
            <PhotoTile
              key={index}
              photo={photo}
              frame={frame}
              stacked={stacks.get(photo)}
              showTime={shown.length > 1 && (!more || stop.kind !== 'stop')}
              more={index === tiles - 1 ? more : undefined}
              style={onLeg && styles.loose}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  strip: { flex: 1 },
  loose: { borderRadius: 10, overflow: 'hidden' },
});
