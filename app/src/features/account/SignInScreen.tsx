// Signing in with an email address and a password.

import { accountsApi } from '@travel-memory/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { useGo } from '../../navigation/routes';
import { ApiError, useSession } from '../../services/api';
import { emailInput } from './emailInput';
import { enter } from './enter';
import { EntryFrame } from './EntryFrame';

/** A refusal here is about what was typed, so it belongs beside the field. */
function blamePassword(error: unknown): never {
  if (!(error instanceof ApiError) || error.status !== 401 || error.fields) throw error;
  throw new ApiError(error.status, error.code, error.message, { password: error.message });
}

export function SignInScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const expiredEmail = useSession(({ status, account }) =>
    status === 'expired' ? account?.email : undefined,
  );
  const password = useRef<TextInput>(null);
  const form = useForm({
    schema: accountsApi.signIn.body,
    initialValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: (body) => enter(accountsApi.signIn, body).catch(blamePassword),
  });

  return (
    <EntryFrame title={t('account.welcomeBack')} notice={expiredEmail && t('account.expired')}>
      <TextField
        form={form}
        name="email"
        label={t('account.email')}
        {...emailInput}
        next={password}
      />
      <TextField
        ref={password}
        form={form}
        name="password"
        label={t('account.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="go"
      />
      <Button
        mode="contained"
        loading={form.isSubmitting}
        disabled={form.isSubmitting}
        onPress={form.submitForm}>
        {t('account.signIn')}
      </Button>
      <View style={styles.other}>
        <Text variant="bodyMedium">{t('account.newHere')}</Text>
        <Button onPress={() => go.replace('SignUp')}>{t('account.signUp')}</Button>
      </View>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  other: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginTop: 8 },
});
