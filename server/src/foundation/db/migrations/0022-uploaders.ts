// Finds one person's or one camera's photos in a trail without reading the others.

import type { Migration } from './builder';

export const uploaders: Migration = async ({ index }) => {
  await index('photos', 'uploader', ['trailId', 'uploaderId', 'withheld']);
  await index('photos', 'camera', ['trailId', 'uploaderId', 'camera', 'localTime', 'id']);
};
