// The marks of a phone's map, as markers of react-native-maps.

import { lngNear, type LatLng } from '@travel-memory/core';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Marker, type LatLng as Coordinate, type MapMarker } from 'react-native-maps';
import { useStore } from 'zustand';
import type { MapPhoto } from '../../plot';
import { photoLabel } from '../../words';
import type { Cursor } from '../types';
import { CursorMark, NAME_ROOM, PIN_BOX, PinMark } from './Marks';

export const coordinateOf = ({ lat, lng }: LatLng): Coordinate => ({
  latitude: lat,
  // The edge that a line was cut at stays the edge that it is.
  longitude: Math.abs(lng) <= 180 ? lng : lngNear(lng),
});

/** Google's map takes an anchor, and Apple's an offset from the middle. */
const standing = (height: number) => ({
  anchor: { x: 0.5, y: 1 },
  centerOffset: { x: 0, y: -height / 2 },
});
const CENTRED = { x: 0.5, y: 0.5 };

type Props = {
  /** The clustering library takes any child with this prop for a marker. */
  coordinate: Coordinate;
  photo: MapPhoto;
  count: number;
  name?: string;
  onPress: () => void;
};

export function PinMarker({ coordinate, photo, count, name, onPress }: Props) {
  const marker = useRef<MapMarker>(null);
  const room = name ? NAME_ROOM : { top: 0, side: 0 };
  return (
    <Marker
      ref={marker}
      testID={count > 1 ? 'map-cluster' : 'map-marker'}
      accessible
      accessibilityLabel={photoLabel(photo, count)}
      accessibilityRole="button"
      coordinate={coordinate}
      {...standing(PIN_BOX.height + room.top)}
      // Tracking would make a new bitmap on every frame. One is enough, once the photo is there.
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress}>
      <View collapsable={false} style={{ paddingTop: room.top, paddingHorizontal: room.side }}>
        <PinMark
          photo={photo}
          count={count}
          name={name}
          onDisplay={() => marker.current?.redraw()}
        />
      </View>
    </Marker>
  );
}

type SignProps = PropsWithChildren<{ at: LatLng; label: string; zIndex: number }>;

export function SignMarker({ at, label, zIndex, children }: SignProps) {
  return (
    <Marker
      coordinate={coordinateOf(at)}
      anchor={CENTRED}
      accessibilityLabel={label}
      zIndex={zIndex}>
      {children}
    </Marker>
  );
}

export function CursorMarker({ cursor }: { cursor: Cursor }) {
  const { t } = useTranslation();
  const { at } = useStore(cursor);
  return (
    at && (
      <SignMarker at={at} label={t('map.position')} zIndex={3}>
        <CursorMark />
      </SignMarker>
    )
  );
}
