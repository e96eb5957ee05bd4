// Sentry's client for the browser, in a file of its own so that it loads only after a crash.

import { captureException, dedupeIntegration, init } from '@sentry/browser';
import type { reportOptions } from './report';

export function startSentry(dsn: string, options: typeof reportOptions) {
  init({ ...options, dsn, defaultIntegrations: [dedupeIntegration()] });
  return (error: unknown) => void captureException(error);
}
