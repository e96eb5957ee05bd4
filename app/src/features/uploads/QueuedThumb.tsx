// The thumbnail of a queued photo, from the queue's own copy.

import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useColors } from '../../theme';
import { awaitThumb } from './queue/awaited';
import { isHeld, type QueueItem } from './queue/item';
import { addressOf, loadFile } from './queue/store';

type Props = {
  item: QueueItem;
  /** The side of a rounded square. Without it, the thumbnail fills its parent. */
  size?: number;
};

function useThumb({ id, accountId, copy }: QueueItem) {
  const [thumb, setThumb] = useState<{ id: string; uri: string }>();
  useEffect(() => {
    if (copy !== 'resized') return;
    const address = loadFile({ id, accountId }, 'thumb').then(
      (content) => (content ? addressOf(content) : undefined),
      () => undefined,
    );
    void address.then((found) => setThumb(found && { id, uri: found.uri }));
    return () => void address.then((found) => found?.release?.());
  }, [id, accountId, copy]);
  // Lists reuse a row for another item.
  return thumb?.id === id ? thumb : undefined;
}

export function QueuedThumb({ item, size }: Props) {
  const colors = useColors();
  const source = useThumb(item);
  // Photos on their way to an album keep their turn, since they show up as they arrive.
  const awaited = isHeld(item) && item.copy !== 'resized';
  useEffect(() => (awaited ? awaitThumb(item.id) : undefined), [awaited, item.id]);
  const shape = size ? { width: size, height: size, borderRadius: size / 5 } : styles.fill;
  return (
    <View aria-hidden style={[styles.frame, shape, { backgroundColor: colors.outlineVariant }]}>
      {source ? (
        <Image source={source} cachePolicy="none" style={styles.fill} />
      ) : (
        size && (
          <Icon
            source={item.state === 'failed' ? 'image-broken-variant' : 'image-outline'}
            size={size / 2}
            color={colors.onSurfaceVariant}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  fill: { width: '100%', height: '100%' },
});
