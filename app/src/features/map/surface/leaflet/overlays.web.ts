// Puts a route, its pins and the cursor on a Leaflet map. Each function returns its own undoing.

import {
  lineFinder,
  lngNear,
  PAPER_ZOOM,
  splitAtMapEdge,
  type Bounds,
  type LatLng,
} from '@travel-memory/core';
import L from 'leaflet';
import { endsOf, PIN_SIZE, type MapPhoto, type Plot } from '../../plot';
import { pinFinder } from '../pins';
import type { Cursor } from '../types';
import { cursorMark, endMark, pinMark, titleControl } from './marks.web';

/** Pins are made a little outside the view, so that a short pan finds them there. */
const PIN_MARGIN = 0.15;
const PINS_PER_FRAME = 3;
/** Up to here the map can end within the view, and the sea is carried on beyond it. */
const GLOBE_ZOOM = 2;
/** As far as Leaflet draws lines. */
const ROUTE_MARGIN = 0.1;

/** The world repeats sideways, and everything goes on the copy that is centred on `middle`. */
export const onCopy = ({ lat, lng }: LatLng, middle: number) => ({
  lat,
  lng: lngNear(lng, middle),
});

function viewOf(map: L.Map, margin: number): Bounds {
  const view = map.getBounds().pad(margin);
  return {
    west: view.getWest(),
    south: view.getSouth(),
    east: view.getEast(),
    north: view.getNorth(),
  };
}

/** Draws now and after each move. `draw` yields to wait a frame, so that no frame does too much. */
function redrawing(map: L.Map, draw: () => Iterator<void>) {
  let request = 0;
  const cancel = () => cancelAnimationFrame(request);
  function run(steps: Iterator<void>) {
    cancel();
    if (!steps.next().done) request = requestAnimationFrame(() => run(steps));
  }
  const handlers = { zoomstart: cancel, moveend: () => run(draw()) };
  map.on(handlers);
  run(draw());
  return () => (cancel(), map.off(handlers));
}

export function showRoute(map: L.Map, plot: Plot, middle: number) {
  const findLines = lineFinder(plot.lines.flatMap((line) => splitAtMapEdge(line, middle)));
  const stroke = (className: string) => L.polyline([], { className, interactive: false });
  const [casing, route, hops] = [
    stroke('map-casing'),
    stroke('map-route'),
    stroke('map-route map-hop'),
  ];
  const ends = endsOf(plot).map(({ kind, at }) => endMark(kind, onCopy(at, middle)));
  const layers = L.layerGroup([casing, route, hops, ...ends]).addTo(map);

  const stop = redrawing(map, function* () {
    yield;
    const lines = findLines(viewOf(map, ROUTE_MARGIN), map.getZoom());
    const pointsOf = (dashed: boolean) =>
      lines.filter((line) => line.dashed === dashed).map((line) => line.points);
    route.setLatLngs(pointsOf(false));
    casing.setLatLngs(route.getLatLngs());
    hops.setLatLngs(pointsOf(true));
  });
  return () => void stop().removeLayer(layers);
}

/** Tab can reach a pin that is just out of view. */
function revealOnFocus(map: L.Map, marker: L.Marker) {
  marker.getElement()?.addEventListener('focusin', ({ target }) => {
    if (!(target as Element).matches(':focus-visible')) return;
    map.panInside(marker.getLatLng(), { padding: [PIN_SIZE, 2 * PIN_SIZE], animate: false });
  });
}

export function showPins(
  map: L.Map,
  plot: Plot,
  middle: number,
  onPress: (photos: MapPhoto[]) => void,
) {
  const findPins = pinFinder(plot.pins);
  const layers = L.layerGroup().addTo(map);
  const title = titleControl();
  const shown = new Map<string, L.Marker>();

  function* refresh() {
    // The frame after a move is the tiles' and the route's.
    yield;
    yield;
    const pins = findPins(viewOf(map, PIN_MARGIN), map.getZoom());
    const wanted = new Set(pins.map((pin) => pin.key));
    for (const [key, marker] of shown) {
      if (wanted.has(key)) continue;
      // A cluster opened by keyboard is gone now, and the focus must not be lost with it.
      if (marker.getElement()?.contains(document.activeElement)) map.getContainer().focus();
      layers.removeLayer(marker);
      shown.delete(key);
    }
    const onPaper = map.getZoom() >= PAPER_ZOOM;
    map.getContainer().toggleAttribute('data-paper', onPaper);
    map.getContainer().toggleAttribute('data-globe', map.getZoom() <= GLOBE_ZOOM);
    title.update(onPaper ? pins : []);

    for (const [made, pin] of pins.filter(({ key }) => !shown.has(key)).entries()) {
      if (made > 0 && made % PINS_PER_FRAME === 0) yield;
      const marker = pinMark(pin, onCopy(pin.at, middle)).on('click', () => onPress(pin.photos()));
      shown.set(pin.key, marker.addTo(layers));
      revealOnFocus(map, marker);
    }
  }

  map.addControl(title.control);
  const stop = redrawing(map, refresh);
  return () => void stop().removeLayer(layers).removeControl(title.control);
}

export function showCursor(map: L.Map, cursor: Cursor, middle: number) {
  const marker = cursorMark();
  function follow({ at }: { at: LatLng | null }) {
    if (at) marker.setLatLng(onCopy(at, middle)).addTo(map);
    else marker.remove();
  }
  follow(cursor.getState());
  const stop = cursor.subscribe(follow);
  return () => {
    stop();
    marker.remove();
  };
}
