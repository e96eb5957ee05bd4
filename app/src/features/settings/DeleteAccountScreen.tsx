// Says what deleting the account does, and asks for the handle before doing it.

import { limits, settingsApi } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import * as z from 'zod';
import { toast } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { call, forgetSession, signOutWarnings, useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { SubmitButton } from './SubmitButton';

const days = limits.deletionGraceDays;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { handle } = useAccount();
  const prompt = t('settings.deletion.type', { handle });
  const form = useForm({
    schema: z.object({
      handle: z
        .string()
        .refine((typed) => typed.trim().toLowerCase().replace(/^@/, '') === handle, prompt),
    }),
    initialValues: { handle: '' },
    async onSubmit() {
      await call(settingsApi.requestDeletion, { body: { handle } });
      await forgetSession();
      toast(t('settings.deletion.done', { days }));
    },
  });
  const effects = [
    { icon: 'eye-off-outline', text: t('settings.deletion.hidden') },
    { icon: 'history', text: t('settings.deletion.grace', { days }) },
    { icon: 'delete-outline', text: t('settings.deletion.erased') },
    ...signOutWarnings().map((text) => ({ icon: 'alert-circle-outline', text })),
  ];

  return (
    <Screen title={t('settings.deleteAccount')} scroll padded>
      {effects.map(({ icon, text }) => (
        <View key={text} style={styles.effect}>
          <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
          <Text variant="bodyLarge" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      <TextField
        form={form}
        name="handle"
        label={t('account.handle')}
        hint={prompt}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SubmitButton form={form} buttonColor={colors.error} textColor={colors.onError}>
        {t('settings.deletion.confirm')}
      </SubmitButton>
    </Screen>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row', gap: 16, marginBottom: 4 },
  text: { flex: 1, letterSpacing: 0.1 },
});
