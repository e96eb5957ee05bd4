// Writes that meet on PostgreSQL. It counts deadlocks itself, so one that was retried shows too.

import { DAY } from '@travel-memory/core';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import pg from 'pg';
import { hold, transact } from '../src/foundation/db';
import { addCoEditor, createLayers, startTestServer, uploadForm, uploadPhoto } from './support';

async function start() {
  const server = await startTestServer();
  const counter = new pg.Client(server.databaseUrl);
  await counter.connect();
  onTestFinished(() => counter.end().then(server.close));
  return {
    server,
    /** A connection reports its deadlocks when it closes, at the latest. */
    async deadlocks() {
      const read = async (query: string) => Number((await counter.query(query)).rows[0].count);
      const here = 'where datname = current_database()';
      await server.stop();
      await expect.poll(() => read(`select count(*) from pg_stat_activity ${here}`)).toBe(1);
      const count = await read(`select deadlocks as count from pg_stat_database ${here}`);
      await server.start();
      return count;
    },
  };
}

/** Each of them owns a public trail, in which all the others are co-editors with a photo. */
async function circle(server, size: number) {
  const people = [];
  while (people.length < size) {
    const user = await server.signUp();
    people.push(Object.assign(user, await createLayers(user, { visibility: 'public' })));
  }
  for (const owner of people)
    for (const editor of people.filter((other) => other !== owner)) {
      await addCoEditor(owner, editor, owner.album.id);
      await uploadPhoto(editor, owner.album.id);
    }
  return people;
}

const upload = async (user, owner) =>
  user.send('POST', `/albums/${owner.album.id}/photos`, await uploadForm());

describe.runIf(process.env.TEST_DATABASE_URL)('no deadlock, not even a retried one', () => {
  test('when two transactions ask for the same locks in opposite orders', async () => {
    const { server, deadlocks } = await start();
    const [mara] = await circle(server, 1);
    const [person, trail] = [{ users: [mara.id] }, { trails: [mara.trail.id] }];
    let holders = 0;
    const append = (first, second) =>
      transact(server.ctx.db, async (tx) => {
        await hold(tx, first);
        holders++;
        await expect.poll(() => holders).toBeGreaterThan(1);
        await sql`insert into "secrets" values (${Object.keys(first)[0]}, '')`.execute(tx);
        await hold(tx, second);
        await sql`update "users" set "bio" = "bio" || 'x'`.execute(tx);
      });
    await Promise.all([append(person, trail), append(trail, person)]);
    expect([holders, (await mara.get('/me')).bio]).toEqual([3, 'xx']);
    expect(await deadlocks()).toBe(0);
  });

  test('when a co-editor is blocked while uploading', async () => {
    const { server, deadlocks } = await start();
    const [mara, ken] = await circle(server, 2);
    for (let round = 0; round < 4; round++) {
      const uploads = Array.from({ length: 8 }, () => upload(ken, mara));
      await Promise.race(uploads);
      expect((await mara.send('PUT', `/users/${ken.id}/block`)).status).toBe(204);
      for (const { status } of await Promise.all(uploads)) expect([200, 404]).toContain(status);
      expect((await mara.get(`/trails/${mara.trail.id}`)).photoCount).toBe(0);
      await mara.delete(`/users/${ken.id}/block`);
      await addCoEditor(mara, ken, mara.album.id);
    }
    expect(await deadlocks()).toBe(0);
  });

  test('when uploads, blocks, invites, likes, messages, deletion and the purge all meet', async () => {
    const { server, deadlocks } = await start();
    const [purged, leaver, ...people] = await circle(server, 6);
    await purged.delete('/me', { handle: purged.handle });
    server.advanceClock(31 * DAY);
    const all = [leaver, ...people];
    for (const user of all) await user.renew();

    const statuses = new Set<number>();
    const send = async (user, ...request) => {
      const { status, body } = await user.send(...request);
      statuses.add(status);
      return body;
    };
    const deeds = [
      async (me, other) => statuses.add((await upload(me, other)).status),
      async (me, other) => {
        await send(me, 'PUT', `/users/${other.id}/block`);
        await send(me, 'DELETE', `/users/${other.id}/block`);
        await send(me, 'PUT', `/users/${other.id}/follow`);
        const { id } = await send(me, 'POST', `/albums/${me.album.id}/invites`, { toId: other.id });
        await send(other, 'POST', `/invites/${id}/accept`);
      },
      async (me, other) => {
        await send(me, 'PUT', `/trails/${other.trail.id}/like`);
        const { id } = await send(me, 'POST', `/trails/${other.trail.id}/comments`, { text: 'Hi' });
        await send(other, 'DELETE', `/comments/${id}`);
      },
      async (me, other) => {
        const { id } = await send(me, 'POST', '/conversations', { userId: other.id });
        const sent = await send(me, 'POST', `/conversations/${id}/messages`, { text: 'Hi' });
        await send(other, 'POST', `/conversations/${id}/read`, { messageId: sent.id });
        await send(other, 'POST', '/notifications/read', { until: '2999-01-01T00:00:00Z' });
      },
      async (me, other) => {
        await send(me, 'PUT', `/trails/${me.trail.id}/cover`, await uploadForm());
        if (me === leaver) return;
        for (const handle of [other.handle, `new_${me.handle}`, me.handle])
          await send(me, 'PATCH', '/me', { handle });
      },
    ];
    const turns = all.flatMap((me) =>
      all.flatMap((other) => (other === me ? [] : deeds.map((deed) => () => deed(me, other)))),
    );
    async function leaveAndReturn() {
      await leaver.delete('/me', { handle: leaver.handle });
      await leaver.renew();
      await send(leaver, 'POST', '/me/cancel-deletion');
    }
    async function purge() {
      await server.ctx.db.updateTable('jobs').set({ runAt: 0 }).execute();
      await server.runJobs();
    }
    const mingle = () => turns.map((turn) => turn());
    await Promise.all([...mingle(), leaveAndReturn(), purge()]);
    await Promise.all([
      ...mingle(),
      ...people.map((me, index) =>
        send(me, 'DELETE', index % 2 ? `/trails/${me.trail.id}` : `/albums/${me.album.id}`),
      ),
    ]);

    expect([...statuses].filter((status) => status >= 500)).toEqual([]);
    const left = await server.ctx.db.selectFrom('users').select('id').execute();
    expect(left.map(({ id }) => id).sort()).toEqual(all.map(({ id }) => id).sort());
    expect(await deadlocks()).toBe(0);
  }, 90_000);
});
