// One notification, which opens what it is about.

import type { Notification } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { formatAge } from '../../services/format';
import { useGo } from '../../navigation/routes';
import { useColors } from '../../theme';
import { InviteActions } from '../sharing';
import { sentenceOf } from './words';

type Props = { notification: Notification };

/** Where the trail is gone or not yet open to the reader, the person is all there is to show. */
const kinds = {
  follow: { icon: 'account-plus-outline', opens: 'Profile' },
  like: { icon: 'heart-outline', opens: 'Trail' },
  comment: { icon: 'comment-outline', opens: 'Comments' },
  invite: { icon: 'image-plus', opens: 'Profile' },
  message: { icon: 'message-outline', opens: 'Conversation' },
  photosDeleted: { icon: 'delete-outline', opens: 'Trail' },
  trailDeleted: { icon: 'delete-outline', opens: 'Profile' },
  audienceWidened: { icon: 'eye-outline', opens: 'Trail' },
  ownerLeaving: { icon: 'account-off-outline', opens: undefined },
  contributed: { icon: 'image-plus', opens: 'Trail' },
  editorRemoved: { icon: 'account-off-outline', opens: 'Trail' },
  albumMerged: { icon: 'account-off-outline', opens: 'Trail' },
} as const;

export function NotificationRow({ notification }: Props) {
  const { type, actor, targetId, trailGone, read, createdAt } = notification;
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const { icon, opens: usual } = kinds[type];
  const opens = usual && trailGone ? 'Profile' : usual;
  const age = formatAge(createdAt);

  const content = (
    <View style={styles.row}>
      <Avatar person={actor} />
      <View style={styles.fill}>
        <Text variant="bodyMedium" style={styles.text}>
          {sentenceOf(notification)}
        </Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {read ? age : `${t('notifications.new')} · ${age}`}
        </Text>
      </View>
      <Icon source={icon} size={20} color={colors.onSurfaceVariant} />
    </View>
  );
  return (
    <View style={[styles.frame, !read && { backgroundColor: colors.surfaceVariant }]}>
      {opens ? (
        <TouchableRipple
          role="button"
          onPress={() => go.push(opens, { id: opens === 'Profile' ? actor.id : targetId })}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
      {type === 'invite' && (
        <View style={styles.invite}>
          <InviteActions key={targetId} inviteId={targetId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16, paddingVertical: 12 },
  fill: { flex: 1, gap: 2 },
  text: { fontSize: 15, letterSpacing: 0.1 },
  invite: { paddingLeft: 70, paddingRight: 16, paddingBottom: 12 },
});
