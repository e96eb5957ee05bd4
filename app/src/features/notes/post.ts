// Posts a draft. Whatever has happened to its note or album meanwhile, no text is lost.

import { formatClock, mayAddPhotos, shownClock, type Outline } from '@travel-memory/core';
import { useAction } from '../../data/action';
import { saveLayers } from '../../data/filing';
import { createNote, editNote } from '../../data/notes';
import { t } from '../../i18n';
import { currentAccount, hasStatus } from '../../services/api';
import { formatDay } from '../../services/format';
import { toast } from '../../services/notices';
import { setDraft, useNoteDrafts, type NoteDraft } from './drafts';

/** Its own album if that is still open to the user, else another, else a new one. */
async function albumFor(draft: NoteDraft, { trail, subTrails, albums }: Outline) {
  const open = albums.filter((album) => mayAddPhotos(currentAccount().id, trail, [album]));
  const parent = subTrails.find(({ id }) => id === draft.subTrailId);
  const album =
    open.find(({ id }) => id === draft.albumId) ??
    open.findLast(({ subTrailId }) => !parent || subTrailId === parent.id);
  if (album) return album.id;

  const inside = [{ title: formatDay(draft.takenAt, draft.utcOffsetMinutes) }];
  const saved = parent ?? subTrails.at(-1);
  const subTrail = saved
    ? { id: saved.id, albums: inside }
    : { title: trail.title, albums: inside };
  const body = { clientId: draft.clientId, subTrails: [subTrail] };
  return (await saveLayers({ trailId: trail.id, body })).albumIds[0]?.[0] ?? '';
}

async function postAsNew(draft: NoteDraft, outline: Outline) {
  const words = { title: draft.title.trim(), text: draft.text.trim() };
  const note = await createNote(await albumFor(draft, outline), {
    ...words,
    clientId: draft.clientId,
    localTime: formatClock(shownClock(draft)),
    offsetMinutes: draft.utcOffsetMinutes,
  });
  // An earlier try arrived, and more was typed after its answer was lost.
  if (note.title !== words.title || note.text !== words.text)
    await reword({ ...draft, id: note.id, revision: 0, clientId: note.id }, outline);
}

async function reword(draft: NoteDraft, outline: Outline) {
  const { id, title, text, revision } = draft;
  try {
    await editNote(id, { title, text, revision });
  } catch (error) {
    const changed = hasStatus(error, 409);
    if (!changed && !hasStatus(error, 404)) throw error;
    await postAsNew(draft, outline);
    toast(t(changed ? 'notes.keptBoth' : 'notes.postedAgain'));
  }
}

export const usePost = (outline: Outline) =>
  useAction({
    async mutationFn(id: string) {
      const draft = useNoteDrafts.getState()[id];
      if (!draft) return;
      await (draft.revision === undefined ? postAsNew(draft, outline) : reword(draft, outline));
      // What was typed in the meantime has not been posted.
      if (useNoteDrafts.getState()[id] === draft) await setDraft(id, undefined);
    },
  });
