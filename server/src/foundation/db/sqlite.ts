// SQLite, for one machine.

import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { SNAPSHOT_BATCH, type Engine } from './engine';
import { scrubFile } from './scrub';

/** SQLite can roll a schema change back, but Kysely assumes otherwise and would leave half of one. */
class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter() {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl() {
        return true;
      }
    })();
  }
}

/** With `existing`, opening the file neither creates nor changes it. */
export function sqliteEngine(file: string, { existing = false } = {}): Engine {
  const database = new Database(file, { fileMustExist: existing });
  for (const pragma of ['synchronous = FULL', 'secure_delete = ON', 'foreign_keys = ON'])
    database.pragma(pragma);
  if (!existing) database.pragma('journal_mode = WAL');

  let descriptor: number | undefined;
  function close() {
    database.close();
    if (descriptor !== undefined) closeSync(descriptor);
  }

  const statements = new LRUCache<string, Database.Statement>({
    max: 400,
    // Statements with thousands of parameters are large and rarely repeat.
    maxEntrySize: 10_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });

  function prepare(text: string) {
    // Taking the write lock first makes a transaction wait for another process, not fail midway.
    if (text === 'begin') return statements.memo('begin immediate');
    // On a full disk SQLite has rolled back already, and failing to again would hide the cause.
    if (text === 'rollback' && !database.inTransaction) return statements.memo('select 1');
    return statements.memo(text);
  }

  return {
    name: 'sqlite',
    dialect: new AtomicMigrationsDialect({
      database: { prepare, close },
    }),
    idType: 'text',
    // A transaction already has the whole database to itself.
    lockRows: (query) => query,
    readSnapshot: (db, work) =>
      db.connection().execute(async (reader) => {
        // A deferred transaction that only reads holds up no writer.
        await sql`begin deferred`.execute(reader);
        return work(async function* (table) {
          let batch = [];
          for await (const row of reader.selectFrom(table).selectAll().stream()) {
            if (batch.push(row) < SNAPSHOT_BATCH) continue;
            yield batch;
            batch = [];
          }
          if (batch.length > 0) yield batch;
        }, reader).finally(() => sql`rollback`.execute(reader));
      }),
    eraseDeleted: (db, signal) =>
      scrubFile(db, database, () => (descriptor ??= openSync(file, 'r+')), signal),
  };
}
