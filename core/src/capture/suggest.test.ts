import { expect, test } from 'vitest';
import type { JourneyPhoto } from '../journey/photo';
import { HOUR } from '../units';
import { suggestPlaces } from './suggest';

const at = (hour: number, lat: number | null = null, timeSource = 'exif') =>
  ({
    id: `${hour}h`,
    takenAt: hour * HOUR,
    lat,
    lng: lat && 9,
    place: null,
    timeSource,
  }) as JourneyPhoto;
const suggested = (...photos: JourneyPhoto[]) =>
  suggestPlaces(photos).map(({ photoId, lat }) => [photoId, lat]);

test('takes the position of the nearer neighbour in time', () => {
  expect(suggested(at(0), at(1, 44), at(2), at(4), at(5, 45), at(6))).toEqual([
    ['0h', 44],
    ['2h', 44],
    ['4h', 45],
    ['6h', 45],
  ]);
});

test('bridges a night only when both ends are in one spot', () => {
  expect(suggested(at(0, 44), at(5), at(12, 44.001))).toEqual([['5h', 44]]);
  expect(suggested(at(0, 44), at(5), at(12, 45))).toEqual([]);
  expect(suggested(at(0, 44), at(50), at(100, 44))).toEqual([]);
});

test('builds no guess on a guessed time', () => {
  expect(suggested(at(0, 44), at(1, null, 'file'))).toEqual([]);
  expect(suggested(at(0, 44, 'upload'), at(1))).toEqual([]);
});

test('takes no place from a hidden photo, and gives it none', () => {
  const hidden = (hour: number, lat: number | null) => ({ ...at(hour, lat), placeHidden: true });
  expect(suggested(hidden(0, 44), at(0.5), at(1.5), at(2, 45))).toEqual([['1.5h', 45]]);
  expect(suggested(at(0, 44), at(5), hidden(12, 44))).toEqual([]);
  expect(suggested(at(0, 44), hidden(1, null))).toEqual([]);
});
