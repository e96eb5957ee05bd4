// The one cache of what the server has said. It is emptied whenever the user changes.

import { QueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '@travel-memory/core';
import { ApiError, signedInUserId, useSession } from '../services/api';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10 * SECOND,
      gcTime: 30 * MINUTE,
      networkMode: 'offlineFirst',
      // A retry waits while the app is offline, and so loads the screen when it is back.
      retry: (failures, error) =>
        error instanceof ApiError && error.temporary && failures < (error.offline ? 2 : 1),
    },
    // A write is never queued to happen later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe((now, before) => {
  const leaver = signedInUserId(before);
  if (leaver && leaver !== signedInUserId(now)) queryClient.clear();
});
