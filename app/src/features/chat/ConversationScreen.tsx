// One conversation. What the user has in front of them counts as read.

import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { limits } from '@travel-memory/core';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, IconButton } from '../../components/controls/Button';
import { Composer } from '../../components/forms/Composer';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { useDraft } from '../../components/forms/useDraft';
import { markConversationRead, useConversation, useMessages } from '../../data/chat';
import { useGo, type ScreenProps } from '../../navigation/routes';
import { useColors } from '../../theme';
import { MessageList, type MessageListRef } from './MessageList';
import { sendMessage, useOutbox } from './outbox';

const useAppInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

function MessageBox({ id, onSent }: { id: string; onSent: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useDraft(`message:${id}`, text || undefined, setText);
  return (
    <Composer
      label={t('chat.message')}
      value={text}
      limit={limits.messageMax}
      onChange={setText}
      onSend={(written) => {
        sendMessage(id, written);
        setText('');
        onSent();
      }}
    />
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const list = useRef<MessageListRef>(null);
  const conversation = useConversation(id);
  const messages = useMessages(id);
  const unsent = useOutbox((outbox) => outbox.unsent).filter((item) => item.conversationId === id);
  const { other, unread } = conversation.data ?? {};
  const name = other === null ? t('chat.deletedUser') : (other?.displayName ?? t('chat.title'));

  const inFront = useAppInFront();
  const [atNewest, setAtNewest] = useState(true);
  const toNewest = () => list.current?.scrollToOffset({ offset: 0 });
  const seen = useIsFocused() && inFront && atNewest;
  const newestId = messages.data?.[0]?.id;
  useEffect(() => {
    if (seen && unread && newestId) markConversationRead(id, newestId);
  }, [id, seen, unread, newestId]);

  return (
    <Screen
      title={name}
      subtitle={other ? `@${other.handle}` : undefined}
      actions={
        other && (
          <IconButton
            icon="account-outline"
            label={t('chat.viewProfile')}
            onPress={() => go.push('Profile', { id: other.id })}
          />
        )
      }>
      <QueryState query={conversation}>
        {(data) => (
          <>
            <View style={styles.fill}>
              <MessageList
                ref={list}
                conversation={data}
                query={messages}
                unsent={unsent}
                onAtNewest={setAtNewest}
              />
              {unread && !atNewest && (
                <View style={styles.jump}>
                  <Button mode="contained" icon="arrow-down" onPress={toNewest}>
                    {t('chat.newMessage')}
                  </Button>
                </View>
              )}
            </View>
            {other ? (
              <MessageBox key={id} id={id} onSent={toNewest} />
            ) : (
              <Text
                variant="bodyMedium"
                style={[styles.closed, { color: colors.onSurfaceVariant }]}>
                {t('chat.closed')}
              </Text>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  jump: { position: 'absolute', bottom: 8, alignSelf: 'center' },
  closed: { textAlign: 'center', padding: 16 },
});
