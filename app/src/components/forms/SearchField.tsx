// The box to type a query in. Paper's own has buttons that are too small for a thumb.

import { limits } from '@travel-memory/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/Button';
import { useColors } from '../../theme';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, value, onChange, onSubmit, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const clear = () => {
    onChange('');
    input.current?.focus();
  };
  const paint = {
    color: colors.onSurface,
    backgroundColor: colors.elevation.level3,
    outlineColor: colors.primary,
  };
  return (
    <View style={[styles.frame, style]}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.searchMax}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, paint]}
      />
      <View style={styles.start}>
        <IconButton
          icon="magnify"
          label={t('common.find')}
          onPress={onSubmit ?? (() => input.current?.focus())}
        />
      </View>
      {!!value && (
        <View style={styles.end}>
          <IconButton icon="close" label={t('common.clearText')} onPress={clear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: 52, borderRadius: 26, paddingHorizontal: 52, fontSize: 16 },
  start: { position: 'absolute', left: 4 },
  end: { position: 'absolute', right: 4 },
});
