// Keyboard settings that both forms use.

import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The keyboard's return key moves on to another field, in place of sending the form. */
export const leadsTo = (next: RefObject<TextInput | null>) =>
  ({
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => next.current?.focus(),
  }) as const;
