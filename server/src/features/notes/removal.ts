// Deleting a note, and undoing that. Its words are erased once Undo has run out.

import { MINUTE, notesApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { changeTrail } from '../../foundation/summaries';
import { followPhotos } from '../../foundation/summaries/notes';
import { checkRoomForNote } from './room';
import { noteView } from './view';

const UNDO_TIME = 10 * MINUTE;
const ERASE = 'erase-deleted-notes';

export const removalRoutes: Feature = (route, ctx) => {
  ctx.jobs.handle(ERASE, async () => {
    await ctx.db
      .deleteFrom('deletedNotes')
      .where('deletedAt', '<=', ctx.now() - UNDO_TIME)
      .execute();
  });

  route(notesApi.deleteNote, allow.changeNote, ({ userId, subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx) => {
      const { note } = await recheck(tx);
      await tx.deleteFrom('notes').where('id', '=', note.id).execute();
      await tx
        .insertInto('deletedNotes')
        .values({ ...note, deletedBy: userId, deletedAt: ctx.now() })
        .execute();
      await ctx.jobs.enqueue(tx, ERASE, null, UNDO_TIME);
    }),
  );

  route(notesApi.restoreNote, allow.restoreNote, ({ viewer, subject, recheck }) =>
    changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const { deletedBy, deletedAt, ...note } = (await recheck(tx)).deleted;
      await checkRoomForNote(tx, trail.id);
      await tx
        .deleteFrom('deletedNotes')
        .where((eb) => eb.and({ id: note.id, deletedBy, deletedAt }))
        .execute();
      // The request that made it may have been sent again since, and made another.
      await tx
        .insertInto('notes')
        .values(note)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await followPhotos(tx, [note.albumId]);
      return noteView((await allow.viewNote.check(tx, viewer, note.id)).note);
    }),
  );

  route.replay(notesApi.restoreNote, {
    answer: (_, { read, params }) => read(notesApi.getNote, params.id),
  });
};
