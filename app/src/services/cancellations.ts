// Takes back requests that may have reached the server. Each cancellation is stored until the
// server has it, so it outlasts being offline, a restart, an expired session and signing out.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { filingApi, limits, SECOND, type BodyOf } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { t } from '../i18n';
import { ApiError, call, currentAccount, hasStatus, isOnline, onSignOut } from './api';

type AddedLayers = { params: { id: string }; body: BodyOf<typeof filingApi.cancelLayers> };
type Cancellation = { clientIds: string[] } | AddedLayers;

const RETRY_MS = 10 * SECOND;

// One key each, so that two tabs never write over each other.
const prefixOf = (userId: string) => `cancellation:${userId}:`;
const storedKeys = async (userId: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

let delivery: Promise<unknown> = Promise.resolve();
let undelivered = false;
let retry: ReturnType<typeof setTimeout> | undefined;
let onDelivered: (() => unknown) | undefined;

async function deliver(cancellation: Cancellation) {
  try {
    if ('clientIds' in cancellation) await call(filingApi.cancelRequests, { body: cancellation });
    else await call(filingApi.cancelLayers, cancellation);
  } catch (error) {
    // Any other refusal means that the trail has gone, with all that was in it.
    if (!(error instanceof ApiError) || error.temporary || hasStatus(error, 401)) throw error;
  }
}

async function deliverAll() {
  const { id } = currentAccount();
  const keys = await storedKeys(id);
  undelivered = keys.length > 0;
  if (!undelivered) return;
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    if (currentAccount().id !== id) return;
    if (text) await deliver(JSON.parse(text) as Cancellation);
    await AsyncStorage.removeItem(key);
  }
  undelivered = false;
  onDelivered?.();
}

/** Resolves when the server has every cancellation made so far. Throws what `call` throws. */
export const sendCancellations = () => (delivery = delivery.then(deliverAll, deliverAll));

function keepSending() {
  clearTimeout(retry);
  sendCancellations().catch(() => {
    clearTimeout(retry);
    if (onDelivered && isOnline()) retry = setTimeout(keepSending, RETRY_MS);
  });
}

/** Call at the start and with each change of the connection. Returns the function that stops it. */
export function watchCancellations(delivered: () => unknown) {
  onDelivered = delivered;
  keepSending();
  return () => {
    onDelivered = undefined;
    clearTimeout(retry);
  };
}

async function store(cancellation: Cancellation) {
  const key = prefixOf(currentAccount().id) + randomUUID();
  undelivered = true;
  await AsyncStorage.setItem(key, JSON.stringify(cancellation));
  keepSending();
}

/** For uploads and new trails. Resolves once it is stored. */
export async function cancelRequests(clientIds: string[]) {
  for (const left = [...clientIds]; left.length > 0;)
    await store({ clientIds: left.splice(0, limits.photosPerPreview) });
}

/** The server goes by the layers' positions alone, so their titles need not stay on the device. */
const untitled = <Layer extends object>(layer: Layer) =>
  'title' in layer ? { ...layer, title: '-' } : layer;

export function cancelLayers(id: string, { clientId, subTrails }: AddedLayers['body']) {
  const bare = subTrails.map((subTrail) => ({
    ...untitled(subTrail),
    albums: subTrail.albums.map(untitled),
  })) as typeof subTrails;
  return store({ params: { id }, body: { clientId, subTrails: bare } });
}

onSignOut({
  warning: () => (undelivered ? t('uploads.cancellationWarning') : undefined),
  wipe: () => (undelivered = false),
});
