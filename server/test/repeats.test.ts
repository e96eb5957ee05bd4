// Every write is sent twice, and once as its session ends. The requests are those under roles/.

import { DAY, limits, type Endpoint } from '@travel-memory/core';
import * as core from '@travel-memory/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { tableNames } from '../src/foundation/db/tables';
import { createLayers, uploadPhoto } from './support';
import { buildWorld, members } from './support/roles';
import { roleTable } from './support/roleTable';
import { scratchServer } from './support/scratch';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const keyed = (key: string = randomUUID()) => ({ 'idempotency-key': key });

const endpoints = new Map(
  Object.entries(core)
    .filter(([name]) => name.endsWith('Api'))
    .flatMap(([, api]) => Object.values(api) as Endpoint[])
    .map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);
const writes = Object.keys(roleTable).filter((route) => !route.startsWith('GET'));
const WITHOUT_SESSION = ['POST /auth/signup', 'POST /auth/signin', 'POST /auth/refresh'];
/** These use up a password or a session. Signing in shows whether they worked. */
const RECOVERED = [...WITHOUT_SESSION, 'POST /auth/signout', 'POST /me/password', 'DELETE /me'];

/** A request that succeeds, in a world of its own. */
async function prepare(route: string) {
  const [method, pattern] = route.split(' ');
  const entry = roleTable[route];
  const role = members.find((each) => entry.expect(each, 'public') === 'ok');
  const world = await buildWorld(server, 'public');
  const { id, params, body } = (await entry.request?.(world, role)) ?? {};
  const path = pattern.replace(/:(\w+)/g, (_, name) => ({ id, ...params })[name]);
  const user = world.as[role];
  return { user, send: (headers = {}) => user.send(method, path, body, headers) };
}

const BOOKKEEPING = ['sessions', 'jobs', 'digests', 'writeKeys', 'allowances'];
/** What a repeat may move on: when something last happened, and which copy of a picture is kept. */
const INCIDENTAL = /^(version|updatedAt|at|pictureId|avatarId|cover(Picture)?Id)$/;

async function stored() {
  await server.runJobs();
  const rows = [];
  for (const table of tableNames.filter((name) => !BOOKKEEPING.includes(name)))
    for (const row of await server.ctx.db.selectFrom(table).selectAll().execute())
      rows.push(
        table === 'pictures'
          ? table
          : table + JSON.stringify(row, (name, value) => (INCIDENTAL.test(name) ? 0 : value)),
      );
  return rows.sort();
}

test.for(writes.filter((route) => !RECOVERED.includes(route)))(
  '%s acts once when sent twice',
  async (route) => {
    const { send } = await prepare(route);
    const key = keyed();
    const first = await send(key);
    const once = await stored();
    const second = await send(key);
    expect(await stored()).toEqual(once);
    expect(first.status).toBeLessThan(300);
    const gone = route.startsWith('DELETE') && first.status === 204 ? [404] : [];
    expect([first.status, ...gone]).toContain(second.status);
    if (endpoints.get(route).keyed) expect(second.body).toEqual(first.body);
  },
);

test.for(writes.filter((route) => endpoints.get(route)?.keyed))(
  '%s gives one answer to repeats that arrive together',
  async (route) => {
    const { send } = await prepare(route);
    const key = keyed();
    const answers = await Promise.all([send(key), send(key), send(key), send(key)]);
    expect(answers[0].status).toBeLessThan(300);
    for (const { status, body } of answers)
      expect({ status, body }).toEqual({ status: answers[0].status, body: answers[0].body });
  },
);

/** POSTs only because their question does not fit in an address. */
const READS =
  /^POST \/(user-lookups|places\/(near|named)|trails\/hidden|feed\/changes|filing\/preview|me\/public-preview)$/;

test.for(writes.filter((route) => !WITHOUT_SESSION.includes(route) && !READS.test(route)))(
  '%s is refused if its session ends just before its transaction',
  async (route) => {
    const { user, send } = await prepare(route);
    const before = await stored();
    const { db } = server.ctx;
    const begin = db.transaction.bind(db);
    const spy = vi.spyOn(db, 'transaction').mockReturnValue({
      async execute(work) {
        await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
        return begin().execute(work);
      },
    } as never);
    const { status } = await send().finally(() => spy.mockRestore());
    expect(status).toBe(401);
    expect(await stored()).toEqual(before);
  },
);

