// A box to write in that grows with its text, and a button to send it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../theme';
import { IconButton } from '../controls/Button';
import { Footer } from '../frame/Footer';
import { sendKey } from './sendKey';

type Props = {
  label: string;
  value: string;
  /** In characters. Longer text can be typed but not sent. */
  limit: number;
  busy?: boolean;
  onChange: (text: string) => void;
  /** With the text trimmed. */
  onSend: (text: string) => unknown;
};

export function Composer({ label, value, limit, busy, onChange, onSend }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = value.trim();
  const length = [...text].length;
  const ready = length > 0 && length <= limit && !busy;
  const send = () => void (ready && onSend(text));

  return (
    <Footer style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      {length > limit && (
        <Text role="alert" variant="bodySmall" style={[styles.note, { color: colors.error }]}>
          {t('chat.tooLong', { count: length - limit })}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          {/* An unseen copy gives the box its height, which a browser's text area cannot find. */}
          <Text aria-hidden variant="bodyLarge" style={[styles.text, styles.copy]}>
            {`${value} `}
          </Text>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.onSurfaceVariant}
            value={value}
            onChangeText={onChange}
            {...sendKey(send)}
            style={[
              StyleSheet.absoluteFill,
              styles.text,
              styles.input,
              {
                color: colors.onSurface,
                backgroundColor: colors.elevation.level2,
                outlineColor: colors.primary,
              },
            ]}
          />
        </View>
        <IconButton
          icon="send"
          mode="contained"
          size={20}
          label={t('chat.send')}
          containerColor={colors.primary}
          iconColor={colors.onPrimary}
          disabled={!ready}
          onPress={send}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: 12, paddingVertical: 8 },
  note: { paddingHorizontal: 16, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  fill: { flex: 1 },
  text: {
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  copy: { opacity: 0, minHeight: TOUCH_SIZE, maxHeight: 3 * TOUCH_SIZE, overflow: 'hidden' },
  input: { borderRadius: TOUCH_SIZE / 2, textAlignVertical: 'top' },
});
