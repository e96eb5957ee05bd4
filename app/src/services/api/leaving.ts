// Signing out needs no network. The device lets go of the session at once, and keeps only what it
// takes to end it on the server at the next contact.

import { onlineManager } from '@tanstack/react-query';
import { accountsApi } from '@travel-memory/core';
import { loadAbandoned, onAbandonedElsewhere, saveAbandoned } from './credentials';
import { ApiError } from './error';
import { forgetSession, useSession } from './session';
import { send } from './transport';

let revoking: Promise<void> | undefined;

async function revoke() {
  const body = await loadAbandoned();
  if (!body) return;
  try {
    const { accessToken } = await send(accountsApi.refresh, { body });
    await send(accountsApi.signOut, {}, { accessToken });
  } catch (error) {
    // Any other refusal means that the session is over already.
    if (!(error instanceof ApiError) || error.temporary) throw error;
  }
  await saveAbandoned(undefined);
}

/** Comes before signing in, which in a browser replaces the cookies of the old session. */
export const revokeAbandoned = () => (revoking ??= revoke().finally(() => (revoking = undefined)));

const tryToRevoke = () => void revokeAbandoned().catch(() => undefined);

export async function leaveSession() {
  await saveAbandoned({ refreshToken: useSession.getState().refreshToken });
  tryToRevoke();
  await forgetSession();
}

/** Call once, after the session is restored. */
export function watchAbandoned() {
  tryToRevoke();
  onlineManager.subscribe((online) => online && tryToRevoke());
  onAbandonedElsewhere(() => useSession.getState().status === 'signedIn' && forgetSession());
}
