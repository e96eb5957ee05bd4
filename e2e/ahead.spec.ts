// What the app fetches before it is asked to, and what it then need not fetch again.

import type { Page, Route } from '@playwright/test';
import { createLayers, expect, test, uploadPhoto, type TestServer } from './support';

/** A photo a day, so that most are far below the first screen. */
async function publishTrail(server: TestServer, count: number) {
  const ken = await server.signUp('Ken');
  const layers = await createLayers(ken, { visibility: 'public' });
  const photos = [];
  for (let day = 10; day < 10 + count; day++) {
    const meta = { localTime: `2026-05-${day}T08:00:00`, lat: 44 + day / 100, lng: 9.7 };
    photos.push(await uploadPhoto(ken, layers.album.id, meta));
  }
  return { ken, photos, ...layers };
}

/** Those of the page and of its service worker. */
function requestsOf(page: Page) {
  const urls: string[] = [];
  page.context().on('request', (request) => urls.push(request.url()));
  return () => urls.join('\n');
}

const openCard = (page: Page) => page.getByRole('link', { name: 'Open Coast week' }).click();
const firstPhoto = (page: Page) => page.getByRole('button', { name: /^Photo at/ }).first();

test('a trail in view opens without the server, and the viewer loads one image at a time', async ({
  open,
  page,
  server,
}) => {
  const { ken, photos } = await publishTrail(server, 3);
  const requests = requestsOf(page);
  const answers = ['journey', 'outline'].map((name) => page.waitForResponse(`**/${name}`));
  await open(ken);
  for (const answer of answers) await (await answer).finished();
  await page.route(/\/(journey|outline)$/, () => undefined);
  await openCard(page);

  const held: Route[] = [];
  await page.route(`**/${photos[0].id}/image`, (route) => held.push(route));
  await firstPhoto(page).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(page.getByTestId('photo-in-view').locator('img').first()).toBeVisible();
  expect(requests().match(/\/image$/gm)).toHaveLength(1);
  expect(requests()).not.toContain('GestureStrip');
  await page.unroute(`**/${photos[0].id}/image`);
  await Promise.allSettled(held.map((route) => route.continue()));
  await expect.poll(requests).toContain(`${photos[1].id}/image`);
});

test('a part that went with an upgrade comes with the new page', async ({ open, server }) => {
  const { ken, trail } = await publishTrail(server, 2);
  const page = await open(ken, `/trails/${trail.id}`);
  await page.route('**/LeafletMap-*', (route) => route.fulfill({ status: 404 }), { times: 1 });
  const reloaded = page.waitForEvent('load');
  await page.getByText('Map', { exact: true }).first().click();
  await reloaded;
  await expect(page.locator('.leaflet-marker-icon').first()).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  const kept = (page: Page) =>
    page.evaluate(async () => (await (await caches.open('pictures-thumb')).keys()).length);

  test('a trail is kept only off the data plan, and then shows without asking', async ({
    open,
    page,
    server,
  }) => {
    const { ken, album, photos } = await publishTrail(server, 12);
    await page.addInitScript(() => {
      const connection = Object.assign(new EventTarget(), { type: 'cellular' });
      Object.defineProperty(navigator, 'connection', { value: connection });
    });
    await page.clock.install();
    const requests = requestsOf(page);
    await open(ken);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect(page.getByRole('article')).toBeVisible();
    await page.clock.runFor(1000);
    expect(requests()).not.toContain('/journey');
    await openCard(page);
    await expect(firstPhoto(page)).toBeVisible();
    await page.clock.runFor(3000);
    expect(requests()).not.toContain('/basemap/world');
    expect(requests()).not.toContain(photos[11].id);

    await page.evaluate(() => {
      Object.assign(navigator.connection, { type: 'wifi' }).dispatchEvent(new Event('change'));
    });
    await expect.poll(() => kept(page)).toBe(12);
    expect(requests()).toContain('/basemap/world');

    const asked: string[] = [];
    page.context().on('request', (request) => request.serviceWorker() && asked.push(request.url()));
    await page.goto(`/albums/${album.id}`);
    const tile = page
      .getByRole('button', { name: /^Photo by/ })
      .locator('img')
      .first();
    await expect.poll(() => tile.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    expect(asked.filter((url) => url.endsWith('/thumb'))).toEqual([]);
  });
});
