// One trail among the results.

import type { Trail } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Cover } from '../../components/pictures/Cover';
import { formatDateRange, joined } from '../../services/format';
import { useColors } from '../../theme';

type Props = { trail: Trail; onPress: () => void };

export function TrailRow({ trail, onPress }: Props) {
  const { t } = useTranslation();
  const quiet = { color: useColors().onSurfaceVariant };
  const details = [formatDateRange(trail), t('common.photos', { count: trail.photoCount })];
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <Cover layer={trail} style={styles.cover} />
        <View style={styles.fill}>
          <Text variant="titleMedium" numberOfLines={1}>
            {trail.title}
          </Text>
          <Text variant="bodyMedium" numberOfLines={1} style={quiet}>
            {trail.owner.displayName}
          </Text>
          <Text variant="bodySmall" numberOfLines={1} style={quiet}>
            {joined(details)}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, paddingVertical: 8 },
  cover: { width: 88, height: 66, borderRadius: 10, overflow: 'hidden' },
  fill: { flex: 1 },
});
