// Building, reshaping and sharing a trail by hand.

import type { Page } from '@playwright/test';
import { addAlbum, shapeOf } from '../server/test/support/reshaping';
import {
  button,
  cameraJpeg,
  createLayers,
  endSessionsAt,
  expect,
  pickFiles,
  test,
  uploadPhoto,
} from './support';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();
const tiles = (page: Page) => page.getByRole('button', { name: /^Photo by/ });

async function choose(page: Page, item: string, menu = 'More') {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}

async function create(page: Page, layer: string, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, `Create ${layer}`).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('acceptance 2: Full hierarchy', async ({ server, open }) => {
  const page = await open(await server.signUp('Mara'), '/create');
  await page.getByRole('button', { name: /^Empty trail/ }).click();
  await create(page, 'trail', 'Coast week');
  await button(page, 'New sub-trail').click();
  await create(page, 'sub-trail', 'Day 1');
  await button(page, 'New album').click();
  await create(page, 'album', 'Beach');

  const breadcrumb = page.getByRole('navigation', { name: 'Breadcrumb' });
  await expect(breadcrumb).toHaveText(/Coast week.*Day 1.*Beach/);
  await breadcrumb.getByRole('link', { name: 'Coast week' }).click();
  await expect(page).toHaveURL(/\/trails\//);
  await expect(page.getByRole('link', { name: /^(Day 1|Beach) 0 photos/ })).toHaveText([
    /Day 1/,
    /Beach/,
  ]);
  await expect(shown(page, /^0 photos$/)).toBeVisible();
});

test('acceptance 5: Friends visibility', async ({ server, open, openElsewhere }) => {
  const [a, b] = await Promise.all(['Mara', 'Ken'].map(server.signUp));
  const { trail } = await createLayers(a);
  const [page, other] = await Promise.all([
    open(a, `/trails/${trail.id}`),
    openElsewhere(b, `/users/${a.id}`),
  ]);
  await choose(page, 'Visibility');
  await page.getByRole('radio', { name: /^Friends/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Your friends can see this')).toBeVisible();

  async function follow(device: Page) {
    const sent = device.waitForResponse(/\/follow$/);
    await button(device, /^Follow( back)?$/).click();
    await sent;
  }
  await follow(other);
  await other.goto(`/trails/${trail.id}`);
  await expect(shown(other, 'Not available')).toBeVisible();

  await page.goto(`/users/${b.id}`);
  await follow(page);
  await other.reload();
  await expect(other.getByRole('heading', { name: 'Coast week' })).toBeVisible();
  await expect(other.getByRole('img', { name: 'Visibility: Friends' })).toBeVisible();
});

test('acceptance 6: Custom visibility', async ({ server, open, openElsewhere }) => {
  const [a, c, d] = await Promise.all(['Mara', 'Cleo', 'Dan'].map(server.signUp));
  const { trail, album } = await createLayers(a);
  const page = await open(a, `/trails/${trail.id}`);
  await button(page, /^Visibility: Private/).click();
  await page.getByRole('radio', { name: /^Custom/ }).click();
  await button(page, 'Choose people').click();
  await page.getByRole('searchbox').fill('cle');
  await page.getByRole('checkbox', { name: /^Cleo/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Remove Cleo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Shared with 1 person')).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await choose(page, 'Copy link');
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const [cleo, dan] = await Promise.all([openElsewhere(c, link), openElsewhere(d, link)]);
  await expect(cleo.getByRole('heading', { name: 'Coast week' })).toBeVisible();
  await expect(shown(dan, 'Not available')).toBeVisible();
  await dan.goto(`/albums/${album.id}`);
  await expect(shown(dan, 'Not available')).toBeVisible();
});

test('acceptance 7: Co-editing', async ({ server, open, openElsewhere }) => {
  const [a, b] = await Promise.all(['Mara', 'Ken'].map(server.signUp));
  const { album } = await createLayers(a);
  await uploadPhoto(a, album.id, { localTime: '2026-05-05T08:00:00' });
  await a.put(`/users/${b.id}/follow`);
  const [page, ken] = await Promise.all([
    open(a, `/albums/${album.id}`),
    openElsewhere(b, '/notifications'),
  ]);
  await button(page, 'Invite co-editors').click();
  await expect(shown(page, 'No co-editors yet')).toBeVisible();
  await button(page, 'Invite co-editors').click();
  await page.getByRole('checkbox', { name: /^Ken/ }).click();
  await button(page, 'Invite 1 person').click();

  await expect(shown(ken, 'You will see the whole trail')).toBeVisible();
  await button(ken, 'Accept').click();
  await button(ken, 'Open album').click();
  await pickFiles(
    button(ken, 'Add photos'),
    await cameraJpeg('ken.jpg', { time: '2026-05-05T09:00:00' }),
  );
  await expect(button(ken, 'Photo by Ken, 09:00').getByRole('img', { name: 'Ken' })).toBeVisible();
  await button(ken, 'Select photos').click();
  await expect(ken.getByRole('checkbox', { name: /^Photo by Mara/ })).toBeDisabled();
  await expect(ken.getByRole('checkbox', { name: /^Photo by Ken/ })).toBeEnabled();

  await page.goto(`/albums/${album.id}`);
  await button(page, 'Select photos').click();
  await page.getByRole('checkbox', { name: /^Photo by Ken/ }).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Ken');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(tiles(page)).toHaveCount(1);
  await expect(tiles(page)).toHaveAccessibleName(/^Photo by Mara/);
});

test('a day is split off, dragged to another sub-trail and merged back', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara);
  const day2 = await mara.post(`/trails/${trail.id}/sub-trails`, { title: 'Day 2' });
  await addAlbum(mara, day2.id, 'Harbour');
  for (const time of ['05T08', '06T09', '06T10'])
    await uploadPhoto(mara, album.id, { localTime: `2026-05-${time}:00:00` });
  const page = await open(mara, `/albums/${album.id}`);

  await page.getByRole('checkbox', { name: 'Select Wed 6 May' }).click();
  await button(page, 'Split').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pier');
  await button(page, 'Create album').click();
  await expect(tiles(page)).toHaveCount(1);

  await page.goto(`/trails/${trail.id}/organise`);
  const dragPier = () =>
    page.getByTestId('handle Pier').dragTo(page.getByTestId('handle Harbour'), { steps: 20 });
  const topOf = async (title: string) =>
    (await page.getByTestId(`handle ${title}`).boundingBox()).y;
  // A move that could not be saved does not stay on the screen.
  await page.route('**/api/albums/*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await dragPier();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect.poll(async () => (await topOf('Pier')) < (await topOf('Day 2'))).toBe(true);
  await page.reload();
  await dragPier();
  await expect
    .poll(() => shapeOf(mara, trail.id))
    .toEqual([
      ['Day 1', 'Beach'],
      ['Day 2', 'Harbour', 'Pier'],
    ]);
  await choose(page, 'Move up', 'Options for Day 2');
  await choose(page, 'Merge into album', 'Options for Pier');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Beach/ })
    .click();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Merged into “Beach”')).toBeVisible();
  expect(await shapeOf(mara, trail.id)).toEqual([
    ['Day 2', 'Harbour'],
    ['Day 1', 'Beach'],
  ]);

  await choose(page, 'Delete sub-trail', 'Options for Day 1');
  await expect(shown(page, 'This also deletes 1 album and 3 photos')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, /^Options for/)).toHaveCount(2);
});

test('a form keeps its draft through a reload, and its picked cover too when the session ends', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/edit/trail');
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Coast week');
  await page.getByRole('radio', { name: /^Friends/ }).click();
  await page.reload();
  await expect(title).toHaveValue('Coast week');
  await expect(page.getByText('Restored what you had not saved.')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Private/ })).toBeChecked();

  await button(page, 'Change cover').click();
  await pickFiles(
    page.getByRole('menuitem', { name: 'From this device' }),
    await cameraJpeg('cover.jpg'),
  );
  await expect(shown(page, 'Chosen cover')).toBeVisible();

  await endSessionsAt(page, server, '**/api/trails');
  await button(page, 'Create trail').click();
  await page.getByLabel('Email', { exact: true }).fill(mara.email);
  await page.getByLabel('Password', { exact: true }).fill(mara.password);
  await button(page, 'Sign in').click();
  await expect(title).toHaveValue('Coast week');
  await expect(shown(page, 'Chosen cover')).toBeVisible();
  await button(page, 'Create trail').click();
  await expect(page.getByRole('heading', { name: 'Coast week' })).toBeVisible();
  await mara.renew();
  expect(await mara.all(`/users/${mara.id}/trails`)).toMatchObject([
    { visibility: 'private', photoCount: 0, cover: { kind: 'picture' } },
  ]);
});
