import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { cameraJpeg, createLayers, expect, pickFiles, signIn, test as base } from './support';

const UPLOADS = '**/api/albums/*/photos';

/** A signed-in owner, looking at an empty album. */
const test = base.extend({
  scene: async ({ server, open }, provide) => {
    const owner = await server.signUp('Mara');
    const { trail, album } = await createLayers(owner);
    const page = await open(owner, `/albums/${album.id}`);
    await provide({
      owner,
      trail,
      album,
      page,
      photos: () => owner.all(`/albums/${album.id}/photos`),
    });
  },
});

const add = (page: Page, files) =>
  pickFiles(page.getByRole('button', { name: 'Add photos' }), files);
const row = (page: Page, name: string) =>
  page.getByRole('listitem').filter({ hasText: name }).filter({ visible: true });
const file = (name: string, buffer: Buffer, mimeType = 'image/jpeg') => ({
  name,
  mimeType,
  buffer,
});
const shots = (count: number, day = '05') =>
  Promise.all(
    Array.from({ length: count }, (_, n) =>
      cameraJpeg(`IMG_${day}${n}.jpg`, {
        time: `2026-05-${day}T08:10:00`,
        width: 40 + n,
        height: 30,
      }),
    ),
  );

/** Blue, 128 by 96, with a red square at the top left. The HEIC fixture is the same picture. */
const redCorner = (background = 'blue') =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="128" height="96">
      <rect width="128" height="96" fill="${background}"/><rect width="48" height="48" fill="red"/></svg>`),
  );

/** Stored as a camera would store it, so that this orientation turns it upright. */
async function storedTurned(format, orientation: number) {
  const undo = orientation === 6 ? 8 : orientation === 8 ? 6 : orientation;
  const tagged = await redCorner().withMetadata({ orientation: undo }).tiff().toBuffer();
  const turned = await sharp(tagged).rotate().png().toBuffer();
  return sharp(turned).withMetadata({ orientation }).toFormat(format).toBuffer();
}

/** The top-left and bottom-right colours, each channel as 0 or 1. */
async function cornersOf(image: Buffer) {
  const { data } = await sharp(image)
    .resize(8, 8, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return [data.subarray(0, 3), data.subarray(-3)].map((pixel) =>
    [...pixel].map((value) => Math.round(value / 255)).join(''),
  );
}

test('acceptance 10: Offline upload', async ({ scene: { page, photos }, context }) => {
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeVisible();
  await context.setOffline(true);
  await add(page, await shots(2));
  await expect(page.getByText('Queued')).toHaveCount(2);
  await expect(page.getByRole('img', { name: /pending/ })).toHaveCount(2);
  expect(await photos()).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Ready', { exact: true })).toHaveCount(2);
  await expect(page.getByRole('img', { name: /pending/ })).toHaveCount(0);
  expect(await photos()).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
});

test('every format comes out upright, on white and with its time and place', async ({ scene }) => {
  const { page, owner, photos } = scene;
  const turned = ['jpeg', 'png', 'webp'].flatMap((format) =>
    [2, 3, 4, 5, 6, 7, 8].map(async (n) =>
      file(`${format}-${n}`, await storedTurned(format, n), ''),
    ),
  );
  const files = [
    ...(await Promise.all(turned)),
    file('avif.jpg', await storedTurned('avif', 6)),
    file('heic.jpg', await readFile(new URL('fixtures/red-corner.heic', import.meta.url))),
    file('clear.png', await redCorner('none').png().toBuffer()),
    file('panorama.jpg', await redCorner().resize(9000, 300, { fit: 'fill' }).jpeg().toBuffer()),
  ];
  await add(page, files);
  await expect(page.getByText(`${files.length} photos added`)).toBeVisible();

  const stored = await photos();
  const looks = await Promise.all(
    stored.map(async ({ id, width, height }) => {
      const corners = await cornersOf(await owner.get(`/photos/${id}/image`));
      return `${width}x${height} ${corners.join(' ')}`;
    }),
  );
  expect(looks.sort()).toEqual([
    ...Array(23).fill('128x96 100 001'),
    '128x96 100 111',
    '2048x68 100 001',
  ]);
  expect(stored.filter(({ timeSource }) => timeSource === 'exif')).toMatchObject([
    { takenAt: '2026-05-05T06:10:00.000Z', lat: 44.1, lng: 9.75, camera: 'Acme Phone' },
  ]);
});

test('each bad file gets its own reason and holds up nothing', async ({ scene }) => {
  const { page, photos } = scene;
  const [good] = await shots(1);
  const png = await redCorner().png().toBuffer();
  const absurd = Buffer.from(png);
  absurd.writeUInt32BE(40_000, 16);
  absurd.writeUInt32BE(40_000, 20);
  const bad = [
    [file('huge.jpg', Buffer.concat([good.buffer], 26 * 2 ** 20)), 'Larger than 25 MB'],
    [file('clip.mp4', Buffer.from('\0\0\0\x10ftypmp42\0\0\0\0'), 'video/mp4'), 'is a video'],
    [file('notes.txt', Buffer.from('Buy film'), 'text/plain'), 'not an image'],
    [file('loop.gif', await redCorner().gif().toBuffer()), 'Use JPEG, HEIC'],
    [file('cut.jpg', good.buffer.subarray(0, -20)), 'cut short'],
    [file('absurd.png', absurd), 'dimensions are too large'],
    [
      file('garbled.png', Buffer.from(png).fill(7, png.indexOf('IDAT') + 4, png.length - 16)),
      'damaged',
    ],
  ] as const;
  await add(page, [...bad.map(([each]) => each), good]);
  await expect(page.getByText('1 photo added · 7 failed')).toBeVisible();

  await page.getByRole('button', { name: 'See all 8' }).click();
  await expect(page.getByRole('heading', { name: 'Uploads' })).toBeVisible();
  for (const [{ name }, reason] of bad) await expect(row(page, name).last()).toContainText(reason);
  expect(await photos()).toHaveLength(1);
});

test('the queue outlives a reload, a second tab and a server restart', async ({
  scene,
  server,
  context,
}) => {
  const { page, album, photos } = scene;
  await context.route(UPLOADS, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.fallback(),
  );
  await add(page, await shots(6));
  await expect(row(page, 'IMG_050.jpg')).toBeVisible();
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  const second = await context.newPage();
  await second.goto(`/albums/${album.id}`);
  for (const tab of [page, second]) await expect(tab.getByText('Uploading 1 of 6')).toBeVisible();

  await server.stop();
  let answered = 0;
  await context.unroute(UPLOADS);
  context.on('response', (response) => {
    if (
      response.url().endsWith('/photos') &&
      response.request().method() === 'POST' &&
      response.ok()
    )
      answered++;
  });
  await server.start();
  for (const tab of [page, second]) await expect(tab.getByText('6 photos added')).toBeVisible();
  // They share one second, so only the order of sending can have kept their order.
  expect((await photos()).map(({ width }) => width)).toEqual([40, 41, 42, 43, 44, 45]);
  expect(answered).toBe(6);
});

test('an expired session keeps the queue, for its own account only', async ({
  scene,
  server,
  context,
}) => {
  const { page, owner, album, photos } = scene;
  const other = await server.signUp('Ken');
  await expect(page.getByRole('button', { name: 'Add photos' })).toBeVisible();
  await context.setOffline(true);
  await add(page, await shots(1));
  await expect(page.getByText('Queued')).toBeVisible();
  async function expire() {
    await server.ctx.db.deleteFrom('sessions').execute();
    await context.setOffline(false);
  }
  await expire();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();

  await signIn(page, '/uploads', other);
  await expect(page.getByText('Nothing is waiting to upload')).toBeVisible();
  await expire();
  await signIn(page, `/albums/${album.id}`, owner);
  await expect(page.getByText('1 photo added')).toBeVisible();
  await owner.renew();
  expect(await photos()).toHaveLength(1);
});

test('more than 50 is said, and the rest can follow at once', async ({
  scene: { page, photos },
}) => {
  await add(page, await shots(52));
  await expect(page.getByText('The first 50 were taken, and 2 are left over.')).toBeVisible();
  await page.getByRole('button', { name: 'Add 2 more' }).click();
  await expect(page.getByText('52 photos added')).toBeVisible({ timeout: 60_000 });
  expect(await photos()).toHaveLength(52);
});

test('an upload whose answer is lost is sent again, and stored once', async ({
  scene,
  context,
}) => {
  const { page, photos } = scene;
  // Playwright's own routes cannot send a form's files on, so the browser holds each answer instead.
  const session = await context.newCDPSession(page);
  const storedAtEachAnswer: number[] = [];
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    const lost =
      request.method === 'POST' && storedAtEachAnswer.push((await photos()).length) === 1;
    if (lost)
      await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    else await session.send('Fetch.continueRequest', { requestId });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/albums/*/photos', requestStage: 'Response' }],
  });
  await add(page, await shots(1));
  await expect(page.getByText('1 photo added')).toBeVisible();
  expect(storedAtEachAnswer).toEqual([1, 1]);
  expect(await photos()).toHaveLength(1);
});

test('a photo that the server already has is absent once cancelled, offline and over a reload', async ({
  scene: { page, photos },
  context,
}) => {
  const session = await context.newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') void session.send('Fetch.continueRequest', { requestId });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/albums/*/photos', requestStage: 'Response' }],
  });
  const [again, other] = [await shots(1), await shots(1, '06')];
  await add(page, [...again, ...other]);
  await expect.poll(photos).toHaveLength(2);
  const first = (await photos())[0].id;

  await context.route('**/api/cancellations', (route) => route.abort());
  await context.setOffline(true);
  for (const name of ['IMG_050.jpg', 'IMG_060.jpg'])
    await page.getByRole('button', { name: `Cancel ${name}` }).click();
  await add(page, again);
  await expect(page.getByText('Queued')).toBeVisible();
  await session.send('Fetch.disable');
  await context.setOffline(false);
  await page.reload();
  await expect(row(page, 'IMG_050.jpg')).toBeVisible();
  await context.unroute('**/api/cancellations');

  await expect(page.getByText('1 photo added')).toBeVisible();
  expect(await photos()).toMatchObject([{ takenAt: expect.stringContaining('2026-05-05') }]);
  expect((await photos())[0].id).not.toBe(first);
});

test('a photo shows its progress and can be cancelled, and a refused one retried', async ({
  scene: { page, photos },
}) => {
  const answers = [() => {}, (route) => route.fulfill({ status: 400 })];
  await page.route(UPLOADS, (route) => {
    const answer = route.request().method() === 'POST' && answers.shift();
    return answer ? answer(route) : route.fallback();
  });
  const [cancelled, refused] = await shots(2);
  await add(page, [cancelled]);
  await expect(page.getByRole('progressbar', { name: 'IMG_050.jpg' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel IMG_050.jpg' }).click();
  await add(page, [refused]);
  await expect(row(page, 'IMG_051.jpg')).toContainText('The server could not save it');
  await page.getByRole('button', { name: 'Retry IMG_051.jpg' }).click();
  await expect(page.getByText('1 photo added')).toBeVisible();
  expect(await photos()).toMatchObject([{ width: 41 }]);
});
