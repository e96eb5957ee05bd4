import { formatClock, HOUR, resolveTimes, shownClock } from '@travel-memory/core';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { previewTimes } from '../src/features/photos';
import { timedOf } from '../src/features/photos/times';
import { addCoEditor, createLayers, uploadPhoto, type TestUser } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken, stranger] = await Promise.all(['Mara', 'Ken', 'Sam'].map(server.signUp));

const AREZZO = { lat: 43.4674, lng: 11.8851 };
const TOKYO = { lat: 35.6812, lng: 139.7671 };
const NEW_YORK = { lat: 40.6892, lng: -74.0445 };

/** Like `05-05 10:00 +120`. */
function shown({ takenAt, utcOffsetMinutes }) {
  const clock = formatClock(shownClock({ takenAt: Date.parse(takenAt), utcOffsetMinutes }));
  return `${clock.slice(5, 10)} ${clock.slice(11, 16)} ${utcOffsetMinutes}`;
}

async function newTrail(fields = {}) {
  const layers = await createLayers(mara, fields);
  const path = `/trails/${layers.trail.id}`;
  const idsOf = (photos: { id: string }[]) => photos.map(({ id }) => id);
  return {
    ...layers,
    path,
    add: (meta = {}, by = mara) => uploadPhoto(by, layers.album.id, meta),
    times: async () => (await mara.all(`${path}/photos`)).map(shown),
    correct: (photos: { id: string }[], correction: object, by = mara) =>
      by.send('POST', `${path}/corrections`, { photoIds: idsOf(photos), correction }),
    remove: (photos: { id: string }[], by = mara) =>
      by.send('POST', `${path}/photo-deletions`, { photoIds: idsOf(photos) }),
  };
}

async function sharedTrail() {
  const trail = await newTrail({ visibility: 'public' });
  await addCoEditor(mara, ken, trail.album.id);
  return trail;
}

const read = (photo: { id: string }, by: TestUser = mara) => by.get(`/photos/${photo.id}`);

test('each layer lists its own photos in timeline order, page after page', async () => {
  const { path, subTrail, album, add } = await newTrail();
  const elsewhere = await mara.post(`${path}/sub-trails`, { title: 'Day 2' });
  const apart = await mara.post(`/sub-trails/${elsewhere.id}/albums`, { title: 'Town' });
  const old = await uploadPhoto(mara, apart.id, { localTime: '1961-01-01T00:00:00' });
  const first = await add({ localTime: '2026-05-05T08:00:00' });
  const row = await server.ctx.db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', first.id)
    .executeTakeFirstOrThrow();
  const ids = Array.from({ length: 120 }, (_, index) => `copy${String(index).padStart(8, '0')}`);
  const copies = ids.map((id) => ({ ...row, id, clientId: id, createdAt: row.createdAt + 1 }));
  await server.ctx.db.insertInto('photos').values(copies.reverse()).execute();

  const listed = async (layer: string) => (await mara.all(`${layer}/photos`)).map(({ id }) => id);
  expect(await listed(path)).toEqual([old.id, first.id, ...ids]);
  expect(await listed(`/sub-trails/${subTrail.id}`)).toEqual([first.id, ...ids]);
  expect(await listed(`/albums/${album.id}`)).toEqual([first.id, ...ids]);
  expect(await listed(`/albums/${apart.id}`)).toEqual([old.id]);
});

test('a later phone photo settles the camera photo beside it, and the dates follow', async () => {
  const { path, trail, add, times } = await newTrail();
  const camera = { localTime: '2026-05-05T10:00:00', deviceZone: 'America/Denver' };
  await add(camera);
  expect(await times()).toEqual(['05-05 10:00 -360']);
  const phone = await add({ localTime: '2026-05-05T10:05:00', ...TOKYO });
  expect(await times()).toEqual(['05-05 10:00 540', '05-05 10:05 540']);
  expect(await mara.get(path)).toMatchObject({
    startAt: '2026-05-05T01:00:00.000Z',
    startOffsetMinutes: 540,
  });
  const [preview] = await previewTimes(server.ctx, { trailId: trail.id, uploaderId: mara.id }, [
    camera,
  ]);
  expect(preview.utcOffsetMinutes).toBe(540);
  await mara.delete(`/photos/${phone.id}`);
  expect(await times()).toEqual(['05-05 10:00 -360']);
});

