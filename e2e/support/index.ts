// Each browser test gets its own server, and fails on an uncaught error or a refused resource.

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer, type TestUser } from '../../server/test/support';
import { signIn } from './pages';

type Fixtures = {
  /** Settings for this test's server: `test.use({ serverEnv })`. */
  serverEnv: Record<string, string>;
  server: TestServer;
  /** Signs `user` in on `page` and opens `path`. */
  open: (user: TestUser, path?: string) => Promise<Page>;
  /** The same on another device. */
  openElsewhere: (user: TestUser, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  watch: (context: BrowserContext) => void;
};

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, provide) => {
    const server = await startTestServer({ onDisk: true, env: serverEnv });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  watch: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      function watch(watched: BrowserContext) {
        watched.on('weberror', (fault) =>
          faults.push(fault.error().stack ?? fault.error().message),
        );
        watched.on('console', (line) => {
          if (line.text().includes('Content Security Policy')) faults.push(line.text());
        });
      }
      watch(context);
      await provide(watch);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  open: ({ page }, provide) =>
    provide(async (user, path = '/') => {
      await signIn(page, path, user);
      return page;
    }),
  openElsewhere: async ({ browser, watch }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, path = '/', options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await signIn(page, path, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export * from '../../server/test/support';
export * from './images';
export * from './pages';
