// The keys of writes that have had no answer yet. Each is saved under a digest of its request, so
// the same request gets the same key from any screen, also after a restart or a new sign-in.

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  correctionsApi,
  KEY_LIFETIME,
  pathOf,
  photosApi,
  sharingApi,
  type Endpoint,
} from '@travel-memory/core';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { ApiError } from './error';
import { useSession } from './session';
import type { Parts } from './transport';

const STORAGE_KEY = 'unansweredWrites';

/** Nothing here tells who wrote what, so signing out can leave it for the next sign-in. */
type Unanswered = { request: string; matter?: string; key: string; at: number };

const PHOTO_EDITS = new Set<Endpoint>([...Object.values(correctionsApi), photosApi.editPhoto]);
const CO_EDITING = new Set<Endpoint>(Object.values(sharingApi));

/**
 * Writes on one matter can undo each other. Once a later one is answered, an earlier request that
 * is made again is meant anew, and must not pass for a repeat.
 */
function matterOf(endpoint: Endpoint, path: string) {
  if (endpoint.method === 'GET' || endpoint === sharingApi.listPeople) return undefined;
  if (CO_EDITING.has(endpoint)) return 'co-editing';
  return PHOTO_EDITS.has(endpoint) ? path : undefined;
}

let turn: Promise<unknown> = Promise.resolve();

/** One change at a time, and read afresh for each, since another tab may have made one. */
function update<Result>(change: (saved: Unanswered[]) => [Unanswered[], Result]) {
  const done = turn.then(async () => {
    const saved = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as Unanswered[];
    const [kept, result] = change(saved.filter(({ at }) => at > Date.now() - KEY_LIFETIME));
    if (kept.length > 0) await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(kept));
    else await AsyncStorage.removeItem(STORAGE_KEY);
    return result;
  });
  turn = done.catch(() => undefined);
  return done;
}

/** A form may build the same body with its fields in another order. */
const sortFields = (_: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

async function digestOf(...parts: unknown[]) {
  const text = new TextEncoder().encode(JSON.stringify(parts, sortFields));
  return String.fromCharCode(...new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, text)));
}

/** Neither an ended session nor a failing server says whether an earlier try was applied. */
const isAnswer = (error: unknown) =>
  error instanceof ApiError && !error.temporary && error.status !== 401;

const keyFor = (request: string, matter?: string) =>
  update((saved) => {
    const earlier = saved.find((write) => write.request === request);
    const write = earlier ?? { request, matter, key: randomUUID(), at: Date.now() };
    return [earlier ? saved : [...saved, write], write.key];
  });

const forget = (settled: (write: Unanswered) => boolean) =>
  update((saved) => [saved.filter((write) => !settled(write)), undefined]);

/** Gives `attempt` a key if the endpoint takes one. */
export async function withKey<Result>(
  endpoint: Endpoint,
  { params, body }: Parts,
  attempt: (key?: string) => Promise<Result>,
): Promise<Result> {
  const path = pathOf(endpoint, params);
  const about = matterOf(endpoint, path);
  if (!endpoint.keyed && !about) return attempt();

  const userId = useSession.getState().account?.id;
  const matter = about && (await digestOf(userId, about));
  const key =
    endpoint.keyed && (await keyFor(await digestOf(userId, endpoint.method, path, body), matter));
  try {
    const result = await attempt(key);
    await forget((write) => write.key === key || (!!matter && write.matter === matter));
    return result;
  } catch (error) {
    if (isAnswer(error)) await forget((write) => write.key === key);
    throw error;
  }
}
