// What every stack has in common.

import type { StackNavigationOptions } from '@react-navigation/stack';
import { sceneOptions } from './Scene';

export const stackOptions: StackNavigationOptions = {
  ...sceneOptions,
  headerShown: false,
  // Swiping back starts at the very edge, clear of maps and drag handles.
  gestureResponseDistance: 16,
  // Otherwise a browser lets the page grow and scroll in place of the screen's own list.
  cardStyle: { flex: 1, overflow: 'hidden' },
};
