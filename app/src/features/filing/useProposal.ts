// Everything that the proposal screen shows: the held photos, placed and arranged as last edited.

import { byDateKnown, doubtedCameras, findTrips, NEW_TRAIL } from '@travel-memory/core';
import { sum } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { toast } from '../../services/notices';
import { usePlacedPhotos } from '../../data/filing';
import { journeyQuery } from '../../data/journey';
import { outlineQuery } from '../../data/outline';
import { useRead } from '../../data/read';
import { t } from '../../i18n';
import { hasStatus, useAccount } from '../../services/api';
import { audienceOf, type Audience } from '../sharing';
import { discardItems, NEW_TRAIL_DRAFT, useQueue, useQueueLoaded } from '../uploads';
import { useFilingDraft } from './draft';
import { repeatsIn } from './held';
import { targetIn } from './target';
import { trailsOf } from './trails';

function useTarget(trailId?: string, subTrailId?: string) {
  const { id: userId } = useAccount();
  const scope = { kind: 'trail', id: trailId ?? '' } as const;
  const outline = useRead({ ...outlineQuery(scope), enabled: !!trailId });
  const journey = useRead({ ...journeyQuery(scope), enabled: !!trailId });
  const target = useMemo(() => {
    if (!trailId) return NEW_TRAIL;
    return outline.data && journey.data && targetIn(outline.data, userId, subTrailId, journey.data);
  }, [trailId, subTrailId, userId, outline.data, journey.data]);
  const gone = target === null || hasStatus(outline.error, 404);
  return { target, gone, trail: outline.data?.trail, queries: trailId ? [outline, journey] : [] };
}

/** Drops these photos from the queue, and says why. */
function useDropped(ids: string[], why: 'repeated' | 'uploaded') {
  const list = ids.join();
  useEffect(() => {
    if (!list) return;
    const dropped = list.split(',');
    toast(t(`filing.held.${why}`, { count: dropped.length }));
    void discardItems(dropped);
  }, [list, why]);
}

export function useProposal(trailId?: string, subTrailId?: string) {
  const draftId = trailId ?? NEW_TRAIL_DRAFT;
  const held = useQueue({ draftId });
  const queueLoaded = useQueueLoaded();
  const choices = useFilingDraft(draftId, held);
  const leftOut = new Set(choices.draft?.leftOutIds);
  const items = held.filter(({ id }) => !leftOut.has(id));
  // Never part of the draft: it is chosen anew each time that the proposal is opened.
  const [audience, setAudience] = useState(() => audienceOf());
  const { target, gone, trail, queries } = useTarget(trailId, subTrailId);

  const usable = items.filter(({ state }) => state !== 'failed');
  const read = usable.filter(({ state }) => state !== 'reading');
  const allRead = read.length === usable.length;
  const repeats = allRead && choices.draft ? repeatsIn(read) : [];
  useDropped(repeats, 'repeated');

  const { draft } = choices;
  const clocks = draft?.clocks;
  const settled = allRead && repeats.length === 0;
  const placed = usePlacedPhotos(read, { trailId, clocks }, !!clocks && settled && !gone);
  const uploadedIds = placed.data?.uploadedIds;
  const uploaded = uploadedIds?.size ? usable.filter(({ id }) => uploadedIds.has(id)) : [];
  useDropped(
    uploaded.map(({ id }) => id),
    'uploaded',
  );

  // The items change as each is read and resized, which is no reason to arrange them again.
  const picked = `${usable.length} ${sum(usable, ({ order }) => order)}`;
  const photos = useMemo(() => {
    const ids = new Set(usable.map(({ id }) => id));
    return placed.data?.photos.filter(({ id }) => ids.has(id)).sort(byDateKnown) ?? [];
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [placed.data, picked]);

  const found = useMemo(() => (trailId ? [] : findTrips(photos)), [trailId, photos]);
  const trails = useMemo(
    () => (draft && target && photos.length > 0 ? trailsOf(photos, found, draft, target) : []),
    [photos, found, draft, target],
  );
  const doubted = useMemo(() => doubtedCameras(photos, target?.photos), [photos, target]);
  const retiming = !!placed.data && JSON.stringify(placed.data.clocks) !== JSON.stringify(clocks);

  return {
    draftId,
    trail,
    gone,
    choices,
    audience,
    chooseAudience(chosen: Audience) {
      setAudience(chosen);
      void choices.change({ undo: null });
    },
    /** With those that are left out. */
    held,
    items,
    usable,
    readCount: read.length,
    loaded: queueLoaded && !!choices.draft,
    /** Those of every trail, in capture order. */
    photos,
    /** Empty until there is a proposal. */
    trails,
    /** How many trails the photos can be split into. Zero for a single trip. */
    tripCount: found.length,
    doubted,
    /** The proposal still shows the times from before a camera's clock was changed. */
    retiming,
    /** The proposal holds every picked photo, each at its time. */
    complete: photos.length === usable.length && settled && !retiming,
    busy: !allRead || placed.isFetching,
    failed: [placed, ...queries].find((query) => query.error && !query.isFetching),
  };
}

export type ProposalState = ReturnType<typeof useProposal>;
