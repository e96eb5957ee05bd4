// A sub-trail or an album in a list: its cover, title, dates and count.

import type { Layer } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Cover } from '../../components/pictures/Cover';
import { useColors } from '../../theme';
import { summaryOf } from './words';

type Props = {
  layer: Layer;
  /** A sub-trail above its albums: larger words and no cover. */
  heading?: boolean;
};

export function LayerLine({ layer, heading }: Props) {
  const colors = useColors();
  return (
    <View style={styles.line}>
      {!heading && <Cover layer={layer} style={styles.cover} />}
      <View style={styles.words}>
        <Text
          variant={heading ? 'titleMedium' : 'bodyLarge'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {layer.title}
        </Text>
        <Text
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={{ color: colors.onSurfaceVariant }}>
          {summaryOf(layer)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: { width: 44, height: 44, borderRadius: 8, overflow: 'hidden' },
  words: { flex: 1 },
  title: { lineHeight: 22, letterSpacing: 0.1 },
});
