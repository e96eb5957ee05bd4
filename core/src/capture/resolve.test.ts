import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../units';
import { formatClock, parseClock, shownClock } from './clock';
import {
  matchClock,
  matchedReading,
  rezonedReading,
  shiftedReading,
  typedReading,
} from './correct';
import type { Capture } from './clockReading';
import { resolveTimes, type CaptureTime } from './resolve';

const UPLOADED = Date.parse('2026-09-01T12:00:00Z');
const land = (zone: string) => ({ positionZone: { zone, onLand: true } });
const photo = (localTime: string | null, more: Partial<Capture> = {}): Capture => ({
  localTime,
  uploadedAt: UPLOADED,
  positionZone: null,
  deviceZone: 'America/Denver',
  ...more,
});
const iso = (time: CaptureTime) =>
  DateTime.fromMillis(time.takenAt, { zone: time.utcOffsetMinutes }).toISO({
    suppressMilliseconds: true,
  });
const shown = (...photos: Capture[]) => resolveTimes(photos).map(iso);

describe('a photo alone', () => {
  test.each([
    ['its offset tag', '2024-07-14T12:00:00', { offsetMinutes: 120 }, '2024-07-14T12:00:00+02:00'],
    [
      'the zone at its position',
      '2024-02-01T05:10:00',
      land('Asia/Kolkata'),
      '2024-02-01T05:10:00+05:30',
    ],
    ['the device zone on that date', '2023-12-30T23:04:21', {}, '2023-12-30T23:04:21-07:00'],
    [
      'UTC when the device zone is unknown',
      '2023-12-30T23:04:21',
      { deviceZone: 'Mars/Base' },
      '2023-12-30T23:04:21Z',
    ],
    [
      'a tag one hour from its zone',
      '2024-07-14T12:00:00',
      { offsetMinutes: 60, ...land('Europe/Rome') },
      '2024-07-14T12:00:00+01:00',
    ],
    [
      'the local zone for a camera on home time',
      '2025-07-05T21:01:00',
      { offsetMinutes: 120, ...land('America/New_York') },
      '2025-07-05T15:01:00-04:00',
    ],
    [
      'its tag over the sea',
      '2024-03-11T01:30:00',
      { offsetMinutes: 540, positionZone: { zone: 'Etc/GMT-12', onLand: false } },
      '2024-03-11T01:30:00+09:00',
    ],
    [
      'the first of a repeated hour',
      '2023-10-29T02:30:00',
      land('Europe/Berlin'),
      '2023-10-29T02:30:00+02:00',
    ],
    [
      'the old offset in a skipped hour',
      '2023-03-26T02:30:00',
      land('Europe/Berlin'),
      '2023-03-26T02:30:00+01:00',
    ],
    [
      'the new offset after a skipped hour',
      '2023-03-26T03:00:00',
      land('Europe/Berlin'),
      '2023-03-26T03:00:00+02:00',
    ],
    [
      'no impossible tag',
      '2024-07-14T12:00:00',
      { offsetMinutes: 5000 },
      '2024-07-14T12:00:00-06:00',
    ],
    ['hour 24 as hour 0', '2024-07-14T24:05:00', { offsetMinutes: 0 }, '2024-07-14T00:05:00Z'],
    [
      'its fraction as a fraction',
      '2023-08-13T09:26:39.25',
      { offsetMinutes: 60 },
      '2023-08-13T09:26:39.250+01:00',
    ],
  ])('uses %s', (_, localTime, more, expected) => {
    expect(shown(photo(localTime, more))).toEqual([expected]);
  });

  test.each([
    null,
    '',
    '0000-00-00T00:00:00',
    '2023-02-30T10:00:00',
    '2023-01-01T10:61:00',
    '0099-01-01T00:00:00',
    'soon',
  ])('falls back from the date %j to the file date, then the upload time', (localTime) => {
    const [filed, uploaded] = resolveTimes([
      photo(localTime, { fileDate: '2020-01-01T10:00:00Z', ...land('Europe/Paris') }),
      photo(localTime, { fileDate: '1970-01-01T00:00:00Z' }),
    ]);
    expect([filed.timeSource, iso(filed)]).toEqual(['file', '2020-01-01T11:00:00+01:00']);
    expect([uploaded.timeSource, iso(uploaded)]).toEqual(['upload', '2026-09-01T06:00:00-06:00']);
  });
});

