// Samsung's phones note the true instant in a trailer behind the picture.

import { isCaptureTime } from '../capture/clock';
import { ascii, viewOf, type ReadRange } from './container';

const TAIL_BYTES = 1024;
const ENTRY_BYTES = 12;
const UTC_DATA = 0x0a01;
const UTC_DATA_BYTES = 35;

/** Milliseconds since 1970. A file ends with the trailer's index, the index's length and `SEFT`. */
export async function samsungInstant(read: ReadRange, size: number): Promise<number | null> {
  const tailStart = Math.max(0, size - TAIL_BYTES);
  const tail = await read(tailStart, size);
  const end = tail.length - 8;
  if (end < 0 || ascii(tail, end + 4, 4) !== 'SEFT') return null;
  const view = viewOf(tail);
  const index = end - view.getUint32(end, true);
  if (index < 0 || ascii(tail, index, 4) !== 'SEFH') return null;

  for (let at = index + ENTRY_BYTES; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    // An entry says how far before the index its data lies, which can be beyond a whole video.
    const start = tailStart + index - view.getUint32(at + 4, true);
    if (view.getUint16(at + 2, true) !== UTC_DATA || start < 0) continue;
    const data = ascii(await read(start, start + UTC_DATA_BYTES), 0, UTC_DATA_BYTES);
    const instant = Number(/Image_UTC_Data(\d{13})/.exec(data)?.[1]);
    return isCaptureTime(instant) ? instant : null;
  }
  return null;
}
