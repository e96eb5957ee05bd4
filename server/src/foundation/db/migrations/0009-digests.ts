import type { Migration } from './builder';

export const digests: Migration = async ({ type, table }) => {
  await table(
    'digests',
    { trailId: type.partOf('trails'), version: type.integer, json: type.text },
    ['trailId'],
  );
};
