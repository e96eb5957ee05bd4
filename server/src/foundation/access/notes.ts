// Rules for a single note.

import { found } from '../errors';
import { canSeeContribution, canSeeUser } from './conditions';
import { forOwner, layerRules } from './layers';
import { memberRule } from './rule';

const viewNote = memberRule(async (db, viewer, id) => {
  const note = found(
    await db
      .selectFrom('notes')
      .selectAll()
      .where('id', '=', id)
      .where(canSeeContribution(viewer, 'notes'))
      .executeTakeFirst(),
  );
  return { note, ...(await layerRules.viewTrail.check(db, viewer, note.trailId)) };
});

export const noteRules = {
  viewNote,
  changeNote: forOwner(
    viewNote,
    'Only its author or the owner of the trail can change a note.',
    (_, viewer, { note }) => note.authorId === viewer.userId,
  ),
  /** Only for whoever deleted it, and while its author may still be seen. */
  restoreNote: memberRule(async (db, viewer, id) => {
    const deleted = found(
      await db
        .selectFrom('deletedNotes')
        .innerJoin('users', 'users.id', 'authorId')
        .selectAll('deletedNotes')
        .where('deletedNotes.id', '=', id)
        .where('deletedBy', '=', viewer.userId)
        .where(canSeeUser(viewer.userId))
        .executeTakeFirst(),
    );
    return { deleted, ...(await layerRules.viewTrail.check(db, viewer, deleted.trailId)) };
  }),
};
