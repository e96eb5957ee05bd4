// How the app is named, drawn and permitted on each platform.

import type { ExpoConfig } from 'expo/config';

const SEA = '#0077aa';
const appId = process.env.APP_ID ?? 'app.travelmemory';
const mapsKey = process.env.ANDROID_MAPS_KEY;

const config: ExpoConfig = {
  name: 'Travel Memory',
  slug: 'travel-memory',
  version: '0.2.0',
  scheme: 'travelmemory',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // The share sheet's "Save Image" ends an app that has no such text.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Travel Memory saves a photo to your library when you ask it to.',
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: SEA },
    // Unsent photos and saved trails stay out of Google's backups.
    allowBackup: false,
    // Without this, Android strips the position from every photo that it hands over.
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    // Libraries and Expo's template ask for these. The app uses none of them.
    blockedPermissions: [
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-image-picker',
      {
        photosPermission:
          'Travel Memory reads the photos that you choose, with their dates and places, to build your timeline and map.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: SEA }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
