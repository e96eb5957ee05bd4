// The image workers, shared so that one account's backlog does not stand before another's image.

import pLimit, { type LimitFunction } from 'p-limit';

/** An account has no more tasks in the common queue than there are workers. The rest wait apart. */
export function sharedWorkers(count: number) {
  const common = pLimit(count);
  const accounts = new Map<string, { queue: LimitFunction; tasks: number }>();

  return async <Result>(accountId: string, work: () => Promise<Result>): Promise<Result> => {
    const own = accounts.get(accountId) ?? { queue: pLimit(count), tasks: 0 };
    accounts.set(accountId, own);
    own.tasks++;
    try {
      return await own.queue(() => common(work));
    } finally {
      if (--own.tasks === 0) accounts.delete(accountId);
    }
  };
}

/** For images such as the app sends. With the one below, they leave a thread for reading files. */
export const lightWork = sharedWorkers(2);
/** For images that can take much memory to decode. */
export const heavyWork = sharedWorkers(1);
