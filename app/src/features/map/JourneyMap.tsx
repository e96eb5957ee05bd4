// A trail's or sub-trail's photos on a map, with replay and the "No location" list beneath.

import { useIsFocused } from '@react-navigation/native';
import { pinOf, type JourneyPhoto, type Scope } from '@travel-memory/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { EmptyState } from '../../components/states/EmptyState';
import { noteModalClosing, whenModalsAllow } from '../../components/overlays/modalTurns';
import { Overlay } from '../../components/overlays/Overlay';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { useColors } from '../../theme';
import { FilterChoice } from './lists/FilterChoice';
import { NoLocation, type PlaceStep } from './lists/NoLocation';
import { SpotSheet } from './lists/SpotSheet';
import { MapFrame } from './MapFrame';
import type { MapPhoto } from './plot';
import { CurrentPhoto } from './replay/CurrentPhoto';
import { ReplayBar } from './replay/ReplayBar';
import { useJourneyMap, type JourneyMapOptions } from './useJourneyMap';

type Props = JourneyMapOptions & {
  scope: Scope;
  onShowInTimeline: (photoId: string) => void;
  onSetPlace?: (photoIds: string[], step: PlaceStep) => void;
  footer?: ReactNode;
};

export function JourneyMap({ scope, onShowInTimeline, onSetPlace, footer, ...options }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const focused = useIsFocused();
  const me = useAccount();
  const insets = useSafeAreaInsets();
  const { photos, outline, onFocusChange } = options;
  const { filters, filter, setFilter, shown, plot, camera, replay } = useJourneyMap(options);
  const [fullScreen, setFullScreen] = useState(false);
  const [spot, setSpot] = useState<MapPhoto[] | null>(null);
  const unplaced = useMemo(() => shown.filter((photo) => !pinOf(photo)), [shown]);
  const mayEdit = (photo: JourneyPhoto) =>
    [outline.trail.ownerId, photo.uploaderId].includes(me.id);

  /** Of two nested modals that close together, iOS dismisses only the inner one. */
  function leave(then: () => void) {
    replay.pause();
    if (!spot || !fullScreen) return then();
    setSpot(null);
    noteModalClosing();
    whenModalsAllow(then);
  }
  const open = (photo: JourneyPhoto) =>
    leave(() => go.navigate('Viewer', { kind: scope.kind, id: scope.id, photoId: photo.id }));
  const showInTimeline = (photoId: string) =>
    leave(() => {
      setSpot(null);
      setFullScreen(false);
      onShowInTimeline(photoId);
    });
  const onPressPin = useLatestCallback((members: MapPhoto[]) => {
    if (members.length === 1) return open(members[0]!);
    replay.stop();
    if (!camera.steer.zoomInto(members)) setSpot(members);
    onFocusChange?.(members[0]!.id);
  });

  const actions = [
    { icon: 'map-marker-path', label: t('map.fit'), onPress: camera.steer.showWhole },
    {
      icon: fullScreen ? 'fullscreen-exit' : 'fullscreen',
      label: t(fullScreen ? 'map.exitFullScreen' : 'map.fullScreen'),
      onPress: () => setFullScreen(!fullScreen),
    },
  ];
  const { current } = replay;
  const map = (
    <>
      <MapFrame
        label={t('map.label')}
        plot={plot}
        camera={camera}
        cursor={replay.cursor}
        actions={actions}
        onPressPin={onPressPin}
        onPressGround={replay.stop}
        inset={
          current &&
          replay.touring && (
            <CurrentPhoto
              photo={current}
              upcoming={replay.upcoming}
              onRight={camera.steer.isOnLeft(current)}
              onPress={() => open(current)}
            />
          )
        }>
        {filters.length > 0 && (
          <FilterChoice filters={filters} value={filter} onChange={setFilter} />
        )}
      </MapFrame>
      {plot.photos.length > 0 && (
        <ReplayBar
          replay={replay}
          photos={plot.photos}
          journey={photos}
          onShowInTimeline={showInTimeline}
        />
      )}
      {spot && focused && (
        <SpotSheet
          photos={spot}
          onOpen={open}
          onShowInTimeline={showInTimeline}
          onDismiss={() => setSpot(null)}
        />
      )}
    </>
  );

  // A modal would lie over the viewer, so it steps aside while that is open.
  if (fullScreen && focused) {
    return (
      <Overlay label={t('map.label')} onDismiss={() => setFullScreen(false)}>
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />
        <View style={[styles.fullScreen, insets]}>{map}</View>
      </Overlay>
    );
  }
  return (
    <View style={styles.fill}>
      {photos.some(pinOf) ? (
        map
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('map.empty.title')}
          hint={t(photos.length > 0 ? 'map.empty.noPlaces' : 'map.empty.noPhotos')}
        />
      )}
      <ScrollView style={styles.beneath}>
        {unplaced.length > 0 && (
          <NoLocation
            photos={unplaced}
            editable={onSetPlace ? unplaced.filter(mayEdit) : []}
            onOpen={open}
            onSetPlace={(ids, step) => onSetPlace?.(ids, step)}
          />
        )}
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullScreen: { position: 'absolute' },
  beneath: { flexGrow: 0, maxHeight: '32%' },
});
