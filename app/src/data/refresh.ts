// Reloading after a live event.

import type { QueryFilters } from '@tanstack/react-query';
import { queryClient } from './client';

/** Invalidating does not restart a first load, which may have been read before the event. */
export async function refreshAfterEvent(filters: QueryFilters) {
  await queryClient.refetchQueries(
    { ...filters, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries(filters);
}
