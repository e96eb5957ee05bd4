// Photos: uploading, listing, correcting and deleting them.

import type { Feature } from '../http';
import { handleNaming } from './naming';
import { uploadRoute } from './upload';

export { previewTimes } from './recorded';
export { removePhotos } from './removal';

export const photos: Feature = (route, ctx) => {
  handleNaming(ctx);
  uploadRoute(route, ctx);
};
