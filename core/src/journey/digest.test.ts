import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyJourney, photoAt, seeded, town } from '../../test/journeys';
import { metresBetween } from '../geo/sphere';
import { figuresOf, GPS_NOISE_METRES } from './digest';
import { highlightsOf } from './highlights';
import { onRoute } from './photo';
import { packedJourneySchema, packJourney, unpackJourney } from './wire';

const NOON = '2026-05-05T12:00+02:00';

test('figures count calendar days, distinct places and the length of the route', () => {
  expect(
    figuresOf([
      photoAt('2026-05-03T23:50+02:00', { lat: 44, lng: 9, place: town('Genoa') }),
      photoAt('2026-05-04T10:00+02:00'),
      photoAt('2026-05-05T10:00+02:00', { lat: 45, lng: 9, place: town('Pavia') }),
      photoAt('2026-05-09T00:10+02:00', { lat: 44, lng: 9, place: town('Genoa') }),
    ]),
  ).toEqual({
    days: 7,
    distanceMetres: 222_390,
    placeCount: 2,
    startPlace: town('Genoa'),
    endPlace: town('Genoa'),
  });
  expect(figuresOf([])).toMatchObject({ days: 0, distanceMetres: 0, startPlace: null });
});

test('500 photos at one party travel nowhere', () => {
  const party = Array.from({ length: 500 }, (_, i) =>
    photoAt(NOON, { lat: 52.52 + Math.sin(i) * 0.0002, lng: 13.4 + Math.cos(i * 3) * 0.0002 }),
  );
  expect(figuresOf(party).distanceMetres).toBe(0);
});

test('the distance lies between the straight line and the sum of all hops', () => {
  fc.assert(
    fc.property(anyJourney, (photos) => {
      const points = onRoute(photos);
      fc.pre(points.length > 0);
      const hops = points.slice(1).reduce((sum, to, i) => sum + metresBetween(points[i], to), 0);
      const straight = metresBetween(points[0], points.at(-1));
      const { distanceMetres } = figuresOf(photos);
      expect(distanceMetres).toBeLessThanOrEqual(hops + 1);
      expect(distanceMetres).toBeGreaterThanOrEqual(straight - GPS_NOISE_METRES - 1);
    }),
    seeded,
  );
});

test('highlights are distinct photos in order, one from each fifth of the trip', () => {
  fc.assert(
    fc.property(anyJourney, (photos) => {
      const indexes = highlightsOf(photos).map((photo) => photos.indexOf(photo));
      expect(indexes).toHaveLength(Math.min(5, photos.length));
      expect(indexes).toEqual([...new Set(indexes)].sort((a, b) => a - b));
      if (photos.length >= 5) {
        expect(indexes[0]).toBeLessThan(photos.length / 5);
        expect(indexes[4]).toBeGreaterThanOrEqual(Math.floor(photos.length * 0.8));
      }
    }),
    seeded,
  );
});

test('a captioned photo is preferred as a highlight', () => {
  const photos = [photoAt(NOON), photoAt(NOON), photoAt(NOON, { caption: 'The summit' })];
  expect(highlightsOf(photos, 1)).toEqual([photos[2]]);
});

test('a journey comes through the wire unchanged, with positions to 11 cm', () => {
  fc.assert(
    fc.property(anyJourney, (photos) => {
      const sent = packedJourneySchema.parse(JSON.parse(JSON.stringify(packJourney(photos))));
      const near = (degrees) => (degrees === null ? null : expect.closeTo(degrees, 5.99));
      expect(unpackJourney(sent)).toEqual(
        photos.map((photo) => ({ ...photo, lat: near(photo.lat), lng: near(photo.lng) })),
      );
    }),
    seeded,
  );
});
