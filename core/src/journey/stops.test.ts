import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyJourney, photoAt, seeded } from '../../test/journeys';
import { isLocated, metresBetween } from '../geo/sphere';
import { MINUTE } from '../units';
import { legBetween, STOP_PAUSE, STOP_RADIUS_METRES, stopsOf } from './stops';

describe('stops', () => {
  test('hold every photo once, in order, each close in time and place', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        const stops = stopsOf(photos);
        expect(stops.flatMap((stop) => stop.photos)).toEqual(photos);
        for (const stop of stops) {
          const located = stop.photos.filter(isLocated);
          const waits = stop.photos.slice(1).map((p, i) => p.takenAt - stop.photos[i].takenAt);
          expect(Math.max(0, ...waits)).toBeLessThanOrEqual(STOP_PAUSE);
          expect(stop.centre === null).toBe(located.length === 0);
          for (const point of stop.centre ? [...located, stop.centre] : []) {
            expect(metresBetween(located[0], point)).toBeLessThanOrEqual(STOP_RADIUS_METRES);
          }
        }
      }),
      seeded,
    );
  });

  test('end only at a long pause or a move', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        const stops = stopsOf(photos);
        stops.slice(1).forEach(({ first }, index) => {
          const anchor = stops[index].photos.find(isLocated);
          const paused = first.takenAt - stops[index].last.takenAt > STOP_PAUSE;
          const moved =
            anchor && isLocated(first) && metresBetween(anchor, first) > STOP_RADIUS_METRES;
          expect(paused || moved).toBe(true);
        });
      }),
      seeded,
    );
  });

  test('a party stays one stop past midnight, photos without GPS included', () => {
    const here = { lat: 52.52, lng: 13.4 };
    const party = [
      photoAt('2026-05-05T23:00+02:00'),
      photoAt('2026-05-05T23:40+02:00', here),
      photoAt('2026-05-06T00:30+02:00'),
      photoAt('2026-05-06T01:45+02:00', here),
    ];
    expect(stopsOf(party)).toMatchObject([{ photos: party, centre: here }]);
  });
});

describe('legs', () => {
  test('and stops together account for all the time of a journey', () => {
    fc.assert(
      fc.property(anyJourney, (photos) => {
        fc.pre(photos.length > 0);
        const stops = stopsOf(photos);
        const spans = [
          ...stops.map((stop) => stop.last.takenAt - stop.first.takenAt),
          ...stops.slice(1).map((stop, index) => legBetween(stops[index], stop).milliseconds),
        ];
        expect(Math.min(...spans)).toBeGreaterThanOrEqual(0);
        expect(spans.reduce((a, b) => a + b)).toBe(photos.at(-1).takenAt - photos[0].takenAt);
      }),
      seeded,
    );
  });

  test('cross the date line the short way, and have no distance without two positions', () => {
    const [west, east, nowhere] = stopsOf([
      photoAt('2026-05-05T08:00+12:00', { lat: 0, lng: 179.95 }),
      photoAt('2026-05-05T08:45+12:00', { lat: 0, lng: -179.95 }),
      photoAt('2026-05-05T12:00+12:00'),
    ]);
    expect(legBetween(west, east)).toEqual({
      metres: expect.closeTo(11_119.5, 0),
      milliseconds: 45 * MINUTE,
    });
    expect(legBetween(east, nowhere).metres).toBeNull();
  });
});
