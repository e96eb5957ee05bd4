import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { withAdobeProfile } from './adobeRgb';
import { heifColors } from './heifColors';
import { readPhoto } from './read';
import { toneMap } from './toneMap';

const expectNear = (found: ArrayLike<number>, wanted: number[]) =>
  wanted.forEach((value, at) => expect(Math.abs(found[at]! - value)).toBeLessThanOrEqual(4));

describe('Adobe RGB', () => {
  // What sRGB's 200, 40, 40 is in Adobe RGB.
  const background = { r: 172, g: 44, b: 44 };
  const picture = () => sharp({ create: { width: 8, height: 8, channels: 3, background } }).jpeg();
  const marked = () => picture().withExif({ IFD4: { InteroperabilityIndex: 'R03' } });

  test('needs a profile only where EXIF alone declares it', async () => {
    const needs = async (bytes: Uint8Array) => {
      const facts = await readPhoto(bytes);
      return 'format' in facts && facts.needsAdobeProfile;
    };
    expect(await needs(await marked().toBuffer())).toBe(true);
    expect(await needs(withAdobeProfile(await marked().toBuffer()))).toBe(false);
    expect(await needs(await picture().withExif({}).toBuffer())).toBe(false);
  });

  test('gets one by which a decoder finds the true colours', async () => {
    const profiled = sharp(withAdobeProfile(await marked().toBuffer()));
    expectNear(await profiled.raw().toBuffer(), [200, 40, 40]);
  });
});

describe('HEIF', () => {
  const box = (type: string, ...parts: (number[] | Buffer)[]) => {
    const whole = Buffer.concat([`size${type}`, ...parts].map((part) => Buffer.from(part)));
    whole.writeUInt32BE(whole.length);
    return whole;
  };
  const V0 = [0, 0, 0, 0];
  const codes = (primaries: number, transfer: number) =>
    box('colr', Buffer.from('nclx'), [0, primaries, 0, transfer, 0, 9, 128]);
  /** Item 1 is a grid whose tile is item 2, and item 3 is a gain map. */
  const heif = (...colors: [grid: number, tile: number, gainMap: number]) =>
    box(
      'meta',
      V0,
      box('pitm', V0, [0, 1]),
      box('iref', V0, box('dimg', [0, 1, 0, 1, 0, 2])),
      box(
        'iprp',
        box(
          'ipco',
          codes(9, 16),
          codes(9, 18),
          box('colr', Buffer.from('prof\0Display P3')),
          box('colr', Buffer.from('prof\0cicp'), V0, [9, 16, 0, 1]),
        ),
        box('ipma', V0, [0, 0, 0, 3], ...colors.map((place, at) => [0, at + 1, 1, 128 + place])),
      ),
    );

  test('has the colours of its main picture or of its tiles, never of its gain map', () => {
    expect(heifColors(heif(1, 0, 0))).toEqual({ primaries: 'bt2020', transfer: 'pq' });
    expect(heifColors(heif(0, 2, 1))).toEqual({ primaries: 'bt2020', transfer: 'hlg' });
    expect(heifColors(heif(3, 0, 1))).toEqual({ primaries: 'p3', transfer: 'sdr' });
    expect(heifColors(heif(4, 0, 0))).toEqual({ primaries: 'bt2020', transfer: 'pq' });
    expect(heifColors(heif(0, 0, 1))).toEqual({ primaries: 'srgb', transfer: 'sdr' });
  });

  test.each([
    ['pq', [123, 81, 68], [200, 40, 40]],
    ['pq', [0, 0, 0], [0, 0, 0]],
    ['pq', [255, 255, 255], [255, 255, 255]],
    ['hlg', [96, 96, 96], [117, 117, 117]],
    ['hlg', [191, 191, 191], [231, 231, 231]],
  ] as const)('%s %j is shown as %j', (transfer, stored, shown) => {
    const pixels = Uint8ClampedArray.of(...stored, 255);
    toneMap(pixels, { primaries: 'bt2020', transfer });
    expectNear(pixels, [...shown, 255]);
  });
});
