import type { Migration } from './builder';

export const notifications: Migration = async ({ type, table, index }) => {
  await table('notifications', {
    id: type.key,
    userId: type.partOf('users'),
    type: type.text,
    actorId: type.partOf('users'),
    targetId: type.id,
    title: type.optionalText,
    read: type.counter,
    createdAt: type.integer,
  });
  await index('notifications', 'list', ['userId', 'createdAt', 'id']);
  await index('notifications', 'unread', ['userId', 'read']);
  await index('notifications', 'target', ['targetId', 'actorId']);
  await index('notifications', 'actor', ['actorId']);
};
