import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { limits, MINUTE, pictureSizes } from '@travel-memory/core';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addCoEditor, createLayers, plainJpeg, uploadForm, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile({ env: { ACCOUNT_QUOTA_GB: '0.001' } });
const mara = await server.signUp('Mara');
afterEach(() => vi.restoreAllMocks());

const SECRET = 'Twelve Secret Street';
const canvas = (width: number, height: number, background = '#3b82a8') =>
  sharp({ create: { width, height, channels: 4, background } });
const noise = (side: number) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
const bytesOf = (photo: { id: string }, size: string) => mara.get(`/photos/${photo.id}/${size}`);
const pixelAt = async (image: Buffer, left: number, top: number) => [
  ...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const near = (...channels: number[]) => channels.map((value) => expect.closeTo(value, -1.7));

async function filesOf(user: { id: string }) {
  await server.runJobs();
  const keys = [];
  for await (const key of server.ctx.files.list()) if (key.startsWith(user.id)) keys.push(key);
  return keys;
}

describe('what is stored', async () => {
  const { album } = await createLayers(mara);
  const store = (image: Buffer) => uploadPhoto(mara, album.id, {}, image);

  test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
    'a %s keeps no metadata at any size',
    async (format) => {
      const tagged = await canvas(96, 64)
        .withExif({ IFD0: { ImageDescription: SECRET } })
        .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`)
        .toFormat(format)
        .toBuffer();
      const photo = await store(tagged);
      for (const size of pictureSizes) {
        const bytes = await bytesOf(photo, size);
        const { exif, xmp, ...header } = await sharp(bytes).metadata();
        expect([header.format, header.width, exif, xmp]).toEqual([
          'jpeg',
          96,
          undefined,
          undefined,
        ]);
      }
    },
  );

  test.each([false, true])(
    'a JPEG loses its comments and appended video, and is not compressed again (progressive: %s)',
    async (progressive) => {
      const plain = await noise(64).jpeg({ progressive, quality: 60 }).toBuffer();
      const segment = (marker: number) =>
        Buffer.from([0xff, marker, 0, SECRET.length + 2, ...Buffer.from(SECRET)]);
      const [comment, iptc] = [segment(0xfe), segment(0xed)];
      const photo = await store(
        Buffer.concat([
          plain.subarray(0, 2),
          iptc,
          plain.subarray(2, -2),
          comment,
          plain.subarray(-2),
          Buffer.from(`ftypmp42${SECRET}`),
        ]),
      );
      expect(await bytesOf(photo, 'image')).toEqual(plain);
      expect(await bytesOf(photo, 'thumb')).toEqual(plain);
    },
  );

  test.each([
    [1, 5, 5],
    [2, 54, 5],
    [3, 54, 34],
    [4, 5, 34],
    [5, 5, 5],
    [6, 34, 5],
    [7, 34, 54],
    [8, 5, 54],
  ])('orientation %i comes out upright', async (orientation, x, y) => {
    const corner = { input: await canvas(20, 20, '#ff0000').png().toBuffer(), top: 0, left: 0 };
    const photo = await store(
      await canvas(60, 40).composite([corner]).withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([photo.width, photo.height]).toEqual(orientation > 4 ? [40, 60] : [60, 40]);
    expect(await pixelAt(await bytesOf(photo, 'thumb'), x, y)).toEqual(near(255, 0, 0));
  });

  test('large images are shrunk, and tiny ones left as they are', async () => {
    const panorama = await store(await plainJpeg(12_000, 400));
    const widths = pictureSizes.map(
      async (size) => (await sharp(await bytesOf(panorama, size)).metadata()).width,
    );
    expect(await Promise.all(widths)).toEqual([400, 1080, 2048]);
    expect(panorama).toMatchObject({ width: 2048, height: 68 });
    expect(await store(await plainJpeg(1, 1))).toMatchObject({ width: 1, height: 1 });
    expect(await store(await plainJpeg(9000, 1))).toMatchObject({ width: 2048, height: 1 });
  });

  test('transparency turns white, and grey and CMYK keep their colour', async () => {
    const clear = await store(await canvas(8, 8, '#00000000').webp().toBuffer());
    const grey = await store(await canvas(8, 8, '#808080').toColourspace('b-w').jpeg().toBuffer());
    const print = await store(
      await canvas(8, 8, '#e02020').toColourspace('cmyk').jpeg().toBuffer(),
    );
    expect([clear.color, grey.color]).toEqual(['#ffffff', '#808080']);
    expect(await pixelAt(await bytesOf(print, 'image'), 4, 4)).toEqual(near(224, 32, 32));
  });

  test('a colourful landscape beats a dark shot and a screenshot as the cover', async () => {
    const { album } = await createLayers(mara);
    await uploadPhoto(mara, album.id, {}, await plainJpeg(300, 200, '#050505'));
    const view = await uploadPhoto(mara, album.id, {}, await plainJpeg(300, 200, '#3b82a8'));
    await uploadPhoto(mara, album.id, {}, await plainJpeg(200, 430, '#fafafa'));
    expect((await mara.get(`/albums/${album.id}`)).coverPhotoId).toBe(view.id);
  });

  test('a kept copy is never shared, and is confirmed only while its reader has access', async () => {
    const ken = await server.signUp('Ken');
    const { trail, album } = await createLayers(mara, { visibility: 'public' });
    const path = `/photos/${(await uploadPhoto(mara, album.id)).id}/thumb`;
    const { headers } = await ken.send('GET', path);
    expect(headers.get('cache-control')).toBe('private, no-cache');
    const again = () => ken.send('GET', path, undefined, { 'if-none-match': headers.get('etag') });
    expect((await again()).status).toBe(304);
    await mara.patch(`/trails/${trail.id}`, { visibility: 'private' });
    expect((await again()).status).toBe(404);
  });
});

describe('a refusal has its own reason and leaves nothing behind', async () => {
  const user = await server.signUp('Refused');
  const { trail, album } = await createLayers(user);
  const good = await plainJpeg();
  const cut = async (format: 'jpeg' | 'png' | 'webp') => {
    const whole = await noise(200).toFormat(format).toBuffer();
    return whole.subarray(0, whole.length * 0.9);
  };
  const vast = await canvas(8, 8).png().toBuffer();
  vast.writeUInt32BE(30_000, 16);
  vast.writeUInt32BE(30_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  async function expectRefusal(body: unknown, status: number, code: string) {
    const answer = await user.send('POST', `/albums/${album.id}/photos`, body);
    expect([answer.status, answer.body.error?.code]).toEqual([status, code]);
    expect(await filesOf(user)).toEqual([]);
    expect((await user.get(`/trails/${trail.id}`)).photoCount).toBe(0);
  }

  test.each(
    [
      ['an SVG', svg, good, 415, 'not_an_image'],
      ['an SVG thumbnail', good, svg, 415, 'not_an_image'],
      ['a web page', Buffer.from('<html><script></script>'), good, 415, 'not_an_image'],
      ['an empty file', Buffer.alloc(0), good, 415, 'not_an_image'],
      ['a video', Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom'), good, 415, 'video'],
      ['a HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), good, 415, 'unsupported_image'],
      ['a cut JPEG', await cut('jpeg'), good, 422, 'damaged_image'],
      ['a cut PNG', await cut('png'), good, 422, 'damaged_image'],
      ['a cut WebP', await cut('webp'), good, 422, 'damaged_image'],
      ['900 megapixels', vast, good, 422, 'too_many_pixels'],
      ['a byte over 25 MB', Buffer.concat([good], limits.fileBytes + 1), good, 413, 'too_large'],
      [
        'more than the account has room for',
        await noise(1500).jpeg().toBuffer(),
        good,
        403,
        'storage_full',
      ],
    ].map(([name, image, thumb, status, code]) => ({ name, image, thumb, status, code })),
  )('$name', async ({ image, thumb, status, code }) =>
    expectRefusal(await uploadForm({}, image, thumb), status, code),
  );

  test('a malformed request', async () => {
    const [noImage, badMeta] = [await uploadForm(), await uploadForm()];
    noImage.delete('image');
    badMeta.set('meta', '{');
    await expectRefusal(noImage, 400, 'invalid');
    await expectRefusal(badMeta, 400, 'invalid');
    await expectRefusal(await uploadForm({ clientId: '' }), 400, 'invalid');
    await expectRefusal({ image: 'text' }, 400, 'bad_request');
  });

  test('a disk that fills between the two files', async () => {
    vi.spyOn(server.ctx.files, 'put').mockRejectedValueOnce(
      Object.assign(new Error('full'), { code: 'ENOSPC' }),
    );
    await expectRefusal(await uploadForm(), 507, 'disk_full');
  });

  test('co-editing that ends while the files are being written', async () => {
    const { album } = await createLayers(mara, { visibility: 'public' });
    await addCoEditor(mara, user, album.id);
    vi.spyOn(server.ctx.files, 'put').mockImplementationOnce(async () => {
      await server.ctx.db.deleteFrom('albumEditors').where('userId', '=', user.id).execute();
    });
    expect((await user.send('POST', `/albums/${album.id}/photos`, await uploadForm())).status).toBe(
      403,
    );
    expect(await filesOf(user)).toEqual([]);
  });
});

test('repeats answer with the first photo, also when they race', async () => {
  const user = await server.signUp('Twice');
  const [{ trail, album }, other] = [await createLayers(user), await createLayers(user)];
  const race = (meta: object) =>
    Promise.all([1, 2, 3, 4].map(() => uploadPhoto(user, album.id, meta)));
  const sha256 = 'ab'.repeat(32);
  for (const [meta, repeat] of [
    [{ clientId: 'once' }, 'retry'],
    [{ sha256 }, 'duplicate'],
  ] as const) {
    const answers = await race(meta);
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(answers.map((answer) => answer.repeat).sort()).toEqual([
      repeat,
      repeat,
      repeat,
      undefined,
    ]);
  }
  expect((await user.get(`/trails/${trail.id}`)).photoCount).toBe(2);
  expect(await filesOf(user)).toHaveLength(4);
  expect((await uploadPhoto(user, other.album.id, { sha256 })).repeat).toBeUndefined();
});

test('meta may be a file part, the thumbnail may be left out, and nonsense counts as absent', async () => {
  const { album } = await createLayers(mara);
  const form = await uploadForm();
  const meta = {
    clientId: 'blob',
    localTime: '0000-00-00T00:00:00',
    fileDate: 'x',
    deviceZone: 'Nowhere',
    lat: 0,
    lng: 0,
  };
  form.set('meta', new Blob([JSON.stringify(meta)], { type: 'application/json' }));
  form.delete('thumb');
  const photo = await mara.post(`/albums/${album.id}/photos`, form);
  expect(photo).toMatchObject({
    timeSource: 'upload',
    takenAt: photo.createdAt,
    utcOffsetMinutes: 0,
    lat: null,
  });
  expect((await sharp(await bytesOf(photo, 'thumb')).metadata()).width).toBe(64);
});

test('deleting a photo removes every size and gives the storage back', async () => {
  const user = await server.signUp('Tidy');
  const photo = await uploadPhoto(user, (await createLayers(user)).album.id);
  await user.get(`/photos/${photo.id}/card`);
  expect(await filesOf(user)).toHaveLength(3);
  await user.delete(`/photos/${photo.id}`);
  expect(await filesOf(user)).toEqual([]);
  const account = server.ctx.db.selectFrom('users').select('storedBytes').where('id', '=', user.id);
  expect(await account.execute()).toEqual([{ storedBytes: 0 }]);
});

test('a place that could not be named is named by a later job', async () => {
  const { album } = await createLayers(mara);
  vi.spyOn(server.ctx.places, 'name').mockImplementationOnce(() => {
    throw new Error('unreadable');
  });
  const photo = await uploadPhoto(mara, album.id, { lat: 43.4674, lng: 11.8851 });
  expect(photo).toMatchObject({ lat: 43.4674, placeName: null });
  server.advanceClock(MINUTE);
  await server.runJobs();
  expect(await mara.get(`/photos/${photo.id}`)).toMatchObject({
    placeName: 'Arezzo',
    country: 'Italy',
  });
});
