// Puts a pane out of sight and reach while it keeps its size, and so its scroll position.

import type { ViewStyle } from 'react-native';

export const invisible: ViewStyle = { opacity: 0, pointerEvents: 'none' };
