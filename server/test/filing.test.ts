import { randomUUID } from 'node:crypto';
import { limits } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { createLayers, uploadPhoto, type TestUser } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();

const VERNAZZA = { lat: 44.135, lng: 9.684 };
const named = (...titles: string[]) => titles.map((title) => ({ title }));
const request = (more = {}) => ({
  clientId: randomUUID(),
  title: 'Liguria',
  subTrails: [
    { title: 'West', albums: named('Genoa', 'Portofino') },
    { title: 'East', albums: named('Vernazza') },
  ],
  ...more,
});

async function layersOf(user: TestUser, trailId: string) {
  const { subTrails, albums } = await user.get(`/trails/${trailId}/outline`);
  return subTrails.map(({ id, title }) => {
    const inside = albums.filter((album) => album.subTrailId === id);
    return `${title}: ${inside.map((album) => album.title).join(', ')}`;
  });
}

async function trailCount({ id }: TestUser) {
  const trails = server.ctx.db.selectFrom('trails').select('id').where('ownerId', '=', id);
  return (await trails.execute()).length;
}

describe('a preview', () => {
  test('gives each photo the time and place that its upload then gets', async () => {
    const mara = await server.signUp('Mara');
    const { trail, album } = await createLayers(mara);
    await uploadPhoto(mara, album.id, {
      localTime: '2025-11-02T10:00:00',
      lat: 35.68,
      lng: 139.76,
    });
    const metas = [
      { localTime: '2026-05-05T08:10:00', ...VERNAZZA },
      { localTime: '2026-05-05T09:00:00', deviceZone: 'America/New_York' },
      { localTime: '2025-11-02T12:00:00', deviceZone: 'America/New_York' },
      { localTime: '0000-00-00T00:00:00', fileDate: '2026-06-01T12:00:00Z', lat: 0, lng: 0 },
    ];

    const { photos } = await mara.post('/filing/preview', { trailId: trail.id, photos: metas });
    expect(photos).toMatchObject([
      { takenAt: '2026-05-05T06:10:00.000Z', place: { name: 'Vernazza', region: 'Liguria' } },
      { takenAt: '2026-05-05T07:00:00.000Z', utcOffsetMinutes: 120, place: null },
      { takenAt: '2025-11-02T03:00:00.000Z', utcOffsetMinutes: 540 },
      { timeSource: 'file', lat: null, lng: null, place: null },
    ]);
    expect((await mara.get(`/trails/${trail.id}`)).photoCount).toBe(1);
    for (const [index, meta] of metas.entries()) {
      const { place, ...expected } = photos[index];
      expect(await uploadPhoto(mara, album.id, meta)).toMatchObject({
        ...expected,
        placeName: place?.name ?? null,
      });
    }
  });

  test('takes its stated number of photos, and no more', async () => {
    const mara = await server.signUp('Mara');
    const meta = {
      localTime: '2026-05-05T08:10:00.250',
      offsetMinutes: -180,
      fileDate: '2026-05-05T08:10:00.250Z',
      deviceZone: 'America/Argentina/Buenos_Aires',
      lat: -34.603722222222224,
      lng: -58.381591666666665,
      camera: 'OLYMPUS IMAGING CORP. E-M10 Mark III S',
    };
    const ask = (length: number) =>
      mara.send('POST', '/filing/preview', { photos: Array(length).fill(meta) });
    expect((await ask(limits.photosPerPreview)).body.photos).toHaveLength(limits.photosPerPreview);
    expect((await ask(limits.photosPerPreview + 1)).status).toBe(400);
  });
});

describe('creating a trail with its layers', () => {
  test('makes them in order, private, and names the albums to upload to', async () => {
    const mara = await server.signUp('Mara');
    const { trailId, albumIds } = await mara.post('/filing/trails', request());
    expect(await layersOf(mara, trailId)).toEqual(['West: Genoa, Portofino', 'East: Vernazza']);
    expect(await mara.get(`/trails/${trailId}`)).toMatchObject({ visibility: 'private' });
    expect(await mara.get(`/albums/${albumIds[0][1]}`)).toMatchObject({ title: 'Portofino' });
  });

  test('shares it with the chosen people', async () => {
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const audience = { visibility: 'custom', allowedUserIds: [ken.id] };
    const { trailId } = await mara.post('/filing/trails', request(audience));
    expect(await ken.get(`/trails/${trailId}`)).toMatchObject({ title: 'Liguria' });
  });

  test('makes one trail when repeated, also at the same moment', async () => {
    const mara = await server.signUp('Mara');
    const body = request();
    const answers = await Promise.all([1, 2, 3].map(() => mara.post('/filing/trails', body)));
    answers.push(await mara.post('/filing/trails', body));
    expect(new Set(answers.map((answer) => JSON.stringify(answer))).size).toBe(1);
    expect(await trailCount(mara)).toBe(1);
    expect(await layersOf(mara, answers[0].trailId)).toHaveLength(2);
  });

  test('keeps apart two people who send the same client id', async () => {
    const body = request();
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const made = [await mara.post('/filing/trails', body), await ken.post('/filing/trails', body)];
    expect(made[0].trailId).not.toBe(made[1].trailId);
  });

  test.each([
    ['an empty title', { subTrails: [{ title: 'West', albums: named(' ') }] }],
    ['a person who does not exist', { visibility: 'custom', allowedUserIds: ['AAAAAAAAAAAA'] }],
    [
      'too many albums',
      {
        subTrails: [
          { title: 'West', albums: Array(limits.albumsPerTrail + 1).fill({ title: 'A' }) },
        ],
      },
    ],
  ])('leaves nothing behind when refused for %s', async (_, fault) => {
    const mara = await server.signUp('Mara');
    const { status } = await mara.send('POST', '/filing/trails', request(fault));
    expect(status).toBeGreaterThanOrEqual(400);
    expect(status).toBeLessThan(500);
    expect(await trailCount(mara)).toBe(0);
  });
});

describe('adding layers', () => {
  test('puts each behind the one that it follows, once however often it is sent', async () => {
    const mara = await server.signUp('Mara');
    const { trail, subTrail, album } = await createLayers(mara);
    await mara.post(`/trails/${trail.id}/sub-trails`, { title: 'Made meanwhile' });
    const body = {
      clientId: 'once',
      subTrails: [
        { title: 'Before', albums: named('Flight') },
        { id: subTrail.id, albums: [{ title: 'Dawn' }, { id: album.id }, { title: 'Dusk' }] },
      ],
    };
    const send = () => mara.post(`/trails/${trail.id}/layers`, body);
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
    expect(first.albumIds[1][1]).toBe(album.id);
    expect(await layersOf(mara, trail.id)).toEqual([
      'Before: Flight',
      'Day 1: Dawn, Beach, Dusk',
      'Made meanwhile: ',
    ]);
  });

  test('refuses a layer of another trail, and makes none of the rest', async () => {
    const mara = await server.signUp('Mara');
    const [own, other] = [await createLayers(mara), await createLayers(mara)];
    const fresh = { title: 'New', albums: named('New') };
    for (const foreign of [
      { id: other.subTrail.id, albums: named('New') },
      { id: own.subTrail.id, albums: [{ id: other.album.id }] },
    ]) {
      const body = { clientId: randomUUID(), subTrails: [fresh, foreign] };
      expect((await mara.send('POST', `/trails/${own.trail.id}/layers`, body)).status).toBe(404);
    }
    expect(await layersOf(mara, own.trail.id)).toEqual(['Day 1: Beach']);
    expect(await layersOf(mara, other.trail.id)).toEqual(['Day 1: Beach']);
  });
});
