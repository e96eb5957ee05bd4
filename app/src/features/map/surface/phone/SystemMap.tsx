// Apple's or Google's map through react-native-maps, with react-native-map-clustering.

import { boundsInView, splitAtMapEdge, WORLD_PIXELS } from '@travel-memory/core';
import type { Camera, Size } from '@travel-memory/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { Polyline, type Region } from 'react-native-maps';
import type Supercluster from 'supercluster';
import { t } from '../../../../i18n';
import { CLUSTER_PIXELS, endsOf, type MapPhoto } from '../../plot';
import { useMapColors, useMapTheme } from '../../useMapTheme';
import { sharedName } from '../../words';
import type { SurfaceProps } from '../types';
import { coordinateOf, CursorMarker, PinMarker, SignMarker } from './markers';
import { EndMark } from './Marks';

/** The library indexes each marker's props, with its place among the children. */
type Index = Supercluster<{ photo: MapPhoto; index: number }>;
type Cluster = { id: number; geometry: { coordinates: [number, number] } };

const DASHES = [6, 10];
const MOVE_MS = 350;
/** The library clusters any view wider than 40° as at this zoom. */
const WIDEST_CLUSTER_ZOOM = 2;

function regionOf(camera: Camera, size: Size): Region {
  const { west, south, east, north } = boundsInView(camera, size);
  return {
    ...coordinateOf({ lat: (south + north) / 2, lng: camera.centre.lng }),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(359, east - west),
  };
}

function cameraOf({ latitude, longitude, longitudeDelta }: Region, { width }: Size): Camera {
  // Android gives a negative span for a view across the date line.
  const degrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const zoom = Math.log2((width * 360) / degrees / WORLD_PIXELS);
  return { centre: { lat: latitude, lng: longitude }, zoom };
}

function membersOf(index: Index, clusterId: number): MapPhoto[] {
  try {
    return index
      .getLeaves(clusterId, Infinity)
      .sort((a, b) => a.properties.index - b.properties.index)
      .map((leaf) => leaf.properties.photo);
  } catch {
    // A move that ends just as the photos change gives clusters of the index before.
    return [];
  }
}

export function SystemMap({ label, plot, size, target, cursor, ...on }: SurfaceProps) {
  const { onMoved, onPressPin, onPressGround } = on;
  const theme = useMapTheme();
  const { route } = useMapColors();
  const map = useRef<MapView>(null);
  const index = useRef<Index>(null);
  const [initialRegion] = useState(() => regionOf(target, size));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf(target, size), MOVE_MS);
  }, [ready, target, size]);

  // The library indexes every photo again whenever its children change.
  const children = useMemo(
    () => [
      ...plot.pins.map((photo) => (
        <PinMarker
          key={`${photo.id} ${photo.stopName}`}
          coordinate={coordinateOf(photo)}
          photo={photo}
          count={1}
          name={photo.stopName}
          onPress={() => onPressPin?.([photo])}
        />
      )),
      ...plot.lines
        .flatMap((line) => splitAtMapEdge(line, 0))
        .map(({ points, dashed }, position) => (
          <Polyline
            key={position}
            testID={dashed ? 'map-hop' : 'map-route'}
            coordinates={points.map(coordinateOf)}
            strokeColor={route}
            strokeWidth={dashed ? 2.5 : 3.5}
            lineDashPattern={dashed ? DASHES : undefined}
          />
        )),
      ...endsOf(plot).map(({ kind, at }, order) => (
        <SignMarker key={kind} at={at} label={t(`map.${kind}`)} zIndex={order + 1}>
          <EndMark kind={kind} />
        </SignMarker>
      )),
      <CursorMarker key="cursor" cursor={cursor} />,
    ],
    [plot, route, cursor, onPressPin],
  );

  function renderCluster({ id, geometry: { coordinates } }: Cluster) {
    const photos = membersOf(index.current!, id);
    if (photos.length === 0) return null;
    const name = sharedName(photos);
    return (
      <PinMarker
        key={`${photos[0]!.id} ${photos.length} ${name}`}
        coordinate={{ longitude: coordinates[0], latitude: coordinates[1] }}
        photo={photos[0]!}
        count={photos.length}
        name={name}
        onPress={() => onPressPin?.(photos)}
      />
    );
  }

  return (
    <ClusteredMap
      // The library's types call this a ref, but it is given the map itself.
      mapRef={(view) => (map.current = view as unknown as MapView)}
      superClusterRef={index}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={theme}
      radius={CLUSTER_PIXELS}
      minZoom={WIDEST_CLUSTER_ZOOM}
      renderCluster={renderCluster}
      spiralEnabled={false}
      animationEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onMoved(cameraOf(region, size))}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressGround?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }>
      {children}
    </ClusteredMap>
  );
}
