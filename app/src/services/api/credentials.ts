// A phone keeps its tokens in secure storage, and sends the access token with image reads.

import * as SecureStore from 'expo-secure-store';

export type Tokens = { accessToken?: string; refreshToken?: string };

const KEY = 'tokens';
const ABANDONED_KEY = 'abandoned';
// Readable while the phone is locked, so that an upload can finish; never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether the platform may hold a session that the app cannot see. */
export const usesCookies: boolean = false;

export async function loadTokens(): Promise<Tokens> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '{}') as Tokens;
}

export const saveTokens = (tokens: Tokens): Promise<void> =>
  SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);

/** A session that the user has signed out of, and that the server has yet to end. */
type Abandoned = Pick<Tokens, 'refreshToken'>;

export async function loadAbandoned(): Promise<Abandoned | undefined> {
  const text = await SecureStore.getItemAsync(ABANDONED_KEY, OPTIONS);
  return text === null ? undefined : (JSON.parse(text) as Abandoned);
}

export const saveAbandoned = (session: Abandoned | undefined): Promise<void> =>
  session
    ? SecureStore.setItemAsync(ABANDONED_KEY, JSON.stringify(session), OPTIONS)
    : SecureStore.deleteItemAsync(ABANDONED_KEY, OPTIONS);

/** A browser has other tabs. A phone runs the app once. */
export const onAbandonedElsewhere: (listener: () => unknown) => void = () => undefined;
