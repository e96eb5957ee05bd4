// One comment, with its author and its age.

import type { Comment } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { IconButton } from '../../components/controls/Button';
import { formatAge } from '../../services/format';
import { useGo } from '../../navigation/routes';
import { ownDirection, TOUCH_SIZE, useColors } from '../../theme';

type Props = { comment: Comment; onDelete?: () => void };

export function CommentRow({ comment: { author, text, createdAt }, onDelete }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const name = author.displayName;
  return (
    <View style={styles.row}>
      <Pressable
        role="link"
        aria-label={t('comments.profile', { name })}
        onPress={() => go.push('Profile', { id: author.id })}
        style={styles.avatar}>
        <Avatar person={author} size={36} />
      </Pressable>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="bodySmall" style={[styles.age, { color: colors.onSurfaceVariant }]}>
            {formatAge(createdAt)}
          </Text>
        </View>
        <Text variant="bodyMedium" selectable style={ownDirection}>
          {text}
        </Text>
      </View>
      {onDelete && (
        <IconButton
          icon="delete-outline"
          size={20}
          label={t('comments.delete', { name })}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingVertical: 6, paddingLeft: 12, paddingRight: 8 },
  avatar: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, paddingTop: 2, paddingRight: 8 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  age: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
