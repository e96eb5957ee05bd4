// One line of a sub-trail's card, which is grey while it is not saved: its head, or an album.

import type { ProposedAlbum, ProposedSubTrail } from '@travel-memory/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { joined } from '../../../services/format';
import { PopupMenu } from '../../../components/controls/PopupMenu';
import { useColors } from '../../../theme';
import type { Editing } from '../sheets/EditSheet';
import type { ShownProposal } from '../trails';
import { countOf, periodOf } from '../words';
import { LayerRow, NewMark } from './LayerRow';
import { albumOffers, subTrailOffers } from './menus';

export type Row = {
  key: string;
  subTrail: ProposedSubTrail;
  album?: ProposedAlbum;
  last?: boolean;
};

type Props = {
  row: Row;
  proposal: ShownProposal;
  /** Under the card of one of several trails. */
  nested: boolean;
  /** Without it, nothing can be changed. */
  onEdit?: (editing: Editing) => void;
};

/** Only the layers that get photos are shown. */
export const rowsOf = ({ subTrails }: ShownProposal): Row[] =>
  subTrails.flatMap((subTrail) => {
    const albums = subTrail.albums.filter(({ photos }) => photos.length > 0);
    const rows = albums.map((album) => ({
      key: album.key,
      subTrail,
      album,
      last: album === albums.at(-1),
    }));
    return rows.length > 0 ? [{ key: subTrail.key, subTrail }, ...rows] : [];
  });

export const ProposalRow = memo(function ProposalRow({ row, proposal, nested, onEdit }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { subTrail, album, last } = row;
  const { title, photos, saved } = subTrail;
  const tint = { backgroundColor: saved ? colors.stop : colors.draft, marginLeft: nested ? 16 : 0 };
  const offers = album
    ? albumOffers(proposal, subTrail, album)
    : subTrailOffers(proposal, subTrail);
  const menu = onEdit && (
    <PopupMenu
      label={t(`filing.edit.${(album ?? subTrail).kind}Menu`, { title: album?.title ?? title })}
      items={offers.map(
        (offer) => offer && { label: offer[0], icon: offer[1], onPress: () => onEdit(offer[2]) },
      )}
    />
  );

  if (album) {
    return (
      <View style={[styles.row, tint, last && styles.last]}>
        <LayerRow
          layer={album}
          isNew={saved && !album.saved}
          onPress={onEdit && (() => onEdit({ type: 'photos', key: album.key }))}
        />
        {menu}
      </View>
    );
  }
  return (
    <View style={[styles.row, tint, styles.head]}>
      <View style={styles.text}>
        <Text role="heading" variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {joined([periodOf(photos), countOf(photos)])}
        </Text>
      </View>
      {!saved && proposal.target.subTrails.length > 0 && <NewMark />}
      {!saved && menu}
    </View>
  );
});

const RADIUS = 16;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 4 },
  head: {
    minHeight: 54,
    marginTop: 12,
    paddingTop: 8,
    paddingBottom: 2,
    paddingLeft: 14,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: { paddingBottom: 8, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  text: { flex: 1 },
});
