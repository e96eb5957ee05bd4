// Reads and resizes picked files in the browser, in a few workers so that the page never stalls.

import type { Beside, ImageFormat, PhotoFacts, Sidecar } from '@travel-memory/core/exif';
import pLimit from 'p-limit';
import { inSlices } from '../../../services/turns';
import { Refusal, type Content, type Encoding, type Resized } from './types';
import type { Answer, Head, Job } from './worker/serve';

/** Each holds a decoded photo, so more than four would cost memory. */
const WORKERS = Math.max(2, Math.min(4, navigator.hardwareConcurrency));
const inTurn = pLimit(WORKERS);

/** More than there are workers, so that none stands idle while storage is read and written. */
export const imageSlots = 2 * WORKERS;

const IDLE_MS = 5_000;
const STUCK_MS = 120_000;

type PooledWorker = {
  worker: Worker;
  decodesHeic: boolean;
  idleTimer?: ReturnType<typeof setTimeout>;
};

const idle = new Set<PooledWorker>();
/** Safari decodes HEIC itself. Elsewhere the first such file shows that the decoder is needed. */
let needsHeicDecoder = false;

function takeWorker(decodesHeic: boolean): PooledWorker {
  const pooled = [...idle].find((each) => each.decodesHeic || !decodesHeic);
  if (pooled) {
    idle.delete(pooled);
    clearTimeout(pooled.idleTimer);
    return pooled;
  }
  const worker = decodesHeic
    ? new Worker(new URL('./worker/heic', window.location.href))
    : new Worker(new URL('./worker/plain', window.location.href));
  const started = { worker, decodesHeic };
  // One that fails to load before it has a job must not be given one.
  worker.onerror = () => idle.delete(started);
  return started;
}

function release(pooled: PooledWorker): void {
  idle.add(pooled);
  pooled.idleTimer = setTimeout(() => {
    idle.delete(pooled);
    pooled.worker.terminate();
  }, IDLE_MS);
}

function ask(job: Job, decodesHeic: boolean): Promise<Answer> {
  const pooled = takeWorker(decodesHeic);
  return new Promise((resolve, reject) => {
    const giveUp = (error: Error) => {
      clearTimeout(watchdog);
      pooled.worker.terminate();
      reject(error);
    };
    const watchdog = setTimeout(() => giveUp(new Refusal('tooHeavy')), STUCK_MS);
    pooled.worker.onerror = () => giveUp(new Error('The image worker could not be loaded'));
    pooled.worker.onmessage = ({ data }: MessageEvent<Answer>) => {
      clearTimeout(watchdog);
      release(pooled);
      resolve(data);
    };
    pooled.worker.postMessage(job);
  });
}

async function run<Result>(job: Job): Promise<Result> {
  const isHeic = job.task === 'resize' && job.encoding.format === 'heic';
  let withDecoder = false;
  const answer = await inTurn(() => {
    withDecoder = isHeic && needsHeicDecoder;
    return ask(job, withDecoder);
  });
  if ('result' in answer) return answer.result as Result;
  if (!isHeic || withDecoder) throw new Refusal(answer.reason);
  needsHeicDecoder = true;
  return run(job);
}

/** Starts the workers for so many files while the page is still listing them. */
export function expectFiles(count: number): void {
  const wanted = Math.min(count, WORKERS - inTurn.activeCount);
  Array.from({ length: wanted }, () => takeWorker(false)).forEach(release);
}

const unread: { head: Head; answer: (answer: Promise<Answer | undefined>) => void }[] = [];

/** A head is read so quickly that a message for each would leave the workers waiting for the page. */
function readTogether(): void {
  const share = Math.ceil(unread.length / WORKERS);
  for (const some of inSlices(unread.splice(0), share)) {
    const answers = run<Answer[]>({ task: 'inspect', heads: some.map(({ head }) => head) });
    some.forEach(({ answer }, index) => answer(answers.then((each) => each[index])));
  }
}

export async function inspect(original: Content, beside?: Beside): Promise<PhotoFacts> {
  const answer = await new Promise<Answer | undefined>((resolve) => {
    const head = { file: original as Blob, beside };
    if (unread.push({ head, answer: resolve }) === 1) setTimeout(readTogether);
  });
  if (answer && 'result' in answer) return answer.result as PhotoFacts;
  throw new Refusal(answer?.reason ?? 'damaged');
}

export const fingerprint = (original: Content, format: ImageFormat): Promise<string> =>
  run({ task: 'fingerprint', file: original as Blob, format });

export const inspectSidecar = (content: Content): Promise<Sidecar | null> =>
  run({ task: 'sidecar', file: content as Blob });

export const resize = (original: Content, encoding: Encoding): Promise<Resized> =>
  run({ task: 'resize', file: original as Blob, encoding });

/** As a part of a multipart request. */
export function appendImage(form: FormData, name: string, content: Content): void {
  form.append(name, content as Blob, name);
}
