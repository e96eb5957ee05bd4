// Co-editors, their invites, and the people on a custom list.

import { keepPreviousData } from '@tanstack/react-query';
import { sharingApi, type Scope } from '@travel-memory/core';
import { call } from '../services/api';
import { useAction } from './action';
import { queryClient } from './client';
import { refreshing } from './layers';
import { keyOf, listKey } from './keys';
import { useRead } from './read';

/** Co-editing is by album, or by all of a trail's albums at once. */
export type SharedScope = Scope & { kind: 'trail' | 'album' };

const inviteKey = (id: string) => listKey('invite', id);

export const useInvite = (id: string) =>
  useRead({
    queryKey: inviteKey(id),
    queryFn: ({ signal }) => call(sharingApi.getInvite, { params: { id } }, { signal }),
  });

export const useAnswerInvite = (id: string) =>
  useAction({
    mutationFn: (answer: 'acceptInvite' | 'declineInvite') =>
      refreshing(call(sharingApi[answer], { params: { id } })),
    onSuccess: (invite) => queryClient.setQueryData(inviteKey(id), invite),
  });

export const useCoEditors = (id: string) =>
  useRead({
    queryKey: keyOf({ kind: 'trail', id }, 'coEditors'),
    queryFn: ({ signal }) => call(sharingApi.listCoEditors, { params: { id } }, { signal }),
    select: ({ coEditors }) => coEditors,
    staleTime: 0,
  });

export const usePeopleById = (userIds: string[]) =>
  useRead({
    queryKey: listKey('peopleById', userIds),
    queryFn: ({ signal }) => call(sharingApi.listPeople, { body: { userIds } }, { signal }),
    select: ({ people }) => people,
    placeholderData: keepPreviousData,
    enabled: userIds.length > 0,
  });

async function sendInvites({ kind, id }: SharedScope, toIds: string[]) {
  const params = { id };
  if (kind === 'trail') await call(sharingApi.inviteToTrail, { params, body: { toIds } });
  else for (const toId of toIds) await call(sharingApi.inviteToAlbum, { params, body: { toId } });
}

export const invite = (scope: SharedScope, toIds: string[]) =>
  refreshing(sendInvites(scope, toIds));

export function revokeEditor({ kind, id }: SharedScope, userId: string) {
  const endpoint = kind === 'trail' ? sharingApi.revokeTrailEditor : sharingApi.revokeAlbumEditor;
  return refreshing(call(endpoint, { params: { id, userId } }));
}

export function leave({ kind, id }: SharedScope, removePhotos: boolean) {
  const endpoint = kind === 'trail' ? sharingApi.leaveTrail : sharingApi.leaveAlbum;
  return refreshing(call(endpoint, { params: { id }, body: { removePhotos } }));
}
