// Co-editors of a whole trail, and what owners and co-editors are told of each other.

import { DAY, limits } from '@travel-memory/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  addCoEditor,
  addTrailEditor,
  connectSocket,
  createLayers,
  uploadForm,
  uploadPhoto,
} from './support';
import { lastMigrationOf, upgradedFrom } from './support/earlier';
import { addAlbum, notificationsOf, statusOf } from './support/reshaping';
import { scratchServer } from './support/scratch';
import { serverForFile } from './support/suite';

const server = await serverForFile();

async function setUp(on = server) {
  const [mara, ken, jo] = await Promise.all(['Mara', 'Ken', 'Jo'].map((name) => on.signUp(name)));
  const { trail, subTrail, album: beach } = await createLayers(mara);
  const later = (title = 'Later') => addAlbum(mara, subTrail.id, title);
  return { mara, ken, jo, trail, subTrail, beach, later, path: `/trails/${trail.id}` };
}

const upload = async (user, album) =>
  statusOf(user, 'POST', `/albums/${album.id}/photos`, await uploadForm());

describe('an invite to a whole trail', () => {
  test('can come before any album, and covers those made before and after the answer', async () => {
    const { mara, ken } = await setUp();
    const { id } = await mara.post('/trails', { title: 'Empty' });
    await mara.put(`/users/${ken.id}/follow`);
    const invite = () => mara.post(`/trails/${id}/invites`, { toIds: [ken.id] });
    const { invites } = await invite();
    expect(invites).toMatchObject([{ wholeTrail: true, albumId: null, albumIds: [] }]);
    expect(await invite()).toEqual({ invites });
    const subTrail = await mara.post(`/trails/${id}/sub-trails`, { title: 'Day 1' });
    await mara.delete(`/albums/${(await addAlbum(mara, subTrail.id, 'Gone')).id}`);
    const before = await addAlbum(mara, subTrail.id, 'Before');
    expect(await upload(ken, before)).toBe(404);

    await ken.post(`/invites/${invites[0].id}/accept`);
    const after = await addAlbum(mara, subTrail.id, 'After');
    expect([await upload(ken, before), await upload(ken, after)]).toEqual([200, 200]);
    await expect(invite()).rejects.toThrow('already_editor');
    await mara.delete(`/sub-trails/${subTrail.id}`);
    expect((await ken.get(`/trails/${id}/outline`)).trail.editorIds).toEqual([ken.id]);
    expect(await ken.all('/me/shared-trails')).toMatchObject([{ id }]);
  });

  test('made by 0.2.0 keeps its albums, until the owner invites afresh', async () => {
    const source = await scratchServer();
    const { mara, ken, jo, subTrail, beach, path } = await setUp(source);
    // It stored the same rows as an invite to the trail's one album does.
    await addCoEditor(mara, ken, beach.id);
    await mara.put(`/users/${jo.id}/follow`);
    const open = await mara.post(`/albums/${beach.id}/invites`, { toId: jo.id });
    const { as } = await upgradedFrom(lastMigrationOf['0.2.0'], source);
    const later = await addAlbum(as(mara), subTrail.id, 'Later');
    expect(await as(jo).post(`/invites/${open.id}/accept`)).toMatchObject({
      albumId: beach.id,
      albumIds: [beach.id],
      wholeTrail: false,
    });
    expect([await upload(as(ken), later), await upload(as(jo), later)]).toEqual([403, 403]);
    const { invites } = await as(mara).post(`${path}/invites`, { toIds: [ken.id] });
    await as(ken).post(`/invites/${invites[0].id}/accept`);
    const { albums } = await as(mara).get(`${path}/outline`);
    expect(albums.map(({ editorIds }) => editorIds.length)).toEqual([2, 1]);
  });

  test('takes a seat in every album, also in those to come', async () => {
    const { mara, ken } = await setUp();
    const { id } = await mara.post('/trails', { title: 'Empty' });
    const crowd = await Promise.all(
      Array.from({ length: limits.editorsPerAlbum }, () => server.signUp()),
    );
    for (const user of [ken, ...crowd]) await mara.put(`/users/${user.id}/follow`);
    const invite = (users) =>
      mara.post(`/trails/${id}/invites`, { toIds: users.map((user) => user.id) });
    await invite(crowd);
    await expect(invite([ken])).rejects.toThrow('album_full');
    const subTrail = await mara.post(`/trails/${id}/sub-trails`, { title: 'Day 1' });
    const album = await addAlbum(mara, subTrail.id, 'Later');
    await expect(addCoEditor(mara, ken, album.id)).rejects.toThrow('album_full');
    await mara.delete(`/trails/${id}/co-editors/${crowd[0].id}`);
    await addCoEditor(mara, ken, album.id);
  });

  test.for(['revoked', 'left', 'blocked'])('is over for good once %s', async (event) => {
    const { mara, ken, trail, later, path } = await setUp();
    await addTrailEditor(mara, ken, trail.id);
    const [{ targetId }] = await notificationsOf(ken, 'invite');
    if (event === 'revoked') await mara.delete(`${path}/co-editors/${ken.id}`);
    else if (event === 'left') await ken.post(`${path}/leave`, {});
    else for (const method of ['put', 'delete']) await ken[method](`/users/${mara.id}/block`);
    expect(await statusOf(ken, 'POST', `/invites/${targetId}/accept`)).toBe(409);
    expect(await upload(ken, await later())).toBe(404);
    expect(await notificationsOf(ken, 'editorRemoved')).toMatchObject(
      event === 'revoked' ? [{ title: 'Coast week', albumTitle: null, trailGone: true }] : [],
    );
  });

  test('narrows to the other albums when one is taken away, answered or not', async () => {
    const { mara, ken, jo, trail, beach, later, path } = await setUp();
    const cliffs = await later('Cliffs');
    await addTrailEditor(mara, ken, trail.id);
    await mara.put(`/users/${jo.id}/follow`);
    const { invites } = await mara.post(`${path}/invites`, { toIds: [jo.id] });
    for (const { id } of [ken, jo, ken]) await mara.delete(`/albums/${beach.id}/co-editors/${id}`);
    await jo.post(`/invites/${invites[0].id}/accept`);
    const albums = [beach, cliffs, await later()];
    for (const user of [ken, jo])
      expect(await Promise.all(albums.map((each) => upload(user, each)))).toEqual([403, 200, 403]);
    expect(await notificationsOf(ken, 'editorRemoved')).toMatchObject([
      { albumTitle: 'Beach', trailGone: false },
    ]);
    expect(await notificationsOf(jo, 'editorRemoved')).toEqual([]);
  });

  test('rests while its holder is leaving, and goes with the purge', async () => {
    const own = await scratchServer();
    const { mara, ken, trail, later, path } = await setUp(own);
    await addTrailEditor(mara, ken, trail.id);
    await ken.delete('/me', { handle: ken.handle });
    const album = await later();
    expect(album.editorIds).toEqual([]);
    expect((await mara.get(`${path}/outline`)).trail.editorIds).toBeUndefined();
    await ken.renew();
    await ken.post('/me/cancel-deletion');
    expect(await upload(ken, album)).toBe(200);
    await ken.delete('/me', { handle: ken.handle });
    own.advanceClock((limits.deletionGraceDays + 1) * DAY);
    await own.runJobs();
    for (const table of ['trailEditors', 'invites', 'notifications'] as const)
      expect(await own.ctx.db.selectFrom(table).selectAll().execute()).toEqual([]);
  });
});

