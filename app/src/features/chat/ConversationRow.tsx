// One conversation in the list: who, the last message, when, and a dot while it is unread.

import type { Conversation } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar, Text, TouchableRipple } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { formatAge } from '../../services/format';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';

type Props = { conversation: Conversation };

const AVATAR_SIZE = 48;

export function ConversationRow({ conversation }: Props) {
  const { id, other, lastText, lastMessageAt, lastSenderId, unread } = conversation;
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const quiet = { color: colors.onSurfaceVariant };
  const mine = lastText !== null && lastSenderId !== other?.id;
  const preview = mine ? t('chat.youSaid', { text: lastText }) : (lastText ?? t('chat.noneLeft'));

  return (
    <TouchableRipple role="button" onPress={() => go.navigate('Conversation', { id })}>
      <View style={styles.row}>
        {other ? (
          <Avatar person={other} size={AVATAR_SIZE} />
        ) : (
          <PaperAvatar.Icon
            icon="account-off-outline"
            size={AVATAR_SIZE}
            color={colors.onSurfaceVariant}
            style={{ backgroundColor: colors.draft }}
          />
        )}
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="titleMedium" numberOfLines={1} style={styles.fill}>
              {other?.displayName ?? t('chat.deletedUser')}
            </Text>
            {!!lastMessageAt && (
              <Text variant="bodySmall" style={quiet}>
                {formatAge(lastMessageAt)}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Text
              variant="bodyMedium"
              numberOfLines={1}
              style={[styles.fill, unread ? styles.unread : quiet]}>
              {preview}
            </Text>
            {unread && (
              <View
                accessible
                role="img"
                aria-label={t('chat.unread')}
                style={[styles.dot, { backgroundColor: colors.primary }]}
              />
            )}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  unread: { fontWeight: '500' },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
