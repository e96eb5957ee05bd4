// Offers a better album for the photos that nothing could be worked out for.

import { isDated } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { useColors } from '../../../theme';
import type { Editing } from '../sheets/EditSheet';
import type { ShownProposal } from '../useProposal';

type Props = { proposal: ShownProposal; onEdit: (editing: Editing) => void };

export function UndatedCard({ proposal, onEdit }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const albums = proposal.subTrails.flatMap((subTrail) => subTrail.albums);
  const from = albums.find(({ saved, photos }) => !saved && !photos.some(isDated));
  if (!from || albums.length === 1) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}>
      <Icon source="calendar-question" size={22} color={colors.onTertiaryContainer} />
      <Text variant="bodyMedium" style={[styles.text, { color: colors.onTertiaryContainer }]}>
        {t('filing.proposal.undated', { count: from.photos.length })}
      </Text>
      <Button compact onPress={() => onEdit({ type: 'movePhotos', photos: from.photos, from })}>
        {t('filing.proposal.chooseAlbum')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: 16,
  },
  text: { flex: 1 },
});
