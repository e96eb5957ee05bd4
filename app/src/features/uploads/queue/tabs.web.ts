// Several tabs share one stored queue. They tell each other of changes, and lock what they work on.

import type { Update } from './update';

const channel = new BroadcastChannel('travel-memory-uploads');

export const tellOtherTabs = (update: Update): void => channel.postMessage(update);

export function hearOtherTabs(listener: (update: Update) => void): void {
  channel.onmessage = ({ data }: MessageEvent<Update>) => listener(data);
}

/** False, with the work not done, while another tab has the item. A closed tab's locks lapse. */
export const exclusively = (id: string, work: () => Promise<void>): Promise<boolean> =>
  navigator.locks.request(`upload ${id}`, { ifAvailable: true }, async (lock) => {
    if (lock) await work();
    return lock !== null;
  });

/** Does the work once no tab is doing any of this name. */
export const whenFree = (name: string, work: () => Promise<void>): Promise<void> =>
  navigator.locks.request(`upload ${name}`, work).then(() => undefined);

/** Has the browser ask before the page is left while picked files are still being copied. */
export async function whileCopying(pickId: string, work: () => Promise<void>): Promise<void> {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  // Otherwise a browser that is short of space may clear the queue.
  void navigator.storage.persist();
  // The work does not wait for the lock, which nobody else can know of yet.
  const copied = work().finally(() => window.removeEventListener('beforeunload', ask));
  await whenFree(pickId, () => copied);
}
