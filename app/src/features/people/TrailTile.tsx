// One trail in a profile's grid.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Cover } from '../../components/pictures/Cover';
import { formatDateRange } from '../../services/format';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { VisibilityBadge } from '../sharing';

type Props = { trail: Trail; withOwner: boolean };

export function TrailTile({ trail, withOwner }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const detail = withOwner
    ? trail.owner.displayName
    : formatDateRange(trail) || t('common.photos', { count: trail.photoCount });
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[styles.tile, { backgroundColor: colors.elevation.level2 }]}
      onPress={() => go.push('Trail', { id: trail.id })}>
      <View>
        <Cover layer={trail} style={styles.cover} />
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={1}>
            {trail.title}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
            {detail}
          </Text>
        </View>
        {trail.visibility !== 'public' && (
          <View style={styles.badge}>
            <VisibilityBadge visibility={trail.visibility} />
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { margin: 6, borderRadius: 15, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 4 / 3 },
  words: { paddingHorizontal: 12, paddingVertical: 10 },
  badge: { position: 'absolute', top: 8, right: 8 },
});
