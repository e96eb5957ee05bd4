// Homes, and the position of each photo that others are shown.

import type { Feature } from '../../foundation/http';
import { previewRoute } from './preview';
import { homeRoutes } from './routes';
import { handleFirstSearch } from './settle';

export { hideOnOpening, prepareToOpen } from './opening';
export { settlePlaces } from './settle';
export { shownColumns } from './shown';

export const homes: Feature = (route, ctx) => {
  handleFirstSearch(ctx);
  homeRoutes(route, ctx);
  previewRoute(route, ctx);
};
