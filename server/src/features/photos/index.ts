// Photos: uploading, listing, correcting and deleting them.

import type { Feature } from '../../foundation/http';
import { cameraRoutes } from './cameras';
import { correctionRoutes } from './corrections';
import { editingRoutes } from './editing';
import { hintRoute } from './hints';
import { handleNaming } from './naming';
import { readingRoutes } from './reading';
import { handleRescoring } from './rescore';
import { uploadRoute } from './upload';

export { setCameraClock } from './clocks';
export { changePhotos } from './change';
export { previewTimes, type Origin } from './recorded';
export { removePhotos, removeSomePhotos } from './removal';

const parts = [
  uploadRoute,
  readingRoutes,
  editingRoutes,
  correctionRoutes,
  cameraRoutes,
  hintRoute,
];

export const photos: Feature = (route, ctx) => {
  handleNaming(ctx);
  handleRescoring(ctx);
  for (const part of parts) part(route, ctx);
};
