// Private conversations between two people.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { clientIdField, idField, textField } from './fields';
import { personSchema, timeSchema } from './models';

export const conversationSchema = z.object({
  id: z.string(),
  /** Only the reader, once the other account is deleted. */
  memberIds: z.array(z.string()),
  /** Null for a deleted user, who can no longer be written to. */
  other: personSchema.nullable(),
  lastMessageAt: timeSchema.nullable(),
  lastText: z.string().nullable(),
  lastSenderId: z.string().nullable(),
  unread: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string().nullable(),
  text: z.string(),
  sentAt: timeSchema,
  readBy: z.array(z.string()),
});
export type Message = z.infer<typeof messageSchema>;

const newMessageSchema = z.object({
  text: textField(limits.messageMax, { required: true }),
  clientId: clientIdField.optional(),
});

/** What `message:send` carries. */
export const outgoingMessageSchema = newMessageSchema.extend({ conversationId: idField });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const chatApi = {
  listConversations: endpoint({
    method: 'GET',
    path: '/conversations',
    summary: 'Your conversations, latest message first',
    query: pageQuery,
    response: pageOf(conversationSchema),
  }),
  openConversation: endpoint({
    method: 'POST',
    path: '/conversations',
    summary: 'Your conversation with a user, made if there is none',
    body: z.object({ userId: idField }),
    response: conversationSchema,
  }),
  getConversation: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'A conversation',
    response: conversationSchema,
  }),
  listMessages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'The messages of a conversation, newest first',
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
  sendMessage: endpoint({
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message without a socket',
    keyed: true,
    body: newMessageSchema,
    response: messageSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark a conversation as read, up to and including one message',
    body: z.object({ messageId: idField }),
  }),
};
