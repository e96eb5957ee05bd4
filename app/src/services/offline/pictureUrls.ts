// Which requests are pictures, and where a browser keeps them. Shared with the service worker.

export const PICTURE_CACHE_PREFIX = 'pictures-';

/** Captures the id, then the size. */
export const PICTURE_URL =
  /\/api\/(?:photos|pictures|trails)\/([\w-]+)\/(thumb|card|image|route-picture)(?:\?|$)/;

/** What a page tells the worker while someone scrolls or zooms, and how long that holds. */
export const IN_USE = 'in use';
export const REST_MS = 1000;