describe('a key', () => {
  const body = { title: 'Coast week' };
  const create = (user, key, sent = body) => user.send('POST', '/trails', sent, key);

  test('belongs to one account and one request, and a refusal does not use it up', async () => {
    const [mara, ken] = [await server.signUp(), await server.signUp()];
    const key = keyed();
    expect((await create(mara, key, { title: '' })).status).toBe(400);
    const ids = [(await create(mara, key)).body.id, (await create(ken, key)).body.id];
    expect(new Set(ids).size).toBe(2);
    const other = await create(mara, key, { title: 'Another' });
    expect([other.status, other.body.error.code]).toEqual([422, 'key_reused']);
    expect((await create(mara, keyed('x'.repeat(256)))).status).toBe(400);
    expect(await mara.all(`/users/${mara.id}/trails`)).toMatchObject([{ id: ids[0] }]);
  });

  test('replays what the caller may see now, and never brings back what was deleted', async () => {
    const { as, trail, album } = await buildWorld(server, 'public');
    const key = keyed();
    const { id } = (await create(as.friend, key)).body;
    await as.friend.patch(`/trails/${id}`, { title: 'Renamed' });
    expect((await create(as.friend, key)).body).toMatchObject({ id, title: 'Renamed' });
    await as.friend.delete(`/trails/${id}`);
    expect((await create(as.friend, key)).status).toBe(404);

    const photo = await uploadPhoto(as.coEditor, album.id, { localTime: '2026-05-05T08:00:00' });
    const correction = { action: 'shift', milliseconds: 1000 };
    const sendAll = async () => {
      const statuses = [];
      for (const [method, path, sent] of [
        ['POST', `/trails/${trail.id}/corrections`, { photoIds: [photo.id], correction }],
        ['POST', `/trails/${trail.id}/comments`, { text: 'Lovely' }],
        ['PATCH', `/photos/${photo.id}`, { caption: 'Mine' }],
      ] as const)
        statuses.push((await as.coEditor.send(method, path, sent, keyed(path))).status);
      return statuses;
    };
    expect(await sendAll()).toEqual([200, 200, 200]);
    await as.owner.put(`/users/${as.coEditor.id}/block`);
    expect(await sendAll()).toEqual([404, 404, 404]);
  });

  test('outlasts a restart and a new sign-in, ends after 7 days, and goes with the purge', async () => {
    const own = await scratchServer({ onDisk: true });
    const mara = await own.signUp();
    const { trail, album } = await createLayers(mara);
    const photo = await uploadPhoto(mara, album.id, { localTime: '2026-05-05T08:00:00' });
    const correction = { action: 'shift', milliseconds: DAY };
    const shift = async () => {
      await mara.renew();
      const path = `/trails/${trail.id}/corrections`;
      await mara.send('POST', path, { photoIds: [photo.id], correction }, keyed('shift'));
      const { takenAt } = await mara.get(`/photos/${photo.id}`);
      return (Date.parse(takenAt) - Date.parse(photo.takenAt)) / DAY;
    };
    const keys = () => own.ctx.db.selectFrom('writeKeys').selectAll().execute();

    expect(await shift()).toBe(1);
    await own.restart();
    await vi.waitFor(() => own.anonymous.get('/health'));
    own.advanceClock(6.9 * DAY);
    expect(await shift()).toBe(1);
    own.advanceClock(0.2 * DAY);
    expect([await shift(), await shift()]).toEqual([2, 2]);
    own.advanceClock(7.1 * DAY);
    await own.runJobs();
    expect(await keys()).toEqual([]);

    await mara.renew();
    const { id } = (await create(mara, keyed('plain key'))).body;
    expect(await keys()).toMatchObject([{ resultIds: JSON.stringify({ id }) }]);
    expect(JSON.stringify(await keys())).not.toMatch(/plain key|Coast/);
    await mara.delete('/me', { handle: mara.handle });
    own.advanceClock(limits.deletionGraceDays * DAY + 1);
    await own.ctx.db.updateTable('writeKeys').set({ createdAt: own.ctx.now() }).execute();
    await own.runJobs();
    expect(await keys()).toEqual([]);
  });
});
