// Clears what deleted rows have left in SQLite's file, while the server goes on reading and writing.
//
// secure_delete zeroes a row that is deleted, but a page that was split keeps copies of the rows
// that it gave up, in the gap between its cell pointers and its cells. VACUUM clears those, and
// holds every writer until it is done. This zeroes the gaps where they are. SQLite never reads a
// gap (sqlite.org/fileformat2.html, 1.6), and no other byte changes, so a crash can break nothing.

import { fsyncSync, readSync, statSync, writeSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@travel-memory/core';
import type { Database } from 'better-sqlite3';
import { giveWay } from '../turns';
import type { Db } from './engine';

const PAGES_PER_STEP = 1000;
const INDEX_PAGES_PER_STEP = 100;
const CHECKPOINT_ATTEMPTS = 30;
/** A write can move a page that is still to come to a place that has been passed. */
const PASSES = 2;

/** The length of a tree page's header, by the page's first byte. */
const HEADER_BYTES: Record<number, number | undefined> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Any other page starts with a page number, whose first byte is 0 or 1 in a file with fewer. */
const MOST_PAGES = 2 ** 25;
/** The page here holds no data, and Windows lets nobody read it. */
const LOCK_BYTE = 2 ** 30;

/** Where a tree page's gap starts and ends. Anything unexpected has none. */
function gapOf(page: Buffer, header: number): [number, number] {
  const length = HEADER_BYTES[page[header]!];
  if (!length) return [0, 0];
  const from = header + length + 2 * page.readUInt16BE(header + 3);
  const to = page.readUInt16BE(header + 5) || 65_536;
  if (from >= to || to > page.length) return [0, 0];
  for (let pointer = header + length; pointer < from; pointer += 2)
    if (page.readUInt16BE(pointer) < to) return [0, 0];
  return [from, to];
}

/** Call with the write lock held and the log empty, so that nothing else writes to the file. */
function zeroGaps(file: number, size: number, first: number, end: number) {
  const [page, zeros] = [Buffer.alloc(size), Buffer.alloc(size)];
  for (let index = first; index < end; index++) {
    const position = index * size;
    if (position === LOCK_BYTE || readSync(file, page, 0, size, position) < size) continue;
    const [from, to] = gapOf(page, index === 0 ? 100 : 0);
    if (page.compare(zeros, from, to, from, to) !== 0)
      writeSync(file, zeros, from, to - from, position + from);
  }
  fsyncSync(file);
}

/**
 * `descriptor` gives the file, opened for writing. It must stay open as long as the database does:
 * closing any descriptor of a file drops the locks that SQLite holds on it.
 */
export async function scrubFile(
  db: Db,
  database: Database,
  descriptor: () => number,
  signal?: AbortSignal,
) {
  const ask = (pragma: string) => Number(database.pragma(pragma, { simple: true }));
  const locked = <Result>(work: () => Result) => database.transaction(work).immediate();

  async function turn<Result>(work: () => Result) {
    await giveWay();
    signal?.throwIfAborted();
    return db.connection().execute(async () => {
      const patience = ask('busy_timeout');
      // Waiting for another process would stop the whole server.
      ask('busy_timeout = 100');
      try {
        return work();
      } finally {
        ask(`busy_timeout = ${patience}`);
      }
    });
  }

  /** A text index forgets deleted terms when all its segments are merged into one. */
  async function mergeIndex(index: string) {
    const changes = () => Number(database.prepare('select total_changes()').pluck().get());
    const merge = (pages: number) =>
      turn(() => {
        const before = changes();
        database.exec(`insert into "${index}" ("${index}", rank) values ('merge', ${pages})`);
        return changes() - before > 1;
      });
    // A negative count starts such a merge, and a positive one carries it on.
    await merge(-INDEX_PAGES_PER_STEP);
    while (await merge(INDEX_PAGES_PER_STEP));
  }

  /** Answers with the number of pages in the file, or undefined if the log could not be emptied. */
  function tryStep(first: number) {
    if (ask('wal_checkpoint(truncate)') !== 0) return undefined;
    return locked(() => {
      if (statSync(`${database.name}-wal`).size > 0) return undefined;
      const pages = ask('page_count');
      if (pages >= MOST_PAGES || ask('auto_vacuum') !== 0)
        throw new Error('This SQLite file can only be cleared by VACUUM');
      zeroGaps(descriptor(), ask('page_size'), first, Math.min(pages, first + PAGES_PER_STEP));
      return pages;
    });
  }

  async function step(first: number) {
    for (let attempt = 1; attempt <= CHECKPOINT_ATTEMPTS; attempt++) {
      const pages = await turn(() => {
        const result = tryStep(first);
        // A cached page would bring its old gap back with its next change.
        database.pragma('shrink_memory');
        return result;
      });
      if (pages !== undefined) return pages;
      await sleep(SECOND, undefined, { signal });
    }
    throw new Error('A reader kept the write-ahead log from being emptied');
  }

  const indexes = `select name from sqlite_schema
    where sql like '%using fts5%(%' and sql not like '%fts5vocab%'`;
  for (const index of await turn(() => database.prepare<[], string>(indexes).pluck().all()))
    await mergeIndex(index);
  if (database.memory) return;
  for (let pass = 0; pass < PASSES; pass++)
    for (let first = 0; first + PAGES_PER_STEP < (await step(first));) first += PAGES_PER_STEP;
}
