// What a user has typed and not yet saved, kept through a reload or an expired session.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentAccount, onSignOut } from './api';

const prefixOf = (userId: string) => `draft:${userId}:`;
const keyOf = (name: string) => prefixOf(currentAccount().id) + name;

export async function loadDraft<Value>(name: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(keyOf(name));
  return text === null ? undefined : (JSON.parse(text) as Value);
}

export const saveDraft = (name: string, value: unknown) =>
  AsyncStorage.setItem(keyOf(name), JSON.stringify(value));

export const clearDraft = (name: string) => AsyncStorage.removeItem(keyOf(name));

onSignOut({
  async wipe(userId) {
    const keys = await AsyncStorage.getAllKeys();
    const drafts = keys.filter((key) => key.startsWith(prefixOf(userId)));
    if (drafts.length > 0) await AsyncStorage.multiRemove(drafts);
  },
});
