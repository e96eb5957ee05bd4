// A layer over the whole app that holds the focus, and closes on Escape, Back or a tap beside it.

import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { noteModalClosing, whenModalsAllow } from './modalTurns';

type Props = PropsWithChildren<{
  label: string;
  onDismiss: () => void;
  /** Leaves what is beneath undimmed. */
  clear?: boolean;
}>;

export function Overlay({ label, onDismiss, clear, children }: Props) {
  const colors = useColors();
  const [presented, setPresented] = useState(false);

  useLayoutEffect(() => {
    whenModalsAllow(() => setPresented(true));
    return noteModalClosing;
  }, []);

  if (!presented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}>
      <View
        testID="backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
        style={[StyleSheet.absoluteFill, !clear && { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});
