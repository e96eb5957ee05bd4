// Writes a journey as GPX 1.1: a waypoint for each stop, and a track along the route.

import { isTimeGuessed, lngNear, onRoute, stopsOf } from '@travel-memory/core';
import type { JourneyPhoto, LatLng } from '@travel-memory/core';

/** XML has no way to write these, not even escaped. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const escaped = (text: string) =>
  text.replace(NOT_XML, '').replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const element = (name: string, text?: string) =>
  text ? `<${name}>${escaped(text)}</${name}>` : '';

function point(name: string, at: LatLng, photo: JourneyPhoto, details = '') {
  // GPX takes -180 and not 180. A guessed time would give the track absurd speeds.
  const lng = lngNear(Number(at.lng.toFixed(6)));
  const time = isTimeGuessed(photo) ? '' : new Date(photo.takenAt).toISOString();
  return `<${name} lat="${at.lat.toFixed(6)}" lon="${lng.toFixed(6)}">${element('time', time)}${details}</${name}>`;
}

export function gpxOf(
  trail: { title: string; description: string },
  photos: JourneyPhoto[],
): string {
  const located = onRoute(photos);
  const waypoints = stopsOf(located).map(({ centre, first, photos: here }) => {
    const captions = here.flatMap((photo) => photo.caption || []).join('\n');
    return point(
      'wpt',
      centre!,
      first,
      element('name', first.district ?? first.place?.name) + element('desc', captions),
    );
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Travel Memory" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element('name', trail.title)}${element('desc', trail.description)}</metadata>`,
    ...waypoints,
    `<trk>${element('name', trail.title)}<trkseg>`,
    ...located.map((photo) => point('trkpt', photo, photo)),
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}
