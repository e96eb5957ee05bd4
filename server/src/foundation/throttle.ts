// Rate limits, counted by each node for itself and set well above real use. Reads have none.

import { SECOND } from '@travel-memory/core';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { TooManyRequests } from './errors';

/** So many `points` in `duration` seconds. */
export const rateLimits = {
  /** Per address, which a school or a carrier may share among many. */
  signUp: { points: 60, duration: 600 },
  signIn: { points: 300, duration: 600 },
  /** Tries at one account's password, per address. */
  password: { points: 20, duration: 600 },
  /** Wrong tries at one account from all addresses. Past this it counts as under attack. */
  wrongPassword: { points: 30, duration: 3600 },
  /** Wrong tries at such an account, per address. */
  passwordUnderAttack: { points: 3, duration: 3600 },
  upload: { points: 3000, duration: 300 },
  comment: { points: 60, duration: 60 },
  note: { points: 600, duration: 60 },
  message: { points: 240, duration: 60 },
  search: { points: 300, duration: 60 },
};

type Count = (action: keyof typeof rateLimits, who: string) => Promise<void>;

/** Counts one action by `who`, and throws 429 past the limit. `refund` takes one back. */
export type Throttle = Count & { refund: Count };

export function createThrottle(enabled: boolean): Throttle {
  const limiters = new Map(
    (enabled ? Object.entries(rateLimits) : []).map(([action, limit]) => [
      action,
      new RateLimiterMemory(limit),
    ]),
  );
  const count: Count = async (action, who) => {
    await limiters
      .get(action)
      ?.consume(who)
      .catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new TooManyRequests(Math.ceil(msBeforeNext / SECOND));
      });
  };
  const refund: Count = async (action, who) => void (await limiters.get(action)?.reward(who));
  return Object.assign(count, { refund });
}
