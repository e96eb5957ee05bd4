// Conversations and their messages.

import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { chatApi, type Message, type Page } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { queryClient } from './client';
import { refreshUnread } from './notifications';
import { usePaged } from './paging';
import { refreshAfterEvent } from './refresh';

const conversationKey = (id: string) => ['chat', 'conversations', id];
const messagesKey = (id: string) => ['chat', 'messages', id];

export const refreshChat = () => refreshAfterEvent({ queryKey: ['chat'] });

export const refreshConversations = () =>
  Promise.all([refreshAfterEvent({ queryKey: ['chat', 'conversations'] }), refreshUnread()]);

export const useConversations = () =>
  usePaged(['chat', 'conversations'], (cursor, signal) =>
    call(chatApi.listConversations, { query: { cursor } }, { signal }),
  );

export const useConversation = (id: string) =>
  useQuery({
    queryKey: conversationKey(id),
    queryFn: ({ signal }) => call(chatApi.getConversation, { params: { id } }, { signal }),
  });

/** Newest first. */
export const useMessages = (id: string) =>
  usePaged(messagesKey(id), (cursor, signal) =>
    call(chatApi.listMessages, { params: { id }, query: { cursor } }, { signal }),
  );

export const useOpenConversation = (onOpened: (id: string) => void) =>
  useAction({
    mutationFn: (userId: string) => call(chatApi.openConversation, { body: { userId } }),
    onSuccess(conversation) {
      queryClient.setQueryData(conversationKey(conversation.id), conversation);
      onOpened(conversation.id);
    },
  });

/** Puts a message into its conversation, once however often it is told. */
export function addMessage(message: Message) {
  const queryKey = messagesKey(message.conversationId);
  const query = queryClient.getQueryCache().find<InfiniteData<Page<Message>>>({ queryKey });
  const data = query?.state.data;
  const [first, ...older] = data?.pages ?? [];
  if (data?.pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
  if (data && first) {
    const items = [message, ...first.items].sort((a, b) => b.sentAt.localeCompare(a.sentAt));
    // Unlike setQueryData, this leaves a list that missed something stale.
    query.setState({ data: { ...data, pages: [{ ...first, items }, ...older] } });
  }
  // An answer that is under way was perhaps read before this message was sent.
  if (queryClient.isFetching({ queryKey })) void refreshAfterEvent({ queryKey });
  void refreshConversations();
}

/** If this fails it stays unread, and the next look at the conversation tries again. */
export function markConversationRead(id: string, messageId: string) {
  call(chatApi.markRead, { params: { id }, body: { messageId } }).then(
    refreshConversations,
    () => undefined,
  );
}
