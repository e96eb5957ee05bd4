// Runs every check, or those named, and ends with a list of what passed.

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { findChromium, HEADLESS_SHELL } from '../e2e/support/chromium';

/** The app's tests of code that differs on Android. CI runs the others under that preset too. */
const ON_ANDROID = 'features/(uploads|map)/|offline|modalTurns|shell/screens';

const checks: Record<string, string> = {
  format: 'prettier --check --log-level warn .',
  lint: 'eslint --max-warnings 0 .',
  types: 'tsc && tsc -p app',
  server: 'vitest run --project core --project server --project scripts',
  app: `cd app && jest --selectProjects ios && jest --selectProjects android --testPathPattern "${ON_ANDROID}"`,
  browser: 'playwright test -c e2e',
};
/** Each of these uses one core and prints only its faults, so they run side by side. */
const QUIET = ['format', 'lint', 'types'];

function hasChromium() {
  if (findChromium(HEADLESS_SHELL)) return true;
  console.log('No Chromium or Chrome was found. Downloading one…');
  if (spawnSync('playwright install chromium', { shell: true, stdio: 'inherit' }).status === 0)
    return true;
  console.error(
    'The browser tests need Chromium. Install it (Debian: sudo apt-get install chromium-headless-shell; macOS and Windows: Google Chrome), or set CHROMIUM_PATH to its program file.',
  );
  return false;
}

async function run(name: string) {
  const command = checks[name] ?? '';
  console.log(`\n▶ ${name}: ${command}`);
  const start = Date.now();
  const ready = name !== 'browser' || hasChromium();
  const [code] = ready
    ? await once(spawn(command, { shell: true, stdio: 'inherit' }), 'close')
    : [1];
  if (code !== 0) process.exitCode = 1;
  return `${code === 0 ? '✓' : '✗'} ${name} (${Math.round((Date.now() - start) / 1000)} s)`;
}

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
const unknown = asked.find((name) => !checks[name]);
if (unknown) {
  console.error(`No check is named ${unknown}. There are: ${Object.keys(checks).join(', ')}.`);
  process.exit(1);
}

const outcomes = await Promise.all(asked.filter((name) => QUIET.includes(name)).map(run));
for (const name of asked.filter((name) => !QUIET.includes(name))) outcomes.push(await run(name));
console.log(`\n${outcomes.join('\n')}`);
