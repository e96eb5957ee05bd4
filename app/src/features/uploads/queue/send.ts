// Sends one resized item, and tells a refusal from a failure that will pass.

import { uploadsApi } from '@travel-memory/core';
import { sum } from 'd3-array';
import { ApiError, call, hasStatus } from '../../../services/api';
import { sendCancellations } from '../../../services/cancellations';
import { appendImage } from '../images/process';
import { Refusal, type Content, type Reason } from '../images/types';
import { followMerge, forgetItems } from './actions';
import { albumOf, isUnderWay, type QueueItem } from './item';
import { storedFile } from './prepare';
import { announce, commit, queue } from './state';
import { sizeOf } from './store';
import { goesQuickly, noteUpload } from './uplink';

/** The server, or the way to it, is down for every photo alike. */
export class Unreachable extends Error {}

/** So few photos keep none waiting for long. */
const FEW = 3;

const OUTAGE_STATUSES = [0, 401, 408, 429, 502, 503, 504];

const REASON_BY_CODE: Record<string, Reason> = {
  storage_full: 'storageFull',
  limit_reached: 'trailFull',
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

type Sent = Partial<Record<'image' | 'thumb', Content>>;

/** Makes the request with these files, reports its progress, and learns from its time. */
async function transfer<Answer>(
  { id }: QueueItem,
  files: Sent,
  body: FormData,
  request: (options: { onProgress: (progress: number) => void }) => Promise<Answer>,
): Promise<Answer> {
  const report = (progress: number) =>
    announce({ changed: [[id, { state: 'uploading', progress }]] });
  for (const [part, content] of Object.entries(files)) appendImage(body, part, content);
  // Otherwise a photo that was cancelled and picked again could be skipped as a duplicate, then deleted.
  await sendCancellations();
  report(0);
  const began = Date.now();
  let answered = false;
  // The last progress can come after the answer. A thumbnail's would fill the bar, only to empty it.
  const onProgress = (progress: number) => files.image && !answered && report(progress);
  const answer = await request({ onProgress }).finally(() => (answered = true));
  noteUpload(sum(Object.values(files), sizeOf), Date.now() - began);
  return answer;
}

const READY = { state: 'ready', progress: 1 } as const;

/** On a slow line the thumbnail goes ahead, so that the whole batch shows before any image is sent. */
export async function sendItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  const [image, thumb] = await Promise.all([storedFile(item, 'image'), storedFile(item, 'thumb')]);
  const { width, height } = item;
  const whole =
    goesQuickly(sizeOf(image)) || queue.getState().items.filter(isUnderWay).length <= FEW;
  const params = { id: albumOf(item) ?? '' };
  const body = new FormData();
  const meta = whole ? item.meta : { ...item.meta, imageFollows: { width, height } };
  body.append('meta', JSON.stringify(meta));
  try {
    const photo = await transfer(item, whole ? { image, thumb } : { thumb }, body, (options) =>
      call(uploadsApi.uploadPhoto, { params, body }, { signal, ...options }),
    );
    // Of an original that was picked twice, the first sends the image.
    const twice = queue
      .getState()
      .items.some((other) => other.photoId === photo.id && isUnderWay(other));
    if (photo.status === 'uploading' && !twice) {
      await commit(item, { state: 'queued', progress: 0, photoId: photo.id });
    } else {
      const duplicate = twice || photo.repeat === 'duplicate';
      await commit(item, { ...READY, photoId: photo.id, duplicate }, { image: null });
    }
    if (!photo.repeat && photo.albumId !== params.id) await followMerge(params.id, photo.albumId);
  } catch (error) {
    // The app was closed between storing the cancellation and deleting the item.
    if (error instanceof ApiError && error.code === 'cancelled') return forgetItems([item.id]);
    throw failureOf(error);
  }
}

export async function finishItem(item: QueueItem, signal: AbortSignal): Promise<void> {
  const image = await storedFile(item, 'image');
  const request = { params: { id: item.photoId ?? '' }, body: new FormData() };
  try {
    await transfer(item, { image }, request.body, (options) =>
      call(uploadsApi.uploadImage, request, { signal, ...options }),
    );
    await commit(item, READY, { image: null });
  } catch (error) {
    // Someone has deleted the photo meanwhile.
    if (hasStatus(error, 404)) return forgetItems([item.id]);
    throw failureOf(error);
  }
}
