// What an account can keep: the last one is taken, the next refused, and making room helps.

import { allowances } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { chunksOf } from '../src/foundation/db';
import { createLayers, uploadForm, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const { db } = server.ctx;

/** Stores `count` copies of the row that `where` finds, each with its own `fields`. */
async function copies(table, where, count: number, fields: (id: string) => object) {
  const row = await db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(where))
    .executeTakeFirstOrThrow();
  const ids = Array.from({ length: count }, (_, index) => `${table}${index}`);
  for (const chunk of chunksOf(ids))
    await db
      .insertInto(table)
      .values(chunk.map((id) => ({ ...row, ...fields(id) })))
      .execute();
}

const refused = (message: string) => ({
  status: 409,
  body: { error: { code: 'limit_reached', message: expect.stringContaining(message) } },
});

test('trails, also when two are made at once', async () => {
  const mara = await server.signUp();
  const { id } = await mara.post('/trails', { title: 'First' });
  await copies('trails', { id }, allowances.trails.most - 2, (id) => ({ id }));
  const create = () => mara.send('POST', '/trails', { title: 'More' });
  const answers = await Promise.all([create(), create()]);
  expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 200 },
    refused('at most 10,000 trails'),
  ]);
  await mara.delete(`/trails/${id}`);
  expect((await create()).status).toBe(200);
});

test('follows, where following someone again needs no room', async () => {
  const [mara, ken, jo] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const others = allowances.follows.most - 1;
  await copies('users', { id: ken.id }, others, (id) => ({ id, handle: id, email: id }));
  await mara.put(`/users/${ken.id}/follow`);
  await copies('follows', { followerId: mara.id }, others, (id) => ({
    followeeId: id.replace('follows', 'users'),
  }));
  await mara.put(`/users/${ken.id}/follow`);
  expect(await mara.send('PUT', `/users/${jo.id}/follow`)).toMatchObject(
    refused('at most 10,000 people'),
  );
  await mara.delete(`/users/${ken.id}/follow`);
  await mara.put(`/users/${jo.id}/follow`);
}, 60_000);

test('invites that wait for an answer', async () => {
  const [mara, ken, jo] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const { album } = await createLayers(mara);
  for (const { id } of [ken, jo]) await mara.put(`/users/${id}/follow`);
  const invite = ({ id }) => mara.send('POST', `/albums/${album.id}/invites`, { toId: id });
  const { id } = (await invite(ken)).body;
  await copies('invites', { id }, allowances.invites.most - 1, (id) => ({ id }));
  expect(await invite(jo)).toMatchObject(refused('At most 2,000 of your invites'));
  await ken.post(`/invites/${id}/accept`);
  expect((await invite(jo)).status).toBe(200);
});

test('photos in a trail', async () => {
  const mara = await server.signUp();
  const { trail, album } = await createLayers(mara);
  const holding = (photoCount: number) =>
    db.updateTable('trails').set({ photoCount }).where('id', '=', trail.id).execute();
  await holding(allowances.photos.most - 1);
  await uploadPhoto(mara, album.id);
  await holding(allowances.photos.most);
  expect(await mara.send('POST', `/albums/${album.id}/photos`, await uploadForm())).toMatchObject(
    refused('at most 100,000 photos'),
  );
});

test('camera clocks, where setting one again needs no room', async () => {
  const mara = await server.signUp();
  const { trail } = await createLayers(mara);
  const set = (...cameras: number[]) =>
    mara.send('POST', `/trails/${trail.id}/camera-clocks`, {
      clocks: cameras.map((n) => ({ camera: `Camera ${n}`, aheadOfUtc: 0, utcOffsetMinutes: 0 })),
    });
  const { most } = allowances.cameraClocks;
  for (const cameras of [...chunksOf([...Array(most).keys()], 50), [0]])
    expect((await set(...cameras)).status).toBe(204);
  expect(await set(most)).toMatchObject(refused('at most 100 cameras'));
});
