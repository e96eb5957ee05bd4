import type { Migration } from './builder';

export const reactions: Migration = async ({ type, table, index }) => {
  await table(
    'likes',
    {
      trailId: type.partOf('trails'),
      userId: type.partOf('users'),
      hidden: type.counter,
      createdAt: type.integer,
    },
    ['trailId', 'userId'],
  );
  await index('likes', 'user', ['userId']);

  await table('comments', {
    id: type.key,
    trailId: type.partOf('trails'),
    authorId: type.partOf('users'),
    clientId: type.id,
    text: type.text,
    hidden: type.counter,
    createdAt: type.integer,
  });
  await index('comments', 'thread', ['trailId', 'hidden', 'createdAt', 'id']);
  await index('comments', 'author', ['authorId', 'trailId', 'clientId'], { unique: true });
};
