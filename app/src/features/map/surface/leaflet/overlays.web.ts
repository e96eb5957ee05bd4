// Puts a route, its pins and the cursor on a Leaflet map. Each function returns its own undoing.

import { lngNear, PAPER_ZOOM, splitAtMapEdge, type LatLng } from '@travel-memory/core';
import L from 'leaflet';
import { endsOf, type MapPhoto, type Plot } from '../../plot';
import { whereIs } from '../../words';
import { pinFinder, type Pin } from '../pins';
import type { Cursor } from '../types';
import { cursorMark, endMark, pinMark } from './marks.web';

/** Pins are made a little outside the view, so that a short pan finds them there. */
const PIN_MARGIN = 0.15;

/** The world repeats sideways, and everything goes on the copy that is centred on `middle`. */
export const onCopy = ({ lat, lng }: LatLng, middle: number) => ({
  lat,
  lng: lngNear(lng, middle),
});

export function showRoute(map: L.Map, plot: Plot, middle: number) {
  const pieces = plot.lines.flatMap((line) => splitAtMapEdge(line, middle));
  const stroke = (dashed: boolean, className: string) => {
    const lines = pieces.filter((piece) => piece.dashed === dashed).map((piece) => piece.points);
    const smoothFactor = dashed ? 0.3 : 2;
    return lines.length > 0
      ? [L.polyline(lines, { className, interactive: false, smoothFactor })]
      : [];
  };
  const layers = L.layerGroup([
    ...stroke(false, 'map-casing'),
    ...stroke(false, 'map-route'),
    ...stroke(true, 'map-route map-hop'),
    ...endsOf(plot).map(({ kind, at }) => endMark(kind, onCopy(at, middle))),
  ]).addTo(map);
  return () => void layers.remove();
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
    const view = map.getBounds().pad(PIN_MARGIN);
    const [west, south, east, north] = [
      view.getWest(),
      view.getSouth(),
      view.getEast(),
      view.getNorth(),
    ];
    const pins = findPins({ west, south, east, north }, map.getZoom());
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

  map.addControl(title.control).on('moveend', refresh);
  refresh();
  return () => void map.off('moveend', refresh).removeLayer(layers).removeControl(title.control);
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
