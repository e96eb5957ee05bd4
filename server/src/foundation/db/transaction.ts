// Transactions, what a request adds to each of its own, and work that must wait for the commit.

import { AsyncLocalStorage } from 'node:async_hooks';
import { errorCode } from '../errors';
import type { Db, Tx } from './engine';
import { inLockOrder } from './locks';

type FollowUp = (db: Db) => void;
type Sequel = () => Promise<void>;
/** Runs inside a transaction, and calls the transaction's own `work`. */
export type Wrapper = <Result>(tx: Tx, work: () => Promise<Result>) => Promise<Result>;

const followUps = new WeakMap<Tx, FollowUp[]>();
const sequels = new WeakMap<Tx, Sequel[]>();
const scopes = new AsyncLocalStorage<{ wrapper?: Wrapper }>();
let openScopes = 0;

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** Until `run` ends, every transaction that it begins, however deep, goes through `wrapper`. */
export async function wrapTransactions<Result>(
  wrapper: Wrapper | undefined,
  run: () => Result | Promise<Result>,
): Promise<Result> {
  const scope = { wrapper };
  openScopes++;
  try {
    return await scopes.run(scope, run);
  } finally {
    scope.wrapper = undefined;
    // Before Node 24, carrying a scope slows every promise in the process, those of reads too.
    if (--openScopes === 0) scopes.disable();
  }
}

/**
 * Inside `work`, use only `tx`: with SQLite's one connection, the outer handle waits forever.
 * On PostgreSQL `work` may run again, to keep locks in order or to break a deadlock.
 */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const wrapper = scopes.getStore()?.wrapper;
  for (let attempt = 1; ; attempt++) {
    let actions: FollowUp[] = [];
    let awaited: Sequel[] = [];
    try {
      const result = await inLockOrder(db, (tx) => {
        followUps.set(tx, (actions = []));
        sequels.set(tx, (awaited = []));
        return wrapper ? wrapper(tx, () => work(tx)) : work(tx);
      });
      const followUp = () => actions.forEach((action) => action(db));
      // What these set off, such as jobs, is no part of the request.
      if (wrapper) await wrapTransactions(undefined, followUp);
      else followUp();
      for (const sequel of awaited) await wrapTransactions(undefined, sequel);
      return result;
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

export function afterCommit(tx: Tx, action: FollowUp): void {
  const actions = followUps.get(tx);
  if (!actions) throw new Error('afterCommit needs a transaction made by transact');
  actions.push(action);
}

/** Like `afterCommit`, but `transact` waits for it. It must not throw. */
export function beforeAnswer(tx: Tx, sequel: Sequel): void {
  const awaited = sequels.get(tx);
  if (!awaited) throw new Error('beforeAnswer needs a transaction made by transact');
  awaited.push(sequel);
}

/** A unique index refused the row. */
export const isDuplicate = (error: unknown) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(errorCode(error));
