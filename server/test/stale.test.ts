// Stale GPS fixes and guessed times: a pin, and no part in anything else.

import { unpackJourney } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];

const AIRPORT = { lat: 50.0379, lng: 8.5622 };
const shot = (time: string, fields = {}) => ({
  localTime: `2025-04-06T${time}:00`,
  offsetMinutes: 540,
  camera: 'Phone',
  lat: 35.71 + Number(time.replace(':', '')) / 1e5,
  lng: 139.79,
  ...fields,
});
const WALK = [shot('09:00'), shot('09:20'), shot('09:30', AIRPORT), shot('09:45')];

async function trailOf(metas: object[], owner = mara) {
  const { trail, album } = await createLayers(owner, { visibility: 'public' });
  const path = `/trails/${trail.id}`;
  const add = async (meta: object, user = owner) => uploadPhoto(user, album.id, meta);
  const photos = [];
  for (const meta of metas) photos.push(await add(meta));
  return {
    album,
    path,
    photos,
    add,
    staleIds: async () =>
      (await owner.all(`${path}/photos`)).filter((photo) => photo.placeStale).map(({ id }) => id),
    card: async () => (await owner.all('/feed')).find(({ id }) => id === trail.id),
    correct: (user, { id }, correction) =>
      user.post(`${path}/corrections`, { photoIds: [id], correction }),
  };
}

test.each([
  ['in order', [0, 1, 2, 3], 540],
  ['stale one first', [2, 0, 3, 1], 540],
  ['with no offset tags', [1, 2, 3, 0], null],
])('a stale fix keeps its pin and its clock, and nothing else: %s', async (_, order, tag) => {
  const metas = order.map((index) => ({ ...WALK[index], offsetMinutes: tag }));
  const { path, card } = await trailOf(metas);
  const time = { takenAt: '2025-04-06T00:30:00.000Z', utcOffsetMinutes: 540 };
  const stale = { ...AIRPORT, ...time, placeStale: true };
  const fresh = { placeStale: false };
  expect(await ken.all(`${path}/photos`)).toMatchObject([fresh, fresh, stale, fresh]);
  const journey = unpackJourney(await ken.get(`${path}/journey`));
  expect(journey[2]).toMatchObject({ lat: null, place: null, stalePin: AIRPORT });
  expect((await card()).digest).toMatchObject({ placeCount: 1 });
  expect((await card()).digest.distanceMetres).toBeLessThan(1000);
  expect(String(await mara.get(`${path}/route.gpx`))).toMatch(/^(?!.*50\.0379).*35\.719/s);
  expect((await mara.get('/search?q=germany')).trails).toEqual([]);

  const { photos } = await mara.post('/filing/preview', { photos: metas });
  expect(photos[order.indexOf(2)]).toMatchObject({ ...time, lat: null, place: null });
});

test('two photos are a tie, unless one has an old GPS stamp', async () => {
  expect(await (await trailOf(WALK.slice(1, 3))).staleIds()).toEqual([]);
  const stamped = await trailOf([WALK[1], { ...WALK[2], gpsTime: '2025-04-04T22:30:00Z' }]);
  expect(await stamped.staleIds()).toEqual([stamped.photos[1].id]);
});

test('only its uploader can say that it is right, and take that back', async () => {
  const { album, add, correct, staleIds, card } = await trailOf([]);
  await addCoEditor(mara, ken, album.id);
  const photos = [];
  for (const meta of WALK) photos.push(await add(meta, ken));
  await expect(correct(mara, photos[2], { action: 'confirmPlace' })).rejects.toThrow(': 403');
  await correct(ken, photos[2], { action: 'confirmPlace' });
  await add(shot('09:35'), ken);
  expect(await staleIds()).toEqual([]);
  expect((await card()).digest.distanceMetres).toBeGreaterThan(18e6);
  await correct(ken, photos[2], { action: 'undoConfirm' });
  expect(await staleIds()).toEqual([photos[2].id]);
});

test('the verdict follows a place set by hand, its undo, and deleted neighbours', async () => {
  const { photos, correct, staleIds } = await trailOf(WALK);
  await correct(mara, photos[2], { action: 'setPlace', ...AIRPORT });
  expect(await staleIds()).toEqual([]);
  await correct(mara, photos[2], { action: 'undoPlace' });
  expect(await staleIds()).toEqual([photos[2].id]);
  for (const { id } of [photos[0], photos[3]]) await mara.delete(`/photos/${id}`);
  expect(await staleIds()).toEqual([]);
});

test('neither another person’s photos nor a shifted time have a say', async () => {
  const { album, add, photos, correct, staleIds } = await trailOf([shot('09:30', AIRPORT)]);
  await addCoEditor(mara, ken, album.id);
  for (const time of ['09:00', '09:20', '09:45']) await add(shot(time, { hidePlace: true }), ken);
  expect(await staleIds()).toEqual([]);
  const his = await add(shot('19:30', { ...AIRPORT, hidePlace: true }), ken);
  await correct(mara, his, { action: 'shift', milliseconds: -10 * 3_600_000 });
  await correct(mara, photos[0], { action: 'shift', milliseconds: 60_000 });
  expect(await staleIds()).toEqual([]);
});

test('a stale fix adds no day to a home, but is hidden at one', async () => {
  const owner = await server.signUp();
  const onDay = (day: number) => ({ ...AIRPORT, localTime: `2025-03-0${day}T10:00` });
  const { add, path } = await trailOf([...WALK, ...[1, 2, 3, 4].map(onDay)], owner);
  expect((await ken.all(`${path}/photos`)).some((photo) => photo.placeHidden)).toBe(false);
  await add(onDay(5));
  const stale = unpackJourney(await ken.get(`${path}/journey`)).find((photo) => photo.stalePin);
  expect(stale.placeHidden).toBe(true);
  expect(stale.stalePin).not.toEqual(AIRPORT);
});

test('a guessed time with a place is off the route, unless every time is a guess', async () => {
  const guessed = (day: number, at: object) => ({ ...at, fileDate: `2025-05-0${day}T10:00:00Z` });
  const { add, card, path } = await trailOf([
    guessed(1, AIRPORT),
    guessed(2, { lat: 51, lng: 8.5 }),
  ]);
  expect((await card()).digest.distanceMetres).toBeGreaterThan(100_000);
  await add(WALK[0]);
  expect((await card()).digest).toMatchObject({
    distanceMetres: 0,
    endPlace: { country: 'Japan' },
  });
  expect(String(await mara.get(`${path}/route.gpx`))).not.toContain('50.0379');
});
