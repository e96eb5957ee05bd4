// The button that sends a form, and waits for the answer.

import type { ButtonProps } from 'react-native-paper';
import { Button } from '../../components/controls/Button';

type Props = ButtonProps & { form: { isSubmitting: boolean; submitForm: () => unknown } };

export function SubmitButton({ form, ...button }: Props) {
  return (
    <Button
      mode="contained"
      loading={form.isSubmitting}
      disabled={form.isSubmitting}
      onPress={form.submitForm}
      {...button}
    />
  );
}
