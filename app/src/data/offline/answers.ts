// The server's answers on the device: TanStack's persister, over a store with a size limit.

import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { MINUTE } from '@travel-memory/core';
import { signedInUserId, useSession } from '../../services/api';
import { listTexts, readText, removeText, writeText } from '../../services/offline/textStore';
import { queryClient } from '../client';
import { isContent, nameIn } from '../keys';

const MAX_SAVED_BYTES = 24 * 1024 * 1024;
const PAGES_SAVED = 5;
/** Raise this when a saved answer's shape changes. Older ones are then removed. */
const FORMAT = 'v2';
/** Not worth the room, or untrue a moment later. */
const NOT_SAVED: unknown[] = ['search', 'feedCheck'];

export const isSaved = (key: QueryKey) =>
  key[0] === 'basemap' || (isContent(key) && !NOT_SAVED.includes(nameIn(key)));

let lastJob: Promise<unknown> = Promise.resolve();

/**
 * One job at a time, so that a wipe is never overtaken by a write. A device that is full or that
 * forbids storage only goes without offline reading.
 */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result | undefined> {
  const result = lastJob.then(job).catch(() => undefined);
  lastJob = result;
  return result;
}

const ownPrefix = () => `${FORMAT}.${signedInUserId(useSession.getState())}.`;

/** Safe as a file's name, and showing the key's ids so that entries are found without reading them. */
function nameOf(key: string) {
  const sum = [...key].reduce(
    (total, each) => (Math.imul(total, 31) + each.charCodeAt(0)) >>> 0,
    0,
  );
  return `${ownPrefix()}${key.replace(/[^\w-]+/g, '.').slice(0, 160)}${sum}`;
}

const nameFor = ({ queryHash }: { queryHash: string }) => nameOf(`-${queryHash}`);

export const dropOldest = (maxBytes = MAX_SAVED_BYTES) =>
  inTurn(async () => {
    let total = 0;
    for (const { name, size } of (await listTexts()).sort((a, b) => b.savedAt - a.savedAt)) {
      total += size;
      if (total > maxBytes) await removeText(name);
    }
  });

let untrimmedBytes = Infinity;

async function write(name: string, text: string) {
  if (!text) return;
  await inTurn(() => writeText(name, text));
  untrimmedBytes += text.length;
  if (untrimmedBytes < MAX_SAVED_BYTES / 20) return;
  untrimmedBytes = 0;
  await dropOldest();
}

function firstPages(data: unknown) {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PAGES_SAVED), pageParams: pageParams.slice(0, PAGES_SAVED) };
}

/** Empty for an answer that was dropped, or whose reader signed out, while it waited to be saved. */
function serialize({ state, ...query }: PersistedQuery) {
  if (queryClient.getQueryCache().get(query.queryHash)?.state.data === undefined) return '';
  // However recent, a saved answer is stale: nothing kept it up to date.
  const dataUpdatedAt = Math.min(state.dataUpdatedAt, Date.now() - MINUTE);
  return JSON.stringify({
    ...query,
    state: { data: firstPages(state.data), dataUpdatedAt, errorUpdatedAt: 0 },
  });
}

const read = (name: string) => inTurn(() => readText(name));
const remove = (name: string) => inTurn(() => removeText(name));

export const persister = experimental_createQueryPersister({
  storage: {
    getItem: (key) => read(nameOf(key)),
    setItem: (key, text) => write(nameOf(key), text),
    removeItem: (key) => remove(nameOf(key)),
  },
  prefix: '',
  maxAge: Infinity,
  // Its own refetch leaves a failure uncaught: see `refreshRestored`.
  refetchOnRestore: false,
  filters: { predicate: ({ queryKey }) => isSaved(queryKey) },
  serialize,
});

export const removeAnswer = (answer: { queryHash: string }) => remove(nameFor(answer));

export const rewriteAnswer = (answer: PersistedQuery, data: unknown) =>
  write(nameFor(answer), JSON.stringify({ ...answer, state: { ...answer.state, data } }));

const savedNames = async () => ((await inTurn(listTexts)) ?? []).map(({ name }) => name);

/** `wanted` is given the words and ids of each one's key. */
export async function savedAnswers(wanted: (words: string[]) => boolean = () => true) {
  const answers: PersistedQuery[] = [];
  for (const name of await savedNames()) {
    if (!name.startsWith(ownPrefix()) || !wanted(name.split('.'))) continue;
    const answer = await inTurn(async () => JSON.parse((await readText(name)) ?? ''));
    if (answer) answers.push(answer as PersistedQuery);
  }
  return answers;
}

/** Those of another user or format. Says whether there were any. */
export async function removeForeignAnswers() {
  const foreign = (await savedNames()).filter((name) => !name.startsWith(ownPrefix()));
  await Promise.all(foreign.map(remove));
  return foreign.length > 0;
}

export const removeAllAnswers = () => dropOldest(-1);
