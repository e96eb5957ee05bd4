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
  type TestUser,
} from './support';
import { audit } from './support/audit';

const DOOR = { lat: 43.4731, lng: 11.8602 };
const HOTEL = { lat: 43.3241, lng: 11.3235 };
const TOWER = { lat: 43.723, lng: 10.3966 };
const QUAY = { lat: 44.4095, lng: 8.9265 };

test.use({ viewport: SMALL });

const reviewOf = (page: Page) => page.getByRole('dialog', { name: 'Check the map first' });
const tickPublic = (page: Page) => page.getByRole('radio', { name: /^Public/ }).click();
const onDay = (day: number) => `2026-05-${String(day).padStart(2, '0')}T10:00:00`;

async function trailThrough(owner: TestUser, spots: object[], fields = {}) {
  const { trail, album } = await createLayers(owner, fields);
  const photos = [];
  for (const [index, spot] of spots.entries())
    photos.push(
      await uploadPhoto(owner, album.id, { localTime: onDay(index + 1), camera: 'Pixel', ...spot }),
    );
  return { path: `/trails/${trail.id}`, trail, photos };
}

/** The latitude of each photo as this reader gets it, or "hidden". */
const seenBy = async (reader: TestUser, path: string) =>
  (await reader.all(`${path}/photos`)).map(({ placeHidden, lat }) =>
    placeHidden ? 'hidden' : lat,
  );

test('a saved trail becomes Public only past its map, where a stop can be hidden', async ({
  server,
  open,
}) => {
  const [mara, sam] = await Promise.all(['Mara', 'Sam'].map(server.signUp));
  const { path, trail } = await trailThrough(mara, [DOOR, HOTEL, TOWER, HOTEL, QUAY]);
  const page = await open(mara, `/edit/trail?id=${trail.id}`);
  const review = reviewOf(page);

  await tickPublic(page);
  await expect(review.getByRole('listitem')).toHaveText([
    /Arezzo.*First stop/,
    /Genoa.*Last stop/,
    /Siena.*Visited on 2 days/,
  ]);
  await audit(page, 'the review', review);
  await button(page, 'Cancel').click();
  await expect(page.getByRole('radio', { name: /^Private/ })).toBeChecked();

  await page.goto(`${path}/visibility`);
  await tickPublic(page);
  await review.getByRole('button', { name: /^Hide: .*First stop/ }).click();
  await expect(review.getByRole('listitem').first()).toContainText('others see only the town');
  await expect(review.getByRole('button', { name: /Arezzo.*hidden/i })).toBeVisible();
  await button(page, 'Choose Public').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await mara.get(path)).visibility).toBe('public');
  expect(await seenBy(sam, path)).toEqual(['hidden', HOTEL.lat, TOWER.lat, HOTEL.lat, QUAY.lat]);
});

test('picked photos that are hidden before Public arrive hidden, and later picks are checked too', async ({
  server,
  open,
}) => {
  const [mara, sam] = await Promise.all(['Mara', 'Sam'].map(server.signUp));
  const shot = (day: number, spot: object) =>
    cameraJpeg(`${day}.jpg`, { ...spot, time: onDay(day) });
  await mara.post('/me/homes', QUAY);
  const page = await open(mara, '/create');
  const review = reviewOf(page);
  const rows = review.getByRole('listitem');

  await pickFiles(button(page, /^From photos/), [await shot(1, DOOR), await shot(2, TOWER)]);
  await button(page, 'Who can see this trail: Private').click();
  await tickPublic(page);
  await review.getByRole('button', { name: /^Hide: .*Last stop/ }).click();
  await review.getByRole('button', { name: /^Undo hiding: .*Last stop/ }).click();
  await review.getByRole('button', { name: /^Hide: .*First stop/ }).click();
  await expect(rows).toHaveText([/First stop.*only the town/, /Last stop.*exact spot/]);
  await audit(page, 'the review of picked photos', review);
  await button(page, 'Choose Public').click();

  await pickFiles(button(page, /more photos/i), [await shot(3, QUAY)]);
  await expect(rows).toHaveText([/Arezzo.*only the town/, /Genoa.*only the town/]);
  await button(page, 'Choose Public').click();
  const first = page.waitForResponse((answer) => /albums\/.*\/photos$/.test(answer.url()));
  await button(page, 'Create trail and upload').click();
  const arrived = await (await first).json();
  expect(arrived.placeHidden).toBe(arrived.placeName !== 'Pisa');
  await expect
    .poll(() => seenBy(sam, `/trails/${arrived.trailId}`))
    .toEqual(['hidden', TOWER.lat, 'hidden']);
});

