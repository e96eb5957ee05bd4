// A conversation's messages, newest at the bottom, with older ones loaded on the way up.

import type { Message } from '@travel-memory/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { Loading, QueryState } from '../../components/states/QueryState';
import type { Paged } from '../../data/paging';
import { Bubble, UnsentBubble } from './Bubble';
import type { Unsent } from './outbox';

export type MessageListRef = FlatList<Message | Unsent>;

type Props = {
  query: Paged<Message>;
  unsent: Unsent[];
  otherName: string;
  ref: Ref<MessageListRef>;
};

const keyOf = (row: Message | Unsent) => ('id' in row ? row.id : row.clientId);

export function MessageList({ query, unsent, otherName, ref }: Props) {
  const { t } = useTranslation();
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
          title={t('chat.empty')}
          hint={t('chat.sayHello', { name: otherName })}
        />
      );
    }
    return (
      <FlatList
        ref={ref}
        inverted
        data={[...waiting, ...messages]}
        keyExtractor={keyOf}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={loadOlder}
        renderItem={({ item, index }) =>
          'id' in item ? (
            <Bubble
              message={item}
              before={messages[index - waiting.length + 1]}
              otherName={otherName}
            />
          ) : (
            <UnsentBubble item={item} />
          )
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Loading />
          ) : query.hasNextPage ? (
            <Button onPress={loadOlder}>{t('chat.earlier')}</Button>
          ) : null
        }
      />
    );
  };

  return <QueryState query={query}>{draw}</QueryState>;
}

const styles = StyleSheet.create({
  content: { padding: 12 },
});
