// Naming stops, and the names that are suggested and found.

import { join } from 'node:path';
import { unpackJourney } from '@travel-memory/core';
import { expect, test } from 'vitest';
import { createLayers, uploadPhoto } from './support';
import { CAFE, cast, FLORENCE, HOME, idsOf } from './support/homes';
import { writeStreetMap } from './support/pmtiles';
import { scratchFolder, scratchServer } from './support/scratch';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const reader = await server.signUp('Reader');

const name = (name: string | null) => ({ action: 'nameStop', name });
const namesIn = async ({ path }) =>
  (await reader.all(`${path}/photos`)).map(({ stopName }) => stopName);
const said = ({ items }) => items.map(({ name, source }) => `${name} (${source})`);
const north = ({ lat, lng }, metres: number) => ({ lat: lat + metres / 111_195, lng });

test('a name stays with its photos, and Undo restores each one or is refused', async () => {
  const { mara, ken, trailOf } = await cast(server, reader);
  const trail = await trailOf(mara);
  const photos = [...(await trail.add(mara, CAFE, [1, 2])), ...(await trail.add(ken, {}, [3]))];
  const first = await trail.correct(mara, [photos[0]], name('  Gran’s kitchen '));
  const joined = await trail.correct(mara, photos, name('Lunch'));
  const journey = unpackJourney(await reader.get(`${trail.path}/journey`));
  expect(journey.map(({ stopName }) => stopName)).toEqual(['Lunch', 'Lunch', 'Lunch']);

  const status = async (user, photoIds, correction) =>
    (await user.send('POST', `${trail.path}/corrections`, { photoIds, correction })).status;
  expect(await status(mara, first.photoIds, { action: 'undoName', step: first.step })).toBe(409);
  expect(await status(ken, idsOf(photos), name('Mine'))).toBe(403);
  expect(await status(mara, idsOf(photos), name('x'.repeat(81)))).toBe(400);

  await trail.correct(mara, photos, { action: 'undoName', step: joined.step });
  expect(await namesIn(trail)).toEqual(['Gran’s kitchen', null, null]);
  await trail.correct(mara, photos, name(''));
  expect(await namesIn(trail)).toEqual([null, null, null]);
});

test('a hidden name is shown by no photo, not even one that has or is left with no position', async () => {
  const { mara, ken, trailOf } = await cast(server, reader);
  const trail = await trailOf(mara);
  const placed = await trail.add(ken, HOME, [1, 2]);
  const photos = [...placed, ...(await trail.add(ken, {}, [3]))];
  await trail.correct(ken, photos, name('12 Via Roma'));
  await trail.correct(ken, photos, { action: 'hidePlace' });
  expect(await namesIn(trail)).toEqual([null, null, null]);

  await trail.correct(mara, [placed[0]], { action: 'removePlace' });
  await trail.correct(ken, placed, { action: 'revealPlace' });
  expect(await namesIn(trail)).toEqual([null, '12 Via Roma', null]);
});

test('suggestions and search offer my own names and public ones, as access stands now', async () => {
  const { mara, ken, trailOf } = await cast(server, reader);
  async function named(owner, visibility: string, at, text: string) {
    const trail = await trailOf(owner, visibility);
    const photos = await trail.add(owner, at);
    await trail.correct(owner, photos, name(text));
    return { trail, photos };
  }
  await named(mara, 'private', north(FLORENCE, 300), 'Our Café');
  await named(mara, 'private', north(FLORENCE, 900_000), 'Far cafe');
  await named(ken, 'friends', FLORENCE, 'Cafe for friends');
  const duomo = await named(ken, 'public', north(FLORENCE, 100), 'Duomo cafe');
  await named(ken, 'public', north(FLORENCE, 3000), 'Hill cafe');
  const [photo] = await (await trailOf(mara, 'private')).add(mara, FLORENCE);
  const suggested = async () => said(await mara.get(`/photos/${photo.id}/name-suggestions`));
  const found = async () => said(await mara.post('/places/named', { q: 'CAFE', near: FLORENCE }));

  expect(await suggested()).toEqual(['Our Café (mine)', 'Duomo cafe (public)']);
  const mine = ['Our Café (mine)', 'Far cafe (mine)'];
  expect(await found()).toEqual([...mine, 'Duomo cafe (public)', 'Hill cafe (public)']);
  await duomo.trail.setAudience('private');
  expect(await suggested()).toEqual(['Our Café (mine)']);
  await ken.put(`/users/${mara.id}/block`);
  expect(await found()).toEqual(mine);
});

test('a street map adds its sights, and search finds any of its points', async () => {
  const file = join(scratchFolder(), 'streets.pmtiles');
  writeStreetMap(file, CAFE, [
    { name: 'Museo Civico', kind: 'museum', ...north(CAFE, 250) },
    { name: 'Bar Centrale', kind: 'bar', ...north(CAFE, 20) },
    { name: 'Bar Lontano', kind: 'bar', ...north(CAFE, 250) },
    { name: 'Banca Etruria', kind: 'bank', ...CAFE },
  ]);
  const mapped = await scratchServer({ env: { BASEMAP_FILE: file } });
  const mara = await mapped.signUp('Mara');
  const photo = await uploadPhoto(mara, (await createLayers(mara)).album.id, CAFE);

  expect(said(await mara.get(`/photos/${photo.id}/name-suggestions`))).toEqual([
    'Bar Centrale (landmark)',
    'Museo Civico (landmark)',
  ]);
  expect((await mara.post('/places/named', { q: 'etruria banca' })).items).toMatchObject([
    { lat: expect.closeTo(CAFE.lat, 3), lng: expect.closeTo(CAFE.lng, 3) },
  ]);
});
