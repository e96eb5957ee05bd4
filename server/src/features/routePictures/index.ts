// A trail's route as a picture, for its card.

import { mapsApi, type MapTheme } from '@travel-memory/core';
import { LRUCache } from 'lru-cache';
import { allow } from '../../foundation/access';
import type { Row } from '../../foundation/db';
import { notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { loadDigests } from '../journeys';
import { drawRoute } from './draw';

const CACHE_BYTES = 8 * 1024 * 1024;

export const routePictures: Feature = (route, ctx) => {
  const pictures = new LRUCache<string, Buffer, { trail: Row<'trails'>; theme: MapTheme }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (picture) => picture.length,
    async fetchMethod(_key, _stale, { context: { trail, theme } }) {
      const points = (await loadDigests(ctx, [trail])).get(trail.id)?.route;
      if (!points?.length) throw notFound();
      return drawRoute(points, theme, ctx.places.shapes);
    },
  });

  route(
    mapsApi.routePicture,
    allow.viewTrailMedia,
    ({ subject: { trail }, query, request, reply }) => {
      const { theme } = query;
      const etag = `"${trail.id}-${trail.version}-${theme}"`;
      // A browser keeps the picture, and must ask before each use, so access is checked every time.
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      if (request.headers['if-none-match'] === etag) return void reply.code(304);
      return pictures.fetch(etag, { context: { trail, theme } });
    },
  );
};
