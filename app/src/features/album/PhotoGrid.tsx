// An album's photos by day. Only the rows in view are drawn, so its size makes no difference.

import type { JourneyPhoto, Person } from '@travel-memory/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { contentWidths, useWide } from '../../components/frame/layout';
import { useDrawDistance } from '../../components/lists/drawDistance';
import { refreshContent } from '../../data/cache';
import { prefetchFullImage } from '../../data/pictures';
import { useGo } from '../../navigation/routes';
import { isOnline } from '../../services/api';
import { PendingTile, usePendingPhotos } from '../uploads';
import { DayHeading } from './DayHeading';
import { PhotoTile } from './PhotoTile';
import { dayRowsOf, gridRowsOf, isStored, type GridRow, type Tile } from './rows';
import type { Selection } from './useSelection';

type Props = {
  albumId: string;
  photos: JourneyPhoto[];
  people: Person[];
  selection: Selection;
  header: ReactElement;
  empty: ReactElement;
};

/** About half of a thumbnail's pixels, so that tiles stay sharp on a dense screen. */
const TILE_SIDE = 190;
const GAP = 2;
/** The list shifts this toward where it is going, which keeps a whole screen ready there. */
const SCREENS_DRAWN = 0.75;

const keyOf = (row: GridRow) => row.key;
const kindOf = (row: GridRow) => row.kind;

export function PhotoGrid({ albumId, photos, people, selection, header, empty }: Props) {
  const go = useGo();
  const room = useWindowDimensions();
  const width = Math.min(room.width, contentWidths.wide);
  const drawDistance = useDrawDistance(room.height * SCREENS_DRAWN);
  const [refreshing, setRefreshing] = useState(false);
  const wide = useWide();
  const columns = Math.max(3, Math.floor(width / TILE_SIDE));
  const pending = usePendingPhotos(albumId, photos);
  const days = useMemo(() => dayRowsOf(photos), [photos]);
  const rows = useMemo(() => gridRowsOf(days, pending, columns), [days, pending, columns]);
  const headings = useMemo(
    () => rows.flatMap(({ kind }, index) => (kind === 'day' ? index : [])),
    [rows],
  );
  const uploaders = useMemo(() => new Map(people.map((person) => [person.id, person])), [people]);
  const withYear = days[0]?.date?.slice(0, 4) !== days[days.length - 1]?.date?.slice(0, 4);
  const open = useCallback(
    (photo: JourneyPhoto) => {
      prefetchFullImage(photo);
      go.navigate('Viewer', { photoId: photo.id, kind: 'album', id: albumId });
    },
    [go, albumId],
  );

  function refresh() {
    if (!isOnline()) return;
    setRefreshing(true);
    void refreshContent().finally(() => setRefreshing(false));
  }

  function tileOf(tile: Tile) {
    if (!isStored(tile)) return <PendingTile item={tile} />;
    const mine = selection.mayChange(tile);
    const ticked = selection.ids.has(tile.id) ? 'selected' : 'unselected';
    return (
      <PhotoTile
        photo={tile}
        uploader={uploaders.get(tile.uploaderId)}
        state={selection.active ? (mine ? ticked : 'locked') : undefined}
        onOpen={open}
        onToggle={mine ? selection.toggle : undefined}
      />
    );
  }

  function rowOf(row: GridRow) {
    if (row.kind === 'day')
      return <DayHeading day={row} withYear={withYear} selection={selection} />;
    return (
      <View style={[styles.tiles, wide && styles.inset]}>
        {/* Keyed by column, so that a recycled row keeps its views. */}
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} style={styles.cell}>
            {row.tiles[column] && tileOf(row.tiles[column])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <RecyclingList
      data={rows}
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      getItemType={kindOf}
      stickyHeaderIndices={headings}
      renderItem={({ item }) => rowOf(item)}
      // A photo from an earlier day should come into view, not push in above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={refresh}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 12 },
  tiles: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  inset: { paddingHorizontal: 16 },
  cell: { flex: 1, aspectRatio: 1 },
});
