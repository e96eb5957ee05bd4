// Blocks someone by handle: the way to block a person whose profile does not open.

import { blockHandleSchema, peopleApi } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { Sheet } from '../../components/overlays/Sheet';
import { call } from '../../services/api';
import { toast } from '../../services/notices';
import { SubmitButton } from './SubmitButton';

type Props = { onBlocked: () => unknown; onDismiss: () => void };

export function BlockByHandle({ onBlocked, onDismiss }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    schema: blockHandleSchema,
    initialValues: { handle: '' },
    async onSubmit(body) {
      await call(peopleApi.blockHandle, { body });
      onBlocked();
      onDismiss();
      toast(t('people.blocked', { name: `@${body.handle}` }));
    },
  });

  return (
    <Sheet
      visible
      title={t('people.blockByHandle')}
      onDismiss={onDismiss}
      footer={<SubmitButton form={form}>{t('people.block')}</SubmitButton>}>
      <Text variant="bodyMedium">{t('people.blockByHandleHint')}</Text>
      <TextField
        form={form}
        name="handle"
        label={t('people.handle')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