describe('among neighbours', () => {
  const tokyo = photo('2024-03-10T12:00:00', land('Asia/Tokyo'));
  const newYork = photo('2025-07-05T15:00:00', {
    offsetMinutes: -240,
    ...land('America/New_York'),
  });

  test('a flight over the date line keeps its true order', () => {
    const [honolulu, narita] = resolveTimes([
      photo('2024-03-10T09:15:00', { offsetMinutes: -600, ...land('Pacific/Honolulu') }),
      photo('2024-03-10T21:00:00', { offsetMinutes: 540, ...land('Asia/Tokyo') }),
    ]);
    expect(honolulu.takenAt - narita.takenAt).toBe(7.25 * HOUR);
  });

  test('a bare clock borrows an offset from within two days and no further', () => {
    expect(
      shown(photo('2024-03-12T12:00:00'), photo('2024-03-12T12:00:01'), tokyo).slice(0, 2),
    ).toEqual(['2024-03-12T12:00:00+09:00', '2024-03-12T12:00:01-06:00']);
  });

  test('a tie goes to the earlier neighbour', () => {
    const seoulward = photo('2024-03-10T14:00:00', { offsetMinutes: 480 });
    expect(shown(photo('2024-03-10T13:00:00'), seoulward, tokyo)[0]).toMatch(/\+09:00$/);
  });

  test('a guessed time lends nothing', () => {
    const guess = photo(null, { fileDate: '2024-03-10T03:00:00Z', ...land('Asia/Tokyo') });
    expect(shown(photo('2024-03-10T12:00:00'), guess)[0]).toBe('2024-03-10T12:00:00-06:00');
  });

  test('a file date is shown in the zone of the photos around it', () => {
    const filed = photo(null, { fileDate: '2024-03-10T05:00:00Z' });
    expect(shown(filed, tokyo)[0]).toBe('2024-03-10T14:00:00+09:00');
  });

  test('a camera on home time is shown in the zone of located photos within an hour', () => {
    const camera = (time: string) => photo(`2025-07-05T${time}`, { offsetMinutes: 120 });
    expect(shown(camera('21:01:00'), camera('22:00:01'), newYork).slice(0, 2)).toEqual([
      '2025-07-05T15:01:00-04:00',
      '2025-07-05T22:00:01+02:00',
    ]);
  });

  test('a matched camera follows the trip into the next zone', () => {
    const [phone] = resolveTimes([newYork]);
    const match = matchClock(parseClock('2025-07-05T21:03:00')!, phone);
    const camera = (time: string) =>
      photo(time, { correction: matchedReading(parseClock(time)!, match) });
    const losAngeles = photo('2025-07-09T09:00:00', land('America/Los_Angeles'));
    const cameras = ['2025-07-05T21:03:00', '2025-07-09T18:13:00', '2025-08-01T18:03:00'].map(
      camera,
    );
    expect(shown(...cameras, newYork, losAngeles).slice(0, 3)).toEqual([
      '2025-07-05T15:00:00-04:00',
      '2025-07-09T09:10:00-07:00',
      '2025-08-01T12:00:00-04:00',
    ]);
  });
});

describe('for any trail', () => {
  const options = { seed: 3, numRuns: 150 };
  const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/St_Johns',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  // Whole hours around a change of clocks, so that ties and repeated hours are common.
  const time = fc
    .integer({ min: -100, max: 100 })
    .map((hours) => Date.UTC(2023, 9, 29) + hours * HOUR);
  const capture = fc.record({
    localTime: fc.option(time.map(formatClock)),
    offsetMinutes: fc.option(fc.constantFrom(-600, 0, 60, 120, 345), { freq: 2 }),
    fileDate: fc.option(time.map((at) => new Date(at).toISOString())),
    deviceZone: fc.option(zone),
    uploadedAt: time,
    positionZone: fc.option(fc.record({ zone, onLand: fc.boolean() }), { freq: 2 }),
  });
  const trail = fc.array(capture, { minLength: 1, maxLength: 12 });
  const check = (...args: unknown[]) => fc.assert((fc.property as never)(...args), options);
  const corrected = ([first, ...rest]: Capture[], correct) => {
    const [before] = resolveTimes([first, ...rest]);
    const [after] = resolveTimes([{ ...first, correction: correct(before) }, ...rest]);
    expect(after.timeSource).toBe('manual');
    return { before, after };
  };

  test('upload order changes nothing', () =>
    check(
      trail.chain((photos) =>
        fc.tuple(
          fc.constant(photos),
          fc.shuffledSubarray([...photos.keys()], { minLength: photos.length }),
        ),
      ),
      ([photos, order]) => {
        const resolved = resolveTimes(photos);
        expect(resolveTimes(order.map((at) => photos[at]))).toEqual(
          order.map((at) => resolved[at]),
        );
      },
    ));

  test('a tag fixes the instant, and a clock without one is shown as it read', () =>
    check(trail, (photos) => {
      for (const each of resolveTimes<Capture>(photos)) {
        const clock = parseClock(each.localTime);
        if (clock === null)
          expect(each.takenAt).toBe(each.fileDate ? Date.parse(each.fileDate) : each.uploadedAt);
        else if (each.offsetMinutes == null) expect(shownClock(each)).toBe(clock);
        else expect(each.takenAt).toBe(clock - each.offsetMinutes * MINUTE);
      }
    }));

  test('the zone at a position agrees with the tz database at any date', () =>
    check(zone, fc.integer({ min: 0, max: 20_000 * 48 }), (name, halfHours) => {
      const truth = DateTime.fromMillis(DAY + halfHours * 30 * MINUTE, { zone: name });
      const [resolved] = resolveTimes([photo(truth.toISO({ includeOffset: false }), land(name))]);
      expect(resolved.utcOffsetMinutes).toBe(Math.round(truth.getPossibleOffsets()[0].offset));
    }));

  test('a typed time is shown as typed', () =>
    check(trail, time, (photos, clock) => {
      expect(shownClock(corrected(photos, (before) => typedReading(before, clock)).after)).toBe(
        clock,
      );
    }));

  test('a change of zone keeps the clock or the instant, as asked', () =>
    check(trail, (photos) => {
      const clock = corrected(photos, (before) => rezonedReading(before, 'Asia/Tokyo', 'clock'));
      const instant = corrected(photos, (before) =>
        rezonedReading(before, 'Asia/Tokyo', 'instant'),
      );
      expect([shownClock(clock.after), clock.after.utcOffsetMinutes]).toEqual([
        shownClock(clock.before),
        540,
      ]);
      expect([instant.after.takenAt, instant.after.utcOffsetMinutes]).toEqual([
        instant.before.takenAt,
        540,
      ]);
    }));

  test('a shift moves the instant or the clock by exactly that much', () =>
    check(trail, fc.integer({ min: -DAY, max: DAY }), (photos, by) => {
      const { before, after } = corrected(photos, (each) => shiftedReading(each, by));
      expect([after.takenAt - before.takenAt, shownClock(after) - shownClock(before)]).toContain(
        by,
      );
    }));
});
