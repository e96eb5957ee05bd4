// Which requests are pictures, and where a browser keeps them. Shared with the service worker.

export const PICTURE_CACHE_PREFIX = 'pictures-';

/** Captures the id, then the size. */
export const PICTURE_URL =
  /\/api\/(?:photos|pictures|trails)\/([\w-]+)\/(thumb|card|image|route-picture)(?:\?|$)/;
