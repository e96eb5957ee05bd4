// The frame of a result: a picture, and lines of text in which the words asked for stand out.

import { markWords } from '@travel-memory/core';
import type { ReactNode } from 'react';
import { StyleSheet, Text as Run, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = { picture: ReactNode; children: ReactNode; onPress: () => void };

export function ResultRow({ picture, children, onPress }: Props) {
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.fill}>{children}</View>
      </View>
    </TouchableRipple>
  );
}

type LineProps = {
  text: string;
  query?: string;
  variant: 'titleMedium' | 'bodyMedium' | 'bodySmall';
  lines?: number;
  quiet?: boolean;
};

export function ResultLine({ text, query, variant, lines = 1, quiet }: LineProps) {
  const colors = useColors();
  if (!text) return null;
  const marked = [styles.marked, { color: colors.primary }];
  return (
    <Text
      variant={variant}
      numberOfLines={lines}
      style={quiet && { color: colors.onSurfaceVariant }}>
      {query
        ? markWords(text, query).map((run, at) =>
            run.marked ? (
              <Run key={at} style={marked}>
                {run.text}
              </Run>
            ) : (
              run.text
            ),
          )
        : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, paddingVertical: 8 },
  picture: { width: 88, height: 66, borderRadius: 10, overflow: 'hidden' },
  fill: { flex: 1 },
  marked: { fontWeight: '700' },
});
