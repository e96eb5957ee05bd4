// The last tap: makes the layers, hands the photos to the upload queue and opens what was made.

import { useRoute } from '@react-navigation/native';
import type { FiledTrail } from '@travel-memory/core';
import { useAction } from '../../data/action';
import { refreshContent } from '../../data/cache';
import { saveLayers } from '../../data/filing';
import { useGo } from '../../navigation/routes';
import { ApiError, hasStatus, useAccount } from '../../services/api';
import { trustCameras } from '../corrections';
import { discardItems, fileItems } from '../uploads';
import { attemptOf, takeBack } from './attempts';
import type { Attempt } from './draft';
import { isTicked } from './trails';
import type { ProposalState } from './useProposal';

type Made = Attempt & FiledTrail;

export function useFinish(state: ProposalState, subTrailId?: string) {
  const { trails, choices, audience, items, trail } = state;
  const { id: userId } = useAccount();
  const go = useGo();
  const { key } = useRoute();

  /** Noted before anything is sent, so that it is repeated as it is. */
  function begin() {
    const draft = choices.current();
    return choices.change({
      attempts: trails.filter(isTicked).map((one) => attemptOf(one, draft, audience, trail?.id)),
      untickedIds: trails
        .filter((one) => !isTicked(one))
        .flatMap(({ proposal }) => proposal.photos.map(({ id }) => id)),
    });
  }

  /** All or none. Empty when an answer did not come: the screen then offers the one way to try again. */
  async function makeLayers(attempts: Attempt[]): Promise<Made[]> {
    const made: Made[] = [];
    try {
      for (const attempt of attempts)
        made.push({ ...attempt, ...(await saveLayers(attempt.request)) });
      return made;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.temporary || hasStatus(error, 401)) return [];
      // After a refusal nothing is left made, so the proposal can be changed again.
      await takeBack(made);
      await choices.change({ attempts: [], untickedIds: [] });
      void refreshContent();
      throw error;
    }
  }

  async function upload(made: Made, refusedIds: string[]) {
    const { trailId, albumIds, photoIds, covers, proposedCovers } = made;
    const { hiddenIds, trustedCameras } = choices.current();
    const hidden = new Set(hiddenIds);
    const photosByAlbum = photoIds.flat();
    const filed = albumIds
      .flat()
      .flatMap((id, index) => photosByAlbum[index]?.map((photo) => [photo, id]) ?? []);
    const refused = refusedIds.map((id) => [id, filed[0]?.[1]]);
    await fileItems(
      Object.fromEntries([...refused, ...filed]),
      (id) => ({
        coverOf: covers?.[id],
        proposedCoverOf: proposedCovers?.[id],
        hidePlace: hidden.has(id) || undefined,
      }),
      trailId,
    );
    await trustCameras(trailId, trustedCameras);
  }

  async function finish() {
    if (choices.current().attempts.length === 0) await begin();
    const { attempts, leftOutIds, untickedIds } = choices.current();
    const made = await makeLayers(attempts);
    const [first, another] = made;
    if (!first) return;

    // Refused files go along, so that the trail's upload list still gives their reasons.
    const refusedIds = items.filter(({ state }) => state === 'failed').map(({ id }) => id);
    await discardItems([...leftOutIds, ...untickedIds]);
    await Promise.all(made.map((one) => upload(one, one === first ? refusedIds : [])));
    await choices.clear();
    void refreshContent();

    // After Back, there is no screen of this proposal to replace.
    if (!go.getState().routes.some((open) => open.key === key)) return;
    if (another) go.replace('Profile', { id: userId });
    else if (!first.request.trailId) go.replace('Trail', { id: first.trailId });
    else if (subTrailId) go.popTo('SubTrail', { id: subTrailId });
    else go.popTo('Trail', { id: first.trailId });
  }

  return useAction({ mutationFn: finish });
}
