// A trail's comments.

import { reactionsApi, type BodyOf, type Comment } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { refreshContent } from './cache';
import { usePaged } from './paging';

export const useComments = (id: string) =>
  usePaged(['content', 'comments', id], (cursor, signal) =>
    call(reactionsApi.listComments, { params: { id }, query: { cursor } }, { signal }),
  );

export const usePostComment = (id: string, onPosted: (text: string) => void) =>
  useAction({
    mutationFn: (body: BodyOf<typeof reactionsApi.postComment>) =>
      call(reactionsApi.postComment, { params: { id }, body }),
    onSuccess({ text }) {
      onPosted(text);
      void refreshContent();
    },
  });

export const useDeleteComment = () =>
  useAction({
    mutationFn: ({ id }: Comment) => call(reactionsApi.deleteComment, { params: { id } }),
    onSuccess: refreshContent,
  });
