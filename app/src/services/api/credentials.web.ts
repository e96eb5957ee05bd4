// A browser stores no token where scripts can read it: the server keeps them in HttpOnly cookies.

import { SIGNED_OUT_COOKIE } from '@travel-memory/core';

/** In seconds: the longest that a browser keeps any cookie. */
const LONGEST_AGE = 400 * 24 * 60 * 60;

const otherTabs = new BroadcastChannel(SIGNED_OUT_COOKIE);

export const usesCookies: boolean = true;

export const loadTokens = async () => ({});

export const saveTokens = async () => undefined;

export const loadAbandoned = async () =>
  document.cookie.split('; ').includes(`${SIGNED_OUT_COOKIE}=1`) ? {} : undefined;

/** Scripts cannot remove the session's cookies. This one lies beside them, and outlasts storage. */
export async function saveAbandoned(session: object | undefined) {
  document.cookie = `${SIGNED_OUT_COOKIE}=1; Path=/; SameSite=Strict; Max-Age=${session ? LONGEST_AGE : 0}`;
  if (session) otherTabs.postMessage(null);
}

export const onAbandonedElsewhere = (listener: () => unknown) =>
  otherTabs.addEventListener('message', listener);
