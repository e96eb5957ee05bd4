// What check, backup and restore do with old, wrong and damaged data.

import { cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@travel-memory/core';
import Database from 'better-sqlite3';
import pg from 'pg';
import { expect, test } from 'vitest';
import { withStorage } from '../src/commands/stored';
import { readSettings } from '../src/foundation/settings';
import { DATABASE_FILE } from '../src/foundation/storage';
import { createLayers, runCommand, uploadPhoto } from './support';
import { strictBucket } from './support/bucket';
import { scratchFolder, scratchServer } from './support/scratch';
import { emptySetUp, filesIn, FIXTURES, releasedSetUp, rowsIn } from './support/setUps';

const newFolder = () => join(scratchFolder(), 'backup');
const somePhoto = (folder: string) =>
  Object.keys(filesIn(join(folder, 'photos'))).find((key) => !key.includes('thumb')) ?? '';

test.each(readdirSync(FIXTURES))(
  'the data of %s is left as it is, and so is its backup',
  async (version) => {
    const setUp = await releasedSetUp(version);
    const before = { files: filesIn(setUp.DATA_DIR), rows: await rowsIn(setUp) };
    const folder = newFolder();
    expect(await runCommand(['check'], setUp)).toMatchObject({
      code: 0,
      stdout: '10 files, 0 missing, 0 stray.\n',
    });
    expect(await runCommand(['backup', folder], setUp)).toMatchObject({ code: 0, stderr: '' });
    expect((await runCommand(['restore', folder], setUp)).stderr).toMatch(/has accounts already/);
    expect({ files: filesIn(setUp.DATA_DIR), rows: await rowsIn(setUp) }).toEqual(before);

    expect(await rowsIn({ DATA_DIR: folder })).toEqual(before.rows);
    const target = await emptySetUp();
    expect(await runCommand(['restore', folder], target)).toMatchObject({ code: 0, stderr: '' });
    expect(filesIn(join(target.DATA_DIR, 'photos'))).toEqual(
      filesIn(join(setUp.DATA_DIR, 'photos')),
    );
  },
);

test.each(['is empty', 'is another program’s', 'has no accounts'])(
  'a database that %s is refused untouched',
  async (kind) => {
    const setUp = await emptySetUp();
    cpSync(join(FIXTURES, '0.2.0/data/photos'), join(setUp.DATA_DIR, 'photos'), {
      recursive: true,
    });
    const statement =
      kind === 'is empty' ? '' : `create table users (id text); insert into users values ('a')`;
    if (kind === 'has no accounts') await withStorage(readSettings(setUp), async () => undefined);
    else if (setUp.DATABASE_URL) {
      const pool = new pg.Pool({ connectionString: setUp.DATABASE_URL });
      await pool.query(statement).finally(() => pool.end());
    } else new Database(join(setUp.DATA_DIR, DATABASE_FILE)).exec(statement).close();

    const before = [filesIn(setUp.DATA_DIR), await rowsIn(setUp)];
    const parent = scratchFolder();
    for (const args of [['check'], ['backup', join(parent, 'backup')]])
      expect(await runCommand(args, setUp)).toEqual({
        code: 1,
        stdout: '',
        stderr: expect.stringMatching(/^There is no Travel Memory data in .*\n$/),
      });
    expect([filesIn(setUp.DATA_DIR), await rowsIn(setUp)]).toEqual(before);
    expect(readdirSync(parent)).toEqual([]);
  },
);

test('a photo that is cut short fails check and backup, and is restored only when asked', async () => {
  const setUp = await releasedSetUp('0.2.0');
  const key = somePhoto(setUp.DATA_DIR);
  truncateSync(join(setUp.DATA_DIR, 'photos', key), 100);
  const [folder, target] = [newFolder(), await emptySetUp()];
  for (const [args, variables, code] of [
    [['check'], setUp, 1],
    [['backup', folder], setUp, 1],
    [['restore', folder], target, 1],
    [['restore', folder, '--allow-damaged'], target, 0],
  ] as const)
    expect(await runCommand([...args], variables), args[0]).toMatchObject({
      code,
      stdout: expect.stringContaining(`damaged ${key}\n`),
    });
  expect((await rowsIn(target)).tables.photos).toHaveLength(3);
});

const inDatabase = (folder: string) => join(folder, DATABASE_FILE);
test.each<[string, (folder: string) => unknown, RegExp]>([
  [
    'was interrupted before its rows',
    (folder) => {
      rmSync(inDatabase(folder));
      return withStorage(readSettings({ DATA_DIR: folder }), async () => undefined);
    },
    /it was interrupted/,
  ],
  [
    'lacks a photo',
    (folder) => rmSync(join(folder, 'photos', somePhoto(folder))),
    /1 files .* missing/,
  ],
  [
    'has a photo with a piece missing',
    (folder) => {
      const path = join(folder, 'photos', somePhoto(folder));
      writeFileSync(path, Uint8Array.from([...readFileSync(path)].toSpliced(50, 20)));
    },
    /missing or damaged/,
  ],
  [
    'has half a database',
    (folder) => truncateSync(inDatabase(folder), 150_000),
    /malformed|damaged/,
  ],
  [
    'has a hole in its database',
    (folder) =>
      writeFileSync(inDatabase(folder), readFileSync(inDatabase(folder)).fill(0, 40_960, 81_920)),
    /malformed|damaged/,
  ],
])('a backup that %s is refused, and nothing is made', async (_, harm, reason) => {
  const [folder, target] = [newFolder(), await emptySetUp()];
  cpSync(join(FIXTURES, '0.2.0/data'), folder, { recursive: true });
  await harm(folder);
  expect(await runCommand(['restore', folder], target)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(reason),
  });
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
  if (target.DATABASE_URL) expect((await rowsIn(target)).tables).toEqual({});
});

test('a restore that fails midway takes back its own files, and can be run again', async () => {
  const [bucket, folder] = [await strictBucket(), join(FIXTURES, '0.2.0/data')];
  const target = { ...(await emptySetUp()), ...bucket.env };
  bucket.objects.set(somePhoto(folder), Buffer.from('there before'));
  bucket.room = 5;
  expect(await runCommand(['restore', folder], target)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/was not restored.*QuotaExceeded/),
  });
  expect([...bucket.objects.keys()]).toEqual([somePhoto(folder)]);

  bucket.room = Infinity;
  expect((await runCommand(['restore', folder], target)).code).toBe(0);
  expect((await runCommand(['check'], target)).code).toBe(0);
});

test('deleting and purging work on a store that needs Content-MD5', async () => {
  const { env, objects } = await strictBucket();
  const server = await scratchServer({ env });
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  const [gone, kept] = [await uploadPhoto(mara, album.id), await uploadPhoto(mara, album.id)];
  await mara.delete(`/photos/${gone.id}`);
  await server.runJobs();
  expect([...objects.keys()].sort()).toEqual([kept.storageKey, kept.thumbKey]);

  await mara.delete('/me', { handle: mara.handle });
  server.advanceClock(31 * DAY);
  await server.runJobs();
  expect(objects.size).toBe(0);
});
