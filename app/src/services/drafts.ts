// What a user has typed and not yet saved. It outlasts a reload and an expired session, and goes
// when they sign out or someone else signs in.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { currentAccount, onSignOut, signedInUserId, useSession } from './api';

const PREFIX = 'draft:';
const keyOf = (name: string) => `${PREFIX}${currentAccount().id}:${name}`;

/** By key: the drafts that are on their way to the server. These promises never fail. */
const sending = new Map<string, Promise<unknown>>();
const memories: (() => void)[] = [];

/** One that is being sent comes back only if that fails. */
export async function loadDraft<Value>(name: string): Promise<Value | undefined> {
  const key = keyOf(name);
  await sending.get(key);
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : (JSON.parse(text) as Value);
}

export async function saveDraft(name: string, value: unknown) {
  // Screens are drawn once more on their way out.
  if (useSession.getState().status === 'signedOut') return;
  await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
}

export const clearDraft = (name: string) => AsyncStorage.removeItem(keyOf(name));

/** Clears the draft once `send` has succeeded, whether or not its screen is still open. */
export function sendDraft<Result>(name: string, send: () => Promise<Result>): Promise<Result> {
  const key = keyOf(name);
  async function sendAndClear() {
    const [sent, result] = await Promise.all([AsyncStorage.getItem(key), send()]);
    // What was typed in the meantime has not been sent.
    if ((await AsyncStorage.getItem(key)) === sent) await AsyncStorage.removeItem(key);
    return result;
  }
  const outcome = sendAndClear().finally(() => sending.delete(key));
  sending.set(key, Promise.allSettled([outcome]));
  return outcome;
}

/** A store for the parts of drafts that live in memory, by name. It is emptied with them. */
export function createDraftMemory<Value>() {
  const useMemory = create<Record<string, Value | undefined>>(() => ({}));
  memories.push(() => useMemory.setState({}, true));
  return useMemory;
}

async function wipe(except?: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${except}:`),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

const emptyMemories = () => memories.forEach((empty) => empty());

onSignOut({
  wipe() {
    emptyMemories();
    return wipe();
  },
});

useSession.subscribe((now, before) => {
  const comer = signedInUserId(now);
  if (!comer || comer === signedInUserId(before)) return;
  if (comer !== before.account?.id) emptyMemories();
  void wipe(comer);
});
