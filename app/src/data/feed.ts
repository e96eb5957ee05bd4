// The Explore feed. Its pages are never refetched behind the reader's back, which would reorder
// them. A separate check updates, removes or adds cards in place and says whether newer ones exist.

import { hashKey, infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { feedApi, limits, SECOND, type FeedCard, type FeedChoice } from '@travel-memory/core';
import { call } from '../services/api';
import { queryClient } from './client';
import { cardsOf, endOf, filled, type Pages } from './feedPages';
import { listKey } from './keys';
import { persister } from './offline/answers';
import { forgetUnavailableTrails } from './offline/forget';
import { coverPath, prefetchPictures } from './pictures';
import { useRead } from './read';

const CHECK_EVERY = 30 * SECOND;
/** As many as a phone shows. */
const FIRST_COVERS = 2;

const pagesKey = ({ filter, place = '' }: FeedChoice) => listKey('feed', filter, place);
const checkKey = ({ filter, place = '' }: FeedChoice) => listKey('feedCheck', filter, place);

const heldPages = (choice: FeedChoice) => queryClient.getQueryData<Pages>(pagesKey(choice));

/** When each feed was last read from its top. A saved one has no such time. */
const readAt = new Map<string, number>();
let doubtedAt = -Infinity;

/** A follow, made `age` milliseconds ago or missed, can bring trails in between the cards held. */
export function doubtFeeds(age = 0) {
  doubtedAt = Math.max(doubtedAt, performance.now() - age);
}

export const isInDoubt = (choice: FeedChoice) =>
  (readAt.get(hashKey(pagesKey(choice))) ?? -Infinity) <= doubtedAt;

async function fetchPage(
  choice: FeedChoice,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Pages['pages'][number]> {
  const startedAt = performance.now();
  const page = await call(
    feedApi.page,
    { query: { ...choice, cursor: cursor ?? undefined } },
    { signal },
  );
  if (!cursor) readAt.set(hashKey(pagesKey(choice)), startedAt);
  return { ...page, headAt: page.items[0]?.updatedAt };
}

const selectFeed = (data: Pages) => ({
  cards: cardsOf(data),
  headAt: data.pages[0]?.headAt,
  ownTrailsUnlisted: data.pages[0]?.ownTrailsUnlisted ?? false,
});

const pagesQuery = (choice: FeedChoice) =>
  infiniteQueryOptions({
    queryKey: pagesKey(choice),
    queryFn: ({ pageParam, signal }) => fetchPage(choice, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 'static',
  });

export const useFeedPages = (choice: FeedChoice) =>
  useInfiniteQuery({ ...pagesQuery(choice), select: selectFeed });

async function fetchFirstCards(choice: FeedChoice) {
  await queryClient.prefetchInfiniteQuery(pagesQuery(choice));
  for (const { cover } of cardsOf(heldPages(choice)).slice(0, FIRST_COVERS))
    if (cover) await prefetchPictures([coverPath(cover, 'card')]);
}

/** Waits only for the saved feed, so that Explore is drawn once and with its cards. */
export async function prepareExplore() {
  const choice: FeedChoice = { filter: 'everyone' };
  const saved = await persister.retrieveQuery<Pages>(hashKey(pagesKey(choice)));
  if (saved) queryClient.setQueryData(pagesKey(choice), saved);
  void fetchFirstCards(choice);
}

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

/** Reads the feed as far as it is held, and takes from it whatever moves no card. */
export async function fillFeed(choice: FeedChoice) {
  const oldest = cardsOf(heldPages(choice)).at(-1)?.updatedAt ?? '';
  try {
    let last = await fetchPage(choice, null);
    const fresh = [last];
    while (oldest && last.nextCursor && endOf(last) > oldest)
      fresh.push((last = await fetchPage(choice, last.nextCursor)));
    await queryClient.cancelQueries({ queryKey: pagesKey(choice) });
    queryClient.setQueryData<Pages>(pagesKey(choice), (held) => held && filled(held, fresh));
  } catch {
    // Still in doubt, so the next check tries again.
    readAt.delete(hashKey(pagesKey(choice)));
  }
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
  useRead({
    queryKey: checkKey(choice),
    queryFn: ({ signal }) => checkFeed(choice, signal),
    enabled: active,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: CHECK_EVERY,
  });
