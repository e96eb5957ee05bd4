// Who someone is, their three counts, and what the reader can do about them.

import type { FollowList, Profile } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Avatar } from '../../components/pictures/Avatar';
import { Button, IconButton } from '../../components/controls/Button';
import { formatCount, joined } from '../../services/format';
import { useOpenConversation } from '../../data/chat';
import { useSetFollowing } from '../../data/people';
import { useGo } from '../../navigation/routes';
import { ownDirection, TOUCH_SIZE, useColors } from '../../theme';

type Props = { profile: Profile; own: boolean };

const LARGE_NAME_LENGTH = 24;

function Counts({ profile }: Pick<Props, 'profile'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const figure = (noun: 'trails' | FollowList, count: number) => (
    <Text variant="bodyMedium" style={styles.figure}>
      <Text variant="titleMedium">{formatCount(count)}</Text>{' '}
      {t(`people.counts.${noun}`, { count })}
    </Text>
  );
  const link = (list: FollowList, count: number) => (
    <TouchableRipple
      role="button"
      style={styles.count}
      onPress={() => go.push('Follows', { id: profile.id, list })}>
      {figure(list, count)}
    </TouchableRipple>
  );
  return (
    <View style={[styles.counts, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.count}>{figure('trails', profile.trailCount)}</View>
      {link('followers', profile.followerCount)}
      {link('following', profile.followingCount)}
    </View>
  );
}

function Approaches({ profile: { id, followedByMe } }: Pick<Props, 'profile'>) {
  const { t } = useTranslation();
  const go = useGo();
  const following = useSetFollowing(id);
  const conversation = useOpenConversation((opened) => go.navigate('Conversation', { id: opened }));
  return (
    <View style={styles.actions}>
      <Button
        mode={followedByMe ? 'outlined' : 'contained'}
        style={styles.fill}
        onPress={() => following.run(!followedByMe)}>
        {t(followedByMe ? 'people.unfollow' : 'people.follow')}
      </Button>
      <Button
        mode="outlined"
        style={styles.fill}
        disabled={conversation.isPending}
        onPress={() => conversation.run(id)}>
        {t('people.message')}
      </Button>
    </View>
  );
}

export function ProfileHeader({ profile, own }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const tie = profile.followsMe && t(profile.followedByMe ? 'people.friends' : 'people.followsYou');
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar person={profile} size={80} />
        <View style={styles.fill}>
          <Text
            variant={profile.displayName.length > LARGE_NAME_LENGTH ? 'titleMedium' : 'titleLarge'}>
            {profile.displayName}
          </Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {joined([`@${profile.handle}`, tie])}
          </Text>
        </View>
        {own && (
          <IconButton
            icon="pencil-outline"
            mode="outlined"
            size={20}
            label={t('settings.editProfile')}
            onPress={() => go.navigate('EditProfile')}
          />
        )}
      </View>
      {!!profile.bio && (
        <Text selectable variant="bodyMedium" style={ownDirection}>
          {profile.bio}
        </Text>
      )}
      <Counts profile={profile} />
      {!own && <Approaches profile={profile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  fill: { flex: 1 },
  counts: { flexDirection: 'row', borderRadius: 12, overflow: 'hidden' },
  count: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', padding: 4 },
  figure: { textAlign: 'center' },
  actions: { flexDirection: 'row', gap: 10 },
});
