// Wiping deleted bytes from an SQLite file that is in use.

import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/db';
import { scratchFolder } from './support/scratch';

const SECRET = 'S3CR3T';
/** Long enough to overflow a page, and made of bytes that a b-tree page could begin with. */
const LOOKALIKE = `replace(hex(zeroblob(3000)), '00', char(13, 10, 5, 2))`;

async function databaseWithDeletedRows() {
  const file = join(scratchFolder(), 'data.sqlite');
  const { db, engine } = await openDatabase({ file });
  onTestFinished(() => db.destroy());
  const run = async (text: string) => (await sql.raw(text).execute(db)).rows;
  // Keys arrive out of order, so that pages are split and rearranged.
  const add = (from: number, to: number, word: string) =>
    run(`with recursive n (i) as (select ${from} union all select i + 1 from n where i < ${to})
      insert into notes select i, printf('%x %s %*s', i * 2654435761 % 4294967296, ${word}, i % 90, ''),
        iif(i % 500 = 1, ${LOOKALIKE}, '') from n`);

  await run('create table notes (number integer, text text, long text)');
  await run('create index notesByText on notes (text)');
  await add(1, 40_000, `iif(i % 3 = 0, '${SECRET}', 'kept')`);
  await run(`delete from notes where text like '%${SECRET}%'`);
  await run('pragma wal_checkpoint(truncate)');
  // In another process, since closing the file here would drop the database's locks.
  const count = `const read = (name) => require('fs').readFileSync(name, 'latin1');
    console.log((read(process.argv[1]) + read(process.argv[1] + '-wal')).split('${SECRET}').length - 1)`;
  const copiesLeft = () => Number(execFileSync(process.execPath, ['-e', count, file]));
  return { file, db, engine, run, add, copiesLeft };
}

test('leaves no copy of a deleted row and harms no other, while writes go on', async () => {
  const { db, engine, run, add, copiesLeft } = await databaseWithDeletedRows();
  const kept = () => run('select * from notes where number <= 40000 order by text');
  const before = await kept();
  expect(copiesLeft()).toBeGreaterThan(0);

  let done = false;
  const erasing = engine.eraseDeleted(db).finally(() => (done = true));
  let written = 0;
  for (; !done; await nextTurn()) await add(50_001 + written, 50_000 + (written += 500), `'new'`);
  await erasing;
  expect(written).toBeGreaterThan(3 * 500);
  expect(copiesLeft()).toBe(0);

  // Pages that were cached during the sweep are written out again.
  await add(100_001, 110_000, `'later'`);
  expect(copiesLeft()).toBe(0);
  expect(await run('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(JSON.stringify(await kept()) === JSON.stringify(before)).toBe(true);
  expect(await run('select count(*) as n from notes')).toEqual([
    { n: before.length + written + 10_000 },
  ]);
});

test('fails, so that it is tried again, while a reader holds on to the log', async () => {
  const { file, db, engine, copiesLeft } = await databaseWithDeletedRows();
  const backup = await openDatabase({ file });
  onTestFinished(() => backup.db.destroy());
  await backup.engine.readSnapshot(backup.db, async (batchesOf) => {
    for await (const rows of batchesOf('users')) expect(rows).toEqual([]);
    await expect(engine.eraseDeleted(db)).rejects.toThrow('write-ahead log');
  });
  await engine.eraseDeleted(db);
  expect(copiesLeft()).toBe(0);
});
