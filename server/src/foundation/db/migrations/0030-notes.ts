// Notes, and those whose deletion can still be undone.

import type { Migration } from './builder';

export const notes: Migration = async ({ table, index, type }) => {
  const columns = {
    id: type.key,
    trailId: type.partOf('trails'),
    albumId: type.partOf('albums'),
    authorId: type.partOf('users'),
    clientId: type.text,
    title: type.text,
    text: type.text,
    revision: type.counter,
    takenAt: type.integer,
    utcOffsetMinutes: type.integer,
    photoId: type.optionalId,
    photoTakenAt: type.optionalInteger,
    photoOffsetMinutes: type.optionalInteger,
    withheld: type.counter,
    createdAt: type.integer,
  };
  await table('notes', columns);
  await index('notes', 'order', ['trailId', 'withheld', 'takenAt', 'createdAt', 'id']);
  await index('notes', 'album', ['albumId']);
  await index('notes', 'request', ['authorId', 'trailId', 'clientId'], { unique: true });

  await table('deletedNotes', { ...columns, deletedBy: type.id, deletedAt: type.integer });
  for (const parent of ['trailId', 'albumId', 'authorId'])
    await index('deletedNotes', parent, [parent]);
};
