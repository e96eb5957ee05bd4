import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { withStorage } from '../src/commands/stored';
import { tablesInOrder } from '../src/foundation/db/copy';
import { readSettings } from '../src/foundation/settings';
import { callerFor, createLayers, runCommand, uploadPhoto } from './support';
import { fillSample } from './support/sample';
import { scratchFolder, scratchProcess, scratchServer } from './support/scratch';
import { emptySetUp, rowsIn, settingsOf } from './support/setUps';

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
  await server.runJobs();
  const rows = await rowsIn(settingsOf(server));

  const folder = join(scratchFolder(), 'backup');
  expect((await runCommand(['backup', folder], settingsOf(server))).code).toBe(0);
  const copied = await withStorage(readSettings({ DATA_DIR: folder }), ({ db }) =>
    tablesInOrder(db),
  );
  expect(copied.sort()).toEqual(Object.keys(rows.tables).sort());
  const target = await emptySetUp(postgres ?? null);
  expect((await runCommand(['restore', folder], target)).stderr).toBe('');
  expect(await rowsIn(target)).toEqual(rows);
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

test('a backup finishes although copying the rows outlasts every new photo', async () => {
  const server = await scratchServer({ onDisk: true });
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  for (let batch = 0; batch < 10; batch++) {
    const entries = Array.from({ length: 5000 }, (_, at) => `${batch} ${at}`);
    await server.ctx.db
      .insertInto('searchEntries')
      .values(entries.map((query) => ({ userId: mara.id, folded: query, query, at: 0 })))
      .execute();
  }

  const folder = join(scratchFolder(), 'backup');
  let outcome;
  let last = await uploadPhoto(mara, album.id);
  void runCommand(['backup', folder], settingsOf(server)).then((result) => (outcome = result));
  while (!outcome) {
    const next = await uploadPhoto(mara, album.id);
    await mara.delete(`/photos/${last.id}`);
    last = await setTimeout(100, next);
  }
  expect(outcome).toMatchObject({ code: 0, stderr: '' });
  expect((await runCommand(['check'], { DATA_DIR: folder })).stdout).toMatch(
    /^[24] files, 0 missing, 0 stray/,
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
