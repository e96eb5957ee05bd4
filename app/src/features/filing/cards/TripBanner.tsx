// A first look at the trail to be: three pictures from across it, and its figures.

import { figuresOf, isDated } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDistance } from '../../../components/format';
import { useUnits } from '../../../services/units';
import { useColors } from '../../../theme';
import { CoverThumb } from '../thumbs';
import type { ShownProposal } from '../useProposal';
import { joined } from '../words';

type Props = { proposal: ShownProposal };

export function TripBanner({ proposal: { photos } }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const units = useUnits();
  const { days, placeCount, distanceMetres } = useMemo(
    () => figuresOf(photos.filter(isDated)),
    [photos],
  );
  const figures = joined(
    days > 0 && t('filing.proposal.days', { count: days }),
    placeCount > 0 && t('filing.proposal.places', { count: placeCount }),
    placeCount > 1 && formatDistance(distanceMetres, units),
  );
  const third = (index: number) => photos.slice(Math.floor((photos.length * index) / 3));

  return (
    <View style={styles.banner}>
      <View style={styles.main}>
        <CoverThumb photos={photos} />
      </View>
      {photos.length >= 3 && (
        <View style={styles.side}>
          {[1, 2].map((index) => (
            <View key={index} style={styles.fill}>
              <CoverThumb photos={third(index)} />
            </View>
          ))}
        </View>
      )}
      {!!figures && (
        <Text
          variant="labelMedium"
          style={[styles.figures, { backgroundColor: colors.overlay, color: colors.onOverlay }]}>
          {figures}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 3,
    width: '100%',
    aspectRatio: 2.7,
    maxHeight: 180,
    borderRadius: 16,
    overflow: 'hidden',
  },
  main: { flex: 2 },
  side: { flex: 1, gap: 3 },
  fill: { flex: 1 },
  figures: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    overflow: 'hidden',
  },
});
