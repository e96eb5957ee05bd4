// The server applies each kind of write, the answer is dropped, and the person tries again.

import type { Page } from '@playwright/test';
import { HOUR } from '@travel-memory/core';
import {
  button,
  callerFor,
  cameraJpeg,
  expect,
  PASSWORD,
  pickFiles,
  test,
  uploadPhoto,
} from './support';

const press = (page: Page, name: string | RegExp) => () => button(page, name).last().click();
const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

async function choose(page: Page, item: string, menu = 'More') {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}

/** Does `write` and drops its answer. Then does `again`, which must send it anew and succeed. */
async function twice(
  page: Page,
  path: RegExp,
  write: () => Promise<unknown>,
  again = press(page, 'Retry'),
) {
  let dropped = false;
  await page.route(path, async (route) => {
    if (dropped || route.request().method() === 'GET') return route.fallback();
    dropped = true;
    expect((await route.fetch()).ok()).toBe(true);
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent(
      'requestfailed',
      (request) => path.test(request.url()) && request.method() !== 'GET',
    ),
    write(),
  ]);
  await Promise.all([
    page.waitForResponse(
      (answer) => path.test(answer.url()) && answer.request().method() !== 'GET',
    ),
    again(),
  ]);
  await page.unroute(path);
  await expect(button(page, 'Retry')).toBeHidden();
}

