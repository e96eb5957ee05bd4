// Which requests are pictures, and where a browser keeps them. Shared with the service worker.

export const PICTURE_CACHE_PREFIX = 'pictures-';

/** Captures the id, then the size. */
export const PICTURE_URL =
  /\/api\/(?:photos|pictures|trails)\/([\w-]+)\/(thumb|card|image|route-picture)(?:\?|$)/;

export const TILE_URL = /\/api\/basemap\/(world|streets)\//;
export const TILE_CACHE = 'tiles';

/** A photo or a picked cover in all its sizes, or a trail's route pictures up to a version. */
export type Pictured =
  { kind: 'photo' | 'picture'; id: string } | { kind: 'route'; id: string; version: number };

/** Tells the worker to give up the pictures that it was going to keep: those with these ids, or all. */
export type Cancel = { cancel: string[] | 'all' };

/** What a page tells the worker while someone scrolls or zooms, and how long that holds. */
export const IN_USE = 'in use';
export const REST_MS = 1000;
