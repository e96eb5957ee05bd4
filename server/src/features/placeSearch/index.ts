// Finds places by name or position.

import { mapsApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { spotRoutes } from './spots';

export const placeSearch: Feature = (route, ctx) => {
  const { places } = ctx;
  spotRoutes(route, ctx);

  route(mapsApi.searchPlaces, allow.member, ({ query }) => ({
    items: places.search(query.q),
    nextCursor: null,
  }));

  route(mapsApi.placeNear, allow.member, ({ body }) => ({ place: places.near(body) }));
};
