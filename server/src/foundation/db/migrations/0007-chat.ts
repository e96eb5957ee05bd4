import { sql } from 'kysely';
import type { Migration } from './builder';

export const chat: Migration = async ({ db, engine, type, table, index }) => {
  await table(
    'conversations',
    {
      id: type.id,
      userId: type.partOf('users'),
      otherId: `${type.optionalId} references "users" ("id") on delete set null`,
      lastMessageAt: type.counter,
      receivedAt: type.counter,
      readAt: type.counter,
    },
    ['id', 'userId'],
  );
  await index('conversations', 'pair', ['otherId', 'userId'], { unique: true });
  await index('conversations', 'list', ['userId', 'lastMessageAt', 'id']);

  await table('messages', {
    id: type.key,
    conversationId: type.id,
    senderId: type.partOf('users'),
    clientId: type.optionalId,
    text: type.text,
    sentAt: type.integer,
  });
  await index('messages', 'history', ['conversationId', 'sentAt', 'id']);
  await index('messages', 'client', ['senderId', 'conversationId', 'clientId'], { unique: true });

  // Events too long for NOTIFY pass between nodes through this table, which the adapter empties.
  if (engine === 'postgres')
    await sql`create unlogged table socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea)`.execute(db);
};
