// Trails, sub-trails and albums.

import type { Feature } from '../../foundation/http';
import { basicRoutes } from './basics';
import { editingRoutes } from './editing';
import { removalRoutes } from './removal';
import { reshapingRoutes } from './reshaping';

export const layers: Feature = (route, ctx) => {
  for (const routes of [basicRoutes, editingRoutes, removalRoutes, reshapingRoutes])
    routes(route, ctx);
};

export { insertAlbums, insertSubTrails, insertTrail } from './insert';
export { closeGaps, sortByDate } from './order';
export { mergeAlbums } from './reshaping';
export { removeAlbums, removeSomeOfTrail, removeTrail } from './removal';
