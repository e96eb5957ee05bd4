import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyJourney, anyPosition, seeded, wrapped } from '../../test/journeys';
import { isLocated, metresBetween, RADIANS } from '../geo/sphere';
import { DAY } from '../units';
import { localDayOf } from './days';
import { cellCentre, cellKey, frequentSpots } from './spots';

const METRES_PER_DEGREE = 111_195;
const moved = ({ lat, lng }, metres, bearing) => ({
  lat: lat + (metres * Math.cos(bearing)) / METRES_PER_DEGREE,
  lng: wrapped(lng + (metres * Math.sin(bearing)) / METRES_PER_DEGREE / Math.cos(lat * RADIANS)),
});
const seen = (at, day) => ({ ...at, takenAt: (20_000.5 + day) * DAY, utcOffsetMinutes: 0 });
const anyBearing = fc.integer({ min: 0, max: 359 }).map((degrees) => degrees * RADIANS);
const anyHouse = fc
  .tuple(anyPosition, fc.nat(300), anyBearing)
  .map(([at, metres, bearing]) => moved(at, metres, bearing));
const jitter = fc.array(fc.tuple(fc.nat(50), anyBearing), { minLength: 5, maxLength: 5 });

const spotsAmong = (photos) =>
  frequentSpots(photos.map((photo) => ({ cell: cellKey(photo), day: localDayOf(photo) })));
const spotsOf = (photos) => {
  const cells = new Set(spotsAmong(photos).flatMap((spot) => spot.cells));
  return (at) => cells.has(cellKey(at));
};

describe('a frequent spot', () => {
  test('is found anywhere on the globe through GPS noise, and covers only its surroundings', () => {
    fc.assert(
      fc.property(anyHouse, jitter, anyBearing, (house, errors, bearing) => {
        const photos = [0, 3, 11, 20, 30].map((day, i) => seen(moved(house, ...errors[i]), day));
        const cafe = seen(moved(house, 500, bearing), 12);
        const homes = spotsOf([...photos, cafe]);
        expect(photos.every(homes)).toBe(true);
        expect(homes(cafe)).toBe(false);
      }),
      { ...seeded, numRuns: 1000 },
    );
  });

  test.each([
    ['four days in a year', [0, 100, 100, 200, 365], undefined],
    ['a hotel for three weeks', Array.from({ length: 21 }, (_, day) => day), false],
    ['five days over February', [0, 1, 2, 3, 27], true],
    ['a week, and one more day next year', [0, 1, 2, 3, 4, 5, 6, 400], true],
  ])('%s', (_, days, lasting) => {
    const at = { lat: 44.1, lng: 9.7 };
    expect(spotsAmong(days.map((day) => seen(at, day)))[0]?.lasting).toBe(lasting);
  });

  test('agrees with comparing every photo with every other', () => {
    const livedAround = (at, photos, metres) => {
      const days = photos.filter((photo) => metresBetween(at, photo) <= metres).map(localDayOf);
      return new Set(days).size >= 5;
    };
    const visits = fc.array(fc.tuple(fc.nat(900), anyBearing, fc.nat(60)), { size: 'large' });
    fc.assert(
      fc.property(anyHouse, visits, anyJourney, (house, around, trip) => {
        const photos = [
          ...around
            .slice(0, 60)
            .map(([far, bearing, day]) => seen(moved(house, far, bearing), day)),
          ...trip.filter(isLocated),
        ];
        const homes = spotsOf(photos);
        const reversed = spotsOf(photos.toReversed());
        for (const photo of photos) {
          if (livedAround(photo, photos, 100)) expect(homes(photo)).toBe(true);
          if (!livedAround(photo, photos, 750)) expect(homes(photo)).toBe(false);
          expect(reversed(photo)).toBe(homes(photo));
        }
      }),
      seeded,
    );
  });
});

test('the middle of a cell is in it, and close to all that it holds', () => {
  fc.assert(
    fc.property(anyHouse, (house) => {
      const centre = cellCentre(cellKey(house));
      expect(cellKey(centre)).toBe(cellKey(house));
      expect(metresBetween(centre, house)).toBeLessThan(80);
    }),
    seeded,
  );
});
