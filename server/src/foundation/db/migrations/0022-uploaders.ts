// Finds one person's or one camera's photos in a trail without reading the others, and an
// album's places without reading its photos.

import type { Migration } from './builder';

export const uploaders: Migration = async ({ db, index }) => {
  await index('photos', 'uploader', ['trailId', 'uploaderId', 'withheld']);
  await index('photos', 'camera', ['trailId', 'uploaderId', 'camera', 'localTime', 'id']);
  await db.schema.dropIndex('photos_albumPlace').execute();
  const place = ['placeStale', 'placeName', 'region', 'country'];
  await index('photos', 'albumPlace', ['albumId', 'withheld', ...place]);
};
