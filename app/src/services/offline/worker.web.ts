// The service worker. The server has the last word on everything: what is kept here is used only
// when it cannot be reached.

import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';
import { answerPicture, holdOff, keepLater } from './pictureKeeper.web';
import { IN_USE, PICTURE_URL } from './pictureUrls';
import { matchOptions, trimmer } from './trim.web';

/** Filled in by the build. */
declare const SHELL_FILES: { url: string; revision: string | null }[];
declare const self: {
  addEventListener(type: 'message', listener: (event: Message) => void): void;
};
type Message = { data: string; waitUntil(work: Promise<unknown>): void };

const PARTS_KEPT = 60;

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

registerRoute(PICTURE_URL, answerPicture);
// A page says when it is in use, and names pictures to keep that it has not shown.
self.addEventListener('message', (event) => {
  if (event.data === IN_USE) holdOff();
  else if (PICTURE_URL.test(event.data)) event.waitUntil(keepLater(event.data));
});

// Parts of the app that load when first needed. Their names change with their content.
registerRoute(
  /\/(_expo|assets)\//,
  new CacheFirst({
    cacheName: 'parts',
    matchOptions,
    plugins: [{ cacheDidUpdate: trimmer('parts', PARTS_KEPT) }],
  }),
);
