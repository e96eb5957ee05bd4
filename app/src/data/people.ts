// Profiles, their trails and follow lists, and following and blocking.

import { useQuery } from '@tanstack/react-query';
import { peopleApi, type FollowList, type Profile } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { refreshContent } from './cache';
import { queryClient } from './client';
import { usePaged } from './paging';

// Under 'content', since a profile counts trails.
const profileKey = (id: string) => ['content', 'profile', id];

const refreshPeople = () =>
  Promise.all([refreshContent(), queryClient.invalidateQueries({ queryKey: ['people'] })]);

export const useProfile = (id: string) =>
  useQuery({
    queryKey: profileKey(id),
    queryFn: ({ signal }) => call(peopleApi.getProfile, { params: { id } }, { signal }),
  });

export const useTrailsOf = (id: string) =>
  usePaged(['content', 'trailsOf', id], (cursor, signal) =>
    call(peopleApi.listTrails, { params: { id }, query: { cursor } }, { signal }),
  );

export const useSharedTrails = ({ enabled }: { enabled: boolean }) =>
  usePaged(
    ['content', 'sharedTrails'],
    (cursor, signal) => call(peopleApi.listSharedTrails, { query: { cursor } }, { signal }),
    { enabled },
  );

/** `filter` narrows the list by handle or name. */
export function useFollows(id: string, list: FollowList, filter = '') {
  const q = filter.trim() || undefined;
  return usePaged(['people', list, id, q ?? ''], (cursor, signal) =>
    call(peopleApi[list], { params: { id }, query: { cursor, q } }, { signal }),
  );
}

export const useBlocked = () =>
  usePaged(['people', 'blocked'], (cursor, signal) =>
    call(peopleApi.listBlocked, { query: { cursor } }, { signal }),
  );

export function useSetFollowing(id: string) {
  const show = (followedByMe: boolean) =>
    queryClient.setQueryData<Profile>(profileKey(id), (profile) =>
      profile && profile.followedByMe !== followedByMe
        ? {
            ...profile,
            followedByMe,
            followerCount: profile.followerCount + (followedByMe ? 1 : -1),
          }
        : profile,
    );
  const mutationKey = ['follow', id];
  return useAction({
    mutationKey,
    // Quick toggles reach the server in the order in which they were made.
    scope: { id: `follow:${id}` },
    mutationFn: (following: boolean) =>
      call(following ? peopleApi.follow : peopleApi.unfollow, { params: { id } }),
    async onMutate(following) {
      await queryClient.cancelQueries({ queryKey: profileKey(id) });
      show(following);
    },
    onError: (_error, following) => show(!following),
    onSettled() {
      if (queryClient.isMutating({ mutationKey }) === 1) void refreshPeople();
    },
  });
}

export const useSetBlocked = () =>
  useAction({
    mutationFn: ({ id, blocked }: { id: string; blocked: boolean }) =>
      call(blocked ? peopleApi.block : peopleApi.unblock, { params: { id } }),
    // A block changes what almost any list holds.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
