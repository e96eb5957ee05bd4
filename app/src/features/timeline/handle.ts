// What the scrubber's handle needs on a phone: steps for a screen reader.

import type { ViewProps, ViewStyle } from 'react-native';

export const stepping = (step: (by: number) => void): ViewProps => ({
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
});

export const handleStyle: ViewStyle = {};
