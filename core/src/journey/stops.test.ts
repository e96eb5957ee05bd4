import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyJourney, photoAt, seeded } from '../../test/journeys';
import { isLocated, metresBetween } from '../geo/sphere';
import { STOP_PAUSE, STOP_RADIUS_METRES, stopsOf } from './stops';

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
