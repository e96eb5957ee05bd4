// Maps: base map tiles, place search, route pictures and GPX.

import type { Feature } from '../http';
import { tileRoutes } from './tileRoutes';
import { trailRoutes } from './trailRoutes';

export const basemap: Feature = (route, ctx) => {
  tileRoutes(route, ctx);
  trailRoutes(route, ctx);
};
