// A phone keeps its tokens in secure storage, and sends the access token with image reads.

import * as SecureStore from 'expo-secure-store';

export type Tokens = { accessToken?: string; refreshToken?: string };

const KEY = 'tokens';
// Readable while the phone is locked, so that an upload can finish; never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether the platform may hold a session that the app cannot see. */
export const usesCookies: boolean = false;

export async function loadTokens(): Promise<Tokens> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '{}') as Tokens;
}

export const saveTokens = (tokens: Tokens): Promise<void> =>
  SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS);
