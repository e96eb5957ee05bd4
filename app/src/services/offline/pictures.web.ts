// Pictures in a browser are kept by the service worker, which also lets the app start offline.

import { useMetered } from '../api';
import {
  IN_USE,
  PICTURE_CACHE_PREFIX,
  PICTURE_URL,
  REST_MS,
  TILE_CACHE,
  TILE_URL,
  type Cancel,
  type Pictured,
} from './pictureUrls';
import { matchOptions } from './trim.web';

/** Browsers offer neither workers nor caches to a page on plain http, except on localhost. */
const hasWorkers = 'serviceWorker' in navigator;

function tellWorker(message: string | Cancel) {
  if (hasWorkers) navigator.serviceWorker.controller?.postMessage(message);
}

const cancelIfMetered = (metered: boolean) => metered && tellWorker({ cancel: 'all' });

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
    if (url.includes('/_expo/') || TILE_URL.test(url)) fetch(url).catch(() => undefined);
    else void keepPicture(url);
  }
}

export function keepPictures() {
  if (!hasWorkers) return;
  useMetered.subscribe(cancelIfMetered);
  if (!navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener('controllerchange', replayRequests, { once: true });
  }
  for (const type of ['keydown', 'pointerdown', 'scroll', 'touchmove', 'wheel'])
    window.addEventListener(type, reportUse, { capture: true, passive: true });
  // Offline, the worker that is already there carries on.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

export async function keepPicture(path: string) {
  if (!hasWorkers) return;
  if (TILE_URL.test(path)) await fetch(path, { priority: 'low' });
  else tellWorker(new URL(path, location.href).href);
}

const cacheNames = async () => ('caches' in window ? caches.keys() : []);
const holdsPictures = (name: string) => name.startsWith(PICTURE_CACHE_PREFIX);

export async function forgetPictures(pictures: Pictured[]) {
  if (pictures.length === 0) return;
  const cancel = pictures.map(({ id }) => id);
  tellWorker({ cancel });
  const ids = new Set<unknown>(cancel);
  for (const name of (await cacheNames()).filter(holdsPictures)) {
    const cache = await caches.open(name);
    const doomed = (await cache.keys()).filter(({ url }) => ids.has(PICTURE_URL.exec(url)?.[1]));
    await Promise.all(doomed.map((request) => cache.delete(request, matchOptions)));
  }
}

/** The map's tiles too, which show where someone has looked. */
export async function forgetAllPictures() {
  tellWorker({ cancel: 'all' });
  for (const name of await cacheNames())
    if (holdsPictures(name) || name === TILE_CACHE) await caches.delete(name);
}
