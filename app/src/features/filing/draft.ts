// The choices made on an unfinished proposal, kept on the device for the account that made them.

import type {
  CameraClock,
  CoverChoices,
  DaySpan,
  Grouping,
  LayerKind,
  Plan,
} from '@travel-memory/core';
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
  /** The automatic ones that were shown. */
  proposedCovers?: Record<string, LayerKind[]>;
};

/** Each is null while it follows the photos. */
export type TrailChoices = { title: string | null; grouping: Grouping | null; plan: Plan | null };

/** For one of several trails, which is known by its days. */
export type TripChoices = TrailChoices & { days: DaySpan | null; ticked: boolean };

/** Its own title, grouping and plan are for the photos as one trail. */
export type Draft = TrailChoices & {
  /** Whether several trips stay one trail. Null until the user has said. */
  asOne: boolean | null;
  trips: TripChoices[];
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
  /** One for each trail. */
  attempts: Attempt[];
  /** The photos of the trails that were not ticked when those were sent. */
  untickedIds: string[];
  /** The queue's order of the newest photo at the last change. */
  lastOrder: number;
};

export type Undoable = Partial<
  Pick<Draft, 'grouping' | 'plan' | 'trips' | 'covers' | 'clocks' | 'leftOutIds'>
>;

/** The proposal as the photos alone give it. */
export const AS_PROPOSED = {
  title: null,
  grouping: null,
  plan: null,
  asOne: null,
  trips: [],
  covers: [],
  clocks: [],
};

const UNTOUCHED: Draft = {
  ...AS_PROPOSED,
  trustedCameras: [],
  hiddenIds: [],
  leftOutIds: [],
  undo: null,
  attempts: [],
  untickedIds: [],
  lastOrder: 0,
};

/** Earlier versions kept the audience, and had one attempt. */
type Stored = Partial<Draft> & { audience?: unknown; attempt?: Attempt | null };

function withoutAudience(attempt: Attempt): Attempt {
  if (attempt.request.trailId !== undefined) return attempt;
  const body = { ...attempt.request.body, visibility: undefined, allowedUserIds: undefined };
  return { ...attempt, request: { body } };
}

/** As it is stored and read: with no audience, so a request repeated after a restart is private. */
function storable({ audience: _, attempt, ...stored }: Stored = {}): Draft {
  const attempts = attempt ? [attempt] : (stored.attempts ?? []);
  return { ...UNTOUCHED, ...stored, undo: null, attempts: attempts.map(withoutAudience) };
}

const useDrafts = createDraftMemory<Draft>();

const nameOf = (draftId: string) => `filing:${draftId}`;

function clear(name: string) {
  useDrafts.setState({ [name]: UNTOUCHED });
  return clearDraft(name);
}

/** Drops a draft, after `takeBack` has had the requests that got no answer. */
export async function abandonDraft(draftId: string, takeBack: (attempts: Attempt[]) => unknown) {
  const name = nameOf(draftId);
  const draft = useDrafts.getState()[name] ?? storable(await loadDraft<Stored>(name));
  await takeBack(draft.attempts);
  await clear(name);
}

/** `items` are the photos held for this draft. It is undefined until it has been read. */
export function useFilingDraft(draftId: string, items: QueueItem[]) {
  const name = nameOf(draftId);
  const [changedHere, setChangedHere] = useState(false);
  const lastOrder = items.at(-1)?.order ?? 0;

  // Choices made for photos that have all gone since must not meet new ones.
  const inForce = (draft?: Draft) =>
    draft && (draft.lastOrder >= (items[0]?.order ?? Infinity) ? draft : UNTOUCHED);

  useEffect(() => {
    const keep = (stored?: Stored) =>
      useDrafts.setState((all) => ({ [name]: storable(stored), ...all }));
    loadDraft<Stored>(name).then(keep, () => keep());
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
    clear: () => clear(name),
  };
}
