// Clearing deleted text out of SQLite's file while others go on writing to it.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { newId } from '../src/foundation/ids';
import { DATABASE_FILE } from '../src/foundation/storage';
import { createLayers } from './support';
import { scratchServer } from './support/scratch';

async function usedDatabase() {
  const server = await scratchServer({ onDisk: true, postgres: null });
  const mara = await server.signUp();
  const { trail } = await createLayers(mara);
  const gone = await mara.post('/trails', { title: 'ザンジバル' });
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
  const texts = Array.from({ length: 3000 }, (_, at) =>
    (at % 3 ? 'zanzibar ' : 'harbour ').repeat(1 + (at % 40)),
  );
  await db.insertInto('comments').values(texts.map(comment)).execute();
  await db.deleteFrom('comments').where('text', 'like', 'zanzibar%').execute();
  await mara.delete(`/trails/${gone.id}`);

  const other = new Database(join(server.dataDir, DATABASE_FILE));
  onTestFinished(() => void other.close());
  const ask = (query: string) => other.prepare(query).raw().all();
  const schema = () => ask('select name, sql from sqlite_schema order by name');
  const traces = () =>
    ['zanzibar', 'ジバル'].filter((text) =>
      readdirSync(server.dataDir).some(
        (name) =>
          /sqlite(-wal)?$/.test(name) && readFileSync(join(server.dataDir, name)).includes(text),
      ),
    );
  return { server, mara, trail, comment, other, ask, schema, traces };
}

test('writes get in between its steps, and none is lost', async () => {
  const { server, mara, trail, comment, other, ask, schema, traces } = await usedDatabase();
  const { db, engine } = server.ctx;
  const before = schema();
  const expected = new Map(ask('select id, text from comments') as [string, string][]);
  expect(traces()).toHaveLength(2);

  let done = false;
  const erasing = engine.eraseDeleted(db).finally(() => (done = true));
  let roundsDuringCopy = 0;
  for (let round = 0; !done; round++, await nextTurn()) {
    roundsDuringCopy += ask(
      `select 1 from sqlite_schema where name like '~% comments insert'`,
    ).length;
    const ids = [...expected.keys()];
    const [edited = '', removed = ''] = [
      ids[(round * 37) % ids.length],
      ids[(round * 101) % ids.length],
    ];
    const added = comment(`new ${round}`);
    await db.insertInto('comments').values(added).execute();
    other.prepare('update comments set text = ? where id = ?').run(`edit ${round}`, edited);
    await db.deleteFrom('comments').where('id', '=', removed).execute();
    expected.set(added.id, added.text).set(edited, `edit ${round}`).delete(removed);
  }
  await erasing;

  expect(roundsDuringCopy).toBeGreaterThan(3);
  expect(new Map(ask('select id, text from comments') as [string, string][])).toEqual(expected);
  expect(schema()).toEqual(before);
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
  expect(traces()).toEqual([]);
  expect((await mara.get('/search?q=coast')).trails).toMatchObject([{ id: trail.id }]);
  await mara.delete(`/trails/${trail.id}`);
  expect(ask('select id from comments')).toEqual([]);
});

test('stopped midway, it leaves a database that works, and the next run finishes', async () => {
  const { server, ask, schema, traces } = await usedDatabase();
  const before = [schema(), ask('select * from comments')];
  const stopping = new AbortController();
  const erasing = server.ctx.engine.eraseDeleted(server.ctx.db, stopping.signal);
  while (ask(`select 1 from sqlite_schema where name like '~% comments insert'`).length === 0)
    await nextTurn();
  stopping.abort();
  await expect(erasing).rejects.toThrow('aborted');

  await server.restart();
  await server.ctx.engine.eraseDeleted(server.ctx.db);
  expect([schema(), ask('select * from comments')]).toEqual(before);
  expect([ask('pragma integrity_check'), traces()]).toEqual([[['ok']], []]);
});
