// What each change to a proposal does to its draft.

import { chooseCover, editPlan } from '@travel-memory/core';
import type { CameraClock, CoveredLayer, Grouping, PlanEdit } from '@travel-memory/core';
import { confirm } from '../../services/notices';
import { t } from '../../i18n';
import type { Draft, Undoable } from './draft';
import type { ShownProposal } from './useProposal';

export type Edits = ReturnType<typeof editsOf>;

export function editsOf(
  proposal: ShownProposal,
  { plan, grouping, clocks, covers, trustedCameras, leftOutIds }: Draft,
  change: (changes: Partial<Draft>) => Promise<void>,
) {
  const undoably = (changes: Undoable) =>
    change({ ...changes, undo: { plan, grouping, clocks, covers, leftOutIds } });
  const edited = (edit: PlanEdit) => ({
    plan: editPlan(proposal.plan, edit),
    grouping: proposal.grouping,
  });

  return {
    reshape: (edit: PlanEdit) => undoably(edited(edit)),
    async regroup(next: Grouping) {
      const question = {
        title: t('filing.edit.regroupTitle'),
        message: t('filing.edit.regroupMessage'),
        confirmLabel: t('filing.edit.regroup'),
      };
      if (!plan || (await confirm(question))) await undoably({ grouping: next, plan: null });
    },
    leaveOut: (ids: string[]) => undoably({ leftOutIds: [...leftOutIds, ...ids] }),
    setCover: (layer: CoveredLayer, photoId?: string) =>
      undoably({ covers: chooseCover(covers, layer, photoId) }),
    /** Earlier edits stay, and the camera's photos are filed around them by their new times. */
    setClock(camera: string, clock: CameraClock | null) {
      const photoIds = proposal.photos
        .filter((photo) => photo.camera === camera)
        .map(({ id }) => id);
      return undoably({
        clocks: clocks.filter((other) => other.camera !== camera).concat(clock ?? []),
        ...(plan && edited({ type: 'unfile', photoIds })),
      });
    },
    trust: (camera: string) => change({ trustedCameras: [...trustedCameras, camera] }),
  };
}
