// Trails, sub-trails and albums.

import type { Feature } from '../http';
import { basicRoutes } from './basics';

export const layers: Feature = (route, ctx) => {
  basicRoutes(route, ctx);
};

export { insertAlbums, insertSubTrails, insertTrail } from './insert';
