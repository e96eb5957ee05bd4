// The choices made on an unfinished proposal, kept on the device for the account that made them.

import type { CameraClock, CoverChoices, Grouping, LayerKind, Plan } from '@travel-memory/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { LayersRequest } from '../../data/filing';
import { onSignOut, useAccount } from '../../services/api';
import { clearDraft, loadDraft, saveDraft } from '../../services/drafts';
import type { Audience } from '../sharing';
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
  /** What the last edit replaced. */
  undo: Undoable | null;
  audience: Audience;
  attempt: Attempt | null;
  /** The queue's order of the newest photo at the last change. */
  lastOrder: number;
};

export type Undoable = Partial<Pick<Draft, 'grouping' | 'plan' | 'covers' | 'clocks'>>;

const UNTOUCHED: Draft = {
  title: null,
  grouping: null,
  plan: null,
  covers: [],
  clocks: [],
  trustedCameras: [],
  undo: null,
  audience: { visibility: 'private', allowedUserIds: [] },
  attempt: null,
  lastOrder: 0,
};

const useDrafts = create<Record<string, Draft>>(() => ({}));

onSignOut({ wipe: async () => useDrafts.setState({}, true) });

/** `items` are the photos held for this draft. It is undefined until it has been read. */
export function useFilingDraft(draftId: string, items: QueueItem[]) {
  const name = `filing:${draftId}`;
  const key = `${useAccount().id}:${name}`;

  // Choices made for photos that have all gone since, such as "public", must not meet new ones.
  const inForce = (draft?: Draft) =>
    draft && (draft.lastOrder >= (items[0]?.order ?? Infinity) ? draft : UNTOUCHED);

  useEffect(() => {
    // A draft from an earlier version lacks the newer choices.
    const keep = (stored?: Partial<Draft>) =>
      useDrafts.setState((all) => ({ [key]: { ...UNTOUCHED, ...stored }, ...all }));
    loadDraft<Draft>(name).then(keep, () => keep());
  }, [key, name]);

  const current = () => inForce(useDrafts.getState()[key]) ?? UNTOUCHED;
  return {
    draft: inForce(useDrafts((all) => all[key])),
    current,
    change(changes: Partial<Draft>) {
      const next = { ...current(), ...changes, lastOrder: items.at(-1)?.order ?? 0 };
      useDrafts.setState({ [key]: next });
      return saveDraft(name, next);
    },
    clear() {
      useDrafts.setState({ [key]: UNTOUCHED });
      return clearDraft(name);
    },
  };
}
