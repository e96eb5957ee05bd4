// "Your memories", and the other names and districts that trails are found by.

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { copyPhoto } from './support/copies';
import { serverForFile } from './support/suite';

const server = await serverForFile();

const LUCCA = { lat: 43.843, lng: 10.505 };
const FLORENCE = { lat: 43.7731, lng: 11.256 };
const TRASTEVERE = { lat: 41.8875, lng: 12.469 };
const query = (q: string) => `q=${encodeURIComponent(q)}`;
const memories = (user, q: string) => user.all(`/search/memories?${query(q)}`);
const ids = async (user, q: string) => (await memories(user, q)).map(({ id }) => id);
const reasons = async (user, q: string) =>
  (await user.all(`/search/trails?${query(q)}`)).map(({ matchedPlaces }) => matchedPlaces);

async function shoot(user, albumId: string, localTime: string, at: object, caption = '') {
  const photo = await uploadPhoto(user, albumId, { localTime, ...at });
  return caption ? user.patch(`/photos/${photo.id}`, { caption }) : photo;
}
const write = (user, albumId: string, localTime: string, text: string) =>
  user.post(`/albums/${albumId}/notes`, { clientId: randomUUID(), localTime, text });
const correct = (user, { id, trailId }, correction: object) =>
  user.post(`/trails/${trailId}/corrections`, { photoIds: [id], correction });

describe('what is found', async () => {
  const mara = await server.signUp('Mara');
  const { trail, subTrail, album } = await createLayers(mara);
  const empty = await mara.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Someday' });
  const lucca = await shoot(mara, album.id, '2023-10-31T13:00:00', LUCCA, 'Lunch at the café 🍝');
  // In UTC this is still October.
  const florence = await shoot(mara, album.id, '2023-11-01T00:30:00', FLORENCE, '秋の京都 party');
  const lunch = await shoot(mara, album.id, '2023-11-01T13:00:00', FLORENCE, 'Late lunch');
  await correct(mara, lunch, { action: 'nameStop', name: 'Gran’s kitchen' });
  const story = `${'We walked on. '.repeat(60)}Then lunch, with tordelli. ${'And on. '.repeat(60)}`;
  const note = await write(mara, album.id, '2023-10-31T14:00:00', story);

  test.for([
    ['lunch', [lucca, note, lunch]],
    ['LUNCH, Lucca', [lucca, note]],
    ['lunch firenze', [lunch]],
    ['cafe', [lucca]],
    ['🍝 at', [lucca]],
    ['京都', [florence]],
    ["gran's", [lunch]],
    ['October 2023', [lucca, note]],
    ['nov 2023', [florence]],
    ['tordel italy', [note]],
    ['beach', [lucca]],
    ['beach party', [florence]],
    ['someday', [empty]],
    ['art', []],
    ['oct 2024', []],
    ['party lucca', []],
    ['%%', []],
  ] as const)('%s', async ([q, found]) =>
    expect(await ids(mara, q)).toEqual(found.map(({ id }) => id)),
  );

  test('a result says what matched, and where', async () => {
    const [written] = await memories(mara, 'tordelli');
    expect(written).toMatchObject({ trailId: trail.id, noteId: note.id, place: 'Lucca' });
    expect(written.text).toMatch(/^….{10,40}tordelli\. And on.{100,200}…$/);
    expect(await memories(mara, 'kitchen Firenze')).toMatchObject([
      {
        photoId: lunch.id,
        title: 'Gran’s kitchen',
        text: 'Late lunch',
        place: 'Florence (Firenze)',
      },
    ]);
    expect(await memories(mara, 'beach')).toMatchObject([
      { albumId: album.id, title: 'Beach', photoCount: 3 },
    ]);
  });

  test('every change shows in the next search', async () => {
    await mara.patch(`/photos/${lucca.id}`, { caption: 'Supper' });
    expect([await ids(mara, 'supper'), await ids(mara, 'cafe')]).toEqual([[lucca.id], []]);
    await mara.patch(`/albums/${empty.id}`, { title: 'Never' });
    expect([await ids(mara, 'never'), await ids(mara, 'someday')]).toEqual([[empty.id], []]);
    await mara.patch(`/albums/${album.id}`, { title: 'Tuscany' });
    expect(await ids(mara, 'tuscany')).toEqual([lucca.id, note.id, florence.id]);
    await mara.delete(`/notes/${note.id}`);
    expect(await ids(mara, 'tordelli')).toEqual([]);
    await mara.delete(`/trails/${trail.id}`);
    expect(await ids(mara, 'supper')).toEqual([]);
  });
});

