// Photos that the upload queue holds until they are filed, by the draft that they belong to.

import { groups } from 'd3-array';
import type { Routes } from '../../navigation/routes';
import { draftOf, NEW_TRAIL_DRAFT, useQueue, type QueueItem } from '../uploads';

export function useHeldPhotos(): [draftId: string, items: QueueItem[]][] {
  return groups(useQueue().filter(draftOf), (item) => draftOf(item) ?? '');
}

export const proposalParams = (draftId: string): Routes['Proposal'] =>
  draftId === NEW_TRAIL_DRAFT ? undefined : { trailId: draftId };

/** The later copies of any original that was picked more than once. */
export function repeatsIn(items: QueueItem[]): string[] {
  const seen = new Set<string>();
  return items.flatMap(({ id, meta: { sha256 } }) => {
    if (!sha256) return [];
    return seen.has(sha256) ? id : (seen.add(sha256), []);
  });
}
