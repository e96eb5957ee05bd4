// A row that says what something is and why it is listed, with one button.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { ownDirection, useColors } from '../../theme';

type Props = {
  /** An icon, or a picture that fills its square. */
  leading: ReactNode;
  title: string;
  reasons: (string | false)[];
  /** `spoken` is for screen readers, where the label alone says too little. */
  action?: { label: string; spoken: string; busy?: boolean; onPress: () => unknown };
  /** Stands in for the button once there is nothing left to do. */
  mark?: ReactNode;
};

export function ReasonRow({ leading, title, reasons, action, mark }: Props) {
  const colors = useColors();
  return (
    <View role="listitem" style={styles.row}>
      <View style={[styles.leading, { backgroundColor: colors.stop }]}>{leading}</View>
      <View style={styles.words}>
        <Text variant="titleSmall" style={[styles.title, ownDirection]}>
          {title}
        </Text>
        {reasons.map(
          (reason) =>
            !!reason && (
              <Text key={reason} variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {reason}
              </Text>
            ),
        )}
      </View>
      {action ? (
        <Button
          compact
          mode="outlined"
          accessibilityLabel={action.spoken}
          loading={action.busy}
          style={styles.end}
          onPress={action.onPress}>
          {action.label}
        </Button>
      ) : (
        mark && <View style={[styles.end, styles.mark]}>{mark}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  leading: { width: 52, height: 52, borderRadius: 10, overflow: 'hidden' },
  words: { flex: 1 },
  title: { fontSize: 15 },
  end: { minWidth: 72 },
  mark: { alignItems: 'center' },
});
