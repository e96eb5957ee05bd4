/* global jest */
// Jest has no UI thread. These stand in for the libraries that need one, and the browser's tests
// move real fingers.

jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const { View } = require('react-native');
  const shared = (value) => ({ get: () => value, set: (next) => void (value = next) });
  return {
    __esModule: true,
    default: { View, createAnimatedComponent: (component) => component },
    useSharedValue: (first) => useState(() => shared(first))[0],
    useAnimatedStyle: (styleOf) => styleOf(),
    withTiming: (value) => value,
  };
});

jest.mock('react-native-zoom-toolkit', () => ({
  ResumableZoom: ({ ref, ...props }) =>
    require('react').createElement('Zoom', { ...props, testID: ref && 'zoom' }),
}));
