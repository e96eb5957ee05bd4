// From a press on "Add photos", or a drop on the page, to items in the queue.

import { limits } from '@travel-memory/core';
import { signedInUserId, useSession } from '../../services/api';
import { confirm, toast } from '../../services/notices';
import { inSlices } from '../../services/turns';
import { t } from '../../i18n';
import { explainDenial } from './AccessExplainer';
import { leaveOut } from './brought/leftOut';
import { sortOut } from './brought/sortOut';
import { releasePicked } from './pick/copies';
import { pickFiles } from './pick/picker';
import type { PickedFile, PickOptions } from './pick/types';
import { addFiles } from './queue/add';
import type { Destination } from './queue/item';
import { queue, untilStarted } from './queue/state';

/** Empty when the user cancelled, or was told why there is nothing. */
export async function chooseFiles(options: PickOptions): Promise<PickedFile[]> {
  const result = await pickFiles(options).catch(() => {
    toast(t('uploads.pickerFailed'));
    return { files: [] };
  });
  if ('files' in result) return result.files;
  const goesOn = await explainDenial(result.denied);
  return goesOn ? chooseFiles({ ...options, withPlaces: false }) : [];
}

type Batch = { files: PickedFile[]; destination: Destination };

/** What the open question is about. A drop can come while it is open, and adds to it. */
let leftOver: Batch[] = [];

async function offerTheRest(batches: Batch[]): Promise<void> {
  const asked = (leftOver = [...leftOver, ...batches]);
  const max = limits.photosPerBatch;
  const count = asked.reduce((sum, { files }) => sum + files.length, 0);
  const wanted = await confirm({
    title: t('uploads.batch.title', { max }),
    message: [
      t('uploads.batch.message', { max, count }),
      t('uploads.batch.follow', { count: asked.length }),
    ].join(' '),
    confirmLabel: t('uploads.batch.add', { count }),
    cancelLabel: t('uploads.batch.leave'),
  });
  if (leftOver !== asked) return;
  leftOver = [];
  if (!wanted) return releasePicked(asked.flatMap(({ files }) => files));
  for (const { files, destination } of asked) await addFiles(files, destination);
}

/** A proposal takes any number, and an album a batch at a time. */
const mostFor = (destination: Destination) =>
  'albumId' in destination ? limits.photosPerBatch : Infinity;

/** Resolves with how many files were taken at once. One answer takes all the rest. */
export async function takeBatch(picked: PickedFile[], destination: Destination): Promise<number> {
  // Cameras number their files, which is all that orders a burst without sub-seconds.
  const { compare } = new Intl.Collator('en', { numeric: true });
  const files = [...picked].sort((a, b) => compare(a.name, b.name));
  const first = files.splice(0, mostFor(destination));
  if (first.length > 0) await addFiles(first, destination);
  const rest = inSlices(files, limits.photosPerBatch).map((some) => ({ files: some, destination }));
  if (rest.length > 0) void offerTheRest(rest);
  return first.length;
}

/** For everything that was picked or dropped. Resolves with how many photos were taken at once. */
export async function takePicked(picked: PickedFile[], destination: Destination): Promise<number> {
  const accountId = signedInUserId(useSession.getState());
  if (accountId) await untilStarted();
  const { photos, ...leftOut } = await sortOut(picked);
  if (!accountId || queue.getState().accountId !== accountId) return 0;
  if (photos.length > 0) leaveOut(destination, leftOut);
  else {
    const count = leftOut.putAway.length;
    toast(count > 0 ? t('brought.putAway.text', { count }) : t('uploads.nothingDropped'));
    releasePicked(leftOut.putAway);
  }
  return takeBatch(photos, destination);
}

async function pickPhotos(destination: Destination): Promise<number> {
  const picked = await chooseFiles({ most: mostFor(destination), withPlaces: true });
  return picked.length > 0 ? takePicked(picked, destination) : 0;
}

/** Gives the function that opens the picker, and resolves with how many files were taken. */
export const usePhotoPicker = () => pickPhotos;
