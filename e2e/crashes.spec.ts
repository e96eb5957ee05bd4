import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, createLayers, expect } from './support';

/** The server's DSN points at a receiver of the test's own, which keeps what it is sent. */
const reporting = base.extend<{ received: string[] }>({
  received: ({}, provide) => provide([]),
  serverEnv: async ({ received }, provide) => {
    const receiver = createServer(async (request, response) => {
      received.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    await provide({ SENTRY_DSN: `http://key@127.0.0.1:${receiver.address().port}/1` });
    receiver.close();
  },
});

const crash = (page: Page) =>
  page.evaluate(() => {
    console.log('Meet me at home');
    const error = new TypeError('Bad place (44.13512, 9.68434) in "Meet me at home"');
    dispatchEvent(new ErrorEvent('error', { error }));
  });

const loadedSentry = (page: Page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').some(({ name }) => /sentry/.test(name)),
  );

reporting(
  'a crash report has the error and breadcrumbs, and nothing of the user’s',
  async ({ open, server, received }) => {
    const mara = await server.signUp('Mara');
    const { trail } = await createLayers(mara);
    const page = await open(mara, `/trails/${trail.id}`);
    await expect(page).toHaveTitle(/Coast week/);
    expect(await loadedSentry(page)).toBe(false);

    await crash(page);
    await expect.poll(() => received).toHaveLength(1);
    const [, kind, event] = received[0].split('\n').map((line) => JSON.parse(line));
    expect(kind).toEqual({ type: 'event' });
    expect(event.exception.values).toMatchObject([
      { type: 'TypeError', value: 'Bad place ([hidden], [hidden]) in [hidden]' },
    ]);
    expect(event.breadcrumbs.map(({ message }) => message)).toEqual(
      expect.arrayContaining(['Trail', 'GET /trails/:id/outline']),
    );
    expect(received[0]).not.toMatch(
      new RegExp(`Meet me|44\\.135|Coast week|eyJ|${trail.id}|${mara.id}|${mara.handle}`),
    );
  },
);

base('with no DSN, Sentry is never loaded', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  const asked = page.waitForResponse('**/api/client-config');
  await crash(page);
  await (await asked).finished();
  await page.getByRole('button', { name: 'Sign up' }).click();
  expect(await loadedSentry(page)).toBe(false);
});
