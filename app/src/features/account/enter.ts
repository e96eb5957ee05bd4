// Signing in or up.

import type { accountsApi, RequestOf } from '@travel-memory/core';
import { beginSession, revokeAbandoned, send } from '../../services/api';

type Entry = (typeof accountsApi)['signIn' | 'signUp'];

export async function enter<E extends Entry>(endpoint: E, body: RequestOf<E>['body']) {
  await revokeAbandoned();
  await beginSession(await send<Entry>(endpoint, { body }));
}
