// A labelled input of a form, with its hint or its error beneath it.

import type { FormikValues } from 'formik';
import { useId, useState, type Ref, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { useColors } from '../../theme';
import { IconButton } from '../controls/Button';
import type { Form } from './useForm';

type Props<Values extends FormikValues> = Omit<TextInputProps, 'label' | 'ref'> & {
  form: Form<Values>;
  name: keyof Values & string;
  label: string;
  hint?: string;
  /** Counts the characters as this limit comes near. Typing is never cut off. */
  limit?: number;
  /** The field that the return key moves on to. Without one, it sends the form. */
  next?: RefObject<NativeInput | null>;
  ref?: Ref<NativeInput>;
};

export function TextField<Values extends FormikValues>({
  form,
  name,
  label,
  hint,
  limit,
  secureTextEntry,
  next,
  ref,
  ...input
}: Props<Values>) {
  const { t } = useTranslation();
  const colors = useColors();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const value: string = form.values[name];
  const length = [...value].length;
  // Passing through an empty field is no mistake until the form is sent.
  const judged = form.submitCount > 0 || (form.touched[name] && value !== '');
  const error = judged ? (form.errors[name] as string | undefined) : undefined;
  const note = { color: error ? colors.error : colors.onSurfaceVariant };
  const onReturn = () => {
    if (next) next.current?.focus();
    else if (!form.isSubmitting) void form.submitForm();
  };

  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={noteId}
        value={value}
        error={!!error}
        secureTextEntry={secureTextEntry && !revealed}
        onChangeText={(text) => form.setFieldValue(name, text)}
        onBlur={() => form.setFieldTouched(name)}
        onSubmitEditing={input.multiline ? undefined : onReturn}
        {...(next && { returnKeyType: 'next', submitBehavior: 'submit' })}
        outlineStyle={styles.outline}
        contentStyle={[secureTextEntry && styles.beforeToggle, input.multiline && styles.multiline]}
        {...input}
      />
      {secureTextEntry && (
        <View style={styles.toggle}>
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hideCharacters' : 'common.showCharacters')}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      )}
      <View style={styles.notes}>
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="bodySmall"
          style={[styles.note, note]}>
          {error ?? hint}
        </Text>
        {!!limit && length > limit * 0.8 && (
          <Text variant="bodySmall" style={note}>{`${length}/${limit}`}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 10 },
  beforeToggle: { paddingRight: 52 },
  // Text scrolls through padding, so a margin keeps it clear of the label and the outline.
  multiline: { minHeight: 88, maxHeight: 264, marginVertical: 8, paddingTop: 6, paddingBottom: 6 },
  toggle: { position: 'absolute', top: 9, right: 4 },
  // The room is kept, so that an error never moves the button from under a finger.
  notes: {
    flexDirection: 'row',
    gap: 12,
    minHeight: 26,
    paddingTop: 4,
    paddingBottom: 6,
    paddingHorizontal: 14,
  },
  note: { flex: 1 },
});
