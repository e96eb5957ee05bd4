// Crash reports from browsers, when the server has a DSN. Nothing is loaded until the first error.

import { systemApi } from '@travel-memory/core';
import { ApiError, send } from '../api';
import { reportOptions } from './report';

let reporter: ReturnType<typeof loadReporter> | undefined;

async function loadReporter() {
  const { sentryDsn } = await send(systemApi.clientConfig, {});
  return sentryDsn
    ? (await import('./sentry.web')).startSentry(sentryDsn, reportOptions)
    : undefined;
}

export function reportCrash(error: unknown) {
  if (error instanceof ApiError) return;
  reporter ??= loadReporter();
  reporter.then(
    (report) => report?.(error),
    () => (reporter = undefined),
  );
}

export function watchForCrashes() {
  addEventListener('error', (event) => event.error && reportCrash(event.error));
  addEventListener('unhandledrejection', (event) => reportCrash(event.reason));
}
