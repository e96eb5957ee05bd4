// What people really bring: times outside EXIF's own tag, sidecars and captions.

import { crc32, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { Settings } from 'luxon';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { uploadMetaSchema } from '../api/uploads';
import { captureOf } from './capture';
import { timeInName } from './clock';
import { readHead, readPhoto } from './read';
import { readSidecar } from './sidecar';
import type { RawTags } from './tags';

const picture = () => sharp({ create: { width: 16, height: 8, channels: 3, background: 'teal' } });
const packet = (inside: string) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/">${inside}</rdf:Description></rdf:RDF></x:xmpmeta>`;
const created = (date: string) => `<photoshop:DateCreated>${date}</photoshop:DateCreated>`;
const timeOf = (raw: RawTags) => {
  const { localTime, offsetMinutes } = captureOf(raw);
  return [localTime, offsetMinutes];
};

const FIX = { GPSLatitude: 43, GPSLatitudeRef: 'N', GPSLongitude: 16, GPSLongitudeRef: 'E' };
const CLOCK = { DateTimeOriginal: '2025:08:09 14:05:00' };
const LOCAL = '2025-08-09T14:05:00';
const INSTANT = '2025-08-09T12:05:00.000Z';

describe('the GPS time', () => {
  const GPSTimeStamp = [12, 5, 0].map((part) => [part * 100, 100]);
  const stamped = { ...FIX, GPSDateStamp: ['2025:08:09'], GPSTimeStamp };

  test.each([
    ['no clock', {}, INSTANT],
    ['a clock that was reset', { DateTimeOriginal: '2016:01:01 00:12:40' }, INSTANT],
    [
      'a clock that is days out',
      { DateTimeOriginal: '2025:08:01 10:00:00' },
      '2025-08-01T10:00:00',
    ],
    ['a clock that is ahead', { DateTimeOriginal: '2045:03:25 10:00:00' }, '2045-03-25T10:00:00'],
    [
      'a scan with a typed date',
      { DateTimeOriginal: '1987:07:01 10:00:00' },
      '1987-07-01T10:00:00',
    ],
    ['no position', { GPSLatitude: 0, GPSLongitude: 0 }, null],
    ['no fix', { GPSStatus: 'V' }, null],
    ['the first day of GPS', { GPSDateStamp: '1980:01:06' }, null],
    ['a day to come', { GPSDateStamp: '2150:01:06' }, null],
    ['no day', { GPSDateStamp: undefined }, null],
  ])('with %s', (_, tags, time) => {
    expect(timeOf({ exif: { ...stamped, ...tags } })).toEqual([time, null]);
  });

  test('is read from XMP and from a picker', () => {
    expect(timeOf({ xmp: { ...FIX, GPSTimeStamp: '2025-08-09T14:05:00+02:00' } })[0]).toBe(INSTANT);
    expect(timeOf({ picker: { ...stamped, GPSTimeStamp: '12:05:00' } })[0]).toBe(INSTANT);
  });
});

test.each([
  ['the same reading', {}, { DateCreated: `${LOCAL}+02:00` }, 120],
  ['another reading', {}, { CreateDate: '2025-09-01T10:00:00+02:00' }, null],
  ['a bare Z', {}, { DateCreated: `${LOCAL}Z` }, null],
  ['an offset in EXIF', { OffsetTimeOriginal: '+03:00' }, { DateCreated: `${LOCAL}+02:00` }, 180],
  [
    "the editor's zone and a position",
    FIX,
    { CreateDate: `${LOCAL}-07:00`, ModifyDate: '2025-09-01T10:00:00-07:00' },
    null,
  ],
])('the offset of an XMP date, with %s', (_, exif, xmp, offset) => {
  expect(timeOf({ exif: { ...CLOCK, ...exif }, xmp })).toEqual([LOCAL, offset]);
});

describe('reading only the head of a file', () => {
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  async function samsung(instant: string, exif: Record<string, string>) {
    const name = 'Image_UTC_Data';
    const entry = Buffer.concat([words(0x0a010000, 14), Buffer.from(name + Date.parse(instant))]);
    const clip = Buffer.alloc(300_000, 1);
    const rows = [0x0a300000, clip.length, clip.length, 0x0a010000, clip.length + 35, 35];
    return Buffer.concat([
      await picture()
        .withExif({ IFD0: { Make: 'samsung' }, IFD2: exif })
        .jpeg()
        .toBuffer(),
      ...[entry, clip, Buffer.from('SEFH'), words(106, 2, ...rows, 36), Buffer.from('SEFT')],
    ]);
  }

  test.each([
    ['2025-08-09T08:35:03.000Z', CLOCK, LOCAL, 330],
    ['2025-08-09T12:12:00.000Z', CLOCK, LOCAL, null],
    ['2025-08-19T12:05:00.000Z', CLOCK, LOCAL, null],
    [INSTANT, {}, INSTANT, null],
  ])("finds Samsung's %s behind a clip", async (instant, exif, localTime, offsetMinutes) => {
    const bytes = await samsung(instant, exif);
    let read = 0;
    const facts = await readHead(async (start, end) => {
      read += end - start;
      return bytes.subarray(start, end);
    }, bytes.length);
    expect(facts).toMatchObject({ capture: { localTime, offsetMinutes } });
    expect(read).toBeLessThan(70_000);
  });

  test('goes on to metadata that lies further in', async () => {
    const jpeg = await picture().withExif({ IFD2: CLOCK }).jpeg().toBuffer();
    const filler = Buffer.concat([Buffer.from([0xff, 0xe5, 0xff, 0xff]), Buffer.alloc(65_533)]);
    const bytes = Buffer.concat([jpeg.subarray(0, 2), ...Array(10).fill(filler), jpeg.subarray(2)]);
    expect(await readPhoto(bytes)).toMatchObject({ width: 16, capture: { localTime: LOCAL } });
  });
});

describe('the date of a PNG', () => {
  const xmp = packet(created(LOCAL));
  const hex = `\nxmp\n    ${xmp.length}\n${Buffer.from(xmp).toString('hex').replace(/.{72}/g, '$&\n')}`;

  test.each([
    ['Creation Time', 'tEXt', ['Creation Time\0Sat, 09 Aug 2025 14:05:00']],
    ['compressed text', 'zTXt', ['Creation Time\0\0', deflateSync('2025:08:09 14:05:00')]],
    ['XMP', 'iTXt', ['XML:com.adobe.xmp\0\0\0\0\0', xmp]],
    ['compressed XMP', 'iTXt', ['XML:com.adobe.xmp\0\x01\0en\0\0', deflateSync(xmp)]],
    ['XMP in zTXt', 'zTXt', ['XML:com.adobe.xmp\0\0', deflateSync(xmp)]],
    ['XMP in hex', 'zTXt', ['Raw profile type xmp\0\0', deflateSync(hex)]],
    [
      'XMP with leftovers',
      'iTXt',
      ['XML:com.adobe.xmp\0\0\0\0\0', xmp, '\n', xmp.slice(-50), Buffer.from([0, 0xff])],
    ],
  ])('in %s, behind a large picture', async (_, type, parts) => {
    const chunk = (name: string, data: Buffer) => {
      const whole = Buffer.concat([Buffer.from(`size${name}`), data, Buffer.alloc(4)]);
      whole.writeUInt32BE(data.length);
      whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
      return whole;
    };
    const png = await picture().png().toBuffer();
    const text = chunk(type, Buffer.concat(parts.map((part) => Buffer.from(part))));
    const more = chunk('IDAT', Buffer.alloc(100_000));
    const bytes = Buffer.concat([png.subarray(0, -12), more, text, png.subarray(-12)]);
    expect(await readPhoto(bytes)).toMatchObject({ capture: { localTime: LOCAL } });
  });
});

test.each([
  ['FB_IMG_1754741100000.jpg', LOCAL],
  ['mmexport1754741100000.jpg', LOCAL],
  ['photo_2019@09-08-2025_14-05-00.jpg', LOCAL],
  ['FB_IMG_17547411000001234.jpg', null],
])('the date in the name %j', (name, time) => {
  Settings.defaultZone = 'Europe/Zagreb';
  onTestFinished(() => void (Settings.defaultZone = 'system'));
  expect(timeInName(name)).toBe(time);
});

describe('a sidecar', () => {
  const stamp = (instant: string) => ({ timestamp: String(Date.parse(instant) / 1000) });
  const takeout = (fields: object) =>
    readSidecar(Buffer.from(JSON.stringify({ photoTakenTime: stamp(INSTANT), ...fields })))!;
  const xmp = (inside: string) =>
    readSidecar(Buffer.from(`\ufeff<?xml version="1.0"?>\n${packet(inside)}\n`))!;

  test('from Takeout gives a bare photo its time, place and caption', () => {
    const sidecar = takeout({
      description: 'Boats',
      geoData: { latitude: 0, longitude: 0 },
      geoDataExif: { latitude: 41.5, longitude: -8.5 },
    });
    expect(captureOf({ sidecar })).toMatchObject({
      localTime: INSTANT,
      lat: 41.5,
      lng: -8.5,
      caption: 'Boats',
    });
    expect([{}, { trashed: true }, { archived: true }].map((f) => takeout(f).putAway)).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('from a library gives the position as corrected there', () => {
    const sidecar = xmp(
      '<exif:GPSLatitude>12.5</exif:GPSLatitude><exif:GPSLatitudeRef>S</exif:GPSLatitudeRef><exif:GPSLongitude>71,30.0W</exif:GPSLongitude>',
    );
    expect(captureOf({ exif: FIX, sidecar })).toMatchObject({ lat: -12.5, lng: -71.5 });
  });

  const old = stamp('1999-01-01T10:00:00Z');
  test.each([
    ['Takeout in a guessed zone', takeout({}), LOCAL, null],
    ['Takeout with no time', takeout({ photoTakenTime: { timestamp: '0' } }), LOCAL, null],
    ['Takeout, corrected', takeout({ photoTakenTime: old }), '1999-01-01T10:00:00.000Z', null],
    ['Takeout, dated by upload', takeout({ photoTakenTime: old, creationTime: old }), LOCAL, null],
    ['XMP with an offset', xmp(created(`${LOCAL}+02:00`)), LOCAL, 120],
    ['XMP in UTC', xmp(created(INSTANT)), LOCAL, null],
    ['XMP with only the day', xmp(created('2025-08-09')), LOCAL, null],
    ['XMP, corrected', xmp(created('2025-08-09T21:05:00+09:00')), '2025-08-09T21:05:00', 540],
  ])("meets the camera's clock: %s", (_, sidecar, time, offset) => {
    expect(timeOf({ exif: CLOCK, sidecar })).toEqual([time, offset]);
  });

  test.each(['', '{', 'null', '{"title":"Trip","date":{}}', '<html></html>', packet('')])(
    '%j is none',
    (text) => expect(readSidecar(Buffer.from(text))).toBeNull(),
  );

  test('whatever it holds, the result is something that the server takes', () => {
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary', maxLength: 700, size: 'max' }),
    );
    const json = fc.record({
      description: value,
      title: value,
      geoData: fc.record({ latitude: value, longitude: value }),
      photoTakenTime: fc.record({ timestamp: fc.oneof(value, fc.integer().map(String)) }),
    });
    fc.assert(
      fc.property(json, (fields) => {
        const capture = captureOf({ sidecar: takeout(fields) });
        expect(uploadMetaSchema.safeParse({ clientId: 'a', ...capture }).error).toBeUndefined();
      }),
      { seed: 3, numRuns: 100 },
    );
  });
});

describe('a caption', () => {
  test("is XMP's in its default language, and never EXIF's", async () => {
    const texts =
      '<rdf:li xml:lang="de">Fähre</rdf:li><rdf:li xml:lang="x-default">Şile &amp; back ⛴</rdf:li>';
    const filled = picture()
      .withExif({ IFD0: { ImageDescription: 'Acme Cam v2' } })
      .jpeg();
    expect(await readPhoto(await filled.toBuffer())).toMatchObject({ capture: { caption: null } });
    filled.withXmp(packet(`<dc:description><rdf:Alt>${texts}</rdf:Alt></dc:description>`));
    expect(await readPhoto(await filled.toBuffer())).toMatchObject({
      capture: { caption: 'Şile & back ⛴' },
    });
  });

  test.each(['utf8', 'latin1'] as const)('is read from IPTC in %s', (encoding) => {
    const iptc = { 'Caption/Abstract': [...Buffer.from('Café\r\nà Nîmes', encoding)] };
    expect(captureOf({ iptc, xmp: { description: 'SONY DSC' } }).caption).toBe('Café\nà Nîmes');
  });

  const captionFor = (description: string) =>
    captureOf({ xmp: { description }, exif: { Model: 'X100V', Artist: 'Ann Lee' } }).caption;

  test.each([
    'OLYMPUS DIGITAL CAMERA         ',
    'KODAK Digital Still Camera',
    '<Digimax i50, Samsung>',
    'DCIM\\100GOPRO\\G0010153.JPG',
    'IMG_0042',
    'Exif_JPEG_PICTURE',
    'default',
    'sdr_soft',
    'Processed with VSCO with a6 preset',
    'X100V',
    'Ann Lee',
    '   ',
  ])('%j is filler', (text) => expect(captionFor(text)).toBeNull());

  test.each([
    'Our first digital camera',
    'Made with love',
    '🌅',
    '東京',
    'Dav',
    'Day 3',
    'Menu - https://example.com',
  ])('%j is kept', (text) => expect(captionFor(text)).toBe(text));

  test('is cut to fit', () => expect(captionFor('🌅'.repeat(600))).toBe(`${'🌅'.repeat(499)}…`));
});
