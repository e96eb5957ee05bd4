// The route on a plain background, for Android without a Maps key. It pans, and zooms by buttons.

import {
  boundsInView,
  lineFinder,
  lngNear,
  pixelsFor,
  positionAtPixel,
  splitAtMapEdge,
} from '@travel-memory/core';
import type { Camera, LatLng, MapPoint } from '@travel-memory/core';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { END_SIZE, endsOf } from '../../plot';
import { useMapColors } from '../../useMapTheme';
import { photoLabel } from '../../words';
import { pinFinder } from '../pins';
import type { Cursor, SurfaceProps } from '../types';
import { CursorMark, EndMark, PIN_BOX, PinMark } from './Marks';

const TAP_PIXELS = 8;

const touchOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});
const placed = ({ x, y }: MapPoint) => ({ left: x, top: y });

function CursorDot({ cursor, pixel }: { cursor: Cursor; pixel: (at: LatLng) => MapPoint }) {
  const { at } = useStore(cursor);
  return (
    at && (
      <View style={[styles.sign, placed(pixel(at))]}>
        <CursorMark />
      </View>
    )
  );
}

export function PlainMap({ label, plot, size, target, cursor, ...on }: SurfaceProps) {
  const { t } = useTranslation();
  const { land, route } = useMapColors();
  const [panned, setPanned] = useState<{ from: Camera; to: Camera }>();
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const grip = useRef({ x: 0, y: 0 });
  const camera = panned?.from === target ? panned.to : target;
  const findPins = useMemo(() => pinFinder(plot.pins), [plot]);

  const drawing = useMemo(() => {
    const middle = camera.centre.lng;
    const project = pixelsFor(camera, size);
    const pixel = ({ lat, lng }: LatLng) => project({ lat, lng: lngNear(lng, middle) });
    const view = boundsInView(camera, size);
    const lines = lineFinder(plot.lines.flatMap((line) => splitAtMapEdge(line, middle)))(
      view,
      camera.zoom,
    );
    const pathOf = (dashed: boolean) =>
      lines
        .filter((line) => line.dashed === dashed)
        .map(
          ({ points }) =>
            `M${points
              .map(project)
              .flatMap(({ x, y }) => [x, y].map(Math.round))
              .join(' ')}`,
        )
        .join('');
    const pins = findPins(view, camera.zoom);
    return { pixel, pins, solid: pathOf(false), dashed: pathOf(true) };
  }, [camera, size, plot, findPins]);

  function draggedBy(event: GestureResponderEvent) {
    const { x, y } = touchOf(event);
    return { x: x - grip.current.x, y: y - grip.current.y };
  }

  function release(event: GestureResponderEvent) {
    const { x, y } = draggedBy(event);
    setDrag({ x: 0, y: 0 });
    if (Math.hypot(x, y) < TAP_PIXELS) {
      const { locationX, locationY } = event.nativeEvent;
      return on.onPressGround?.(positionAtPixel(camera, size, { x: locationX, y: locationY }));
    }
    const centre = positionAtPixel(camera, size, { x: size.width / 2 - x, y: size.height / 2 - y });
    setPanned({ from: target, to: { centre, zoom: camera.zoom } });
    on.onMoved({ centre, zoom: camera.zoom });
  }

  return (
    <View
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: land }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => void (grip.current = touchOf(event))}
      onResponderMove={(event) => setDrag(draggedBy(event))}
      onResponderTerminationRequest={() => false}
      onResponderRelease={release}>
      <View style={[styles.sheet, { transform: [{ translateX: drag.x }, { translateY: drag.y }] }]}>
        <Svg
          width={size.width}
          height={size.height}
          fill="none"
          stroke={route}
          pointerEvents="none">
          <Path testID="map-route" d={drawing.solid} strokeWidth={3.5} strokeLinejoin="round" />
          <Path testID="map-hop" d={drawing.dashed} strokeWidth={2.5} strokeDasharray="5 8" />
        </Svg>
        {drawing.pins.map(({ key, at, first, count, name, photos }) => (
          <Pressable
            key={key}
            role="button"
            testID={count > 1 ? 'map-cluster' : 'map-marker'}
            aria-label={photoLabel(first, count)}
            onPress={() => on.onPressPin?.(photos())}
            style={[styles.pin, placed(drawing.pixel(at))]}>
            <PinMark photo={first} count={count} name={name} />
          </Pressable>
        ))}
        {endsOf(plot).map(({ kind, at }) => (
          <View
            key={kind}
            aria-label={t(`map.${kind}`)}
            style={[styles.sign, placed(drawing.pixel(at))]}>
            <EndMark kind={kind} />
          </View>
        ))}
        <CursorDot cursor={cursor} pixel={drawing.pixel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, pointerEvents: 'box-none' },
  pin: { position: 'absolute', marginLeft: -PIN_BOX.width / 2, marginTop: -PIN_BOX.height },
  sign: { position: 'absolute', margin: -END_SIZE / 2, pointerEvents: 'none' },
});
