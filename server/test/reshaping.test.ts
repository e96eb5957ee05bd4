// Ordering, moving, splitting and merging.

import { describe, expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { addAlbum, filesOf, pictureForm, shapeOf, statusOf } from './support/reshaping';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken, jo] = await Promise.all(['Mara', 'Ken', 'Jo'].map(server.signUp));
const on = (day: number) => ({ localTime: `2026-05-0${day}T10:00:00`, offsetMinutes: 0 });
const idsIn = async (album) => (await mara.all(`/albums/${album.id}/photos`)).map(({ id }) => id);

/** Day 1 holds Beach and Cliffs; Day 2 holds Harbour. */
async function coastWeek(owner = mara) {
  const { trail, subTrail: day1, album: beach } = await createLayers(owner);
  const cliffs = await addAlbum(owner, day1.id, 'Cliffs');
  const day2 = await owner.post(`/trails/${trail.id}/sub-trails`, { title: 'Day 2' });
  const harbour = await addAlbum(owner, day2.id, 'Harbour');
  return { trail, day1, day2, beach, cliffs, harbour };
}

describe('order', () => {
  test('follows the owner, within a sub-trail and across them', async () => {
    const { trail, day2, beach, cliffs } = await coastWeek();
    await uploadPhoto(mara, beach.id, on(3));
    expect((await mara.patch(`/albums/${beach.id}`, { order: 99 })).order).toBe(1);
    await mara.patch(`/sub-trails/${day2.id}`, { order: 0 });
    expect(await shapeOf(mara, trail.id)).toEqual([
      ['Day 2', 'Harbour'],
      ['Day 1', 'Cliffs', 'Beach'],
    ]);

    await mara.patch(`/albums/${cliffs.id}`, { subTrailId: day2.id });
    await mara.patch(`/albums/${beach.id}`, { subTrailId: day2.id, order: 0 });
    expect(await shapeOf(mara, trail.id)).toEqual([
      ['Day 2', 'Beach', 'Harbour', 'Cliffs'],
      ['Day 1'],
    ]);
    expect((await mara.get(`/trails/${trail.id}/outline`)).subTrails).toMatchObject([
      { photoCount: 1, startAt: '2026-05-03T10:00:00.000Z' },
      { photoCount: 0, startAt: null, cover: null },
    ]);
  });

  test('by date puts empty layers last', async () => {
    const { trail, day1, cliffs, harbour } = await coastWeek();
    await uploadPhoto(mara, (await addAlbum(mara, day1.id, 'Dunes')).id, on(4));
    await uploadPhoto(mara, cliffs.id, on(5));
    await uploadPhoto(mara, harbour.id, on(3));
    await mara.post(`/trails/${trail.id}/sort`);
    expect(await shapeOf(mara, trail.id)).toEqual([
      ['Day 2', 'Harbour'],
      ['Day 1', 'Dunes', 'Cliffs', 'Beach'],
    ]);
  });
});

test('nothing crosses into another trail, not even of the same owner', async () => {
  const [here, there] = await Promise.all([coastWeek(), coastWeek()]);
  const own = await uploadPhoto(mara, here.cliffs.id);
  const foreign = await uploadPhoto(mara, there.beach.id);
  const attempts = [
    ['PATCH', `/albums/${here.beach.id}`, { subTrailId: there.day1.id }],
    ['POST', `/albums/${here.cliffs.id}/merge`, { intoId: there.beach.id }],
    ['POST', `/albums/${here.beach.id}/photo-moves`, { photoIds: [own.id, foreign.id] }],
    ['POST', `/albums/${here.cliffs.id}/split`, { title: 'Half', photoIds: [own.id, foreign.id] }],
    ['POST', `/albums/${here.beach.id}/split`, { title: 'Half', photoIds: [own.id] }],
  ] as const;
  for (const [method, path, body] of attempts)
    expect(await statusOf(mara, method, path, body), path).toBe(404);
  expect(await shapeOf(mara, here.trail.id)).toEqual([
    ['Day 1', 'Beach', 'Cliffs'],
    ['Day 2', 'Harbour'],
  ]);
  expect(await idsIn(here.cliffs)).toEqual([own.id]);
});

describe('moving photos', () => {
  test('takes counts, dates and a chosen cover into account', async () => {
    const { beach, harbour, day1 } = await coastWeek();
    const stays = await uploadPhoto(mara, beach.id, on(3));
    const goes = await uploadPhoto(mara, beach.id, on(4));
    await mara.patch(`/sub-trails/${day1.id}`, { coverPhotoId: goes.id });
    expect(
      await mara.post(`/albums/${harbour.id}/photo-moves`, { photoIds: [goes.id, goes.id] }),
    ).toMatchObject({
      photoCount: 1,
      coverPhotoId: goes.id,
    });
    expect(await mara.get(`/sub-trails/${day1.id}`)).toMatchObject({
      photoCount: 1,
      endAt: stays.takenAt,
      coverPhotoId: stays.id,
    });
  });

  test('lets a co-editor move only their own, into albums that they edit', async () => {
    const { beach, cliffs, harbour } = await coastWeek();
    await addCoEditor(mara, ken, beach.id);
    await addCoEditor(mara, ken, cliffs.id);
    const [kens, maras] = await Promise.all([ken, mara].map((by) => uploadPhoto(by, beach.id)));
    const move = (to, ...photos) =>
      statusOf(ken, 'POST', `/albums/${to.id}/photo-moves`, {
        photoIds: photos.map(({ id }) => id),
      });
    expect([await move(cliffs, kens, maras), await move(harbour, kens)]).toEqual([403, 403]);
    expect(await idsIn(cliffs)).toEqual([]);
    expect(await move(cliffs, kens)).toBe(200);
    expect(await idsIn(cliffs)).toEqual([kens.id]);
  });
});

