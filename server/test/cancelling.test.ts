import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadForm, uploadPhoto, type TestUser } from './support';
import { filesOf } from './support/reshaping';
import { serverForFile } from './support/suite';

const server = await serverForFile();

const CANCELLED = { status: 409, body: { error: { code: 'cancelled' } } };
const cancel = (user: TestUser, ...clientIds: string[]) =>
  user.post('/cancellations', { clientIds });

async function scene() {
  const mara = await server.signUp('Mara');
  const { trail, subTrail, album } = await createLayers(mara);
  const upload = async (clientId: string) =>
    mara.send('POST', `/albums/${album.id}/photos`, await uploadForm({ clientId }));
  return {
    mara,
    trail,
    subTrail,
    album,
    upload,
    photos: () => mara.all(`/trails/${trail.id}/photos`),
  };
}

describe('a cancelled upload', () => {
  test('is absent, whether it came before, with or after its cancellation', async () => {
    const { mara, trail, upload, photos } = await scene();
    await upload('before');
    await cancel(mara, 'before', 'after');
    await cancel(mara, 'before');
    expect(await upload('after')).toMatchObject(CANCELLED);
    expect(await upload('before')).toMatchObject(CANCELLED);
    const racing = Array.from({ length: 8 }, () => randomUUID());
    await Promise.all([
      ...racing.map(upload),
      racing.reduce((earlier, id) => earlier.then(() => cancel(mara, id)), Promise.resolve()),
    ]);

    expect(await photos()).toEqual([]);
    expect(await mara.get(`/trails/${trail.id}`)).toMatchObject({ photoCount: 0, cover: null });
    expect(await filesOf(server, mara)).toEqual([]);
  });

  test('leaves the earlier photo that it duplicated, and other people’s', async () => {
    const { mara, album, photos } = await scene();
    const ken = await server.signUp('Ken');
    await addCoEditor(mara, ken, album.id);
    const sha256 = 'a'.repeat(64);
    await uploadPhoto(mara, album.id, { clientId: 'first', sha256 });
    await uploadPhoto(ken, album.id, { clientId: 'second' });
    const repeat = await uploadPhoto(mara, album.id, { clientId: 'second', sha256 });
    expect(repeat.repeat).toBe('duplicate');

    await cancel(mara, 'second', 'third');
    await uploadPhoto(ken, album.id, { clientId: 'third' });
    expect(await photos()).toHaveLength(3);
  });
});

describe.each(['/trails', '/filing/trails'])('a trail from %s', (path) => {
  const clocks = [{ camera: 'X100', aheadOfUtc: 0, utcOffsetMinutes: 60 }];
  const subTrails = [{ title: 'West', albums: [{ title: 'Genoa' }] }];
  const request = (clientId: string) => ({
    clientId,
    title: 'Liguria',
    visibility: 'public',
    ...(path !== '/trails' && { subTrails, clocks }),
  });

  test('is made once, and is gone when cancelled unless it has been changed', async () => {
    const mara = await server.signUp('Mara');
    const trails = () => mara.all(`/users/${mara.id}/trails`);
    await mara.post(path, request('kept'));
    await mara.patch(`/trails/${(await trails())[0].id}`, { title: 'In use' });
    await Promise.all([mara.post(path, request('lost')), mara.post(path, request('lost'))]);
    expect(await trails()).toHaveLength(2);

    await cancel(mara, 'kept', 'lost', 'late');
    expect(await mara.send('POST', path, request('late'))).toMatchObject(CANCELLED);
    expect(await trails()).toMatchObject([{ title: 'In use' }]);
  });
});

test('cancelled layers go unless they hold photos, and the rest close up', async () => {
  const { mara, trail, subTrail, album } = await scene();
  const path = `/trails/${trail.id}/layers`;
  const request = {
    clientId: 'lost',
    subTrails: [
      { title: 'Before', albums: [{ title: 'Empty' }] },
      { id: subTrail.id, albums: [{ title: 'Empty' }, { id: album.id }] },
      { title: 'After', albums: [{ title: 'Used' }] },
    ],
  };
  const { albumIds } = await mara.post(path, request);
  await uploadPhoto(mara, albumIds[2][0]);
  await mara.post(`${path}/cancel`, request);

  expect(await mara.send('POST', path, request)).toMatchObject(CANCELLED);
  const { subTrails, albums } = await mara.get(`/trails/${trail.id}/outline`);
  const placed = (layers) => layers.map(({ title, order }) => `${order} ${title}`).sort();
  expect(placed(subTrails)).toEqual(['0 Day 1', '1 After']);
  expect(placed(albums)).toEqual(['0 Beach', '0 Used']);
});
