// The real app, from dist/web, against the real server.

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { HEADLESS_SHELL, launchOptions } from './support/chromium';
import { PHONE } from './support/pages';

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: process.env.PHOTO_SAMPLES ? [] : ['real-photos.spec.ts'],
  fullyParallel: true,
  forbidOnly: true,
  // A test that needs a second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(3, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(HEADLESS_SHELL),
    viewport: PHONE,
    locale: 'en-GB',
    // Far from the test photos' zones, so that using the viewer's zone by mistake shows.
    timezoneId: 'America/Denver',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
