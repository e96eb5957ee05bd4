// Place names, search and time zones, on the real gazetteer.

import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween, placeKey, unpackJourney } from '@travel-memory/core';
import fc from 'fast-check';
import { find } from 'geo-tz/all';
import { describe, expect, test } from 'vitest';
import { openPlaces } from '../src/foundation/places';
import { createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const user = await server.signUp();
const near = async (lat: number, lng: number) =>
  (await user.post('/places/near', { lat, lng })).place;
const search = async (text: string) =>
  (await user.get(`/places?q=${encodeURIComponent(text)}`)).items;

describe('naming a position', () => {
  test.each([
    ['the Eiffel Tower, not its arrondissement', 48.8584, 2.2945, 'Paris'],
    ['Times Square, not its borough', 40.758, -73.9855, 'New York City'],
    ['a village beside a city', 44.135, 9.684, 'Vernazza'],
    ['a town on the edge of a capital', 48.8049, 2.1204, 'Versailles'],
    ['the French bank of the Rhine', 48.5745, 7.7985, 'Strasbourg'],
    ['the German bank of the Rhine', 48.572, 7.815, 'Kehl'],
    ['a city that the coastline leaves at sea', 45.4341, 12.3388, 'Venice'],
    ['a city without its word for city', 34.689, 135.84, 'Nara'],
    ['a numbered district on the outskirts', 43.36, 5.36, 'Marseille'],
    ['an outer district beside a suburb', 38.6916, -9.216, 'Lisbon'],
    ['a desert, by its region', -23, 135.9, 'Northern Territory'],
    ['a forest whose nearest town is in another state', 44.13, -110.98, 'Wyoming'],
    ['a highland between regions, by its country', 64.8, -18.2, 'Iceland'],
    ['a village in the mountains', 46.5935, 7.9091, 'Lauterbrunnen'],
    ['a suburb that governs itself', 48.8235, 2.2897, 'Vanves'],
    ['a landmark far from any town', 64.048, -16.179, 'Jökulsárlón'],
    ['a name without scholars’ marks', 26.9155, 70.9083, 'Jaisalmer'],
    ['an island west of the date line', -16.8, 179.99, 'Northern Fiji'],
    ['the same island east of it', -16.8, -179.95, 'Northern Fiji'],
    ['the South Pole', -90, 0, 'Antarctica'],
  ])('%s', async (_, lat, lng, name) => {
    expect((await near(lat, lng)).name).toBe(name);
  });

  test.each([
    ['an enclave', 41.9036, 12.4507, 'Vatican City', 'Europe/Vatican'],
    ['the street outside it', 41.9075, 12.4575, 'Italy', 'Europe/Rome'],
    ['one end of a bridge', 52.3475, 14.5535, 'Germany', 'Europe/Berlin'],
    ['the other end', 52.3495, 14.5615, 'Poland', 'Europe/Warsaw'],
    ['a river bank with another clock', 37.2135, -7.4065, 'Spain', 'Europe/Madrid'],
    ['a small island', 10.0956, 99.8404, 'Thailand', 'Asia/Bangkok'],
    ['a country on its neighbour’s zone', 21.0285, 105.852, 'Vietnam', 'Asia/Bangkok'],
    ['a land with two clocks', 39.47, 75.99, 'China', 'Asia/Shanghai'],
  ])('the country and zone of %s', async (_, lat, lng, country, zone) => {
    expect((await near(lat, lng)).country).toBe(country);
    expect(server.ctx.places.zoneAt({ lat, lng }).zone).toBe(zone);
  });

  test('outside a town its name is a guess, with the same key and centre', async () => {
    const [village, mountain] = [await near(31.136, -7.919), await near(31.06, -7.915)];
    expect(village).toMatchObject({ name: 'Imlil', country: 'Morocco' });
    expect(village.near).toBeUndefined();
    expect(mountain).toEqual({ ...village, near: true });
  });

  test('only a town has a centre for a hidden photo to stand at', () => {
    const { name } = server.ctx.places;
    expect(name({ lat: 31.06, lng: -7.915 }).town).toEqual({ lat: 31.136, lng: -7.919 });
    expect(name({ lat: -23, lng: 135.9 }).town).toBeNull();
  });

  test('a region that is named after a compass point gets its country', async () => {
    expect((await near(65.267, -14.395)).region).toBe('East Iceland');
  });

  test('a town comes with its region, its country and its own centre', async () => {
    const place = await near(43.4674, 11.8851);
    expect(place).toMatchObject({ name: 'Arezzo', region: 'Tuscany', country: 'Italy' });
    expect(await near(43.47, 11.87)).toEqual(place);
  });

  test('a region has one position, which says nothing about where in it a photo was taken', async () => {
    const [south, north] = [await near(-23, 135.9), await near(-13.4, 134)];
    expect(north).toEqual(south);
    expect(metresBetween(south, { lat: -23, lng: 135.9 })).toBeGreaterThan(100_000);
  });

  test('the open sea has no name', async () => {
    expect([await near(0, -150), await near(90, 180)]).toEqual([null, null]);
  });
});

describe('a photo in a large city', async () => {
  const SHIBUYA = { lat: 35.6595, lng: 139.7005 };
  const viewer = await server.signUp();

  async function trailOf(...positions: object[]) {
    const { trail, album } = await createLayers(user, { visibility: 'public' });
    const photos = [];
    for (const [hour, at] of positions.entries())
      photos.push(
        await uploadPhoto(user, album.id, { localTime: `2026-04-01T1${hour}:00`, ...at }),
      );
    const path = `/trails/${trail.id}`;
    const correct = (correction: object) =>
      user.post(`${path}/corrections`, { photoIds: [photos[0].id], correction });
    const journey = async () => unpackJourney(await viewer.get(`${path}/journey`));
    return { trail, photos, correct, journey, read: () => viewer.get(`/photos/${photos[0].id}`) };
  }

  test.each([
    ['Shibuya', 'Tokyo', SHIBUYA.lat, SHIBUYA.lng],
    ['Louvre', 'Paris', 48.8606, 2.3376],
    ['Oerlikon', 'Zürich', 47.4115, 8.544],
    ['Copacabana', 'Rio de Janeiro', -22.9711, -43.1822],
    [null, 'Kyoto', 34.9671, 135.7727],
    [null, 'Vernazza', 44.135, 9.684],
  ])('has the district %s in %s', async (district, placeName, lat, lng) => {
    expect((await trailOf({ lat, lng })).photos[0]).toMatchObject({ district, placeName });
  });

  test('counts for the city on cards and in the feed of a place', async () => {
    const { trail, journey } = await trailOf(SHIBUYA, { lat: 35.7148, lng: 139.7967 });
    const photos = await journey();
    expect(photos.map((photo) => photo.district)).toEqual(['Shibuya', 'Asakusa']);
    const { items } = await viewer.get(`/feed?place=${placeKey(photos[0].place)}`);
    expect(items[0]).toMatchObject({
      id: trail.id,
      digest: { placeCount: 1, startPlace: { name: 'Tokyo' } },
    });
  });

  test('shows only the city while it is hidden, even if the district was picked by name', async () => {
    const { correct, journey, read } = await trailOf({});
    const [{ name, lat, lng }] = await search('shibuya');
    await correct({ action: 'setPlace', name, lat, lng });
    await correct({ action: 'setPlace', lat: 44.135, lng: 9.684 });
    await correct({ action: 'undoPlace' });
    expect(await read()).toMatchObject({ placeName: 'Tokyo', district: 'Shibuya', lat });

    await correct({ action: 'hidePlace' });
    const tokyo = await near(lat, lng);
    for (const answer of [await read(), (await journey())[0]]) {
      expect(answer).toMatchObject({ district: null, lat: tokyo.lat, lng: tokyo.lng });
      expect(JSON.stringify(answer)).not.toContain('Shibuya');
    }
  });
});

describe('search', () => {
  test.each([
    ['paris', 'Paris', 'Île-de-France'],
    ['Paris, Texas', 'Paris', 'Texas'],
    ['portland me', 'Portland', 'Maine'],
    ['  SAO paulo ', 'São Paulo', 'São Paulo'],
    ['firenze', 'Florence', 'Tuscany'],
    ['MÜNCHEN', 'Munich', 'Bavaria'],
    ['munche', 'Munich', 'Bavaria'],
    ['roma', 'Rome', 'Lazio'],
    ['京都', 'Kyoto', 'Kyoto'],
    ['Nara-shi', 'Nara', 'Nara'],
    ['york', 'York', 'England'],
    ['vernaz', 'Vernazza', 'Liguria'],
    ['saint johns, canada', "St. John's", 'Newfoundland and Labrador'],
  ])('%s', async (text, name, region) => {
    expect((await search(text))[0]).toMatchObject({ name, region });
  });

  test.each(['', 'a', '%%', "';--", ', ,', 'qqqqzzzz', '\0\0'])(
    'finds nothing for %j',
    async (text) => {
      expect(await search(text)).toEqual([]);
    },
  );
});

test.each([
  ['florence, italy', ['Firenze', 'Florenz']],
  ['köln', ['Cologne']],
  ['london', ['Londres', 'UK']],
  ['boston', ['USA']],
])('the other names of %s', async (text, names) => {
  const [town] = await search(text);
  expect(server.ctx.places.otherNames(town)).toEqual(expect.arrayContaining(names));
});

describe('time zones', () => {
  test('land and harbours keep local time, and the open sea is not land', () => {
    const { zoneAt } = server.ctx.places;
    expect(zoneAt({ lat: 44.134, lng: 9.68 })).toEqual({ zone: 'Europe/Rome', onLand: true });
    expect(zoneAt({ lat: 0, lng: -150 }).onLand).toBe(false);
  });

  test('are those of the source', () => {
    const degrees = (most: number) =>
      fc.integer({ min: -most * 997, max: most * 997 }).map((n) => (n + 0.4) / 998);
    const agrees = fc.property(degrees(90), degrees(180), (lat, lng) => {
      const zone = server.ctx.places.zoneAt({ lat, lng }).zone.replace('GMT+0', 'GMT');
      expect(find(lat, lng)).toContain(zone);
    });
    fc.assert(agrees, { seed: 1, numRuns: 2000 });
  });

  test('a photo on the open sea takes the clock of its neighbours', async () => {
    const { album } = await createLayers(user);
    await uploadPhoto(user, album.id, { localTime: '2026-07-01T09:00', lat: 54.35, lng: 18.65 });
    const ferry = await uploadPhoto(user, album.id, {
      localTime: '2026-07-01T15:00',
      lat: 56,
      lng: 18.5,
    });
    expect(ferry).toMatchObject({ placeName: null, utcOffsetMinutes: 120 });
  });

  test('without its towns, naming fails so that it can be retried, and zones still work', () => {
    copyFileSync(
      new URL('../../dist/geodata/zones.sqlite', import.meta.url),
      join(server.dataDir, 'zones.sqlite'),
    );
    const places = openPlaces(server.dataDir);
    expect(() => places.near({ lat: 44, lng: 9.9 })).toThrow();
    expect(places.zoneAt({ lat: 44, lng: 11 })).toEqual({ zone: 'Europe/Rome', onLand: true });
  });
});
