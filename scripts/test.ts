// Runs every check, or those named, and ends with a list of what passed.

import { spawnSync } from 'node:child_process';
import { findChromium, HEADLESS_SHELL } from '../e2e/support/chromium';

const checks: Record<string, string> = {
  format: 'prettier --check --log-level warn .',
  lint: 'eslint --max-warnings 0 .',
  types: 'tsc && tsc -p app',
  server: 'vitest run --project core --project server --project scripts',
  app: 'cd app && jest',
  browser: 'playwright test -c e2e',
};

const succeeds = (command: string) =>
  spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0;

function hasChromium() {
  if (findChromium(HEADLESS_SHELL)) return true;
  console.log('No Chromium or Chrome was found. Downloading one…');
  if (succeeds('playwright install chromium')) return true;
  console.error(
    'The browser tests need Chromium. Install it (Debian: sudo apt-get install chromium-headless-shell; macOS and Windows: Google Chrome), or set CHROMIUM_PATH to its program file.',
  );
  return false;
}

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
const outcomes = asked.map((name) => {
  const command = checks[name];
  if (!command) {
    console.error(`No check is named ${name}. There are: ${Object.keys(checks).join(', ')}.`);
    process.exit(1);
  }
  console.log(`\n▶ ${name}: ${command}`);
  const start = Date.now();
  const passed = (name !== 'browser' || hasChromium()) && succeeds(command);
  if (!passed) process.exitCode = 1;
  return `${passed ? '✓' : '✗'} ${name} (${Math.round((Date.now() - start) / 1000)} s)`;
});
console.log(`\n${outcomes.join('\n')}`);
