// Timeline and map: one in front of the other on a phone, and side by side on a wide screen.

import {
  isLocated,
  mayAddPhotos,
  type JourneyPhoto,
  type Layer,
  type Outline,
  type Scope,
  type Trail,
} from '@travel-memory/core';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useWide } from '../../components/frame/layout';
import { QueryState } from '../../components/states/QueryState';
import { albumsIn } from '../../data/journey';
import { useAccount } from '../../services/api';
import { useFocusReturn } from '../../services/keyboard';
import { useColors } from '../../theme';
import { CorrectionHints, useCorrections } from '../corrections';
import { JourneyMap } from '../map';
import { useNoteCards, useWrite } from '../notes';
import { Timeline } from '../timeline';
import { FilterChip, FilterMenu, useFilter } from './Filter';
import { Header } from './header/Header';
import { NoPhotos } from './NoPhotos';
import { invisible } from './invisible';
import { PartStrip } from './Parts';
import { Skeleton } from './Skeleton';
import { useLink, type JourneyView, type MapFocus } from './useLink';
import { ViewBar } from './ViewBar';

type Props = {
  scope: Scope;
  trail: Trail;
  layer: Layer;
  outline?: Outline;
  photos?: JourneyPhoto[];
  /** Whichever of the two has not come yet. */
  awaited: ComponentProps<typeof QueryState<unknown>>['query'];
  view: JourneyView;
  photoId?: string;
};

const TIMELINE_WIDTH = 440;
const COLUMN_WIDTH = 640;

function FocusedMap({ focus, ...map }: ComponentProps<typeof JourneyMap> & { focus: MapFocus }) {
  const { photoId, closeUp } = useStore(focus);
  return <JourneyMap {...map} focusPhotoId={photoId} closeUp={closeUp} />;
}

export function JourneyPanes({ awaited, view, photoId, ...shown }: Props) {
  const { scope, trail, outline, photos } = shown;
  const userId = useAccount().id;
  const colors = useColors();
  const corrections = useCorrections(trail.id);
  const { width } = useWindowDimensions();
  const onMap = view === 'map';
  // While the photos load, a route is the better guess: the header then stays where it is.
  const split = useWide() && (photos ? photos.some(isLocated) : shown.layer.photoCount > 0);
  const notes = useNoteCards(trail.id, scope, outline);
  const write = useWrite(trail.id, scope);
  const isEmpty = photos?.length === 0 && notes.inserts.length === 0;
  const ready = !!outline && !!photos;
  const { timeline, ...link } = useLink({
    view,
    photoId,
    ready: ready && !notes.isLoading,
    sideBySide: split && !onMap,
  });

  const mapInView = onMap || split;
  const [mapSeen, setMapSeen] = useState(mapInView);
  if (mapInView && !mapSeen) setMapSeen(true);

  const timelinePane = useFocusReturn<View>(!onMap);
  const mapPane = useFocusReturn<View>(onMap);

  const filtering = useFilter(outline, photos);

  const viewBar = (withFilter?: boolean) => (
    <ViewBar
      scope={scope}
      view={view}
      onView={link.setView}
      // With nothing to show, the empty state leads with this button.
      adding={
        !!outline &&
        !!photos &&
        !isEmpty &&
        mayAddPhotos(userId, outline.trail, albumsIn(outline, scope))
      }
      style={styles.column}>
      {withFilter && <FilterMenu {...filtering} />}
    </ViewBar>
  );
  const header = (
    <>
      <Header {...shown} />
      {viewBar(true)}
      {outline && !isEmpty && <PartStrip scope={scope} outline={outline} />}
      <CorrectionHints scope={scope} folded />
      <FilterChip {...filtering} />
    </>
  );
  const fallback = (
    <QueryState query={awaited} skeleton={<Skeleton />}>
      {() =>
        outline && isEmpty && !notes.isLoading ? (
          <NoPhotos scope={scope} outline={outline} onWrite={() => write()} />
        ) : null
      }
    </QueryState>
  );

  return (
    <View style={styles.fill}>
      <View
        ref={timelinePane}
        aria-hidden={onMap}
        style={[styles.pane, split ? styles.left : styles.centre, onMap && invisible]}>
        <Timeline
          ref={timeline}
          scope={scope}
          width={split ? TIMELINE_WIDTH : Math.min(width, COLUMN_WIDTH)}
          outline={outline}
          photos={photos}
          inserts={notes.inserts}
          onWrite={write}
          filter={filtering.chosen?.filter}
          onClearFilter={() => filtering.choose(undefined)}
          header={header}
          fallback={fallback}
          onCorrect={corrections.open}
          onShowOnMap={link.showOnMap}
          onSwitchToMap={split ? undefined : () => link.setView('map')}
          onRead={link.onRead}
        />
      </View>
      {mapSeen && (
        <View
          ref={mapPane}
          aria-hidden={!mapInView}
          style={[
            styles.pane,
            split && !onMap ? styles.right : styles.whole,
            { borderColor: colors.outlineVariant },
            !mapInView && invisible,
          ]}>
          {(onMap || !split) && viewBar()}
          {ready ? (
            <FocusedMap
              focus={link.focus}
              scope={scope}
              photos={photos}
              outline={outline}
              onFocusChange={link.onMapMove}
              onShowInTimeline={link.showInTimeline}
              onSetPlace={corrections.open}
              footer={(onMap || !split) && <PartStrip scope={scope} outline={outline} />}
            />
          ) : (
            onMap && <QueryState query={awaited}>{() => null}</QueryState>
          )}
        </View>
      )}
      {corrections.element}
      {notes.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center' },
  pane: { position: 'absolute', top: 0, bottom: 0 },
  centre: { width: '100%', maxWidth: COLUMN_WIDTH },
  left: { left: 0, width: TIMELINE_WIDTH },
  right: { left: TIMELINE_WIDTH, right: 0, borderLeftWidth: StyleSheet.hairlineWidth },
  column: { maxWidth: COLUMN_WIDTH },
  whole: { left: 0, right: 0 },
});
