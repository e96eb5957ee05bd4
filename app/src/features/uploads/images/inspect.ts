// A file's metadata and fingerprint, read from its original bytes.

import { readPhoto, type Beside } from '@travel-memory/core/exif';
import { Refusal, type Inspection } from './types';

type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

export async function inspectBytes(
  bytes: Uint8Array<ArrayBuffer>,
  sha256: Sha256,
  beside?: Beside,
): Promise<Inspection> {
  const facts = await readPhoto(bytes, beside);
  if ('fault' in facts) throw new Refusal(facts.fault);
  const digest = new Uint8Array(await sha256(bytes));
  const hex = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0'));
  return { ...facts, sha256: hex.join('') };
}
