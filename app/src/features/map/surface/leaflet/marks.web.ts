// The elements that stand on the browser's map. They are built as nodes, so text stays text.

import { routeEndGlyphs, type LatLng } from '@travel-memory/core';
import L from 'leaflet';
import { formatTime } from '../../../../services/format';
import { photoPath } from '../../../../data/pictures';
import { t } from '../../../../i18n';
import { imageSource } from '../../../../services/api';
import { placeLabel } from '../../../../services/placeLabel';
import { END_SIZE, PIN_LIFT, PIN_SIZE } from '../../plot';
import { photoLabel, pinCount, whereIs } from '../../words';
import type { Pin } from '../pins';

const LOCK = 'M8 11V9a4 4 0 0 1 8 0v2h1.5v8h-11v-8zm2 0h4V9a2 2 0 0 0-4 0z';
const CURSOR_SIZE = 18;

const glyph = (path: string) =>
  `<svg viewBox="0 0 24 24" aria-hidden="true"><path fill-rule="evenodd" d="${path}"/></svg>`;

function mark(at: LatLng, html: HTMLElement, icon: L.DivIconOptions, options: L.MarkerOptions) {
  return L.marker(at, {
    icon: L.divIcon({ html, className: '', ...icon }),
    keyboard: false,
    ...options,
  });
}

function sign(className: string, label: string) {
  const element = L.DomUtil.create('div', className);
  element.role = 'img';
  element.ariaLabel = label;
  return element;
}

export function pinMark({ first, count, name }: Pin, at: LatLng): L.Marker {
  const button = L.DomUtil.create('button', 'map-pin');
  button.type = 'button';
  button.ariaLabel = photoLabel(first, count);
  button.dataset.testid = count > 1 ? 'map-cluster' : 'map-marker';

  const image = L.DomUtil.create('img', '', button);
  Object.assign(image, { alt: '', decoding: 'async', draggable: false });
  image.style.backgroundColor = first.color;
  if (!first.unsent) image.src = imageSource(photoPath(first.id, 'thumb')).uri;

  L.DomUtil.create('span', count > 1 ? 'map-count' : 'map-time', button).textContent =
    count > 1 ? pinCount(count) : formatTime(first.takenAt, first.utcOffsetMinutes);
  if (first.placeHidden) L.DomUtil.create('span', 'map-lock', button).innerHTML = glyph(LOCK);
  if (name) {
    const label = L.DomUtil.create('span', 'map-name', button);
    L.DomUtil.create('strong', '', label).textContent = name;
    L.DomUtil.create('span', '', label).textContent = first.place && placeLabel(first.place);
  }

  return mark(
    at,
    button,
    { iconSize: [PIN_SIZE, PIN_SIZE], iconAnchor: [PIN_SIZE / 2, PIN_SIZE + PIN_LIFT] },
    { riseOnHover: true },
  );
}

export function endMark(kind: 'start' | 'end', at: LatLng): L.Marker {
  const element = sign(`map-terminus map-${kind}`, t(`map.${kind}`));
  element.innerHTML = glyph(routeEndGlyphs[kind]);
  const zIndexOffset = kind === 'start' ? 1100 : 1000;
  return mark(
    at,
    element,
    { iconSize: [END_SIZE, END_SIZE] },
    { interactive: false, zIndexOffset },
  );
}

export function cursorMark(): L.Marker {
  return mark(
    { lat: 0, lng: 0 },
    sign('map-cursor', t('map.position')),
    { iconSize: [CURSOR_SIZE, CURSOR_SIZE] },
    { interactive: false, zIndexOffset: 2000 },
  );
}

/** Squared paper says nothing about where it is, so it gets the town's name as its title. */
export function titleControl() {
  const element = L.DomUtil.create('div', 'map-title');
  const name = L.DomUtil.create('strong', '', element);
  const region = L.DomUtil.create('span', '', element);
  const control = Object.assign(new L.Control({ position: 'bottomleft' }), {
    onAdd: () => element,
  });
  const update = (pins: Pin[]) => {
    const place = pins.reduce((most, pin) => (pin.count > most!.count ? pin : most), pins[0])?.first
      .place;
    name.textContent = place ? placeLabel(place) : '';
    region.textContent = place ? whereIs(place) : '';
  };
  return { control, update };
}
