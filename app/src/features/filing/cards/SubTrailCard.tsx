// One sub-trail of a proposal, with the albums that get photos: grey while it is not saved.

import type { ProposedAlbum, ProposedSubTrail } from '@travel-memory/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PopupMenu } from '../../../components/PopupMenu';
import { useColors } from '../../../theme';
import type { Editing } from '../sheets/EditSheet';
import type { ShownProposal } from '../useProposal';
import { countOf, joined, periodOf } from '../words';
import { LayerRow, NewMark } from './LayerRow';

type Props = {
  subTrail: ProposedSubTrail;
  proposal: ShownProposal;
  /** Without it, nothing can be changed. */
  onEdit?: (editing: Editing) => void;
};

export const SubTrailCard = memo(function SubTrailCard({ subTrail, proposal, onEdit }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { title, photos, saved } = subTrail;
  const { subTrails, target } = proposal;
  const amongSaved = target.subTrails.length > 0;
  const severalAlbums = subTrails.flatMap(({ albums }) => albums).length > 1;

  const item = (label: string, icon: string, editing: Editing) => ({
    label,
    icon,
    onPress: () => onEdit?.(editing),
  });
  const rename = (layer: ProposedAlbum) =>
    item(t('filing.edit.rename'), 'pencil-outline', { type: 'rename', layer });

  const subTrailItems = [
    rename(subTrail),
    subTrails.length > 1 &&
      item(t('filing.edit.merge'), 'call-merge', {
        type: 'moveAlbums',
        albums: subTrail.albums,
        from: subTrail,
        heading: t('filing.edit.mergeNamed', { title }),
      }),
  ];

  const albumItems = (album: ProposedAlbum) => [
    !album.saved && rename(album),
    (album.saved || severalAlbums) &&
      item(t(album.saved ? 'filing.edit.movePhotos' : 'filing.edit.merge'), 'call-merge', {
        type: 'movePhotos',
        photos: album.photos,
        from: album,
        heading: album.saved ? undefined : t('filing.edit.mergeNamed', { title: album.title }),
      }),
    !album.saved &&
      severalAlbums &&
      target.mayAdd === 'subTrails' &&
      item(t('filing.edit.moveAlbum'), 'folder-move-outline', {
        type: 'moveAlbums',
        albums: [album],
        from: subTrail,
        heading: t('filing.edit.moveNamed', { title: album.title }),
      }),
    item(t('filing.edit.choosePhotos'), 'image-multiple-outline', {
      type: 'photos',
      key: album.key,
    }),
  ];

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.card, { backgroundColor: saved ? colors.stop : colors.draft }]}>
      <View style={styles.head}>
        <View style={styles.text}>
          <Text role="heading" variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {joined(periodOf(photos), countOf(photos))}
          </Text>
        </View>
        {amongSaved && !saved && <NewMark />}
        {onEdit && !saved && (
          <PopupMenu label={t('filing.edit.subTrailMenu', { title })} items={subTrailItems} />
        )}
      </View>
      {subTrail.albums
        .filter((album) => album.photos.length > 0)
        .map((album) => (
          <View key={album.key} style={styles.album}>
            <LayerRow
              layer={album}
              isNew={saved && !album.saved}
              onPress={onEdit && (() => onEdit({ type: 'photos', key: album.key }))}
            />
            {onEdit && (
              <PopupMenu
                label={t('filing.edit.albumMenu', { title: album.title })}
                items={albumItems(album)}
              />
            )}
          </View>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: 16, paddingTop: 8, paddingBottom: 8, paddingLeft: 8, paddingRight: 4 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    paddingLeft: 6,
    marginBottom: 2,
  },
  text: { flex: 1 },
  album: { flexDirection: 'row', alignItems: 'center' },
});
