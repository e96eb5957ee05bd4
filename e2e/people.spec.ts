// Profiles, search, messages, notifications, blocking, settings and account deletion.

import type { Page } from '@playwright/test';
import { DAY } from '@travel-memory/core';
import {
  button,
  createLayers,
  expect,
  pickFiles,
  plainJpeg,
  signIn,
  test,
  uploadPhoto,
} from './support';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
const bubble = (page: Page, name: RegExp) => page.getByRole('group', { name });

async function write(page: Page, words: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(words);
  await page.keyboard.press('Enter');
}

test('acceptance 8: Private messages', async ({ server, open, openElsewhere }) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const [a, b] = await Promise.all([
    open(mara, `/users/${ken.id}`),
    openElsewhere(ken, '/messages'),
  ]);
  await expect(text(b, 'No messages yet')).toBeVisible();
  await button(a, 'Message').click();
  await write(a, 'hi');

  await expect(text(b, 'hi')).toBeVisible({ timeout: 2000 });
  await expect(b.getByRole('img', { name: 'Unread' })).toBeVisible();
  await expect(tab(b, 'Messages, unread')).toBeVisible();
  await button(b, /Mara/).click();
  await expect(bubble(b, /^Mara: hi/)).toBeVisible();
  await expect(tab(b, 'Messages')).toBeVisible();

  await write(b, '<b>hello</b>');
  await expect(bubble(a, /^Ken: <b>hello<\/b>/)).toBeVisible();
  await button(b, 'Back').click();
  await expect(text(b, 'You: <b>hello</b>')).toBeVisible();
  await expect(b.getByRole('img', { name: 'Unread' })).toBeHidden();
});

test('with the socket down, messages wait or are retried, and missed ones are fetched', async ({
  server,
  page,
  open,
}) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { id } = await ken.post('/conversations', { userId: mara.id });
  const messages = `/conversations/${id}/messages`;
  for (let at = 1; at <= 45; at++) await ken.post(messages, { text: `old ${at}` });
  let down = true;
  server.ctx.live.io.engine.use((_request, _response, next) => next(down && new Error('Down')));
  await open(mara, `/messages/${id}`);

  await write(page, 'by hand');
  await expect(bubble(page, /by hand, Pending/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(bubble(page, /by hand, \d/)).toBeVisible();

  await write(page, 'by itself');
  await expect(bubble(page, /by itself, Pending/)).toBeVisible();
  await ken.post(messages, { text: 'missed' });
  down = false;
  await expect(bubble(page, /by itself, \d/)).toBeVisible({ timeout: 20_000 });
  await expect(bubble(page, /^Ken: missed/)).toBeVisible();
  expect((await ken.all(messages)).filter(({ senderId }) => senderId === mara.id)).toHaveLength(2);

  await bubble(page, /^Ken: missed/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, /^Ken: old 1,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a message waits unread below, and a comment sent just before Back posts once', async ({
  server,
  page,
  open,
}) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { id } = await ken.post('/conversations', { userId: mara.id });
  const say = (words: string) => ken.post(`/conversations/${id}/messages`, { text: words });
  const unread = async () => (await mara.get('/me/unread')).conversations;
  for (let at = 1; at <= 30; at++) await say(`old ${at}`);
  await open(mara, `/messages/${id}`);
  await expect.poll(unread).toBe(0);
  await bubble(page, /^Ken: old 30,/).hover();
  await page.mouse.wheel(0, -400);
  await expect(bubble(page, /^Ken: old 30,/)).not.toBeInViewport();
  await say('news');
  await expect(button(page, 'New message')).toBeVisible();
  expect(await unread()).toBe(1);
  await button(page, 'New message').click();
  await expect(bubble(page, /^Ken: news/)).toBeInViewport();
  await expect.poll(unread).toBe(0);

  const { trail } = await createLayers(ken, { visibility: 'public' });
  const comments = `/trails/${trail.id}/comments`;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.goto(`/trails/${trail.id}`);
  await page.context().route(`**/api${comments}`, async (route) => {
    if (route.request().method() === 'POST') await released;
    await route.continue();
  });
  await button(page, /comment/i).click();
  await page.getByLabel('Add a comment').fill('Lovely');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await button(page, /comment/i).click();
  release();
  await expect.poll(() => ken.all(comments)).toHaveLength(1);
  await expect(button(page, 'Delete comment by Mara')).toBeVisible();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
});

