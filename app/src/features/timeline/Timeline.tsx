// A journey as a story to scroll through: days, stops and the legs between them.

import {
  hasPhotos,
  mayAddPhotos,
  startOf,
  storyOf,
  type JourneyPhoto,
  type Moment,
  type Outline,
  type Scope,
  type StoryFilter,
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
import { RecyclingList } from '../../components/lists/RecyclingList';
import { useDrawDistance } from '../../components/lists/drawDistance';
import { prefetchFullImage } from '../../data/pictures';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { Chapter, DayHeading } from './cards/Headings';
import { Gap, Passage } from './cards/Passage';
import { StopCard, StopEnd, StopLine } from './cards/StopCard';
import { DayBar } from './DayBar';
import { CARD_MARGIN, RowContext, type RowTools } from './rowContext';
import { rowsOf, tilesOf, type Row, type TimelineInsert } from './rows';
import { Scrubber } from './Scrubber';
import { usePosition } from './usePosition';
import { useStopMenu, type OnCorrect } from './useStopMenu';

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
  filter?: StoryFilter;
  header: ReactElement;
  /** Shown while there are no rows. */
  fallback: ReactElement;
  onClearFilter: () => void;
  onCorrect: OnCorrect;
  /** Offered on each stop and day to those who may add to its album. */
  onWrite?: (at: Moment) => void;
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
    case 'gap':
      return <Gap days={row.days} />;
    case 'passage':
      return <Passage row={row} />;
    case 'chapter':
      return <Chapter row={row} />;
    case 'insert':
      return row.entry.card;
    case 'stop':
      return <StopCard row={row} />;
    case 'photos':
      return <StopLine photos={row.photos} />;
    case 'stopEnd':
      return <StopEnd stop={row.entry} />;
  }
}

const keyOf = (row: Row) => row.key;
/** A card is recycled for one with as many tiles. */
const typeOf = (row: Row) =>
  row.kind === 'stop' && !row.open
    ? `${row.entry.kind} ${Math.min(tilesOf(row.entry), row.entry.shown.length)}`
    : row.kind;

export function Timeline({ ref, scope, width, outline, photos, ...props }: Props) {
  const { inserts, filter, header, fallback, ...on } = props;
  const go = useGo();
  const drawDistance = useDrawDistance();
  // A browser's scroll bar takes some of the width.
  const [gutter, setGutter] = useState(0);
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const photosWidth = width - gutter - 2 * CARD_MARGIN;
  const columns = Math.max(3, Math.floor(photosWidth / LEAST_TILE_WIDTH));

  const story = useMemo(() => storyOf(photos ?? [], inserts, filter), [photos, inserts, filter]);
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
        .find((entry) => entry.shown.some(({ id }) => id === photoId));
      if (!stop && !filter) return toPhoto(photoId);
      destination.current = photoId;
      if (stop) setOpen(stop, stop.first.id !== photoId || opened.has(photoId));
      else on.onClearFilter();
    },
  }));

  const menuOf = useStopMenu(story, outline, on.onCorrect);
  const onShowOnMap = useLatestCallback(on.onShowOnMap);
  const userId = useAccount().id;
  const writes = !!on.onWrite;
  const onWrite = useLatestCallback((at: Moment) => on.onWrite?.(at));
  const rowTools = useMemo((): RowTools => {
    const guests = outline?.people.filter(({ id }) => id !== outline.trail.ownerId);
    const writable = new Set(
      outline?.albums
        .filter((album) => writes && mayAddPhotos(userId, outline.trail, [album]))
        .map(({ id }) => id),
    );
    return {
      photosWidth,
      columns,
      setOpen,
      menuOf,
      writerAt: (at) => (writable.has(at.albumId) ? () => onWrite(at) : undefined),
      creditOf: (photo) => guests?.find(({ id }) => id === photo.uploaderId),
      openPhoto(photo) {
        prefetchFullImage(photo);
        go.navigate('Viewer', { ...scope, photoId: photo.id });
      },
      showOnMap: (stop) =>
        onShowOnMap((stop.photos.find(({ lat }) => lat !== null) ?? stop.first).id),
    };
  }, [
    outline,
    photosWidth,
    columns,
    setOpen,
    menuOf,
    go,
    scope,
    onShowOnMap,
    userId,
    writes,
    onWrite,
  ]);

  return (
    <RowContext value={rowTools}>
      <View testID="timeline" style={styles.fill}>
        <RecyclingList
          ref={list}
          data={rows}
          drawDistance={drawDistance}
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
