// A browser's picker makes no copies.

import type { PickedFile } from './types';

export const releasePicked = (_files: PickedFile[]): void => {};

export const clearPickedCopies = (): void => {};
