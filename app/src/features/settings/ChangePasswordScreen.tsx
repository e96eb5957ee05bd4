// A new password, which signs every other device out.

import { limits, settingsApi } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { toast } from '../../services/notices';
import { Screen } from '../../components/frame/Screen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { useGo } from '../../navigation/routes';
import { call } from '../../services/api';
import { SubmitButton } from './SubmitButton';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const form = useForm({
    schema: settingsApi.changePassword.body,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await call(settingsApi.changePassword, { body });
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
