// The choices made on an unfinished proposal, kept on the device for the account that made them.

import type { CameraClock, CoverChoices, Grouping, LayerKind, Plan } from '@travel-memory/core';
import { useEffect, useState } from 'react';
import { differing, isEmpty } from '../../components/forms/changes';
import type { LayersRequest } from '../../data/filing';
import { clearDraft, createDraftMemory, loadDraft, saveDraft } from '../../services/drafts';
import type { QueueItem } from '../uploads';

/** A request whose answer has not come. It is repeated as it is, so that it takes effect once. */
export type Attempt = {
  request: LayersRequest;
  photoIds: string[][][];
  covers?: Record<string, LayerKind[]>;
};

export type Draft = {
  /** Null while it follows the photos, like `grouping` and `plan`. */
  title: string | null;
  grouping: Grouping | null;
  plan: Plan | null;
  covers: CoverChoices;
  clocks: CameraClock[];
  /** Cameras that the user is not to be asked about again. */
  trustedCameras: string[];
  /** Photos whose exact place is not to be shown. */
  hiddenIds: string[];
  /** These stay in the queue until the proposal is closed, so that Undo can bring them back. */
  leftOutIds: string[];
  /** What the last change replaced, if it can be undone. */
  undo: Undoable | null;
  attempt: Attempt | null;
  /** The queue's order of the newest photo at the last change. */
  lastOrder: number;
};

export type Undoable = Partial<
  Pick<Draft, 'grouping' | 'plan' | 'covers' | 'clocks' | 'leftOutIds'>
>;

/** The proposal as the photos alone give it. */
export const AS_PROPOSED = { title: null, grouping: null, plan: null, covers: [], clocks: [] };

const UNTOUCHED: Draft = {
  ...AS_PROPOSED,
  trustedCameras: [],
  hiddenIds: [],
  leftOutIds: [],
  undo: null,
  attempt: null,
  lastOrder: 0,
};

/** As it is stored and read: with no audience, so a request repeated after a restart is private. */
function storable({ audience: _, ...draft }: Draft & { audience?: unknown }): Draft {
  const { attempt } = draft;
  if (!attempt || attempt.request.trailId !== undefined) return { ...draft, undo: null };
  const body = { ...attempt.request.body, visibility: undefined, allowedUserIds: undefined };
  return { ...draft, undo: null, attempt: { ...attempt, request: { body } } };
}

const useDrafts = createDraftMemory<Draft>();

/** `items` are the photos held for this draft. It is undefined until it has been read. */
export function useFilingDraft(draftId: string, items: QueueItem[]) {
  const name = `filing:${draftId}`;
  const [changedHere, setChangedHere] = useState(false);
  const lastOrder = items.at(-1)?.order ?? 0;

  // Choices made for photos that have all gone since must not meet new ones.
  const inForce = (draft?: Draft) =>
    draft && (draft.lastOrder >= (items[0]?.order ?? Infinity) ? draft : UNTOUCHED);

  useEffect(() => {
    // A draft from an earlier version lacks the newer choices.
    const keep = (stored?: Partial<Draft>) =>
      useDrafts.setState((all) => ({ [name]: storable({ ...UNTOUCHED, ...stored }), ...all }));
    loadDraft<Draft>(name).then(keep, () => keep());
  }, [name]);

  const draft = inForce(useDrafts((all) => all[name]));
  const current = () => inForce(useDrafts.getState()[name]) ?? UNTOUCHED;
  return {
    draft,
    current,
    /** It shows changes from an earlier visit, and none from this one. */
    restored: !changedHere && !!draft && !isEmpty(differing(AS_PROPOSED, draft)),
    /** Undo is for the last step alone: not once photos have been picked after it. */
    undo: draft && draft.lastOrder >= lastOrder ? draft.undo : null,
    /** Takes away the offer of Undo, unless it brings its own. */
    change(changes: Partial<Draft>) {
      const next = { ...current(), undo: null, ...changes, lastOrder };
      setChangedHere(true);
      useDrafts.setState({ [name]: next });
      return saveDraft(name, storable(next));
    },
    clear() {
      useDrafts.setState({ [name]: UNTOUCHED });
      return clearDraft(name);
    },
  };
}
