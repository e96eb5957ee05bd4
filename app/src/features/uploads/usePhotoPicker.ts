// From a press on "Add photos", or a drop on the page, to items in the queue.

import { limits } from '@travel-memory/core';
import { confirm, toast } from '../../components/notices';
import { t } from '../../i18n';
import { explainDenial } from './AccessExplainer';
import { pickFiles } from './pick/picker';
import type { PickedFile, PickOptions } from './pick/types';
import { addFiles } from './queue/add';
import type { Destination } from './queue/item';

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

async function offerTheRest(rest: PickedFile[], destination: Destination): Promise<void> {
  const max = limits.photosPerBatch;
  const wanted = await confirm({
    title: t('uploads.batch.title', { max }),
    message: t('uploads.batch.message', { max, count: rest.length }),
    confirmLabel: t('uploads.batch.add', { count: Math.min(max, rest.length) }),
    cancelLabel: t('uploads.batch.leave'),
  });
  if (wanted) takeBatch(rest, destination);
}

/** Returns how many files were taken at once. */
export function takeBatch(files: PickedFile[], destination: Destination): number {
  // Cameras number their files, which is all that orders a burst without sub-seconds.
  const { compare } = new Intl.Collator('en', { numeric: true });
  const rest = [...files].sort((a, b) => compare(a.name, b.name));
  const batch = rest.splice(0, limits.photosPerBatch);
  if (batch.length > 0) void addFiles(batch, destination);
  if (rest.length > 0) void offerTheRest(rest, destination);
  return batch.length;
}

const pickPhotos = async (destination: Destination): Promise<number> =>
  takeBatch(await chooseFiles({ multiple: true, withPlaces: true }), destination);

/** Gives the function that opens the picker, and resolves with how many files were taken. */
export const usePhotoPicker = () => pickPhotos;
