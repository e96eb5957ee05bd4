// In a browser, Enter sends, unless it comes with Shift or confirms a composed character.

import type { TextInputProps } from 'react-native';

export const sendKey = (send: () => void): Pick<TextInputProps, 'onKeyPress'> => ({
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});
