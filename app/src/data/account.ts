// Changes to the signed-in user's own account.

import { settingsApi, type Account } from '@travel-memory/core';
import { call, setAccount } from '../services/api';
import { useAction } from './action';
import { queryClient } from './client';

/** The user's name and picture appear in almost any list. */
export async function showAccount(account: Account) {
  await setAccount(account);
  void queryClient.invalidateQueries();
}

/** Null removes the picture. */
export const useSetAvatar = () =>
  useAction({
    mutationFn: (body: FormData | null) =>
      body ? call(settingsApi.setAvatar, { body }) : call(settingsApi.removeAvatar),
    onSuccess: showAccount,
  });

export const useCancelDeletion = () =>
  useAction({ mutationFn: () => call(settingsApi.cancelDeletion), onSuccess: showAccount });
