// The inside of an image worker: one job in, one answer out.

import { readSidecar, type Beside } from '@travel-memory/core/exif';
import { inspectBytes } from '../inspect';
import { Refusal, type Encoding, type Reason } from '../types';
import { resizeBlob, type Decoder } from './resizeBlob';

export type Job = { file: Blob } & (
  | { task: 'inspect'; beside?: Beside }
  | { task: 'sidecar' }
  | { task: 'resize'; encoding: Encoding }
);
export type Answer = { result: unknown } | { reason: Reason };

async function bytesOf(file: Blob) {
  const buffer = await file.arrayBuffer().catch(() => {
    throw new Refusal('notKept');
  });
  return new Uint8Array(buffer);
}

async function perform(job: Job, decodeHeic?: Decoder) {
  if (job.task === 'resize') return resizeBlob(job.file, job.encoding, decodeHeic);
  const bytes = await bytesOf(job.file);
  if (job.task === 'sidecar') return readSidecar(bytes);
  return inspectBytes(bytes, (data) => crypto.subtle.digest('SHA-256', data), job.beside);
}

export function serve(decodeHeic?: Decoder): void {
  self.onmessage = async ({ data }: MessageEvent<Job>) => {
    const answer: Answer = await perform(data, decodeHeic).then(
      (result) => ({ result }),
      (error) => ({ reason: error instanceof Refusal ? error.reason : 'damaged' }),
    );
    self.postMessage(answer);
  };
}
