// What is learnt from a file's original bytes: its facts from the head, its fingerprint from all.

import { isWhole, readHead, type ImageFormat, type PhotoFacts } from '@travel-memory/core/exif';
import { Refusal } from './types';

type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export function notKept(): never {
  throw new Refusal('notKept');
}

export async function factsOf(...file: Parameters<typeof readHead>): Promise<PhotoFacts> {
  const facts = await readHead(...file);
  if ('fault' in facts) throw new Refusal(facts.fault);
  return facts;
}

/** Also the first sight of the file's end, so a file that was cut short is refused here. */
export async function fingerprintOf(
  bytes: Uint8Array<ArrayBuffer>,
  format: ImageFormat,
  sha256: Sha256,
): Promise<string> {
  if (!isWhole(bytes, format)) throw new Refusal('truncated');
  const digest = new Uint8Array(await sha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
