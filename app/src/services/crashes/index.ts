// Crash reports from phones, when the build has a DSN.

import { reportOptions } from './report';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const loadSentry = () => import('@sentry/react-native');

export function watchForCrashes() {
  if (!dsn) return;
  // The native SDKs would send reports of their own, which our filter never sees.
  void loadSentry().then((sentry) =>
    sentry.init({ ...reportOptions, dsn, enableNative: false, enableAutoSessionTracking: false }),
  );
}

export function reportCrash(error: unknown) {
  if (dsn) void loadSentry().then((sentry) => sentry.captureException(error));
}
