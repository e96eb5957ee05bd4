import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { uploadMetaSchema } from '../api/uploads';
import { parseClock } from '../capture/clock';
import { captureOf } from './capture';
import { readOffset, timeInName } from './clock';

const seeded = { seed: 3, numRuns: 300 };
const timeOf = (written: string) => {
  const { localTime, offsetMinutes } = captureOf({ exif: { DateTimeOriginal: [written] } });
  return [localTime, offsetMinutes];
};

describe('dates', () => {
  test.each([
    ['2008:10:22 16:28:39', '2008-10-22T16:28:39', null],
    ['2008-10-22 16:28:39', '2008-10-22T16:28:39', null],
    ['2008/10/22 16.28.39', '2008-10-22T16:28:39', null],
    ['2008:10:22:16:28:39', '2008-10-22T16:28:39', null],
    ['2008: 1: 2  6: 8: 9', '2008-01-02T06:08:09', null],
    ['2008:10:22 16:28', '2008-10-22T16:28:00', null],
    ['2008:10:22 16:28:39\0\0junk', '2008-10-22T16:28:39', null],
    ['2008:10:22 24:28:39', '2008-10-22T00:28:39', null],
    ['2008:10:22 23:59:60', '2008-10-22T23:59:59', null],
    ['2008:10:22 04:28:39 PM', '2008-10-22T16:28:39', null],
    ['2008:10:22 12:28:39am', '2008-10-22T00:28:39', null],
    ['2008:10:22 04:28:39下午', '2008-10-22T16:28:39', null],
    ['2008:10:22 16:28:39.5', '2008-10-22T16:28:39.500', null],
    ['2008-10-22T16:28:39.25+05:30', '2008-10-22T16:28:39.250', 330],
    ['2008-10-22T16:28-07:00', '2008-10-22T16:28:00', -420],
    ['2008:10:22 16:28:39 -0330', '2008-10-22T16:28:39', -210],
    ['2008-10-22T16:28:39Z', '2008-10-22T16:28:39', 0],
    ['20081022T162839+02', '2008-10-22T16:28:39', 120],
    ['20081022162839', '2008-10-22T16:28:39', null],
    ['Wed Oct 22 16:28:39 2008', '2008-10-22T16:28:39', null],
    ['Wed, 22 Oct 2008 16:28:39 +0100', '2008-10-22T16:28:39', 60],
    ['22/10/2008 16:28', '2008-10-22T16:28:00', null],
    ['10/22/2008 4:28:39 PM', '2008-10-22T16:28:39', null],
    ['03.04.2008 16:28:39', '2008-04-03T16:28:39', null],
    ['2008-10-22', '2008-10-22T12:00:00', null],
  ])('%j', (written, localTime, offset) => expect(timeOf(written)).toEqual([localTime, offset]));

  test.each([
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:00',
    '2023:02:29 10:00:00',
    '2023:13:01 10:00:00',
    '2023:02:01 25:00:00',
    '03/04/2008 16:28:39',
    '9999:12:31 23:59:59',
  ])('%j is no date', (written) => expect(timeOf(written)).toEqual([null, null]));

  test.each([
    ['+02:00', 120],
    ['+2:00', 120],
    ['-0930', -570],
    ['05:45', 345],
    ['GMT-3', -180],
    ['-00:00', 0],
    ['+14:00', 840],
    ['   :  ', null],
    ['+25:00', null],
    ['+01:75', null],
    ['7', null],
  ])('offset %j', (written, minutes) => expect(readOffset(written)).toBe(minutes));

  test('any real moment survives any usual spelling', () => {
    const moment = fc.integer({ min: 400_000_000, max: 4_000_000_000 });
    const spelling = fc.tuple(fc.constantFrom(...':-/.'), fc.constantFrom(' ', 'T'));
    fc.assert(
      fc.property(moment, spelling, (seconds, [separator, middle]) => {
        const iso = new Date(seconds * 1000).toISOString().slice(0, 19);
        expect(timeOf(iso.replaceAll('-', separator).replace('T', middle))[0]).toBe(iso);
      }),
      seeded,
    );
  });

  test('sub-seconds are decimals, so a burst sorts by them', () => {
    const times = ['095', '25', '9', '935476'].map(
      (digits) =>
        captureOf({ exif: { DateTimeOriginal: '2023:08:13 09:26:39', SubSecTimeOriginal: digits } })
          .localTime,
    );
    expect(times.map((time) => time?.slice(19))).toEqual(['.095', '.250', '.900', '.935']);
  });

  test('the tags of an edit are never taken for the capture', () => {
    const edit = { DateTime: '2025:01:01 10:00:00', OffsetTime: '+01:00', SubSecTime: '5' };
    const xmp = { ModifyDate: '2025-01-01T10:00:00+01:00' };
    expect(captureOf({ exif: edit, xmp }).localTime).toBeNull();
    expect(captureOf({ exif: { ...edit, DateTimeOriginal: '2024:07:14 12:00:00' } })).toMatchObject(
      { localTime: '2024-07-14T12:00:00', offsetMinutes: null },
    );
  });

  test('falls back to the creation date, with the offset that belongs to it', () => {
    const exif = {
      DateTimeOriginal: '0000:00:00 00:00:00',
      OffsetTimeOriginal: '+09:00',
      DateTimeDigitized: '2020:03:04 05:06:07',
      OffsetTimeDigitized: '-05:00',
    };
    expect(captureOf({ exif })).toMatchObject({
      localTime: '2020-03-04T05:06:07',
      offsetMinutes: -300,
    });
    expect(captureOf({ exif, xmp: { DateCreated: '2020-03-04' } }).localTime).toBe(
      '2020-03-04T05:06:07',
    );
    expect(captureOf({ exif, xmp: { DateCreated: '1975-06-01' } }).localTime).toBe(
      '1975-06-01T12:00:00',
    );
  });

  test.each([
    ['IMG-20260505-WA0001.jpg', '2026-05-05'],
    ['WhatsApp Image 2026-05-05 at 08.10.00 (1).jpeg', '2026-05-05T08:10:00'],
    ['photo_2026-05-05_08-10-00.jpg', '2026-05-05T08:10:00'],
    ['signal-2026-05-05-081000_002.jpeg', '2026-05-05T08:10:00'],
    ['PXL_20260505_081000123.jpg', '2026-05-05T08:10:00'],
    ['IMG20260505081000.jpg', '2026-05-05T08:10:00'],
    ['Screenshot 2026-05-05 at 8.10.00\u202fPM.png', '2026-05-05T20:10:00'],
    ['received_2019050512345678901.jpeg', null],
    ['IMG_20261345.jpg', null],
    ['DSCN0010.jpg', null],
  ])('the date in the name %j', (name, time) => expect(timeInName(name)).toBe(time));
});

