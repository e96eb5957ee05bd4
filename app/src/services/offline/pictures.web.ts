// Pictures in a browser are kept by the service worker, which also lets the app start offline.

import { IN_USE, PICTURE_CACHE_PREFIX, PICTURE_URL, REST_MS } from './pictureUrls';

const tellWorker = (message: string) => navigator.serviceWorker.controller?.postMessage(message);

let toldAt = 0;
function reportUse({ timeStamp }: Event) {
  if (timeStamp - toldAt < REST_MS / 4) return;
  toldAt = timeStamp;
  tellWorker(IN_USE);
}

/** What loaded before the worker took over passes through it once, to be kept. */
function replayRequests() {
  const urls = performance.getEntriesByType('resource').map(({ name }) => name);
  for (const url of new Set(urls)) {
    if (url.includes('/_expo/')) fetch(url).catch(() => undefined);
    else void keepPicture(url);
  }
}

export function keepPictures() {
  // Browsers offer neither workers nor caches to a page on plain http, except on localhost.
  if (!('serviceWorker' in navigator)) return;
  if (!navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', replayRequests, { once: true });
  }
  for (const type of ['keydown', 'pointerdown', 'scroll', 'touchmove', 'wheel'])
    window.addEventListener(type, reportUse, { capture: true, passive: true });
  // Offline, the worker that is already there carries on.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

export async function keepPicture(path: string) {
  if ('serviceWorker' in navigator) tellWorker(new URL(path, location.href).href);
}

export async function forgetPictures(matches?: (id: string) => boolean) {
  if (!('caches' in window)) return;
  for (const name of await caches.keys()) {
    if (!name.startsWith(PICTURE_CACHE_PREFIX)) continue;
    const cache = await caches.open(name);
    const doomed = (await cache.keys()).filter(
      ({ url }) => !matches || matches(PICTURE_URL.exec(url)?.[1] ?? ''),
    );
    await Promise.all(doomed.map((request) => cache.delete(request, { ignoreVary: true })));
  }
}
