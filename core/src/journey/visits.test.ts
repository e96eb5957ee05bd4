import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyJourney, anyPosition, photoAt, seeded, wrapped } from '../../test/journeys';
import { RADIANS } from '../geo/sphere';
import { HOUR, MINUTE, SECOND } from '../units';
import type { JourneyPhoto } from './photo';
import { storyOf } from './story';

const stopsIn = (photos) => storyOf(photos).flatMap((day) => day.entries);
const shapeOf = (photos) => stopsIn(photos).map(({ kind, photos }) => `${kind} ${photos.length}`);

const MORNING = '2026-05-05T08:00Z';

/** A photo so many minutes into the morning, and so many metres east. */
const after = (minutes: number, metres: number, fields: Partial<JourneyPhoto> = {}) => {
  const { lat = 44, lng = 9 } = fields;
  return photoAt(MORNING, {
    ...fields,
    takenAt: Date.parse(MORNING) + minutes * MINUTE,
    lat,
    lng: wrapped(lng + metres / 111_195 / Math.cos(lat * RADIANS)),
  });
};

/** Photos at these intervals, at a steady speed. */
function along(start, waits: number[], kmPerHour: number) {
  let time = 0;
  return [0, ...waits].map((wait) =>
    after((time += wait) / MINUTE, (time / HOUR) * kmPerHour * 1000, start),
  );
}

const anyWaits = (min: number, max: number) =>
  fc.array(fc.integer({ min, max }), { minLength: 8, maxLength: 20 });

describe('a ride', () => {
  test('holds all the photos from a moving car or train', () => {
    const waits = anyWaits(20 * SECOND, 9 * MINUTE);
    fc.assert(
      fc.property(anyPosition, waits, fc.integer({ min: 30, max: 300 }), (start, waits, speed) => {
        expect(shapeOf(along(start, waits, speed))).toEqual([`ride ${waits.length + 1}`]);
      }),
      seeded,
    );
  });

  test('is the leg between the stops at its ends', () => {
    const window = [0, 1, 2, 4, 5, 7, 8, 10, 11].map((at) => after(35 + at, 5000 + at * 1500));
    const photos = [after(0, 0), after(20, 0), ...window, after(55, 30_000), after(80, 30_000)];
    expect(shapeOf(photos)).toEqual(['stop 2', 'ride 9', 'stop 2']);
    expect(stopsIn(photos).map(({ leg, covered }) => leg ?? covered)).toEqual([
      null,
      { metres: expect.closeTo(30_000, -1), milliseconds: 35 * MINUTE, rough: false },
      null,
    ]);
  });

  test('is not one photo in each of three towns, a bad fix, or two people apart', () => {
    const stops = (count: number) => Array(count).fill('stop 1');
    expect(shapeOf([after(0, 0), after(60, 66_000), after(120, 140_000)])).toEqual(stops(3));
    expect(shapeOf([after(0, 0), after(0.2, 400), after(0.4, 0)])).toEqual(stops(3));
    const apart = [0, 1, 2, 3].map((at) => after(at, (at % 2) * 4000, { uploaderId: `${at % 2}` }));
    expect(shapeOf(apart)).toEqual(stops(4));
    const together = [0, 1, 2, 3].map((at) => after(at, at * 2000, { uploaderId: `${at % 2}` }));
    expect(shapeOf(together)).toEqual(['ride 4']);
  });
});

describe('a walk', () => {
  test('is one entry, as long as the way', () => {
    const waits = anyWaits(2 * MINUTE, 40 * MINUTE);
    fc.assert(
      fc.property(anyPosition, waits, fc.integer({ min: 2, max: 6 }), (start, waits, speed) => {
        const photos = along(start, waits, speed);
        const hours = (photos.at(-1).takenAt - photos[0].takenAt) / HOUR;
        const [entry, ...others] = stopsIn(photos);
        expect([entry.kind, others]).toEqual(['walk', []]);
        expect(entry.covered.metres / 1000 / hours).toBeCloseTo(speed, 1);
      }),
      seeded,
    );
  });

  test('ends at a long halt', () => {
    const lunch = [after(40, 2000), after(100, 2010)];
    expect(shapeOf([after(0, 0), after(10, 600), after(20, 1200), ...lunch])).toEqual([
      'walk 3',
      'stop 2',
    ]);
  });
});

describe('a name', () => {
  test('cuts a stop where another follows it, but not where two alternate', () => {
    const named = (names: (string | undefined)[]) =>
      stopsIn(names.map((stopName, at) => after(at, 0, { stopName }))).map(({ name }) => name);
    expect(named([undefined, 'Duomo', undefined, 'Lunch'])).toEqual(['Duomo', 'Lunch']);
    expect(named(['Duomo', 'Cathedral', 'Duomo', 'Cathedral'])).toEqual(['Duomo']);
  });

  test('given to two neighbours joins them', () => {
    fc.assert(
      fc.property(anyJourney, fc.nat(), (photos, pick) => {
        const joinable = stopsIn(photos).filter((stop) => stop.joins);
        fc.pre(joinable.length > 0);
        const stop = joinable[pick % joinable.length];
        const both = [...stop.joins.photos, ...stop.photos];
        for (const photo of both) photo.stopName = 'Here';
        expect(stopsIn(photos).filter(({ name }) => name)).toMatchObject([{ photos: both }]);
      }),
      seeded,
    );
  });
});
