// Has the screens fetch their photos again as uploads arrive, though not after each one.

import { refreshContent } from '../../../data/cache';
import { isUnderWay } from './item';
import { applyUpdate, queue } from './state';

const REFRESH_MS = 2_000;
let refresh: ReturnType<typeof setTimeout> | undefined;
let refreshing = false;

const unlisted = () => queue.getState().items.filter((each) => each.photoId && !each.listed);

async function refreshNow(): Promise<void> {
  const arrived = unlisted();
  refreshing = true;
  await refreshContent();
  refreshing = false;
  refresh = undefined;
  applyUpdate({ changed: arrived.map(({ id }) => [id, { listed: true }]) });
}

/** Called on every change to the queue, also one that was made in another tab. */
export function refreshForArrivals(): void {
  if (refreshing || unlisted().length === 0) return;
  if (queue.getState().items.some((item) => isUnderWay(item) && !item.photoId)) {
    refresh ??= setTimeout(refreshNow, REFRESH_MS);
  } else {
    clearTimeout(refresh);
    void refreshNow();
  }
}
