// Installs the package outside the checkout, as an operator would.

import { exec } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { describe, test } from 'vitest';
import { createLayers, spawnServer, uploadPhoto } from '../support';
import { scratchFolder } from '../support/scratch';

const root = fileURLToPath(new URL('../../..', import.meta.url));
/** Without what the npm that started the tests says about itself. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(command|package|lifecycle|config_(local_)?prefix)/.test(name),
  ),
);
const run = async (command: string, cwd: string) =>
  (await promisify(exec)(command, { cwd, env, maxBuffer: 1e8 })).stdout;

async function tarball(folder: string) {
  await run(`npm pack --pack-destination "${folder}"`, root);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

describe.each([
  ['the tarball', tarball],
  ['a git address', () => `git+${pathToFileURL(root).href}`],
])('installed from %s', (_, source) => {
  test(
    'travel-memory serves the API and the browser app',
    { timeout: 1_500_000 },
    async ({ expect }) => {
      const folder = scratchFolder();
      const flags = `--global --prefix "${folder}" --install-links --allow-scripts=better-sqlite3`;
      await run(`npm install ${flags} --prefer-offline "${await source(folder)}"`, folder);
      const command = join(folder, 'bin/travel-memory');
      expect(await run(`"${command}" --help`, folder)).toContain('reset-password');

      const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, command);
      try {
        const script = (await (await fetch(server.url)).text()).match(/src="([^"]+\.js)"/)[1];
        expect((await fetch(server.url + script)).headers.get('content-type')).toMatch(
          /javascript/,
        );
        const mara = await server.signUp();
        const { trail, album } = await createLayers(mara);
        const photo = await uploadPhoto(mara, album.id, { lat: 43.4674, lng: 11.8851 });
        expect(photo.placeName).toBe('Arezzo');
        expect((await mara.send('GET', `/trails/${trail.id}/route-picture`)).status).toBe(200);
      } finally {
        await server.stop();
      }
    },
  );
});