describe('positions', () => {
  const dms = (degrees: number, minutes: number, seconds: number[]) => [
    [degrees, 1],
    [minutes, 1],
    seconds,
  ];
  const at = (GPSLatitude: unknown, north: unknown, GPSLongitude: unknown, east: unknown) =>
    captureOf({
      exif: { GPSLatitude, GPSLatitudeRef: north, GPSLongitude, GPSLongitudeRef: east },
    });

  test('the letter gives the sign, whatever sign the value has', () => {
    const degrees = (max: number) => fc.integer({ min: 1, max: max * 1e4 }).map((n) => n / 1e4);
    const letters = fc.tuple(fc.constantFrom('N', 's', 'South'), fc.constantFrom('e', 'W'));
    fc.assert(
      fc.property(degrees(90), degrees(180), letters, fc.boolean(), (lat, lng, [ns, ew], flip) => {
        const sign = flip ? -1 : 1;
        const found = at([[sign * lat * 1e4, 1e4]], [ns], sign * lng, ew);
        expect(found.lat).toBeCloseTo(ns === 'N' ? lat : -lat, 9);
        expect(found.lng).toBeCloseTo(ew === 'e' ? lng : -lng, 9);
      }),
      seeded,
    );
  });

  test('seconds of 0/0 are zero, and zero degrees west is still west', () => {
    expect(at(dms(48, 30, [0, 0]), ['N'], dms(0, 45, [0, 1]), ['W'])).toMatchObject({
      lat: 48.5,
      lng: -0.75,
    });
  });

  test('XMP gives the position when EXIF has none', () => {
    const xmp = { GPSLatitude: '48,30.0S', GPSLongitude: '21,15,36E' };
    expect(captureOf({ xmp })).toMatchObject({ lat: -48.5, lng: 21.26 });
  });

  test('nothing doubtful becomes a position, and wiped tags are told apart', () => {
    const good = dms(10, 0, [0, 1]);
    const zero = dms(0, 0, [0, 1]);
    const wiped = Array(3).fill([0, 0]);
    const none = (placeBlanked: boolean) => ({ lat: null, lng: null, placeBlanked });
    expect(at(zero, ['N'], zero, ['E'])).toMatchObject(none(true));
    expect(at(wiped, [''], wiped, [''])).toMatchObject(none(true));
    expect(at(good, undefined, good, ['E'])).toMatchObject(none(false));
    expect(at(good, ['E'], good, ['N'])).toMatchObject(none(false));
    expect(at(dms(91, 0, [0, 1]), ['N'], good, ['E'])).toMatchObject(none(false));
    expect(captureOf({})).toMatchObject(none(false));
  });
});

test.each([
  ['Apple', 'iPhone X', 'Apple iPhone X'],
  ['NIKON CORPORATION', 'NIKON D5000', 'NIKON D5000'],
  ['OLYMPUS IMAGING CORP.  ', 'E-M5   ', 'OLYMPUS E-M5'],
  [undefined, 'Pixel 8', 'Pixel 8'],
  ['', '', null],
])('the camera %j %j', (Make, Model, camera) => {
  expect(captureOf({ exif: { Make, Model } }).camera).toBe(camera);
});

test('whatever the tags hold, the result is something that the server takes', () => {
  const names = ['DateTimeOriginal', 'SubSecTimeOriginal', 'OffsetTimeOriginal', 'Make', 'Model'];
  const gps = ['GPSLatitude', 'GPSLatitudeRef', 'GPSLongitude', 'GPSLongitudeRef'];
  const dateLike = fc.stringMatching(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d.{0,6}$/);
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), dateLike, fc.constant('N'));
  const tags = fc.dictionary(fc.constantFrom(...names, ...gps), value);
  fc.assert(
    fc.property(tags, tags, (exif, xmp) => {
      const capture = captureOf({ exif, xmp });
      expect(uploadMetaSchema.safeParse({ clientId: 'a', ...capture }).error).toBeUndefined();
      if (capture.localTime) expect(parseClock(capture.localTime)).not.toBeNull();
    }),
    seeded,
  );
});
