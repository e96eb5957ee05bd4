// Profiles, their trails and follow lists, and following and blocking.

import { peopleApi, type FollowList, type Profile } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { refreshContent } from './cache';
import { queryClient } from './client';
import { usePaged } from './paging';
import { doubtFeeds } from './feed';
import { keyOf, listKey } from './keys';
import { useRead } from './read';

const personKey = (id: string, name: string, ...rest: string[]) =>
  keyOf({ kind: 'person', id }, name, ...rest);
const profileKey = (id: string) => personKey(id, 'profile');

/** A follow or a block changes what almost any list holds. */
function refreshPeople() {
  doubtFeeds();
  void refreshContent();
}

export const useProfile = (id: string) =>
  useRead({
    queryKey: profileKey(id),
    queryFn: ({ signal }) => call(peopleApi.getProfile, { params: { id } }, { signal }),
  });

export const useTrailsOf = (id: string) =>
  usePaged(personKey(id, 'trails'), (cursor, signal) =>
    call(peopleApi.listTrails, { params: { id }, query: { cursor } }, { signal }),
  );

export const useSharedTrails = ({ enabled }: { enabled: boolean }) =>
  usePaged(
    listKey('sharedTrails'),
    (cursor, signal) => call(peopleApi.listSharedTrails, { query: { cursor } }, { signal }),
    { enabled },
  );

/** `filter` narrows the list by handle or name. */
export function useFollows(id: string, list: FollowList, filter = '') {
  const q = filter.trim() || undefined;
  return usePaged(personKey(id, list, q ?? ''), (cursor, signal) =>
    call(peopleApi[list], { params: { id }, query: { cursor, q } }, { signal }),
  );
}

export const useBlocked = () =>
  usePaged(listKey('blocked'), (cursor, signal) =>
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
      if (queryClient.isMutating({ mutationKey }) === 1) refreshPeople();
    },
  });
}

export const useSetBlocked = () =>
  useAction({
    mutationFn: ({ id, blocked }: { id: string; blocked: boolean }) =>
      call(blocked ? peopleApi.block : peopleApi.unblock, { params: { id } }),
    onSuccess: refreshPeople,
  });
