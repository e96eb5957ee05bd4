// "Add photos" on a trail or a sub-trail.

import type { Outline, Scope } from '@travel-memory/core';
import { useOutline } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { usePhotoPicker, type Destination } from '../uploads';
import { targetIn } from './target';

/** A co-editor of one album has nothing to choose, and uploads at once. */
function destinationIn(outline: Outline, userId: string, subTrailId?: string): Destination | null {
  const target = targetIn(outline, userId, subTrailId);
  if (!target) return null;
  const [only, another] = target.subTrails.flatMap(({ albums }) => albums);
  const direct = target.mayAdd === 'nothing' && only && !another;
  return direct ? { albumId: only.id } : { draftId: outline.trail.id };
}

/** Where photos picked or dropped on this scope go, and what to do once some are taken. */
export function useFilingRoute(scope: Scope) {
  const go = useGo();
  const { id: userId } = useAccount();
  const outline = useOutline(scope).data;
  const subTrailId = scope.kind === 'subTrail' ? scope.id : undefined;
  const trailId = subTrailId ? outline?.trail.id : scope.id;
  // A trail that is known only from its card, as can happen offline, still takes photos.
  const unopened = trailId ? { draftId: trailId } : null;
  const destination = outline ? destinationIn(outline, userId, subTrailId) : unopened;
  const review = () => go.navigate('Proposal', { trailId, subTrailId });
  const onTaken = () => destination && 'draftId' in destination && review();
  return { trailId, destination, review, onTaken };
}

export function useAddPhotos(scope: Scope): () => Promise<void> {
  const pick = usePhotoPicker();
  const { destination, onTaken } = useFilingRoute(scope);
  return async () => {
    if (destination && (await pick(destination)) > 0) onTaken();
  };
}
