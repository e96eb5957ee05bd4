// A photo in an album's grid that the server does not have yet. It fills its parent.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useColors } from '../../theme';
import type { QueueItem } from './queue/item';
import { QueuedThumb } from './QueuedThumb';

type Props = { item: QueueItem };

export const PendingTile = memo(function PendingTile({ item }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const waiting = item.state !== 'ready';
  return (
    <View
      accessible
      role="img"
      aria-label={t('uploads.pending', { name: item.name })}
      style={[styles.tile, { backgroundColor: colors.draft }]}>
      <View style={[StyleSheet.absoluteFill, waiting && styles.faded]}>
        <QueuedThumb item={item} />
      </View>
      {waiting && <Icon source="cloud-upload-outline" size={28} color={colors.onSurface} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.35 },
});
