// Builds the browser app into dist/web. `--quick` leaves out the slow compression.

import { execFileSync } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { precompress } from './web/compress';
import { writeServiceWorker } from './web/service-worker';
import { writeStyleSheet } from './web/style-sheet';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'app');
const out = join(root, 'dist/web');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', out], {
  cwd: app,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await copyFile(join(app, 'assets/icon.svg'), join(out, 'icon.svg'));
await writeStyleSheet(out);
await writeServiceWorker(join(app, 'src/services/offline/worker.web.ts'), out);
if (!process.argv.includes('--quick')) await precompress(out);
