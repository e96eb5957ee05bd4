// Likes and comments. Neither changes a trail's version or moves it up the feed.

import { reactionsApi, type Comment, type Person } from '@travel-memory/core';
import { allow, canSeeContribution } from '../../foundation/access';
import { hold, readPage, transact, type Db, type Row, type Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { newId } from '../../foundation/ids';
import { noticesChanged, notify, reactionsChanged } from '../../foundation/live';
import { recountReactions } from '../../foundation/summaries';
import { isoTime, peopleById } from '../../foundation/views';

type InTrail = {
  userId: string;
  subject: { trail: Row<'trails'> };
  recheck: (tx: Db) => Promise<unknown>;
};

const commentView = (row: Row<'comments'>, people: Map<string, Person>): Comment => ({
  ...row,
  author: found(people.get(row.authorId)),
  deleted: false,
  createdAt: isoTime(row.createdAt),
});

const about = ({ id, title }: Row<'trails'>) => ({ targetId: id, title });

export const reactions: Feature = (route, ctx) => {
  const { db } = ctx;

  /** Holds the trail while `work` runs, so that the counts include every concurrent reaction. */
  const react = <Result extends object | void>(
    { userId, subject: { trail }, recheck }: InTrail,
    work: (tx: Tx, trail: Row<'trails'>) => Promise<Result>,
  ) =>
    transact(db, async (tx) => {
      await hold(tx, { users: [userId], trails: [trail.id] });
      await recheck(tx);
      const result = await work(tx, trail);
      reactionsChanged(tx, trail.id);
      return { ...result, ...(await recountReactions(tx, trail.id)) };
    });

  route(reactionsApi.like, allow.viewTrail, async (call) => {
    const { userId } = call;
    const { likeCount } = await react(call, async (tx, trail) => {
      await tx
        .insertInto('likes')
        .values({ trailId: trail.id, userId, createdAt: ctx.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await notify(ctx, tx, [trail.ownerId], { type: 'like', actorId: userId, ...about(trail) });
    });
    return { likeCount, likedByMe: true };
  });

  route(reactionsApi.unlike, allow.viewTrail, async (call) => {
    const { likeCount } = await react(call, async (tx, trail) => {
      await tx
        .deleteFrom('likes')
        .where('trailId', '=', trail.id)
        .where('userId', '=', call.userId)
        .execute();
      noticesChanged(ctx, tx, [trail.ownerId]);
    });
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
    const comment = await react(call, async (tx, trail) => {
      const key = { authorId: userId, trailId: trail.id, clientId: body.clientId ?? newId() };
      const earlier = await tx
        .selectFrom('comments')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst();
      if (earlier) return earlier;
      const posted = await tx
        .insertInto('comments')
        .values({ ...key, id: newId(), text: body.text, createdAt: ctx.now() })
        .returningAll()
        .executeTakeFirstOrThrow();
      await notify(ctx, tx, [trail.ownerId], {
        type: 'comment',
        actorId: userId,
        commentId: posted.id,
        ...about(trail),
      });
      return posted;
    });
    return commentView(comment, await peopleById(db, [userId]));
  });

  route.replay(reactionsApi.postComment, {
    idsOf: ({ id }) => ({ id }),
    async answer({ id }, { userId, recheck }) {
      await recheck(db);
      const row = await db
        .selectFrom('comments')
        .selectAll()
        .where((eb) => eb.and({ id, withheld: 0 }))
        .executeTakeFirst();
      return commentView(found(row), await peopleById(db, [userId]));
    },
  });

  route(reactionsApi.deleteComment, allow.deleteComment, (call) =>
    react(call, async (tx, trail) => {
      await tx.deleteFrom('comments').where('id', '=', call.subject.comment.id).execute();
      noticesChanged(ctx, tx, [trail.ownerId]);
    }),
  );
};
