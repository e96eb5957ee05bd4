// Bounds a cache. Workbox's own plugin reads a record of every entry for each write.

export const matchOptions = { ignoreVary: true };

/** Returns what to call after a write. It drops the oldest whenever a tenth may have been added. */
export function trimmer(cacheName: string, count: number) {
  let writes = 0;
  return async () => {
    if (writes++ % Math.ceil(count / 10) > 0) return;
    const cache = await caches.open(cacheName);
    for (const request of (await cache.keys()).slice(0, -count)) await cache.delete(request);
  };
}
