import type { Page } from '@playwright/test';
import { createLayers, expect, test, uploadPhoto, type TestServer } from './support';

test.use({ serviceWorkers: 'allow' });

async function publishTrail(server: TestServer) {
  const ken = await server.signUp('Ken');
  const layers = await createLayers(ken, { visibility: 'public' });
  const photo = await uploadPhoto(ken, layers.album.id, {
    localTime: '2026-05-05T08:10:00',
    lat: 44.135,
    lng: 9.684,
  });
  return { ken, photo, ...layers };
}

/** The saved answers, and the addresses of the saved pictures. */
const savedOn = (page: Page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('answers'));
    const files = await done(database.transaction('answers').objectStore('answers').getAll());
    const names = (await caches.keys()).filter((name) => name.startsWith('pictures'));
    const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
    return {
      answers: (await Promise.all(files.map((file) => file.text()))).join(),
      pictures: requests
        .flat()
        .map(({ url }) => url)
        .join(),
    };
  });

const picturesShown = (page: Page, photoId: string) =>
  page
    .locator(`img[src*="${photoId}"]:visible`)
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

async function readTrail(page: Page, photoId: string) {
  await expect.poll(async () => (await savedOn(page)).pictures).toContain(`${photoId}/card`);
  await page.getByRole('link', { name: 'Open Coast week' }).click();
  await expect(page.getByText('08:10').first()).toBeVisible();
  await expect
    .poll(() => savedOn(page))
    .toEqual({
      answers: expect.stringContaining('"journey"'),
      pictures: expect.stringMatching(/thumb/),
    });
}

test('after a cold start with no network, the feed and an opened trail are there', async ({
  open,
  context,
  server,
}) => {
  const { photo, trail } = await publishTrail(server);
  const first = await open(await server.signUp('Mara'));
  await expect(first.getByText('Coast week')).toBeVisible();
  await readTrail(first, photo.id);
  await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
  await first.close();
  await server.stop();
  await context.setOffline(true);

  const page = await context.newPage();
  await page.goto('/');
  await expect(page.getByText('You are offline. Showing')).toBeVisible();
  await expect.poll(() => picturesShown(page, photo.id)).toBeGreaterThan(0);
  await page.goto(`/trails/${trail.id}`);
  await expect(page.getByText('08:10').first()).toBeVisible();
  await expect.poll(() => picturesShown(page, photo.id)).toBeGreaterThan(0);
  await page.getByRole('button', { name: /^Like/ }).click();
  await expect(page.getByText('Try this again when you are connected')).toBeVisible();

  // A network with no server behind it is offline too, until the server is back.
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('You are offline. Showing').last()).toBeVisible();
  await expect(page.getByText('08:10').first()).toBeVisible();
  await server.start();
  await expect(page.getByText('You are offline. Showing')).toHaveCount(0);
});

test('trails that are no longer shared leave the device without being opened again', async ({
  open,
  server,
}) => {
  const { ken, photo, trail } = await publishTrail(server);
  const unopened = await createLayers(ken, { title: 'Only a card', visibility: 'public' });
  await uploadPhoto(ken, unopened.album.id);
  const page = await open(await server.signUp('Mara'));
  await expect(page.getByText('Coast week')).toBeVisible();
  await readTrail(page, photo.id);

  for (const { id } of [trail, unopened.trail])
    await ken.patch(`/trails/${id}`, { visibility: 'private' });
  await page.goto('/search');
  await expect
    .poll(() => savedOn(page))
    .toEqual({
      answers: expect.not.stringMatching(`${trail.id}|${photo.id}|${unopened.trail.id}`),
      pictures: '',
    });
});

test('signing out wipes what was saved', async ({ open, server }) => {
  const { photo } = await publishTrail(server);
  const page = await open(await server.signUp('Mara'));
  await expect(page.getByText('Coast week')).toBeVisible();
  await readTrail(page, photo.id);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => savedOn(page)).toEqual({ answers: '', pictures: '' });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Mara');
});

test('an opened trail has its pictures offline, also those that were never scrolled to', async ({
  open,
  context,
  server,
}) => {
  const { ken, trail, album } = await publishTrail(server);
  for (let day = 10; day < 22; day++)
    await uploadPhoto(ken, album.id, { localTime: `2026-05-${day}T08:00:00` });
  const later = await ken.post(`/trails/${trail.id}/sub-trails`, { title: 'June' });
  const hills = await ken.post(`/sub-trails/${later.id}/albums`, { title: 'Hills' });
  await uploadPhoto(ken, hills.id, { localTime: '2026-06-01T08:00:00' });
  await uploadPhoto(ken, hills.id, { localTime: '2026-06-02T08:00:00' });
  const page = await open(ken);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByRole('link', { name: 'Open Coast week' }).click();
  const thumbs = async () => (await savedOn(page)).pictures.match(/\/thumb/g)?.length;
  await expect.poll(thumbs).toBe(15);

  await server.stop();
  await context.setOffline(true);
  await page.getByRole('link', { name: /^June/ }).click();
  // The large sizes were never fetched, so the thumbnails stand in.
  const first = page.getByRole('button', { name: 'Photo at 08:00' }).first().locator('img');
  await expect
    .poll(() => first.evaluateAll((all) => all.some((img) => img.naturalWidth > 0)))
    .toBe(true);
});

test('the oldest pictures make way for new ones', async ({ open, server }) => {
  const { ken, photo } = await publishTrail(server);
  const page = await open(ken);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(async (id) => {
    const cache = await caches.open('pictures-image');
    for (let old = 0; old < 105; old++)
      await cache.put(`/api/photos/old${old}/image`, new Response());
    await fetch(`/api/photos/${id}/image`);
  }, photo.id);

  const images = async () => (await savedOn(page)).pictures.match(/[\w-]+(?=\/image)/g);
  const newest = Array.from({ length: 99 }, (_, index) => `old${index + 6}`);
  await expect.poll(images).toEqual([...newest, photo.id]);
});
