// The browser's map: pins, route, filters, replay, placing photos and GPX.

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { writeStreetMap } from '../server/test/support/pmtiles';
import { button, createLayers, expect, test, uploadPhoto, WIDE, type TestServer } from './support';

const genoa = { lat: 44.41, lng: 8.93 };
const vernazza = { lat: 44.135, lng: 9.684 };
const pisa = { lat: 43.72, lng: 10.4 };

const mapOf = (page: Page) => page.getByRole('region', { name: 'Map of the route' });
const markers = (page: Page) => page.getByTestId('map-marker');

/** One photo a day from 1 May, unless a shot has its own time. */
async function trailWith(server: TestServer, shots: object[]) {
  const owner = await server.signUp('Mara');
  const { trail, album } = await createLayers(owner);
  const photos = [];
  for (const [day, shot] of shots.entries())
    photos.push(
      await uploadPhoto(owner, album.id, { localTime: `2026-05-0${day + 1}T10:00:00`, ...shot }),
    );
  await server.runJobs();
  return { owner, photos, path: `/trails/${trail.id}?view=map` };
}

/** The colour at the middle of each tile that has been drawn. */
const tileColors = (page: Page) =>
  page
    .locator('canvas.leaflet-tile-loaded')
    .evaluateAll((tiles: HTMLCanvasElement[]) =>
      tiles.map((tile) => tile.getContext('2d')!.getImageData(128, 128, 1, 1).data.join()),
    );

test('pins and clusters lead to their photos, by keyboard too, over our own base map', async ({
  server,
  open,
  page,
}) => {
  const hosts = new Set<string>();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  const nextDoor = { lat: 44.138, lng: 9.69 };
  const { owner, photos, path } = await trailWith(server, [
    genoa,
    vernazza,
    vernazza,
    nextDoor,
    pisa,
  ]);
  await open(owner, path);

  await expect(markers(page)).toHaveCount(2);
  await expect(page.getByRole('img', { name: 'Start of the route' })).toBeInViewport();
  await expect(page.getByRole('img', { name: 'End of the route' })).toBeInViewport();
  await expect(mapOf(page)).toContainText(/\d+ (km|mi)/);
  await expect(mapOf(page)).toContainText('GeoNames');
  const [land, water] = ['243,241,233,255', '191,223,243,255'];
  await expect.poll(() => tileColors(page)).toEqual(expect.arrayContaining([land, water]));
  expect([...hosts]).toEqual([server.url]);

  await button(page, '3 photos, Vernazza, 2 May 2026').press('Enter');
  await expect(mapOf(page)).toBeFocused();
  await expect(mapOf(page)).toContainText('Liguria, Italy');
  await button(page, '2 photos, Vernazza, 2 May 2026').click();
  const list = page.getByRole('dialog', { name: 'Vernazza · 2 photos' });
  await expect(list.getByRole('button', { name: /^Photo, / })).toHaveCount(2);
  await page.keyboard.press('Escape');

  await button(page, 'Show the whole route').click();
  await button(page, /^Photo, Pisa/).click();
  await expect(page).toHaveURL(new RegExp(`/photos/${photos[4].id}`));
});

test('a flight over the Pacific is a dashed arc, with Tokyo on the left', async ({
  server,
  open,
}) => {
  const { owner, path } = await trailWith(server, [
    { lat: 35.68, lng: 139.69 },
    { lat: 37.77, lng: -122.42 },
  ]);
  const page = await open(owner, path);
  const tokyo = (await button(page, /^Photo, Tokyo/).boundingBox())!;
  const california = (await button(page, /^Photo, San Francisco/).boundingBox())!;
  const arc = page.locator('path.map-hop');
  await expect(arc).not.toHaveCSS('stroke-dasharray', 'none');
  expect(california.x - tokyo.x).toBeGreaterThan(120);
  expect((await arc.boundingBox())!.width).toBeLessThan(california.x - tokyo.x + 30);
});

test('a walk across the date line has its base map and pins on both sides', async ({
  server,
  open,
}) => {
  const { owner, path } = await trailWith(server, [
    { lat: -16.8, lng: 179.998 },
    { lat: -16.8, lng: -179.998 },
  ]);
  const page = await open(owner, path);
  for (const index of [0, 1]) await expect(markers(page).nth(index)).toBeInViewport();
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
});

test('a day can be shown alone, in full screen, and the route replayed', async ({
  server,
  open,
}) => {
  const { owner, path } = await trailWith(server, [genoa, vernazza, pisa]);
  const page = await open(owner, path);

  await button(page, 'Full screen').click();
  await expect.poll(async () => (await mapOf(page).boundingBox())?.y).toBe(0);
  await button(page, 'Show on the map: Whole route').click();
  await button(page, /^Day 2/).click();
  await expect(markers(page)).toHaveCount(1);
  await expect(button(page, /^Photo, Vernazza/)).toBeInViewport();
  await button(page, /^Show on the map: Day 2/).click();
  await button(page, 'Whole route').click();
  await button(page, 'Exit full screen').click();
  await expect(markers(page)).toHaveCount(3);

  const slider = page.getByRole('slider', { name: 'Position along the route' });
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', 'Day 2 · 10:00 · Vernazza');
  await button(page, 'Replay the route').click();
  await expect(slider).toHaveAttribute('aria-valuetext', 'Day 3 · 10:00 · Pisa');
  await expect(button(page, 'Replay the route')).toBeVisible();
  await expect(button(page, 'Open this photo')).toBeVisible();
});

test('a photo with no location is given one, and the route is exported', async ({
  server,
  open,
}) => {
  const { owner, path } = await trailWith(server, [genoa, {}]);
  const page = await open(owner, path);
  await expect(markers(page)).toHaveCount(1);

  await button(page, 'Set place').click();
  await page.getByLabel('Search for a town').fill('vernaz');
  await button(page, /^Vernazza/).click();
  await page.getByRole('region', { name: 'Map for choosing a place' }).click();
  await expect(page.getByText(/Liguria, Italy · 44\.13/)).toBeVisible();
  await button(page, 'Use this place').click();
  await expect(button(page, /^Photo, Vernazza/).and(markers(page))).toBeInViewport();
  await expect(page.getByTestId('no-location')).toBeHidden();

  await button(page, 'More').first().click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: /GPX/ }).click();
  expect((await download).suggestedFilename()).toBe('Coast week.gpx');
  expect(readFileSync(await (await download).path(), 'utf8').match(/<trkpt/g)).toHaveLength(2);
});

test.describe("with an operator's street map", () => {
  test.use({
    viewport: WIDE,
    serverEnv: async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'travel-memory-streets-'));
      const BASEMAP_FILE = join(folder, 'streets.pmtiles');
      writeStreetMap(BASEMAP_FILE, pisa);
      await provide({ BASEMAP_FILE });
      rmSync(folder, { recursive: true });
    },
  });

  test('a walk is drawn on it, with its credit', async ({ server, open }) => {
    const { owner, path } = await trailWith(server, [pisa, { lat: 43.723, lng: 10.396 }]);
    const page = await open(owner, path);
    await expect(mapOf(page)).toContainText('OpenStreetMap');
    // The file holds nothing but water, which the street style paints in this colour.
    await expect.poll(() => tileColors(page)).toContain('128,222,234,255');
  });
});
