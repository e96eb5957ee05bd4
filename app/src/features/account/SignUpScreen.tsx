// Creating an account.

import { accountsApi, limits } from '@travel-memory/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { useGo } from '../../navigation/routes';
import { emailInput } from './emailInput';
import { enter } from './enter';
import { EntryFrame } from './EntryFrame';

export function SignUpScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const password = useRef<TextInput>(null);
  const handle = useRef<TextInput>(null);
  const displayName = useRef<TextInput>(null);
  const form = useForm({
    schema: accountsApi.signUp.body,
    initialValues: { email: '', password: '', handle: '', displayName: '' },
    onSubmit: (body) => enter(accountsApi.signUp, body),
  });

  return (
    <EntryFrame long title={t('account.join')}>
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
        hint={t('account.passwordHint', { min: limits.passwordMin })}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        next={handle}
      />
      <TextField
        ref={handle}
        form={form}
        name="handle"
        label={t('account.handle')}
        hint={t('account.handleHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        next={displayName}
      />
      <TextField
        ref={displayName}
        form={form}
        name="displayName"
        label={t('account.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="go"
      />
      <Button
        mode="contained"
        loading={form.isSubmitting}
        disabled={form.isSubmitting}
        onPress={form.submitForm}>
        {t('account.createAccount')}
      </Button>
      <Button style={styles.other} onPress={() => go.replace('SignIn')}>
        {t('account.haveAccount')}
      </Button>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  other: { marginTop: 8, alignSelf: 'center' },
});
