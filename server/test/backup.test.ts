import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { tableNames } from '../src/foundation/db/tables';
import {
  callerFor,
  createDatabase,
  createLayers,
  runCommand,
  uploadPhoto,
  type TestServer,
} from './support';
import { fillSample } from './support/sample';
import { scratchFolder, scratchProcess, scratchServer } from './support/scratch';

const settingsOf = (server: TestServer) => ({
  DATA_DIR: server.dataDir,
  DATABASE_URL: server.databaseUrl,
});

async function emptySetUp(postgres: string | undefined) {
  const database = postgres ? await createDatabase(postgres) : undefined;
  onTestFinished(() => database?.drop());
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url };
}

test.each(
  [...new Set([undefined, process.env.TEST_DATABASE_URL])].map((url) => [
    url ? 'PostgreSQL' : 'SQLite',
    url,
  ]),
)('a backup restores whole into %s', async (_, postgres) => {
  const server = await scratchServer({ onDisk: true });
  const { owner, paths } = await fillSample(server);
  const answersOf = (client) => Promise.all(paths.map((path) => client.get(path)));
  const expected = await answersOf(owner);
  for (const table of tableNames)
    expect(await server.ctx.db.selectFrom(table).selectAll().execute(), table).not.toEqual([]);

  const folder = join(scratchFolder(), 'backup');
  expect((await runCommand(['backup', folder], settingsOf(server))).code).toBe(0);
  const target = await emptySetUp(postgres);
  expect((await runCommand(['restore', folder], target)).stderr).toBe('');
  const restored = await scratchProcess(target);
  expect(await answersOf(callerFor(restored.url, () => owner.accessToken))).toEqual(expected);

  expect((await runCommand(['restore', folder], target)).stderr).toMatch(/has accounts already/);
  expect((await runCommand(['backup', folder], target)).stderr).toMatch(/exists already/);
});

test('a backup taken during uploads and deletions has a file for every row, and no other', async () => {
  const server = await scratchServer({ onDisk: true });
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  const photos = await Promise.all(Array.from({ length: 20 }, () => uploadPhoto(mara, album.id)));

  const folder = join(scratchFolder(), 'backup');
  let outcome;
  void runCommand(['backup', folder], settingsOf(server)).then((result) => (outcome = result));
  while (!outcome) {
    photos.push(await uploadPhoto(mara, album.id));
    await mara.delete(`/photos/${photos.shift().id}`);
  }
  expect(outcome).toMatchObject({ code: 0, stderr: '' });
  expect((await runCommand(['check'], { DATA_DIR: folder })).stdout).toMatch(
    /^4[02] files, 0 missing, 0 stray/,
  );
});

test('check names missing and stray files, and a backup says that some were missing', async () => {
  const server = await scratchServer({ onDisk: true });
  const mara = await server.signUp();
  const photo = await uploadPhoto(mara, (await createLayers(mara)).album.id);
  await mara.get(`/photos/${photo.id}/card`);
  expect((await runCommand(['check'], settingsOf(server))).code).toBe(0);

  rmSync(join(server.dataDir, 'photos', photo.thumbKey));
  writeFileSync(join(server.dataDir, 'photos', mara.id, 'left-over'), '');
  const { code, stdout } = await runCommand(['check'], settingsOf(server));
  expect([code, ...stdout.split('\n').slice(0, 2)]).toEqual([
    1,
    `missing ${photo.thumbKey}`,
    `stray ${mara.id}/left-over`,
  ]);

  const parent = scratchFolder();
  const backup = await runCommand(['backup', join(parent, 'backup')], settingsOf(server));
  expect([backup.code, backup.stderr]).toEqual([1, expect.stringMatching(/^1 files were missing/)]);
  expect(readdirSync(parent)).toEqual(['backup']);
  expect(existsSync(join(parent, 'backup/photos', photo.storageKey))).toBe(true);
});
