// Changes to the signed-in user's own account.

import { replaceEqualDeep } from '@tanstack/react-query';
import { accountsApi, settingsApi, type Account } from '@travel-memory/core';
import { call, setAccount, signedInUserId, useSession } from '../services/api';
import { useAction } from './action';
import { patchPerson, refreshContent } from './cache';

/** The user's name and picture appear in almost any list. */
export async function showAccount(account: Account) {
  await setAccount(account);
  patchPerson(account);
  void refreshContent();
}

/** It may have been changed on another device. If this fails, the next connection tries again. */
export function refreshAccount() {
  const before = useSession.getState().account;
  call(accountsApi.me).then(
    (account) => {
      const now = useSession.getState();
      const overtaken = signedInUserId(now) !== account.id || now.account !== before;
      if (!overtaken && replaceEqualDeep(before, account) !== before) return setAccount(account);
    },
    () => undefined,
  );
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
