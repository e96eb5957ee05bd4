import type { Migration } from './builder';

export const writeKeys: Migration = async ({ type, table, index }) => {
  await table(
    'writeKeys',
    {
      userId: type.partOf('users'),
      keyHash: type.id,
      requestHash: type.text,
      resultIds: type.text,
      createdAt: type.integer,
    },
    ['userId', 'keyHash'],
  );
  await index('writeKeys', 'age', ['createdAt']);
};