test('every kind of write is applied once when its answer is lost', async ({ server, page }) => {
  test.slow();
  const ken = await server.signUp('Ken');
  const email = 'mara@example.com';
  const rows = (table) => server.ctx.db.selectFrom(table).selectAll().execute();

  await test.step('signing up', async () => {
    await page.goto('/');
    await button(page, 'Sign up').click();
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(PASSWORD);
    await field(page, 'Handle').fill('mara');
    await field(page, 'Display name').fill('Mara');
    await twice(page, /signup$/, press(page, 'Create account'));
    await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  });
  const session = await server.anonymous.post('/auth/signin', { email, password: PASSWORD });
  const mara = callerFor(server.url, () => session.accessToken);

  await test.step('creating layers: by Retry, by Save again, and after a restart', async () => {
    await page.goto('/edit/trail');
    await field(page, 'Title').fill('Coast week');
    await twice(page, /api\/trails$/, press(page, 'Create trail'));
    await button(page, 'New sub-trail').click();
    await field(page, 'Title').last().fill('Day 1');
    await twice(
      page,
      /sub-trails$/,
      press(page, 'Create sub-trail'),
      press(page, 'Create sub-trail'),
    );
    await button(page, 'New album').click();
    await field(page, 'Title').last().fill('Beach');
    await twice(page, /albums$/, press(page, 'Create album'), async () => {
      await page.reload();
      await expect(field(page, 'Title')).toHaveValue('Beach');
      await button(page, 'Create album').click();
    });
    await expect(page.getByRole('heading', { name: 'Beach' })).toBeVisible();
    for (const table of ['trails', 'subTrails', 'albums'])
      expect(await rows(table)).toHaveLength(1);
  });
  const [album] = await rows('albums');
  const trail = `/trails/${album.trailId}`;

  await test.step('uploading', async () => {
    const file = await cameraJpeg('first.jpg', { time: '2026-05-05T08:00:00' });
    const pick = () => pickFiles(button(page, 'Add photos').first(), file);
    // The queue tries again by itself.
    await twice(page, /albums\/[\w-]+\/photos$/, pick, async () => undefined);
    expect(await rows('photos')).toHaveLength(1);
  });
  const [photo] = await rows('photos');
  for (const day of ['06', '07'])
    await uploadPhoto(mara, album.id, { localTime: `2026-05-${day}T08:00:00` });

  await test.step('shifting a time, and undoing it', async () => {
    const shifted = async () =>
      (Date.parse((await mara.get(`/photos/${photo.id}`)).takenAt) - photo.takenAt) / HOUR;
    await page.goto(`/photos/${photo.id}?kind=trail&id=${album.trailId}`);
    await button(page, 'Edit photo').click();
    await button(page, 'Shift time').click();
    await field(page, 'Hours').fill('8');
    await twice(page, /corrections$/, press(page, 'Shift'));
    expect(await shifted()).toBe(8);
    await twice(page, /corrections$/, press(page, 'Undo'));
    expect(await shifted()).toBe(0);
  });

  await test.step('deleting a photo', async () => {
    await button(page, 'Delete photo').click();
    await twice(page, /photo-deletions$/, press(page, 'Delete'));
    expect(await rows('photos')).toHaveLength(2);
  });

  await test.step('splitting, merging and deleting', async () => {
    await page.goto(`/albums/${album.id}`);
    await page.getByRole('checkbox', { name: 'Select Wed 6 May' }).click();
    await button(page, 'Split').click();
    await field(page, 'Title').fill('Pier');
    await twice(page, /split$/, press(page, 'Create album'));
    expect(await rows('albums')).toHaveLength(2);

    await mara.post(`/sub-trails/${album.subTrailId}/albums`, { title: 'Spare' });
    await page.goto(`${trail}/organise`);
    await choose(page, 'Merge into album', 'Options for Pier');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Beach/ })
      .click();
    await twice(page, /merge$/, press(page, 'Merge'));
    await choose(page, 'Delete album', 'Options for Spare');
    await twice(page, /api\/albums\/[\w-]+$/, press(page, 'Delete'));
    await expect(button(page, /^Options for/)).toHaveCount(2);
    await expect(page.getByText('not available')).toBeHidden();
    expect(await rows('albums')).toMatchObject([{ title: 'Beach', photoCount: 2 }]);
  });

  await test.step('following and inviting', async () => {
    await page.goto(`/users/${ken.id}`);
    await twice(page, /follow$/, press(page, 'Follow'));
    await page.goto(`/albums/${album.id}`);
    await button(page, 'Invite co-editors').click();
    await expect(page.getByText('No co-editors yet')).toBeVisible();
    await button(page, 'Invite co-editors').click();
    await page.getByRole('checkbox', { name: /^Ken/ }).click();
    await twice(page, /invites$/, press(page, 'Invite 1 person'));
    expect((await ken.all('/notifications')).map(({ type }) => type)).toEqual(['invite', 'follow']);
  });

  await test.step('commenting, after a restart', async () => {
    await page.goto(`${trail}/comments`);
    await field(page, 'Add a comment').fill('Lovely');
    await twice(page, /comments$/, press(page, 'Send'), async () => {
      await page.reload();
      await expect(field(page, 'Add a comment')).toHaveValue('Lovely');
      await button(page, 'Send').click();
    });
    await expect(field(page, 'Add a comment')).toHaveValue('');
    expect(await rows('comments')).toHaveLength(1);
  });

  await test.step('sending a message, whose socket drops before any word of it', async () => {
    const { id } = await mara.post('/conversations', { userId: ken.id });
    let sent = 0;
    await page.routeWebSocket(/socket\.io/, (near) => {
      const far = near.connectToServer();
      near.onMessage((frame) => {
        if (String(frame).includes('message:send') && ++sent === 1)
          far.onMessage(() => near.close());
        far.send(frame);
      });
    });
    await page.goto(`/messages/${id}`);
    await field(page, 'Message').fill('Hello');
    await page.keyboard.press('Enter');
    await expect.poll(() => sent).toBeGreaterThan(0);
    await expect(page.getByRole('group', { name: /Hello, \d/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /Hello/ })).toHaveCount(1);
    expect(await rows('messages')).toHaveLength(1);
  });

  await test.step('changing the password', async () => {
    await page.goto('/settings');
    await button(page, /Change password/).click();
    await field(page, 'Current password').fill(PASSWORD);
    await field(page, 'New password').fill('a better password');
    await twice(page, /password$/, press(page, 'Save'));
    await expect(page.getByText('Password changed')).toBeVisible();
    await server.anonymous.post('/auth/signin', { email, password: 'a better password' });
  });
});
