// Finds places by name or position. None of it depends on who asks.

import { mapsApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';

export const placeSearch: Feature = (route, { places }) => {
  route(mapsApi.searchPlaces, allow.member, ({ query }) => ({
    items: places.search(query.q),
    nextCursor: null,
  }));

  route(mapsApi.placeNear, allow.member, ({ body }) => ({ place: places.near(body) }));
};
