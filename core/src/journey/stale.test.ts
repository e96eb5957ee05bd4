import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photoAt, seeded } from '../../test/journeys';
import { HOUR, MINUTE } from '../units';
import { STALE_REACH, staleFixes, type Fix } from './stale';
import { telltaleStops } from './telltale';

const fix = (minute: number, lat: number, lng: number, fields: Partial<Fix> = {}): Fix => {
  const at = minute * MINUTE;
  return {
    camera: 'Phone',
    cameraAt: at,
    takenAt: at,
    tagged: true,
    gpsAt: null,
    lat,
    lng,
    ...fields,
  };
};
const tokyo = (minute: number, fields = {}) => fix(minute, 35.7 + minute / 1e4, 139.8, fields);
const airport = (minute: number, fields = {}) => fix(minute, 50.04, 8.56, fields);
const minutesOf = (fixes: Iterable<Fix>) =>
  [...fixes].map(({ cameraAt }) => cameraAt / MINUTE).sort((a, b) => a - b);
const walk = (from: number, place = tokyo) => [0, 20, 40, 60].map((step) => place(from + step));
const paris = (minute: number) => fix(minute, 48.8 + minute / 1e4, 2.3);

test.each<[string, Fix[], number[]]>([
  ['between two photos', [tokyo(0), airport(10), tokyo(20)], [10]],
  ['between two from one spot', [tokyo(0), airport(10), fix(20, 35.7, 139.8)], [10]],
  ['first after landing', [airport(-900), airport(0), tokyo(5), tokyo(120)], [0]],
  [
    'a whole burst',
    [0, 1, 2, 3, 4].map((at) => airport(at)).concat(tokyo(9), tokyo(12)),
    [0, 1, 2, 3, 4],
  ],
  ['twice around a good one', [airport(0), tokyo(5), airport(10), ...walk(15)], [0, 10]],
  [
    'by its old stamp',
    [airport(0, { gpsAt: -20 * HOUR }), airport(1, { gpsAt: -20 * HOUR, lat: 50.05 }), tokyo(5)],
    [0, 1],
  ],
  [
    'not by stamps that are all a day out',
    [airport(0, { gpsAt: -24 * HOUR }), tokyo(5, { gpsAt: -24 * HOUR })],
    [],
  ],
  ['not in a tie', [airport(0), tokyo(5)], []],
  ['not over 30 minutes off', [tokyo(0), airport(31), tokyo(62)], []],
  ['not within 50 km', [tokyo(0), fix(1, 36.1, 139.8), tokyo(2)], []],
  ['not from a plane', [0, 10, 20, 30].map((at) => fix(at, at * 0.15, 0)), []],
  ['not from another camera', [tokyo(0), airport(10, { camera: 'Other' }), tokyo(20)], []],
  ['not from two phones of one model', [...walk(0), ...walk(10, paris)], []],
  [
    'not when a clock without a tag was put back',
    [
      fix(0, 60.3, 24.9, { tagged: false, gpsAt: 0 }),
      ...[5, 9].map((at) => fix(at, 59.6 + at / 1e3, 17.9, { tagged: false })),
    ],
    [],
  ],
])('a stale fix: %s', (_, fixes, minutes) => {
  expect(minutesOf(staleFixes(fixes))).toEqual(minutes);
});

test('a verdict depends neither on order nor on photos beyond its reach', () => {
  const anyFix = fc
    .tuple(fc.nat(700), fc.constantFrom(tokyo, tokyo, tokyo, airport), fc.option(fc.nat(2000)))
    .map(([minute, place, age]) => place(minute, { gpsAt: age && (minute - age) * MINUTE }));
  fc.assert(
    fc.property(fc.array(anyFix, { maxLength: 50, size: 'max' }), (fixes) => {
      const stale = staleFixes(fixes);
      expect(minutesOf(staleFixes([...fixes].reverse()))).toEqual(minutesOf(stale));
      for (const one of fixes) {
        const near = fixes.filter(
          ({ cameraAt }) => Math.abs(cameraAt - one.cameraAt) <= STALE_REACH,
        );
        expect(staleFixes(near).has(one)).toBe(stale.has(one));
      }
    }),
    seeded,
  );
});

test('a stale pin is among the places to check before a trail is public', () => {
  const stalePin = { lat: 50.04, lng: 8.56 };
  const photos = [
    photoAt('2025-04-06T09:00+09:00', { stalePin }),
    photoAt('2025-04-06T09:10+09:00', { lat: 35.7, lng: 139.8 }),
  ];
  expect(telltaleStops(photos, 'owner')).toMatchObject([
    { reasons: ['first', 'last'], photoIds: [photos[1].id] },
    { reasons: ['offRoute'], photoIds: [photos[0].id], lat: 50.04 },
  ]);
});
