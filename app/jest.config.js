// Every test can run as the iOS app and as the Android app, against one real server.

/** Packages that ship only as ES modules or with JSX. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'color',
  'supercluster',
  'kdbush',
  'p-limit',
  'yocto-queue',
  'd3-array',
  'react-error-boundary',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/src/testing/environment.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: [
    '<rootDir>/src/testing/hermes.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/testing/nativeModules.js',
    '<rootDir>/src/testing/gestures.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.ts'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/src/testing/startServer.js',
  globalTeardown: '<rootDir>/src/testing/stopServer.js',
  testTimeout: 60_000,
  // Jest would leave one core idle, which on two cores is half of them.
  maxWorkers: '100%',
};
