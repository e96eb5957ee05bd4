// Wipes the last copies of deleted rows from an SQLite file.
//
// `secure_delete` wipes a row where it lies. But a page that was rearranged earlier keeps old copies
// of its rows in its unused middle, and no SQL short of rewriting the whole file reaches those. This
// writes zeros there, and nowhere else. See "B-tree Pages" in https://sqlite.org/fileformat2.html.

import { closeSync, fsyncSync, openSync, readSync, statSync, writeSync } from 'node:fs';
import type Database from 'better-sqlite3';

/** The size of a b-tree page's header, by the page's first byte. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const FILE_HEADER_BYTES = 100;
/** Any other page begins with a page number, whose first byte is 0 or 1 below this many pages. */
const MOST_PAGES = 2 ** 25;
/** SQLite keeps nothing here, and on Windows it cannot be read. */
const LOCK_BYTE = 2 ** 30;
/** A whole number of pages, whatever their size. */
const BLOCK_BYTES = 2 ** 18;

/** The bytes between a page's list of cells and the cells themselves. */
function unusedPart(page: Buffer, header: number): [start: number, end: number] {
  const headerBytes = HEADER_BYTES[page.readUInt8(header)];
  if (!headerBytes) return [0, 0];
  const start = header + headerBytes + 2 * page.readUInt16BE(header + 3);
  const end = page.readUInt16BE(header + 5) || 65_536;
  if (start > end || end > page.length) throw new Error('The database file has a damaged page');
  return [start, end];
}

export function scrubberFor(database: Database.Database) {
  const pragma = (text: string) => database.pragma(text, { simple: true }) as number;
  // Closing any handle on the file would drop SQLite's own locks, so this one stays open.
  let file: number | undefined;

  function wipe(handle: number, from: number, to: number) {
    const pageBytes = pragma('page_size');
    const block = Buffer.alloc(BLOCK_BYTES);
    const zeros = Buffer.alloc(pageBytes);
    for (let at = from; at < to; at += BLOCK_BYTES) {
      const skipped = at === LOCK_BYTE ? pageBytes : 0;
      const length = Math.min(BLOCK_BYTES, to - at) - skipped;
      const filled = skipped + readSync(handle, block, skipped, length, at + skipped);
      for (let offset = skipped; offset + pageBytes <= filled; offset += pageBytes) {
        const page = block.subarray(offset, offset + pageBytes);
        const [start, end] = unusedPart(page, at + offset === 0 ? FILE_HEADER_BYTES : 0);
        if (page.compare(zeros, start, end, start, end) !== 0)
          writeSync(handle, zeros, 0, end - start, at + offset + start);
      }
    }
  }

  return {
    /** The whole file, or the stretch between two multiples of a mebibyte. Says if more follows. */
    scrub(from = 0, to = Infinity): boolean {
      if (database.memory) return false;
      // Waiting for a reader, such as a backup, would hold up every request.
      const patience = pragma('busy_timeout');
      pragma('busy_timeout = 0');
      // With the write lock held and the log empty, every page is in the file and stays as it is.
      const step = database.transaction(() => {
        if (statSync(`${database.name}-wal`).size > 0)
          throw new Error('Another process kept the write-ahead log from being emptied');
        if (pragma('page_count') >= MOST_PAGES || pragma('auto_vacuum') !== 0)
          throw new Error(
            'Deleted bytes cannot be wiped with auto_vacuum on, or beyond 2^25 pages',
          );
        const size = pragma('page_count') * pragma('page_size');
        file ??= openSync(database.name, 'r+');
        wipe(file, from, Math.min(to, size));
        fsyncSync(file);
        return to < size;
      });
      try {
        pragma('wal_checkpoint(truncate)');
        return step.immediate();
      } finally {
        pragma(`busy_timeout = ${patience}`);
        // A cached page would bring its old bytes back with its next change.
        pragma('shrink_memory');
      }
    },
    /** Call once the database is closed. */
    close() {
      if (file !== undefined) closeSync(file);
      file = undefined;
    },
  };
}
