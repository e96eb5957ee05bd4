// The requests that make a proposal's trails or layers, and taking them back.

import { automaticCoversByPhoto, coversByPhoto, layoutOf } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import type { LayersRequest } from '../../data/filing';
import { cancelLayers, cancelRequests } from '../../services/cancellations';
import { audienceOf, settled, type Audience } from '../sharing';
import { useScores } from '../uploads';
import type { Attempt, Draft } from './draft';
import { isShared, type ShownTrail } from './trails';

export function attemptOf(
  trail: ShownTrail,
  draft: Draft,
  audience: Audience,
  trailId?: string,
): Attempt {
  const { proposal, title } = trail;
  const [clientId, subTrails] = [randomUUID(), layoutOf(proposal)];
  const cameras = new Set(proposal.photos.map(({ camera }) => camera));
  const clocks = draft.clocks.filter(({ camera }) => cameras.has(camera));
  const request: LayersRequest = trailId
    ? { trailId, body: { clientId, subTrails }, clocks }
    : {
        body: {
          clientId,
          title,
          clocks,
          ...settled(isShared(trail) ? audience : audienceOf()),
          subTrails: subTrails.filter((subTrail) => 'title' in subTrail),
        },
      };
  const photoIds = proposal.subTrails.map(({ albums }) =>
    albums.map(({ photos }) => photos.map(({ id }) => id)),
  );
  return {
    request,
    photoIds,
    covers: coversByPhoto(draft.covers, proposal, !trailId),
    proposedCovers: automaticCoversByPhoto(useScores.getState(), proposal, !trailId),
  };
}

export async function takeBack(attempts: Attempt[]) {
  const requests = attempts.map(({ request }) => request);
  await cancelRequests(requests.flatMap(({ trailId, body }) => (trailId ? [] : body.clientId)));
  for (const request of requests)
    if (request.trailId !== undefined) await cancelLayers(request.trailId, request.body);
}
