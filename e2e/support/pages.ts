// What a person does in most browser tests.

import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support';

export const SMALL = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Opens `url`, and signs in on the form that it asks for. */
export async function signIn(page: Page, url: string, user: { email: string; password: string }) {
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign in')).toBeHidden({ timeout: 30_000 });
}

type Files = Parameters<Locator['setInputFiles']>[0];

/** Presses a button that opens the picker, and picks these files. */
export async function pickFiles(opener: Locator, files: Files) {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.click();
  await (await chooser).setFiles(files);
}

/** Ends every session as the next request to `url` is made, so that no other request is first to find out. */
export const endSessionsAt = (page: Page, server: TestServer, url: string) =>
  page.route(
    url,
    async (route) => {
      await server.ctx.db.deleteFrom('sessions').execute();
      await route.continue();
    },
    { times: 1 },
  );
