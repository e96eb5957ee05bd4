// The service worker. It keeps the app itself, the pictures and the map's tiles.

import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly, StaleWhileRevalidate } from 'workbox-strategies';
import { answerPicture, cancelKeeping, holdOff, keepLater } from './pictureKeeper.web';
import { IN_USE, PICTURE_URL, TILE_CACHE, TILE_URL, type Cancel } from './pictureUrls';
import { matchOptions, trimmer } from './trim.web';

/** Filled in by the build. */
declare const SHELL_FILES: { url: string; revision: string | null }[];
declare const self: {
  addEventListener(type: 'message', listener: (event: Message) => void): void;
};
type Message = { data: string | Cancel; waitUntil(work: Promise<unknown>): void };

const PARTS_KEPT = 60;
const TILES_KEPT = 600;

/** A proxy answers for a server that is down. */
const refuseProxyPages: WorkboxPlugin = {
  async fetchDidSucceed({ response }) {
    if (response.status >= 500) throw new Error(`The page was answered with ${response.status}`);
    return response;
  },
};

// A new version waits until the app's tabs close: taking over from a busy worker stalls page loads.
// The page itself comes from the server, so it is the new one at once.
clientsClaim();

registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 1.5,
      plugins: [refuseProxyPages, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
    }),
    { denylist: [/^\/api\//] },
  ),
);
precacheAndRoute(SHELL_FILES);

registerRoute(PICTURE_URL, answerPicture);
// A page says when it is in use, and names pictures to keep that it has not shown.
self.addEventListener('message', (event) => {
  if (typeof event.data === 'object') cancelKeeping(event.data);
  else if (event.data === IN_USE) holdOff();
  else if (PICTURE_URL.test(event.data)) event.waitUntil(keepLater(event.data));
});

registerRoute(
  TILE_URL,
  new StaleWhileRevalidate({
    cacheName: TILE_CACHE,
    matchOptions,
    plugins: [{ cacheDidUpdate: trimmer(TILE_CACHE, TILES_KEPT) }],
  }),
);

// Parts of the app that load when first needed. Their names change with their content.
registerRoute(
  /\/(_expo|assets)\//,
  new CacheFirst({
    cacheName: 'parts',
    matchOptions,
    plugins: [{ cacheDidUpdate: trimmer('parts', PARTS_KEPT) }],
  }),
);
