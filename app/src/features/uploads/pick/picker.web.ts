// Picking in the browser.

import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickedFiles } from './browserFile';
import type { PickOptions, PickResult } from './types';

/** Some systems do not count these among `image/*`. */
const IMAGES = 'image/*,.heic,.heif,.hif,.avif';
const SIDECARS = '.json,.xmp';

const fileInputOf = ({ target }: Event) =>
  target instanceof HTMLInputElement && target.type === 'file' ? target : null;

/**
 * The library would load every image on the main thread, and refuse the whole batch over one file
 * with an unknown type. So the files are taken from its input first, and it sees a cancel.
 */
export async function pickFiles({ most }: PickOptions): Promise<PickResult> {
  const multiple = most > 1;
  let files: File[] = [];
  const done = new AbortController();
  const early = { capture: true, signal: done.signal };

  const accept = multiple ? `${IMAGES},${SIDECARS}` : IMAGES;
  const widen = (event: Event) => fileInputOf(event)?.setAttribute('accept', accept);
  const take = (event: Event) => {
    const input = fileInputOf(event);
    if (!input) return;
    files = Array.from(input.files ?? []);
    input.value = '';
  };
  document.addEventListener('click', widen, early);
  document.addEventListener('change', take, early);

  await launchImageLibraryAsync({ allowsMultipleSelection: multiple }).finally(() => done.abort());
  return { files: await pickedFiles(files) };
}
