// How the app is named, drawn and permitted on each platform.

import type { ExpoConfig } from 'expo/config';

const SEA = '#0077aa';
const APP_ID = 'app.travelmemory';

const config: ExpoConfig = {
  name: 'Travel Memory',
  slug: 'travel-memory',
  version: '0.1.0',
  scheme: 'travelmemory',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: SEA },
  },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
