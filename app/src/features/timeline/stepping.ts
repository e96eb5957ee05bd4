// Lets a screen reader move a slider a step at a time.

import type { ViewProps } from 'react-native';

export const stepping = (step: (by: number) => void): ViewProps => ({
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
});
