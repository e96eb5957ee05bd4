// Draws the app's one snackbar and one question.

import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';
import { Button } from '../controls/Button';
import { TAB_BAR_HEIGHT, useWide } from '../frame/layout';
import { useNotices, type Toast } from '../../services/notices';
import { Overlay } from './Overlay';

/** `clearance` is the room to leave beneath the toast, in place of the screen's footer and the tabs. */
type Props = { clearance?: number };

function ToastBar({ toast, clearance }: Props & { toast: Toast }) {
  // A sheet that opens or closes draws the toast anew, which must not give it more time.
  const [remaining] = useState(() => Math.max(0, toast.endsAt - Date.now()));
  const footer = useNotices(({ footers }) => Math.max(0, ...Object.values(footers)));
  const tabs = useWide() ? 0 : TAB_BAR_HEIGHT;
  const bottom = clearance ?? footer + tabs;
  const dismiss = () => {
    // The action may have put up the next message already.
    if (useNotices.getState().toast === toast) useNotices.setState({ toast: undefined });
  };
  return (
    <Snackbar
      visible
      role="alert"
      duration={remaining}
      action={toast.action && { ...toast.action, contentStyle: styles.toastAction }}
      onDismiss={dismiss}
      wrapperStyle={[styles.toastArea, { bottom }]}
      style={styles.toast}>
      {toast.message}
    </Snackbar>
  );
}

function QuestionDialog() {
  const { t } = useTranslation();
  const colors = useColors();
  const question = useNotices((state) => state.question);
  if (!question) return null;
  const { title, message, answer } = question;
  return (
    <Overlay label={title} onDismiss={() => answer(false)}>
      <View style={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {!!message && <Text variant="bodyMedium">{message}</Text>}
        </ScrollView>
        <View style={styles.answers}>
          <Button textColor={colors.onSurface} onPress={() => answer(false)}>
            {question.cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            mode="contained"
            {...(question.destructive && { buttonColor: colors.error, textColor: colors.onError })}
            onPress={() => answer(true)}>
            {question.confirmLabel}
          </Button>
        </View>
      </View>
    </Overlay>
  );
}

export function NoticeHost({ clearance }: Props) {
  const id = useId();
  const toast = useNotices((state) => state.toast);
  const onTop = useNotices((state) => state.hosts[state.hosts.length - 1] === id);

  useEffect(() => {
    useNotices.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useNotices.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  return (
    onTop && (
      <>
        {toast && <ToastBar key={toast.id} toast={toast} clearance={clearance} />}
        <QuestionDialog />
      </>
    )
  );
}

const styles = StyleSheet.create({
  toastArea: { alignSelf: 'center', maxWidth: 576 },
  toast: { borderRadius: 10 },
  toastAction: { minHeight: TOUCH_SIZE },
  dialog: { margin: 'auto', width: '88%', maxWidth: 440, maxHeight: '85%', borderRadius: 24 },
  words: { padding: 24, paddingBottom: 8, gap: 12 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 16,
  },
});
