import { sql } from 'kysely';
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
    localTime: type.optionalText,
    offsetMinutes: type.optionalInteger,
    fileDate: type.optionalText,
    deviceZone: type.optionalText,
    nameTime: type.optionalText,
    timeCorrections: type.optionalText,
    lendsClockAt: type.optionalInteger,
    borrowsClockAt: type.optionalInteger,
    lendsZoneAt: type.optionalInteger,
    borrowsZoneAt: type.optionalInteger,
    lat: type.optionalReal,
    lng: type.optionalReal,
    placeName: type.optionalText,
    region: type.optionalText,
    country: type.optionalText,
    townLat: type.optionalReal,
    townLng: type.optionalReal,
    placePrivacy: `${type.text} default 'auto'`,
    placeBlanked: type.counter,
    placePending: type.counter,
    earlierPlaces: type.optionalText,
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
  for (const link of ['lendsClockAt', 'borrowsClockAt', 'lendsZoneAt', 'borrowsZoneAt'])
    await index('photos', link, ['trailId', link], { where: sql`${sql.id(link)} is not null` });

  await table(
    'cameraClocks',
    {
      trailId: type.partOf('trails'),
      uploaderId: type.partOf('users'),
      camera: type.text,
      aheadOfUtc: type.integer,
      utcOffsetMinutes: type.integer,
    },
    ['trailId', 'uploaderId', 'camera'],
  );
  await index('cameraClocks', 'uploader', ['uploaderId']);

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
