// Calls an endpoint as the signed-in user, typed from the table that the server validates with.

import type { Endpoint, RequestOf } from '@travel-memory/core';
import { serverUrl } from './address';
import { usesCookies } from './credentials';
import { hasStatus } from './error';
import { withKey } from './keys';
import { useSession } from './session';
import { freshAccessToken } from './tokens';
import { send, type Answer, type CallOptions, type Parts, type SendOptions } from './transport';

type Arguments<E extends Endpoint> =
  object extends RequestOf<E>
    ? [request?: RequestOf<E>, options?: CallOptions]
    : [request: RequestOf<E>, options?: CallOptions];

async function signed<E extends Endpoint>(endpoint: E, parts: Parts, options: SendOptions) {
  const sendWith = (accessToken: string) => send(endpoint, parts, { ...options, accessToken });
  const accessToken = await freshAccessToken();
  try {
    return await sendWith(accessToken);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    return sendWith(await freshAccessToken(accessToken));
  }
}

/** A write whose answer was lost can be called again with the same request, and acts once. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: Arguments<E>
): Promise<Answer<E>> {
  const parts = (request ?? {}) as Parts;
  try {
    return await withKey(endpoint, parts, (key) => signed(endpoint, parts, { ...options, key }));
  } catch (error) {
    const alreadyGone = endpoint.method === 'DELETE' && !endpoint.response && hasStatus(error, 404);
    if (alreadyGone) return undefined as Answer<E>;
    throw error;
  }
}

/** An image under `/api`, as expo-image takes it. */
export function imageSource(path: string): { uri: string; headers?: Record<string, string> } {
  const uri = serverUrl + path;
  if (usesCookies) return { uri };
  return { uri, headers: { Authorization: `Bearer ${useSession.getState().accessToken}` } };
}
