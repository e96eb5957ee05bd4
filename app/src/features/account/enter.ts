// Signing in or up.

import { accountsApi, type RequestOf } from '@travel-memory/core';
import { beginSession, hasStatus, revokeAbandoned, send } from '../../services/api';

type Entry = (typeof accountsApi)['signIn' | 'signUp'];
type SignUp = RequestOf<typeof accountsApi.signUp>['body'];

/** After a lost answer the handle is taken, by this very person. Signing in shows that. */
async function madeEarlier({ email, password, handle }: SignUp) {
  const session = await send(accountsApi.signIn, { body: { email, password } }).catch(
    (error: unknown) => {
      if (!hasStatus(error, 401)) throw error;
    },
  );
  if (!session || session.user.handle === handle) return session;
  await send(accountsApi.signOut, {}, { accessToken: session.accessToken });
  return undefined;
}

export async function enter<E extends Entry>(endpoint: E, body: RequestOf<E>['body']) {
  await revokeAbandoned();
  const session = await send<Entry>(endpoint, { body }).catch(async (error: unknown) => {
    const earlier = hasStatus(error, 409) && (await madeEarlier(body as SignUp));
    if (!earlier) throw error;
    return earlier;
  });
  await beginSession(session);
}
