// The server's answers on the device, one entry per query, within a size limit.

import { hashKey, type QueryKey } from '@tanstack/react-query';
import { listTexts, readText, removeText, writeText } from '../../services/offline/textStore';

type SavedAnswer = { userId: string; key: QueryKey; data: unknown; updatedAt: number };

const MAX_SAVED_BYTES = 24 * 1024 * 1024;
/** Raise this when a saved answer's shape changes, and older ones are no longer found. */
const FORMAT = 'v1';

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

/** Safe as a file's name, and showing the key's ids so that entries are found without reading them. */
function nameOf(key: QueryKey) {
  const text = hashKey(key);
  const sum = [...text].reduce(
    (total, letter) => (Math.imul(total, 31) + letter.charCodeAt(0)) >>> 0,
    0,
  );
  return `${FORMAT}${text.replace(/[^\w-]+/g, '.').slice(0, 160)}${sum}`;
}

async function read(name: string) {
  const text = await readText(name);
  return text ? (JSON.parse(text) as SavedAnswer) : undefined;
}

async function dropOldest(maxBytes: number) {
  let total = 0;
  for (const { name, size } of (await listTexts()).sort((a, b) => b.savedAt - a.savedAt)) {
    total += size;
    if (total > maxBytes) await removeText(name);
  }
}

export const saveAnswers = (answers: SavedAnswer[], maxBytes = MAX_SAVED_BYTES) =>
  inTurn(async () => {
    for (const answer of answers) await writeText(nameOf(answer.key), JSON.stringify(answer));
    await dropOldest(maxBytes);
  });

export const loadAnswer = (userId: string, key: QueryKey) =>
  inTurn(async () => {
    const answer = await read(nameOf(key));
    return answer?.userId === userId && hashKey(answer.key) === hashKey(key) ? answer : undefined;
  });

export const removeAnswer = (key: QueryKey) => inTurn(() => removeText(nameOf(key)));

/** Those whose key has any of these words or ids. */
export async function findAnswers(words: string[], { except }: { except?: string } = {}) {
  const wanted = (name: string) =>
    words.some((word) => name.includes(`.${word}.`)) && !(except && name.includes(`.${except}.`));
  const answers = await inTurn(async () =>
    Promise.all(
      (await listTexts())
        .map(({ name }) => name)
        .filter(wanted)
        .map(read),
    ),
  );
  return (answers ?? []).flatMap((answer) => answer ?? []);
}

export const removeAllAnswers = () => inTurn(() => dropOldest(-1));
