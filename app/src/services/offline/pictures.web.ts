// Pictures in a browser are kept by the service worker, which also lets the app start offline.

import { PICTURE_CACHE_PREFIX, PICTURE_URL } from './pictureUrls';

/** What loaded before the worker took over passes through it once, to be kept. */
function replayRequests() {
  const urls = performance.getEntriesByType('resource').map(({ name }) => name);
  for (const url of new Set(urls)) {
    if (PICTURE_URL.test(url) || url.includes('/_expo/')) fetch(url).catch(() => undefined);
  }
}

export function keepPictures() {
  // Browsers offer neither workers nor caches to a page on plain http, except on localhost.
  if (!('serviceWorker' in navigator)) return;
  if (!navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', replayRequests, { once: true });
  }
  // Offline, the worker that is already there carries on.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

export async function keepPicture(path: string) {
  if (!('serviceWorker' in navigator) || !navigator.serviceWorker.controller) return;
  if (await caches.match(path, { ignoreVary: true })) return;
  await (await fetch(path, { priority: 'low' })).blob();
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
