// Android's Back button, for leaving a mode without leaving the screen.

import { BackHandler } from 'react-native';

/** Returns the function that stops listening. */
export function onBackKey(action: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    action();
    return true;
  });
  return () => subscription.remove();
}
