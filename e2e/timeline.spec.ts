import type { Page } from '@playwright/test';
import {
  button,
  cameraJpeg,
  createLayers,
  expect,
  pickFiles,
  SMALL,
  test,
  uploadPhoto,
  WIDE,
} from './support';

const GENOA = { lat: 44.4056, lng: 8.9463 };
const VERNAZZA = { lat: 44.135, lng: 9.684 };
const PISA = { lat: 43.7228, lng: 10.4017 };

const photos = (page: Page) =>
  page.getByTestId('timeline').getByRole('button', { name: /^Photo at/ });
const markers = (page: Page) => page.getByTestId('map-marker');
const route = (page: Page) => page.locator('.map-route').first();
const dayBar = (page: Page) => button(page, /Jump to a day$/);

/** The list recycles its rows, so the page's order says nothing. */
const asSeen = (page: Page) =>
  photos(page).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ name: tile.ariaLabel, top: tile.getBoundingClientRect().top }))
      .sort((a, b) => a.top - b.top)
      .map(({ name }) => name),
  );

/** Twelve days down the coast, with one stop a day. */
async function coastTrip(owner) {
  const layers = await createLayers(owner, { visibility: 'public' });
  await Promise.all(
    Array.from({ length: 12 }, (_, day) =>
      uploadPhoto(owner, layers.album.id, {
        localTime: `2026-05-${10 + day}T10:${10 + day}:00`,
        lat: 44.4 - day * 0.2,
        lng: 10.5 + day * 0.2,
      }),
    ),
  );
  return layers;
}

test('acceptance 3: EXIF sorting and mapping', async ({ server, open, page }) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  await open(mara, `/albums/${album.id}`);
  await pickFiles(button(page, 'Add photos'), [
    await cameraJpeg('a.jpg', { time: '2026-05-05T10:00:00', ...PISA }),
    await cameraJpeg('b.jpg', { time: '2026-05-05T08:00:00', ...GENOA }),
    await cameraJpeg('c.jpg', { time: '2026-05-05T09:00:00', ...VERNAZZA }),
  ]);

  await page.setViewportSize({ width: 390, height: 1600 });
  await page.getByRole('link', { name: 'Coast week' }).click();
  await expect
    .poll(() => asSeen(page))
    .toEqual([
      'Photo at 08:00, Genoa',
      expect.stringContaining('Photo at 09:00'),
      'Photo at 10:00, Pisa',
    ]);
  await expect(page.getByRole('link', { name: 'Profile of Mara, 5 May 2026' })).toBeVisible();

  await button(page, 'Map').click();
  await expect(button(page, 'Map')).toHaveAttribute('aria-pressed', 'true');
  await expect(markers(page)).toHaveCount(3);
  await expect(route(page)).toBeVisible();
});

test('acceptance 4: Photo without GPS', async ({ server, open, page }) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  await uploadPhoto(mara, album.id, { localTime: '2026-05-05T15:00:00', ...GENOA });
  await open(mara, `/albums/${album.id}`);
  await pickFiles(button(page, 'Add photos'), [
    await cameraJpeg('indoors.jpg', { time: '2026-05-05T08:30:00' }),
  ]);

  await page.getByRole('link', { name: 'Coast week' }).click();
  await expect(button(page, 'Photo at 08:30')).toBeVisible();
  await button(page, 'Map').click();
  await expect(page.getByText(/^No location/)).toBeVisible();
  await expect(button(page, /08:30/)).toBeVisible();
  await expect(markers(page)).toHaveCount(1);
});

test('on a small phone photos show at once, and the days of an album stick', async ({
  server,
  open,
  page,
}) => {
  const mara = await server.signUp('Mara');
  const { trail } = await coastTrip(mara);
  await mara.patch(`/trails/${trail.id}`, { description: 'Down the coast by train. '.repeat(80) });
  await page.setViewportSize(SMALL);
  await open(mara, `/trails/${trail.id}`);
  await expect(page.getByTestId('timeline').getByText('Coast week')).toBeInViewport();
  await expect(page.getByText('Anyone signed in can see this')).toHaveCount(1);
  await expect(photos(page).first()).toBeInViewport({ ratio: 0.3 });
  await button(page, 'Read more').click();
  await expect(photos(page).first()).not.toBeInViewport();
  await button(page, 'Show less').click();

  await page.getByRole('link', { name: 'Open album Beach' }).click();
  await button(page, /^Photo by Mara/)
    .first()
    .hover();
  await page.mouse.wheel(0, 420);
  const stuck = () => page.evaluate(() => document.elementFromPoint(30, 82)?.textContent);
  await expect.poll(stuck).toBe('Mon 11 May');
});

test('days stick, the scrubber jumps, and map and viewer keep the place', async ({
  server,
  open,
  page,
}) => {
  const mara = await server.signUp('Mara');
  const { trail } = await coastTrip(mara);
  await open(mara, `/trails/${trail.id}`);
  await photos(page).first().hover();
  await page.mouse.wheel(0, 600);
  await dayBar(page).click();
  await button(page, /^Day 5 · Thu 14 May/).click();
  await expect(dayBar(page)).toContainText('Day 5 · Thu 14 May');

  const scrubber = page.getByRole('slider', { name: 'Scroll through the days' });
  await scrubber.press('ArrowDown');
  await expect(dayBar(page)).toContainText('Day 6');
  const { x, y } = await scrubber.boundingBox();
  await scrubber.hover();
  await page.mouse.down();
  await page.mouse.move(x, y + 22 + 112, { steps: 4 });
  await page.mouse.up();
  await expect(dayBar(page)).toContainText('Day 8');

  const eighth = button(page, /^Photo at 10:17/);
  await expect(eighth).toBeInViewport({ ratio: 1 });
  const before = await eighth.boundingBox();
  await button(page, 'Switch to the map').click();
  await expect(route(page)).toBeVisible();
  await expect(eighth).toBeHidden();
  await button(page, 'Timeline').click();
  await eighth.click();
  await expect(page).toHaveURL(/\/photos\//);
  await page.goBack();
  await expect.poll(() => eighth.boundingBox()).toEqual(before);
});

test('on a wide screen, timeline and map follow each other', async ({ server, open, page }) => {
  const mara = await server.signUp('Mara');
  const { trail } = await coastTrip(mara);
  await page.setViewportSize(WIDE);
  await open(mara, `/trails/${trail.id}`);
  await expect(route(page)).toBeVisible();
  await photos(page).first().hover();
  await page.mouse.wheel(0, 600);
  await dayBar(page).click();
  await button(page, /^Day 9 · Mon 18 May/).click();
  await expect(page.getByText(/^Day 9 · 10:18/)).toBeVisible();

  await button(page, 'Replay the route').click();
  await expect(dayBar(page)).toContainText('Day 10');
});