test('after any uploads, corrections and deletions, stored times equal those of the whole trail', async () => {
  const time = fc
    .integer({ min: 0, max: 16 })
    .map((step) => Date.UTC(2026, 4, 1) + step * 6 * HOUR);
  const position = fc.constantFrom(AREZZO, TOKYO, NEW_YORK);
  const upload = fc.record({
    meta: fc.record({
      localTime: fc.option(time.map(formatClock)),
      offsetMinutes: fc.option(fc.constantFrom(-240, 120, 480), { freq: 2 }),
      fileDate: time.map((at) => new Date(at).toISOString()),
      deviceZone: fc.constant('America/Denver'),
    }),
    at: fc.option(position, { freq: 2 }),
  });
  const change = fc.record({
    target: fc.nat(),
    correction: fc.oneof(
      fc
        .constantFrom(-72, -6, 30)
        .map((hours) => ({ action: 'shift', milliseconds: hours * HOUR })),
      position.map((at) => ({ action: 'setPlace', ...at })),
      fc.constant({ action: 'setZone', zone: 'Asia/Kolkata', keep: 'clock' }),
      fc
        .constantFrom('removePlace', 'undoTime', 'undoPlace', 'delete')
        .map((action) => ({ action })),
    ),
  });

  const steps = fc.array(fc.oneof(upload, change), { minLength: 24, maxLength: 24 });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { trail, add, correct, remove } = await newTrail();
      let rows = [];
      for (const step of sequence) {
        const targets = rows.slice(step.target % rows.length).slice(0, 2);
        if (step.meta) await add({ ...step.meta, ...step.at });
        else if (rows.length === 0) continue;
        else if (step.correction.action === 'delete')
          expect((await remove(targets)).status).toBe(204);
        else expect((await correct(targets, step.correction)).status).toBe(200);

        rows = await server.ctx.db
          .selectFrom('photos')
          .selectAll()
          .where('trailId', '=', trail.id)
          .orderBy('createdAt')
          .execute();
        const whole = resolveTimes(rows.map((row) => timedOf(server.ctx, row)));
        expect(rows).toMatchObject(
          whole.map(({ takenAt, utcOffsetMinutes, timeSource, links }) => ({
            takenAt,
            utcOffsetMinutes,
            timeSource,
            ...links,
          })),
        );
      }
    }),
    { seed: 5, numRuns: 6, endOnFailure: true },
  );
});

describe('editing one photo', () => {
  test('sets caption, time and place, and each correction can be undone', async () => {
    const { path, add, correct } = await newTrail();
    const photo = await add({ localTime: '2026-05-05T10:00:00', ...AREZZO });
    const edit = (body: object) => mara.patch(`/photos/${photo.id}`, body);

    expect(await edit({ caption: ' Coffee ' })).toMatchObject({
      caption: 'Coffee',
      timeSource: 'exif',
    });
    expect(shown(await edit({ localTime: '2026-01-05T09:00:00' }))).toBe('01-05 09:00 60');
    expect(shown(await edit({ takenAt: '2026-06-01T12:00:00-03:00' }))).toBe('06-01 12:00 -180');
    await correct([photo], { action: 'undoTime' });
    expect(await edit({ takenAt: '2026-06-01T12:00:00Z', ...TOKYO })).toMatchObject({
      takenAt: '2026-06-01T12:00:00.000Z',
      utcOffsetMinutes: 540,
      timeSource: 'manual',
      country: 'Japan',
      canUndoPlace: true,
    });
    expect((await mara.get(path)).startAt).toBe('2026-06-01T12:00:00.000Z');

    for (const action of ['undoTime', 'undoTime', 'undoPlace']) await correct([photo], { action });
    expect(await read(photo)).toMatchObject({
      ...photo,
      caption: 'Coffee',
      canUndoPlace: false,
    });
    expect((await correct([photo], { action: 'undoTime' })).body.photoIds).toEqual([]);
  });

  test("removing the place erases the camera's position too", async () => {
    const { add } = await newTrail();
    const { id } = await add(AREZZO);
    await mara.patch(`/photos/${id}`, TOKYO);
    expect(await mara.patch(`/photos/${id}`, { lat: null, lng: null })).toMatchObject({
      lat: null,
      placeName: null,
      canUndoPlace: false,
    });
    const row = await server.ctx.db.selectFrom('photos').selectAll().where('id', '=', id).execute();
    expect(JSON.stringify(row)).not.toMatch(/43\.46|35\.68|Arezzo|Japan/);
  });

  test.each([
    { caption: 'x'.repeat(501) },
    { takenAt: 'yesterday' },
    { takenAt: '0001-01-01T00:00:00Z' },
    { localTime: '2026-02-30T10:00:00' },
    { lat: 10 },
    { lat: 10, lng: null },
    { lat: 91, lng: 0 },
    { lat: 0, lng: 0 },
  ])('refuses bad input %#, and changes nothing', async (body) => {
    const photo = await (await newTrail()).add(AREZZO);
    expect(
      (await mara.send('PATCH', `/photos/${photo.id}`, { caption: 'Lost', ...body })).status,
    ).toBe(400);
    expect(await read(photo)).toMatchObject(photo);
  });
});

