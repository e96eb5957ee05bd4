// Conversations and their messages.

import type { InfiniteData } from '@tanstack/react-query';
import { chatApi, type Conversation, type Message, type Page } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { queryClient } from './client';
import { refreshUnread } from './notifications';
import { pagedQuery, usePaged } from './paging';
import { refreshAfterEvent } from './refresh';
import { listKey } from './keys';
import { useInBackground } from './offline/background';
import { useRead } from './read';

/** After the list has loaded, and not for a passing glance. */
const KEEP_AFTER_MS = 1000;

const conversationKey = (id: string) => listKey('chat', 'conversations', id);
const messagesKey = (id: string) => listKey('chat', 'messages', id);

export const refreshChat = () => refreshAfterEvent({ queryKey: listKey('chat') });

export const refreshConversations = () =>
  Promise.all([refreshAfterEvent({ queryKey: listKey('chat', 'conversations') }), refreshUnread()]);

const messagePages = (id: string) => (cursor: string | undefined, signal: AbortSignal) =>
  call(chatApi.listMessages, { params: { id }, query: { cursor } }, { signal });

/** Asks only if the saved messages lack the latest. */
async function keepMessages({ id, lastMessageAt }: Conversation) {
  const query = pagedQuery(messagesKey(id), messagePages(id));
  const { pages } = await queryClient.ensureInfiniteQueryData(query);
  if ((pages[0]?.items[0]?.sentAt ?? '') < (lastMessageAt ?? ''))
    await queryClient.fetchInfiniteQuery({ ...query, staleTime: 0 });
}

/** Each of them opens at once, and offline too. */
export function useConversations() {
  const list = usePaged(listKey('chat', 'conversations'), (cursor, signal) =>
    call(chatApi.listConversations, { query: { cursor } }, { signal }),
  );
  useInBackground(list.data, keepMessages, KEEP_AFTER_MS);
  return list;
}

const listedConversation = (id: string) =>
  queryClient
    .getQueryData<InfiniteData<Page<Conversation>>>(listKey('chat', 'conversations'))
    ?.pages.flatMap((page) => page.items)
    .find((conversation) => conversation.id === id);

export const useConversation = (id: string) =>
  useRead({
    queryKey: conversationKey(id),
    queryFn: ({ signal }) => call(chatApi.getConversation, { params: { id } }, { signal }),
    // Not once the server has said that it is gone.
    initialData: () =>
      queryClient.getQueryState(conversationKey(id)) ? undefined : listedConversation(id),
    initialDataUpdatedAt: 1,
  });

/** Newest first. */
export const useMessages = (id: string) => usePaged(messagesKey(id), messagePages(id));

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