test('“Is this your home?” is asked once for each spot, and Settings lists, adds and removes homes', async ({
  server,
  open,
}) => {
  const [mara, sam] = await Promise.all(['Mara', 'Sam'].map(server.signUp));
  const spots = [...Array(5).fill(DOOR), ...Array(5).fill(HOTEL)];
  const { path } = await trailThrough(mara, spots, { visibility: 'public' });
  const page = await open(mara, path);
  const question = page.getByRole('group', { name: 'Is this your home?' });

  await button(page, 'To check: Is this your home?').click();
  await audit(page, 'the question', question);
  for (const left of [1, 0]) {
    const atHotel = (await question.innerText()).includes('Siena');
    await button(page, atHotel ? 'No' : 'Yes').click();
    if (atHotel) {
      await expect(page.getByText('Reveal the exact place of 5 photos?')).toBeVisible();
      await button(page, 'Reveal').click();
    }
    await expect(question.filter({ hasText: atHotel ? 'Siena' : 'Arezzo' })).toHaveCount(0);
    await expect(question).toHaveCount(left);
  }
  expect(await seenBy(sam, path)).toEqual(
    spots.map((spot) => (spot === DOOR ? 'hidden' : spot.lat)),
  );

  await page.goto('/settings');
  await button(page, /^Homes/).click();
  await expect(page.getByRole('listitem')).toHaveText([/Arezzo.*Marked by you/]);
  await expect(question).toHaveCount(0);
  await audit(page, 'Homes');
  await button(page, 'Add a home').click();
  const search = page.getByPlaceholder('Search for a town');
  await search.fill('Siena');
  await button(page, /^Siena/)
    .first()
    .click();
  await expect(button(page, 'Use this place')).toBeDisabled();
  await search.fill(`${HOTEL.lat}, ${HOTEL.lng}`);
  await audit(page, 'adding a home', page.getByRole('dialog'));
  await search.press('Enter');
  await button(page, 'Use this place').click();
  await button(page, /^Remove the home in .*Siena/).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('listitem')).toHaveText([/Arezzo/]);
  expect(await seenBy(sam, path)).toEqual(spots.map(() => 'hidden'));
});

test('a stop is marked as a home, and revealing a whole camera asks first and is undone exactly', async ({
  server,
  open,
}) => {
  const [mara, sam] = await Promise.all(['Mara', 'Sam'].map(server.signUp));
  const { path, trail, photos } = await trailThrough(mara, [DOOR, DOOR, HOTEL], {
    visibility: 'public',
  });
  const page = await open(mara, path);
  await button(page, /^Change this stop: .*Arezzo/)
    .first()
    .click();
  await page.getByRole('menuitem', { name: 'This is my home' }).click();
  await button(page, 'Mark as home').click();
  await expect(page.getByText('Home added')).toBeVisible();
  const before = ['hidden', 'hidden', HOTEL.lat];
  expect(await seenBy(sam, path)).toEqual(before);

  await page.goto(`/photos/${photos[2].id}?kind=trail&id=${trail.id}`);
  await button(page, 'Edit photo').click();
  await page.getByRole('checkbox', { name: /^All from this camera/ }).click();
  await button(page, /^Show exact place/).click();
  await expect(page.getByText('Reveal the exact place of 2 photos?')).toBeVisible();
  expect(await seenBy(sam, path)).toEqual(before);
  await button(page, 'Reveal').click();
  await expect.poll(() => seenBy(sam, path)).toEqual([DOOR.lat, DOOR.lat, HOTEL.lat]);
  await button(page, 'Undo').click();
  await expect.poll(() => seenBy(sam, path)).toEqual(before);
});
