// A photo in the queue, from the moment it is picked until the server has it.

import type { UploadMeta } from '@travel-memory/core';
import type { Sidecar, Tags } from '@travel-memory/core/exif';
import type { Encoding, Reason } from '../images/types';

/** An album uploads at once. A draft holds its photos until they are filed into albums. */
export type Destination = { albumId: string } | { draftId: string };

/** The draft of a trail that does not exist yet. */
export const NEW_TRAIL_DRAFT = 'new';

/** Of a stored item. Items in any other format are left alone, so that a downgrade loses nothing. */
export const STORED_FORMAT = 1;

export type QueueItem = {
  storedFormat: typeof STORED_FORMAT;
  /** Also the upload's `clientId`. */
  id: string;
  accountId: string;
  destination: Destination;
  /** Rises in the order of picking. */
  order: number;
  name: string;
  /** `meta` is complete once the state is past `reading`. */
  state: 'reading' | 'queued' | 'uploading' | 'ready' | 'failed';
  /** From 0 to 1 while uploading. */
  progress: number;
  reason: Reason | null;
  meta: UploadMeta;
  /** The day on the camera's clock, or else the file's, like `2026-05-05`. */
  day: string | null;
  width: number;
  height: number;
  /** What the queue holds of the file: nothing, the original, or the two sizes to send. */
  copy: 'none' | 'original' | 'resized';
  pickerTags?: Tags;
  sidecar?: Sidecar;
  encoding?: Encoding;
  /** Resizes that began and never ended, because the app was closed or ran out of memory. */
  brokenResizes: number;
  photoId?: string;
  /** The trail already had this photo. */
  duplicate?: boolean;
  /** The lists of photos have been fetched again since this one arrived. */
  listed?: boolean;
};

export type Change = Partial<Omit<QueueItem, 'id' | 'accountId' | 'storedFormat'>>;
export type Part = 'original' | 'image' | 'thumb';

export const NOT_KEPT: Change = { state: 'failed', reason: 'notKept' };

export const albumOf = ({ destination }: Pick<QueueItem, 'destination'>): string | null =>
  'albumId' in destination ? destination.albumId : null;

export const isHeld = (item: QueueItem): boolean =>
  albumOf(item) === null && item.state !== 'failed';

/** On its way to an album. */
export const isUnderWay = (item: QueueItem): boolean =>
  albumOf(item) !== null && item.state !== 'ready' && item.state !== 'failed';

/** The photo is fine, but its album will not take it. */
export const needsAlbum = ({ reason }: QueueItem): boolean =>
  reason === 'albumGone' || reason === 'notYours';

/** It has been ready to send to an album, so the server may have it without our knowing. */
export const mayHaveArrived = (item: QueueItem): boolean =>
  albumOf(item) !== null && item.copy === 'resized';

export function tally(items: QueueItem[]) {
  const underWay = items.filter(isUnderWay);
  const ready = items.filter(({ state }) => state === 'ready');
  const total = underWay.length + ready.length;
  const sent = underWay.reduce((sum, { progress }) => sum + progress, ready.length);
  return {
    underWay: underWay.length,
    ready: ready.length,
    duplicates: ready.filter(({ duplicate }) => duplicate).length,
    failed: items.filter(({ state }) => state === 'failed').length,
    needAlbum: items.filter(needsAlbum).length,
    total,
    progress: underWay.length > 0 ? sent / total : undefined,
  };
}
