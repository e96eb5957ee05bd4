// A panel over the screen: up from the bottom on a phone, and in the middle of a wide screen.

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme';
import { IconButton } from '../controls/Button';
import { useWide } from '../frame/layout';
import { NoticeHost } from './NoticeHost';
import { Overlay } from './Overlay';

type Props = PropsWithChildren<{
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** Buttons that stay in view at the bottom. */
  footer?: ReactNode;
  /** Takes most of the height and neither pads nor scrolls: for a list or a map. */
  tall?: boolean;
}>;

export function Sheet({ visible, title, onDismiss, footer, tall, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [top, setTop] = useState(0);
  if (!visible) return null;
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Portal.Host>
        <View
          onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
          style={[
            styles.sheet,
            wide ? styles.centred : { paddingBottom: bottom },
            tall && styles.tall,
            { backgroundColor: colors.elevation.level1 },
          ]}>
          <View style={styles.head}>
            <Text role="heading" variant="titleMedium" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          {tall ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {!!footer && (
            <View
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </View>
          )}
        </View>
      </Portal.Host>
      {/* A centred sheet has as much room beneath it as above. */}
      <NoticeHost clearance={footer ? footerHeight + (wide ? top : 0) : 0} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: 'hidden',
  },
  centred: { marginBottom: 'auto', borderRadius: 24 },
  tall: { height: '90%' },
  head: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 },
  title: { flex: 1, minWidth: 0, paddingVertical: 8, fontSize: 18 },
  fill: { flex: 1 },
  body: { paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
  },
});
