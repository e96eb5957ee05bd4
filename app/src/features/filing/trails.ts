// The one or several trails that the picked photos are proposed as, each as it was last edited.

import { arrangePhotos, describePlan, isSameTrip } from '@travel-memory/core';
import type { FilingTarget, FoundTrip, ProposalPhoto } from '@travel-memory/core';
import type { Draft, TrailChoices, TripChoices } from './draft';
import { vocabulary } from './words';

const UNTOUCHED = { title: null, grouping: null, plan: null, ticked: true };

function arrange({ photos, kind }: Part, { grouping, plan }: TrailChoices, target: FilingTarget) {
  const arranged = arrangePhotos(photos, { grouping, kept: plan, target, words: vocabulary });
  const described = describePlan(photos, { ...arranged, kind }, vocabulary, target);
  return { ...arranged, ...described, target, photos, kind };
}

type Part = Pick<FoundTrip, 'kind' | 'photos'>;
type Arranged = ReturnType<typeof arrange>;

/** Ticking or naming one trail must not arrange thousands of photos again. */
const lastArranged = new WeakMap<ProposalPhoto[], { choices: TrailChoices; result: Arranged }>();

function arranged(part: Part, choices: TrailChoices, target: FilingTarget): Arranged {
  const last = lastArranged.get(part.photos);
  const same = last?.choices.grouping === choices.grouping && last.choices.plan === choices.plan;
  if (same && last.result.target === target) return last.result;
  const result = arrange(part, choices, target);
  lastArranged.set(part.photos, { choices, result });
  return result;
}

export type ShownProposal = Arranged;

export type ShownTrail = {
  proposal: ShownProposal;
  /** As it will be saved. */
  title: string;
  /** Set when it is one of several. */
  trip?: TripChoices;
};

/** A title or a layout that was made for one trail keeps it one, until the user says otherwise. */
export const staysOne = ({ asOne, title, plan }: Draft) => asOne ?? (!!title || !!plan);

export function trailsOf(
  photos: ProposalPhoto[],
  found: FoundTrip[],
  draft: Draft,
  target: FilingTarget,
): ShownTrail[] {
  function shown(part: Part, choices: TrailChoices, trip?: TripChoices) {
    const proposal = arranged(part, choices, target);
    return { proposal, title: choices.title?.trim() || proposal.title, trip };
  }
  if (found.length === 0 || staysOne(draft)) return [shown({ kind: 'trip', photos }, draft)];
  return found.map((part) => {
    const chosen = draft.trips.find(({ days }) => isSameTrip(days, part.days));
    const trip = { ...UNTOUCHED, ...chosen, days: part.days };
    return shown(part, trip, trip);
  });
}

export const isTicked = ({ trip }: ShownTrail) => trip?.ticked ?? true;

/** The days at home are never shared along with the trips. */
export const isShared = (trail: ShownTrail) => isTicked(trail) && trail.proposal.kind !== 'home';

/** The change to a draft that sets these choices for one of its trails. */
export function choosing(draft: Draft, { trip }: ShownTrail, changes: Partial<TripChoices>) {
  if (!trip) return changes;
  const others = draft.trips.filter(({ days }) => !isSameTrip(days, trip.days));
  return { trips: [...others, { ...trip, ...changes }] };
}
