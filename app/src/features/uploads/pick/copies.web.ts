// A browser's picker makes no copies.

import { limits } from '@travel-memory/core';
import { sum } from 'd3-array';
import type { PickedFile } from './types';

/** The queue must copy every byte itself, and reading would wait for that. */
export const areQuickToKeep = (files: PickedFile[]): boolean =>
  files.length <= limits.photosPerBatch && sum(files, ({ bytes }) => bytes) <= 2 * limits.fileBytes;

export const releasePicked = (_files: PickedFile[]): void => {};

export const clearPickedCopies = (): void => {};
