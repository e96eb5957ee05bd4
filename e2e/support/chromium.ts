// Finds the browser that tests, benchmarks and screenshots use.

import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Chromium without its windows. A test costs a third less in it, but it is not what people time. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

/** CHROMIUM_PATH, else an installed browser, else the one that Playwright downloaded. */
export function findChromium(...preferred: string[]): string | undefined {
  const installed = [...preferred, ...NAMES].map((name) => which.sync(name, { nothrow: true }));
  return (
    [process.env.CHROMIUM_PATH, ...installed, chromium.executablePath()].find(
      (path) => path && existsSync(path),
    ) ?? undefined
  );
}

export const launchOptions = (...preferred: string[]) => ({
  executablePath: findChromium(...preferred),
  args: ['--disable-quic'],
});