describe('a selection', () => {
  test('is shifted and put in another zone, all or none', async () => {
    const { add, correct, times } = await newTrail();
    const photos = [
      await add({ localTime: '1900-05-05T10:00:00', offsetMinutes: 120 }),
      await add({ localTime: '2026-05-05T23:00:00', offsetMinutes: 120 }),
    ];
    expect((await correct(photos, { action: 'shift', milliseconds: -1e6 * HOUR })).status).toBe(
      400,
    );
    await correct(photos, { action: 'shift', milliseconds: 1.5 * HOUR });
    expect(await times()).toEqual(['05-05 11:30 120', '05-06 00:30 120']);
    await correct(photos, { action: 'setZone', zone: 'UTC+5:30', keep: 'instant' });
    expect(await times()).toEqual(['05-05 15:00 330', '05-06 04:00 330']);
    const {
      items: [kyoto],
    } = await mara.get('/time-zones?q=Kyoto&at=2026-05-05T10:00:00Z');
    expect(kyoto).toMatchObject({ zone: 'Asia/Tokyo', offsetMinutes: 540 });
    await correct(photos, { action: 'setZone', zone: kyoto.zone, keep: 'clock' });
    expect(await times()).toEqual(['05-05 15:00 540', '05-06 04:00 540']);
  });

  test("reaches no one else's photo and no other trail's, and tells a co-editor what they lost", async () => {
    const { path, trail, add, correct, remove } = await sharedTrail();
    const [hers, his, foreign] = [await add(), await add({}, ken), await (await newTrail()).add()];
    expect((await correct([his, hers], { action: 'setPlace', ...TOKYO }, ken)).status).toBe(403);
    expect((await remove([his, hers], ken)).status).toBe(403);
    expect((await remove([hers, foreign])).status).toBe(404);
    expect(await read(his)).toMatchObject({ lat: null });

    await remove([hers, his]);
    expect(await mara.get(path)).toMatchObject({ photoCount: 0, startAt: null, cover: null });
    expect((await ken.get('/notifications')).items[0]).toMatchObject({
      type: 'photosDeleted',
      actorId: mara.id,
      targetId: trail.id,
    });
  });

  test('of chat photos is dated from file names, and the rest from the album', async () => {
    const { path, add, correct, times } = await newTrail();
    await add({ localTime: '2026-05-05T21:00:00', ...AREZZO });
    const chat = [
      await add({ fileDate: '2026-05-09T10:00:00Z', nameTime: '2026-05-04' }),
      await add({ fileDate: '2026-05-11T10:00:00Z' }),
    ];
    expect(await mara.get(`${path}/photo-hints`)).toMatchObject({
      undatedIds: { length: 2 },
      namedCount: 1,
    });
    await correct(chat, { action: 'dateFromNames' });
    expect(await mara.get(`${path}/photo-hints`)).toMatchObject({
      undatedIds: [chat[1].id],
      namedCount: 0,
    });
    await correct(chat.slice(0, 1), { action: 'undoTime' });
    await correct(chat, { action: 'dateFromAlbum' });
    expect(await times()).toEqual(['05-05 21:00 120', '05-05 21:00 120', '05-05 21:00 120']);
  });

  test('with blanked positions is pointed out to those who can edit it, until it has a place', async () => {
    const { path, album, add, correct } = await sharedTrail();
    const photo = await add({ placeBlanked: true });
    const blanked = async (user: TestUser) =>
      (await user.get(`${path}/photo-hints?albumId=${album.id}`)).blankedIds;
    expect([await blanked(mara), await blanked(ken)]).toEqual([[photo.id], []]);
    await correct([photo], { action: 'setEachPlace', positions: [AREZZO] });
    expect([await blanked(mara), (await read(photo)).placeName]).toEqual([[], 'Arezzo']);
  });
});

