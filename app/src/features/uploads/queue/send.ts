// Sends one resized item, and tells a refusal from a failure that will pass.

import { uploadsApi } from '@travel-memory/core';
import { ApiError, call } from '../../../services/api';
import { sendCancellations } from '../../../services/cancellations';
import { appendImage } from '../images/process';
import { Refusal, type Reason } from '../images/types';
import { forgetItems } from './actions';
import { albumOf, type QueueItem } from './item';
import { storedFile } from './prepare';
import { announce, commit } from './state';

/** The server, or the way to it, is down for every photo alike. */
export class Unreachable extends Error {}

const OUTAGE_STATUSES = [0, 401, 408, 429, 502, 503, 504];

const REASON_BY_CODE: Record<string, Reason> = {
  storage_full: 'storageFull',
  video: 'video',
  not_an_image: 'notImage',
  unsupported_image: 'unsupported',
  damaged_image: 'damaged',
  too_many_pixels: 'absurdSize',
};
const REASON_BY_STATUS: Record<number, Reason> = {
  403: 'notYours',
  404: 'albumGone',
  413: 'tooLarge',
};

function failureOf(error: unknown): unknown {
  if (!(error instanceof ApiError)) return error;
  if (OUTAGE_STATUSES.includes(error.status)) return new Unreachable();
  const reason = REASON_BY_CODE[error.code] ?? REASON_BY_STATUS[error.status];
  return error.temporary && !reason ? error : new Refusal(reason ?? 'server');
}

export async function sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  const report = (progress: number) =>
    announce({ changed: [[item.id, { state: 'uploading', progress }]] });
  const body = new FormData();
  body.append('meta', JSON.stringify(item.meta));
  for (const part of ['image', 'thumb'] as const) {
    appendImage(body, part, await storedFile(item, part));
  }
  let answered = false;
  try {
    // Otherwise a photo that was cancelled and picked again could be skipped as a duplicate, then deleted.
    await sendCancellations();
    report(0);
    const photo = await call(
      uploadsApi.uploadPhoto,
      { params: { id: albumOf(item) ?? '' }, body },
      // Progress is throttled, so the last of it can come after the answer.
      { signal, onProgress: (progress) => answered || report(progress) },
    ).finally(() => (answered = true));
    const duplicate = photo.repeat === 'duplicate';
    await commit(
      item,
      { state: 'ready', progress: 1, photoId: photo.id, duplicate },
      { image: null },
    );
  } catch (error) {
    // The app was closed between storing the cancellation and deleting the item.
    if (error instanceof ApiError && error.code === 'cancelled') return forgetItems([item.id]);
    throw failureOf(error);
  }
}
