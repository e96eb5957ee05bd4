// Transactions, and work that must wait until one has committed.

import { errorCode } from '../errors';
import type { Db, Tx } from './engine';

const followUps = new WeakMap<Tx, (() => void)[]>();
const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/**
 * Inside `work`, use only `tx`: with SQLite's one connection, the outer handle waits forever.
 * `work` runs again if PostgreSQL picks it to break a deadlock.
 */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    const actions: (() => void)[] = [];
    try {
      const result = await db.transaction().execute((tx) => {
        followUps.set(tx, actions);
        return work(tx);
      });
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

export function afterCommit(tx: Tx, action: () => void): void {
  const actions = followUps.get(tx);
  if (!actions) throw new Error('afterCommit needs a transaction made by transact');
  actions.push(action);
}

/** A unique index refused the row. */
export const isDuplicate = (error: unknown) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(errorCode(error));
