// The inside of an image worker: one job in, one answer out.

import { readSidecar, type Beside, type ImageFormat } from '@travel-memory/core/exif';
import pLimit from 'p-limit';
import { factsOf, fingerprintOf, notKept } from '../inspect';
import { Refusal, type Encoding, type Reason } from '../types';
import { resizeBlob, type Decoder } from './resizeBlob';

export type Head = { file: Blob; beside?: Beside };
export type Job =
  | { task: 'inspect'; heads: Head[] }
  | { task: 'sidecar'; file: Blob }
  | { task: 'fingerprint'; file: Blob; format: ImageFormat }
  | { task: 'resize'; file: Blob; encoding: Encoding };
export type Answer = { result: unknown } | { reason: Reason };

const bytesOf = async (file: Blob) => new Uint8Array(await file.arrayBuffer().catch(notKept));

const answerOf = (work: Promise<unknown>): Promise<Answer> =>
  work.then(
    (result) => ({ result }),
    (error) => ({ reason: error instanceof Refusal ? error.reason : 'damaged' }),
  );

/** Reading a PNG takes all of it, so only so many are in memory. */
const fewAtATime = pLimit(4);

const inspect = ({ file, beside }: Head) =>
  answerOf(factsOf((start, end) => bytesOf(file.slice(start, end)), file.size, beside));

async function perform(job: Job, decodeHeic?: Decoder) {
  if (job.task === 'inspect') return fewAtATime.map(job.heads, inspect);
  if (job.task === 'resize') return resizeBlob(job.file, job.encoding, decodeHeic);
  const bytes = await bytesOf(job.file);
  if (job.task === 'sidecar') return readSidecar(bytes);
  return fingerprintOf(bytes, job.format, (data) => crypto.subtle.digest('SHA-256', data));
}

export function serve(decodeHeic?: Decoder): void {
  self.onmessage = async ({ data }: MessageEvent<Job>) =>
    self.postMessage(await answerOf(perform(data, decodeHeic)));
}
