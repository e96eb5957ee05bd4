// A title that may be left empty, in which case the suggested one is used.

import { titleField } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { useColors } from '../../theme';

type Props = {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  editable?: boolean;
  onSubmitEditing?: () => void;
};

export const titleError = (value: string) =>
  value.trim() ? titleField.safeParse(value).error?.issues[0]?.message : undefined;

export function TitleInput({ value, onChange, ...input }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const error = titleError(value);
  return (
    <View>
      <TextInput
        mode="outlined"
        label={t('filing.proposal.title')}
        aria-label={t('filing.proposal.title')}
        aria-invalid={!!error}
        error={!!error}
        value={value}
        onChangeText={onChange}
        selectTextOnFocus={input.autoFocus}
        returnKeyType="done"
        outlineStyle={styles.outline}
        {...input}
      />
      {!!error && (
        <Text role="alert" variant="bodySmall" style={[styles.error, { color: colors.error }]}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 10 },
  error: { paddingTop: 4, paddingHorizontal: 14 },
});
