// Everything that differs between SQLite and PostgreSQL, behind one type.

import type { Dialect, Kysely, SelectQueryBuilder, Transaction } from 'kysely';
import type { Pool } from 'pg';
import type { Row, Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export type TableReader = (table: keyof Tables) => AsyncIterable<Row<keyof Tables>[]>;

/** Small enough that a batch of the widest table fits in one insert. */
export const SNAPSHOT_BATCH = 400;

export type Engine = {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** The column type of ids: text that sorts by code point, as it does in JavaScript. */
  idType: string;
  /** Holds the selected rows until the transaction ends. */
  lockRows: <Table extends keyof Tables, Result>(
    query: SelectQueryBuilder<Tables, Table, Result>,
    options?: { skipLocked: boolean },
  ) => SelectQueryBuilder<Tables, Table, Result>;
  /** Lets `work` query `reader`, and read whole tables a batch at a time, all as of one moment. */
  readSnapshot: <Result>(
    db: Db,
    work: (batchesOf: TableReader, reader: Db) => Promise<Result>,
  ) => Promise<Result>;
  /** Clears deleted rows out of the engine's own files. Runs outside a transaction. */
  eraseDeleted: (db: Db, signal?: AbortSignal) => Promise<void>;
  /** Shared with the socket.io adapter. */
  pool?: Pool;
};
