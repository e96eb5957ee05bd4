// A note as the API shows it.

import type { Note } from '@travel-memory/core';
import type { Row } from '../../foundation/db';
import { isoTime } from '../../foundation/views';

export const noteView = (row: Row<'notes'>): Note => ({
  ...row,
  takenAt: isoTime(row.takenAt),
  createdAt: isoTime(row.createdAt),
});
