// A camera set to Adobe RGB embeds no profile, and says so only in EXIF. Given one, every
// platform's decoder converts the colours itself.

import { ascii, viewOf } from './container';
import { rational } from './position';
import { textOf, type Tags } from './tags';

const SRGB = 1;
/** Outside the standard, but Sony writes it. */
const ADOBE_RGB = 2;
const ADOBE_GREEN_Y = 0.71;
const [APP0, APP1, APP2] = [0xe0, 0xe1, 0xe2];
const START_OF_SCAN = 0xda;
const PROFILE_MARK = 'ICC_PROFILE\0';

function hasProfile(jpeg: Uint8Array): boolean {
  let at = 2;
  while (at + 4 <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    if (jpeg[at + 1] === APP2 && ascii(jpeg, at + 4, PROFILE_MARK.length) === PROFILE_MARK) {
      return true;
    }
    at += 2 + viewOf(jpeg).getUint16(at + 2);
  }
  return false;
}

export function lacksAdobeProfile(jpeg: Uint8Array, exif: Tags): boolean {
  const primaries = Array.isArray(exif.PrimaryChromaticities) ? exif.PrimaryChromaticities : [];
  const saysAdobe =
    exif.ColorSpace === ADOBE_RGB ||
    textOf(exif.InteroperabilityIndex) === 'R03' ||
    Math.abs(rational(primaries[3]) - ADOBE_GREEN_Y) < 0.005;
  // An editor that converts to sRGB changes ColorSpace and leaves the other tags.
  return saysAdobe && exif.ColorSpace !== SRGB && !hasProfile(jpeg);
}

const letters = (text: string) => Array.from(text, (letter) => letter.charCodeAt(0));
const word = (value: number) => [24, 16, 8, 0].map((shift) => (value >> shift) & 0xff);
const zeros = (count: number) => Array<number>(count).fill(0);
const fixed = (values: number[]) => values.flatMap((value) => word(Math.round(value * 65_536)));
const xyz = (values: number[]) => [...letters('XYZ '), ...zeros(4), ...fixed(values)];

/** An ICC version 2 display profile. Its primaries are adapted to D50, and its gamma is 563/256. */
function profile(): number[] {
  const white = [0.9642, 1, 0.8249];
  const curve = [...letters('curv'), ...zeros(4), ...word(1), 2, 51, 0, 0];
  const tags = Object.entries({
    desc: [...letters('desc'), ...zeros(4), ...word(9), ...letters('Wide RGB'), ...zeros(80)],
    wtpt: xyz(white),
    rXYZ: xyz([0.60974, 0.31111, 0.01947]),
    gXYZ: xyz([0.20528, 0.62567, 0.06087]),
    bXYZ: xyz([0.14919, 0.06322, 0.74457]),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  let size = 132 + 12 * tags.length;
  const table = tags.flatMap(([name, { length }]) => {
    size += length;
    return [...letters(name), ...word(size - length), ...word(length)];
  });
  const header = [
    [...word(size), ...zeros(4), 2, 0x10, 0, 0, ...letters('mntrRGB XYZ '), ...zeros(12)],
    [...letters('acsp'), ...zeros(28), ...fixed(white), ...zeros(48)],
  ].flat();
  return [...header, ...word(tags.length), ...table, ...tags.flatMap(([, data]) => data)];
}

export function withAdobeProfile(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const body = [...letters(PROFILE_MARK), 1, 1, ...profile()];
  const segment = [0xff, APP2, ...word(body.length + 2).slice(2), ...body];
  // Behind JFIF and EXIF, which some decoders look for only at the start.
  let at = 2;
  while (jpeg[at] === 0xff && [APP0, APP1].includes(jpeg[at + 1] ?? 0)) {
    at += 2 + viewOf(jpeg).getUint16(at + 2);
  }
  const whole = new Uint8Array(jpeg.length + segment.length);
  whole.set(jpeg.subarray(0, at));
  whole.set(segment, at);
  whole.set(jpeg.subarray(at), at + segment.length);
  return whole;
}
