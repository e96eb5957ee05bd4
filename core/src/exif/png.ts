// The XMP of a PNG, in the forms that exifreader leaves unread.

import { strFromU8, unzlibSync } from 'fflate';
import { ascii, chunksOf } from './container';

const MOST_TEXT_BYTES = 2 ** 21;
const KEYWORD_BYTES = 80;
const XMP = 'XML:com.adobe.xmp';
/** ImageMagick and older GIMP write a short header and then the packet in hex. */
const HEX_XMP = 'Raw profile type xmp';

export const inflate = (data: Uint8Array): Uint8Array =>
  unzlibSync(data, { out: new Uint8Array(MOST_TEXT_BYTES) });

/** `rest` is what follows the chunk's keyword. */
function textIn(type: string, rest: Uint8Array): Uint8Array {
  if (type === 'tEXt') return rest;
  if (type === 'zTXt') return inflate(rest.subarray(1));
  // Two flags, a language and a translated keyword come first.
  const text = rest.subarray(rest.indexOf(0, rest.indexOf(0, 2) + 1) + 1);
  return rest[0] ? inflate(text) : text;
}

function fromHex(profile: Uint8Array): Uint8Array {
  const digits = strFromU8(profile, true).replace(/^\s*xmp\s+\d+/, '');
  return Uint8Array.from(digits.match(/[\da-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));
}

export function pngXmp(bytes: Uint8Array): Uint8Array | null {
  for (const { type, start, end } of chunksOf(bytes, 'png')) {
    if (!/^[tzi][ET]Xt$/.test(type)) continue;
    const [keyword = ''] = ascii(bytes, start + 8, KEYWORD_BYTES).split('\0');
    if (keyword !== XMP && keyword !== HEX_XMP) continue;
    try {
      const text = textIn(type, bytes.subarray(start + 9 + keyword.length, end - 4));
      return keyword === XMP ? text : fromHex(text);
    } catch {
      // A later chunk may be whole.
    }
  }
  return null;
}
