// A photo in the queue, from the moment it is picked until the server has it.

import type { UploadMeta } from '@travel-memory/core';
import type { Sidecar, Tags } from '@travel-memory/core/exif';
import type { Content, Encoding, Reason } from '../images/types';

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
  /** These two are missing in what 0.2.0 stored. */
  bytes?: number;
  pickId?: string;
  /** Past `reading`, `meta` lacks only `sha256`, which comes with the resizing at the latest. */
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
  /** It was refused before it could be filed into this trail, so its album says nothing. */
  unfiledIn?: string;
  /** Before the state is `ready`, the server has only the thumbnail. */
  photoId?: string;
  /** The trail already had this photo. */
  duplicate?: boolean;
  /** The lists of photos have been fetched again since this one arrived. */
  listed?: boolean;
};

/** `meta` is merged, since filing and resizing both add to it and may do so at once. */
export type Change = Partial<
  Omit<QueueItem, 'id' | 'accountId' | 'storedFormat' | 'meta'> & { meta: Partial<UploadMeta> }
>;
export type Part = 'original' | 'image' | 'thumb';
/** Null deletes the file. */
export type Files = Partial<Record<Part, Content | null>>;

export const withChange = (item: QueueItem, change: Change): QueueItem => ({
  ...item,
  ...change,
  meta: change.meta ? { ...item.meta, ...change.meta } : item.meta,
});

export const NOT_KEPT: Change = { state: 'failed', reason: 'notKept' };

export const albumOf = ({ destination }: Pick<QueueItem, 'destination'>): string | null =>
  'albumId' in destination ? destination.albumId : null;

export const draftOf = ({ destination }: Pick<QueueItem, 'destination'>): string | null =>
  'draftId' in destination ? destination.draftId : null;

export const isHeld = (item: QueueItem): boolean =>
  albumOf(item) === null && item.state !== 'failed';

/** On its way to an album. */
export const isUnderWay = (item: QueueItem): boolean =>
  albumOf(item) !== null && item.state !== 'ready' && item.state !== 'failed';

/** The photo is fine, but its album will not take it. */
export const needsAlbum = ({ reason }: QueueItem): boolean =>
  reason === 'albumGone' || reason === 'notYours' || reason === 'trailFull';

/** Signing out would cost the person something. */
export const isUnfinished = ({ state, copy }: QueueItem): boolean =>
  state === 'failed' ? copy !== 'none' : state !== 'ready';

/** The file itself is no use, however often it is tried. */
const BAD_FILE: (Reason | null)[] = [
  'video',
  'notImage',
  'unsupported',
  'truncated',
  'absurdSize',
  'damaged',
];

/** What Retry does, if anything can help: another try, or the picker for a file that the queue lacks. */
export function remedyFor({ state, reason, copy }: QueueItem): 'retry' | 'pick' | null {
  if (state !== 'failed' || reason === 'albumGone' || BAD_FILE.includes(reason)) return null;
  return copy === 'none' ? 'pick' : 'retry';
}

export const retryDestination = ({ unfiledIn, destination }: QueueItem): Destination =>
  unfiledIn ? { draftId: unfiledIn } : destination;

/** The change that marks an item as failed. An original is kept only if it could still be used. */
export function failure({ copy }: QueueItem, reason: Reason): [Change, Files] {
  const failed = { state: 'failed', reason, progress: 0 } as const;
  const useless = reason === 'notKept' || BAD_FILE.includes(reason);
  const keeps = copy === 'resized' || (copy === 'original' && !useless);
  return keeps ? [failed, {}] : [{ ...failed, copy: 'none' }, { original: null }];
}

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
    unsent: underWay.filter(({ photoId }) => !photoId).length,
    ready: ready.length,
    duplicates: ready.filter(({ duplicate }) => duplicate).length,
    failed: items.filter(({ state }) => state === 'failed').length,
    needAlbum: items.filter(needsAlbum).length,
    total,
    progress: underWay.length > 0 ? sent / total : undefined,
  };
}
