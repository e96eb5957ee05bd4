// Takes the metadata out of a JPEG without decoding it, so that a good image is not compressed twice.

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const APP2 = 0xe2;
const ADOBE = 0xee;
/** Baseline, extended and progressive frames, Huffman and quantisation tables, restart interval. */
const PICTURE_SEGMENTS = new Set([0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd]);
/** sRGB and Display P3 profiles are well under this. */
const PROFILE_BYTES = 4096;
/** A profile's signature, then "part 1 of 1". */
const WHOLE_PROFILE = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MOST_SEGMENTS = 200;

const isMetadata = (marker: number) => marker === COMMENT || (marker >= 0xe0 && marker <= 0xef);

/** Within a scan, 0xFF is followed by zero or a restart marker. Anything else ends it. */
function endOfScan(bytes: Buffer, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 2)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

/** The picture and its colour profile alone, or null for a file that is not plain enough to be sure. */
export function bareJpeg(bytes: Buffer): Buffer | null {
  const kept = [bytes.subarray(0, 2)];
  let at = 2;
  for (let count = 0; count < MOST_SEGMENTS && bytes[at] === 0xff; count++) {
    const marker = bytes[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, bytes.subarray(at, at + 2)]);
    // Adobe's segment changes how the colours are read, so it cannot simply be dropped.
    if (at + 4 > bytes.length || marker === ADOBE) return null;

    const headerEnd = at + 2 + bytes.readUInt16BE(at + 2);
    const end = marker === START_OF_SCAN ? endOfScan(bytes, headerEnd) : headerEnd;
    const segment = bytes.subarray(at, end);
    if (marker === APP2 && segment.toString('latin1', 4, 15) === 'ICC_PROFILE') {
      if (segment.indexOf(WHOLE_PROFILE) !== 4 || segment.length > PROFILE_BYTES) return null;
      kept.push(segment);
    } else if (marker === START_OF_SCAN || PICTURE_SEGMENTS.has(marker)) kept.push(segment);
    else if (!isMetadata(marker)) return null;
    at = end;
  }
  return null;
}
