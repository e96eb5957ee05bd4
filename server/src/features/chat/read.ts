// Conversations and messages as one member sees them.

import type { Conversation, Message, Page } from '@travel-memory/core';
import { sql, type SqlBool } from 'kysely';
import { conversationsOf } from '../../foundation/access';
import { readPage, type Db, type Row } from '../../foundation/db';
import { found } from '../../foundation/errors';
import { isoTime, peopleById } from '../../foundation/views';

const MESSAGES_PER_PAGE = 40;

const isUnread = sql<SqlBool>`("users"."id" is not null and "receivedAt" > "readAt")`;

export const unreadConversations = (db: Db, userId: string) =>
  conversationsOf(db, userId).where(isUnread);

const withLastMessage = (db: Db, userId: string) =>
  conversationsOf(db, userId)
    .leftJoin('messages', (join) =>
      join.on(
        'messages.id',
        '=',
        sql<string>`(select "id" from "messages" as "last"
          where "last"."conversationId" = "conversations"."id"
            and "last"."senderId" in (${userId}, "users"."id")
          order by "last"."sentAt" desc limit 1)`,
      ),
    )
    .select(['conversations.id', 'users.id as otherId', 'lastMessageAt', 'text', 'senderId'])
    .select(isUnread.as('unread'));

type Listed = Awaited<ReturnType<ReturnType<typeof withLastMessage>['execute']>>;

async function conversationViews(db: Db, userId: string, rows: Listed): Promise<Conversation[]> {
  const others = await peopleById(
    db,
    rows.flatMap(({ otherId }) => otherId ?? []),
  );
  return rows.map((row) => ({
    id: row.id,
    memberIds: row.otherId ? [userId, row.otherId] : [userId],
    other: others.get(row.otherId ?? '') ?? null,
    lastMessageAt: row.lastMessageAt ? isoTime(row.lastMessageAt) : null,
    lastText: row.text,
    lastSenderId: row.senderId,
    unread: Boolean(row.unread),
  }));
}

export async function readConversation(db: Db, userId: string, id: string) {
  const rows = await withLastMessage(db, userId).where('conversations.id', '=', id).execute();
  return found((await conversationViews(db, userId, rows))[0]);
}

/** One that nobody has written in yet is left out. */
export async function pageOfConversations(db: Db, userId: string, cursor: string | undefined) {
  const page = await readPage(withLastMessage(db, userId).where('lastMessageAt', '>', 0), {
    by: ['lastMessageAt', 'conversations.id'],
    keyOf: (row) => [row.lastMessageAt, row.id],
    direction: 'desc',
    cursor,
  });
  return { ...page, items: await conversationViews(db, userId, page.items) };
}

type Side = Pick<Row<'conversations'>, 'userId' | 'readAt'>;

export const messageView = (row: Row<'messages'>, sides: Side[] = []): Message => ({
  ...row,
  sentAt: isoTime(row.sentAt),
  readBy: [
    row.senderId,
    ...sides
      .filter(({ userId, readAt }) => userId !== row.senderId && readAt >= row.sentAt)
      .map(({ userId }) => userId),
  ],
});

export async function pageOfMessages(
  db: Db,
  id: string,
  memberIds: string[],
  cursor: string | undefined,
): Promise<Page<Message>> {
  const sides = await db
    .selectFrom('conversations')
    .select(['userId', 'readAt'])
    .where('id', '=', id)
    .where('userId', 'in', memberIds)
    .execute();
  const messages = db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('senderId', 'in', memberIds);
  const page = await readPage(messages, {
    by: ['sentAt', 'id'],
    keyOf: (row) => [row.sentAt, row.id],
    direction: 'desc',
    cursor,
    size: MESSAGES_PER_PAGE,
  });
  return { ...page, items: page.items.map((row) => messageView(row, sides)) };
}
