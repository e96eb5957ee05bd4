// Notes. `withheld` means what it does on a photo.

import type { Generated } from 'kysely';

type Note = {
  id: string;
  trailId: string;
  albumId: string;
  authorId: string;
  clientId: string;
  title: string;
  text: string;
  revision: Generated<number>;
  takenAt: number;
  utcOffsetMinutes: number;
  /** The photo that it follows, and that photo's time when it last did. */
  photoId: string | null;
  photoTakenAt: number | null;
  photoOffsetMinutes: number | null;
  withheld: Generated<number>;
  createdAt: number;
};

export type NoteTables = {
  notes: Note;
  /** Kept apart for the minutes in which Undo works, so that no reader has to leave them out. */
  deletedNotes: Note & { deletedBy: string; deletedAt: number };
};
