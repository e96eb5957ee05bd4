import type { Migration } from './builder';

export const accounts: Migration = async ({ type, table, index }) => {
  await table('secrets', { name: type.key, value: type.text });

  await table('users', {
    id: type.key,
    email: type.id,
    handle: type.id,
    passwordHash: type.text,
    displayName: type.text,
    bio: type.text,
    searchText: type.text,
    avatarId: type.optionalId,
    status: type.text,
    deletionRequestedAt: type.optionalInteger,
    storedBytes: type.counter,
    createdAt: type.integer,
  });
  await index('users', 'email', ['email'], { unique: true });
  await index('users', 'handle', ['handle'], { unique: true });
  await index('users', 'leaving', ['deletionRequestedAt']);

  await table('sessions', {
    id: type.key,
    userId: type.partOf('users'),
    generation: type.counter,
    usedAt: type.integer,
  });
  await index('sessions', 'user', ['userId']);

  await table(
    'follows',
    {
      followerId: type.partOf('users'),
      followeeId: type.partOf('users'),
      mutual: type.counter,
      createdAt: type.integer,
    },
    ['followerId', 'followeeId'],
  );
  await index('follows', 'followers', ['followeeId', 'createdAt', 'followerId']);
  await index('follows', 'following', ['followerId', 'createdAt', 'followeeId']);

  await table(
    'blocks',
    { blockerId: type.partOf('users'), blockedId: type.partOf('users'), createdAt: type.integer },
    ['blockerId', 'blockedId'],
  );
  await index('blocks', 'blocked', ['blockedId', 'blockerId']);
};
