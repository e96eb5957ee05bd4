// One gzip file from parts that were compressed apart, so that an unchanged part costs nothing again.

import { constants, crc32, deflateRawSync } from 'node:zlib';

/** `shift` is what a checksum is multiplied by when this many bytes are added after it. */
type Deflated = { bytes: Buffer; length: number; checksum: number; shift: number };
export type Part = string | Deflated;

/** Shorter text is not worth compressing. */
const SHORTEST = 200;
/** Ids and colours are random, so harder work saves little. Each part ends on a byte, and open. */
const OPTIONS = { level: 1, finishFlush: constants.Z_SYNC_FLUSH };
const HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
const LAST_BLOCK = Buffer.from([3, 0]);

/** Checksums are polynomials, with the lowest power in the highest bit (RFC 1952). */
const POLYNOMIAL = 0xedb88320;
const [ONE, ONE_BYTE] = [2 ** 31, 2 ** 23];

function multiply(a: number, b: number) {
  let product = 0;
  for (; a !== 0; a <<= 1, b = (b >>> 1) ^ (b & 1 ? POLYNOMIAL : 0)) if (a >> 31) product ^= b;
  return product;
}

function shiftFor(length: number) {
  let shift = ONE;
  for (let power = ONE_BYTE; length > 0; length >>>= 1, power = multiply(power, power))
    if (length & 1) shift = multiply(shift, power);
  return shift;
}

export function partOf(text: string): Part {
  if (text.length < SHORTEST) return text;
  const plain = Buffer.from(text);
  // The copy lets go of zlib's whole output buffer.
  const bytes = Buffer.from(new Uint8Array(deflateRawSync(plain, OPTIONS)).buffer);
  return { bytes, length: plain.length, checksum: crc32(plain), shift: shiftFor(plain.length) };
}

export const sizeOf = (part: Part) => (typeof part === 'string' ? part : part.bytes).length;

/** The file, in chunks that share the parts' memory. Text must come from `partOf`, or be as short. */
export function gzipOf(parts: Part[]): Buffer[] {
  const chunks: Buffer[] = [HEADER];
  let [checksum, length, text] = [0, 0, ''];
  function storeText() {
    const block = Buffer.from(`\0\0\0\0\0${text}`);
    const plain = block.subarray(5);
    block.writeUInt16LE(plain.length, 1);
    block.writeUInt16LE(plain.length ^ 0xffff, 3);
    chunks.push(block);
    [checksum, length, text] = [crc32(plain, checksum), length + plain.length, ''];
  }
  for (const part of parts) {
    if (typeof part === 'string') {
      // A stored block holds under 64 kB, and a character takes up to three bytes.
      if ((text += part).length > 20_000) storeText();
      continue;
    }
    if (text) storeText();
    chunks.push(part.bytes);
    checksum = (multiply(checksum, part.shift) ^ part.checksum) >>> 0;
    length += part.length;
  }
  storeText();
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(checksum, 0);
  trailer.writeUInt32LE(length % 2 ** 32, 4);
  return [...chunks, LAST_BLOCK, trailer];
}
