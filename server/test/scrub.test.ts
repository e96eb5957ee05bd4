// Clearing deleted text out of SQLite's file while others go on writing to it.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn, setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tableNames } from '../src/foundation/db/tables';
import { newId } from '../src/foundation/ids';
import { DATABASE_FILE } from '../src/foundation/storage';
import { callerFor, createLayers } from './support';
import { scratchProcess, scratchServer } from './support/scratch';

async function usedDatabase() {
  const server = await scratchServer({ onDisk: true, postgres: null });
  const mara = await server.signUp();
  const { trail } = await createLayers(mara);
  const gone = await mara.post('/trails', { title: 'жqz' });
  await server.runJobs();
  const comment = (text: string) => ({
    id: newId(),
    clientId: newId(),
    trailId: trail.id,
    authorId: mara.id,
    text,
    createdAt: 0,
  });
  const { db } = server.ctx;
  // Of every length, and with an index that is filled out of order, so that pages split in all ways.
  for (let batch = 0; batch < 10; batch++) {
    const comments = Array.from({ length: 3000 }, (_, at) => {
      const word = at % 3 ? 'zanzibar' : 'harbour';
      const text = `${word} `.repeat(at % 500 === 0 ? 2000 : 1 + (at % 40));
      return { ...comment(text), clientId: newId() + word };
    });
    await db.insertInto('comments').values(comments).execute();
  }
  await db.deleteFrom('comments').where('text', 'like', 'zanzibar%').execute();
  // Its terms are then in an older segment of the text index than their deletion.
  await sql`insert into trails_text (trails_text) values ('optimize')`.execute(db);
  await mara.delete(`/trails/${gone.id}`);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);

  const other = new Database(join(server.dataDir, DATABASE_FILE));
  onTestFinished(() => void other.close());
  const ask = (query: string) => other.prepare(query).raw().all();
  /** On a new connection: the check trusts what one remembers of a text index that was since merged. */
  function faults() {
    const fresh = new Database(join(server.dataDir, DATABASE_FILE));
    const found = ['integrity_check', 'foreign_key_check'].flatMap((check) =>
      fresh.prepare(`pragma ${check}`).raw().all().flat(),
    );
    fresh.close();
    return found;
  }
  /** Every row but those that the test or the server goes on writing. */
  const rest = () =>
    ['sqlite_schema', ...tableNames]
      .filter((table) => !['comments', 'jobs', 'trails', 'notifications'].includes(table))
      .map((table) => ask(`select * from "${table}"`));
  const comments = () => new Map(ask('select id, text from comments') as [string, string][]);
  const traces = () =>
    ['zanzibar', 'жqz'].filter((text) =>
      readdirSync(server.dataDir).some(
        (name) =>
          /sqlite(-wal)?$/.test(name) && readFileSync(join(server.dataDir, name)).includes(text),
      ),
    );
  expect(traces()).toHaveLength(2);
  return { server, mara, trail, comment, other, ask, faults, rest, comments, traces };
}

test('writes get in between its steps, and none is lost', async () => {
  const { server, mara, trail, comment, other, faults, rest, comments, traces } =
    await usedDatabase();
  const { db, engine } = server.ctx;
  const [before, expected] = [rest(), comments()];

  let [done, round] = [false, 0];
  const erasing = engine.eraseDeleted(db).finally(() => (done = true));
  for (const ids = [...expected.keys()]; !done; round++, await nextTurn()) {
    const [edited, removed] = [ids[round * 7], ids[ids.length - 1 - round]];
    const added = comment(`new ${round}`);
    await db.insertInto('comments').values(added).execute();
    const text = `edit ${round} `.repeat(60);
    other.prepare('update comments set text = ? where id = ?').run(text, edited);
    await db.deleteFrom('comments').where('id', '=', removed).execute();
    expected.set(added.id, added.text).set(edited, text).delete(removed);
  }
  await erasing;

  expect(round).toBeGreaterThan(8);
  expect([comments(), rest(), faults(), traces()]).toEqual([expected, before, ['ok'], []]);
  expect((await mara.get('/search?q=coast')).trails).toMatchObject([{ id: trail.id }]);
});

test('it waits for a reader in another process, such as a backup', async () => {
  const { server, comment, other, ask, faults, traces } = await usedDatabase();
  const { db, engine } = server.ctx;
  other.exec('begin');
  const seen = ask('select count(*) from comments');
  await db.insertInto('comments').values(comment('meanwhile')).execute();
  const erasing = engine.eraseDeleted(db);
  await setTimeout(500);
  expect(ask('select count(*) from comments')).toEqual(seen);
  other.exec('commit');
  await erasing;
  expect([faults(), traces()]).toEqual([['ok'], []]);
});

test('killed in the middle, it leaves every row, and the next start finishes', async () => {
  const { server, mara, trail, other, ask, faults, rest, comments, traces } = await usedDatabase();
  await server.stop();
  const [before, expected] = [rest(), comments()];
  other.exec(
    `insert into jobs (id, kind, payload, runAt) values ('e', 'erase-deleted', 'null', 0)`,
  );
  const isPending = () => ask(`select 1 from jobs where id = 'e'`).length > 0;

  for (const writes of [1, 3, Infinity]) {
    other.exec('update jobs set leasedUntil = 0');
    const process = await scratchProcess({ DATA_DIR: server.dataDir });
    const { post } = callerFor(process.url, () => mara.accessToken);
    for (let made = 0; made < writes && isPending(); made++) {
      const { id, text } = await post(`/trails/${trail.id}/comments`, { text: `Comment ${made}` });
      expected.set(id, text);
    }
    await process.stop('SIGKILL');
    if (writes === 1) expect(isPending()).toBe(true);
    expect([comments(), rest(), faults()]).toEqual([expected, before, ['ok']]);
  }
  expect(traces()).toEqual([]);
  await server.start();
});
