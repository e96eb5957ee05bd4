// Who is signed in on this device. Only the server's refusal or the user ends a session.

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, Session } from '@travel-memory/core';
import { create } from 'zustand';
import { saveTokens, type Tokens } from './credentials';

type State = Tokens & {
  status: 'starting' | 'signedIn' | 'signedOut' | 'expired';
  /** Outlives the session, for the screens that are drawn once more on their way out. */
  account?: Account;
};

type SignOutHook = {
  /** What signing out would lose, if anything. The user is asked first. */
  warning?: () => string | undefined;
  /** Removes what the device holds for this user. Not run when a session merely expires. */
  wipe: (userId: string) => unknown;
};

const ACCOUNT_KEY = 'account';
const signOutHooks = new Set<SignOutHook>();

export const useSession = create<State>(() => ({ status: 'starting' }));

function accountOf({ account }: State): Account {
  if (!account) throw new Error('Nobody has signed in');
  return account;
}

export const useAccount = () => useSession(accountOf);
export const currentAccount = () => accountOf(useSession.getState());
export const signedInUserId = ({ status, account }: State) =>
  status === 'signedIn' ? account?.id : undefined;

export async function storedAccount() {
  return (JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null') ?? undefined) as
    Account | undefined;
}

/** After the server has changed the signed-in user's profile or status. */
export async function setAccount(account: Account) {
  useSession.setState({ account });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function beginSession({ user, accessToken, refreshToken }: Session) {
  useSession.setState({ status: 'signedIn', account: user, accessToken, refreshToken });
  await Promise.all([saveTokens({ accessToken, refreshToken }), setAccount(user)]);
}

async function endSession(status: 'signedOut' | 'expired') {
  useSession.setState({ status, accessToken: undefined, refreshToken: undefined });
  await Promise.all([saveTokens({}), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}

export const expireSession = () => endSession('expired');

/** Ends the session on this device and wipes it. The server is not told. */
export async function forgetSession() {
  const { id } = currentAccount();
  await endSession('signedOut');
  await Promise.all([...signOutHooks].map((hook) => hook.wipe(id)));
}

export function onSignOut(hook: SignOutHook) {
  signOutHooks.add(hook);
  return () => void signOutHooks.delete(hook);
}

export const signOutWarnings = () => [...signOutHooks].flatMap((hook) => hook.warning?.() ?? []);
