// A trail's notes: all of them in one answer, since a timeline needs each one's time.

import { notesApi, type NewNote, type Note, type NoteEdit } from '@travel-memory/core';
import { queryOptions } from '@tanstack/react-query';
import { call } from '../services/api';
import { queryClient } from './client';
import { keyOf } from './keys';
import { refreshing } from './layers';
import { useRead } from './read';

const notesQuery = (id: string) =>
  queryOptions({
    queryKey: keyOf({ kind: 'trail', id }, 'notes'),
    async queryFn({ queryKey, signal }) {
      const notes: Note[] = [];
      let cursor: string | undefined;
      do {
        const page = await call(
          notesApi.listNotes,
          { params: { id }, query: { cursor } },
          { signal },
        );
        notes.push(...page.items);
        cursor = page.nextCursor ?? undefined;
        // The top of a long story shows while the rest comes. As old as can be, since it is partial.
        if (cursor && !queryClient.getQueryData(queryKey))
          queryClient.setQueryData(queryKey, page.items, { updatedAt: 1 });
      } while (cursor);
      return notes;
    },
  });

/** Without an id, nothing is asked yet. */
export const useNotes = (trailId: string | undefined) =>
  useRead({ ...notesQuery(trailId ?? ''), enabled: !!trailId });

/** Without waiting for the list, so that a posted draft gives way to its note in one step. */
function show({ trailId, id }: Note, now?: Note) {
  queryClient.setQueryData(
    notesQuery(trailId).queryKey,
    (notes) => notes && [...notes.filter((note) => note.id !== id), ...(now ? [now] : [])],
  );
}

const shown = (write: Promise<Note>) => refreshing(write.then((note) => (show(note, note), note)));

export const createNote = (albumId: string, body: NewNote) =>
  shown(call(notesApi.createNote, { params: { id: albumId }, body }));

export const editNote = (id: string, body: NoteEdit) =>
  shown(call(notesApi.editNote, { params: { id }, body }));

export const restoreNote = (id: string) => shown(call(notesApi.restoreNote, { params: { id } }));

export const deleteNote = (note: Note) =>
  refreshing(call(notesApi.deleteNote, { params: { id: note.id } }).then(() => show(note)));
