import type { Page } from '@playwright/test';
import {
  button,
  createLayers,
  expect,
  plainJpeg,
  test,
  uploadPhoto,
  WIDE,
  type TestUser,
} from './support';

const AREZZO = { lat: 43.4674, lng: 11.8851 };
const viewerOf = (page: Page) => page.getByRole('dialog', { name: 'Photo viewer' });

async function walk(owner: TestUser) {
  const { trail, album } = await createLayers(owner);
  const image = await plainJpeg(800, 600);
  const photos = [];
  for (const hour of [10, 11, 12, 13])
    photos.push(
      await uploadPhoto(
        owner,
        album.id,
        { localTime: `2026-05-05T${hour}:00:00`, ...AREZZO },
        image,
      ),
    );
  return { trail, photos, viewerPath: `/photos/${photos[0].id}?kind=trail&id=${trail.id}` };
}

test.describe('with a keyboard and mouse', () => {
  test.use({ viewport: WIDE });

  test('the viewer steps, preloads, zooms, saves and closes', async ({ server, open }) => {
    const mara = await server.signUp('Mara');
    const { trail, photos } = await walk(mara);
    const page = await open(mara, `/trails/${trail.id}`);
    const viewer = viewerOf(page);
    const preloaded = page.waitForResponse(`**/photos/${photos[1].id}/image`);
    await page.getByRole('button', { name: /^Photo at 10:00/ }).click();
    await expect(viewer).toContainText('1 of 4');
    await preloaded;

    for (const key of ['End', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
    await expect(page).toHaveURL(new RegExp(photos[2].id));
    const photo = page.getByTestId('photo-in-view');
    await expect.poll(async () => (await photo.boundingBox()).x).toBe(0);
    await page.mouse.dblclick(400, 400);
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2000);

    const download = page.waitForEvent('download');
    await button(page, 'Save to device').click();
    expect((await download).suggestedFilename()).toBe('2026-05-05_12-00-00.jpg');

    // Keys belong to a sheet while it is open.
    await button(page, 'Edit photo').click();
    await expect(button(page, 'Shift time')).toBeVisible();
    for (const key of ['ArrowLeft', 'Escape']) await page.keyboard.press(key);
    await expect(button(page, 'Shift time')).toBeHidden();
    await expect(viewer).toContainText('3 of 4');
    await page.keyboard.press('Escape');
    await expect(page).toHaveURL(`/trails/${trail.id}`);
  });
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('the viewer shows a photo on the map', async ({ server, open }) => {
    const mara = await server.signUp('Mara');
    const { trail, viewerPath } = await walk(mara);
    const page = await open(mara, viewerPath);
    await expect(viewerOf(page)).toContainText('1 of 4');
    await page.getByRole('button', { name: 'Show on map' }).last().click();
    await expect(viewerOf(page)).toBeHidden();
    await expect(page).toHaveURL(new RegExp(`/trails/${trail.id}\\?view=map`));
  });
});

test('a date is picked from the calendar and a place by name, then the photo is deleted', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, viewerPath } = await walk(mara);
  const page = await open(mara, viewerPath);
  const viewer = viewerOf(page);

  await button(page, 'Edit photo').click();
  await button(page, 'Set date and time').click();
  await button(page, 'Pick from a calendar').click();
  await page.getByTestId('react-native-paper-dates-day-2026-4-7').click();
  await button(page, 'Done').click();
  await button(page, 'Pick on a clock').click();
  const face = page.getByRole('dialog', { name: 'Time', exact: true });
  await face.getByText('9', { exact: true }).click({ force: true });
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(viewer).toContainText('Thu 7 May 2026, 09:00');
  await expect(viewer).toContainText('4 of 4');

  await button(page, 'Edit photo').click();
  await button(page, 'Set place').click();
  await page.getByPlaceholder('Search for a town').fill('Kyoto');
  await page
    .getByRole('button', { name: /^Kyoto/ })
    .first()
    .click();
  await button(page, 'Use this place').click();
  await expect(viewer).toContainText('Kyoto, Japan');
  await expect(viewer).toContainText('UTC+9');
  await button(page, 'Undo').click();
  await expect(viewer).toContainText('Arezzo, Italy');

  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(viewer).toContainText('3 of 3');
  expect(await mara.get(`/trails/${trail.id}`)).toMatchObject({
    photoCount: 3,
    endAt: '2026-05-05T11:00:00.000Z',
  });
});

test('a photo whose location was blanked gets a place by a tap on the map', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, photos } = await walk(mara);
  const { albumId } = photos[0];
  const meta = { localTime: '2026-05-05T14:00:00', placeBlanked: true };
  const { id } = await uploadPhoto(mara, albumId, meta);
  const page = await open(mara, `/trails/${trail.id}`);
  await button(page, 'To check: 1 without a place').click();
  await expect(page.getByText('1 photo arrived with its location blanked out.')).toBeVisible();
  await button(page, 'Set place').click();

  const sheet = page.getByRole('dialog');
  await expect(button(page, 'Use this place')).toBeDisabled();
  const map = sheet.locator('.leaflet-container');
  await map.hover();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2 + 30, y: height / 2 - 30 } });
  await expect(sheet).toContainText('Arezzo');
  await button(page, 'Use this place').click();
  await expect(page.getByText('Place set', { exact: true })).toBeVisible();

  // The map opened on the photo before it, and the tap was a little to the north-east.
  const { lat, lng, placeName } = await mara.get(`/photos/${id}`);
  expect(placeName).toBe('Arezzo');
  expect(lat).toBeGreaterThan(AREZZO.lat);
  expect(lng).toBeGreaterThan(AREZZO.lng);
  await expect(page.getByText('blanked out')).toBeHidden();
});
