// Place names, search and time zones, on the real gazetteer.

import { metresBetween } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { openPlaces } from '../src/places';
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
    ['a desert, by its region', -25.3444, 131.0369, 'Northern Territory'],
    ['a park whose nearest town is in another state', 44.4605, -110.828, 'Wyoming'],
    ['a region named after a compass point', 64.048, -16.179, 'East Iceland'],
    ['an island west of the date line', -16.8, 179.99, 'Northern Fiji'],
    ['the same island east of it', -16.8, -179.95, 'Northern Fiji'],
    ['the South Pole', -90, 0, 'Antarctica'],
  ])('%s', async (_, lat, lng, name) => {
    expect((await near(lat, lng)).name).toBe(name);
  });

  test('a town comes with its region, its country and its own centre', async () => {
    const place = await near(43.4674, 11.8851);
    expect(place).toMatchObject({ name: 'Arezzo', region: 'Tuscany', country: 'Italy' });
    expect(await near(43.47, 11.87)).toEqual(place);
  });

  test('a region has one position, which says nothing about where in it a photo was taken', async () => {
    const [uluru, kakadu] = [await near(-25.3444, 131.0369), await near(-13.4, 132.6)];
    expect(kakadu).toEqual(uluru);
    expect(metresBetween(uluru, { lat: -25.3444, lng: 131.0369 })).toBeGreaterThan(100_000);
  });

  test('the open sea has no name', async () => {
    expect([await near(0, -150), await near(90, 180)]).toEqual([null, null]);
  });
});

describe('search', () => {
  test.each([
    ['paris', 'Paris', 'Île-de-France'],
    ['Paris, Texas', 'Paris', 'Texas'],
    ['portland me', 'Portland', 'Maine'],
    ['  SAO paulo ', 'São Paulo', 'São Paulo'],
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

describe('time zones', () => {
  test('land and harbours keep local time, and the open sea is not land', () => {
    const { zoneAt } = server.ctx.places;
    expect(zoneAt({ lat: 44.134, lng: 9.68 })).toEqual({ zone: 'Europe/Rome', onLand: true });
    expect(zoneAt({ lat: 0, lng: -150 }).onLand).toBe(false);
  });

  test('without its data, naming fails so that it can be retried, and zones still work', () => {
    const places = openPlaces(server.dataDir);
    expect(() => places.near({ lat: 44, lng: 9.9 })).toThrow();
    expect(places.zoneAt({ lat: 44, lng: 11 })).toEqual({ zone: 'Europe/Rome', onLand: true });
  });
});
