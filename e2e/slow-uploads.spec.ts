// Uploads on a slow line: thumbnails go first, and the images follow.

import { randomBytes } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';
import { createLayers, expect, pickFiles, test } from './support';

/** Noise, so that each image is far heavier than its thumbnail. */
const heavyShot = async (minute: number) => ({
  name: `IMG_${minute}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp(randomBytes(1200 * 900 * 3), {
    raw: { width: 1200, height: 900, channels: 3 },
  })
    .withExif({ IFD2: { DateTimeOriginal: `2026:05:05 08:1${minute}:00` } })
    .jpeg({ quality: 95 })
    .toBuffer(),
});

/** Every photo takes a moment, and no image that follows one gets through until it is let. */
async function slowLine(page: Page) {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  const holdUp = (method: string, wait: () => Promise<unknown>) => async (route: Route) => {
    if (route.request().method() === method) await wait();
    await route.fallback().catch(() => undefined);
  };
  const moment = () => new Promise((wake) => setTimeout(wake, 300));
  await page.route('**/api/albums/*/photos', holdUp('POST', moment));
  await page.route(
    '**/api/photos/*/image',
    holdUp('PUT', () => opened),
  );
  return open;
}

const add = (page: Page, files) =>
  pickFiles(page.getByRole('button', { name: 'Add photos' }), files);
const statusesOf = (photos: { status: string }[]) => photos.map(({ status }) => status);

test('a batch shows before its images are sent, and an open viewer turns sharp', async ({
  server,
  open,
  openElsewhere,
}) => {
  const [owner, reader] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { album } = await createLayers(owner, { visibility: 'public' });
  const photos = () => owner.all(`/albums/${album.id}/photos`);
  const page = await open(owner, `/albums/${album.id}`);
  const openLine = await slowLine(page);
  await add(page, await Promise.all([0, 1, 2, 3, 4].map(heavyShot)));
  await expect(page.getByText('Full size: 1 of 5')).toBeVisible();
  expect(statusesOf(await photos())).toEqual(Array(5).fill('uploading'));

  await page.getByRole('button', { name: 'Cancel IMG_0.jpg' }).click();
  await expect.poll(photos).toHaveLength(4);
  const [first, , , last] = await photos();
  await owner.delete(`/photos/${last.id}`);

  const other = await openElsewhere(reader, `/albums/${album.id}`);
  await other
    .getByRole('button', { name: /^Photo by/ })
    .first()
    .click();
  const sharpest = () =>
    other
      .getByTestId('photo-in-view')
      .locator(`img[src*="${first.id}"]`)
      .evaluateAll((images: HTMLImageElement[]) =>
        Math.max(...images.map((image) => image.naturalWidth)),
      );
  await expect(other.getByText('Full size is still uploading')).toBeVisible();
  await expect.poll(sharpest).toBe(400);

  openLine();
  await expect(page.getByText('3 photos added', { exact: true })).toBeVisible();
  expect(statusesOf(await photos())).toEqual(Array(3).fill('ready'));
  await expect.poll(sharpest).toBe(1200);
  await expect(other.getByText('Full size is still uploading')).toBeHidden();
});
