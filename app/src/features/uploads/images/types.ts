// What the image adapters of every platform take and give.

import type { FileFault, PhotoFacts, Size } from '@travel-memory/core/exif';

/** A file's bytes: a Blob in the browser, a file URI on phones. */
export type Content = Blob | string;

export type Encoding = Pick<PhotoFacts, 'format' | 'orientation' | 'needsAdobeProfile'>;
export type Resized = Size & { image: Content; thumb: Content };

export type Reason =
  | FileFault
  | 'tooLarge'
  | 'damaged'
  | 'tooHeavy'
  | 'notKept'
  | 'albumGone'
  | 'notYours'
  | 'trailFull'
  | 'storageFull'
  | 'server';

/** A failure that waiting will not cure. Any other error is tried again by itself. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(reason);
    this.reason = reason;
  }
}
