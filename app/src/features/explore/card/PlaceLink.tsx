// Where a trail starts or ends. Pressing it shows the trails that pass through that town.

import { placeKey, type Digest } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useGo } from '../../../navigation/routes';
import { placeLabel } from '../../../services/placeLabel';
import { useColors } from '../../../theme';

type Props = { place: NonNullable<Digest['startPlace']>; kind: keyof typeof icons };

const icons = { start: 'star', finish: 'flag-outline', around: 'map-marker' };

export function PlaceLink({ place, kind }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const filled = kind !== 'finish';
  const country = place.country === place.name ? null : place.country;
  return (
    <Pressable
      role="link"
      aria-label={t(`explore.${kind}`, {
        place: [placeLabel(place), country].filter(Boolean).join(', '),
      })}
      onPress={() => go.push('PlaceFeed', { placeKey: placeKey(place) })}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.primaryContainer },
      ]}>
      <View
        style={[
          styles.disc,
          { borderColor: colors.primary },
          filled && { backgroundColor: colors.primary },
        ]}>
        <Icon source={icons[kind]} size={14} color={filled ? colors.onPrimary : colors.primary} />
      </View>
      <View style={styles.names}>
        <Text variant="labelLarge" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {placeLabel(place)}
        </Text>
        {!!country && (
          <Text
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ color: colors.onSurfaceVariant }}>
            {country}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12 },
  disc: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { flex: 1 },
});
