// One message: the user's own on the right, grey until the server has it.

import type { Message } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { formatDate, formatTime } from '../../services/format';
import { useAccount } from '../../services/api';
import { ownDirection, useColors } from '../../theme';
import { discardMessage, retryMessage, type Unsent } from './outbox';

type FrameProps = { text: string; note: string; mine: boolean; color: string; author: string };

function Frame({ text, note, mine, color, author }: FrameProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${author}: ${text}, ${note}`}
      style={[styles.bubble, mine ? styles.mine : styles.theirs, { backgroundColor: color }]}>
      <Text selectable variant="bodyLarge" style={[styles.text, ownDirection]}>
        {text}
      </Text>
      <Text variant="labelSmall" style={[styles.note, { color: colors.onSurfaceVariant }]}>
        {note}
      </Text>
    </View>
  );
}

type Props = { message: Message; before?: Message; otherName: string };

export function Bubble({ message, before, otherName }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const mine = message.senderId === useAccount().id;
  const day = formatDate(message.sentAt);
  return (
    <View style={before?.senderId !== message.senderId && styles.newTurn}>
      {(!before || formatDate(before.sentAt) !== day) && (
        <Text variant="labelMedium" style={[styles.day, { color: colors.onSurfaceVariant }]}>
          {day}
        </Text>
      )}
      <Frame
        text={message.text}
        note={formatTime(message.sentAt)}
        mine={mine}
        author={mine ? t('chat.you') : otherName}
        color={mine ? colors.primaryContainer : colors.elevation.level2}
      />
    </View>
  );
}

export function UnsentBubble({ item }: { item: Unsent }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      <Frame
        text={item.text}
        note={t(`chat.states.${item.state}`)}
        mine
        author={t('chat.you')}
        color={item.state === 'refused' ? colors.failed : colors.draft}
      />
      {item.state !== 'sending' && (
        <View style={styles.actions}>
          <Button compact onPress={() => discardMessage(item)}>
            {t('chat.discard')}
          </Button>
          <Button compact onPress={() => retryMessage(item)}>
            {t('common.retry')}
          </Button>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
    marginTop: 3,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: 5 },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 5 },
  text: { maxWidth: '100%', lineHeight: 22, letterSpacing: 0 },
  note: { marginLeft: 'auto', fontWeight: '400' },
  newTurn: { paddingTop: 7 },
  day: { textAlign: 'center', paddingVertical: 10 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 4 },
});
