// Copies every row, as of one moment, from one database to another of either engine.

import type { Db, Engine } from './engine';
import { tableNames } from './tables';

type Database = { db: Db; engine: Engine };

/** Replaces all that `to` holds, or nothing if it fails. */
export const copyRows = (from: Database, to: Database) =>
  to.db.transaction().execute(async (tx) => {
    for (const table of tableNames.toReversed()) await tx.deleteFrom(table).execute();
    await from.engine.readSnapshot(from.db, async (batchesOf) => {
      for (const table of tableNames)
        for await (const rows of batchesOf(table))
          await tx.insertInto(table).values(rows).execute();
    });
  });
