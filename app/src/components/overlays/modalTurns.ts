// iOS refuses to present a modal, or the photo picker, while another modal is still on its way out.

import { Platform } from 'react-native';

const CLOSING_MS = Platform.OS === 'ios' ? 80 : 0;

let clearAt = 0;

export function noteModalClosing() {
  clearAt = Date.now() + CLOSING_MS;
}

/** At once, unless a modal has only just closed. */
export function whenModalsAllow(action: () => unknown) {
  const wait = clearAt - Date.now();
  // A longer wait only means that the clock has been set back.
  if (wait > 0 && wait <= CLOSING_MS) setTimeout(() => whenModalsAllow(action), wait);
  else action();
}
