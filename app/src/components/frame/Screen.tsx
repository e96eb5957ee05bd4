// The frame of a screen: top bar, offline banner, and content of a readable width above the keyboard.

import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme';
import { Footer } from './Footer';
import { contentWidths, useWide } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { TopBar } from './TopBar';

type Props = PropsWithChildren<
  Omit<ComponentProps<typeof TopBar>, 'children'> & {
    /** At the right of the top bar. */
    actions?: ReactNode;
    /** For content that is not a list. `padded` also spaces it out as a form. */
    scroll?: boolean;
    padded?: boolean;
    /** Stays at the bottom while the content scrolls. */
    footer?: ReactNode;
  }
>;

export function Screen({
  actions,
  scroll,
  padded,
  footer,
  width = 'narrow',
  children,
  ...bar
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // On a wide screen the rail covers the left inset, and no tab bar covers the bottom one.
  const edges = useWide() ? { paddingBottom: insets.bottom } : { paddingLeft: insets.left };
  const column = [styles.column, { maxWidth: contentWidths[width] }];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={[
          styles.fill,
          edges,
          { paddingRight: insets.right, backgroundColor: colors.background },
        ]}>
        <TopBar {...bar} width={width}>
          {actions}
        </TopBar>
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.grow, padded && styles.padded]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {!!footer && <Footer style={column}>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', marginHorizontal: 'auto' },
  padded: { padding: 16, gap: 12 },
});
