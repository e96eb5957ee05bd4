// One photo of the queue: how far it has come, and what can be done about it.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/controls/Button';
import { useGo } from '../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../theme';
import { discardItems, retryItems } from './queue/actions';
import { isHeld, remedyFor, retryDestination, type QueueItem } from './queue/item';
import { QueuedThumb } from './QueuedThumb';
import { usePhotoPicker } from './usePhotoPicker';

type Props = { item: QueueItem };

function statusKey(item: QueueItem) {
  if (item.state === 'failed') return `uploads.reasons.${item.reason ?? 'server'}` as const;
  if (item.duplicate) return 'uploads.states.duplicate';
  if (isHeld(item)) return 'uploads.states.held';
  if (item.photoId && item.state === 'queued') return 'uploads.states.shown';
  return `uploads.states.${item.state === 'reading' ? 'queued' : item.state}` as const;
}

export const UploadRow = memo(function UploadRow({ item }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const pick = usePhotoPicker();
  const { id, name, state, unfiledIn } = item;
  const remedy = remedyFor(item);
  const failed = state === 'failed';
  const percent = Math.round(item.progress * 100);

  async function retry() {
    if (remedy === 'retry') await retryItems([id]);
    else if (await pick(retryDestination(item))) await discardItems([id]);
    else return;
    if (unfiledIn) go.navigate('Proposal', { trailId: unfiledIn });
  }

  return (
    <View role="listitem" style={[styles.row, failed && { backgroundColor: colors.failed }]}>
      <QueuedThumb item={item} size={40} />
      <View style={styles.text}>
        <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text
          variant="bodySmall"
          style={{ color: failed ? colors.error : colors.onSurfaceVariant }}>
          {t(statusKey(item))}
        </Text>
        {state === 'uploading' && (
          <View
            role="progressbar"
            aria-label={name}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
          </View>
        )}
      </View>
      {remedy && (
        <Button compact accessibilityLabel={t('uploads.retryNamed', { name })} onPress={retry}>
          {t('uploads.retry')}
        </Button>
      )}
      {state === 'ready' ? (
        <View style={styles.done}>
          <Icon
            source={item.duplicate ? 'content-duplicate' : 'check-circle'}
            size={22}
            color={item.duplicate ? colors.onSurfaceVariant : colors.success}
          />
        </View>
      ) : (
        <IconButton
          icon="close"
          size={20}
          label={t(failed ? 'uploads.removeNamed' : 'uploads.cancelNamed', { name })}
          onPress={() => discardItems([id])}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: 8,
    borderRadius: 12,
  },
  text: { flex: 1, marginLeft: 12, paddingVertical: 7 },
  track: { position: 'absolute', left: 0, right: 0, bottom: 2, height: 3, borderRadius: 2 },
  bar: { height: 3, borderRadius: 2 },
  done: { width: TOUCH_SIZE, alignItems: 'center' },
});