test('a merge tells those who lose their seat, and uploads follow it for those who may', async () => {
  const { mara, ken, jo, trail, beach, later } = await setUp();
  const [cliffs, last] = [await later('Cliffs'), await later()];
  await addCoEditor(mara, ken, beach.id);
  await addTrailEditor(mara, jo, trail.id);
  await mara.post(`/albums/${beach.id}/merge`, { intoId: cliffs.id });
  const merged = await mara.post(`/albums/${cliffs.id}/merge`, { intoId: last.id });
  expect(merged.editorIds).toEqual([jo.id]);
  expect(await notificationsOf(ken, 'albumMerged')).toMatchObject([
    { title: 'Coast week', albumTitle: 'Beach', trailGone: true },
  ]);
  expect(await notificationsOf(jo, 'albumMerged')).toEqual([]);
  expect(await upload(ken, beach)).toBe(404);
  expect((await uploadPhoto(jo, beach.id)).albumId).toBe(last.id);
});

test('the owner gets one notification, which follows joining, adding and blocks', async () => {
  const own = await scratchServer();
  const { mara, ken, jo, trail, beach } = await setUp(own);
  const live = await connectSocket(own.url, mara.accessToken);
  onTestFinished(() => void live.socket.close());
  async function told() {
    const names = (people) => people.map(({ displayName }) => displayName).join();
    const all = await mara.all('/notifications');
    expect((await mara.get('/me/unread')).notifications).toBe(all.filter((n) => !n.read).length);
    return all.map((each) => [names(each.joined), names(each.added), each.photoCount, each.read]);
  }
  const read = () => mara.post('/notifications/read', { until: '2999-01-01T00:00:00Z' });

  await addTrailEditor(mara, ken, trail.id);
  await addCoEditor(mara, jo, beach.id);
  await read();
  expect(await told()).toEqual([['Jo,Ken', '', 0, true]]);
  for (const user of [ken, ken, mara, jo]) await uploadPhoto(user, beach.id);
  expect(await told()).toEqual([['Ken,Jo', 'Ken,Jo', 3, false]]);
  expect(live.notifications).toHaveLength(2);
  await mara.put(`/users/${jo.id}/block`);
  expect(await told()).toEqual([['Ken', 'Ken', 2, false]]);
  await read();
  own.advanceClock(2 * DAY);
  await Promise.all([mara.renew(), ken.renew()]);
  await uploadPhoto(ken, beach.id);
  expect(await told()).toEqual([['', 'Ken', 1, false]]);
});

