// Large picks, which are read at once and copied later, and files that have to be picked again.

import type { Page } from '@playwright/test';
import { cameraJpeg, expect, pickFiles, test } from './support';

const VERNAZZA = { lat: 44.1351, lng: 9.684 };
const shot = (name: string, time: string) => cameraJpeg(name, { time, ...VERNAZZA });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('From photos takes any number, and names those that a closed tab had not copied', async ({
  server,
  open,
  context,
}) => {
  const page = await open(await server.signUp(), '/create');
  const files = await Promise.all(
    Array.from({ length: 60 }, (_, n) =>
      shot(`IMG_${n}.jpg`, `2026-05-05T08:${String(n).padStart(2, '0')}:00`),
    ),
  );
  // No picked file gets into storage, as when the device is full or the tab is closed too soon.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (job) {
      if (job.task !== 'resize') postMessage.call(this, job);
    };
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!(value instanceof File)) return put.call(this, value, key);
      this.transaction.abort();
    };
  });
  await pickFiles(button(page, 'From photos'), [...files, { ...files[0], name: 'twin.jpg' }]);
  await expect(button(page, 'Create trail and upload')).toBeEnabled();
  await expect(page.getByText('60 photos · 5 May 2026')).toBeVisible();

  const second = await context.newPage();
  await second.goto('/uploads');
  await expect(second.getByText('Not filed yet · 60')).toBeVisible();
  await page.close();
  await expect(second.getByText(/^IMG_0.jpg and 59 more were not copied/)).toBeVisible();

  await pickFiles(button(second, 'Retry IMG_0.jpg'), files);
  await expect(second.getByText('Not filed yet · 60')).toBeVisible();
  await expect(second.getByText('Failed')).toBeHidden();
});

test('the replacement of a file that was too large goes to the album of its own day', async ({
  server,
  open,
}) => {
  const owner = await server.signUp();
  const page = await open(owner, '/create');
  const [first, second, small] = await Promise.all([
    shot('a.jpg', '2026-05-05T08:00:00'),
    shot('b.jpg', '2026-05-06T08:00:00'),
    shot('c.jpg', '2026-05-06T08:05:00'),
  ]);
  const large = { ...small, buffer: Buffer.concat([small.buffer], 26 * 2 ** 20) };
  await pickFiles(button(page, 'From photos'), [first, second, large]);
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('2 photos added · 1 failed')).toBeVisible();

  await pickFiles(button(page, 'Retry c.jpg'), [small]);
  await button(page, 'Upload 1 photo').click();
  await expect(page.getByText('Larger than 25 MB')).toBeHidden();
  const [trail] = await owner.all(`/users/${owner.id}/trails`);
  const photos = () => owner.all(`/trails/${trail.id}/photos`);
  await expect.poll(photos).toHaveLength(3);
  const [a, b, c] = (await photos()).map(({ albumId }) => albumId);
  expect([c === a, c === b]).toEqual([false, true]);
});

test('Remove all takes back the trail of a Create that was never answered', async ({
  server,
  open,
  context,
}) => {
  const owner = await server.signUp();
  const trails = () => owner.all(`/users/${owner.id}/trails`);
  const page = await open(owner, '/create');
  await pickFiles(button(page, 'From photos'), [await shot('a.jpg', '2026-05-05T08:00:00')]);
  await expect(button(page, 'Create trail and upload')).toBeEnabled();
  await context.route('**/api/**', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.fulfill({ status: 503 });
  });
  await button(page, 'Create trail and upload').click();
  await expect.poll(trails).toHaveLength(1);
  await expect(page.getByRole('alert').first()).toBeVisible();
  await context.unrouteAll({ behavior: 'wait' });

  await page.goto('/uploads');
  await button(page, /^Remove all/).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect.poll(trails).toEqual([]);
});
