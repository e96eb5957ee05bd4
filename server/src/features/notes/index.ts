// Notes: reading them here, writing and deleting in the files beside.

import { notesApi } from '@travel-memory/core';
import { allow, canSeeContribution } from '../../foundation/access';
import { readPage } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { removalRoutes } from './removal';
import { noteView } from './view';
import { writingRoutes } from './writing';

/** A timeline needs them all, so a page holds far more than other lists' do. */
const PAGE_SIZE = 250;

export const notes: Feature = (route, ctx) => {
  route(notesApi.getNote, allow.viewNote, ({ subject }) => noteView(subject.note));

  route(notesApi.listNotes, allow.viewTrail, async ({ viewer, subject, query }) => {
    const { items, nextCursor } = await readPage(
      ctx.db
        .selectFrom('notes')
        .selectAll()
        .where('trailId', '=', subject.trail.id)
        .where(canSeeContribution(viewer, 'notes')),
      {
        by: ['takenAt', 'createdAt', 'id'],
        keyOf: (row) => [row.takenAt, row.createdAt, row.id],
        direction: 'asc',
        cursor: query.cursor,
        size: PAGE_SIZE,
      },
    );
    return { items: items.map(noteView), nextCursor };
  });

  writingRoutes(route, ctx);
  removalRoutes(route, ctx);
};