test('word of deleted photos names the album and the count, and knows when its trail has gone', async () => {
  const { mara, ken, jo, trail, subTrail, beach, later, path } = await setUp();
  const cliffs = await later('Cliffs');
  for (const user of [ken, jo]) await addTrailEditor(mara, user, trail.id);
  const photos = [];
  for (const { id } of [beach, beach, cliffs, cliffs]) photos.push(await uploadPhoto(ken, id));
  await mara.delete(`/photos/${photos[0].id}`);
  const one = { albumTitle: 'Beach', albumCount: 1, photoCount: 1 };
  expect(await notificationsOf(ken, 'photosDeleted')).toMatchObject([{ ...one, trailGone: false }]);
  server.advanceClock(5);
  await mara.delete(`/sub-trails/${subTrail.id}`);
  await mara.delete(path);
  expect(await notificationsOf(ken, 'photosDeleted')).toMatchObject([
    { albumTitle: 'Cliffs', albumCount: 2, photoCount: 3, trailGone: true },
    { ...one, trailGone: true },
  ]);
  expect(await notificationsOf(jo, 'trailDeleted')).toMatchObject([{ title: 'Coast week' }]);
});

test('a co-editor of the trail starts layers, and can take back only their own', async () => {
  const { mara, ken, jo, trail, path } = await setUp();
  for (const user of [ken, jo]) await addTrailEditor(mara, user, trail.id);
  const request = { clientId: 'one', subTrails: [{ title: 'Day 2', albums: [{ title: 'Pisa' }] }] };
  const [[maras]] = (await mara.post(`${path}/layers`, request)).albumIds;
  const [[kens]] = (await ken.post(`${path}/layers`, request)).albumIds;
  expect(await jo.get(`/albums/${kens}`)).toMatchObject({
    ownerId: mara.id,
    editorIds: [jo.id, ken.id],
  });
  await ken.post(`${path}/layers/cancel`, request);
  const statuses = [maras, kens].map((id) => statusOf(mara, 'GET', `/albums/${id}`));
  expect(await Promise.all(statuses)).toEqual([200, 404]);
});

test('co-editors of a whole trail are warned when its owner is leaving', async () => {
  const { mara, ken, trail } = await setUp();
  await addTrailEditor(mara, ken, trail.id);
  await mara.delete('/me', { handle: mara.handle });
  expect(await notificationsOf(ken, 'ownerLeaving')).toMatchObject([{ title: 'Coast week' }]);
});

test('a Create of an album is made once, and never after it was taken back', async () => {
  const { mara, subTrail, path } = await setUp();
  const create = () =>
    mara.post(`/sub-trails/${subTrail.id}/albums`, { clientId: 'one', title: 'Pisa' });
  expect((await create()).id).toBe((await create()).id);
  const subTrails = [{ id: subTrail.id, albums: [{ title: 'Pisa' }] }];
  await mara.post(`${path}/layers/cancel`, { clientId: 'one', subTrails });
  await expect(create()).rejects.toThrow('cancelled');
  expect((await mara.get(`${path}/outline`)).albums).toMatchObject([{ title: 'Beach' }]);
});

test('notes are credited, counted, taken along on leaving, and missed when their album goes', async () => {
  const { mara, ken, trail, beach, later, path } = await setUp();
  const cliffs = await later('Cliffs');
  await addTrailEditor(mara, ken, trail.id);
  const write = (user, { id }, clientId: string) =>
    user.post(`/albums/${id}/notes`, { clientId, text: 'Rain', localTime: '2026-05-05T08:00:00' });
  await write(mara, beach, 'mine');
  await write(ken, beach, 'taken');
  await ken.delete(`/notes/${(await write(ken, beach, 'deleted')).id}`);
  await write(ken, cliffs, 'left');
  await ken.post(`/albums/${beach.id}/leave`, { removePhotos: true });
  expect(await mara.get(`/albums/${beach.id}/contents`)).toMatchObject({ noteCount: 1 });
  expect(await server.ctx.db.selectFrom('deletedNotes').selectAll().execute()).toEqual([]);

  await ken.post(`${path}/leave`, {});
  expect(await mara.get(`${path}/contents`)).toMatchObject({ noteCount: 2 });
  expect((await mara.get(`${path}/outline`)).people).toMatchObject([
    { id: ken.id },
    { id: mara.id },
  ]);
  await mara.delete(`/albums/${cliffs.id}`);
  expect(await notificationsOf(ken, 'photosDeleted')).toMatchObject([
    { photoCount: 0, noteCount: 1 },
  ]);
});
