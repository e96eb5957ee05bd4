// Bundles the server, with core, into dist/server. Its libraries stay in node_modules.

import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));

rmSync(fromRoot('dist/server'), { recursive: true, force: true });
await build({
  entryPoints: {
    cli: fromRoot('server/src/cli.ts'),
    decoder: fromRoot('server/src/features/pictures/decoder.js'),
  },
  outdir: fromRoot('dist/server'),
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
