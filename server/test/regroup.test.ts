// Filing a trail's photos afresh, and what a proposal learns about the trail.

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];

test('regrouping moves photos and merges albums, and keeps seats, descriptions and notes', async () => {
  const { trailId, albumIds } = await mara.post('/filing/trails', {
    clientId: randomUUID(),
    title: 'Weekend',
    subTrails: [
      { title: 'One', albums: [{ title: 'Friday' }, { title: 'Shared' }] },
      { title: 'Two', albums: [{ title: 'Written' }] },
    ],
  });
  const [friday, shared, written] = albumIds.flat();
  await addCoEditor(mara, ken, shared);
  await mara.patch(`/albums/${written}`, { description: 'It rained' });
  const add = async (albumId: string, day: number) =>
    (await uploadPhoto(mara, albumId, { localTime: `2026-05-${day}T10:00:00` })).id;
  const ids = [
    await add(friday, 15),
    await add(friday, 16),
    await add(shared, 16),
    await add(written, 14),
  ];
  const note = (albumId: string, day: number) =>
    mara.post(`/albums/${albumId}/notes`, {
      clientId: randomUUID(),
      text: 'Dear diary',
      localTime: `2026-05-${day}T10:05:00`,
    });
  await note(written, 14);
  await note(friday, 16);
  const before = await mara.get(`/trails/${trailId}/outline`);

  const albums = [
    { id: friday, title: 'Friday 15 May', photoIds: [ids[0]] },
    { title: 'Saturday', photoIds: [ids[1], ids[2], 'deletedSince'] },
    { title: 'Thursday', photoIds: [ids[3]] },
  ];
  await mara.post(`/trails/${trailId}/regroup`, {
    subTrails: [{ id: before.subTrails[0].id, title: 'Rome', albums }],
    replacedSubTrailIds: before.subTrails.map(({ id }) => id),
  });

  const after = await mara.get(`/trails/${trailId}/outline`);
  expect(await mara.all(`/trails/${trailId}/notes`)).toMatchObject(
    [0, 2].map((index) => ({ albumId: after.albums[index].id })),
  );
  expect(after).toMatchObject({
    trail: { photoCount: 4 },
    subTrails: [{ title: 'Rome', photoCount: 4, order: 0 }],
    albums: [
      { title: 'Thursday', photoCount: 1, description: 'It rained', editorIds: [], order: 0 },
      { id: friday, title: 'Friday 15 May', photoCount: 1, order: 1 },
      { title: 'Saturday', photoCount: 2, editorIds: [], order: 2 },
      { id: shared, photoCount: 0, editorIds: [ken.id], order: 3 },
    ],
  });
});

test('regrouping reaches into no other trail', async () => {
  const [own, other] = [await createLayers(mara), await createLayers(ken)];
  const photo = await uploadPhoto(ken, other.album.id);
  const regroup = (album: object) =>
    mara.send('POST', `/trails/${own.trail.id}/regroup`, {
      subTrails: [{ title: 'New', albums: [{ title: 'New', photoIds: [], ...album }] }],
      replacedSubTrailIds: [other.subTrail.id],
    });
  expect((await regroup({ id: other.album.id })).status).toBe(404);
  expect((await regroup({ photoIds: [photo.id] })).status).toBe(204);
  expect(await ken.get(`/photos/${photo.id}`)).toMatchObject({ albumId: other.album.id });
});

test('a preview names the originals that the asker, and nobody else, has added', async () => {
  const { trail, album } = await createLayers(mara);
  await addCoEditor(mara, ken, album.id);
  const sha256s = ['a', 'b', 'c'].map((digit) => digit.repeat(64));
  await uploadPhoto(mara, album.id, { sha256: sha256s[0] });
  await uploadPhoto(ken, album.id, { sha256: sha256s[1] });
  const { uploaded } = await mara.post('/filing/preview', {
    trailId: trail.id,
    photos: [],
    sha256s,
  });
  expect(uploaded).toEqual([sha256s[0]]);
});

test('a preview says that a town without a region is a town', async () => {
  const { photos } = await mara.post('/filing/preview', {
    photos: [{ lat: 12.524, lng: -70.027 }],
  });
  expect(photos[0].place).toMatchObject({ region: null, country: 'Aruba', isTown: true });
});

test('taking back new layers spares an album that has a note by then', async () => {
  const { trail } = await createLayers(mara);
  const body = {
    clientId: randomUUID(),
    subTrails: [{ title: 'New', albums: [{ title: 'New' }] }],
  };
  const { albumIds } = await mara.post(`/trails/${trail.id}/layers`, body);
  const note = { clientId: randomUUID(), text: 'Dear diary', localTime: '2026-05-14T10:00:00' };
  await mara.post(`/albums/${albumIds[0][0]}/notes`, note);
  await mara.post(`/trails/${trail.id}/layers/cancel`, body);
  expect(await mara.all(`/trails/${trail.id}/notes`)).toHaveLength(1);
});
