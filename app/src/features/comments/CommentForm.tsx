// Writes a comment. The text is kept until it has been posted, and a retry never posts it twice.

import { limits, reactionsApi } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useForm, type Form } from '../../components/useForm';
import { postComment } from '../../data/comments';

type Props = { trailId: string; onPosted: () => void };

export function CommentForm({ trailId, onPosted }: Props) {
  const { t } = useTranslation();
  const attempt = useRef<{ text: string; clientId: string }>(undefined);
  const form: Form<{ text: string }> = useForm({
    schema: reactionsApi.postComment.body,
    initialValues: { text: '' },
    draft: `comment:${trailId}`,
    async onSubmit({ text }) {
      if (attempt.current?.text !== text) attempt.current = { text, clientId: randomUUID() };
      await postComment(trailId, attempt.current);
      attempt.current = undefined;
      form.resetForm();
      onPosted();
    },
  });

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          form={form}
          name="text"
          label={t('comments.field')}
          limit={limits.commentMax}
          readOnly={form.isSubmitting}
          returnKeyType="send"
        />
      </View>
      <IconButton
        icon="send"
        mode="contained"
        label={t('comments.send')}
        disabled={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: 16, paddingTop: 12 },
  field: { flex: 1 },
  send: { marginTop: 9 },
});
