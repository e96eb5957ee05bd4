import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { taken } from '../../test/proposals';
import { DAY, HOUR, MINUTE } from '../units';
import { clockFrom, doubtedCameras, guessClock, type ProposalPhoto } from '.';

const SIGHTS = ['05-03T09:12', '05-03T15:40', '05-04T11:05', '05-04T19:20', '05-05T13:33'];
const phone = SIGHTS.flatMap((at) => taken('Tokyo', `2026-${at}`, 3, 4)).map((photo) => ({
  ...photo,
  camera: 'Pixel',
}));
const canon = (error: number, more: Partial<ProposalPhoto> = {}) =>
  SIGHTS.flatMap((at) => taken(null, `2026-${at}`, 2, 3)).map((photo) => ({
    ...photo,
    takenAt: photo.takenAt + error,
    camera: 'Canon',
    ...more,
  }));

test('a camera left on home time is doubted, with the shift that mends it', () => {
  expect(doubtedCameras([...canon(-8 * HOUR), ...phone])).toMatchObject([
    { camera: 'Canon', references: phone, guess: { shift: 8 * HOUR } },
  ]);
  expect(doubtedCameras(canon(5.5 * HOUR), phone)[0].guess.shift).toBe(-5.5 * HOUR);
  expect(doubtedCameras([...canon(-400 * DAY), ...phone])).toMatchObject([{ guess: null }]);
});

test.each([
  ['its photos bear it out', [...canon(2 * MINUTE), ...phone]],
  ['it records its zone', [...canon(-8 * HOUR, { offsetMinutes: 60 }), ...phone]],
  ['it has been matched', [...canon(-8 * HOUR, { timeSource: 'manual' }), ...phone]],
  ['it is the phone without a fix', [...canon(-8 * HOUR, { camera: 'Pixel' }), ...phone]],
  ['it has no name', [...canon(-8 * HOUR, { camera: null }), ...phone]],
  ['there is nothing to check it against', canon(-8 * HOUR)],
])('a camera is not doubted when %s', (_, photos) => {
  expect(doubtedCameras(photos)).toEqual([]);
});

test('nothing is guessed from one burst, a phone that was out all day, or photos on the hour', () => {
  expect(guessClock(taken(null, '2026-05-03T01:12', 40, 0.1), phone)).toBeNull();
  expect(guessClock(canon(-3 * HOUR), taken('Tokyo', '2026-05-02T00:00', 600))).toBeNull();
  const hourly = (at: string) => taken(null, at, 4, 60);
  expect(guessClock(hourly('2026-05-03T10:25'), hourly('2026-05-03T10:00'))).toBeNull();
});

test('a guess is the true shift, whatever the zone and a few minutes of drift', () => {
  const minutes = fc.uniqueArray(fc.nat(7 * 24 * 60), { minLength: 12, maxLength: 40 });
  const error = fc.integer({ min: -24, max: 24 }).map((halves) => (halves * HOUR) / 2);
  let guessed = 0;
  fc.assert(
    fc.property(minutes, error, fc.integer({ min: -4, max: 4 }), (sights, shift, drift) => {
      const times = sights.sort((a, b) => a - b).map((minute) => ({ takenAt: minute * MINUTE }));
      const own = times.map(({ takenAt }) => ({ takenAt: takenAt - shift + drift * MINUTE }));
      const guess = guessClock(own, times);
      guessed += Number(!!guess);
      return !guess || guess.shift === shift;
    }),
    { seed: 3, numRuns: 100 },
  );
  expect(guessed).toBeGreaterThan(95);
});

test('a clock is told by its reading and the true instant', () => {
  const [photo] = canon(0, { localTime: '2026-05-03T08:12:00' });
  expect(clockFrom(photo, phone[0])).toEqual({
    camera: 'Canon',
    aheadOfUtc: HOUR,
    utcOffsetMinutes: 120,
  });
});

describe('a camera that is right in the first zone', () => {
  const later = <T extends ProposalPhoto>(photo: T, error = 0): T => ({
    ...photo,
    id: `${photo.id}b`,
    takenAt: photo.takenAt + 7 * DAY + error,
    utcOffsetMinutes: 540,
  });
  const both = [...phone, ...phone.map((photo) => later(photo))];
  const left = canon(2 * MINUTE).map((photo) => later(photo, -7 * HOUR));

  test.each([left.length, 4])('is doubted when left on it for %i photos, to the hour', (count) => {
    const [{ guess }] = doubtedCameras([...both, ...canon(2 * MINUTE), ...left.slice(0, count)]);
    expect([guess.shift, guess.reference.takenAt - guess.photo.takenAt]).toEqual([
      7 * HOUR,
      7 * HOUR,
    ]);
  });

  test('is not doubted when it was set to the second', () => {
    const set = canon(2 * MINUTE).map((photo) => later(photo));
    expect(doubtedCameras([...both, ...canon(2 * MINUTE), ...set])).toEqual([]);
  });
});
