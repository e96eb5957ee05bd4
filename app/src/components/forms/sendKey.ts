// On a phone, Enter starts a new line and the button sends.

import type { TextInputProps } from 'react-native';

export const sendKey = (_send: () => void): Pick<TextInputProps, 'onKeyPress'> => ({});
