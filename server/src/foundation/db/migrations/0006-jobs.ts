import type { Migration } from './builder';

export const jobs: Migration = async ({ type, table, index }) => {
  await table('jobs', {
    id: type.key,
    kind: type.text,
    payload: type.text,
    runAt: type.integer,
    leasedUntil: type.counter,
    attempts: type.counter,
  });
  await index('jobs', 'due', ['runAt']);
};