test('a split comes next in order, and keeps co-editors and open invites', async () => {
  const { trail, beach } = await coastWeek();
  await addCoEditor(mara, ken, beach.id);
  await mara.put(`/users/${jo.id}/follow`);
  const invite = await mara.post(`/albums/${beach.id}/invites`, { toId: jo.id });
  const photo = await uploadPhoto(ken, beach.id);
  const half = await mara.post(`/albums/${beach.id}/split`, {
    title: 'Pier',
    photoIds: [photo.id],
  });
  expect(half).toMatchObject({ photoCount: 1, editorIds: [ken.id] });
  expect((await shapeOf(mara, trail.id))[0]).toEqual(['Day 1', 'Beach', 'Pier', 'Cliffs']);
  await jo.post(`/invites/${invite.id}/accept`);
  expect((await mara.get(`/albums/${half.id}`)).editorIds).toEqual([jo.id, ken.id]);
});

describe('a merge', () => {
  test('keeps photos and credit, and gives nobody a new album', async () => {
    const { trail, beach, harbour } = await coastWeek();
    await addCoEditor(mara, ken, beach.id);
    await mara.put(`/users/${jo.id}/follow`);
    const invite = await mara.post(`/albums/${beach.id}/invites`, { toId: jo.id });
    const photo = await uploadPhoto(ken, beach.id);
    expect(await mara.post(`/albums/${beach.id}/merge`, { intoId: harbour.id })).toMatchObject({
      photoCount: 1,
      editorIds: [],
    });
    expect(await shapeOf(mara, trail.id)).toEqual([
      ['Day 1', 'Cliffs'],
      ['Day 2', 'Harbour'],
    ]);
    expect(await mara.get(`/photos/${photo.id}`)).toMatchObject({
      albumId: harbour.id,
      uploaderId: ken.id,
    });
    expect(await statusOf(jo, 'POST', `/invites/${invite.id}/accept`)).toBe(409);
  });

  test('carries photos that are hidden for now', async () => {
    const editor = await server.signUp();
    const { beach, harbour } = await coastWeek();
    await addCoEditor(mara, editor, beach.id);
    const photo = await uploadPhoto(editor, beach.id);
    await mara.put(`/users/${editor.id}/block`);
    await mara.post(`/albums/${beach.id}/merge`, { intoId: harbour.id });
    expect(await idsIn(harbour)).toEqual([]);
    await mara.delete(`/users/${editor.id}/block`);
    expect(await idsIn(harbour)).toEqual([photo.id]);
  });

  test('keeps both descriptions and one cover', async () => {
    const owner = await server.signUp();
    const { beach, cliffs, harbour } = await coastWeek(owner);
    await owner.patch(`/albums/${beach.id}`, { description: 'Sand' });
    await owner.patch(`/albums/${harbour.id}`, { description: 'Boats' });
    const { cover } = await owner.put(`/albums/${beach.id}/cover`, await pictureForm());
    await owner.put(`/albums/${cliffs.id}/cover`, await pictureForm());
    for (const { id } of [beach, cliffs])
      await owner.post(`/albums/${id}/merge`, { intoId: harbour.id });
    expect(await owner.get(`/albums/${harbour.id}`)).toMatchObject({
      description: 'Boats\n\nSand',
      cover,
    });
    expect(await filesOf(server, owner)).toHaveLength(2);
  });

  test('is refused into itself, or where words would be lost', async () => {
    const { beach, cliffs } = await coastWeek();
    await mara.patch(`/albums/${beach.id}`, { description: 'a'.repeat(1500) });
    await mara.patch(`/albums/${cliffs.id}`, { description: 'b'.repeat(1500) });
    const merge = (into) =>
      statusOf(mara, 'POST', `/albums/${beach.id}/merge`, { intoId: into.id });
    expect([await merge(beach), await merge(cliffs)]).toEqual([400, 409]);
  });

  test('of two albums into each other at once loses no photo', async () => {
    const { trail, beach, cliffs } = await coastWeek();
    await Promise.all([beach, cliffs].map(({ id }) => uploadPhoto(mara, id)));
    const statuses = await Promise.all([
      statusOf(mara, 'POST', `/albums/${beach.id}/merge`, { intoId: cliffs.id }),
      statusOf(mara, 'POST', `/albums/${cliffs.id}/merge`, { intoId: beach.id }),
    ]);
    expect(statuses.sort()).toEqual([200, 404]);
    expect(await mara.all(`/trails/${trail.id}/photos`)).toHaveLength(2);
  });
});