test('a burst is one result, and pages run through the latest trail first', async () => {
  const mara = await server.signUp('Mara');
  const expected: string[] = [];
  for (const [year, count] of [
    [2021, 2600],
    [2020, 30],
  ]) {
    const { album } = await createLayers(mara);
    const first = await shoot(mara, album.id, `${year}-05-05T00:00:00`, LUCCA);
    const copies = await copyPhoto(server.ctx.db, first.id, count, (at) => ({
      caption: count - at <= 25 ? `Tower ${at}` : '',
    }));
    expected.push(...copies.slice(-25));
  }
  expect(await ids(mara, 'tower')).toEqual(expected);
  const counts = (await memories(mara, 'lucca')).map(({ photoCount }) => photoCount);
  expect(counts).toEqual([1440, 1161, 31]);
});

test('memories obey co-editing, hiding, blocks and deletion', async () => {
  const [mara, ken, ida, reader] = await Promise.all(
    ['Mara', 'Ken', 'Ida', 'Reader'].map((name) => server.signUp(name)),
  );
  const { album } = await createLayers(mara, { visibility: 'public' });
  for (const editor of [ken, ida]) await addCoEditor(mara, editor, album.id);
  const photo = await shoot(ken, album.id, '2022-03-01T10:00:00', TRASTEVERE, 'Balcony');
  await correct(ken, photo, { action: 'nameStop', name: 'Via Segreta' });
  const note = await write(mara, album.id, '2022-03-01T11:00:00', 'Espresso');
  const both = [photo.id, note.id];
  for (const q of ['trastevere', 'segreta']) expect(await ids(ida, q)).toEqual(both);
  expect(await ids(reader, 'balcony')).toEqual([]);
  expect(await reasons(reader, 'trastevere')).toEqual([['Trastevere, Rome']]);

  await ida.put(`/users/${ken.id}/block`);
  for (const q of ['balcony', 'segreta', 'rome']) expect(await ids(ida, q)).toEqual([]);
  expect(await memories(ida, 'espresso')).toMatchObject([{ title: '', place: '' }]);
  expect(await reasons(ida, 'trastevere')).toEqual([]);

  await correct(ken, photo, { action: 'hidePlace' });
  for (const q of ['trastevere', 'segreta']) expect(await ids(mara, q)).toEqual([]);
  expect(await memories(mara, 'balcony rome')).toMatchObject([{ title: '', place: 'Rome' }]);
  expect(await reasons(reader, 'trastevere')).toEqual([]);

  await ken.delete('/me', { handle: ken.handle });
  expect(await ids(mara, 'balcony')).toEqual([]);
  await mara.put(`/users/${ida.id}/block`);
  expect(await ids(ida, 'espresso')).toEqual([]);
});

test('a trail is found by other names of its towns and countries, and says why', async () => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara, { title: 'Grand tour' });
  const cities = [
    FLORENCE,
    { lat: 50.94, lng: 6.958 },
    { lat: 51.508, lng: -0.128 },
    { lat: 40.713, lng: -74.006 },
  ];
  for (const [day, at] of cities.entries())
    await shoot(mara, album.id, `2019-06-1${day}T10:00:00`, at);
  for (const [q, why] of Object.entries({
    grand: [],
    'grand tusc': ['Tuscany'],
    'Firenze tour': ['Florence (Firenze)'],
    'UK USA': ['United Kingdom (UK)', 'United States (USA)'],
    'Great Britain': ['United Kingdom (Great Britain)'],
  }))
    expect(await reasons(mara, q), q).toEqual([why]);
  for (const q of ['Köln', 'Cologne', 'Nueva York', 'UK', 'usa']) {
    expect(await reasons(mara, q), q).toHaveLength(1);
    expect(await ids(mara, q), q).toHaveLength(1);
  }
  await mara.patch(`/trails/${album.trailId}`, { title: 'Far from Venice' });
  expect(await reasons(mara, 'Firenze Venezia')).toEqual([]);
});
