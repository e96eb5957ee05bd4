// Base map tiles, an operator's street map, route pictures and GPX.

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { toMapPoint, type LatLng } from '@travel-memory/core';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import Pbf from 'pbf';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLayers, startTestServer, uploadPhoto } from './support';
import { writeStreetMap } from './support/pmtiles';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const owner = await server.signUp('Mara');
const arezzo = { lat: 43.4674, lng: 11.8851 };
const genoa = { lat: 44.41, lng: 8.93 };

async function trailThrough(positions: (LatLng | object)[], fields = {}) {
  const { trail, album } = await createLayers(owner, fields);
  const photos = [];
  for (const [hour, at] of positions.entries())
    photos.push(
      await uploadPhoto(owner, album.id, {
        localTime: `2026-05-05T1${hour}:00:00`,
        offsetMinutes: 0,
        ...at,
      }),
    );
  await server.runJobs();
  return { id: trail.id, album, photos };
}

describe('the built-in map', () => {
  async function tileAt(at: LatLng, z: number) {
    const { x, y } = toMapPoint(at);
    const bytes = await owner.get(
      `/basemap/world/${z}/${Math.floor(x * 2 ** z)}/${Math.floor(y * 2 ** z)}`,
    );
    const { layers } = new VectorTile(new Pbf(bytes));
    const towns = Array.from(
      { length: layers.towns?.length ?? 0 },
      (_, index) => layers.towns.feature(index).properties.name,
    );
    return { layers: Object.keys(layers), towns };
  }

  test('has land, water and borders, and more towns the closer it gets', async () => {
    const far = await tileAt(arezzo, 4);
    expect(far.layers).toEqual(['sea', 'land', 'lakes', 'rivers', 'borders', 'towns']);
    expect(far.towns).toContain('Rome');
    expect(far.towns).not.toContain('Arezzo');
    expect(await tileAt(arezzo, 11)).toMatchObject({
      layers: ['sea', 'land', 'towns'],
      towns: expect.arrayContaining(['Arezzo']),
    });
  });

  test('has only sea on the open sea', async () => {
    expect((await tileAt({ lat: 0, lng: -140 }, 9)).layers).toEqual(['sea']);
  });

  test.each(['12/0/0', '2/4/0', '2/0/-1', '1.5/0/0', 'a/b/c'])(
    'has no tile %s',
    async (address) => {
      expect((await owner.send('GET', `/basemap/world/${address}`)).status).toBe(404);
    },
  );
});

describe("an operator's street map", () => {
  const BASEMAP_FILE = join(server.dataDir, 'streets.pmtiles');

  test('is announced, and served tile by tile', async () => {
    expect(await owner.get('/basemap')).toEqual({ streets: null });
    const {
      address: { z, x, y },
      tile,
    } = writeStreetMap(BASEMAP_FILE, { lat: 43.5, lng: 12 });
    const other = await startTestServer({ env: { BASEMAP_FILE } });
    onTestFinished(() => other.close());
    const user = await other.signUp();

    expect((await user.get('/basemap')).streets).toEqual({
      bounds: { west: 11.5, south: 43, east: 12.5, north: 44 },
      minZoom: 10,
      maxZoom: 10,
    });
    expect(await user.get(`/basemap/streets/${z}/${x}/${y}`)).toEqual(tile);
    expect(await user.get(`/basemap/streets/${z}/0/0`)).toHaveLength(0);
  });

  test('stops the server with one line when it is missing or something else', async () => {
    writeFileSync(BASEMAP_FILE, 'not a map');
    const start = (file: string) =>
      startTestServer({ env: { BASEMAP_FILE: file }, postgres: null });
    await expect(start(BASEMAP_FILE)).rejects.toThrow(/BASEMAP_FILE .* not a PMTiles file/);
    await expect(start(`${BASEMAP_FILE}.gone`)).rejects.toThrow(/BASEMAP_FILE .* no such file/);
  });
});

