// The last tap: makes the layers, hands the photos to the upload queue and opens the timeline.

import { useRoute } from '@react-navigation/native';
import { coversByPhoto, layoutOf, type FiledTrail } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { useAction } from '../../data/action';
import { refreshContent } from '../../data/cache';
import { saveLayers, type LayersRequest } from '../../data/filing';
import { useGo } from '../../navigation/routes';
import { ApiError, hasStatus } from '../../services/api';
import { trustCameras } from '../corrections';
import { settled, type Audience } from '../sharing';
import { discardItems, fileItems } from '../uploads';
import type { Attempt, Draft } from './draft';
import type { ProposalState, ShownProposal } from './useProposal';

function attemptOf(
  proposal: ShownProposal,
  draft: Draft,
  audience: Audience,
  trailId?: string,
): Attempt {
  const [clientId, subTrails] = [randomUUID(), layoutOf(proposal)];
  const { clocks } = draft;
  const request: LayersRequest = trailId
    ? { trailId, body: { clientId, subTrails }, clocks }
    : {
        body: {
          clientId,
          title: draft.title?.trim() || proposal.title,
          clocks,
          ...settled(audience),
          subTrails: subTrails.filter((subTrail) => 'title' in subTrail),
        },
      };
  const photoIds = proposal.subTrails.map(({ albums }) =>
    albums.map(({ photos }) => photos.map(({ id }) => id)),
  );
  return { request, photoIds, covers: coversByPhoto(draft.covers, proposal, !trailId) };
}

export function useFinish(state: ProposalState, subTrailId?: string) {
  const { proposal, choices, audience, items, trail } = state;
  const go = useGo();
  const { key } = useRoute();

  /** Null when no answer came. The screen then offers the one way to try again. */
  async function makeLayers(attempt: Attempt): Promise<FiledTrail | null> {
    await choices.change({ attempt });
    try {
      return await saveLayers(attempt.request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.temporary || hasStatus(error, 401)) return null;
      // After a refusal nothing was made, so the proposal can be changed again.
      await choices.change({ attempt: null });
      void refreshContent();
      throw error;
    }
  }

  async function finish() {
    const draft = choices.current();
    const attempt = draft.attempt ?? (proposal && attemptOf(proposal, draft, audience, trail?.id));
    if (!attempt) return;
    const made = await makeLayers(attempt);
    if (!made) return;
    const { trailId, albumIds } = made;

    const albums = albumIds.flat();
    const photosByAlbum = attempt.photoIds.flat();
    const filed = albums.flatMap(
      (id, index) => photosByAlbum[index]?.map((photo) => [photo, id]) ?? [],
    );
    // Refused files go along, so that the trail's upload list still gives their reasons.
    const refused = items
      .filter(({ state }) => state === 'failed')
      .map(({ id }) => [id, filed[0]?.[1]]);
    const hidden = new Set(draft.hiddenIds);
    await discardItems(draft.leftOutIds);
    await fileItems(Object.fromEntries([...refused, ...filed]), (id) => ({
      coverOf: attempt.covers?.[id],
      hidePlace: hidden.has(id) || undefined,
    }));
    await trustCameras(trailId, draft.trustedCameras);
    await choices.clear();
    void refreshContent();

    // After Back, there is no screen of this proposal to replace.
    if (!go.getState().routes.some((open) => open.key === key)) return;
    if (!attempt.request.trailId) go.replace('Trail', { id: trailId });
    else if (subTrailId) go.popTo('SubTrail', { id: subTrailId });
    else go.popTo('Trail', { id: trailId });
  }

  return useAction({ mutationFn: finish });
}
