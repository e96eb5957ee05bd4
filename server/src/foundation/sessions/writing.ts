// A request can take minutes to arrive, and its session can end meanwhile.

import { hold } from '../db';
import { wrapTransactions, type Wrapper } from '../db/transaction';
import { checkSession, type Admission, type Caller } from './authenticate';

type Options = Admission & { wrapper?: Wrapper };

/**
 * Every transaction that `run` begins first holds the caller and checks their session. Whatever
 * ends a session holds its user too, so a write either commits before that or is refused.
 */
export const writeAs = <Result>(
  { userId, sessionId }: Caller,
  run: () => Promise<Result>,
  { wrapper, ...admission }: Options = {},
) =>
  wrapTransactions(async (tx, work) => {
    await hold(tx, { users: [userId] });
    await checkSession(tx, sessionId, admission);
    return wrapper ? wrapper(tx, work) : work();
  }, run);
