import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyJourney, anyPosition, seeded, wrapped } from '../../test/journeys';
import { isLocated, metresBetween, RADIANS } from '../geo/sphere';
import { DAY } from '../units';
import { localDayOf } from './days';
import { homesOf, noHomes, shownPosition } from './homes';
import { cellKey, livedInCells } from './spots';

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

const spotsOf = (photos) => {
  const cells = livedInCells(photos);
  return (at) => cells.has(cellKey(at));
};

describe('a home', () => {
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
    ['four days in a year', [0, 100, 100, 200, 365], false],
    ['a hotel for three weeks', Array.from({ length: 21 }, (_, day) => day), false],
    ['five days over February', [0, 1, 2, 3, 28], true],
    ['a week, and one more day next year', [0, 1, 2, 3, 4, 5, 6, 400], true],
  ])('%s', (_, days, isHome) => {
    const at = { lat: 44.1, lng: 9.7 };
    expect(spotsOf(days.map((day) => seen(at, day)))(at)).toBe(isHome);
  });

  test('agrees with comparing every photo with every other', () => {
    const livedAround = (at, photos, metres) => {
      const days = photos.filter((photo) => metresBetween(at, photo) <= metres).map(localDayOf);
      return new Set(days).size >= 5 && Math.max(...days) - Math.min(...days) >= 28;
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

test('what is shown does not depend on where in its town another person’s home is', () => {
  const town = { lat: 44.1, lng: 9.7 };
  const spot = (index) => moved(town, 1000, index);
  const photoBy = (uploaderId, at, day, placePrivacy = 'auto') => ({
    ...seen(at, day),
    townLat: town.lat,
    townLng: town.lng,
    uploaderId,
    placedBy: null,
    placePrivacy,
    timeSource: 'exif',
  });
  const anyPhoto = fc.tuple(
    fc.constantFrom('owner', 'guest'),
    fc.nat(3).map(spot),
    fc.nat(60),
    fc.constantFrom('auto', 'auto', 'auto', 'hidden', 'shown'),
  );
  fc.assert(
    fc.property(fc.array(anyPhoto, { maxLength: 30, size: 'max' }), fc.nat(5), (others, days) => {
      const [here, there] = [0, 1].map((index) => {
        // Fewer than five days are no home, so their uploader hides them.
        const secret = [0, 9, 18, 27, 36]
          .slice(0, days)
          .map((day) => photoBy('ken', spot(index), day, days < 5 ? 'hidden' : 'auto'));
        const photos = [
          ...secret,
          photoBy('ken', spot(2), 3),
          ...others.map((fields) => photoBy(...fields)),
        ];
        const homes = homesOf(photos, 'owner', () => false);
        return photos.map((photo) => shownPosition(photo, homes));
      });
      expect(here).toEqual(there);
    }),
    { ...seeded, numRuns: 500 },
  );
});

describe('the position that is shown', () => {
  const photo = { lat: 44.1, lng: 9.7, townLat: 44.2, townLng: 9.8 };
  const atHome = () => 'home';
  const exact = { lat: 44.1, lng: 9.7, placeHidden: false };
  const townCentre = { lat: 44.2, lng: 9.8, placeHidden: true };

  test.each([
    ['auto', noHomes, exact],
    ['auto', atHome, townCentre],
    ['hidden', noHomes, townCentre],
    ['home', noHomes, townCentre],
    ['shown', atHome, exact],
  ])('follows the choice %s', (placePrivacy, homes, shown) => {
    expect(shownPosition({ ...photo, placePrivacy }, homes)).toEqual(shown);
  });

  test('is none for a home far from any town', () => {
    const farm = { ...photo, townLat: null, townLng: null, placePrivacy: 'auto' };
    expect(shownPosition(farm, atHome)).toEqual({ lat: null, lng: null, placeHidden: true });
  });
});
