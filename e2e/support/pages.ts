// What a person does in most browser tests.

import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support';

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 800 };

/** Opens `url`, and signs in on the form that it asks for. */
export async function signIn(page: Page, url: string, user: { email: string; password: string }) {
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await button.click();
  await expect(button).toBeHidden({ timeout: 30_000 });
}

type Files = Parameters<Locator['setInputFiles']>[0];

/** Presses a button that opens the picker, and picks these files. */
export async function pickFiles(button: Locator, files: Files) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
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
