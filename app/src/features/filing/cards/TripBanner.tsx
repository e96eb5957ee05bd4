// A first look at the trail to be: three pictures from across it, and its figures.

import { figuresOf, isDated, type CoveredLayer } from '@travel-memory/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { formatDistance, joined } from '../../../services/format';
import { Tap } from '../../../components/controls/Tap';
import { useUnits } from '../../../services/units';
import { useColors } from '../../../theme';
import { CoverThumb } from '../thumbs';

type Props = { trail: CoveredLayer; onChooseCover?: () => void };

export function TripBanner({ trail, onChooseCover }: Props) {
  const { photos } = trail;
  const { t } = useTranslation();
  const colors = useColors();
  const units = useUnits();
  const { days, placeCount, distanceMetres } = useMemo(
    () => figuresOf(photos.filter(isDated)),
    [photos],
  );
  const figures = joined([
    days > 0 && t('filing.proposal.days', { count: days }),
    placeCount > 0 && t('filing.proposal.places', { count: placeCount }),
    placeCount > 1 && formatDistance(distanceMetres, units),
  ]);
  // As a saved layer, a third of the trail shows none of the chosen covers.
  const third = (index: number) => {
    const at = (part: number) => Math.floor((photos.length * part) / 3);
    return { ...trail, saved: true, photos: photos.slice(at(index), at(index + 1)) };
  };
  const pill = [styles.pill, { backgroundColor: colors.overlay }];

  return (
    <View style={styles.banner}>
      <View style={styles.main}>
        <CoverThumb layer={trail} />
        {onChooseCover && photos.length > 1 && (
          <Tap label={t('filing.cover.trail')} onPress={onChooseCover} style={styles.choose}>
            <View style={pill}>
              <Icon source="pencil-outline" size={16} color={colors.onOverlay} />
              <Text variant="labelMedium" style={{ color: colors.onOverlay }}>
                {t('filing.cover.short')}
              </Text>
            </View>
          </Tap>
        )}
      </View>
      {photos.length >= 3 && (
        <View style={styles.side}>
          {[1, 2].map((index) => (
            <View key={index} style={styles.fill}>
              <CoverThumb layer={third(index)} />
            </View>
          ))}
        </View>
      )}
      {!!figures && (
        <View style={[pill, styles.figures]}>
          <Text variant="labelMedium" style={{ color: colors.onOverlay }}>
            {figures}
          </Text>
        </View>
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
  choose: { position: 'absolute', inset: 0, alignItems: 'flex-start', padding: 8 },
  figures: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
});
