import type { Migration } from './builder';

export const photos: Migration = async ({ type, table, index }) => {
  await table('photos', {
    id: type.key,
    albumId: type.heldBy('albums'),
    trailId: type.heldBy('trails'),
    uploaderId: type.heldBy('users'),
    clientId: type.id,
    sha256: type.optionalId,
    storageKey: type.text,
    thumbKey: type.text,
    bytes: type.integer,
    width: type.integer,
    height: type.integer,
    color: type.text,
    coverScore: type.integer,
    takenAt: type.integer,
    utcOffsetMinutes: type.integer,
    timeSource: type.text,
    lat: type.optionalReal,
    lng: type.optionalReal,
    placeName: type.optionalText,
    region: type.optionalText,
    country: type.optionalText,
    townLat: type.optionalReal,
    townLng: type.optionalReal,
    placePrivacy: `${type.text} default 'auto'`,
    camera: type.optionalText,
    caption: type.text,
    hidden: type.counter,
    createdAt: type.integer,
  });
  await index('photos', 'client', ['uploaderId', 'clientId'], { unique: true });
  await index('photos', 'original', ['uploaderId', 'trailId', 'sha256'], { unique: true });
  await index('photos', 'trailOrder', ['trailId', 'hidden', 'takenAt', 'createdAt', 'id']);
  await index('photos', 'albumOrder', ['albumId', 'hidden', 'takenAt', 'createdAt', 'id']);
  await index('photos', 'albumCover', ['albumId', 'hidden', 'coverScore desc', 'takenAt', 'id']);
  await index('photos', 'albumPlace', ['albumId', 'hidden', 'placeName', 'region', 'country']);

  await table('pictures', {
    id: type.key,
    ownerId: type.heldBy('users'),
    trailId: `${type.optionalId} references "trails" ("id")`,
    storageKey: type.text,
    thumbKey: type.text,
    bytes: type.integer,
    color: type.text,
    createdAt: type.integer,
  });
  await index('pictures', 'owner', ['ownerId']);
  await index('pictures', 'trail', ['trailId']);
};
