// Whoever writes holds the people and trails whose rows they change. Locks have one order: people
// by id, then trails by id. Nobody waits against it, so no two transactions wait for each other.

import { sql, SqliteAdapter } from 'kysely';
import type { Db, Tx } from './engine';

const ORDER = ['users', 'trails'] as const;
type Table = (typeof ORDER)[number];
type Locks = Record<Table, Set<string>>;

/** What each transaction holds, and the latest of it in the order. */
const holdings = new WeakMap<Tx, { locks: Locks; last: string }>();

/** A lock that comes earlier than one already held was not free. */
class OutOfOrder extends Error {}

const rank = (table: Table, id: string) => `${ORDER.indexOf(table)}${id}`;

const rowsOf = (table: Table, ids: string[]) =>
  sql`select "id" from ${sql.id(table)} where "id" = any(${ids}) order by "id"`;

/** Says whether every one of them that exists was free. */
async function takeIfFree(tx: Tx, table: Table, ids: string[]) {
  const rows = rowsOf(table, ids);
  const taken = (await sql`${rows} for no key update skip locked`.execute(tx)).rows.length;
  return taken === ids.length || taken === (await rows.execute(tx)).rows.length;
}

/**
 * Holds people and trails until the transaction ends. Call it in any order, and before reading what
 * the change depends on. If keeping to the order needs it, the transaction starts again with them.
 */
export async function hold(tx: Tx, wanted: Partial<Record<Table, Iterable<string>>>) {
  const holding = holdings.get(tx);
  // On SQLite, a transaction has the whole database to itself.
  if (!holding) return;
  const missing = ORDER.map((table) => {
    const ids = [...new Set(wanted[table])].filter((id) => !holding.locks[table].has(id)).sort();
    for (const id of ids) holding.locks[table].add(id);
    return { table, ids };
  });
  for (const { table, ids } of missing) {
    const earlier = ids.filter((id) => rank(table, id) < holding.last);
    const later = ids.slice(earlier.length);
    if (earlier.length > 0 && !(await takeIfFree(tx, table, earlier))) throw new OutOfOrder();
    if (later.length === 0) continue;
    await sql`${rowsOf(table, later)} for no key update`.execute(tx);
    holding.last = rank(table, later.at(-1)!);
  }
}

/** A transaction in which `hold` works. `work` may run more than once. */
export async function inLockOrder<Result>(db: Db, work: (tx: Tx) => Promise<Result>) {
  if (db.getExecutor().adapter instanceof SqliteAdapter) return db.transaction().execute(work);
  for (let needed: Partial<Locks> = {}; ;) {
    const locks: Locks = { users: new Set(), trails: new Set() };
    try {
      return await db.transaction().execute(async (tx) => {
        holdings.set(tx, { locks, last: '' });
        await hold(tx, needed);
        return work(tx);
      });
    } catch (error) {
      if (!(error instanceof OutOfOrder)) throw error;
      needed = locks;
    }
  }
}
