// A conversation's messages, newest at the bottom, with older ones loaded on the way up.

import type { Conversation, Message } from '@travel-memory/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { Loading, QueryState } from '../../components/states/QueryState';
import type { Paged } from '../../data/paging';
import { useOnline } from '../../services/api';
import { useColors } from '../../theme';
import { Bubble, UnsentBubble } from './Bubble';
import type { Unsent } from './outbox';

export type MessageListRef = FlatList<Message | Unsent>;

type Props = {
  conversation: Conversation;
  query: Paged<Message>;
  unsent: Unsent[];
  /** Says, as the user scrolls, whether the newest message is in view. */
  onAtNewest: (atNewest: boolean) => void;
  ref: Ref<MessageListRef>;
};

/** Scrolled less than this, part of a one-line message still shows. */
const NEAR_NEWEST = 32;

const keyOf = (row: Message | Unsent) => ('id' in row ? row.id : row.clientId);

/** All that the list of conversations knows of one that was never opened on this device. */
function lastMessageOf({ id, lastText, lastSenderId, lastMessageAt }: Conversation): Message[] {
  if (!lastText || !lastSenderId || !lastMessageAt) return [];
  const sent = { text: lastText, senderId: lastSenderId, sentAt: lastMessageAt };
  return [{ ...sent, id, conversationId: id, clientId: null, readBy: [] }];
}

export function MessageList({ conversation, query, unsent, onAtNewest, ref }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = conversation.other?.displayName;
  const lastOnly = !useOnline() && !query.data;
  const loadOlder = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  const draw = (messages: Message[]) => {
    const arrived = new Set(messages.map((message) => message.clientId));
    const waiting = unsent.filter((item) => !arrived.has(item.clientId)).reverse();
    if (!messages.length && !waiting.length) {
      return (
        <EmptyState
          icon="message-outline"
          title={t(name ? 'chat.empty' : 'chat.noneLeft')}
          hint={name && t('chat.sayHello', { name })}
        />
      );
    }
    return (
      <FlatList
        ref={ref}
        testID="messages"
        inverted
        data={[...waiting, ...messages]}
        keyExtractor={keyOf}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={loadOlder}
        onScroll={({ nativeEvent }) => onAtNewest(nativeEvent.contentOffset.y < NEAR_NEWEST)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: NEAR_NEWEST,
        }}
        renderItem={({ item, index }) =>
          'id' in item ? (
            <Bubble
              message={item}
              before={messages[index - waiting.length + 1]}
              otherName={name ?? t('chat.deletedUser')}
            />
          ) : (
            <UnsentBubble item={item} />
          )
        }
        ListFooterComponent={
          lastOnly ? (
            <Text variant="bodySmall" style={[styles.note, { color: colors.onSurfaceVariant }]}>
              {t('chat.earlierOffline')}
            </Text>
          ) : query.isFetchingNextPage ? (
            <Loading />
          ) : query.hasNextPage ? (
            <Button onPress={loadOlder}>{t('chat.earlier')}</Button>
          ) : null
        }
      />
    );
  };

  if (lastOnly) return draw(lastMessageOf(conversation));
  return <QueryState query={query}>{draw}</QueryState>;
}

const styles = StyleSheet.create({
  content: { padding: 12 },
  note: { textAlign: 'center', padding: 8 },
});
