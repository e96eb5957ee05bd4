// "Add photos" on a trail or a sub-trail.

import type { Scope } from '@travel-memory/core';
import { useOutline } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { useAccount } from '../../services/api';
import { usePhotoPicker, type Destination } from '../uploads';
import { targetIn } from './target';

/** Where photos picked or dropped on this scope go, and what to do once some are taken. */
export function useFilingRoute(scope: Scope) {
  const go = useGo();
  const { id: userId } = useAccount();
  const outline = useOutline(scope).data;
  const subTrailId = scope.kind === 'subTrail' ? scope.id : undefined;
  const trailId = outline?.trail.id;
  const target = outline && targetIn(outline, userId, subTrailId);
  const review = () => go.navigate('Proposal', { trailId, subTrailId });

  const [only, another] = target?.subTrails.flatMap(({ albums }) => albums) ?? [];
  const direct = target?.mayAdd === 'nothing' && only && !another;
  const destination: Destination | null =
    target && trailId ? (direct ? { albumId: only.id } : { draftId: trailId }) : null;
  return { trailId, destination, review, onTaken: () => !direct && review() };
}

/** Gives the press handler. A co-editor of one album has nothing to choose, and uploads at once. */
export function useAddPhotos(scope: Scope): () => Promise<void> {
  const pick = usePhotoPicker();
  const { destination, onTaken } = useFilingRoute(scope);
  return async () => {
    if (destination && (await pick(destination)) > 0) onTaken();
  };
}
