// What each change to a proposal does to its draft.

import { chooseCover, editPlan } from '@travel-memory/core';
import type {
  CameraClock,
  CoveredLayer,
  Grouping,
  Plan,
  PlanEdit,
  ProposalPhoto,
} from '@travel-memory/core';
import { confirm } from '../../services/notices';
import { t } from '../../i18n';
import type { Draft, Undoable } from './draft';
import { choosing, type ShownTrail } from './trails';

export type Edits = ReturnType<typeof editsOf>;

/** `photos` are those of every trail. */
export function editsOf(
  photos: ProposalPhoto[],
  draft: Draft,
  change: (changes: Partial<Draft>) => Promise<void>,
) {
  const { plan, grouping, trips, clocks, covers, trustedCameras, leftOutIds } = draft;
  const undoably = (changes: Undoable) =>
    change({ ...changes, undo: { plan, grouping, trips, clocks, covers, leftOutIds } });

  return {
    reshape(trail: ShownTrail, edit: PlanEdit) {
      const { proposal } = trail;
      const edited = { plan: editPlan(proposal.plan, edit), grouping: proposal.grouping };
      return undoably(choosing(draft, trail, edited));
    },
    async regroup(trail: ShownTrail, next: Grouping) {
      const question = {
        title: t('filing.edit.regroupTitle'),
        message: t('filing.edit.regroupMessage'),
        confirmLabel: t('filing.edit.regroup'),
      };
      if (!(trail.trip ?? draft).plan || (await confirm(question)))
        await undoably(choosing(draft, trail, { grouping: next, plan: null }));
    },
    renameTrip: (trail: ShownTrail, title: string) =>
      undoably(choosing(draft, trail, { title: title.trim() || null })),
    tick: (trail: ShownTrail, ticked: boolean) => change(choosing(draft, trail, { ticked })),
    keepAsOne: (asOne: boolean) => change({ asOne }),
    leaveOut: (ids: string[]) => undoably({ leftOutIds: [...leftOutIds, ...ids] }),
    setCover: (layer: CoveredLayer, photoId?: string) =>
      undoably({ covers: chooseCover(covers, layer, photoId) }),
    /** Earlier edits stay, and the camera's photos are filed around them by their new times. */
    setClock(camera: string, clock: CameraClock | null) {
      const photoIds = photos.filter((photo) => photo.camera === camera).map(({ id }) => id);
      const unfiled = (kept: Plan | null) => kept && editPlan(kept, { type: 'unfile', photoIds });
      return undoably({
        clocks: clocks.filter((other) => other.camera !== camera).concat(clock ?? []),
        plan: unfiled(plan),
        trips: trips.map((trip) => ({ ...trip, plan: unfiled(trip.plan) })),
      });
    },
    trust: (camera: string) => change({ trustedCameras: [...trustedCameras, camera] }),
  };
}
