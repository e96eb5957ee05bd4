// Likes and comments. Neither changes a trail's version or moves it up the feed.

import { reactionsApi, type Comment, type Person } from '@travel-memory/core';
import { allow, canSeeContribution } from '../../foundation/access';
import { readPage, transact, type Db, type Row, type Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { newId } from '../../foundation/ids';
import { notify } from '../../foundation/live';
import { recountReactions } from '../../foundation/summaries';
import { isoTime, peopleById } from '../../foundation/views';

type InTrail = { subject: { trail: Row<'trails'> }; recheck: (tx: Db) => Promise<unknown> };

const commentView = (row: Row<'comments'>, people: Map<string, Person>): Comment => ({
  ...row,
  author: found(people.get(row.authorId)),
  deleted: false,
  createdAt: isoTime(row.createdAt),
});

export const reactions: Feature = (route, ctx) => {
  const { db } = ctx;

  /** Holds the trail while `work` runs, so that the counts include every concurrent reaction. */
  const react = <Result>(
    { subject: { trail }, recheck }: InTrail,
    work: (tx: Tx, trail: Row<'trails'>) => Promise<Result>,
  ) =>
    transact(db, async (tx) => {
      await ctx.engine
        .lockRows(tx.selectFrom('trails').select('id').where('id', '=', trail.id))
        .execute();
      await recheck(tx);
      const result = await work(tx, trail);
      return { result, ...(await recountReactions(tx, trail.id)) };
    });

  const tellOwner = (tx: Tx, type: 'like' | 'comment', actorId: string, trail: Row<'trails'>) =>
    notify(ctx, tx, [trail.ownerId], { type, actorId, targetId: trail.id, title: trail.title });

  route(reactionsApi.like, allow.viewTrail, async (call) => {
    const { userId } = call;
    const { likeCount } = await react(call, async (tx, trail) => {
      await tx
        .insertInto('likes')
        .values({ trailId: trail.id, userId, createdAt: ctx.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await tellOwner(tx, 'like', userId, trail);
    });
    return { likeCount, likedByMe: true };
  });

  route(reactionsApi.unlike, allow.viewTrail, async (call) => {
    const { likeCount } = await react(call, (tx, trail) =>
      tx
        .deleteFrom('likes')
        .where('trailId', '=', trail.id)
        .where('userId', '=', call.userId)
        .execute(),
    );
    return { likeCount, likedByMe: false };
  });

  route(reactionsApi.listComments, allow.viewTrail, async ({ viewer, subject, query }) => {
    const { items, nextCursor } = await readPage(
      db
        .selectFrom('comments')
        .selectAll()
        .where('trailId', '=', subject.trail.id)
        .where(canSeeContribution(viewer, 'comments')),
      {
        by: ['createdAt', 'id'],
        keyOf: (row) => [row.createdAt, row.id],
        direction: 'desc',
        cursor: query.cursor,
      },
    );
    const authors = await peopleById(
      db,
      items.map((row) => row.authorId),
    );
    return { items: items.map((row) => commentView(row, authors)), nextCursor };
  });

  route(reactionsApi.postComment, allow.viewTrail, async (call) => {
    const { userId, body } = call;
    await ctx.throttle('comment', userId);
    const { result } = await react(call, async (tx, trail) => {
      const key = { authorId: userId, trailId: trail.id, clientId: body.clientId ?? newId() };
      const earlier = await tx
        .selectFrom('comments')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst();
      if (earlier) return earlier;
      await tellOwner(tx, 'comment', userId, trail);
      return tx
        .insertInto('comments')
        .values({ ...key, id: newId(), text: body.text, createdAt: ctx.now() })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    return commentView(result, await peopleById(db, [userId]));
  });

  route(reactionsApi.deleteComment, allow.deleteComment, (call) =>
    react(call, (tx) =>
      tx.deleteFrom('comments').where('id', '=', call.subject.comment.id).execute(),
    ),
  );
};
