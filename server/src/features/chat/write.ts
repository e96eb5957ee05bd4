// Starting a conversation, writing in it and marking it as read.

import type { Message, OutgoingMessage } from '@travel-memory/core';
import { allow, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { afterCommit, hold, transact } from '../../foundation/db';
import { forbidden, found } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { notify } from '../../foundation/live';
import { messageView } from './read';

/** Two people have one conversation, whoever opens it. */
export const openConversation = (ctx: Context, userId: string, otherId: string) =>
  transact(ctx.db, async (tx) => {
    await hold(tx, { users: [userId, otherId] });
    await allow.viewUser.check(tx, memberViewer(userId), otherId);
    const existing = await tx
      .selectFrom('conversations')
      .select('id')
      .where((eb) => eb.and({ userId, otherId }))
      .executeTakeFirst();
    if (existing) return existing.id;
    const id = newId();
    await tx
      .insertInto('conversations')
      .values([
        { id, userId, otherId },
        { id, userId: otherId, otherId: userId },
      ])
      .execute();
    return id;
  });

/** Sending the same `clientId` again answers with the first message, and delivers nothing. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  { conversationId, text, clientId }: OutgoingMessage,
): Promise<Message> {
  await ctx.throttle('message', senderId);
  return transact(ctx.db, async (tx) => {
    const check = () => allow.inConversation.check(tx, memberViewer(senderId), conversationId);
    await hold(tx, { users: [senderId, (await check()).otherId ?? senderId] });
    const { otherId, lastMessageAt } = await check();
    if (!otherId) throw forbidden('This account was deleted, and gets no more messages.');

    const sentAt = Math.max(ctx.now(), lastMessageAt + 1);
    const row = await tx
      .insertInto('messages')
      .values({ id: newId(), conversationId, senderId, clientId, text, sentAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row)
      return messageView(
        await tx
          .selectFrom('messages')
          .selectAll()
          .where((eb) => eb.and({ senderId, conversationId, clientId }))
          .executeTakeFirstOrThrow(),
      );

    const side = (userId: string) =>
      tx.updateTable('conversations').where((eb) => eb.and({ id: conversationId, userId }));
    await side(senderId).set({ lastMessageAt: sentAt }).execute();
    await side(otherId).set({ lastMessageAt: sentAt, receivedAt: sentAt }).execute();

    const message = messageView(row);
    afterCommit(tx, () => {
      for (const userId of [otherId, senderId]) ctx.live.emit(userId, 'message:new', message);
    });
    await notify(ctx, tx, [otherId], {
      type: 'message',
      actorId: senderId,
      targetId: conversationId,
    });
    return message;
  });
}

/** Once nothing newer has come, the notification about it counts as read too. */
export const markRead = (ctx: Context, userId: string, id: string, messageId: string) =>
  transact(ctx.db, async (tx) => {
    await hold(tx, { users: [userId] });
    const { sentAt } = found(
      await tx
        .selectFrom('messages')
        .select('sentAt')
        .where((eb) => eb.and({ id: messageId, conversationId: id }))
        .executeTakeFirst(),
    );
    const side = await tx
      .updateTable('conversations')
      .set({ readAt: sentAt })
      .where((eb) => eb.and({ id, userId }))
      .where('readAt', '<', sentAt)
      .returning('receivedAt')
      .executeTakeFirst();
    if (!side || side.receivedAt > sentAt) return;
    await tx
      .updateTable('notifications')
      .set({ read: 1 })
      .where((eb) => eb.and({ userId, targetId: id }))
      .execute();
    afterCommit(tx, () => ctx.live.emit(userId, 'unread:changed'));
  });
