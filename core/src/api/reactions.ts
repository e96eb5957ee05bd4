// Likes and comments.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import { clientIdField, textField } from './fields';
import { personSchema, timeSchema, trailSchema } from './models';

const likesSchema = trailSchema.pick({ likeCount: true, likedByMe: true });

export const commentSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  authorId: z.string(),
  author: personSchema,
  text: z.string(),
  /** A deleted comment is erased, so none that is listed has this set. */
  deleted: z.boolean(),
  createdAt: timeSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const reactionsApi = {
  like: endpoint({
    method: 'PUT',
    path: '/trails/:id/like',
    summary: 'Like a trail. Doing it again changes nothing',
    response: likesSchema,
  }),
  unlike: endpoint({
    method: 'DELETE',
    path: '/trails/:id/like',
    summary: 'Take a like back',
    response: likesSchema,
  }),
  listComments: endpoint({
    method: 'GET',
    path: '/trails/:id/comments',
    summary: 'A trail’s comments, newest first',
    query: pageQuery,
    response: pageOf(commentSchema),
  }),
  postComment: endpoint({
    method: 'POST',
    path: '/trails/:id/comments',
    summary: 'Comment on a trail',
    keyed: true,
    body: z.object({
      text: textField(limits.commentMax, { required: true }),
      clientId: clientIdField.optional(),
    }),
    response: commentSchema,
  }),
  deleteComment: endpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete a comment, as its author or the trail’s owner',
  }),
};