test('acceptance 11: Account deletion and purge', async ({ server, open, openElsewhere }) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  await uploadPhoto(mara, album.id);
  const { id } = await mara.post('/conversations', { userId: ken.id });
  await mara.post(`/conversations/${id}/messages`, { text: 'Goodbye' });
  const [page, other] = await Promise.all([
    open(mara, '/settings'),
    openElsewhere(ken, `/users/${mara.id}`),
  ]);
  await expect(text(other, 'Coast week')).toBeVisible();

  await button(page, 'Delete account').click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(mara.handle);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  for (const path of [`/users/${mara.id}`, `/trails/${trail.id}`]) {
    await other.goto(path);
    await expect(other.getByText('It may have been deleted')).toBeVisible();
  }

  server.advanceClock(10 * DAY);
  await server.runJobs();
  await signIn(page, '/', mara);
  await expect(button(page, 'Cancel deletion')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  server.advanceClock(21 * DAY);
  await server.runJobs();
  const { db, files } = server.ctx;
  for (const table of ['trails', 'subTrails', 'albums', 'photos', 'messages'] as const)
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('users').select('id').execute()).toEqual([{ id: ken.id }]);
  expect((await files.list()[Symbol.asyncIterator]().next()).value).toBeUndefined();
  await other.goto('/messages');
  await expect(text(other, 'Deleted user')).toBeVisible();
  await expect(text(other, 'Goodbye')).toBeHidden();
});

test('search finds a person to follow, who hears of it live and blocks the follower', async ({
  server,
  open,
  openElsewhere,
}) => {
  const [mara, zoe] = [await server.signUp('Mara'), await server.signUp('Zoë')];
  await createLayers(zoe, { title: 'Zoetermeer by bike', visibility: 'public' });
  const [page, other] = await Promise.all([open(mara, '/search'), openElsewhere(zoe, '/profile')]);
  await page.getByRole('searchbox').fill('ZOE');
  await expect(button(page, /Zoetermeer by bike/)).toBeVisible();
  await button(page, new RegExp(`@${zoe.handle}`)).click();
  await button(page, 'Follow').click();
  await expect(button(page, 'Unfollow')).toBeVisible();

  await expect(button(other, '1 follower')).toBeVisible();
  await button(other, 'Notifications, 1 unread').click();
  await button(other, /Mara started following you/).click();
  await button(other, 'More').click();
  await other.getByRole('menuitem', { name: 'Block' }).click();
  await button(other, 'Block').click();
  await expect(button(other, '0 followers')).toBeVisible();
  await expect(button(other, 'Notifications')).toBeVisible();

  await page.goto('/search');
  await button(page, 'ZOE').click();
  await expect(text(page, 'Nothing found for “ZOE”')).toBeVisible();
  await button(other, 'Settings').click();
  await button(other, /Blocked users/).click();
  await button(other, 'Unblock Mara').click();
  await expect(text(other, 'You have not blocked anyone')).toBeVisible();
});

test('settings change the profile, and a new password signs the other device out', async ({
  server,
  open,
  openElsewhere,
}) => {
  const mara = await server.signUp('Mara');
  const [page, other] = await Promise.all([
    open(mara, '/profile'),
    openElsewhere(mara, '/messages'),
  ]);
  await button(page, 'Edit profile').click();
  await pickFiles(button(page, 'Choose picture'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(),
  });
  await expect(button(page, 'Remove')).toBeVisible();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Trains and coasts');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/profile');
  await expect(text(page, 'Trains and coasts').first()).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, /Change password/).click();
  await page.getByLabel('Current password', { exact: true }).fill(mara.password);
  await page.getByLabel('New password', { exact: true }).fill('a better password');
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await expect(button(other, 'Sign in')).toBeVisible();
});
