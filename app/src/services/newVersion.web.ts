// An upgraded server no longer has the parts that an open page loads late. The new page has its own.

import { MINUTE } from '@travel-memory/core';
import { isOnline } from './api';

const RELOADED_AT = 'reloadedAt';

/** Once, so that a part that is really missing ends in the error screen. */
export function reloadIfOutdated(error: unknown): void {
  if (!(error instanceof Error) || error.name !== 'AsyncRequireError' || !isOnline()) return;
  if (Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < MINUTE) return;
  sessionStorage.setItem(RELOADED_AT, String(Date.now()));
  location.reload();
}
