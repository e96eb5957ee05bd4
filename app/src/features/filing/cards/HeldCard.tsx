// Photos that wait on this device to be filed, in the grey of what is not saved yet.

import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { useColors } from '../../../theme';
import { QueuedThumb, type QueueItem } from '../../uploads';

type Props = {
  items: QueueItem[];
  title: string;
  detail?: string;
  action: string;
  onPress: () => void;
};

export function HeldCard({ items, title, detail, action, onPress }: Props) {
  const colors = useColors();
  const first = items.find(({ state }) => state !== 'failed') ?? items[0];
  return (
    <View style={[styles.card, { backgroundColor: colors.draft }]}>
      {first && <QueuedThumb item={first} size={48} />}
      <View style={styles.text}>
        <Text variant="titleSmall" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {detail}
          </Text>
        )}
      </View>
      <Button compact accessibilityLabel={`${action}: ${title}`} onPress={onPress}>
        {action}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, borderRadius: 16 },
  text: { flex: 1 },
});
