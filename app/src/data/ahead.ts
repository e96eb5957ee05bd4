// Reads a trail before it is opened, so that its screen is drawn once, with everything in it.

import type { FetchQueryOptions, QueryKey } from '@tanstack/react-query';
import { isOnline } from '../services/api';
import { PICTURE_URL } from '../services/offline/pictureUrls';
import { queryClient } from './client';
import { cachedJourney, journeyQuery } from './journey';
import { keyOf } from './keys';
import { persister } from './offline/answers';
import { outlineQuery } from './outline';
import { prefetchPictures } from './pictures';

async function readAhead<Answer, Key extends QueryKey>(
  options: FetchQueryOptions<Answer, Error, Answer, Key>,
) {
  const { queryKey } = options;
  const state = queryClient.getQueryState(queryKey);
  if (state?.data !== undefined || state?.fetchStatus === 'fetching') return;
  await queryClient.prefetchQuery({
    ...options,
    retry: false,
    // Not saved, or trails that were only scrolled past would push out those that were read.
    persister: async (ask, context, { queryHash }) =>
      (await persister.retrieveQuery<Answer>(queryHash)) ?? ask(context),
  });
  // Its screen then asks again, and that answer is saved.
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

/** Answers with its photos, if they came. */
export async function readTrailAhead(id: string) {
  const scope = { kind: 'trail', id } as const;
  if (isOnline())
    await Promise.all([readAhead(outlineQuery(scope)), readAhead(journeyQuery(scope))]);
  return cachedJourney(scope);
}

/** Notes on the device whose they are, so that they go when the trail is hidden. */
export async function prefetchOpening(trailId: string, paths: string[]) {
  if (paths.length === 0) return;
  const id = paths.flatMap((path) => PICTURE_URL.exec(path)?.[1] ?? []);
  queryClient.setQueryData(keyOf({ kind: 'trail', id: trailId }, 'opening', ...id), { id });
  await prefetchPictures(paths);
}
