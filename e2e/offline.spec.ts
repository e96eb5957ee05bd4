import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Page } from '@playwright/test';
import { button, createLayers, expect, test, uploadPhoto, type TestServer } from './support';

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

test('what is saved shows at once on a line that hangs, and behind a proxy whose server is down', async ({
  open,
  context,
  server,
}) => {
  const { ken, photo, trail } = await publishTrail(server);
  const first = await open(await server.signUp('Mara'));
  await readTrail(first, photo.id);
  await first.close();
  await ken.patch(`/trails/${trail.id}`, { title: 'Coast fortnight' });
  await server.stop();

  let answer: RequestListener = () => undefined;
  const proxy = createServer((request, response) => answer(request, response));
  await once(proxy.listen(Number(new URL(server.url).port), '127.0.0.1'), 'listening');
  const page = await context.newPage();
  async function expectSavedFeed() {
    await page.goto('/');
    await expect(page.getByText('Coast week')).toBeVisible();
    await expect.poll(() => picturesShown(page, photo.id)).toBeGreaterThan(0);
  }
  try {
    await expectSavedFeed();
    answer = (_, response) => response.writeHead(502).end('Bad gateway');
    proxy.closeAllConnections();
    await expectSavedFeed();
    await expect(page.getByText('You are offline. Showing')).toBeVisible();
  } finally {
    proxy.close().closeAllConnections();
    await server.start();
  }
  await expect(page.getByText('Coast fortnight')).toBeVisible();
});

test('the map of an opened trail and a listed chat work offline, though neither was opened', async ({
  open,
  context,
  server,
}) => {
  const { ken, photo, trail, album } = await publishTrail(server);
  await uploadPhoto(ken, album.id, { localTime: '2026-05-06T09:00:00', lat: 43.548, lng: 10.31 });
  const mara = await server.signUp('Mara');
  const chat = await ken.post('/conversations', { userId: mara.id });
  for (const text of ['Meet at the harbour', 'At nine'])
    await ken.post(`/conversations/${chat.id}/messages`, { text });
  const first = await open(mara);
  await first.waitForFunction(() => navigator.serviceWorker.controller);
  await first.getByRole('link', { name: 'Open Coast week' }).click();
  await first.waitForResponse(/basemap\/world/);
  await expect.poll(async () => (await savedOn(first)).pictures).toContain(`${photo.id}/thumb`);
  await first.getByRole('tab', { name: 'Messages' }).click();
  await expect.poll(async () => (await savedOn(first)).answers).toContain('Meet at the harbour');
  await (await context.newCDPSession(first)).send('Network.clearBrowserCache');
  await first.close();
  await server.stop();
  await context.setOffline(true);

  const page = await context.newPage();
  const tiles: boolean[] = [];
  page.on('requestfinished', (request) => /basemap\/world/.test(request.url()) && tiles.push(true));
  page.on('requestfailed', (request) => /basemap\/world/.test(request.url()) && tiles.push(false));
  await page.goto(`/trails/${trail.id}?view=map`);
  await expect(page.locator('.leaflet-marker-icon').first()).toBeVisible();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  expect(new Set(tiles)).toEqual(new Set([true]));
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByText('At nine').click();
  await expect(page.getByText('Meet at the harbour')).toBeVisible();
  await expect(button(page, 'Send')).toBeVisible();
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

test('a saved album that was deleted meanwhile gives way to "not available"', async ({
  open,
  server,
}) => {
  const { ken, album } = await publishTrail(server);
  const page = await open(await server.signUp('Mara'), `/albums/${album.id}`);
  await expect.poll(async () => (await savedOn(page)).answers).toContain('"journey"');
  await page.goto('about:blank');
  await ken.delete(`/albums/${album.id}`);
  await page.goto(`/albums/${album.id}`);
  await expect(page.getByText(/not available/i)).toBeVisible();
  await expect
    .poll(async () => (await savedOn(page)).answers)
    .not.toContain(`["album","${album.id}"`);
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
