import { randomUUID } from 'node:crypto';
import { limits } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto, type TestUser } from './support';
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

describe('a camera’s clock matched in a proposal', () => {
  // It shows London's summer time, in Tokyo.
  const clocks = [{ camera: 'Canon', aheadOfUtc: 3_600_000, utcOffsetMinutes: 540 }];
  const canon = { localTime: '2026-05-05T02:00:00', camera: 'Canon', deviceZone: 'UTC' };
  const matched = { takenAt: '2026-05-05T01:00:00.000Z', utcOffsetMinutes: 540 };

  test('holds for the preview and for the uploads to the new trail', async () => {
    const mara = await server.signUp('Mara');
    const { photos } = await mara.post('/filing/preview', {
      photos: [canon, { ...canon, camera: 'Nikon', localTime: '2026-01-05T02:00:00' }],
      clocks,
    });
    expect(photos).toMatchObject([matched, { takenAt: '2026-01-05T02:00:00.000Z' }]);

    const { albumIds } = await mara.post('/filing/trails', request({ clocks }));
    const { id } = await uploadPhoto(mara, albumIds[0][0], canon);
    expect(await mara.get(`/photos/${id}`)).toMatchObject(matched);
    expect(await mara.get(`/photos/${id}/camera`)).toMatchObject({ matched: true });
  });

  test('moves a co-editor’s earlier and later photos, and nobody else’s', async () => {
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const { trail, album } = await createLayers(mara);
    await addCoEditor(mara, ken, album.id);
    const owners = await uploadPhoto(mara, album.id, canon);
    const earlier = await uploadPhoto(ken, album.id, canon);
    await ken.post(`/trails/${trail.id}/camera-clocks`, { clocks });

    expect(await ken.get(`/photos/${earlier.id}`)).toMatchObject(matched);
    expect(await uploadPhoto(ken, album.id, canon)).toMatchObject(matched);
    expect(await mara.get(`/photos/${owners.id}`)).toMatchObject({ takenAt: owners.takenAt });
  });

  test.each([{ camera: '' }, { aheadOfUtc: 2 ** 52 }, { utcOffsetMinutes: 900 }])(
    'is refused with %o',
    async (fault) => {
      const mara = await server.signUp('Mara');
      const body = request({ clocks: [{ ...clocks[0], ...fault }] });
      expect((await mara.send('POST', '/filing/trails', body)).status).toBe(400);
    },
  );
});

describe('a cover chosen in a proposal', () => {
  const coversOf = async (user: TestUser, trailId: string) => {
    const { trail, subTrails, albums } = await user.get(`/trails/${trailId}/outline`);
    return [trail, ...subTrails, ...albums].map(({ coverPhotoId }) => coverPhotoId);
  };
  const at = (hour: number) => ({ localTime: `2026-05-05T${hour}:00:00` });

  test('is set by its photo’s upload, unless the owner has chosen another since', async () => {
    const mara = await server.signUp('Mara');
    const { trail, subTrail, album } = await createLayers(mara);
    const automatic = await uploadPhoto(mara, album.id, at(10));
    const newer = await uploadPhoto(mara, album.id, at(11));
    await mara.patch(`/sub-trails/${subTrail.id}`, { coverPhotoId: newer.id });
    const chosen = await uploadPhoto(mara, album.id, { ...at(12), coverOf: ['trail', 'subTrail'] });
    expect(await coversOf(mara, trail.id)).toEqual([chosen.id, newer.id, automatic.id]);
  });

  test('is not a co-editor’s to choose', async () => {
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const { trail, album } = await createLayers(mara);
    await addCoEditor(mara, ken, album.id);
    const { id } = await uploadPhoto(mara, album.id, at(10));
    await uploadPhoto(ken, album.id, { ...at(12), coverOf: ['trail', 'subTrail', 'album'] });
    expect(await coversOf(mara, trail.id)).toEqual([id, id, id]);
  });
});
