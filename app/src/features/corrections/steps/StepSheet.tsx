// The sheet that a correction is made in, with its one button, and a note inside it.

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useColors } from '../../../theme';

type Props = PropsWithChildren<{
  title: string;
  action: string;
  ready?: boolean;
  busy: boolean;
  /** Stays in view above the button. */
  note?: ReactNode;
  onApply: () => unknown;
  onClose: () => void;
}>;

export function StepSheet({
  title,
  action,
  ready = true,
  busy,
  note,
  onApply,
  onClose,
  children,
}: Props) {
  return (
    <Sheet
      visible
      title={title}
      onDismiss={onClose}
      footer={
        <>
          {note && <View style={styles.note}>{note}</View>}
          <Button mode="contained" disabled={!ready || busy} loading={busy} onPress={onApply}>
            {action}
          </Button>
        </>
      }>
      {children}
    </Sheet>
  );
}

/** What will happen, in a blue box. */
export function Preview({ children }: { children: string }) {
  const colors = useColors();
  return (
    <Text
      variant="bodyMedium"
      aria-live="polite"
      style={[styles.preview, { backgroundColor: colors.stop }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { width: '100%' },
  preview: { padding: 12, borderRadius: 10, textAlign: 'center' },
});
