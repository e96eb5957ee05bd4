// A journey as a story to scroll through: days, stops and the legs between them.

import { FlashList } from '@shopify/flash-list';
import {
  hasPhotos,
  startOf,
  storyOf,
  type JourneyPhoto,
  type Outline,
  type Scope,
} from '@travel-memory/core';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useGo } from '../../navigation/routes';
import { Chapter, DayHeading } from './cards/Headings';
import { Passage } from './cards/Passage';
import { StopCard, StopEnd, StopLine } from './cards/StopCard';
import { DayBar } from './DayBar';
import { CARD_MARGIN, CARD_PADDING, RowContext, type RowTools } from './rowContext';
import { MOSAIC_TILES, rowsOf, type Row, type TimelineInsert } from './rows';
import { Scrubber } from './Scrubber';
import { usePosition } from './usePosition';
import { useStopMenu } from './useStopMenu';

export type TimelineControls = {
  /** Goes to the photo itself, opening its stop if need be. An insert's id works too. */
  showPhoto: (photoId: string) => void;
  /** Goes to the photo's stop. */
  follow: (photoId: string) => void;
};

type Props = {
  ref: Ref<TimelineControls>;
  scope: Scope;
  width: number;
  /** The header shows while these two are still loading. */
  outline?: Outline;
  photos?: JourneyPhoto[];
  /** Keep the array the same between renders. */
  inserts?: TimelineInsert[];
  header: ReactElement;
  /** Shown while there are no rows. */
  fallback: ReactElement;
  onCorrect: (photoIds: string[]) => void;
  onShowOnMap: (photoId: string) => void;
  onSwitchToMap?: () => void;
  /** A located photo of the stop that is being read; none at the header. */
  onRead?: (photoId: string | undefined) => void;
};

const LEAST_TILE_WIDTH = 104;
/** Fewer days are passed in a flick or two. */
const SCRUBBED_DAYS = 3;

function renderRow({ item: row }: { item: Row }) {
  switch (row.kind) {
    case 'day':
      return <DayHeading day={row.day} />;
    case 'passage':
      return <Passage row={row} />;
    case 'chapter':
      return <Chapter row={row} />;
    case 'insert':
      return row.entry.card;
    case 'stop':
      return <StopCard stop={row.entry} open={row.open} />;
    case 'photos':
      return <StopLine photos={row.photos} />;
    case 'stopEnd':
      return <StopEnd stop={row.entry} />;
  }
}

const keyOf = (row: Row) => row.key;
/** A card is recycled for one with as many tiles. */
const typeOf = (row: Row) =>
  row.kind === 'stop' && !row.open ? Math.min(MOSAIC_TILES, row.entry.photos.length) : row.kind;

export function Timeline({ ref, scope, width, outline, photos, ...props }: Props) {
  const { inserts, header, fallback, ...on } = props;
  const go = useGo();
  // A browser's scroll bar takes some of the width.
  const [gutter, setGutter] = useState(0);
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const photosWidth = width - gutter - 2 * (CARD_MARGIN + CARD_PADDING);
  const columns = Math.max(3, Math.floor(photosWidth / LEAST_TILE_WIDTH));

  const story = useMemo(() => storyOf(photos ?? [], inserts), [photos, inserts]);
  const rows = useMemo(
    () => (outline ? rowsOf(story, { scope, outline, opened, columns }) : []),
    [story, scope, outline, opened, columns],
  );
  const { list, position, onScroll, toDay, toPhoto, toTop } = usePosition(rows, on.onRead);
  const inHeader = useStore(position, ({ row }) => row === null);

  // Opening or closing a stop changes the rows, and only then is there somewhere to go.
  const destination = useRef<string>(undefined);
  useEffect(() => {
    if (destination.current) toPhoto(destination.current);
    destination.current = undefined;
  }, [toPhoto]);

  const setOpen = useLatestCallback<RowTools['setOpen']>(({ first }, open) => {
    const { row } = position.getState();
    if (!open && row && startOf(row.entry) === first) destination.current = first.id;
    const others = [...opened].filter((id) => id !== first.id);
    setOpened(new Set(open ? [...others, first.id] : others));
  });

  useImperativeHandle(ref, () => ({
    follow: toPhoto,
    showPhoto(photoId) {
      const stop = story
        .flatMap((day) => day.entries)
        .filter(hasPhotos)
        .find((entry) => entry.photos.some(({ id }) => id === photoId));
      if (!stop) return toPhoto(photoId);
      destination.current = photoId;
      setOpen(stop, stop.first.id !== photoId || opened.has(photoId));
    },
  }));

  const menuOf = useStopMenu(outline, on.onCorrect);
  const onShowOnMap = useLatestCallback(on.onShowOnMap);
  const rowTools = useMemo((): RowTools => {
    const guests = outline?.people.filter(({ id }) => id !== outline.trail.ownerId);
    return {
      photosWidth,
      columns,
      setOpen,
      menuOf,
      creditOf: (photo) => guests?.find(({ id }) => id === photo.uploaderId),
      openPhoto: (photo) => go.navigate('Viewer', { ...scope, photoId: photo.id }),
      showOnMap: (stop) =>
        onShowOnMap((stop.photos.find(({ lat }) => lat !== null) ?? stop.first).id),
    };
  }, [outline, photosWidth, columns, setOpen, menuOf, go, scope, onShowOnMap]);

  return (
    <RowContext value={rowTools}>
      <View testID="timeline" style={styles.fill}>
        <FlashList
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          onScroll={onScroll}
          // A sheet that the header opens is inside this list, which would take its first tap.
          keyboardShouldPersistTaps="handled"
          // An earlier photo that arrives must not push the header out of view.
          maintainVisibleContentPosition={{ disabled: inHeader }}
          onContentSizeChange={(inner) => inner > 0 && setGutter(width - inner)}
          ListHeaderComponent={header}
          ListEmptyComponent={fallback}
          contentContainerStyle={styles.content}
        />
        {outline && (
          <DayBar
            story={story}
            outline={outline}
            position={position}
            onPickDay={toDay}
            onTop={toTop}
            onMap={on.onSwitchToMap}
          />
        )}
        {story.length >= SCRUBBED_DAYS && (
          <Scrubber story={story} position={position} onDay={toDay} />
        )}
      </View>
    </RowContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: 32 },
});
