// A trail's comments.

import { reactionsApi, type BodyOf, type Comment } from '@travel-memory/core';
import { call } from '../services/api';
import { sendDraft } from '../services/drafts';
import { useAction } from './action';
import { queryClient } from './client';
import { showsReactions } from './contents';
import { keyOf } from './keys';
import { usePaged } from './paging';

const refreshReactions = (trailId: string) =>
  queryClient.invalidateQueries({ predicate: (query) => showsReactions(query, trailId) });

export const useComments = (id: string) =>
  usePaged(keyOf({ kind: 'trail', id }, 'comments'), (cursor, signal) =>
    call(reactionsApi.listComments, { params: { id }, query: { cursor } }, { signal }),
  );

export const commentDraft = (id: string) => `comment:${id}`;

export const usePostComment = (id: string, onPosted: (text: string) => void) =>
  useAction({
    mutationFn: (body: BodyOf<typeof reactionsApi.postComment>) =>
      sendDraft(commentDraft(id), () => call(reactionsApi.postComment, { params: { id }, body })),
    onSuccess({ text }) {
      onPosted(text);
      void refreshReactions(id);
    },
  });

export const useDeleteComment = () =>
  useAction({
    mutationFn: ({ id }: Comment) => call(reactionsApi.deleteComment, { params: { id } }),
    onSuccess: (_, { trailId }) => refreshReactions(trailId),
  });
