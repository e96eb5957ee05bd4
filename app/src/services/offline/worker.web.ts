// The service worker. The server has the last word on everything: what is kept here is used only
// when it cannot be reached.

import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst, NetworkOnly } from 'workbox-strategies';
import { PICTURE_CACHE_PREFIX, PICTURE_URL } from './pictureUrls';

/** Filled in by the build. */
declare const SHELL_FILES: { url: string; revision: string | null }[];

/** About 200 MB in all, at the usual weight of each size. */
const PICTURES_KEPT = { thumb: 3000, card: 300, image: 100, 'route-picture': 300 };
const matchOptions = { ignoreVary: true };

const newest = (maxEntries: number) =>
  new ExpirationPlugin({ maxEntries, matchOptions, purgeOnQuotaError: true });

const dropWhenRefused = (cacheName: string): WorkboxPlugin => ({
  async fetchDidSucceed({ request, response }) {
    if (response.status === 404) await (await caches.open(cacheName)).delete(request, matchOptions);
    return response;
  },
});

// A new version waits until the app's tabs close: taking over from a busy worker stalls page loads.
// The page itself comes from the server, so it is the new one at once.
clientsClaim();

registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 5,
      plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
    }),
    { denylist: [/^\/api\//] },
  ),
);
precacheAndRoute(SHELL_FILES);

for (const [size, count] of Object.entries(PICTURES_KEPT)) {
  const cacheName = PICTURE_CACHE_PREFIX + size;
  registerRoute(
    ({ url }) => PICTURE_URL.exec(url.href)?.[2] === size,
    new NetworkFirst({
      cacheName,
      matchOptions,
      plugins: [dropWhenRefused(cacheName), newest(count)],
    }),
  );
}

// Parts of the app that load when first needed. Their names change with their content.
registerRoute(
  /\/(_expo|assets)\//,
  new CacheFirst({ cacheName: 'parts', matchOptions, plugins: [newest(60)] }),
);
