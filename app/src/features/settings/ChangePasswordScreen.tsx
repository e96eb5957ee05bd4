// A new password, which signs every other device out.

import { limits, settingsApi, type BodyOf } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { toast } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { useGo } from '../../navigation/routes';
import { ApiError, call } from '../../services/api';
import { SubmitButton } from './SubmitButton';

/** After a lost answer the new password is the current one already, and trying it shows that. */
async function changePassword(body: BodyOf<typeof settingsApi.changePassword>) {
  try {
    await call(settingsApi.changePassword, { body });
  } catch (error) {
    if (!(error instanceof ApiError && error.fields?.currentPassword)) throw error;
    await call(settingsApi.changePassword, {
      body: { ...body, currentPassword: body.newPassword },
    });
  }
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const form = useForm({
    schema: settingsApi.changePassword.body,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await changePassword(body);
      toast(t('settings.passwordChanged'));
      go.goBack();
    },
  });

  return (
    <Screen title={t('settings.changePassword')} scroll padded>
      <Text variant="bodyLarge">{t('settings.passwordHint')}</Text>
      <TextField
        form={form}
        name="currentPassword"
        label={t('settings.currentPassword')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <TextField
        form={form}
        name="newPassword"
        label={t('settings.newPassword')}
        hint={t('account.passwordHint', { min: limits.passwordMin })}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
      />
      <SubmitButton form={form}>{t('common.save')}</SubmitButton>
    </Screen>
  );
}
