// Notes: text in an album, which sits in the timeline by its time.

import * as z from 'zod';
import { validOffset } from '../capture/clock';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { clientIdField, idField, textField } from './fields';
import { timeSchema } from './models';
import { localTimeField } from './photos';

export const noteSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  albumId: z.string(),
  authorId: z.string(),
  title: z.string().describe('Empty when it has none'),
  text: z.string(),
  takenAt: timeSchema,
  utcOffsetMinutes: z.int(),
  revision: z.int().describe('Rises when the title or the text changes'),
  createdAt: timeSchema,
});
export type Note = z.infer<typeof noteSchema>;

export const noteWordsSchema = z.object({
  title: textField(limits.titleMax).optional(),
  text: textField(limits.noteMax, { required: true }),
});

const timing = {
  localTime: localTimeField,
  offsetMinutes: z
    .int()
    .refine((minutes) => validOffset(minutes) !== null, 'No place has this offset')
    .optional()
    .describe('Without it, that of the trail’s nearest photo'),
};

const newNoteSchema = noteWordsSchema.extend({ clientId: clientIdField, ...timing });
export type NewNote = z.input<typeof newNoteSchema>;

const noteEditSchema = noteWordsSchema
  .extend({
    ...timing,
    albumId: idField,
    revision: z.int().describe('The one that was edited. Words of a later one are not overwritten'),
  })
  .partial();
export type NoteEdit = z.input<typeof noteEditSchema>;

export const notesApi = {
  listNotes: endpoint({
    method: 'GET',
    path: '/trails/:id/notes',
    summary: 'A trail’s notes, in timeline order',
    query: pageQuery,
    response: pageOf(noteSchema),
  }),
  createNote: endpoint({
    method: 'POST',
    path: '/albums/:id/notes',
    summary: 'Write a note. A repeat of its clientId answers with the first',
    body: newNoteSchema,
    response: noteSchema,
  }),
  getNote: endpoint({
    method: 'GET',
    path: '/notes/:id',
    summary: 'One note',
    response: noteSchema,
  }),
  editNote: endpoint({
    method: 'PATCH',
    path: '/notes/:id',
    summary: 'Change a note. The trail’s owner may re-time and move another’s, but not reword it',
    body: noteEditSchema,
    response: noteSchema,
  }),
  deleteNote: endpoint({
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete a note, as its author or the trail’s owner',
  }),
  restoreNote: endpoint({
    method: 'POST',
    path: '/notes/:id/restore',
    summary: 'Undo your deletion of a note, within ten minutes',
    keyed: true,
    response: noteSchema,
  }),
};
