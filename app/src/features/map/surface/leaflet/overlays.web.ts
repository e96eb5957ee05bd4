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
import { endsOf, type MapPhoto, type Plot } from '../../plot';
import { whereIs } from '../../words';
import { pinFinder, type Pin } from '../pins';
import type { Cursor } from '../types';
import { cursorMark, endMark, pinMark } from './marks.web';

/** Pins are made a little outside the view, so that a short pan finds them there. */
const PIN_MARGIN = 0.15;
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

/** Draws now, and then `frames` after each move, so that no one frame has to do everything. */
function redrawing(map: L.Map, frames: number, draw: () => void) {
  let request = 0;
  function drawIn(left: number) {
    request = requestAnimationFrame(() => (left > 1 ? drawIn(left - 1) : draw()));
  }
  const cancel = () => cancelAnimationFrame(request);
  const handlers = { zoomstart: cancel, moveend: () => (cancel(), drawIn(frames)) };
  map.on(handlers);
  draw();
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

  const stop = redrawing(map, 1, () => {
    const lines = findLines(viewOf(map, ROUTE_MARGIN), map.getZoom());
    const pointsOf = (dashed: boolean) =>
      lines.filter((line) => line.dashed === dashed).map((line) => line.points);
    route.setLatLngs(pointsOf(false));
    casing.setLatLngs(route.getLatLngs());
    hops.setLatLngs(pointsOf(true));
  });
  return () => void stop().removeLayer(layers);
}

/** Squared paper says nothing about where it is, so it gets the town's name as its title. */
function titleControl() {
  const element = L.DomUtil.create('div', 'map-title');
  const name = L.DomUtil.create('strong', '', element);
  const region = L.DomUtil.create('span', '', element);
  const control = Object.assign(new L.Control({ position: 'bottomleft' }), {
    onAdd: () => element,
  });
  const update = (pins: Pin[]) => {
    const place = pins.reduce((most, pin) => (pin.count > most!.count ? pin : most), pins[0])?.first
      .place;
    name.textContent = place?.name ?? '';
    region.textContent = place ? whereIs(place) : '';
  };
  return { control, update };
}

export function showPins(
  map: L.Map,
  plot: Plot,
  middle: number,
  onPress: (photos: MapPhoto[]) => void,
) {
  const findPins = pinFinder(plot.photos);
  const layers = L.layerGroup().addTo(map);
  const title = titleControl();
  let shown = new Map<string, L.Marker>();

  function refresh() {
    const pins = findPins(viewOf(map, PIN_MARGIN), map.getZoom());
    const before = shown;
    shown = new Map();
    for (const pin of pins) {
      const marker = before.get(pin.key) ?? pinMark(pin, onCopy(pin.at, middle)).addTo(layers);
      shown.set(
        pin.key,
        marker.off('click').on('click', () => onPress(pin.photos())),
      );
    }
    for (const [key, marker] of before) {
      if (shown.has(key)) continue;
      // A cluster opened by keyboard is gone now, and the focus must not be lost with it.
      if (marker.getElement()?.contains(document.activeElement)) map.getContainer().focus();
      layers.removeLayer(marker);
    }
    const onPaper = map.getZoom() >= PAPER_ZOOM;
    map.getContainer().toggleAttribute('data-paper', onPaper);
    title.update(onPaper ? pins : []);
  }

  map.addControl(title.control);
  const stop = redrawing(map, 2, refresh);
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
