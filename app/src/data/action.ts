// How every write behaves: refused with a message when offline, and reported when it fails.

import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toast } from '../services/notices';
import { t } from '../i18n';
import { ApiError, hasStatus, isOnline, messageOf } from '../services/api';

export function requireOnline() {
  if (!isOnline()) toast(t('common.offline.write'));
  return isOnline();
}

/** Retry is offered only where it could help. An ended session is told by the sign-in page. */
export function reportFailure(error: unknown, retry: () => unknown) {
  if (hasStatus(error, 401)) return;
  const refused = error instanceof ApiError && !error.temporary;
  toast(messageOf(error), refused ? undefined : { label: t('common.retry'), onPress: retry });
}

/** `run` never throws, and says whether the write was made. */
export function useAction<Input = void, Result = unknown, Context = unknown>(
  options: UseMutationOptions<Result, Error, Input, Context>,
) {
  const { mutateAsync, isPending } = useMutation(options);
  const run = useCallback(
    async function attempt(input: Input): Promise<boolean> {
      if (!requireOnline()) return false;
      try {
        await mutateAsync(input);
        return true;
      } catch (error) {
        reportFailure(error, () => attempt(input));
        return false;
      }
    },
    [mutateAsync],
  );
  return { run, isPending };
}
