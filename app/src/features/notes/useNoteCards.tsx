// A layer's notes and the user's drafts, as entries for its timeline.

import type { Note, Outline, Scope } from '@travel-memory/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import type { MenuItem } from '../../components/controls/PopupMenu';
import { albumsIn } from '../../data/journey';
import { useNotes } from '../../data/notes';
import { useAccount } from '../../services/api';
import type { TimelineInsert } from '../timeline';
import { DraftCard } from './DraftCard';
import { draftsIn, useNoteDrafts } from './drafts';
import { NoteCard } from './NoteCard';
import { useNoteMenu } from './useNoteMenu';

type SavedProps = {
  note: Note;
  outline: Outline;
  menuOf: (note: Note, outline: Outline) => MenuItem[];
};

function SavedCard({ note, outline, menuOf }: SavedProps) {
  const { people } = outline;
  const author = people.length > 1 ? people.find(({ id }) => id === note.authorId) : undefined;
  return <NoteCard note={note} author={author} menu={menuOf(note, outline)} />;
}

export function useNoteCards(trailId: string, scope: Scope, outline: Outline | undefined) {
  const userId = useAccount().id;
  const { data: notes, isLoading } = useNotes(trailId);
  const { menuOf, sheets } = useNoteMenu(outline);
  // Behind the editor, the story is not laid out again for each keystroke.
  const inFront = useIsFocused();
  const drafts = useNoteDrafts(
    useShallow((all) => draftsIn(all).filter((draft) => inFront && draft.trailId === trailId)),
  );

  const inserts = useMemo((): TimelineInsert[] => {
    if (!outline) return [];
    const albumIds = new Set(albumsIn(outline, scope).map(({ id }) => id));
    const reworded = new Set(drafts.map(({ id }) => id));
    const saved = (notes ?? [])
      .filter(({ id, albumId }) => albumIds.has(albumId) && !reworded.has(id))
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
      .map((note) => ({
        ...note,
        takenAt: Date.parse(note.takenAt),
        card: <SavedCard note={note} outline={outline} menuOf={menuOf} />,
      }));
    const unposted = drafts
      .filter(
        ({ albumId = '', subTrailId }) =>
          scope.kind === 'trail' || albumIds.has(albumId) || subTrailId === scope.id,
      )
      .map((draft) => ({
        albumId: '',
        ...draft,
        authorId: userId,
        card: <DraftCard key={draft.id} draft={draft} outline={outline} />,
      }));
    return [...saved, ...unposted].map((entry) => Object.assign(entry, { kind: 'note' as const }));
  }, [notes, drafts, outline, scope, userId, menuOf]);

  return { inserts, sheets, isLoading };
}
