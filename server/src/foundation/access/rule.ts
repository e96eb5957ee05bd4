// Every route names a rule. The rule says who may call, and loads what the route's `:id` stands for.

import type { Db } from '../db';
import type { Viewer } from './viewer';

export type Rule<Subject> = {
  /**
   * `anyone` needs no token. `account` admits one that is pending deletion; `member` does not.
   * `media` is a member who may also be known by the browser's picture cookie.
   */
  caller: 'anyone' | 'account' | 'member' | 'media';
  /** Throws 404 for what the viewer cannot see, and 403 for what they can see and may not change. */
  check: (db: Db, viewer: Viewer, id: string) => Promise<Subject>;
};

export const memberRule = <Subject>(check: Rule<Subject>['check']): Rule<Subject> => ({
  caller: 'member',
  check,
});

const callerOnly = (caller: Rule<void>['caller']): Rule<void> => ({
  caller,
  check: async () => undefined,
});

export const callerRules = {
  anyone: callerOnly('anyone'),
  anyAccount: callerOnly('account'),
  member: callerOnly('member'),
  /** For pictures that are the same for all members, such as map tiles. */
  memberMedia: callerOnly('media'),
};
