// Starts the server and Expo's development server for a phone on the same network. This server is
// not encrypted, so its data is thrown away when it stops.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exitOnOperatorError, OperatorError } from '../server/src/foundation/errors';
import { readSettings } from '../server/src/foundation/settings';
import { startServer } from '../server/src/start';

async function run(dataDir: string) {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const host =
    process.env.HOST?.trim() ||
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new OperatorError('This computer is on no network that a phone could join.');

  const server = await startServer({
    ...readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir }),
    host,
  });
  console.log(
    `The app will use ${server.url}. It is not encrypted, and its data goes when you stop it.`,
  );

  const expo = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
    {
      cwd: fileURLToPath(new URL('../app', import.meta.url)),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: server.url,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  await server.close();
}

const dataDir = mkdtempSync(join(tmpdir(), 'travel-memory-phone-'));
await run(dataDir)
  .finally(() => rmSync(dataDir, { recursive: true, force: true }))
  .catch(exitOnOperatorError);
