// Private messages between two people, over the socket and over HTTP.

import { chatApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { found, invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { messageView, pageOfConversations, pageOfMessages, readConversation } from './read';
import { receiveMessages } from './socket';
import { markRead, openConversation, sendMessage } from './write';

export { unreadConversations } from './read';

export const chat: Feature = (route, ctx) => {
  const { db } = ctx;

  route(chatApi.listConversations, allow.member, ({ userId, query }) =>
    pageOfConversations(db, userId, query.cursor),
  );

  route(chatApi.openConversation, allow.member, async ({ userId, body }) => {
    if (body.userId === userId) throw invalidField('userId', 'You cannot write to yourself.');
    return readConversation(db, userId, await openConversation(ctx, userId, body.userId));
  });

  route(chatApi.getConversation, allow.inConversation, ({ userId, params }) =>
    readConversation(db, userId, params.id),
  );

  route(chatApi.listMessages, allow.inConversation, ({ userId, subject, params, query }) =>
    pageOfMessages(db, params.id, [userId, subject.otherId ?? userId], query.cursor),
  );

  route(chatApi.sendMessage, allow.inConversation, ({ userId, params, body }) =>
    sendMessage(ctx, userId, { ...body, conversationId: params.id }),
  );

  route.replay(chatApi.sendMessage, {
    idsOf: ({ id }) => ({ id }),
    async answer({ id }, { recheck }) {
      await recheck(db);
      return messageView(
        found(await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst()),
      );
    },
  });

  route(chatApi.markRead, allow.inConversation, ({ userId, params, body }) =>
    markRead(ctx, userId, params.id, body.messageId),
  );

  receiveMessages(ctx);
};
