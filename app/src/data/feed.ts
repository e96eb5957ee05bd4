// The Explore feed. Its pages are never refetched behind the reader's back, which would reorder
// them. A separate check updates or removes the cards in place and says whether newer ones exist.

import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import {
  feedApi,
  limits,
  SECOND,
  type FeedCard,
  type FeedChoice,
  type FeedPage,
} from '@travel-memory/core';
import { call } from '../services/api';
import { queryClient } from './client';
import { forgetUnavailableTrails } from './offline/unavailableTrails';

/** `headId` is the card that a page began with when it was fetched, even if that has gone since. */
type Pages = InfiniteData<FeedPage & { headId?: string }, string | null>;

const CHECK_EVERY = 30 * SECOND;

const pagesKey = ({ filter, place = '' }: FeedChoice) => ['content', 'feed', filter, place];
const checkKey = ({ filter, place = '' }: FeedChoice) => ['content', 'feedCheck', filter, place];

const cardsOf = (data?: Pages) => data?.pages.flatMap((page) => page.items) ?? [];
const heldPages = (choice: FeedChoice) => queryClient.getQueryData<Pages>(pagesKey(choice));

async function fetchPage(
  choice: FeedChoice,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Pages['pages'][number]> {
  const page = await call(
    feedApi.page,
    { query: { ...choice, cursor: cursor ?? undefined } },
    { signal },
  );
  return { ...page, headId: page.items[0]?.id };
}

const selectFeed = (data: Pages) => ({
  cards: cardsOf(data),
  headId: data.pages[0]?.headId,
  ownTrailsUnlisted: data.pages[0]?.ownTrailsUnlisted ?? false,
});

export const useFeedPages = (choice: FeedChoice) =>
  useInfiniteQuery({
    queryKey: pagesKey(choice),
    queryFn: ({ pageParam, signal }) => fetchPage(choice, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 'static',
    select: selectFeed,
  });

/** Starts again from the newest page. If that fails, the old cards stay. */
export async function restartFeed(choice: FeedChoice) {
  const first = await fetchPage(choice, null);
  await queryClient.cancelQueries({ queryKey: pagesKey(choice) });
  queryClient.setQueryData<Pages>(pagesKey(choice), { pages: [first], pageParams: [null] });
}

function applyChanges(choice: FeedChoice, goneIds: string[], changed: FeedCard[]) {
  const fresh = new Map(changed.map((card) => [card.id, card]));
  const update = (card: FeedCard): FeedCard => {
    const next = fresh.get(card.id);
    // A card keeps the time that it is sorted by until the feed restarts.
    return next ? { ...next, updatedAt: card.updatedAt } : card;
  };
  queryClient.setQueryData<Pages>(
    pagesKey(choice),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => !goneIds.includes(id)).map(update),
        })),
      },
  );
}

async function checkFeed(choice: FeedChoice, signal: AbortSignal) {
  const cards = cardsOf(heldPages(choice));
  for (let start = 0; ;) {
    const held = cards
      .slice(start, (start += limits.feedCardsPerCheck))
      .map(({ id, version, likeCount, commentCount }) => ({
        id,
        version,
        likeCount,
        commentCount,
      }));
    const { goneIds, changed, newest } = await call(
      feedApi.changes,
      { body: { ...choice, held } },
      { signal },
    );
    // Started first: the saved cards say which pictures go with them.
    if (goneIds.length > 0) void forgetUnavailableTrails();
    if (goneIds.length + changed.length > 0) applyChanges(choice, goneIds, changed);
    if (start >= cards.length) return { newest };
  }
}

/** Checks whenever it becomes `active`, and then from time to time. */
export const useFeedCheck = (choice: FeedChoice, active: boolean) =>
  useQuery({
    queryKey: checkKey(choice),
    queryFn: ({ signal }) => checkFeed(choice, signal),
    enabled: active,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: CHECK_EVERY,
  });
