import type { Migration } from './builder';

export const layers: Migration = async ({ type, table, index }) => {
  const layer = {
    id: type.key,
    title: type.text,
    description: type.text,
    pickedPhotoId: type.optionalId,
    pictureId: type.optionalId,
    createdAt: type.integer,
    photoCount: type.counter,
    startAt: type.optionalInteger,
    startOffsetMinutes: type.optionalInteger,
    endAt: type.optionalInteger,
    endOffsetMinutes: type.optionalInteger,
    bestPhotoId: type.optionalId,
    coverPhotoId: type.optionalId,
    coverColor: type.optionalText,
  };

  await table('trails', {
    ...layer,
    ownerId: type.heldBy('users'),
    searchText: type.text,
    visibility: type.text,
    hidden: type.counter,
    likeCount: type.counter,
    commentCount: type.counter,
    version: type.counter,
    updatedAt: type.integer,
  });
  await index('trails', 'owner', ['ownerId', 'updatedAt', 'id']);

  await table('trailViewers', { trailId: type.partOf('trails'), userId: type.partOf('users') }, [
    'trailId',
    'userId',
  ]);
  await index('trailViewers', 'user', ['userId']);

  await table('subTrails', { ...layer, trailId: type.partOf('trails'), order: type.integer });
  await index('subTrails', 'trail', ['trailId']);

  await table('albums', {
    ...layer,
    trailId: type.partOf('trails'),
    subTrailId: type.partOf('subTrails'),
    order: type.integer,
  });
  await index('albums', 'trail', ['trailId']);
  await index('albums', 'subTrail', ['subTrailId']);

  await table(
    'albumEditors',
    {
      albumId: type.partOf('albums'),
      userId: type.partOf('users'),
      trailId: type.partOf('trails'),
    },
    ['albumId', 'userId'],
  );
  await index('albumEditors', 'trail', ['trailId', 'userId']);
  await index('albumEditors', 'user', ['userId']);

  await table(
    'albumPlaces',
    {
      albumId: type.partOf('albums'),
      placeKey: type.id,
      trailId: type.partOf('trails'),
      searchText: type.text,
    },
    ['albumId', 'placeKey'],
  );
  await index('albumPlaces', 'place', ['placeKey', 'trailId']);
  await index('albumPlaces', 'trail', ['trailId', 'placeKey']);

  await table('invites', {
    id: type.key,
    albumId: type.id,
    trailId: type.partOf('trails'),
    fromId: type.partOf('users'),
    toId: type.partOf('users'),
    status: type.text,
    createdAt: type.integer,
  });
  await index('invites', 'trail', ['trailId']);
  await index('invites', 'from', ['fromId']);
  await index('invites', 'to', ['toId']);

  await table(
    'invitedAlbums',
    { inviteId: type.partOf('invites'), albumId: type.partOf('albums') },
    ['inviteId', 'albumId'],
  );
  await index('invitedAlbums', 'album', ['albumId']);
};
