/* global jest */
// Stand-ins for the native side of libraries that jest-expo does not cover.

global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IE', languageCode: 'en', regionCode: 'IE' }],
  getCalendars: () => [{ timeZone: 'Europe/Dublin', uses24hourClock: true }],
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    digest: async (algorithm, bytes) =>
      new Uint8Array(crypto.createHash(algorithm).update(bytes).digest()).buffer,
  };
});

jest.mock('expo-image', () => {
  const { createElement } = require('react');
  const Image = Object.assign((props) => createElement('Image', props), {
    prefetch: jest.fn(async () => true),
    getCachePathAsync: jest.fn(async () => null),
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
    configureCache: jest.fn(),
  });
  return { Image };
});

// An icon would otherwise load its font and draw again after the test has moved on.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: 'Icon',
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 100),
  };
});

// React Navigation's stack sets off a deprecation notice as it loads.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

// A map that is ready at once, and goes wherever it is sent.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    state = { region: this.props.initialRegion };
    componentDidMount = () => this.props.onMapReady?.();
    animateToRegion = (region) =>
      this.setState({ region }, () => this.props.onRegionChangeComplete?.(region, {}));
    render = () => createElement('MapView', { ...this.props, ...this.state });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

// No native modal is closing here, so there is nothing to wait for.
jest.mock('../components/overlays/modalTurns', () => ({
  noteModalClosing() {},
  whenModalsAllow: (action) => action(),
}));

// Under Jest the phone's socket is Node's, whose closing handshake would keep a worker from ending.
jest.mock('ws', () => {
  const ws = jest.requireActual('ws');
  ws.prototype.close = ws.prototype.terminate;
  return ws;
});
