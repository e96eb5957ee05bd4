import type { Migration } from './builder';

export const jobs: Migration = async ({ engine, type, table, index }) => {
  await table('jobs', {
    id: type.key,
    kind: type.text,
    payload: type.text,
    runAt: type.integer,
    leasedUntil: type.counter,
    attempts: type.counter,
  });
  await index('jobs', 'due', ['runAt']);

  // The socket.io adapter passes events that are too large for a notification through this table.
  if (engine === 'postgres')
    await table('socket_io_attachments', {
      id: 'bigserial unique',
      created_at: 'timestamptz default now()',
      payload: 'bytea',
    });
};
