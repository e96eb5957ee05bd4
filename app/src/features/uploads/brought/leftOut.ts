// Photos that were picked and left out, kept at hand for as long as they can still be added.

import { create } from 'zustand';
import { releasePicked } from '../pick/copies';
import type { PickedFile } from '../pick/types';
import { draftOf, type Destination, type QueueItem } from '../queue/item';
import { queue } from '../queue/state';
import type { LeftOut } from './sortOut';

export type Left = { why: keyof LeftOut; destination: Destination; files: PickedFile[] };

export const useLeftOut = create(() => ({ all: [] as Left[] }));

export function leaveOut(destination: Destination, leftOut: LeftOut): void {
  const more = (['originals', 'putAway'] as const)
    .map((why) => ({ why, destination, files: leftOut[why] }))
    .filter(({ files }) => files.length > 0);
  useLeftOut.setState(({ all }) => ({ all: [...all, ...more] }));
}

export function withdraw(offers: Left[]): void {
  useLeftOut.setState(({ all }) => ({ all: all.filter((offer) => !offers.includes(offer)) }));
}

export function giveUp(offers: Left[]): void {
  withdraw(offers);
  releasePicked(offers.flatMap(({ files }) => files));
}

// An offer ends with its proposal, and at sign-out.
queue.subscribe((now, before) => {
  const ended = useLeftOut.getState().all.filter((offer) => {
    const draftId = draftOf(offer);
    const isHeld = (item: QueueItem) => draftOf(item) === draftId;
    return !now.accountId || (draftId && !now.items.some(isHeld) && before.items.some(isHeld));
  });
  if (ended.length > 0) giveUp(ended);
});