describe('the route picture', () => {
  const picture = (id: string, query = '', headers = {}) =>
    owner.send('GET', `/trails/${id}/route-picture${query}`, undefined, headers);
  const meanColor = async (bytes: Buffer) =>
    (await sharp(bytes).stats()).channels.map(({ mean }) => mean);

  test('shows a flight over the Pacific on water and a walk on paper, light or dark', async () => {
    const flight = await trailThrough([
      { lat: 35.68, lng: 139.69 },
      { lat: 37.77, lng: -122.42 },
    ]);
    const walk = await trailThrough([arezzo, { lat: 43.465, lng: 11.881 }]);
    const [red, , blue] = await meanColor((await picture(flight.id)).body);
    expect(blue - red).toBeGreaterThan(20);
    const [paperRed, , paperBlue] = await meanColor((await picture(walk.id)).body);
    expect(paperRed).toBeGreaterThan(Math.max(220, paperBlue));
    expect(
      Math.max(...(await meanColor((await picture(walk.id, '?theme=dark')).body))),
    ).toBeLessThan(80);
  });

  test('is kept only privately, and changes with the trail', async () => {
    const { id, album } = await trailThrough([arezzo]);
    const before = await picture(id);
    expect(before.headers.get('cache-control')).toBe('private, no-cache');
    const held = { 'if-none-match': before.headers.get('etag') };
    expect((await picture(id, '', held)).status).toBe(304);
    const stranger = await server.signUp();
    expect(
      (await stranger.send('GET', `/trails/${id}/route-picture`, undefined, held)).status,
    ).toBe(404);

    await uploadPhoto(owner, album.id, { ...genoa, localTime: '2026-06-01T10:00:00' });
    const after = await picture(id, '', held);
    expect(after.status).toBe(200);
    expect(after.body).not.toEqual(before.body);
  });

  test('does not exist for a trail with no positions', async () => {
    expect((await picture((await trailThrough([{}])).id)).status).toBe(404);
  });
});

describe('GPX', () => {
  async function gpxOf(id: string) {
    const text = (await owner.get(`/trails/${id}/route.gpx`)).toString();
    const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      text,
      'text/xml',
    );
    return (tag: string) => [...document.getElementsByTagName(tag)];
  }

  test('has the located photos in order, named stops, and any title as text', async () => {
    const title = 'Sea & <sun> \u0007"]]>';
    const { id } = await trailThrough([genoa, {}, arezzo, { lat: -16.8, lng: 180 }], { title });
    const all = await gpxOf(id);
    expect(
      all('trkpt').map((point) => [
        point.getAttribute('lat'),
        point.getAttribute('lon'),
        point.textContent,
      ]),
    ).toEqual([
      ['44.410000', '8.930000', '2026-05-05T10:00:00.000Z'],
      ['43.467400', '11.885100', '2026-05-05T12:00:00.000Z'],
      ['-16.800000', '-180.000000', '2026-05-05T13:00:00.000Z'],
    ]);
    expect(all('name').map((name) => name.textContent)).toEqual(
      expect.arrayContaining(['Sea & <sun> "]]>', 'Genoa', 'Arezzo']),
    );
  });
});

test('a home on a public trail leaves no trace in the picture or the GPX', async () => {
  async function livingAt(home: LatLng) {
    const days = ['01-03', '01-20', '02-07', '02-25', '03-14'];
    const visits = days.map((day) => ({ ...home, localTime: `2026-${day}T09:00:00` }));
    const { id } = await trailThrough([...visits, { lat: 43.45, lng: 11.9 }], {
      visibility: 'public',
    });
    return [
      await owner.get(`/trails/${id}/route-picture`),
      (await owner.get(`/trails/${id}/route.gpx`)).toString(),
    ];
  }
  expect(await livingAt(arezzo)).toEqual(await livingAt({ lat: 43.471, lng: 11.868 }));
});