test("matching a camera's clock moves its photos, later ones too, and not another person's", async () => {
  const { path, add, times } = await sharedTrail();
  const shoot = (time: string, by = mara) =>
    add({ localTime: `2026-05-05T${time}:00`, camera: 'Canon' }, by);
  const phone = await add({ localTime: '2026-05-05T15:00:00', camera: 'Pixel', ...NEW_YORK });
  const [together, later] = [await shoot('21:03'), await shoot('22:03')];
  await shoot('23:00', ken);
  const match = `/photos/${together.id}/camera/match`;
  expect((await mara.get(`${path}/photo-hints`)).unzonedCameras).toHaveLength(2);
  expect((await mara.send('PUT', match, { referenceId: later.id })).status).toBe(400);
  expect(
    (await mara.send('PUT', match, { referenceId: (await (await newTrail()).add()).id })).status,
  ).toBe(404);

  await mara.put(match, { referenceId: phone.id });
  await shoot('23:03');
  expect(await times()).toEqual(
    ['15:00', '15:00', '16:00', '17:00', '23:00'].map((time) => `05-05 ${time} -240`),
  );
  expect(await mara.get(`/photos/${later.id}/camera`)).toMatchObject({
    matched: true,
    photoIds: { length: 3 },
  });
  expect((await mara.get(`${path}/photo-hints`)).unzonedCameras).toHaveLength(1);

  await mara.delete(match);
  await shoot('23:30');
  expect(await times()).toEqual(
    ['15:00', '21:03', '22:03', '23:00', '23:03', '23:30'].map((time) => `05-05 ${time} -240`),
  );
});

test("a stranger's correction or deletion is refused before any transaction", async () => {
  const { add, correct, remove } = await sharedTrail();
  const photos = [await add(AREZZO)];
  await server.runJobs();
  const transaction = vi.spyOn(server.ctx.db, 'transaction');
  expect((await correct(photos, { action: 'removePlace' }, stranger)).status).toBe(403);
  expect((await remove(photos, stranger)).status).toBe(403);
  expect(transaction).not.toHaveBeenCalled();
  await remove(photos);
  expect(transaction).toHaveBeenCalled();
  transaction.mockRestore();
});

test('a deletion can pass over photos that are gone, and still takes none from another trail', async () => {
  const { path, add, remove } = await newTrail();
  const [gone, left, elsewhere] = [await add(), await add(), await (await newTrail()).add()];
  await remove([gone]);
  expect((await remove([gone, left])).status).toBe(404);
  const photoIds = [gone.id, left.id, elsewhere.id];
  await mara.post(`${path}/photo-deletions`, { photoIds, skipMissing: true });
  expect(await mara.all(`${path}/photos`)).toEqual([]);
  expect(await read(elsewhere)).toMatchObject({ id: elsewhere.id });
});

describe("a hidden photo's true position is only for its uploader", () => {
  async function expectConcealed(path: string, photo: { id: string }) {
    for (const viewer of [mara, stranger]) {
      const answers = [await read(photo, viewer), await viewer.get(`${path}/photos`)];
      expect(answers[0]).toMatchObject({ placeHidden: true, placeName: 'Arezzo' });
      expect(JSON.stringify(answers)).not.toContain(String(AREZZO.lat));
    }
    expect(await read(photo, ken)).toMatchObject({ ...AREZZO, placeHidden: true });
  }

  test('whatever the owner does to it', async () => {
    const { path, add, correct } = await sharedTrail();
    const photo = await add(AREZZO, ken);
    await correct([photo], { action: 'hidePlace' }, ken);
    expect((await correct([photo], { action: 'revealPlace' })).status).toBe(403);
    expect((await mara.patch(`/photos/${photo.id}`, { caption: 'Hm' })).lat).not.toBe(AREZZO.lat);
    await correct([photo], { action: 'setPlace', ...TOKYO });
    await correct([photo], { action: 'revealPlace' }, ken);
    expect(await read(photo, stranger)).toMatchObject({ ...TOKYO, placeHidden: false });
    await correct([photo], { action: 'undoPlace' });
    await expectConcealed(path, photo);
  });

  test.each(['shift', 'delete'])(
    'when the owner would %s the photos that mark a home',
    async (how) => {
      const { path, add, correct, remove } = await sharedTrail();
      const home = [];
      for (const month of [1, 2, 3, 4, 5])
        home.push(await add({ localTime: `2026-0${month}-01T10:00:00`, ...AREZZO }, ken));
      await expectConcealed(path, home[0]);
      if (how === 'delete') await remove(home.slice(1));
      else await correct([home[1]], { action: 'shift', milliseconds: -31 * 24 * HOUR });
      await expectConcealed(path, home[0]);
    },
  );

  test('when its uploader has moved it', async () => {
    const { add, correct } = await sharedTrail();
    const photo = await add(NEW_YORK, ken);
    await ken.patch(`/photos/${photo.id}`, TOKYO);
    await correct([photo], { action: 'undoPlace' });
    expect(await read(photo)).toMatchObject({ ...TOKYO, canUndoPlace: false });
  });
});
