// Rules for a single comment.

import { found } from '../errors';
import { canSeeContribution } from './conditions';
import { forOwner, layerRules } from './layers';
import { memberRule } from './rule';

const viewComment = memberRule(async (db, viewer, id) => {
  const comment = found(
    await db
      .selectFrom('comments')
      .select(['id', 'trailId', 'authorId'])
      .where('id', '=', id)
      .where(canSeeContribution(viewer, 'comments'))
      .executeTakeFirst(),
  );
  return { comment, ...(await layerRules.viewTrail.check(db, viewer, comment.trailId)) };
});

export const commentRules = {
  deleteComment: forOwner(
    viewComment,
    'Only its author or the owner of the trail can delete a comment.',
    (_, viewer, { comment }) => comment.authorId === viewer.userId,
  ),
};
