// A large write runs as many short transactions, with the result that one would have given.

import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { photosToHide } from '../src/features/homes/hiding';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { copyPhoto } from './support/copies';
import { scratchServer } from './support/scratch';

const COUNT = 1000;
const SHOT = { localTime: '2026-05-01T10:00:00', lat: 43.77, lng: 11.25, camera: 'Leica' };

/** Ken has added a thousand photos to Mara's trail. */
async function bigTrail(options = {}) {
  const server = await scratchServer(options);
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const layers = await createLayers(mara);
  await addCoEditor(mara, ken, layers.album.id);
  const own = await uploadPhoto(mara, layers.album.id, { ...SHOT, camera: 'Phone' });
  const first = await uploadPhoto(ken, layers.album.id, SHOT);
  const ids = [first.id, ...(await copyPhoto(server.ctx.db, first.id, COUNT - 1))];
  const count = async (condition = 'true') => {
    const query = sql`select count(*) as "count" from "photos" where ${sql.raw(condition)}`;
    return (await query.execute(server.ctx.db)).rows[0].count;
  };
  /** The counts that another reader of the database saw while `work` ran. */
  async function countsDuring(work: Promise<unknown>, condition?: string) {
    let done = false;
    const seen = new Set<number>();
    const running = work.finally(() => (done = true));
    for (; !done; await nextTurn()) seen.add(await count(condition));
    await running;
    return [...seen.add(await count(condition))];
  }
  const path = `/trails/${layers.trail.id}`;
  return { server, mara, ken, ...layers, own, ids, path, count, countsDuring };
}

const IN_PARIS = `"placeName" = 'Paris'`;
const inParis = (photoIds: string[]) => ({
  photoIds,
  correction: {
    action: 'setEachPlace',
    positions: photoIds.map((_, at) => ({ lat: 48.85 + at / 1e5, lng: 2.35 })),
  },
});

test('others get in between the steps of a correction, which is one step to undo', async () => {
  const { mara, ids, path, count, countsDuring } = await bigTrail();
  const shuffled = ids.toSorted();
  const sent = mara.post(`${path}/corrections`, inParis(shuffled));
  expect((await countsDuring(sent, IN_PARIS)).slice(-4)).toEqual([300, 600, 900, COUNT]);
  const { photoIds, step } = await sent;
  expect(photoIds.toSorted()).toEqual(shuffled);
  expect((await mara.get(`/photos/${shuffled[700]}`)).lat).toBeCloseTo(48.857, 6);
  await mara.post(`${path}/corrections`, { photoIds, correction: { action: 'undoPlace', step } });
  expect(await count(`"placeName" = 'Florence'`)).toBe(COUNT + 1);
});

test('a refusal for its last photo leaves the first untouched', async () => {
  const { mara, ids, path, count } = await bigTrail();
  await mara.patch(`/photos/${ids[0]}`, { localTime: '2199-12-30T10:00:00' });
  const correction = { action: 'shift', milliseconds: 30 * 86_400_000 };
  const { status } = await mara.send('POST', `${path}/corrections`, { photoIds: ids, correction });
  expect([status, await count(`"timeCorrections" is not null`)]).toEqual([400, 1]);
});

test('one that a restart interrupts is finished, and its repeat shifts nothing twice', async () => {
  const { server, mara, ids, path, count } = await bigTrail({ onDisk: true });
  const body = { photoIds: ids, correction: { action: 'shift', milliseconds: 3_600_000 } };
  const send = () =>
    mara.send('POST', `${path}/corrections`, body, { 'idempotency-key': 'one-shift-of-an-hour' });
  const shifted = `"timeSource" = 'manual'`;
  const cutOff = send().catch(() => undefined);
  while ((await count(shifted)) === 0) await nextTurn();
  await server.restart();
  await cutOff;
  await server.runJobs();
  expect(await count(shifted)).toBe(COUNT);
  expect((await send()).body.photoIds).toHaveLength(COUNT);
  expect(await count(`"timeCorrections" like '%},{%'`)).toBe(0);
});

test('a camera’s clock is matched, and that undone, for all its photos', async () => {
  const { mara, own, ids, path, count, countsDuring } = await bigTrail();
  const sent = mara.put(`/photos/${ids[60]}/camera/match`, { referenceId: own.id });
  const matched = `"timeCorrections" is not null`;
  expect((await countsDuring(sent, matched)).slice(-3)).toEqual([600, 900, COUNT]);
  const { photoIds, step } = await sent;
  expect((await mara.get(`/photos/${ids[0]}`)).takenAt).toBe('2026-05-01T07:00:00.000Z');
  await mara.post(`${path}/corrections`, { photoIds, correction: { action: 'undoTime', step } });
  expect([photoIds.length, await count(matched)]).toEqual([COUNT, 0]);
});

test('a block withholds every photo, and its undoing brings them back', async () => {
  const { mara, ken, path, countsDuring } = await bigTrail();
  const counts = await countsDuring(mara.put(`/users/${ken.id}/block`), '"withheld" = 1');
  expect(counts.slice(-2)).toEqual([900, COUNT]);
  expect((await mara.get(path)).photoCount).toBe(1);
  await mara.delete(`/users/${ken.id}/block`);
  expect((await mara.get(path)).photoCount).toBe(COUNT + 1);
});

test.each(['trail', 'subTrail', 'album'])('a %s is deleted with all its photos', async (layer) => {
  const { server, mara, ken, countsDuring, ...made } = await bigTrail();
  const path = `/${layer.replace('T', '-t')}s/${made[layer].id}`;
  expect((await countsDuring(mara.delete(path))).slice(-3)).toEqual([401, 101, 0]);
  expect((await mara.send('GET', path)).status).toBe(404);
  if (layer !== 'trail') expect((await mara.get(made.path)).photoCount).toBe(0);
  const users = await server.ctx.db.selectFrom('users').select('storedBytes').execute();
  expect(users).toEqual([{ storedBytes: 0 }, { storedBytes: 0 }]);
  const notices = (await ken.get('/notifications')).items;
  expect(notices.filter(({ type }) => /Deleted$/.test(type))).toHaveLength(1);
});

test('publishing hides ahead exactly what judging the whole trail at once would', async () => {
  const { server, mara, ken, trail, own, ids, path, count } = await bigTrail();
  const { db } = server.ctx;
  // Two people cross the same rows of cells, so that their days add up on both sides of a band.
  for (const [id, days] of [
    [own.id, 0],
    [ids[0], 3],
  ] as const)
    await copyPhoto(db, id, 2500, (at, { takenAt }) => ({
      takenAt: takenAt + ((at % 3) + days) * 86_400_000,
      lat: 45 + Math.floor(at / 3) / 1000,
      lng: days > 0 && at % 90 > 80 ? 9.5 : 9,
    }));
  await ken.post('/me/homes', { lat: SHOT.lat, lng: SHOT.lng });
  const wanted = await photosToHide(server.ctx, db, trail.id);
  await mara.patch(path, { visibility: 'public' });
  const hidden = db
    .selectFrom('photos')
    .select(['id', 'placePrivacy'])
    .where('placeHidden', '=', 1);
  const listed = (photos) => photos.map(({ id, placePrivacy }) => id + placePrivacy).sort();
  expect(listed(await hidden.execute())).toEqual(listed(wanted));
  expect(await count(`"placePrivacy" = 'shared'`)).toBeGreaterThan(4000);
  expect(await count(`"placePrivacy" = 'home'`)).toBe(COUNT + 1);
  expect(await count(`"placePrivacy" = 'auto'`)).toBeGreaterThan(0);
});
