// Notes that are being written or wait to be posted, in all of the user's trails.

import type { Note } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { t } from '../../i18n';
import { onSignOut, signedInUserId, useSession } from '../../services/api';
import { createDraftMemory, loadDraft, saveDraft } from '../../services/drafts';

export type NoteDraft = Pick<Note, 'trailId' | 'title' | 'text' | 'utcOffsetMinutes'> & {
  /** The saved note's id, if it rewords one. */
  id: string;
  /** For the note that it becomes, if it cannot reword one. */
  clientId: string;
  takenAt: number;
  /** Without one, the note gets an album when it is posted: in this sub-trail, if one is named. */
  albumId?: string;
  subTrailId?: string;
  /** Set when it rewords a saved note: the revision that it began from. */
  revision?: number;
};

type Drafts = Record<string, NoteDraft | undefined>;

const NAME = 'notes';
export const useNoteDrafts = createDraftMemory<NoteDraft>();
const inTurn = pLimit(1);

/** Undefined drops it. What is stored is read again first, since another tab may have added to it. */
export function setDraft(id: string, draft: NoteDraft | undefined) {
  useNoteDrafts.setState({ [id]: draft });
  const userId = signedInUserId(useSession.getState());
  const isSameUser = () => !!userId && userId === signedInUserId(useSession.getState());
  return inTurn(async () => {
    const stored = isSameUser() ? await loadDraft<Drafts>(NAME) : undefined;
    if (isSameUser()) await saveDraft(NAME, { ...stored, [id]: draft });
  });
}

export const draftOf = (note: Note): NoteDraft => {
  const { id, trailId, albumId, title, text, utcOffsetMinutes, revision } = note;
  const takenAt = Date.parse(note.takenAt);
  return {
    id,
    clientId: randomUUID(),
    trailId,
    albumId,
    title,
    text,
    takenAt,
    utcOffsetMinutes,
    revision,
  };
};

export const draftsIn = (drafts: Drafts) => Object.values(drafts).flatMap((draft) => draft ?? []);

useSession.subscribe((now, before) => {
  const comer = signedInUserId(now);
  if (!comer || comer === signedInUserId(before)) return;
  void loadDraft<Drafts>(NAME).then((stored) => {
    if (comer === signedInUserId(useSession.getState()))
      useNoteDrafts.setState((typed) => ({ ...stored, ...typed }));
  });
});

onSignOut({
  warning() {
    const count = draftsIn(useNoteDrafts.getState()).length;
    return count > 0 ? t('notes.signOutWarning', { count }) : undefined;
  },
  wipe: () => inTurn.clearQueue(),
});
