// Under an invite's notification: what is offered and the two answers, or how it was answered.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../components/controls/Button';
import { useAnswerInvite, useInvite } from '../../data/invites';
import { useGo } from '../../navigation/routes';
import { hasStatus } from '../../services/api';
import { useColors } from '../../theme';

type Props = { inviteId: string };

export function InviteActions({ inviteId }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const { data: invite, error, refetch } = useInvite(inviteId);
  const answer = useAnswerInvite(inviteId);
  const note = (text: string) => (
    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
      {text}
    </Text>
  );

  if (hasStatus(error, 404)) return note(t('sharing.invite.revoked'));
  if (!invite) return error && <Button onPress={() => refetch()}>{t('common.retry')}</Button>;
  const { status, albumIds, albumTitle: title, trailId, wholeTrail } = invite;
  if (status === 'declined' || status === 'revoked') return note(t(`sharing.invite.${status}`));

  if (status === 'accepted') {
    const albumId = albumIds.length === 1 && !wholeTrail ? albumIds[0] : undefined;
    return (
      <View style={styles.row}>
        {note(t('sharing.invite.accepted'))}
        <Button
          onPress={() =>
            albumId ? go.push('Album', { id: albumId }) : go.push('Trail', { id: trailId })
          }>
          {t(albumId ? 'sharing.invite.openAlbum' : 'sharing.invite.openTrail')}
        </Button>
      </View>
    );
  }
  return (
    <View style={styles.offer}>
      {note(
        wholeTrail
          ? t('sharing.invite.trail')
          : title === null
            ? t('sharing.invite.albums', { count: albumIds.length })
            : t('sharing.invite.album', { title }),
      )}
      <View style={styles.row}>
        <Button
          mode="contained"
          disabled={answer.isPending}
          onPress={() => answer.run('acceptInvite')}>
          {t('sharing.invite.accept')}
        </Button>
        <Button
          mode="outlined"
          disabled={answer.isPending}
          onPress={() => answer.run('declineInvite')}>
          {t('sharing.invite.decline')}
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
