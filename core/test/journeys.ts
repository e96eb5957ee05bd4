// Photos and whole random journeys for tests.

import fc from 'fast-check';
import { DAY, HOUR, MINUTE, timeSources, type JourneyPhoto } from '../src';

export const seeded = { seed: 20260505, numRuns: 150 };

let made = 0;

/** A photo taken at `time`, an ISO time whose offset becomes the photo's. */
export function photoAt(time: string, fields: Partial<JourneyPhoto> = {}): JourneyPhoto {
  const takenAt = Date.parse(time);
  return {
    id: `photo-${++made}`,
    albumId: 'album',
    uploaderId: 'owner',
    takenAt,
    utcOffsetMinutes: (Date.parse(`${time.slice(0, 16)}Z`) - takenAt) / MINUTE,
    timeSource: 'exif',
    lat: null,
    lng: null,
    place: null,
    district: null,
    placeHidden: false,
    width: 400,
    height: 300,
    color: '#336699',
    caption: '',
    ...fields,
  };
}

export const town = (name: string) => ({ name, region: null, country: 'Italy' });

const upTo = (max: number) => fc.integer({ min: 0, max });
const drift = (max: number) => fc.integer({ min: -1000, max: 1000 }).map((n) => (n * max) / 1000);

const step = fc.record({
  wait: fc.oneof(upTo(1), upTo(20 * MINUTE), upTo(20 * MINUTE), upTo(5 * HOUR), upTo(9 * DAY)),
  north: fc.oneof(drift(0.0005), drift(0.0005), drift(0.004), drift(3)),
  east: fc.oneof(drift(0.0005), drift(0.0005), drift(0.004), drift(3)),
  located: fc.constantFrom(true, true, true, false),
  fields: fc.record({
    albumId: fc.constantFrom('a', 'a', 'b', 'c'),
    uploaderId: fc.constantFrom('owner', 'friend'),
    utcOffsetMinutes: fc.constantFrom(120, 120, 120, 120, -660, 345, 780),
    timeSource: fc.constantFrom('exif', 'exif', 'exif', ...timeSources),
    place: fc.constantFrom(null, town('Genoa'), town('Pisa')),
    district: fc.constantFrom(null, null, 'Porto Antico', 'Albaro'),
    placeHidden: fc.constantFrom(false, false, false, true),
    height: fc.constantFrom(100, 300, 600),
    caption: fc.constantFrom('', '', 'Coffee ☕'),
    grade: fc.integer({ min: 6, max: 20 }),
  }),
});

/** Starting points include the date line, the equator at Greenwich, and the far north. */
export const anyPosition = fc.constantFrom(
  { lat: 44.1, lng: 9.7 },
  { lat: -16.8, lng: 179.9995 },
  { lat: 0.0002, lng: -0.0002 },
  { lat: 78.2, lng: 15.6 },
  { lat: -33.9, lng: -70.7 },
);

export const wrapped = (lng: number) => ((lng + 540) % 360) - 180;

export const anyJourney = fc
  .tuple(
    anyPosition,
    fc.constantFrom('2026-05-03T08:00Z', '1969-12-30T23:00Z'),
    fc.array(step, { maxLength: 60, size: 'max' }),
  )
  .map(([start, time, steps]) => {
    let { lat, lng } = start;
    let takenAt = Date.parse(time);
    return steps.map(({ wait, north, east, located, fields }) => {
      takenAt += wait;
      lat = Math.max(-89, Math.min(89, lat + north));
      lng = wrapped(lng + east);
      return photoAt(time, { ...fields, takenAt, ...(located && { lat, lng }) });
    });
  });
