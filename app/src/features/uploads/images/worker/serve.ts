// The inside of an image worker: one job in, one answer out.

import { inspectBytes } from '../inspect';
import { Refusal, type Encoding, type Inspection, type Reason, type Resized } from '../types';
import { resizeBlob, type Decoder } from './resizeBlob';

/** With an encoding it asks for both sizes; without, for the metadata. */
export type Job = { original: Blob; encoding?: Encoding };
export type Answer = { result: Inspection | Resized } | { reason: Reason };

async function inspectBlob(original: Blob): Promise<Inspection> {
  const buffer = await original.arrayBuffer().catch(() => {
    throw new Refusal('notKept');
  });
  return inspectBytes(new Uint8Array(buffer), (bytes) => crypto.subtle.digest('SHA-256', bytes));
}

export function serve(decodeHeic?: Decoder): void {
  self.onmessage = async ({ data: { original, encoding } }: MessageEvent<Job>) => {
    const work = encoding ? resizeBlob(original, encoding, decodeHeic) : inspectBlob(original);
    const answer: Answer = await work.then(
      (result) => ({ result }),
      (error) => ({ reason: error instanceof Refusal ? error.reason : 'damaged' }),
    );
    self.postMessage(answer);
  };
}
