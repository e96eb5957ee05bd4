// The service worker's store of pictures. It is filled only while the page is at rest, because
// writing a picture costs more than showing it, and would make scrolling and zooming stutter.

import pLimit from 'p-limit';
import type { RouteHandlerCallbackOptions } from 'workbox-core';
import { PICTURE_CACHE_PREFIX, PICTURE_URL, REST_MS, type Cancel } from './pictureUrls';
import { matchOptions, trimmer } from './trim.web';

/** About 200 MB in all, at the usual weight of each size. */
const PICTURES_KEPT = { thumb: 3000, card: 300, image: 100, 'route-picture': 300 };

const trimmers = new Map(
  Object.entries(PICTURES_KEPT).map(([size, count]) => {
    const cacheName = PICTURE_CACHE_PREFIX + size;
    return [cacheName, trimmer(cacheName, count)];
  }),
);
const cacheNameOf = (url: string) => PICTURE_CACHE_PREFIX + PICTURE_URL.exec(url)?.[2];

const inTurn = pLimit(1);
const waiting = new Set<string>();
let busyUntil = 0;

export function holdOff(): void {
  busyUntil = Date.now() + REST_MS;
}

export function cancelKeeping({ cancel }: Cancel): void {
  const ids = new Set<unknown>(cancel);
  for (const url of waiting)
    if (cancel === 'all' || ids.has(PICTURE_URL.exec(url)?.[1])) waiting.delete(url);
}

async function store(url: string) {
  while (Date.now() < busyUntil) await new Promise((wake) => setTimeout(wake, REST_MS / 4));
  if (!waiting.has(url)) return;
  const cacheName = cacheNameOf(url);
  const cache = await caches.open(cacheName);
  if (await cache.match(url, matchOptions)) return;
  // The browser has the bytes already. The server only says whether they may still be seen.
  const response = await fetch(url, { priority: 'low' }).catch(() =>
    fetch(url, { cache: 'force-cache' }),
  );
  // Read to its end first, so that nothing can be dropped between the last check and the write.
  await response.clone().blob();
  if (!response.ok || !waiting.has(url)) return;
  // A put fails when the disk is full, and these are the first things that can go.
  await cache.put(url, response).catch(() => caches.delete(cacheName));
  await trimmers.get(cacheName)?.();
}

export async function keepLater(url: string): Promise<void> {
  if (waiting.has(url)) return;
  waiting.add(url);
  await inTurn(store, url).catch(() => undefined);
  waiting.delete(url);
}

/** A kept picture is shown without asking. The app drops it when it may no longer be seen. */
export async function answerPicture({ request, event }: RouteHandlerCallbackOptions) {
  const { url } = request;
  holdOff();
  const kept = await caches.match(url, { cacheName: cacheNameOf(url), ...matchOptions });
  if (kept) return kept;
  const response = await fetch(request);
  if (response.ok) event.waitUntil(keepLater(url));
  return response;
}
