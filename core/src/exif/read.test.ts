import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { withoutExif } from './container';
import { readPhoto } from './read';
import { storedSizes } from './size';

const picture = () =>
  sharp({
    create: {
      width: 96,
      height: 64,
      channels: 3,
      background: 'teal',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

const tagged = (format: 'jpeg' | 'png' | 'webp' | 'avif', orientation = 1) =>
  picture()
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Acme', Model: 'One' },
      IFD2: {
        DateTimeOriginal: '2026:05:05 08:10:00',
        SubSecTimeOriginal: '25',
        OffsetTimeOriginal: '-03:00',
      },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '22/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '43/1 15/1 0/1',
      },
    })
    .toFormat(format, { effort: format === 'png' ? 1 : 0 })
    .toBuffer();

describe.each(['jpeg', 'png', 'webp', 'avif'] as const)('%s', (format) => {
  test('gives its time, place, camera and upright size', async () => {
    expect(await readPhoto(await tagged(format, 6))).toMatchObject({
      format,
      width: 64,
      height: 96,
      capture: {
        localTime: '2026-05-05T08:10:00.250',
        offsetMinutes: -180,
        lat: -22.5,
        lng: -43.25,
        camera: 'Acme One',
      },
    });
  });

  test('is truncated wherever it is cut', async () => {
    const bytes = await tagged(format);
    for (let length = 40; length < bytes.length - 4; length += 211) {
      expect(await readPhoto(bytes.subarray(0, length))).toEqual({ fault: 'truncated' });
    }
  });

  test('may have a video appended', async () => {
    const bytes = Buffer.concat([await tagged(format), Buffer.from('\0\0\xff\xffftypmp42')]);
    expect(await readPhoto(bytes)).toMatchObject({ format });
  });
});

test('the end of an embedded thumbnail is not the end of the JPEG', async () => {
  const whole = await picture().jpeg().toBuffer();
  const segment = Buffer.from([0xff, 0xe5, 0, 0]);
  segment.writeUInt16BE(whole.length + 2, 2);
  const cut = Buffer.concat([whole.subarray(0, 2), segment, whole, whole.subarray(2, -200)]);
  expect(await readPhoto(cut)).toEqual({ fault: 'truncated' });
});

test('a date that is only in XMP is read without a DOM', async () => {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="2019-05-04T10:20:30+02:00"/></rdf:RDF></x:xmpmeta>`;
  expect(await readPhoto(await picture().withXmp(xmp).jpeg().toBuffer())).toMatchObject({
    capture: { localTime: '2019-05-04T10:20:30', offsetMinutes: 120 },
  });
});

test.each([
  ['\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'video'],
  ['\0\0\0\x14ftypqt  \0\0\0\0qt  ', 'video'],
  ['\x1aE\xdf\xa3 webm', 'video'],
  ['GIF89a', 'unsupported'],
  ['II*\0', 'unsupported'],
  ['<?xml version="1.0"?><svg/>', 'unsupported'],
  ['%PDF-1.7', 'notImage'],
  ['', 'notImage'],
])('%j is refused as %s', async (head, fault) => {
  expect(await readPhoto(Buffer.from(head, 'latin1'))).toEqual({ fault });
});

test('absurd dimensions are refused from the header, before anything is decoded', async () => {
  const bytes = await picture().png().toBuffer();
  bytes.writeUInt32BE(30_000, 16);
  bytes.writeUInt32BE(30_000, 20);
  expect(await readPhoto(bytes)).toEqual({ fault: 'absurdSize' });
});

test.each(['png', 'webp'] as const)('a %s still decodes without its EXIF', async (format) => {
  const bare = Buffer.concat(withoutExif(await tagged(format, 6), format));
  const { info } = await sharp(bare).rotate().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 96, height: 64 });
});

test('stored sizes keep the shape, never enlarge and never reach zero', () => {
  expect(storedSizes({ width: 3024, height: 4032 }).image).toEqual({ width: 1536, height: 2048 });
  expect(storedSizes({ width: 64, height: 48 }).thumb).toEqual({ width: 64, height: 48 });
  expect(storedSizes({ width: 12_000, height: 10 }).thumb).toEqual({ width: 400, height: 1 });
});
