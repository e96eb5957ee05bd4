import type { Page } from '@playwright/test';
import { MINUTE } from '@travel-memory/core';
import {
  button,
  createLayers,
  endSessionsAt,
  expect,
  PASSWORD,
  test,
  uploadPhoto,
} from './support';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('sign-up explains each mistake beside its field, and keeps what was typed', async ({
  page,
  server,
}) => {
  const ken = await server.signUp('Ken');
  await page.goto('/');
  await button(page, 'Sign up').click();
  await page.getByLabel('Email').fill('mara');
  await page.getByLabel('Password').fill('short');
  await page.getByLabel('Handle').fill('M!');
  await button(page, 'Create account').click();
  await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/name@example.com/);
  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/at least 8/);
  await expect(page.getByLabel('Handle')).toHaveAccessibleDescription(/3–20/);
  await expect(page.getByLabel('Display name')).toHaveAccessibleDescription(/empty/);

  await page.getByLabel('Email').fill(' Mara@Example.com ');
  for (const text of [PASSWORD, ken.handle, 'Mara']) {
    await page.keyboard.press('Enter');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.insertText(text);
  }
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Handle')).toHaveAccessibleDescription(/taken/);

  await page.getByLabel('Handle').fill('mara');
  await button(page, 'Create account').click();
  await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/');
});

test('a link survives a reload, a wrong password and sign-in, and Back stays in the app', async ({
  page,
  server,
}) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  await page.goto(`/albums/${album.id}`);
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await page.getByLabel('Email').fill(mara.email);
  await page.getByLabel('Password').fill('not the password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(/wrong/);
  await page.getByLabel('Password').fill(mara.password);
  await page.keyboard.press('Enter');

  await expect(page).toHaveTitle('Beach · Travel Memory');
  await expect(page).toHaveURL(`/albums/${album.id}`);
  await tab(page, 'Search').click();
  await expect(page).toHaveURL('/search');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Beach' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('a session outlives its access token, and an ended one keeps the draft', async ({
  open,
  server,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/edit/trail');
  await page.getByLabel('Title').fill('Coast week');
  const stored = await page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
  expect(stored).not.toMatch(/eyJ/);

  server.advanceClock(20 * MINUTE);
  await tab(page, 'Profile').click();
  await expect(page.getByText(`@${mara.handle}`).first()).toBeVisible();
  await page.goBack();

  await endSessionsAt(page, server, '**/api/trails');
  await page.getByLabel('Title').press('Enter');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(mara.email);
  await page.getByLabel('Password').fill(mara.password);
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Title')).toHaveValue('Coast week');
});

test('after a session ends, the next person finds none of its screens or drafts', async ({
  open,
  server,
}) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const page = await open(mara, '/edit/trail');
  await page.getByLabel('Title').fill('Coast week');
  await endSessionsAt(page, server, '**/api/trails');
  await page.getByLabel('Title').press('Enter');
  await page.getByLabel('Email').fill(ken.email);
  await page.getByLabel('Password').fill(ken.password);
  await button(page, 'Sign in').click();

  await expect(tab(page, 'Explore')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(page.getByLabel('Title')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Coast week');
});

test('signing out ends the session in every tab of the browser', async ({
  open,
  context,
  server,
}) => {
  const page = await open(await server.signUp('Mara'), '/settings');
  const second = await context.newPage();
  await second.goto('/profile');
  await expect(tab(second, 'Profile')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('signing out offline holds in every tab, and reaches the server at the next visit', async ({
  open,
  context,
  server,
}) => {
  const mara = await server.signUp('Mara');
  const photo = await uploadPhoto(mara, (await createLayers(mara)).album.id);
  const thumb = async () => (await context.request.get(`/api/photos/${photo.id}/thumb`)).status();
  const sessions = () => server.ctx.db.selectFrom('sessions').select('id').execute();
  const page = await open(mara, '/settings');
  const second = await context.newPage();
  await second.goto('/profile');
  await expect(tab(second, 'Profile')).toBeVisible();
  expect(await thumb()).toBe(200);

  await server.stop();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(second, 'Sign in')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await second.close();
  await page.goto('about:blank');

  await server.start();
  expect(await sessions()).toHaveLength(2);
  expect(await thumb()).toBe(401);
  await page.goto('/profile');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(await sessions()).toHaveLength(1);
});

test('cookies alone let nobody in once the browser has cleared its storage', async ({
  open,
  server,
}) => {
  const page = await open(await server.signUp('Mara'), '/profile');
  await expect(tab(page, 'Profile')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
