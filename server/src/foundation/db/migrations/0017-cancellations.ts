import type { Migration } from './builder';

export const cancellations: Migration = async ({ type, table }) => {
  await table(
    'cancellations',
    { userId: type.partOf('users'), clientId: type.id, createdAt: type.integer },
    ['userId', 'clientId'],
  );
};
