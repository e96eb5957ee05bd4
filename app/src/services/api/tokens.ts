// Keeps the access token fresh: early, and with one refresh however many requests are waiting.

import { accountsApi, MINUTE, SECOND } from '@travel-memory/core';
import { jwtDecode } from 'jwt-decode';
import { t } from '../../i18n';
import { loadAbandoned, loadTokens, usesCookies } from './credentials';
import { ApiError, hasStatus } from './error';
import { beginSession, expireSession, forgetSession, storedAccount, useSession } from './session';
import { send } from './transport';

const REFRESH_MARGIN = MINUTE;

let refreshing: Promise<string> | undefined;
/** How far the server's clock is ahead of this device's, learnt from each new token. */
let clockLead = 0;

const sessionEnded = () => new ApiError(401, 'unauthorized', t('account.expired'));

function expiresSoon(token: string) {
  const { exp = 0 } = jwtDecode(token);
  return exp * SECOND - (Date.now() + clockLead) < REFRESH_MARGIN;
}

async function exchange() {
  const { status, refreshToken } = useSession.getState();
  // The user may sign out, or in as someone else, while the request is under way.
  const overtaken = () => {
    const now = useSession.getState();
    return now.status !== status || now.refreshToken !== refreshToken;
  };
  try {
    const session = await send(accountsApi.refresh, { body: { refreshToken } });
    if (overtaken()) throw sessionEnded();
    const { iat } = jwtDecode(session.accessToken);
    if (iat) clockLead = iat * SECOND - Date.now();
    await beginSession(session);
    return session.accessToken;
  } catch (error) {
    if (hasStatus(error, 401) && status === 'signedIn' && !overtaken()) await expireSession();
    throw error;
  }
}

/** A token that is good for a while yet, and is not the one that the server has just `refused`. */
export async function freshAccessToken(refused?: string): Promise<string> {
  const { status, accessToken } = useSession.getState();
  if (status !== 'signedIn') throw sessionEnded();
  if (accessToken && accessToken !== refused && !expiresSoon(accessToken)) return accessToken;
  refreshing ??= exchange().finally(() => (refreshing = undefined));
  return refreshing;
}

/**
 * At start. A known user is let in without waiting for the network. Cookies alone let nobody in: a browser
 * that has cleared its storage may also have forgotten a sign-out that was made offline.
 */
export async function restoreSession() {
  const [account, tokens] = await Promise.all([storedAccount(), loadTokens()]);
  if (await loadAbandoned()) {
    // The app may have been closed in the middle of signing out.
    useSession.setState({ account });
    if (account) await forgetSession();
  } else if (account && (usesCookies || tokens.refreshToken)) {
    useSession.setState({ status: 'signedIn', account, ...tokens });
  }
}
