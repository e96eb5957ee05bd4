// The read-only SQLite files that scripts/build-geodata.ts writes.

import { join } from 'node:path';
import Database from 'better-sqlite3';

export const GEODATA_FILES = {
  towns: 'towns.sqlite',
  shapes: 'shapes.sqlite',
  zones: 'zones.sqlite',
} as const;

export type GeodataFile<Queries> = { queries(): Queries; close(): void };

/** Opens on first use, so that start-up does not wait; a failed open is tried again next time. */
export function geodataFile<Queries>(
  dir: string,
  name: keyof typeof GEODATA_FILES,
  prepare: (db: Database.Database) => Queries,
): GeodataFile<Queries> {
  let open: { db: Database.Database; queries: Queries } | undefined;
  return {
    queries() {
      if (open) return open.queries;
      const db = new Database(join(dir, GEODATA_FILES[name]), { readonly: true });
      try {
        // The system caches these files already, so 1 MiB of our own is plenty.
        db.pragma('cache_size = -1024');
        open = { db, queries: prepare(db) };
        return open.queries;
      } catch (error) {
        db.close();
        throw error;
      }
    },
    close() {
      open?.db.close();
      open = undefined;
    },
  };
}
